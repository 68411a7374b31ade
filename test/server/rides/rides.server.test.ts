import { privacyPolicy } from '@urjapath/domain/policy';
import type { Ride } from '@urjapath/domain/rides';
import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import type { TestUser } from '../../support/callers';
import { hubWorld } from '../../support/hubs';
import { startWorld } from '../../support/world';

const { world, newHub, pay, purchase, setFlags, alertsOf, attentionTo } = hubWorld();

const buy = async (code: string, rider?: TestUser) =>
  (rider ?? (await world().driver())).call('ride.buy', { code, pay: pay() });

async function unlock(code: string, who?: TestUser) {
  const rider = who ?? (await world().driver());
  const { id } = await world().pay(await buy(code, rider));
  return {
    id,
    rider,
    read: () => world().read<Ride>(`rides/${id}`),
    end: () => rider.call('ride.end', { purchaseId: id }),
  };
}

function breakLocks(fault: keyof ReturnType<typeof world>['locks']['faults']) {
  world().locks.faults[fault] = true;
  onTestFinished(() => void (world().locks.faults[fault] = false));
}

test('a vehicle that is no longer at the looked-up hub is sold at its own', async () => {
  const [hub, otherHub] = [await newHub(), await newHub()];
  const order = { code: hub.bikes[0], hubId: otherHub.hubId, pay: pay() };
  expect((await (await world().driver()).call('ride.buy', order)).stationId).toBe(hub.hubId);
});

test('the clock runs from the unlock to the lock, and the vehicle stays where it was left', async () => {
  const hub = await newHub();
  const [ours, rivals] = [await newHub({ operatorId: hub.operatorId }), await newHub()];
  const [bike, rider] = [hub.bikes[0], await world().driver()];
  const unpaid = await buy(` https://myna.example/ride/${bike.toLowerCase()} `, rider);
  await world().advance(5 * MINUTE);
  const { id: purchaseId } = await world().pay(unpaid);
  expect(await purchase(purchaseId)).toMatchObject({ status: 'riding', group: 'on_delivery' });

  const end = () => rider.call('ride.end', { purchaseId });
  await world().advance(11 * MINUTE + SECOND);
  world().locks.set(bike, { moving: true });
  expect(await refusalOf(end())).toBe('ride_moving');
  world().locks.set(bike, { moving: false, ...hub.north(0.2) });
  expect(await refusalOf(end())).toBe('ride_not_at_hub');
  world().locks.set(bike, rivals.north(0));
  expect(await refusalOf(end())).toBe('ride_not_at_hub');
  expect(world().locks.report(bike)).toMatchObject({ locked: false });

  world().locks.set(bike, { ...ours.north(0.1), batteryPercent: 71 });
  expect(await refusalOf((await world().driver()).call('ride.end', { purchaseId }))).toBe(
    'not_found',
  );
  await Promise.all([end(), end()]);
  expect(await end()).toMatchObject({ status: 'completed', to: { id: ours.hubId } });
  expect(await purchase(purchaseId)).toMatchObject({ keptPaise: 24_00, refundedPaise: 76_00 });
  expect(await alertsOf(rider)).toEqual(expect.arrayContaining(['ride_started', 'ride_completed']));
  expect((await hub.read()).sharedIds).not.toContain(bike);
  expect(await rider.call('ride.lookUp', { code: bike })).toMatchObject({
    hub: { id: ours.hubId },
    vehicle: { battery: { percent: 71 } },
  });
});

test('an unpaid hold on a vehicle lapses', async () => {
  const [bike] = (await newHub()).bikes;
  await buy(bike);
  await world().advance(10 * MINUTE);
  expect((await (await unlock(bike)).read()).status).toBe('riding');
});

test('a rider holds or rides one vehicle at a time, and a late payment unlocks nothing', async () => {
  const [[first, second], rider] = [(await newHub()).bikes, await world().driver()];
  await buy(first, rider);
  const left = await buy(first, rider);
  await unlock(second, rider);
  expect(await world().pay(left)).toMatchObject({ status: 'cancelled', refundedPaise: 100_00 });
  expect(world().locks.report(first)).toMatchObject({ locked: true });
  expect(await refusalOf(buy(first, rider))).toBe('ride_under_way');
  expect(await refusalOf(buy(first))).toBe('won');
});

test('a ride that cannot start is refused before payment', async () => {
  const [hub, rider] = [await newHub(), await world().driver()];
  const [code, flat] = hub.bikes;
  const unverified = await world().driver({ phone: null, email: 'rider@example.com' });
  expect(await refusalOf(buy(code, unverified))).toBe('ride_needs_phone');
  expect(await refusalOf(buy('NOTHING-1', rider))).toBe('ride_code_unknown');
  expect(await refusalOf(buy('***', rider))).toBe('ride_code_unknown');
  expect(await refusalOf(buy('upi://pay?pa=shop@bank', rider))).toBe('ride_code_unknown');
  const shown = { ratePaise: 1_50, depositPaise: 100_00 };
  expect(await refusalOf(rider.call('ride.buy', { code, shown, pay: pay() }))).toBe(
    'ride_price_changed',
  );
  world().locks.set(flat, { batteryPercent: 9 });
  expect(await refusalOf(buy(flat, rider))).toBe('ride_battery_low');
  expect((await hub.read()).sharedVehicles[1]).toMatchObject({ battery: { percent: 9 } });
  breakLocks('outOfReach');
  expect(await refusalOf(buy(code, rider))).toBe('lock_unreachable');
  const bought = await world().list('purchases');
  expect(bought.filter(({ stationId }) => stationId === hub.hubId)).toEqual([]);
});

test('a deployment with no locks says so, and takes no money', async () => {
  const bare = await startWorld({ adapters: { locks: undefined } });
  onTestFinished(bare.close);
  await bare.db.doc('settings/platform').set({ flags: { sharedMobility: true } });
  const rider = await bare.driver();
  expect((await rider.call('ride.hubs', { near: { lat: 13, lng: 77 } })).locks).toBe(false);
  expect(await refusalOf(buy('MYNA-101', rider))).toBe('locks_unavailable');
  expect(await bare.list('payments')).toEqual([]);
});

test.each([
  ['wontOpen', 0],
  ['noReply', 30 * SECOND],
] as const)('an unlock that fails with %s refunds all', async (fault, wait) => {
  const hub = await newHub();
  breakLocks(fault);
  const ride = await unlock(hub.bikes[0]);
  await world().advance(wait);
  expect(await purchase(ride.id)).toMatchObject({ status: 'failed', refundedPaise: 100_00 });
  expect(await alertsOf(ride.rider)).toContain('ride_unlock_failed');
  expect(await refusalOf(buy(hub.bikes[0], ride.rider))).toBe('ride_vehicle_off');
  expect(await attentionTo(ride.id)).toEqual(['lock_failed']);

  const vehicle = { ...(await hub.read()).sharedVehicles[0]!, inService: true };
  await (
    await hub.manager()
  ).call('staff.hub.saveSharedVehicle', {
    hubId: hub.hubId,
    vehicle,
    intent: 'edit',
    reason: 'Test',
  });
  expect(await attentionTo(ride.id)).toEqual([]);
});

test('lost answers from the lock cost the rider no time', async () => {
  const [bike] = (await newHub()).bikes;
  breakLocks('lostReply');
  const ride = await unlock(bike);
  expect(await ride.read()).toMatchObject({ status: 'unlocking', startedAt: null });
  await world().advance(5 * SECOND);
  expect(await ride.read()).toMatchObject({ status: 'riding', startedAt: world().now() });
  await world().advance(10 * MINUTE);
  expect((await ride.end()).status).toBe('locking');
  await world().advance(2 * MINUTE);
  expect(await purchase(ride.id)).toMatchObject({ status: 'completed', keptPaise: 20_00 });
});

/** A ₹10 ride that its rider has just tried to end. */
async function failToLock(fault: 'wontClose' | 'outOfReach' = 'wontClose') {
  const hub = await newHub();
  const [bike] = hub.bikes;
  const ride = await unlock(bike);
  await world().advance(5 * MINUTE);
  breakLocks(fault);
  await ride.end();
  return { ...ride, hub, bike };
}

describe('a lock that will not close', () => {
  test('ends the ride at the first try once the vehicle has stayed for 5 minutes', async () => {
    const ride = await failToLock();
    await world().advance(5 * MINUTE - 1);
    expect((await ride.read()).status).toBe('riding');
    await world().advance(1);
    expect(await purchase(ride.id)).toMatchObject({ keptPaise: 10_00, refundedPaise: 90_00 });
  });

  test('takes the vehicle out of service and tells staff', async () => {
    const { id, hub } = await failToLock();
    await world().advance(HOUR);
    expect((await hub.read()).sharedVehicles[0]).toMatchObject({ taken: false, inService: false });
    expect(await attentionTo(id)).toEqual(['lock_failed']);
  });

  test('bills up to the first try when a second one works', async () => {
    const ride = await failToLock();
    await world().advance(3 * MINUTE);
    world().locks.faults.wontClose = false;
    expect(await ride.end()).toMatchObject({ status: 'completed', costPaise: 10_00 });
  });

  test('bills the whole ride if the vehicle is ridden on', async () => {
    const ride = await failToLock();
    world().locks.set(ride.bike, { moving: true });
    await world().advance(MINUTE);
    world().locks.set(ride.bike, { moving: false });
    await world().advance(9 * MINUTE);
    world().locks.faults.wontClose = false;
    expect((await ride.end()).costPaise).toBe(30_00);
    expect(await alertsOf(ride.rider)).toContain('ride_resumed');
  });

  test('bills up to the first try when it was silent for an hour', async () => {
    const ride = await failToLock('outOfReach');
    await world().advance(HOUR);
    world().locks.faults.outOfReach = false;
    await world().advance(15 * MINUTE);
    expect(await purchase(ride.id)).toMatchObject({ status: 'completed', keptPaise: 10_00 });
  });

  test('is closed by staff if it stays silent, for no more than the first try', async () => {
    const { id: purchaseId, hub } = await failToLock('outOfReach');
    await world().advance(HOUR);
    expect(await attentionTo(purchaseId)).toEqual(['ride_stuck']);
    const manager = await hub.manager();
    await manager.call('staff.ride.close', { purchaseId, minutes: 65, reason: 'Jammed lock' });
    expect(await purchase(purchaseId)).toMatchObject({ keptPaise: 10_00, refundedPaise: 90_00 });
    expect(await attentionTo(purchaseId)).toEqual([]);
  });
});

/** A ₹130 ride on a ₹100 deposit. */
async function createDebt() {
  const hub = await newHub();
  const { id: purchaseId, rider, end } = await unlock(hub.bikes[0]);
  await world().advance(65 * MINUTE);
  await end();
  const manager = await hub.manager();
  const reason = 'Goodwill';
  return {
    purchaseId,
    rider,
    hub,
    listDebts: async () => (await manager.call('staff.ride.listDebts', {})).items,
    waive: () => manager.call('staff.ride.waiveDebt', { purchaseId, reason }),
    refund: (amountPaise: number) =>
      manager.call('staff.order.refund', { purchaseId, amountPaise, reason }),
  };
}

describe('a debt', () => {
  test('is listed for its operator', async () => {
    const { purchaseId, listDebts } = await createDebt();
    expect(await listDebts()).toMatchObject([{ id: purchaseId, amountPaise: 30_00 }]);
  });

  test('becomes a loss when waived, and no longer blocks a ride', async () => {
    const { purchaseId, rider, hub, waive } = await createDebt();
    await waive();
    expect(await purchase(purchaseId)).toMatchObject({ keptPaise: 100_00, lossPaise: 30_00 });
    expect(await refusalOf(buy(hub.bikes[0], rider))).toBe('won');
  });

  test('refunds a payment that lands after the waiver', async () => {
    const { purchaseId, rider, waive } = await createDebt();
    const unpaid = await rider.call('ride.payDebt', { rideId: purchaseId, pay: pay() });
    await waive();
    expect(await world().pay(unpaid)).toMatchObject({ keptPaise: 0, refundedPaise: 30_00 });
  });

  test('is reduced by a smaller refund, which pays nothing out', async () => {
    const { purchaseId, refund, listDebts } = await createDebt();
    await refund(20_00);
    expect(await listDebts()).toMatchObject([{ amountPaise: 10_00 }]);
    expect(await purchase(purchaseId)).toMatchObject({ refundedPaise: 0, lossPaise: 20_00 });
  });

  test('is cleared by a larger refund, which pays out the rest', async () => {
    const { purchaseId, refund, listDebts } = await createDebt();
    await refund(120_00);
    expect(await listDebts()).toEqual([]);
    expect(await purchase(purchaseId)).toMatchObject({ keptPaise: 10_00, refundedPaise: 90_00 });
  });

  test('is reported to a rider who requests deletion', async () => {
    const { rider } = await createDebt();
    expect(await rider.call('privacy.status', {})).toMatchObject({ debtPaise: 30_00 });
  });

  test('is written off at erasure, and staff are told', async () => {
    const { purchaseId, rider } = await createDebt();
    await rider.call('privacy.requestDeletion', {});
    await world().advance(privacyPolicy.undoWindow);
    expect(await purchase(purchaseId)).toMatchObject({ userId: null, lossPaise: 30_00 });
    expect(await attentionTo(purchaseId)).toContain('debt_written_off');
  });
});

test('an overrun never locks the vehicle, and is paid once before the next ride', async () => {
  const [bike] = (await newHub()).bikes;
  const { id: rideId, rider, end } = await unlock(bike);
  await world().advance(4 * HOUR);
  expect(world().locks.report(bike)).toMatchObject({ locked: false });
  expect(await attentionTo(rideId)).toEqual(['ride_stuck']);
  expect(await end()).toMatchObject({ status: 'completed', costPaise: 480_00 });
  expect(await purchase(rideId)).toMatchObject({ keptPaise: 100_00, lossPaise: 0 });
  expect(await refusalOf(buy(bike, rider))).toBe('ride_debt_owed');

  const payDebt = (who = rider) => who.call('ride.payDebt', { rideId, pay: pay() });
  expect(await refusalOf(payDebt(await world().driver()))).toBe('not_found');
  await payDebt();
  await world().advance(10 * MINUTE);
  const [first, latest] = [await payDebt(), await payDebt()];
  expect(await world().pay(latest)).toMatchObject({ kind: 'ride_debt', keptPaise: 380_00 });
  expect(latest.payment).toEqual(first.payment);
  expect(await refusalOf(payDebt())).toBe('ride_debt_paid');
  expect(await refusalOf(buy(bike, rider))).toBe('won');
  expect(await alertsOf(rider)).toEqual(
    expect.arrayContaining(['ride_deposit_used', 'ride_overrun', 'ride_debt_cleared']),
  );
});

test('a switch that is off stops new rides, and one under way can still end', async () => {
  const hub = await newHub();
  const { id: purchaseId, rider, end } = await unlock(hub.bikes[0]);
  const near = hub.north(1);
  await hub.switchOff('sharedMobility');
  expect(await refusalOf(buy(hub.bikes[1]))).toBe('feature_off');
  expect((await rider.call('ride.hubs', { near })).stations).toEqual([]);
  await setFlags(false);
  expect(await refusalOf(buy((await newHub()).bikes[0]))).toBe('feature_off');
  expect(await rider.call('ride.returnHubs', { purchaseId, near })).toMatchObject([
    { id: hub.hubId },
  ]);
  expect((await end()).status).toBe('completed');
});

test.each([
  { disabledType: 'session', isPushed: false },
  { disabledType: 'booking', isPushed: true },
])(
  'with $disabledType alerts off, a ride alert is pushed: $isPushed',
  async ({ disabledType, isPushed }) => {
    const rider = await world().driver();
    const token = `local-${disabledType}`;
    await rider.call('push.register', { token });
    const notifications = { session: true, booking: true, [disabledType]: false };
    await world().db.doc(`users/${rider.userId}`).set({ notifications }, { merge: true });
    const ride = await unlock((await newHub()).bikes[0], rider);
    await ride.end();
    const pushedCodes = world()
      .push.sentTo(token)
      .map(({ code }) => code);
    expect(pushedCodes.includes('ride_started')).toBe(isPushed);
  },
);
