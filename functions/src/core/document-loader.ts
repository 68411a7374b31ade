import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Collection, Stored } from './collection';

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

export type ReadDocument = <Doc extends Stored>(
  from: Collection<Doc>,
  id: string,
) => Promise<Doc | null>;

/** Reads outside a transaction. Concurrent reads share a round trip. */
export function createReader(db: Firestore): ReadDocument {
  const loadDocument = createDocumentLoader((paths) =>
    db.getAll(...paths.map((path) => db.doc(path))),
  );
  return <Doc extends Stored>(from: Collection<Doc>, id: string) =>
    loadDocument(`${from.path}/${id}`) as Promise<Doc | null>;
}
