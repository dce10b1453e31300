import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MotorDrawing } from '../../../components/drawings/MotorDrawing';
import { ScrollContent } from '../../../components/ScrollContent';
import { useServices } from '../../../services/ServicesContext';
import type { Sensor } from '../../../stores/api/generatedApi';
import { useSubmitWrite } from '../../../stores/writeQueue/hooks';
import { SyncBar } from '../../common/SyncBar';
import { useNotificationReminder } from '../../common/useNotificationReminder';
import { InstructionList } from '../InstructionList';
import { LinkedMotorLoader } from '../LinkedMotorLoader';
import { StepHeading } from '../StepHeading';
import { useDrawingWidth } from '../useDrawingWidth';
import { useStepAdvance } from '../useStepAdvance';
import { useWizardNavigation } from '../useWizardNavigation';
import { WizardLayout } from '../WizardLayout';

/** In the order of the drawing's numbered markers. */
const INSTRUCTIONS = ['driveEnd', 'surface', 'fix'] as const;

export function MountStep({ sensor }: { sensor: Sensor }) {
  const { t } = useTranslation('wizard');
  const { haptics } = useServices();
  const submitWrite = useSubmitWrite();
  const navigation = useNavigation();
  const { closeWizard } = useWizardNavigation();
  const { remindIfOff } = useNotificationReminder();
  const drawingWidth = useDrawingWidth('large');
  const [isSaving, setIsSaving] = useState(false);
  useStepAdvance({ sensor, currentStep: 'mount', isPaused: isSaving });

  // Closing, by a button or Android back, skips the Done step, which would have shown the reminder.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type === 'GO_BACK') remindIfOff();
      }),
    [navigation, remindIfOff],
  );

  async function confirmMount(motorName: string) {
    setIsSaving(true);
    const args = { id: sensor.id };
    if (await submitWrite({ operation: 'mountSensor', args, subject: motorName })) {
      haptics.playFeedback('success');
    }
    setIsSaving(false);
  }

  return (
    <WizardLayout step="mount" serial={sensor.id} onClose={closeWizard}>
      <SyncBar />
      <LinkedMotorLoader sensor={sensor}>
        {(motor) => (
          <>
            <ScrollContent>
              <StepHeading
                title={t('mount.title', { motorName: motor.name })}
                subtitle={t('mount.subtitle')}
              />
              <Card accessible role="img" aria-label={t('mount.drawing')}>
                <MotorDrawing variant="mountSteps" width={drawingWidth} />
              </Card>
              <InstructionList
                instructions={INSTRUCTIONS.map((instruction) => ({
                  title: t(`mount.${instruction}.title`),
                  message: t(`mount.${instruction}.message`),
                }))}
              />
            </ScrollContent>
            <ActionBar>
              <Button
                label={t('mount.confirm')}
                isLoading={isSaving}
                onPress={() => confirmMount(motor.name)}
              />
              <Button label={t('mount.later')} variant="text" onPress={closeWizard} />
            </ActionBar>
          </>
        )}
      </LinkedMotorLoader>
    </WizardLayout>
  );
}
