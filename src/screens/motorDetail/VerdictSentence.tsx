import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { ConditionVerdict } from '../../models/conditionVerdict';
import type { Motor } from '../../stores/api/generatedApi';
import { useFormatters } from '../common/useFormatters';

const VERDICTS_WITH_RATIO: readonly ConditionVerdict[] = ['normal', 'warning', 'fault'];

interface VerdictSentenceProps {
  verdict: ConditionVerdict;
  status: Motor['status'];
  /** The latest reading divided by its baseline, if the baseline is known. */
  baselineRatio: number | null;
}

/** What the latest reading means, and what to do about it. */
export function VerdictSentence({ verdict, status, baselineRatio }: VerdictSentenceProps) {
  const { t } = useTranslation('motorDetail');
  const { formatNumber } = useFormatters();
  const headline =
    baselineRatio !== null && VERDICTS_WITH_RATIO.includes(verdict)
      ? t('verdict.ratio', { ratio: formatNumber(baselineRatio, 1) })
      : t(`verdict.${verdict}.headline`);

  return (
    <Text>
      <Text weight="semiBold" color={status === 'warning' || status === 'fault' ? status : 'text'}>
        {headline}
      </Text>{' '}
      {t(`verdict.${verdict}.advice`)}
    </Text>
  );
}
