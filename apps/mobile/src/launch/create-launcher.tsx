import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import type { CrashReports } from '@/adapters';
import { Spinner } from '@/components/spinner';
import { useSetting } from '@/hooks/use-setting';
import type { AppProps } from '@/navigation/root-navigator';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';
import { persistor, store } from '@/store';
import { BarePage } from './bare-page';
import { ErrorBoundary } from './error-boundary';
import { Presentation } from './presentation';

type LoadApp = () => Promise<{ App: ComponentType<AppProps> }>;

function FirstScreen({ loadApp }: { loadApp: LoadApp }) {
  const [onboarded, setOnboarded] = useSetting('onboarded');
  const [opening, setOpening] = useState<AppProps['opening']>();
  const [loaded, setLoaded] = useState<{ App: ComponentType<AppProps> } | { error: unknown }>();

  useEffect(() => {
    loadApp().then(setLoaded, (error: unknown) => setLoaded({ error }));
  }, [loadApp]);

  function finishOnboarding(next?: AppProps['opening']) {
    setOpening(next);
    setOnboarded(true);
  }

  if (loaded && 'error' in loaded) throw loaded.error;
  if (!onboarded) return <OnboardingScreen onDone={finishOnboarding} />;
  if (loaded) return <loaded.App opening={opening} />;
  return (
    <BarePage>
      <Spinner />
    </BarePage>
  );
}

/**
 * The root component. It holds only what Onboarding needs: Firebase, navigation, the map and
 * every other screen come through `loadApp`.
 */
export function createLauncher(given: {
  crashReports: CrashReports;
  loadApp: LoadApp;
}): ComponentType {
  void preventAutoHideAsync();

  return function Launcher() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <Presentation>
              <ErrorBoundary crashReports={given.crashReports}>
                <FirstScreen loadApp={given.loadApp} />
              </ErrorBoundary>
            </Presentation>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    );
  };
}
