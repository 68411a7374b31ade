import { SECOND } from '@urjapath/domain/time';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { backend } from './backend';
import { requireConnection } from './connection';
import { constraintsOf, recordOf, type QuerySpec } from './query-spec';
import { within } from './within';

const ANSWER_WAIT = 12 * SECOND;

async function ask<Answer>(start: () => Promise<Answer>): Promise<Answer> {
  requireConnection();
  return within(ANSWER_WAIT, start());
}

const at = (path: string) => doc(backend().db, path);

/** Always the server's answer. Null when there is no such document. */
export async function readDoc<Doc>(
  path: string,
  dbName: 'db' | 'publicDb' = 'db',
): Promise<Doc | null> {
  const snapshot = await ask(() => getDoc(doc(backend()[dbName], path)));
  return snapshot.exists() ? recordOf<Doc>(snapshot) : null;
}

export async function readQuery<Doc>(spec: QuerySpec): Promise<Doc[]> {
  const constraints = constraintsOf<QueryConstraint>(spec, { where, orderBy, limit });
  const found = await ask(() =>
    getDocs(query(collection(backend().db, spec.path), ...constraints)),
  );
  return found.docs.map(recordOf<Doc>);
}

// The rules let a user write only the harmless fields of their own documents.

export function saveOwnDoc(
  path: string,
  fields: object,
  options = { merge: false },
): Promise<void> {
  return ask(() => setDoc(at(path), fields, options));
}

export function updateOwnDoc(path: string, fields: object): Promise<void> {
  return ask(() => updateDoc(at(path), fields));
}

export function deleteOwnDoc(path: string): Promise<void> {
  return ask(() => deleteDoc(at(path)));
}
