import type { Cursor, Page } from '@urjapath/domain/requests';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 20;

/** One page of a query, in the order of a field that holds numbers or text. */
export async function readPage<Doc>(
  query: Query<Doc>,
  field: string,
  direction: OrderByDirection,
  after?: Cursor,
): Promise<Page<Doc>> {
  const ordered = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
  const { docs } = await (after ? ordered.startAfter(...after) : ordered)
    .limit(PAGE_SIZE + 1)
    .get();
  const last = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    items: docs.slice(0, PAGE_SIZE).map((doc) => doc.data()),
    next: last ? [last.get(field) as Cursor[0], last.id] : null,
  };
}
