import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MotorDrawing } from '../../../components/drawings/MotorDrawing';
import { ScrollContent } from '../../../components/ScrollContent';
import type { Motor } from '../../../stores/api/generatedApi';
import { selectIsServerReachable } from '../../../stores/connectivity/connectivitySlice';
import { useAppSelector } from '../../../stores/hooks';
import { useIsPending } from '../../../stores/writeQueue/hooks';
import { LearningStageList } from '../../common/LearningStageList';
import { NotificationReminder } from '../../common/NotificationReminder';
import { StepHeading } from '../StepHeading';
import { SuccessBadge } from '../SuccessBadge';
import { useDrawingWidth } from '../useDrawingWidth';
import { useIsShortScreen } from '../useIsShortScreen';
import { useWizardNavigation } from '../useWizardNavigation';

export function DoneSummary({ motor }: { motor: Motor }) {
  const { t } = useTranslation('wizard');
  const { openMotorDetail, openScan } = useWizardNavigation();
  const isShortScreen = useIsShortScreen();
  const drawingWidth = useDrawingWidth('medium');
  const isServerReachable = useAppSelector(selectIsServerReachable);
  // Learning starts when the server receives the mount, so a queued mount has no stage dates yet.
  const isMountQueued = useIsPending(motor.sensorId) && !isServerReachable;

  return (
    <>
      <ScrollContent>
        <StepHeading
          badge={<SuccessBadge />}
          title={t(isMountQueued ? 'done.queuedTitle' : 'done.title', { motorName: motor.name })}
          subtitle={t(isMountQueued ? 'done.queuedSubtitle' : 'done.subtitle')}
        />
        {isShortScreen && <NotificationReminder />}
        {isMountQueued ? (
          <Card>
            <MotorDrawing variant="withSensor" width={drawingWidth} />
          </Card>
        ) : (
          <LearningStageList motor={motor} />
        )}
        {!isShortScreen && <NotificationReminder />}
      </ScrollContent>
      <ActionBar>
        <Button label={t('done.viewMotor')} onPress={() => openMotorDetail(motor.id)} />
        <Button label={t('done.another')} variant="text" onPress={() => openScan(motor.id)} />
      </ActionBar>
    </>
  );
}
