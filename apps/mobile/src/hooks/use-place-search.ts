import { useEffect, useState } from 'react';
import { loadPlaceSearch, type PlaceSearch } from '@/services/place-search';

/** Null until `text` is not empty and the town list has loaded. */
export function usePlaceSearch(text: string): PlaceSearch | null {
  const [placeSearch, setPlaceSearch] = useState<PlaceSearch | null>(null);
  useEffect(() => {
    if (!text || placeSearch) return;
    // After a failure, the next change of `text` retries.
    loadPlaceSearch().then(
      (loaded) => setPlaceSearch(() => loaded),
      () => null,
    );
  }, [text, placeSearch]);
  return placeSearch;
}
