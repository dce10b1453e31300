import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../stores/hooks';
import { selectSessionStatus, selectSignedInUserId } from '../stores/session/sessionSlice';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';

interface RootNavigatorProps {
  startSync: () => () => void;
}

export function RootNavigator({ startSync }: RootNavigatorProps) {
  const services = useServices();
  const theme = useNavigationTheme();
  const status = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(selectSignedInUserId);
  // Lets the same user return to the same screen after an expired sign-in.
  const lastNavigation = useRef<{ userId: string; state: NavigationState | undefined }>(null);

  useEffect(startSync, [startSync]);

  useEffect(() => {
    if (status === 'signedOut') lastNavigation.current = null;
  }, [status]);

  if (userId === null) {
    return (
      <NavigationContainer theme={theme} onReady={services.hideSplashScreen}>
        <AuthNavigator />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer
      key={userId}
      theme={theme}
      initialState={
        lastNavigation.current?.userId === userId ? lastNavigation.current.state : undefined
      }
      onStateChange={(state) => {
        lastNavigation.current = { userId, state };
      }}
      onReady={services.hideSplashScreen}
    >
      <AppNavigator />
    </NavigationContainer>
  );
}
