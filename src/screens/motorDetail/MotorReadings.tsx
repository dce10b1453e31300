import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { isSensorOverdue } from '../../models/motorCondition';
import type { Motor, MotorDetail } from '../../stores/api/generatedApi';
import { useNow } from '../common/useNow';
import { ConditionCard } from './ConditionCard';
import { ParameterGrid } from './ParameterGrid';

interface MotorReadingsProps {
  motor: Motor;
  detail: MotorDetail | undefined;
  isDetailLoading: boolean;
}

/** The condition card and the parameter grid, or a note that the first reading is awaited. */
export function MotorReadings({ motor, detail, isDetailLoading }: MotorReadingsProps) {
  const { t } = useTranslation('motorDetail');
  const nowMs = useNow();
  const reading = motor.latestReading;
  const isMounted = motor.learningStage !== 'none';

  if (reading === null) {
    return isMounted ? (
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="timer-sand" tone="neutral" />}
          title={t('noReading.title')}
          subtitle={t('noReading.message')}
        />
      </RowGroup>
    ) : null;
  }
  return (
    <>
      <ConditionCard
        motor={motor}
        reading={reading}
        detail={detail}
        isDetailLoading={isDetailLoading}
      />
      <ParameterGrid reading={reading} isOutdated={!isMounted || isSensorOverdue(motor, nowMs)} />
    </>
  );
}
