import { fuelBill } from '@urjapath/domain/bookings';
import {
  getOrderTotals,
  getRefundTotals,
  getSessionTotals,
  splitDowntimeByDay,
} from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { isSale, type Purchase } from '@urjapath/domain/purchases';
import type { Cursor } from '@urjapath/domain/requests';
import { istDate, type Instant } from '@urjapath/domain/time';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { bookings } from '../bookings/records';
import { sessions } from '../charging/records';
import { collection, readAll, type Collection, type Stored } from '../core/collection';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { ledger, purchases, refunds } from '../purchases/records';
import { outages } from './outages';
import { addToTotals, type Contribution } from './totals-store';

const BATCH_SIZE = 400;

interface Progress {
  id: string;
  /** The last counted record of each source collection. */
  cursors: Record<string, Cursor>;
  /** Every record up to this time has been counted. */
  aggregatedUntil: Instant;
}

const PROGRESS_ID = 'all';
const totalsProgress = collection<Progress>('totalsProgress');

export const readTotalsProgress = (db: Firestore) => totalsProgress.read(db, PROGRESS_ID);

interface Source<Doc extends Stored> {
  records: Collection<Doc>;
  timeField: keyof Doc & string;
  filter?(query: Query<Doc, Doc>): Query<Doc, Doc>;
  /** `date` is the day of the record's `timeField`. */
  getContributions(record: Doc, date: string, work: Work): Contribution[] | Promise<Contribution[]>;
}

/** Returns a function that reads the source's next batch outside any transaction, so it locks no purchase. */
function createBatchReader<Doc extends Stored>(source: Source<Doc>) {
  const { records, timeField, filter = (query) => query } = source;
  const getTime = (record: Doc) => record[timeField] as Instant;

  return async (db: Firestore, cursors: Progress['cursors'], settledBy: Instant) => {
    const query = filter(records.in(db))
      .where(timeField, '<=', settledBy)
      .orderBy(timeField)
      .orderBy(FieldPath.documentId())
      .limit(BATCH_SIZE);
    const cursor = cursors[records.path];
    const batch = await readAll(cursor ? query.startAfter(...cursor) : query);
    const last = batch.at(-1);
    const hasMore = batch.length === BATCH_SIZE;
    return {
      hasMore,
      cursors: last ? { [records.path]: [getTime(last), last.id] } : {},
      completeUntil: last && hasMore ? getTime(last) : settledBy,
      getContributions: (work: Work) =>
        batch.map(async (record) =>
          source.getContributions(record, istDate(getTime(record)), work),
        ),
    };
  };
}

function getOrderStation(purchase: Purchase | null): Contribution['station'] {
  return purchase?.stationId ? { id: purchase.stationId, name: purchase.title } : null;
}

/** A fill can exceed its bill, when the driver pays the rest at the pump. */
async function readDeliveredBill(work: Work, { id, kind, status, bill }: Purchase) {
  const booking =
    kind === 'fuel' && status === 'completed' ? await work.getUnlocked(bookings, id) : null;
  return booking?.type === 'fuel' && booking.pumpPaise
    ? fuelBill(booking, booking.pumpPaise)
    : bill;
}

const batchReaders = [
  createBatchReader({
    records: ledger,
    timeField: 'at',
    filter: (query) => query.where('kind', '==', 'kept'),
    async getContributions({ purchaseId, operatorId, amountPaise }, date, work) {
      const purchase = await work.getUnlocked(purchases, purchaseId);
      const session = purchase?.hasSession ? await work.getUnlocked(sessions, purchaseId) : null;
      const station = getOrderStation(purchase);
      const charger = session?.connector ?? null;
      return [{ date, operatorId, station, charger, totals: { revenuePaise: amountPaise } }];
    },
  }),
  createBatchReader({
    records: purchases,
    timeField: 'closedAt',
    async getContributions(purchase, date, work) {
      const station = getOrderStation(purchase);
      const { operatorId } = purchase;
      const totals = getOrderTotals({ ...purchase, bill: await readDeliveredBill(work, purchase) });
      return [{ date, operatorId, station, charger: null, totals }];
    },
  }),
  createBatchReader({
    records: sessions,
    timeField: 'endedAt',
    getContributions(session, date) {
      const { operatorId, connector: charger } = session;
      const station = { id: session.stationId, name: session.stationName };
      return [{ date, operatorId, station, charger, totals: getSessionTotals(session) }];
    },
  }),
  createBatchReader({
    records: refunds,
    timeField: 'completedAt',
    getContributions(refund, date) {
      const { operatorId } = refund;
      return [{ date, operatorId, station: null, charger: null, totals: getRefundTotals(refund) }];
    },
  }),
  createBatchReader({
    records: outages,
    timeField: 'endedAt',
    getContributions: (outage) =>
      splitDowntimeByDay(outage.startedAt, outage.endedAt).map(({ date, downtimeMs }) => ({
        date,
        operatorId: outage.operatorId,
        station: { id: outage.stationId, name: outage.stationName },
        charger: outage,
        totals: { downtimeMs },
      })),
  }),
];

/** Adds the next batch of every source in one transaction. Resolves to whether more remain. */
async function aggregateBatches(server: Server): Promise<boolean> {
  const settledBy = server.clock.now() - officePolicy.aggregationLag;
  const cursors = (await readTotalsProgress(server.db))?.cursors ?? {};
  const batches = await Promise.all(
    batchReaders.map((readBatch) => readBatch(server.db, cursors, settledBy)),
  );

  async function applyBatches(work: Work): Promise<void> {
    // A run that overlapped this one has counted them already.
    const progress = await work.get(totalsProgress, PROGRESS_ID);
    if (!isDeepStrictEqual(progress?.cursors ?? {}, cursors)) return;
    const contributions = await Promise.all(
      batches.flatMap((batch) => batch.getContributions(work)),
    );
    await addToTotals(work, contributions.flat().filter(isSale));
    work.put(totalsProgress, {
      id: PROGRESS_ID,
      cursors: Object.assign({}, cursors, ...batches.map((batch) => batch.cursors)),
      aggregatedUntil: Math.min(...batches.map((batch) => batch.completeUntil)),
    });
  }

  await Work.run(server, applyBatches, totalsProgress.path);
  return batches.some((batch) => batch.hasMore);
}

/** The one writer of totals. Purchases write none, so they never queue on a shared document. */
export const aggregateTotals: Job = {
  name: 'totals',
  every: officePolicy.aggregationInterval,
  async run(server, hasTime) {
    while (await aggregateBatches(server)) if (!hasTime()) return 'later';
    return 'done';
  },
};
