import { useEffect, useState } from 'react';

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
