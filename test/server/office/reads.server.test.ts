import { randomUUID } from 'node:crypto';
import { getRecentDays } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import type { Cursor, RequestName } from '@urjapath/domain/requests';
import { aggregateTotals } from '@urjapath/functions/office/totals';
import { afterAll, expect, test } from 'vitest';
import {
  bookFuel,
  buyGoods,
  completeCharge,
  openTicket,
  requestCare,
  requestHelp,
  startRide,
} from '../../support/examples/fixtures';
import { reason } from '../../support/examples/staff-example';
import { reportFault } from '../../support/examples/staff-orders';
import { startExampleWorld } from '../../support/examples/world';
import { metered } from '../../support/meter';

/** Every collection that the back office reads, and that grows with orders. */
const ORDER_COLLECTIONS = [
  'purchases',
  'payments',
  'refunds',
  'ledger',
  'sessions',
  'bookings',
  'mobilityRequests',
  'rides',
  'goodsOrders',
  'careRequests',
  'tickets',
  'attention',
  'audit',
];
/** More than the largest page. */
const COPY_COUNT = 55;

const world = await startExampleWorld();
afterAll(world.close);
const admin = await world.staff('admin');

const charge = await completeCharge(world);
const booking = await bookFuel(world);
const job = await requestHelp(world);
const ride = await startRide(world);
const care = await requestCare(world);
const { ticketId } = await openTicket(world);
await buyGoods(world);
await reportFault(world);
await admin.call('staff.job.close', { purchaseId: job.purchaseId, reason });
await admin.call('staff.ride.close', { purchaseId: ride.purchaseId, minutes: 0, reason });
await world.settle();

const templates = await Promise.all(
  ORDER_COLLECTIONS.map(async (path) => ({ path, docs: await world.list(path) })),
);

/** Adds `COPY_COUNT` copies of every order and of its related records. */
async function copyOrders(): Promise<void> {
  for (let index = 0; index < COPY_COUNT; index++) {
    const suffix = randomUUID();
    const batch = world.db.batch();
    for (const { path, docs } of templates) {
      for (const doc of docs) {
        const copy = { ...doc, dueAt: null };
        for (const key of ['id', 'purchaseId', 'reference', 'code'])
          if (copy[key]) copy[key] += suffix;
        batch.set(world.db.doc(`${path}/${copy.id}`), copy);
      }
    }
    await batch.commit();
  }
}

const { reference } = await world.read(`purchases/${charge.purchaseId}`);
const requestsByPage: Record<string, [RequestName, object][]> = {
  overview: [
    ['staff.me', {}],
    ['staff.totals', { range: getRecentDays(90, world.now()) }],
    ['staff.totals.stations', { range: getRecentDays(90, world.now()) }],
    [
      'staff.totals.chargers',
      { stationId: charge.stationId, range: getRecentDays(90, world.now()) },
    ],
    ['staff.attention.list', {}],
  ],
  counter: [
    ['staff.station.get', { stationId: booking.stationId }],
    ['staff.booking.today', { stationId: booking.stationId }],
    ['staff.booking.lookUp', { stationId: booking.stationId, code: booking.code }],
  ],
  stations: [
    ['staff.station.list', {}],
    ['staff.station.labels', { stationId: charge.stationId }],
    ['staff.hub.get', { hubId: job.hubId }],
    ['staff.job.list', { hubId: job.hubId }],
    ['staff.ride.list', { hubId: ride.hubId }],
  ],
  networks: [['staff.network.list', {}]],
  tickets: [
    ['staff.ticket.list', { status: 'open' }],
    ['staff.ticket.get', { ticketId }],
  ],
  orders: [
    ['staff.order.list', {}],
    ['staff.order.get', { purchaseId: charge.purchaseId }],
  ],
  orderSearch: [
    ['staff.order.list', { search: reference }],
    ['staff.order.list', { search: charge.driver.phone }],
  ],
  products: [['staff.product.list', {}]],
  dispatch: [['staff.goods.list', { state: 'placed' }]],
  batteryCare: [
    ['staff.care.list', { state: 'requested' }],
    ['staff.care.get', { purchaseId: care.purchaseId }],
  ],
  staff: [['staff.member.list', {}]],
  settings: [
    ['staff.platform.get', {}],
    ['staff.operator.list', {}],
  ],
  changeLog: [['staff.audit.list', {}]],
};

async function countReadsByPage(): Promise<Record<string, number>> {
  const readCounts: Record<string, number> = {};
  for (const [page, pageRequests] of Object.entries(requestsByPage)) {
    const { reads } = await metered(() =>
      Promise.all(pageRequests.map(([name, input]) => admin.call(name, input as never))),
    );
    readCounts[page] = reads;
  }
  return readCounts;
}

await copyOrders();

test('no page reads more after the number of orders doubles', async () => {
  const initialCounts = await countReadsByPage();
  await copyOrders();
  expect(Object.values(initialCounts)).not.toContain(0);
  expect(await countReadsByPage()).toEqual(initialCounts);
});

test('paging returns each order once, even when their times are equal', async () => {
  const ids: string[] = [];
  let after: Cursor | undefined;
  do {
    const page = await admin.call('staff.order.list', { operatorId: booking.operatorId, after });
    ids.push(...page.items.map(({ id }) => id));
    after = page.next ?? undefined;
  } while (after);

  const expectedIds = (await world.list('bookings')).map(({ id }) => id);
  expect(ids.toSorted()).toEqual(expectedIds.toSorted());
});

test('totals count each ledger entry once, across batches and overlapping runs', async () => {
  world.clock.advance(officePolicy.aggregationLag);
  const runAggregation = () => aggregateTotals.run(world.server, () => true);
  await Promise.all([runAggregation(), runAggregation()]);

  const sessionCount = (await world.list('sessions')).length;
  const { days } = await admin.call('staff.totals', {
    operatorId: charge.operatorId,
    range: getRecentDays(7, world.now()),
  });
  expect(days.at(-1)).toMatchObject({
    sessionCount,
    revenuePaise: sessionCount * 118_00,
    refundedPaise: sessionCount * 82_00,
    completedRefundCount: sessionCount,
  });
});
