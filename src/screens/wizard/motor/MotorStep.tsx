import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Motor, Sensor } from '../../../stores/api/generatedApi';
import { useAppSelector } from '../../../stores/hooks';
import { selectMotors } from '../../../stores/motors/selectors';
import { useSubmitWrite } from '../../../stores/writeQueue/hooks';
import { MotorFormFields } from '../../motorForm/MotorFormFields';
import { useMotorForm } from '../../motorForm/useMotorForm';
import { DiscardPrompt } from '../../common/DiscardPrompt';
import { SyncBar } from '../../common/SyncBar';
import { StepHeading } from '../StepHeading';
import { useStepAdvance } from '../useStepAdvance';
import { useWizardNavigation } from '../useWizardNavigation';
import { WizardLayout } from '../WizardLayout';
import { LinkMotorButton } from './LinkMotorButton';
import { MotorSearchList } from './MotorSearchList';
import { SensorOnlineNote } from './SensorOnlineNote';

interface MotorStepProps {
  sensor: Sensor;
  preselectedMotorId: string | undefined;
  previousMotorId: string | undefined;
}

export function MotorStep({ sensor, preselectedMotorId, previousMotorId }: MotorStepProps) {
  const { t } = useTranslation('wizard');
  const submitWrite = useSubmitWrite();
  const { closeWizard } = useWizardNavigation();
  const motors = useAppSelector(selectMotors);
  const [source, setSource] = useState<'new' | 'existing'>(preselectedMotorId ? 'existing' : 'new');
  const [selectedMotorId, setSelectedMotorId] = useState(preselectedMotorId ?? null);
  const [isLinking, setIsLinking] = useState(false);
  const form = useMotorForm({
    initialHierarchyIds: motors?.find(({ id }) => id === previousMotorId),
    onSaved: (motor) => linkMotor(motor, false),
  });
  const isSaving = isLinking || form.isSubmitting;
  useStepAdvance({ sensor, currentStep: 'motor', isPaused: isSaving });

  async function linkMotor({ id: motorId, name }: Pick<Motor, 'id' | 'name'>, replace: boolean) {
    setIsLinking(true);
    const args = { id: sensor.id, sensorLink: { motorId, replace } };
    await submitWrite({ operation: 'linkSensor', args, subject: name });
    setIsLinking(false);
  }

  function createMotorNamed(name: string) {
    if (name !== '') form.setFieldValue('name', name);
    setSource('new');
  }

  const header = (
    <>
      <StepHeading title={t('motor.title')}>
        {sensor.online && sensor.wifiSsid !== null && <SensorOnlineNote ssid={sensor.wifiSsid} />}
      </StepHeading>
      <SegmentedControl
        options={[
          { value: 'new', label: t('motor.new') },
          { value: 'existing', label: t('motor.existing') },
        ]}
        value={source}
        onChange={setSource}
      />
    </>
  );

  return (
    <WizardLayout step="motor" serial={sensor.id} onClose={closeWizard}>
      <SyncBar />
      {source === 'new' ? (
        <ScrollContent>
          {header}
          <MotorFormFields form={form} areDetailsCollapsed />
        </ScrollContent>
      ) : (
        <MotorSearchList
          header={header}
          selectedMotorId={selectedMotorId}
          onSelect={setSelectedMotorId}
          onCreateMotor={createMotorNamed}
        />
      )}
      <ActionBar>
        {source === 'new' ? (
          <Button label={t('motor.save')} isLoading={isSaving} onPress={form.submitForm} />
        ) : (
          <LinkMotorButton
            motor={motors?.find(({ id }) => id === selectedMotorId)}
            isLinking={isLinking}
            onLink={linkMotor}
          />
        )}
        <Button label={t('motor.skip')} variant="text" onPress={closeWizard} />
      </ActionBar>
      <DiscardPrompt hasUnsavedChanges={form.dirty && !sensor.paired} />
    </WizardLayout>
  );
}
