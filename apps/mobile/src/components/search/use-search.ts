import type { Position } from '@urjapath/domain/geo';
import type { FoundArea, FoundStation, SearchFilter } from '@urjapath/domain/search';
import { searchPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useFinder } from '@/hooks/use-finder';
import { useOnline } from '@/hooks/use-online';
import { useRequest } from '@/hooks/use-request';
import { useSavedPins } from '@/hooks/use-saved-pins';

const TYPING_PAUSE_MS = 250;

export interface Search {
  /** What everyday words in the text ask for, such as "CNG". */
  filter: SearchFilter | null;
  /** The text without those words. */
  name: string;
  /** Towns, states and localities. */
  areas: FoundArea[];
  stationsLead: boolean;
  stations: FoundStation[];
  /** In every state but `complete`, `stations` are only those saved on the phone. */
  state: 'searching' | 'complete' | 'offline' | 'failed';
  retry(): void;
}

/** To about a kilometre: the server need not know more, and a nudge of the map asks nothing anew. */
const roughly = (degrees: number) => Math.round(degrees * 100) / 100;

function useHasPaused(text: string): boolean {
  const [restedOn, setRestedOn] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setRestedOn(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return restedOn === text;
}

function useSavedMatches(typed: string, mode: Mode, { lat, lng }: Position): FoundStation[] {
  const text = useDeferredValue(typed);
  const finder = useFinder(text);
  const savedPins = useSavedPins();
  const searching = text !== '';
  const index = useMemo(
    () =>
      finder && searching
        ? new finder.StationIndex().load(
            mode,
            finder.buildShard(savedPins(mode).map(finder.getSearchEntry)),
          )
        : null,
    [finder, searching, savedPins, mode],
  );
  return useMemo(() => index?.search(text, { lat, lng }) ?? [], [index, text, lat, lng]);
}

/**
 * Towns and saved stations show at once, and the server adds localities and every station. Empty
 * text sends no request.
 */
export function useSearch(text: string, currentMode: Mode, from: Position | null): Search {
  const { lat, lng } = from ?? searchPolicy.centreOfIndia;
  const near = { lat: roughly(lat), lng: roughly(lng) };
  const online = useOnline();
  const finder = useFinder(text);
  const { filter, name } = finder?.parseQuery(text) ?? { filter: null, name: text };
  const mode = filter?.mode ?? currentMode;
  const canSend = useHasPaused(text) && online && text !== '';
  const stationQuery = useRequest('search.stations', canSend ? { text, mode, near } : null);
  const localityQuery = useRequest(
    'search.localities',
    canSend && name ? { text: name, near } : null,
  );
  const savedStations = useSavedMatches(text, mode, near);
  const places = useMemo(() => finder?.searchPlaces(name) ?? [], [finder, name]);

  const stations = stationQuery.data ?? savedStations;
  const areas = finder?.rankAreas(places, localityQuery.data ?? [], stations) ?? [];

  function getState(): Search['state'] {
    if (finder && stationQuery.data && (localityQuery.data || !name)) return 'complete';
    if (!online) return 'offline';
    return stationQuery.error || localityQuery.error ? 'failed' : 'searching';
  }

  return {
    filter,
    name,
    areas,
    stations,
    stationsLead: finder?.shouldStationsLead(areas, stations) ?? false,
    state: getState(),
    retry() {
      stationQuery.retry();
      localityQuery.retry();
    },
  };
}
