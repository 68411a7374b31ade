import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import type { Server } from '../core/server';
import { listScans, type Findings, type Period, type Scan } from './scans';
import { Snapshot } from './snapshot';

/** The maximum number of values in a Firestore `in` filter. */
const PAGE_SIZE = 30;

/** The last document that was checked. It is plain JSON, so it can be stored or printed. */
export interface ReconcileCursor {
  scanName: string;
  path: string;
  /** The document's value of the scan's `rangeField`. */
  rangeValue: number | null;
}

function fetchPage(db: Firestore, { query, rangeField }: Scan, after: ReconcileCursor | null) {
  const page = (rangeField ? query.orderBy(rangeField) : query)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  if (!after) return page.get();
  const document = db.doc(after.path);
  return page.startAfter(...(rangeField ? [after.rangeValue, document] : [document])).get();
}

/**
 * Checks one page at a time and writes nothing. To resume, pass the same `period` and the last
 * page's `cursor` as `after`.
 */
export async function* reconcilePages(
  server: Server,
  period: Period,
  after: ReconcileCursor | null = null,
): AsyncGenerator<Findings & { cursor: ReconcileCursor }> {
  const scans = listScans(server.db, period);
  const resumeIndex = scans.findIndex(({ name }) => name === after?.scanName);
  for (const scan of scans.slice(Math.max(resumeIndex, 0))) {
    let cursor = scan.name === after?.scanName ? after : null;
    for (;;) {
      const { docs, readTime } = await fetchPage(server.db, scan, cursor);
      const last = docs.at(-1);
      if (!last) break;
      const rangeValue = scan.rangeField ? (last.get(scan.rangeField) as number) : null;
      cursor = { scanName: scan.name, path: last.ref.path, rangeValue };
      yield { ...(await scan.checkPage(new Snapshot(server, readTime), docs)), cursor };
      if (docs.length < PAGE_SIZE) break;
    }
  }
}
