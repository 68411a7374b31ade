import { distanceKm, type Position } from '@urjapath/domain/geo';
import type { Pin } from '@urjapath/domain/pins';
import type { Mode } from '@urjapath/domain/stations';
import { useDeferredValue, useMemo } from 'react';
import { useSavedPins } from '@/hooks/use-saved-pins';

const MOST_RESULTS = 20;

/** Stations on the phone that have every typed word, nearest first. */
export function useSearch(typed: string, mode: Mode, near: Position | null): Pin[] {
  const savedPins = useSavedPins();
  const text = useDeferredValue(typed.trim().toLowerCase());
  return useMemo(() => {
    if (!text) return [];
    const words = text.split(/\s+/);
    const away = (pin: Pin) => (near ? distanceKm(near, pin) : 0);
    return savedPins(mode)
      .filter(({ name, operatorName, address }) => {
        const known = `${name} ${operatorName} ${address}`.toLowerCase();
        return words.every((word) => known.includes(word));
      })
      .sort((a, b) => away(a) - away(b))
      .slice(0, MOST_RESULTS);
  }, [savedPins, text, mode, near]);
}
