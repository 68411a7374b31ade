import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children in a second render, so that they do not delay the rest of the screen. */
export function Deferred({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
