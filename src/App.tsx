import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DropDownMessageProvider } from './components/DropDownMessage';
import { i18n } from './localization/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { AppErrorBoundary } from './screens/appError/AppErrorBoundary';
import { LanguageProvider } from './screens/startup/LanguageProvider';
import { StartupScreen } from './screens/startup/StartupScreen';
import type { AppServices } from './services/interfaces/appServices';
import { ServicesContext } from './services/ServicesContext';
import { createAppStore } from './stores/createAppStore';
import { fetchMissedPushMessages } from './stores/notifications/pushThunks';

export function App({ services }: { services: AppServices }) {
  const [{ store, persistor, startSync }] = useState(() => createAppStore(services));

  // iOS launches the app for a background fetch, which must not wait for layout or for storage.
  useEffect(() => {
    void services.backgroundFetch.scheduleTask(() => store.dispatch(fetchMissedPushMessages()));
  }, [services, store]);

  return (
    <ServicesContext.Provider value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider preload={false}>
                <StatusBar barStyle="light-content" />
                <LanguageProvider>
                  <PersistGate persistor={persistor} loading={<StartupScreen />}>
                    <AppErrorBoundary>
                      <DropDownMessageProvider>
                        <RootNavigator startSync={startSync} />
                      </DropDownMessageProvider>
                    </AppErrorBoundary>
                  </PersistGate>
                </LanguageProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext.Provider>
  );
}
