import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Motors: undefined;
  Sensors: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MotorDetail: { motorId: string };
  Charts: { motorId: string };
  /** Creates a motor when `motorId` is absent. */
  MotorForm: { motorId?: string } | undefined;
  SensorDetail: { sensorId: string };
  Locations: undefined;
  /**
   * Starts at Scan, or resumes `sensorId` at its step. `isWifiChange` runs the WiFi step alone.
   * `motorId` is preselected at the first sensor's Motor step.
   */
  Wizard: { sensorId?: string; isWifiChange?: boolean; motorId?: string } | undefined;
};

export type AuthStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
};

export type AppScreenProps<RouteName extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  RouteName
>;

export type AuthScreenProps<RouteName extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  RouteName
>;
