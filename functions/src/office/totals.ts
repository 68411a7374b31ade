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
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { sessions } from '../charging/records';
import { collection, readAll, type Collection, type Stored } from '../core/collection';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { ledger, purchases, refunds } from '../purchases/records';
import { outages } from './outages';
import { addToTotals, type Contribution } from './totals-store';

const BATCH_SIZE = 400;

/** The aggregation cursor of each source collection. */
export const totalsProgress = collection<{ id: string; after: Cursor | null; until: Instant }>(
  'totalsProgress',
);

interface Source<Doc extends Stored> {
  records: Collection<Doc>;
  timeField: keyof Doc & string;
  filter?(query: Query<Doc, Doc>): Query<Doc, Doc>;
  /** `date` is the day of the record's `timeField`. */
  getContributions(record: Doc, date: string, work: Work): Contribution[] | Promise<Contribution[]>;
}

/** Returns a function that adds the source's next batch to the totals, and resolves to whether more remain. */
function createAggregator<Doc extends Stored>(source: Source<Doc>) {
  const { records, timeField, filter = (query) => query, getContributions } = source;
  const getTime = (record: Doc) => record[timeField] as Instant;

  return async (server: Server): Promise<boolean> => {
    const settledBy = server.clock.now() - officePolicy.aggregationLag;
    const from = (await totalsProgress.read(server.db, records.path))?.after ?? null;
    const query = filter(records.in(server.db))
      .where(timeField, '<=', settledBy)
      .orderBy(timeField)
      .orderBy(FieldPath.documentId())
      .limit(BATCH_SIZE);
    // Read outside the transaction, so that counting locks nothing that a purchase needs.
    const batch = await readAll(from ? query.startAfter(...from) : query);
    const last = batch.at(-1);
    const hasMore = batch.length === BATCH_SIZE;

    await Work.run(
      server,
      async (work) => {
        // A run that overlapped this one has counted them already.
        const progress = await work.get(totalsProgress, records.path);
        if (!isDeepStrictEqual(progress?.after ?? null, from)) return;
        const contributions = await Promise.all(
          batch.map(async (record) => getContributions(record, istDate(getTime(record)), work)),
        );
        await addToTotals(work, contributions.flat().filter(isSale));
        work.put(totalsProgress, {
          id: records.path,
          after: last ? [getTime(last), last.id] : from,
          until: last && hasMore ? getTime(last) : settledBy,
        });
      },
      totalsProgress.path,
    );
    return hasMore;
  };
}

function getOrderStation(purchase: Purchase | null): Contribution['station'] {
  return purchase?.stationId ? { id: purchase.stationId, name: purchase.title } : null;
}

const aggregators = [
  createAggregator({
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
  createAggregator({
    records: purchases,
    timeField: 'closedAt',
    getContributions(purchase, date) {
      const station = getOrderStation(purchase);
      const { operatorId } = purchase;
      return [{ date, operatorId, station, charger: null, totals: getOrderTotals(purchase) }];
    },
  }),
  createAggregator({
    records: sessions,
    timeField: 'endedAt',
    getContributions(session, date) {
      const { operatorId, connector: charger } = session;
      const station = { id: session.stationId, name: session.stationName };
      return [{ date, operatorId, station, charger, totals: getSessionTotals(session) }];
    },
  }),
  createAggregator({
    records: refunds,
    timeField: 'completedAt',
    getContributions(refund, date) {
      const { operatorId } = refund;
      return [{ date, operatorId, station: null, charger: null, totals: getRefundTotals(refund) }];
    },
  }),
  createAggregator({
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

/** The one writer of totals. Purchases write none, so they never queue on a shared document. */
export const aggregateTotals: Job = {
  name: 'totals',
  every: officePolicy.aggregationInterval,
  async run(server, hasTime) {
    for (const aggregateBatch of aggregators) {
      while (await aggregateBatch(server)) if (!hasTime()) return 'later';
    }
    return 'done';
  },
};
