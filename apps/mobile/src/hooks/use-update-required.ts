import { isOlderVersion } from '@urjapath/domain/app-version';
import Constants from 'expo-constants';
import { useFlags } from './use-flags';

/** Whether this build is below the platform's minimum version. False until the settings load. */
export function useUpdateRequired(): boolean {
  const minVersion = useFlags().settings?.minAppVersion;
  const version = Constants.expoConfig?.version;
  return !!version && !!minVersion && isOlderVersion(version, minVersion);
}
