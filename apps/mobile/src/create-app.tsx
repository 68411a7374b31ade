import { useEffect, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Adapters } from '@/adapters';
import { ToastProvider } from '@/components/toast';
import { checkConfig, type AppConfig } from '@/config';
import { RootNavigator, type AppProps } from '@/navigation/root-navigator';
import { connectBackend } from '@/services/backend';
import { startServices } from '@/services/start';

/** Everything that comes after Onboarding. `createLauncher` loads it in the background. */
export function createApp(given: {
  config: AppConfig;
  adapters: Adapters;
}): ComponentType<AppProps> {
  connectBackend(checkConfig(given.config), given.adapters);

  return function App(props) {
    useEffect(() => startServices(), []);
    return (
      <GestureHandlerRootView>
        <ToastProvider>
          <RootNavigator {...props} />
        </ToastProvider>
      </GestureHandlerRootView>
    );
  };
}
