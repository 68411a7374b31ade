import type { Bounds } from '@urjapath/domain/geo';
import { Dimensions } from 'react-native';
import { store } from '@/store';
import { calculateViewport, INDIA_BOUNDS, NEIGHBOURHOOD_ZOOM } from '@/utils/map-viewport';
import { readDoc } from './documents';
import { checkLocation } from './location';
import { mapService } from './map';
import { within } from './within';

/** How long the splash screen waits for stations when none are saved. */
const FIRST_STATIONS_TIMEOUT_MS = 600;

function getOpeningBounds(): Bounds {
  const { location, map } = store.getState();
  if (!location.position) return map.lastView?.bounds ?? INDIA_BOUNDS;
  const camera = { centre: location.position };
  return calculateViewport({ camera }, Dimensions.get('window'), NEIGHBOURHOOD_ZOOM).bounds;
}

/** Fetches the stations that the map will open on, once `locating` has settled. */
export async function prefetchStations(locating = Promise.resolve()): Promise<void> {
  await mapService.restored;
  const { mode } = store.getState().preferences;
  await mapService.prefetch(mode, locating.then(getOpeningBounds), (path) =>
    readDoc(path, 'publicDb'),
  );
}

/** Requests the position and the stations before the map screen renders. Call it after rehydration. */
export async function preloadMap(): Promise<void> {
  const { onboarded, mode } = store.getState().preferences;
  if (!onboarded) return;
  const locating = checkLocation();
  await mapService.restored;
  if (!mapService.hasOutline(mode)) {
    await Promise.allSettled([within(FIRST_STATIONS_TIMEOUT_MS, prefetchStations(locating))]);
  }
  mapService.setOnline(store.getState().connection.online);
  mapService.showSaved(mode, getOpeningBounds());
}
