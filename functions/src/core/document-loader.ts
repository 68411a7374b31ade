import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Stored } from './collection';

/** Resolves once the pending promise callbacks have run. */
const waitForNextTick = () =>
  new Promise<void>((resolve) => queueMicrotask(() => process.nextTick(resolve)));

/** Returns a function that reads one document. Concurrent reads share one `fetchAll` round trip. */
export function createDocumentLoader(fetchAll: (paths: string[]) => Promise<DocumentSnapshot[]>) {
  let queuedPaths: string[] = [];
  let batch: Promise<DocumentSnapshot[]> | null = null;

  function fetchQueued(): Promise<DocumentSnapshot[]> {
    const paths = queuedPaths;
    queuedPaths = [];
    batch = null;
    return fetchAll(paths);
  }

  return async function loadDocument(path: string): Promise<Stored | null> {
    const index = queuedPaths.push(path) - 1;
    batch ??= waitForNextTick().then(fetchQueued);
    return ((await batch)[index]?.data() as Stored | undefined) ?? null;
  };
}
