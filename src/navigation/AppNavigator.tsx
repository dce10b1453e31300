import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { ChartsScreen } from '../screens/charts/ChartsScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { MotorDetailScreen } from '../screens/motorDetail/MotorDetailScreen';
import { MotorFormScreen } from '../screens/motorForm/MotorFormScreen';
import { NotificationHost } from '../screens/notifications/NotificationHost';
import { SensorDetailScreen } from '../screens/sensorDetail/SensorDetailScreen';
import { useRefusedWriteMessage } from '../screens/common/sync/useRefusedWriteMessage';
import { useCacheRefresh } from '../stores/api/useCacheRefresh';
import { TabNavigator } from './TabNavigator';
import type { AppStackParamList } from './types';
import { WizardNavigator } from './WizardNavigator';

const Stack = createNativeStackNavigator<AppStackParamList>();

export function AppNavigator() {
  useCacheRefresh();
  useRefusedWriteMessage();

  return (
    <NotificationHost>
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="MotorDetail"
          component={MotorDetailScreen}
          // A notification can change `motorId` in place. An open dialog must not act on that motor.
          layout={({ route, children }) => (
            <Fragment key={route.params.motorId}>{children}</Fragment>
          )}
        />
        <Stack.Screen
          name="Charts"
          component={ChartsScreen}
          // The full-screen back swipe of iOS 26 would take the pan gesture from the chart.
          options={{ orientation: 'default', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="MotorForm" component={MotorFormScreen} />
        <Stack.Screen name="SensorDetail" component={SensorDetailScreen} />
        <Stack.Screen name="Locations" component={LocationsScreen} />
        <Stack.Screen
          name="Wizard"
          component={WizardNavigator}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NotificationHost>
  );
}
