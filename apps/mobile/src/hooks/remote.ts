import { isDefinite } from '@urjapath/api';
import type { Failure } from '@urjapath/domain/wire';

/** Server data as a screen sees it. */
export interface Remote<Data> {
  /** Undefined until something is known. */
  data: Data | undefined;
  /** There is nothing to show yet. */
  loading: boolean;
  /** No such document, or a list with nothing in it. */
  empty: boolean;
  /** Why there is nothing to show. */
  error: Failure | null;
  /** `data` is an earlier answer, and the server cannot be reached. */
  stale: boolean;
  /** `data` is the server's present answer. Wait for this before deciding anything from it. */
  fresh: boolean;
  retry(): void;
}

export function remoteState<Data>(known: {
  wanted: boolean;
  data: Data | undefined;
  confirmed: boolean;
  failure: Failure | undefined;
}): Omit<Remote<Data>, 'retry'> {
  const failure = (known.wanted && known.failure) || null;
  // An earlier answer outlives a lost connection, but not a refusal.
  const data = !known.wanted || (failure && isDefinite(failure)) ? undefined : known.data;
  const hasData = data !== undefined;
  return {
    data,
    loading: known.wanted && !hasData && !failure,
    empty: data === null || (Array.isArray(data) && data.length === 0),
    error: hasData ? null : failure,
    stale: hasData && failure !== null,
    fresh: hasData && known.confirmed && !failure,
  };
}
