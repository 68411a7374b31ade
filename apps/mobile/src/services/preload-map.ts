import { store } from '@/store';
import { INDIA_BOUNDS } from '@/utils/map-viewport';
import { checkLocation } from './location';
import { mapService } from './map';

/** Requests the position and the stations before the map screen renders. Call it after rehydration. */
export async function preloadMap(): Promise<void> {
  const { preferences, map } = store.getState();
  if (!preferences.onboarded) return;
  void checkLocation();
  await mapService.restored;
  mapService.setOnline(store.getState().connection.online);
  mapService.preload(preferences.mode, map.lastView?.bounds ?? INDIA_BOUNDS);
}
