import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import { backend } from './backend';
import { readDoc, readQuery } from './documents';
import { constraintsOf, recordOf, type QuerySpec } from './query-spec';
import { startInNextTask } from './start-in-next-task';
import { watch, type ListenerEvents, type Watcher } from './watch';

// A lost connection raises no error in a listener. It shows only as a change to `fromCache`.
const withMetadata = { includeMetadataChanges: true };

function observer<Snapshot extends DocumentSnapshot | QuerySnapshot, Data>(
  events: ListenerEvents<Data>,
  dataOf: (snapshot: Snapshot) => Data,
) {
  return {
    next: (snapshot: Snapshot) =>
      snapshot.metadata.fromCache ? events.lagging() : events.answered(dataOf(snapshot)),
    error: events.ended,
  };
}

export function watchDoc<Doc>(
  path: string,
  watcher: Watcher<Doc | null>,
  dbName: 'streamDb' | 'publicStreamDb' = 'streamDb',
): () => void {
  const dataOf = (found: DocumentSnapshot) => (found.exists() ? recordOf<Doc>(found) : null);
  return watch(
    {
      listen: (events) =>
        startInNextTask(() => {
          const target = doc(backend()[dbName], path);
          return onSnapshot(target, withMetadata, observer(events, dataOf));
        }),
      read: () => readDoc<Doc>(path),
    },
    watcher,
  );
}

export function watchQuery<Doc>(spec: QuerySpec, watcher: Watcher<Doc[]>): () => void {
  const dataOf = (found: QuerySnapshot) => found.docs.map(recordOf<Doc>);
  return watch(
    {
      listen: (events) =>
        startInNextTask(() => {
          const constraints = constraintsOf<QueryConstraint>(spec, { where, orderBy, limit });
          const target = query(collection(backend().streamDb, spec.path), ...constraints);
          return onSnapshot(target, withMetadata, observer(events, dataOf));
        }),
      read: () => readQuery<Doc>(spec),
    },
    watcher,
  );
}

/** Answers once every document has, with those that exist. */
export function watchDocs<Doc>(paths: string[], watcher: Watcher<Doc[]>): () => void {
  const answers = new Map<number, Doc | null>();
  const stops = paths.map((path, index) =>
    watchDoc<Doc>(path, {
      onData(found) {
        answers.set(index, found);
        if (answers.size < paths.length) return;
        watcher.onData(paths.flatMap((_path, each) => answers.get(each) ?? []));
      },
      onDrop(failure) {
        answers.delete(index);
        watcher.onDrop(failure);
      },
    }),
  );
  return () => stops.forEach((stop) => stop());
}
