import type { Ride } from '@urjapath/domain/rides';
import { HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { expect, onTestFinished, test } from 'vitest';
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
  ).call('staff.hub.saveSharedVehicle', { hubId: hub.hubId, vehicle, reason: 'Test' });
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

test('a lock that will not close calls staff, who bill up to the rider’s first try', async () => {
  const hub = await newHub();
  const ride = await unlock(hub.bikes[0]);
  await world().advance(10 * MINUTE);
  breakLocks('wontClose');
  expect(await ride.end()).toMatchObject({ status: 'riding', lockFailedAt: world().now() });
  expect(await attentionTo(ride.id)).toEqual(['ride_stuck']);
  await world().advance(HOUR);

  const closing = { purchaseId: ride.id, minutes: 10, reason: 'Jammed lock' };
  const [manager, rival] = [await hub.manager(), await (await newHub()).manager()];
  expect(await refusalOf(rival.call('staff.ride.close', closing))).toBe('forbidden');
  expect(await manager.call('staff.ride.list', { hubId: hub.hubId })).toMatchObject([
    { id: ride.id },
  ]);
  await manager.call('staff.ride.close', closing);
  expect(await purchase(ride.id)).toMatchObject({ keptPaise: 20_00, refundedPaise: 80_00 });
  expect(await attentionTo(ride.id)).toEqual([]);
  expect((await hub.read()).sharedVehicles[0]).toMatchObject({ taken: false, inService: false });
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
