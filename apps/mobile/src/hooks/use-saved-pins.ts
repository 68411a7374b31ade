import type { Pin } from '@urjapath/domain/pins';
import { modes, type Mode } from '@urjapath/domain/stations';
import { mapService } from '@/services/map';

const savedPins = (mode?: Mode): Pin[] => (mode ? [mode] : modes).flatMap(mapService.knownPins);

/** Returns a function that lists the stations whose pins are on the phone. It needs no connection. */
export function useSavedPins() {
  return savedPins;
}
