import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../common/useFormatters';
import { useNow } from '../../common/useNow';

interface CaptureCaptionProps {
  takenAt: string;
  facts: string[];
  isFlat: boolean;
}

const UNBREAKABLE_SEPARATOR = '\u00A0·\u00A0';

/** When and how the capture was taken, and a caution if it holds no vibration. */
export function CaptureCaption({ takenAt, facts, isFlat }: CaptureCaptionProps) {
  const { t } = useTranslation('charts');
  const time = useFormatters().formatDayAndTime(takenAt, useNow());

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {`${t('capture.takenAt', { time })} · ${facts.join(UNBREAKABLE_SEPARATOR)}`}
      </Text>
      {isFlat && <Banner message={t('capture.flat')} />}
    </>
  );
}
