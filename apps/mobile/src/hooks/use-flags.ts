import { isOn, type FlagName, type PlatformSettings } from '@urjapath/domain/flags';
import { PLATFORM_SETTINGS_PATH } from '@/services/paths';
import { useLiveDoc } from './use-live';

/** The platform's switches and helpline. They change without a restart, and are known offline. */
export function useFlags() {
  const { data } = useLiveDoc<PlatformSettings>(PLATFORM_SETTINGS_PATH, { keep: 'public' });
  return { settings: data ?? null, isOn: (flag: FlagName) => isOn(data, flag) };
}
