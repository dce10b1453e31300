import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { WizardStep } from '../../models/wizardSteps';

interface StepParams {
  sensorId: string;
  /** The motor of the sensor commissioned just before. A new motor starts in its location. */
  previousMotorId?: string;
  /** Runs the WiFi step alone. */
  isWifiChange?: boolean;
}

export type WizardParamList = {
  Scan: Pick<StepParams, 'previousMotorId'> | undefined;
  Wifi: StepParams;
  /** `motorId` is the motor from which the wizard was opened. */
  Motor: StepParams & { motorId?: string };
  Mount: StepParams;
  Done: StepParams;
};

export type WizardNavigation = NativeStackNavigationProp<WizardParamList>;

export type WizardScreenProps<RouteName extends keyof WizardParamList> = NativeStackScreenProps<
  WizardParamList,
  RouteName
>;

/** Where a registered sensor continues, by its `commissionStep`. */
export const STEP_ROUTES = {
  scan: 'Wifi',
  wifi: 'Wifi',
  motor: 'Motor',
  mount: 'Mount',
  done: 'Done',
} as const satisfies Record<WizardStep, keyof WizardParamList>;
