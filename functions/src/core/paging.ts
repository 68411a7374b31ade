import type { Cursor, Page } from '@urjapath/domain/requests';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 20;

/** One page of a query, in the order of a field that holds numbers or text. */
export async function readPage<Doc>(
  query: Query<Doc>,
  field: string,
  direction: OrderByDirection,
  after?: Cursor,
  size = PAGE_SIZE,
): Promise<Page<Doc>> {
  const ordered = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
  const { docs } = await (after ? ordered.startAfter(...after) : ordered).limit(size + 1).get();
  const last = docs.length > size ? docs[size - 1] : undefined;
  return {
    items: docs.slice(0, size).map((doc) => doc.data()),
    next: last ? [last.get(field) as Cursor[0], last.id] : null,
  };
}
