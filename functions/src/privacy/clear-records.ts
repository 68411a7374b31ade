import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Deletes what a query finds, or overwrites it with `blanks`, which must make it stop matching. */
export async function clearRecords(records: Query, blanks?: object): Promise<void> {
  const { docs } = await records.select().limit(PAGE_SIZE).get();
  if (docs.length === 0) return;
  // Not one batch: deleted documents count towards its limit of 10 MiB, which 26 photos exceed.
  const writer = records.firestore.bulkWriter();
  const writes = docs.map(({ ref }) => (blanks ? writer.update(ref, blanks) : writer.delete(ref)));
  await Promise.all([...writes, writer.close()]);
  if (docs.length === PAGE_SIZE) await clearRecords(records, blanks);
}
