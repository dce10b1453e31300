import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isStepAfter, type WizardStep } from '../../models/wizardSteps';
import type { Sensor } from '../../stores/api/generatedApi';
import { STEP_ROUTES, type WizardNavigation } from './wizardRoutes';

interface StepAdvanceOptions {
  sensor: Sensor;
  currentStep: WizardStep;
  previousMotorId?: string;
  /** Holds the screen while its own work is unfinished. */
  isPaused: boolean;
}

/** Opens the sensor's step once it is past `currentStep`, whether this user or a colleague did it. */
export function useStepAdvance(options: StepAdvanceOptions): void {
  const { sensor, currentStep, previousMotorId, isPaused } = options;
  const { id: sensorId, commissionStep } = sensor;
  const navigation = useNavigation<WizardNavigation>();

  useEffect(() => {
    if (!isPaused && isStepAfter(commissionStep, currentStep)) {
      navigation.replace(STEP_ROUTES[commissionStep], { sensorId, previousMotorId });
    }
  }, [commissionStep, currentStep, isPaused, navigation, previousMotorId, sensorId]);
}
