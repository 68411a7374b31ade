import { useEffect, useEffectEvent, useRef } from 'react';
import type { Search } from './use-search';

/**
 * Returns the handler of the keyboard's search key. It waits for the server's results, because an
 * exact locality or station may replace the town that the phone guessed.
 */
export function useSearchSubmit(query: string, { state }: Search, onSubmit: () => void) {
  const submittedQuery = useRef<string | null>(null);
  const isSettled = state !== 'searching';
  const submitLatest = useEffectEvent(onSubmit);

  useEffect(() => {
    if (submittedQuery.current === query && !isSettled) return;
    if (submittedQuery.current === query) submitLatest();
    submittedQuery.current = null;
  }, [query, isSettled]);

  return () => {
    if (!query) return;
    if (isSettled) onSubmit();
    else submittedQuery.current = query;
  };
}
