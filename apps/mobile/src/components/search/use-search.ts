import type { Position } from '@urjapath/domain/geo';
import {
  buildShard,
  getSearchEntry,
  parseQuery,
  rankAreas,
  shouldStationsLead,
  StationIndex,
  type FoundArea,
  type FoundStation,
  type SearchFilter,
} from '@urjapath/domain/search';
import { searchPolicy } from '@urjapath/domain/policy';
import type { Mode } from '@urjapath/domain/stations';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useOnline } from '@/hooks/use-online';
import { usePlaceSearch } from '@/hooks/use-place-search';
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
  const savedPins = useSavedPins();
  const searching = text !== '';
  const index = useMemo(
    () =>
      searching
        ? new StationIndex().load(mode, buildShard(savedPins(mode).map(getSearchEntry)))
        : null,
    [searching, savedPins, mode],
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
  const searchPlaces = usePlaceSearch(text);
  // With no text, nothing here may call the search modules: that would evaluate them at launch.
  const { filter, name } = text ? parseQuery(text) : { filter: null, name: text };
  const mode = filter?.mode ?? currentMode;
  const canSend = useHasPaused(text) && online && text !== '';
  const stationQuery = useRequest('search.stations', canSend ? { text, mode, near } : null);
  const localityQuery = useRequest(
    'search.localities',
    canSend && name ? { text: name, near } : null,
  );
  const savedStations = useSavedMatches(text, mode, near);
  const places = useMemo(() => searchPlaces?.(name) ?? [], [searchPlaces, name]);

  const stations = stationQuery.data ?? savedStations;
  const areas = text ? rankAreas(places, localityQuery.data ?? [], stations) : [];

  function getState(): Search['state'] {
    if (searchPlaces && stationQuery.data && (localityQuery.data || !name)) return 'complete';
    if (!online) return 'offline';
    return stationQuery.error || localityQuery.error ? 'failed' : 'searching';
  }

  return {
    filter,
    name,
    areas,
    stations,
    stationsLead: text !== '' && shouldStationsLead(areas, stations),
    state: getState(),
    retry() {
      stationQuery.retry();
      localityQuery.retry();
    },
  };
}
