import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import type { Adapters, CrashReports } from '@/adapters';
import { checkConfig, type AppConfig } from '@/config';
import { ErrorBoundary } from '@/launch/error-boundary';
import { FirstScreen } from '@/launch/first-screen';
import { Presentation } from '@/launch/presentation';
import { connectBackend } from '@/services/backend';
import { persistor, store } from '@/store';

interface AppOptions {
  config: AppConfig;
  adapters: Adapters;
  crashReports: CrashReports;
}

/** Builds the root component from what an entry point hands in. */
export function createApp({ config, adapters, crashReports }: AppOptions): ComponentType {
  void preventAutoHideAsync();
  connectBackend(checkConfig(config), adapters);

  return function App() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <Presentation>
              <ErrorBoundary crashReports={crashReports}>
                <FirstScreen />
              </ErrorBoundary>
            </Presentation>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    );
  };
}
