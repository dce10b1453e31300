import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { MotorsScreen } from '../screens/motors/MotorsScreen';
import { SensorsScreen } from '../screens/sensors/SensorsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTabScreenOptions } from './useTabScreenOptions';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={useTabScreenOptions()}>
      <Tab.Screen name="Motors" component={MotorsScreen} />
      <Tab.Screen name="Sensors" component={SensorsScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
