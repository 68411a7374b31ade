import { groupBy } from '@urjapath/domain/groups';
import {
  sumTotals,
  getLedgerEntryTotals,
  getRefundTotals,
  getSessionTotals,
  type Totals,
} from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import type { Cursor } from '@urjapath/domain/requests';
import { DAY, istDate, type Instant } from '@urjapath/domain/time';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { resolveOperatorId } from '../access/scope';
import { sessions } from '../charging/records';
import type { Handlers } from '../core/call';
import { collection, readAll, type Collection, type Stored } from '../core/collection';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { ledger, refunds } from '../purchases/records';

const BATCH_SIZE = 400;

const dailyTotals = collection<Totals & Stored>('dailyTotals');
/** The aggregation cursor of each source collection. */
const cursors = collection<{ id: string; after: Cursor | null; until: Instant }>('totalsCursors');

const getDailyTotalsId = (operatorId: string | null, date: string) =>
  `${operatorId ?? '~all'}~${date}`;

/** Returns a function that adds the next batch of `records` to the daily totals, and resolves to whether more remain. */
function createAggregator<Doc extends Stored & { operatorId: string }>(
  records: Collection<Doc>,
  timeField: keyof Doc & string,
  getTotals: (record: Doc) => Partial<Totals>,
) {
  return async (server: Server): Promise<boolean> => {
    const settledBy = server.clock.now() - officePolicy.aggregationLag;
    const from = (await cursors.read(server.db, records.path))?.after ?? null;
    const query = records
      .in(server.db)
      .where(timeField, '<=', settledBy)
      .orderBy(timeField)
      .orderBy(FieldPath.documentId())
      .limit(BATCH_SIZE);
    // Read outside the transaction, so that counting locks nothing that a purchase needs.
    const batch = await readAll(from ? query.startAfter(...from) : query);
    const getTime = (record: Doc) => record[timeField] as Instant;
    const shares = batch.flatMap((record) =>
      [null, record.operatorId].map((operatorId) => ({
        id: getDailyTotalsId(operatorId, istDate(getTime(record))),
        ...getTotals(record),
      })),
    );
    const last = batch.at(-1);
    const hasMore = batch.length === BATCH_SIZE;

    await Work.run(server, async (work) => {
      // A run that overlapped this one has counted them already.
      if (!isDeepStrictEqual((await work.get(cursors, records.path))?.after ?? null, from)) return;
      for (const [id, parts] of groupBy(shares, (share) => share.id)) {
        const added = Object.entries(sumTotals(parts)).filter(([, amount]) => amount !== 0);
        const increments = added.map(([metric, amount]) => [metric, FieldValue.increment(amount)]);
        if (added.length > 0) work.merge(dailyTotals, id, Object.fromEntries(increments));
      }
      work.put(cursors, {
        id: records.path,
        after: last ? [getTime(last), last.id] : from,
        until: last && hasMore ? getTime(last) : settledBy,
      });
    });
    return hasMore;
  };
}

const aggregators = [
  createAggregator(ledger, 'at', getLedgerEntryTotals),
  createAggregator(sessions, 'endedAt', getSessionTotals),
  createAggregator(refunds, 'completedAt', getRefundTotals),
];

/** The one writer of daily totals. Purchases write none, so they never queue on a shared document. */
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

export const totalsHandlers: Handlers<'staff.totals'> = {
  async 'staff.totals'({ server: { db, clock }, caller }, input) {
    const operatorId = resolveOperatorId(caller, input.operatorId);
    const first = clock.now() - (input.days - 1) * DAY;
    const dates = Array.from({ length: input.days }, (_, day) => istDate(first + day * DAY));
    const [stored, counted] = await Promise.all([
      db.getAll(...dates.map((date) => dailyTotals.in(db).doc(getDailyTotalsId(operatorId, date)))),
      readAll(cursors.in(db)),
    ]);
    return {
      days: dates.map((date, day) => ({ date, ...sumTotals([stored[day]?.data() ?? {}]) })),
      aggregatedUntil: counted.length > 0 ? Math.min(...counted.map(({ until }) => until)) : null,
    };
  },
};
