import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DoneScreen } from '../screens/wizard/done/DoneScreen';
import { MotorScreen } from '../screens/wizard/motor/MotorScreen';
import { MountScreen } from '../screens/wizard/mount/MountScreen';
import { ScanScreen } from '../screens/wizard/scan/ScanScreen';
import { useProgressSavedMessage } from '../screens/wizard/useProgressSavedMessage';
import { WifiScreen } from '../screens/wizard/wifi/WifiScreen';
import { STEP_ROUTES, type WizardParamList } from '../screens/wizard/wizardRoutes';
import { useAppSelector } from '../stores/hooks';
import { selectSensor } from '../stores/sensors/selectors';
import type { AppScreenProps } from './types';

const Stack = createNativeStackNavigator<WizardParamList>();

export function WizardNavigator({ route }: AppScreenProps<'Wizard'>) {
  const { sensorId, isWifiChange, motorId } = route.params ?? {};
  const setShownSensorId = useProgressSavedMessage();
  // If the cached step is out of date, the screen moves on once the server has answered.
  const cachedStep = useAppSelector((state) =>
    sensorId ? selectSensor(state, sensorId)?.commissionStep : undefined,
  );
  const resumeRoute = STEP_ROUTES[isWifiChange ? 'wifi' : (cachedStep ?? 'wifi')];

  return (
    <Stack.Navigator
      initialRouteName={sensorId ? resumeRoute : 'Scan'}
      // A fade keeps the header, which every step draws, visually in place.
      screenOptions={{ headerShown: false, animation: 'fade' }}
      screenListeners={({ route: { params } }) => ({
        focus: () => setShownSensorId(params && 'sensorId' in params ? params.sensorId : undefined),
      })}
    >
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Wifi" component={WifiScreen} initialParams={{ sensorId, isWifiChange }} />
      <Stack.Screen name="Motor" component={MotorScreen} initialParams={{ sensorId, motorId }} />
      <Stack.Screen name="Mount" component={MountScreen} initialParams={{ sensorId }} />
      <Stack.Screen name="Done" component={DoneScreen} initialParams={{ sensorId }} />
    </Stack.Navigator>
  );
}
