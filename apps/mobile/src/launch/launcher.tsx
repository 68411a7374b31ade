import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { CrashReports } from '@/adapters';
import { preloadMap } from '@/services/preload-map';
import { ErrorBoundary } from './error-boundary';
import { FirstScreen } from './first-screen';
import { Presentation } from './presentation';

interface Props {
  crashReports: CrashReports;
}

function LoadedApp({ crashReports }: Props) {
  useEffect(() => void hideSplash(), []);
  return (
    <ErrorBoundary crashReports={crashReports}>
      <FirstScreen />
    </ErrorBoundary>
  );
}

/** The splash screen stays while the stations load, concurrently with the language and fonts. */
export function Launcher({ crashReports }: Props) {
  const [isPreloaded, setIsPreloaded] = useState(false);
  useEffect(() => void preloadMap().finally(() => setIsPreloaded(true)), []);
  return <Presentation>{isPreloaded && <LoadedApp crashReports={crashReports} />}</Presentation>;
}
