import type { MemberRoster } from '@urjapath/domain/fleets';
import { monthOf } from '@urjapath/domain/spending';
import { erase } from '@urjapath/functions/privacy/erase';
import { describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { cngCab, FLEET_BILLING } from '../../support/fleets';
import { createFleetWorld } from './world';

const { world, setUpFleet, readPurchase, pump } = createFleetWorld();

async function readMembers(fleetId: string) {
  return (await world().read<MemberRoster>(`fleetMembers/${fleetId}`)).members;
}

test('starting a fleet needs a verified number', async () => {
  const user = await world().driver({ phone: null, email: 'owner@example.com' });
  const request = user.call('fleet.create', { billing: FLEET_BILLING, asksOdometer: false });
  expect(await refusalOf(request)).toBe('fleet_needs_phone');
});

test('a number can be invited before it has an account', async () => {
  const { owner, fleetId } = await setUpFleet();
  const invitation = { fleetId, name: 'Asha', phone: '098765 00077', role: 'driver' } as const;
  const { memberId } = await owner.call('fleet.invite', invitation);
  const driver = await world().driver({ phone: '+919876500077' });
  expect(await driver.call('fleet.myVehicles', {})).toEqual([]);
  await driver.call('fleet.respond', { invitationId: memberId, accepts: true });
  expect(await driver.call('fleet.myVehicles', {})).toHaveLength(2);
});

test("a manager cannot appoint a manager, or change a manager's limits", async () => {
  const { fleetId, addMember } = await setUpFleet();
  const manager = await addMember('manager');
  const invitation = { fleetId, name: 'Asha', phone: '9876500078', role: 'manager' } as const;
  const ownLimits = { fleetId, subjectId: manager.memberId, limits: {} };
  expect(await refusalOf(manager.call('fleet.invite', invitation))).toBe('forbidden');
  expect(await refusalOf(manager.call('fleet.setLimits', ownLimits))).toBe('forbidden');
});

test('a repeated plate adds no vehicle of its batch', async () => {
  const { driver, addVehicles } = await setUpFleet();
  const request = addVehicles(
    { ...cngCab, plate: 'KA09A1' },
    { ...cngCab, plate: 'ka 01 cn 0002' },
  );
  expect(await refusalOf(request)).toBe('fleet_plate_taken');
  expect(await driver.call('fleet.myVehicles', {})).toHaveLength(2);
});

describe('removing a driver', () => {
  async function setUpRemoval() {
    const fleet = await setUpFleet();
    const input = { fleetId: fleet.fleetId, memberId: fleet.driver.memberId };
    return { ...fleet, removeDriver: () => fleet.owner.call('fleet.removeMember', input) };
  }

  test('stops new orders at once', async () => {
    const { removeDriver, buyCharge } = await setUpRemoval();
    await removeDriver();
    expect(await refusalOf(buyCharge())).toBe('vehicle_unknown');
  });

  test('lets a running charge finish', async () => {
    const { removeDriver, buyCharge, finishCharge } = await setUpRemoval();
    const purchase = await buyCharge();
    await removeDriver();
    expect(await finishCharge(purchase)).toMatchObject({ status: 'completed', keptPaise: 118_00 });
  });

  test('cancels their upcoming booking and their request to pay', async () => {
    const { removeDriver, driver, ...fleet } = await setUpRemoval();
    const station = await pump();
    const booking = await station.buy({ vehicleId: fleet.cngCabId, pay: fleet.onCredit }, driver);
    const request = await fleet.buyCharge({ pay: fleet.askManager });
    await removeDriver();
    expect(await readPurchase(booking.id)).toMatchObject({ status: 'cancelled', keptPaise: 0 });
    expect(await readPurchase(request.id)).toMatchObject({ status: 'cancelled' });
  });
});

test('an owner cannot leave a debt behind', async () => {
  const { owner, fleetId, completeCharge } = await setUpFleet();
  await completeCharge();
  expect(await refusalOf(owner.call('fleet.leave', { fleetId }))).toBe('fleet_has_balance');
});

describe('deleting an account', () => {
  test("erases a driver's name and number, and leaves the fleet's invoices", async () => {
    const { owner, driver, fleetId, completeCharge } = await setUpFleet();
    await completeCharge();
    await erase(world().server, driver.userId);
    expect((await readMembers(fleetId))[driver.memberId]).toMatchObject({ name: '', phone: '' });
    const { items } = await owner.call('fleet.invoices', {
      fleetId,
      month: monthOf(world().now()),
    });
    expect(items).toHaveLength(1);
  });

  test("still lets a later refund correct the fleet's report", async () => {
    const { driver, fleetId, electricCabId, completeCharge } = await setUpFleet();
    const { id: purchaseId } = await completeCharge();
    await erase(world().server, driver.userId);
    const admin = await world().staff('admin');
    await admin.call('staff.order.refund', { purchaseId, amountPaise: 18_00, reason: 'Goodwill' });
    const report = await world().read(`fleets/${fleetId}/reports/${monthOf(world().now())}`);
    expect(report.vehicles[electricCabId].spentPaise).toBe(100_00);
  });

  test("passes an owner's fleet to a manager", async () => {
    const { owner, fleetId, addMember } = await setUpFleet();
    const manager = await addMember('manager');
    await erase(world().server, owner.userId);
    expect((await readMembers(fleetId))[manager.memberId]!.role).toBe('owner');
  });

  test('tells staff when it leaves a debt with no manager', async () => {
    const { owner, fleetId, completeCharge, readFleet } = await setUpFleet();
    await completeCharge();
    await erase(world().server, owner.userId);
    expect((await readFleet()).isSuspended).toBe(true);
    expect(await world().read(`attention/fleet_abandoned~${fleetId}`)).toBeTruthy();
  });
});

describe('the vehicle roster', () => {
  const readVehicles = async (fleetId: string) =>
    (await world().read(`fleetVehicles/${fleetId}`)).vehicles;

  test('drops a limit that new limits omit', async () => {
    const { fleetId, cngCabId, setLimits } = await setUpFleet();
    await setLimits(cngCabId, { dayPaise: 500_00 });
    await setLimits(cngCabId, { monthPaise: 900_00 });
    expect((await readVehicles(fleetId))[cngCabId].limits).toEqual({ monthPaise: 900_00 });
  });

  test('keeps the other vehicles when one is removed', async () => {
    const { owner, fleetId, cngCabId, electricCabId } = await setUpFleet();
    await owner.call('fleet.removeVehicle', { fleetId, vehicleId: cngCabId });
    expect(Object.keys(await readVehicles(fleetId))).toEqual([electricCabId]);
  });
});
