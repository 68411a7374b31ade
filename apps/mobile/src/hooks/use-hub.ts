import { offers } from '@urjapath/domain/flags';
import type { Hub } from '@urjapath/domain/hubs';
import { getHubPath } from '@/services/paths';
import { useFlags } from './use-flags';
import { useLiveDoc } from './use-live';
import type { StationDetails } from './use-station';

/** A hub's prices and vehicles, live and kept for offline use. */
export function useHub(hubId: string | null) {
  return useLiveDoc<Hub>(hubId && getHubPath(hubId), { keep: 'public' });
}

/** The station's hub, or null unless both the platform and its operator have `service` on. */
export function useHubWithService(
  { station, operator }: StationDetails,
  service: 'crew' | 'sharedMobility',
): Hub | null {
  const { isOn } = useFlags();
  const isEnabled = station.kind === 'hub' && isOn(service) && offers(operator, service);
  return useHub(isEnabled ? station.id : null).data ?? null;
}
