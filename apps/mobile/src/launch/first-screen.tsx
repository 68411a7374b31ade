import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from '@/components/toast';
import { useSetting } from '@/hooks/use-setting';
import { RootNavigator } from '@/navigation/root-navigator';
import { OnboardingScreen } from '@/screens/onboarding/onboarding-screen';
import { prefetchStations } from '@/services/preload-map';
import { startServices } from '@/services/start';
import { startInNextTask } from '@/services/start-in-next-task';
import { useAppSelector } from '@/store/hooks';
import type { RouteName } from '@/types/navigation';

function OnboardedApp({ opening }: { opening?: RouteName }) {
  useEffect(() => startInNextTask(startServices), []);
  return (
    <GestureHandlerRootView>
      <ToastProvider>
        <RootNavigator opening={opening} />
      </ToastProvider>
    </GestureHandlerRootView>
  );
}

/** Once Onboarding has the position, it fetches the stations there, so that the map opens on them. */
function usePrefetchedStations(isEnabled: boolean): void {
  const [mode] = useSetting('mode');
  const hasPosition = useAppSelector(({ location }) => isEnabled && location.position !== null);
  useEffect(() => {
    if (hasPosition) void prefetchStations();
  }, [hasPosition, mode]);
}

/** Shows Onboarding until it has been completed, and the navigator from then on. */
export function FirstScreen() {
  const [onboarded, setOnboarded] = useSetting('onboarded');
  const [opening, setOpening] = useState<RouteName>();
  usePrefetchedStations(!onboarded);

  function finishOnboarding(nextRoute?: RouteName) {
    setOpening(nextRoute);
    setOnboarded(true);
  }

  if (!onboarded) return <OnboardingScreen onDone={finishOnboarding} />;
  return <OnboardedApp opening={opening} />;
}
