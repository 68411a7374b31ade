import { bookingDeadline } from '@urjapath/functions/bookings/deadline';
import { TRACKING } from '../shop';
import type { World } from '../world';
import type { ExampleTable } from './example';
import {
  bookFuel,
  bookSwap,
  buyGoods,
  completeCharge,
  createCharger,
  openTicket,
  requestCare,
  requestHelp,
  startCharge,
  startRide,
} from './fixtures';
import { createAdminExample, createStaffExample, reason } from './staff-example';

const RANGE = { from: '2030-01-01', to: '2030-01-31' };

async function redeemBooking(world: World, book: typeof bookFuel) {
  const booking = await book(world);
  const admin = await world.staff('admin');
  await admin.call('staff.booking.redeem', { stationId: booking.stationId, code: booking.code });
  return booking;
}

/** A no-show. Its deadline is moved instead of the clock, which other examples share. */
async function missBooking(world: World) {
  const booking = await bookFuel(world);
  const deadline = world.now() - 1;
  await world.db
    .doc(`bookings/${booking.purchaseId}`)
    .update({ checkInUntil: deadline, dueAt: deadline });
  await bookingDeadline.advance(world.server, booking.purchaseId);
  return booking;
}

/** A session that has delivered 5 kWh, and whose stop command has not been answered. */
export async function stallCharge(world: World) {
  const charge = await startCharge(world);
  const stop = { status: 'stopping', stopReason: 'driver', stopAskedAt: world.now() };
  await world.db.doc(`sessions/${charge.purchaseId}`).update(stop);
  return charge;
}

export async function reportFault(world: World) {
  const { stationId, connectorId, operatorId } = await createCharger(world);
  await world.guest().call('station.reportFault', { stationId, connectorId });
  const { evseKey } = await world.read(`stations/${stationId}/connectors/${connectorId}`);
  return { operatorId, attentionId: `fault_reported~${evseKey}` };
}

const getOrderInput = ({ purchaseId }: { purchaseId: string }) => ({ purchaseId, reason });

export const staffOrderExamples = {
  'staff.totals': createStaffExample('operator', createCharger, ({ operatorId }) => ({
    operatorId,
    range: RANGE,
  })),
  'staff.totals.stations': createStaffExample('operator', createCharger, ({ operatorId }) => ({
    operatorId,
    range: RANGE,
  })),
  'staff.totals.chargers': createStaffExample('operator', createCharger, ({ stationId }) => ({
    stationId,
    range: RANGE,
  })),
  'staff.attention.list': createStaffExample('operator', reportFault, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.attention.resolve': createStaffExample('operator', reportFault, ({ attentionId }) => ({
    attentionId,
    reason,
  })),

  'staff.booking.lookUp': createStaffExample('attendant', bookFuel, ({ stationId, code }) => ({
    stationId,
    code,
  })),
  'staff.booking.today': createStaffExample('attendant', bookFuel, ({ stationId }) => ({
    stationId,
  })),
  'staff.booking.redeem': createStaffExample('attendant', bookFuel, ({ stationId, code }) => ({
    stationId,
    code,
  })),
  'staff.booking.recordFill': createStaffExample(
    'attendant',
    (world: World) => redeemBooking(world, bookFuel),
    ({ purchaseId }) => ({ purchaseId, finalPaise: 420_00 }),
  ),
  'staff.booking.recordSwap': createStaffExample(
    'attendant',
    (world: World) => redeemBooking(world, bookSwap),
    ({ purchaseId }) => ({
      purchaseId,
      oldPacks: [{ packId: 'OLD-1', chargePercent: 10 }],
      newPacks: [{ packId: 'NEW-1', chargePercent: 100 }],
    }),
  ),
  'staff.booking.fail': createStaffExample('attendant', bookFuel, ({ purchaseId }) => ({
    purchaseId,
    failure: 'out_of_fuel',
  })),
  'staff.booking.waiveNoShow': createStaffExample('operator', missBooking, getOrderInput),
  'staff.shift.totals': createStaffExample('attendant', bookFuel, ({ stationId, slotStart }) => ({
    stationId,
    startAt: slotStart,
    endAt: slotStart + 1,
  })),
  'staff.fuel.setAvailable': createStaffExample('attendant', bookFuel, ({ stationId }) => ({
    stationId,
    fuel: 'petrol',
    available: false,
  })),

  'staff.order.list': createStaffExample('operator', bookFuel, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.order.export': createStaffExample('operator', bookFuel, ({ operatorId }) => ({
    operatorId,
  })),
  'staff.order.get': createStaffExample('operator', bookFuel, ({ purchaseId }) => ({ purchaseId })),
  'staff.order.recheck': createStaffExample('operator', bookFuel, getOrderInput),
  'staff.order.refund': createStaffExample('operator', completeCharge, ({ purchaseId }) => ({
    purchaseId,
    amountPaise: 18_00,
    reason,
  })),
  'staff.session.stop': createStaffExample('operator', startCharge, getOrderInput),
  'staff.session.close': createStaffExample('operator', stallCharge, ({ purchaseId }) => ({
    purchaseId,
    energyWh: 5000,
    reason,
  })),

  'staff.job.list': createStaffExample('operator', requestHelp, ({ hubId }) => ({ hubId })),
  'staff.job.close': createStaffExample('operator', requestHelp, getOrderInput),
  'staff.ride.list': createStaffExample('operator', startRide, ({ hubId }) => ({ hubId })),
  'staff.ride.close': createStaffExample('operator', startRide, ({ purchaseId }) => ({
    purchaseId,
    minutes: 1,
    reason,
  })),

  'staff.goods.list': createAdminExample(() => ({ state: 'placed' })),
  'staff.goods.dispatch': createAdminExample(async (world) => ({
    ...getOrderInput(await buyGoods(world)),
    tracking: TRACKING,
  })),
  'staff.goods.deliver': createAdminExample(async (world) => {
    const { purchaseId } = await buyGoods(world);
    const admin = await world.staff('admin');
    await admin.call('staff.goods.dispatch', { purchaseId, tracking: TRACKING });
    return { purchaseId };
  }),
  'staff.goods.cancel': createAdminExample(async (world) => ({
    ...getOrderInput(await buyGoods(world)),
    restock: true,
  })),

  'staff.care.list': createAdminExample(() => ({ state: 'requested' })),
  'staff.care.get': createAdminExample(async (world) => ({
    purchaseId: (await requestCare(world)).purchaseId,
  })),
  'staff.care.update': createAdminExample(async (world) => ({
    ...getOrderInput(await requestCare(world)),
    state: 'in_review',
  })),

  'staff.ticket.list': createAdminExample(() => ({ status: 'open' })),
  'staff.ticket.get': createAdminExample(async (world) => ({
    ticketId: (await openTicket(world)).ticketId,
  })),
  'staff.ticket.reply': createAdminExample(async (world) => ({
    ticketId: (await openTicket(world)).ticketId,
    text: 'We have refunded you.',
  })),
  'staff.ticket.close': createAdminExample(async (world) => ({
    ticketId: (await openTicket(world)).ticketId,
  })),
  'staff.photo.get': createAdminExample(async (world) => ({
    photoId: (await openTicket(world)).photoId,
  })),
} satisfies ExampleTable;
