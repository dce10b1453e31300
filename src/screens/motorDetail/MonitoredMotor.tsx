import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { Motor, MotorDetail } from '../../stores/api/generatedApi';
import { LearningCard } from './LearningCard';
import { ModeChangeBanner } from './ModeChangeBanner';
import { MotorReadings } from './MotorReadings';
import { OverdueSensorBanner } from './OverdueSensorBanner';
import { RelearnDialog } from './RelearnDialog';
import { RepairBanner } from './RepairBanner';
import { RepairDialog } from './RepairDialog';
import { SensorRow } from './SensorRow';

const REPAIR_DIRECTIONS = ['enter', 'exit'] as const;

type DialogName = (typeof REPAIR_DIRECTIONS)[number] | 'relearn';

interface MonitoredMotorProps {
  motor: Motor;
  sensorId: string;
  detail: MotorDetail | undefined;
  isDetailLoading: boolean;
  /** Called when the user confirms a change, whose result appears above the other sections. */
  onChangeConfirmed: () => void;
}

/** The sections of a motor that has a mounted sensor. */
export function MonitoredMotor({
  motor,
  sensorId,
  detail,
  isDetailLoading,
  onChangeConfirmed,
}: MonitoredMotorProps) {
  const { t } = useTranslation('motorDetail');
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const isFullyPredictive = motor.learningStage === 'full';
  const isInRepair = motor.status === 'repair';
  const learningCard = (
    <LearningCard motor={motor} waitReason={detail?.learningWaitReason ?? null} />
  );

  function handleConfirmed(): void {
    closeDialog();
    onChangeConfirmed();
  }

  return (
    <>
      <OverdueSensorBanner motor={motor} />
      <RepairBanner motor={motor} sensorId={sensorId} onExitRepair={() => setOpenDialog('exit')} />
      {motor.hasOpenModeChange && (
        <ModeChangeBanner
          motor={motor}
          event={detail?.openModeChangeEvent ?? null}
          onRelearn={() => setOpenDialog('relearn')}
        />
      )}
      {!isFullyPredictive && learningCard}
      <MotorReadings motor={motor} detail={detail} isDetailLoading={isDetailLoading} />
      {isFullyPredictive && learningCard}
      <RowGroup>
        <SensorRow motor={motor} sensorId={sensorId} />
        {!isInRepair && (
          <ListRow
            icon="wrench-outline"
            title={t('repair.enter')}
            onPress={() => setOpenDialog('enter')}
          />
        )}
        {isFullyPredictive && (
          <ListRow
            icon="refresh"
            title={t('relearn.start')}
            subtitle={isInRepair ? t('relearn.unavailable') : undefined}
            disabled={isInRepair}
            onPress={() => setOpenDialog('relearn')}
          />
        )}
      </RowGroup>
      {REPAIR_DIRECTIONS.map((direction) => (
        <RepairDialog
          key={direction}
          motor={motor}
          sensorId={sensorId}
          direction={direction}
          isVisible={openDialog === direction}
          onConfirmed={handleConfirmed}
          onCancel={closeDialog}
        />
      ))}
      <RelearnDialog
        motor={motor}
        isVisible={openDialog === 'relearn'}
        onConfirmed={handleConfirmed}
        onCancel={closeDialog}
      />
    </>
  );
}
