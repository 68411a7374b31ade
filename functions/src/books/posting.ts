import {
  addWithholding,
  calculateLineAmounts,
  createWithholding,
  getDeductionTotals,
  getLedgerMovement,
  getNetAmount,
  getOwnSaleTotals,
  getRate,
  getStatementId,
  postToAccount,
  statementLines,
  sumLineAmounts,
  summarizeOrder,
  sumPlatformTotals,
  type PlatformTotals,
  type Supply,
} from '@urjapath/domain/books';
import { PLATFORM } from '@urjapath/domain/flags';
import { groupBy } from '@urjapath/domain/groups';
import { getMonthRange, getWeekRange } from '@urjapath/domain/periods';
import { booksPolicy, officePolicy } from '@urjapath/domain/policy';
import type { LedgerEntry } from '@urjapath/domain/purchases';
import { istDate, type Instant } from '@urjapath/domain/time';
import { FieldPath } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { readAll } from '../core/collection';
import type { Job, Server } from '../core/server';
import { Work } from '../core/work';
import { ledger } from '../purchases/records';
import { closeEndedStatements } from './closing';
import {
  operatorAccounts,
  platformBooks,
  readAccount,
  statementEntries,
  withholdings,
  type PlatformBooks,
} from './records';
import { loadPostingSources, type PostingSource } from './sources';

type LedgerCursor = PlatformBooks['cursor'];

/** Returns the platform's books, which open at the first call. */
function openBooks(server: Server): Promise<PlatformBooks> {
  return Work.run(server, async (work) => {
    const stored = await work.get(platformBooks, PLATFORM);
    const empty = { cursor: null, postedUntil: null, totals: sumPlatformTotals() };
    return stored ?? work.put(platformBooks, { id: PLATFORM, openedAt: work.now, ...empty });
  });
}

/** Posts to the seller's open statement. Returns the platform's side of the posting. */
async function postSource(
  work: Work,
  { entry, purchase, invoice }: PostingSource,
  booksOpenedAt: Instant,
): Promise<Partial<PlatformTotals>> {
  const sign = entry.amountPaise > 0 ? 1 : -1;
  const supply: Supply | null = invoice && { purchase, bill: invoice.bill, sign };
  if (supply && purchase.operatorId === PLATFORM) return getOwnSaleTotals(supply);

  const account = await readAccount(work, purchase.operatorId);
  const commissionPercent = supply ? getRate(account.commissionRates, purchase.createdAt) : 0;
  const amounts = supply
    ? calculateLineAmounts(supply, commissionPercent)
    : sumLineAmounts({ differences: entry.amountPaise });
  work.put(operatorAccounts, postToAccount(account, amounts, entry.at, booksOpenedAt));
  work.create(statementEntries, {
    id: entry.id,
    statementId: getStatementId(account.id, account.sequence),
    ...summarizeOrder(purchase),
    at: entry.at,
    commissionPercent,
    amounts,
    lines: statementLines.filter((line) => amounts[line] !== 0),
    netPaise: getNetAmount(amounts),
  });
  if (invoice) {
    const added = createWithholding(invoice, amounts);
    work.put(withholdings, addWithholding(await work.get(withholdings, added.id), added));
  }
  return getDeductionTotals(amounts);
}

/**
 * Commits `batch` together with the new cursor, so no entry is posted twice. Returns that cursor,
 * or null if an overlapping run has moved it past `after`.
 */
async function postBatch(server: Server, batch: LedgerEntry[], after: LedgerCursor) {
  const [first, last] = [batch[0], batch.at(-1)];
  if (!first || !last) return after;
  const cursor: LedgerCursor = [last.at, last.id];
  await closeEndedStatements(server, first.at);
  const sources = await loadPostingSources(server.db, batch);

  return Work.run(server, async (work) => {
    const books = await work.need(platformBooks, PLATFORM);
    if (!isDeepStrictEqual(books.cursor, after)) return null;
    // Prefetches the accounts in one round trip.
    await Promise.all(sources.map(({ purchase }) => readAccount(work, purchase.operatorId)));
    const changes = batch.map(getLedgerMovement);
    for (const source of sources) changes.push(await postSource(work, source, books.openedAt));
    const totals = sumPlatformTotals(books.totals, ...changes);
    work.put(platformBooks, { ...books, cursor, postedUntil: last.at, totals });
    return cursor;
  });
}

/** Splits wherever a week or month ends, so that statements can close between the batches. */
function splitAtPeriodEnds(entries: LedgerEntry[]): LedgerEntry[][] {
  const groups = groupBy(entries, ({ at }) => {
    const date = istDate(at);
    return `${getWeekRange(date).to} ${getMonthRange(date).to}`;
  });
  return [...groups.values()];
}

function readLedgerPage({ db }: Server, after: LedgerCursor, until: Instant) {
  const query = ledger
    .in(db)
    .where('at', '<=', until)
    .orderBy('at')
    .orderBy(FieldPath.documentId())
    .limit(booksPolicy.postingBatchSize);
  return readAll(after ? query.startAfter(...after) : query);
}

async function postLedger(server: Server, hasTime: () => boolean): Promise<'done' | 'later'> {
  const until = server.clock.now() - officePolicy.aggregationLag;
  let { cursor } = await openBooks(server);
  for (;;) {
    const page = await readLedgerPage(server, cursor, until);
    for (const batch of splitAtPeriodEnds(page)) {
      cursor = await postBatch(server, batch, cursor);
      if (!cursor) return 'later';
    }
    if (page.length < booksPolicy.postingBatchSize) break;
    if (!hasTime()) return 'later';
  }
  await closeEndedStatements(server, until);
  await Work.run(server, (work) => work.patch(platformBooks, PLATFORM, { postedUntil: until }));
  return 'done';
}

/**
 * Follows the ledger in time order, and closes each statement once every entry of its period has
 * been posted. Purchases write nothing here, so they never queue on an operator's account.
 */
export const ledgerPosting: Job = {
  name: 'books',
  every: officePolicy.aggregationInterval,
  run: postLedger,
};
