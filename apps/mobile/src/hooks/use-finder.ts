import type { FoundPlace } from '@urjapath/domain/places';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

type Finder = typeof import('@/services/finder');

/** Null until something has been typed and the town list has loaded. */
export function useFinder(text: string): Finder | null {
  const [finder, setFinder] = useState<Finder | null>(null);
  useEffect(() => {
    // Only a browser can fail to load it, and the next letter tries again.
    if (text && !finder) import('@/services/finder').then(setFinder, () => null);
  }, [text, finder]);
  return finder;
}

/** Towns and states, best first, or null while their list loads. It needs no connection. */
export function usePlaces(typed: string, most: number): FoundPlace[] | null {
  const text = useDeferredValue(typed);
  const finder = useFinder(text);
  return useMemo(() => finder && finder.searchPlaces(text).slice(0, most), [finder, text, most]);
}
