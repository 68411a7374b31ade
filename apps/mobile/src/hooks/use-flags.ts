import { isOn, type FlagName, type PlatformSettings } from '@urjapath/domain/flags';
import { useLiveDoc } from './use-live';

/** The platform's switches and helpline. They change without a restart, and are known offline. */
export function useFlags() {
  const { data } = useLiveDoc<PlatformSettings>('settings/platform', { keep: 'public' });
  return { settings: data ?? null, isOn: (flag: FlagName) => isOn(data, flag) };
}
