import { addDays, listDates } from '@urjapath/domain/periods';
import { DAY, istDate, istMidnight, MINUTE } from '@urjapath/domain/time';
import { operatorAccounts } from '@urjapath/functions/books/records';
import { sessions } from '@urjapath/functions/charging/records';
import { readAll } from '@urjapath/functions/core/collection';
import type { Server } from '@urjapath/functions/core/server';
import { payments, refunds } from '@urjapath/functions/purchases/records';
import { DAILY_RUN_ID, reconcileRuns } from '@urjapath/functions/reconcile/index';
import { operators } from '@urjapath/functions/settings/flags';
import { stations } from '@urjapath/functions/stations/records';
import type { Gateway } from '../../stand-ins/payments/gateway';
import { diceFor } from '../dice';
import { DocumentSet } from './documents';
import { addOrder, MAX_ORDER_DURATION, type OrderContext } from './orders';
import { numberInvoices } from './purchases';
import { scoreStations } from './reliability';
import { selectBusySites, type BusySite } from './sites';
import { buildAccount, claimOvershoots, replayStatements } from './statements';

/** Business grows from the first count to the second, so the days that charts open on are the fullest. */
const MIN_DAILY_ORDERS = 3;
const MAX_DAILY_ORDERS = 21;

interface HistoryOptions extends Partial<Pick<OrderContext, 'attendantIds'>> {
  providers: Gateway[];
  dayCount?: number;
}

function addOrders(context: OrderContext, sites: BusySite[], dates: string[]): void {
  const { random, attendantIds, endAt } = context;
  // Staff with a test login see their own station first, so it is four times as busy.
  const weightedSites = sites.flatMap((site) =>
    Array<BusySite>(site.station.id in attendantIds ? 4 : 1).fill(site),
  );
  for (const [index, date] of dates.entries()) {
    const growth = (index / dates.length) ** 3;
    const meanCount = MIN_DAILY_ORDERS + (MAX_DAILY_ORDERS - MIN_DAILY_ORDERS) * growth;
    const orderCount = Math.round((meanCount * random.between(80, 120)) / 100);
    for (let orderIndex = 0; orderIndex < orderCount; orderIndex++) {
      const startAt = istMidnight(date) + random.between(7 * 60, 20 * 60) * MINUTE;
      if (startAt + MAX_ORDER_DURATION < endAt)
        addOrder(context, random.pick(weightedSites), startAt);
    }
  }
}

/** Gives a provider its side of the history, so that it reconciles and old orders can be refunded. */
function restoreProviderRecords(provider: Gateway, documents: DocumentSet): void {
  const state = provider.save();
  const ownPayments = documents
    .list(payments)
    .filter(({ providerId }) => providerId === provider.id);
  for (const {
    id: reference,
    amountPaise,
    providerRef,
    providerPaymentId,
    createdAt,
  } of ownPayments) {
    const order = {
      reference,
      amountPaise,
      customer: {},
      platform: null,
      returnUrl: '',
      expiresAt: createdAt,
    };
    const result = { providerRef: providerRef ?? reference, providerPaymentId, succeedsAt: null };
    state.payments.push([reference, { ...order, ...result, status: 'succeeded' }]);
  }
  const paymentsById = new Map(ownPayments.map((payment) => [payment.id, payment]));
  for (const { key, paymentId, amountPaise, bankReference, createdAt } of documents.list(refunds)) {
    const providerPaymentId = paymentsById.get(paymentId)?.providerPaymentId;
    if (!providerPaymentId) continue;
    const order = { refundId: key, reference: paymentId, providerPaymentId, amountPaise };
    state.refunds.push([key, { ...order, status: 'succeeded', bankReference, dueAt: createdAt }]);
  }
  provider.restore(state);
}

/**
 * Gives a newly seeded world a past: charges, fills and swaps with their invoices, statements,
 * payouts and reliability scores. No order may exist yet, because jobs read records in time order.
 * The first run of the jobs then adds up Overview's totals and redraws the map.
 */
export async function seedHistory(
  server: Server,
  { providers, attendantIds = {}, dayCount = 90 }: HistoryOptions,
): Promise<void> {
  const now = server.clock.now();
  const range = { from: addDays(istDate(now), -dayCount), to: istDate(now) };
  const startAt = istMidnight(range.from);
  const [allOperators, allStations] = await Promise.all([
    readAll(operators.in(server.db)),
    readAll(stations.in(server.db)),
  ]);
  const sites = await selectBusySites(server, allOperators, allStations);

  const documents = new DocumentSet();
  for (const operator of new Set(sites.map((site) => site.operator))) {
    documents.put(operatorAccounts, buildAccount(operator, startAt));
  }
  const context = { documents, random: diceFor('history'), providers, attendantIds, endAt: now };
  addOrders(context, sites, listDates(range));
  numberInvoices(documents);
  await scoreStations(server, documents, allStations, startAt);
  // Otherwise the first run of the jobs would reconcile all of it, and slow the first minute.
  const period = { since: null, until: now };
  documents.put(reconcileRuns, { id: DAILY_RUN_ID, period, cursor: null, finished: true });
  await documents.write(server.db);
  for (const provider of providers) restoreProviderRecords(provider, documents);

  await replayStatements(server, startAt);
  const recentSessions = documents
    .list(sessions)
    .filter(({ endedAt }) => now - (endedAt ?? 0) < 30 * DAY);
  await claimOvershoots(server, recentSessions);
}
