import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import type { Adapters, CrashReports } from '@/adapters';
import type { AppConfig } from '@/config';
import { Launcher } from '@/launch/launcher';
import { connectBackend } from '@/services/backend';
import { followConnection } from '@/services/connection';
import { persistor, store } from '@/store';

interface AppOptions {
  config: AppConfig;
  adapters: Adapters;
  crashReports: CrashReports;
}

/** Builds the root component from what an entry point hands in. */
export function createApp({ config, adapters, crashReports }: AppOptions): ComponentType {
  void preventAutoHideAsync();
  connectBackend(config, adapters);

  return function App() {
    useEffect(() => followConnection(), []);
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <Launcher crashReports={crashReports} />
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    );
  };
}
