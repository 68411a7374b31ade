import { toOutcome, type Outcome } from '@urjapath/api';
import type { Failure } from '@urjapath/domain/wire';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

export interface Task<Args extends unknown[], Result> {
  /** Never throws. A second tap with the same arguments joins the run that is under way. */
  run(...args: Args): Promise<Outcome<Result>>;
  busy: boolean;
  error: Failure | null;
  reset(): void;
}

/** Gives a service's function the busy and error states of a button. Arguments are plain data. */
export function useTask<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): Task<Args, Result> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Failure | null>(null);
  const running = useRef(new Map<string, Promise<Outcome<Result>>>());
  const latestWork = useRef(work);
  useLayoutEffect(() => {
    latestWork.current = work;
  });

  const run = useCallback(async (...args: Args) => {
    const key = JSON.stringify(args);
    const underWay = running.current.get(key);
    if (underWay) return underWay;

    const started = toOutcome(latestWork.current(...args));
    running.current.set(key, started);
    setBusy(true);
    setError(null);
    const outcome = await started;
    running.current.delete(key);
    setBusy(running.current.size > 0);
    if ('error' in outcome) setError(outcome.error);
    return outcome;
  }, []);
  const reset = useCallback(() => setError(null), []);

  return { run, busy, error, reset };
}
