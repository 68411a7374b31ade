import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';

/**
 * Updates a document in one round trip, where a transaction needs two. Returns false, and writes
 * nothing, if the document has changed since `snapshot` was read.
 */
export async function updateIfUnchanged<Doc>(
  snapshot: DocumentSnapshot<Doc>,
  fields: Partial<NoInfer<Doc>>,
): Promise<boolean> {
  try {
    await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if ((error as { code?: unknown }).code === GrpcStatus.FAILED_PRECONDITION) return false;
    throw error;
  }
}
