import { sampleCabinets } from '@urjapath/dev-server/stand-ins/cabinets';
import type { Purchase } from '@urjapath/domain/purchases';
import { HOUR } from '@urjapath/domain/time';
import type { TestCaller } from '../../support/callers';
import { manifest } from '../../support/released-data';
import { deliverGoods } from '../../support/shop';
import type { ReleasedWorld } from './released-world';

const { users, orders } = manifest;

type FinishOrder = (
  world: ReleasedWorld,
  buyer: TestCaller,
  purchaseId: string,
) => Promise<unknown>;

/** Stops the session at 5 kWh. */
const finishCharge: FinishOrder = async (world, buyer, purchaseId) => {
  const { evseUid } = (await world.read(`sessions/${purchaseId}`)).connector.ocpi;
  for (const network of Object.values(world.networks)) {
    const session = network.sessions().findLast(({ evse_uid }) => evse_uid === evseUid);
    if (session) await network.deliver(session.id, 5 - session.kwh);
  }
  await buyer.call('charge.stop', { purchaseId });
  await world.hub.settled();
};

const finishByKind: Record<string, FinishOrder> = {
  charge: finishCharge,

  async charge_booking(world, buyer, purchaseId) {
    await buyer.call('booking.startCharge', { purchaseId });
    await world.hub.settled();
    await finishCharge(world, buyer, purchaseId);
  },

  swap: (_world, buyer, purchaseId) =>
    buyer.call('swap.start', { purchaseId, code: sampleCabinets[0]!.code }),

  async fuel(world, _buyer, purchaseId) {
    const attendant = await world.signInAs(users.attendant);
    const { stationId, code } = await world.read(`bookings/${purchaseId}`);
    await attendant.call('staff.booking.redeem', { stationId, code });
    await attendant.call('staff.booking.recordFill', { purchaseId, finalPaise: 400_00 });
  },

  parking: (_world, buyer, purchaseId) => buyer.call('booking.checkIn', { purchaseId }),

  async mobility_charge(world, _buyer, purchaseId) {
    const crew = await world.signInAs(users.crew);
    const { status } = await world.read(`mobilityRequests/${purchaseId}`);
    if (status === 'requested') {
      await crew.call('crew.accept', { purchaseId, position: { lat: 12.981, lng: 77.5972 } });
      await crew.call('crew.advance', { purchaseId, to: 'en_route' });
    }
    await crew.call('crew.advance', { purchaseId, to: 'arrived' });
    await crew.call('crew.advance', { purchaseId, to: 'charging' });
    await crew.call('crew.complete', { purchaseId, delivered: 8000 });
  },

  ride: (_world, buyer, purchaseId) => buyer.call('ride.end', { purchaseId }),

  goods: async (world, _buyer, purchaseId) =>
    deliverGoods(await world.signInAs(users.admin), purchaseId),

  async care(world, _buyer, purchaseId) {
    const admin = await world.signInAs(users.admin);
    for (const state of ['confirmed', 'in_review', 'completed'] as const) {
      await admin.call('staff.care.update', { purchaseId, state, note: 'The pack is healthy' });
    }
  },
};

/** Completes every open order as its buyer and the staff would, and then advances one hour. */
export async function finishOpenOrders(world: ReleasedWorld): Promise<void> {
  for (const purchaseId of [...Object.values(orders.paid), ...Object.values(orders.unpaid)]) {
    let purchase = await world.read<Purchase>(`purchases/${purchaseId}`);
    if (purchase.state === 'unpaid') purchase = await world.pay(purchase);
    // A ride debt is settled by its payment.
    if (purchase.state === 'settled') continue;
    await finishByKind[purchase.kind]!(world, await world.getBuyer(purchase), purchaseId);
  }
  await world.settle();
  await world.advance(HOUR, { jobs: true });
}
