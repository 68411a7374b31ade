import type { Position } from '@urjapath/domain/geo';
import type { StationEntry } from '@urjapath/domain/search';
import type { Mode } from '@urjapath/domain/stations';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useFinder } from '@/hooks/use-finder';
import { useOnline } from '@/hooks/use-online';
import { useRequest } from '@/hooks/use-request';
import { useSavedPins } from '@/hooks/use-saved-pins';

const TYPING_PAUSE_MS = 250;

export interface StationSearch {
  stations: StationEntry[];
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

function useSavedMatches(typed: string, mode: Mode, { lat, lng }: Position): StationEntry[] {
  const text = useDeferredValue(typed);
  const finder = useFinder(text);
  const savedPins = useSavedPins();
  const searching = text !== '';
  const index = useMemo(
    () =>
      finder && searching
        ? new finder.StationIndex().load(mode, finder.buildShard(savedPins(mode)))
        : null,
    [finder, searching, savedPins, mode],
  );
  return useMemo(() => index?.search(text, { lat, lng }) ?? [], [index, text, lat, lng]);
}

/** Saved stations show at once, and the server's answer replaces them. Empty text asks nothing. */
export function useStationSearch(text: string, mode: Mode, from: Position): StationSearch {
  const near = { lat: roughly(from.lat), lng: roughly(from.lng) };
  const online = useOnline();
  const paused = useHasPaused(text);
  const saved = useSavedMatches(text, mode, near);
  const { data, error, retry } = useRequest(
    'search.stations',
    text && online && paused ? { text, mode, near } : null,
  );
  if (data) return { stations: data, state: 'complete', retry };
  return { stations: saved, state: !online ? 'offline' : error ? 'failed' : 'searching', retry };
}
