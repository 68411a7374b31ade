import { splitIntoChunks } from '@urjapath/domain/groups';
import type { Firestore } from 'firebase-admin/firestore';
import type { Collection, Stored } from './collection';

/** A commit is limited to 10 MiB, including the documents that it deletes and their index entries. */
const MAX_COMMIT_BYTES = 4 * 1024 * 1024;

const getByteLength = (document: Stored) => Buffer.byteLength(JSON.stringify(document));

/** Deletes in several commits if needed. A failure leaves a suffix of `documents`. */
export async function deleteInOrder<Doc extends Stored>(
  db: Firestore,
  from: Collection<Doc>,
  documents: Doc[],
): Promise<void> {
  for (const group of splitIntoChunks(MAX_COMMIT_BYTES, documents, getByteLength)) {
    const batch = db.batch();
    for (const { id } of group) batch.delete(from.in(db).doc(id));
    await batch.commit();
  }
}
