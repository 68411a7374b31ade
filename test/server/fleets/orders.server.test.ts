import type { FleetLimits } from '@urjapath/domain/fleets';
import { monthOf } from '@urjapath/domain/spending';
import { vehiclePresets } from '@urjapath/domain/vehicles';
import { describe, expect, test } from 'vitest';
import { PACK, refusalOf } from '../../support/bookings';
import { createHub, getHelpOrder } from '../../support/examples/fixtures';
import { electricCab, FLEET_BILLING } from '../../support/fleets';
import { setFlags } from '../../support/shop';
import { createFleetWorld } from './world';

const { world, setUpFleet, readPurchase, listAlertCodes, pump, swapSite } = createFleetWorld();
const getUpiChoice = () => ({ providerId: world().upi.id });

describe('on credit', () => {
  test('a charge starts with no checkout, and reserves its quote', async () => {
    const fleet = await setUpFleet();
    expect(await fleet.buyCharge()).toMatchObject({
      state: 'paid',
      payment: null,
      hasSession: true,
    });
    expect(await fleet.readFleet()).toMatchObject({ reservedPaise: 200_00, owedPaise: 0 });
  });

  test('the fleet owes the bill, and no refund is sent', async () => {
    const fleet = await setUpFleet();
    const { id } = await fleet.completeCharge();
    expect(await fleet.readFleet()).toMatchObject({ reservedPaise: 0, owedPaise: 118_00 });
    expect(await world().list('refunds')).not.toContainEqual(
      expect.objectContaining({ purchaseId: id }),
    );
  });

  test('the invoice is made out to the firm', async () => {
    const { owner, fleetId, completeCharge } = await setUpFleet();
    const { id } = await completeCharge();
    const { items } = await owner.call('fleet.invoices', {
      fleetId,
      month: monthOf(world().now()),
    });
    expect(items).toMatchObject([{ purchaseId: id, buyer: FLEET_BILLING }]);
  });

  test('the driver gets neither points nor personal spending', async () => {
    const { driver, completeCharge } = await setUpFleet();
    await completeCharge();
    expect(await world().list(`users/${driver.userId}/rewards`)).toEqual([]);
    expect(await world().list(`users/${driver.userId}/months`)).toEqual([]);
  });

  test('fuel, parking, a swap and roadside help each reserve their quote', async () => {
    const { driver, onCredit: pay, ...fleet } = await setUpFleet();
    const scooter = vehiclePresets.find(({ swapPackType }) => swapPackType === PACK)!;
    const [scooterId] = await fleet.addVehicles({ ...electricCab, ...scooter, plate: '' });
    const [station, cabinet, hub] = [await pump(), await swapSite(), await createHub(world())];
    const helpOrder = { ...getHelpOrder(world(), hub), vehicleId: fleet.electricCabId, pay };
    const orders = [
      await station.buy({ vehicleId: fleet.cngCabId, pay }, driver),
      await station.buy({ vehicleId: fleet.cngCabId, wanted: { type: 'parking' }, pay }, driver),
      await cabinet.buy({ vehicleId: scooterId, slotStart: 'now', slotMinutes: 15, pay }, driver),
      await driver.call('mobility.buy', helpOrder),
    ];
    expect(orders.map(({ state }) => state)).toEqual(Array(4).fill('paid'));
    const quotedPaise = orders.reduce((sum, { quote }) => sum + quote.totalPaise, 0);
    expect((await fleet.readFleet()).reservedPaise).toBe(quotedPaise);
  });

  test('an unpaid personal order can switch to credit, and its late payment is refunded', async () => {
    const fleet = await setUpFleet();
    const unpaid = await fleet.buyCharge({ pay: getUpiChoice() });
    await fleet.driver.call('purchase.pay', { purchaseId: unpaid.id, pay: fleet.onCredit });
    expect(await world().pay(unpaid)).toMatchObject({
      funding: { source: 'credit' },
      refunds: [{ amountPaise: 200_00, reason: 'duplicate_payment' }],
    });
  });
});

describe('refusals', () => {
  test.each<[string, FleetLimits]>([
    ['fleet_order_limit', { orderPaise: 199_99 }],
    ['fleet_month_limit', { monthPaise: 199_99 }],
    ['fleet_energy_limit', { energyKinds: ['cng'] }],
    ['fleet_hours_limit', { hours: { from: 22, to: 6 } }],
  ])("a vehicle's limits give %s", async (expected, limits) => {
    const fleet = await setUpFleet();
    await fleet.setLimits(fleet.electricCabId, limits);
    expect(await refusalOf(fleet.buyCharge())).toBe(expected);
  });

  test('only the bill of a finished charge counts towards the day', async () => {
    const fleet = await setUpFleet();
    await fleet.setLimits(fleet.driver.memberId, { dayPaise: 300_00 });
    await fleet.completeCharge();
    await expect(fleet.buyCharge()).rejects.toMatchObject({
      code: 'fleet_day_limit',
      values: { maxPaise: 182_00 },
    });
  });

  test('a CNG cab that is limited to CNG cannot buy petrol', async () => {
    const { driver, cngCabId, onCredit, setLimits } = await setUpFleet();
    await setLimits(cngCabId, { energyKinds: ['cng'] });
    const request = (await pump()).buy({ vehicleId: cngCabId, pay: onCredit }, driver);
    expect(await refusalOf(request)).toBe('fleet_energy_limit');
  });

  test("the fleet does not pay for a driver's own vehicle", async () => {
    const { buyCharge } = await setUpFleet();
    expect(await refusalOf(buyCharge({ vehicleId: 'vehicle-1' }))).toBe('fleet_vehicle_needed');
  });

  test("a driver cannot use another driver's vehicle", async () => {
    const fleet = await setUpFleet();
    const { memberId } = await fleet.addMember();
    const [vehicleId] = await fleet.addVehicles({ ...electricCab, plate: 'KA01EV0009', memberId });
    expect(await refusalOf(fleet.buyCharge({ vehicleId }))).toBe('vehicle_unknown');
  });

  test('a fleet that asks for the odometer requires it', async () => {
    const { buyCharge } = await setUpFleet({ asksOdometer: true });
    expect(await refusalOf(buyCharge())).toBe('fleet_odometer_needed');
  });

  test('with the flag off, a fleet funds nothing new', async ({ onTestFinished }) => {
    const { buyCharge } = await setUpFleet();
    await setFlags(world().db, 'fleets');
    onTestFinished(async () => void (await setFlags(world().db)));
    expect(await refusalOf(buyCharge())).toBe('feature_off');
  });
});

describe('asking a manager', () => {
  async function requestPayment() {
    const fleet = await setUpFleet({ creditLimitPaise: 0 });
    const purchase = await fleet.buyCharge({ pay: fleet.askManager });
    const purchaseId = purchase.id;
    const openCheckout = () =>
      fleet.owner.call('fleet.payOrder', { purchaseId, pay: getUpiChoice() });
    return { ...fleet, purchase, purchaseId, openCheckout };
  }

  test('alerts the managers', async () => {
    const { owner } = await requestPayment();
    expect(await listAlertCodes(owner)).toEqual(['fleet_payment_requested']);
  });

  test('holds no charger', async () => {
    const { buyCharge } = await requestPayment();
    const order = { vehicleId: undefined, pay: getUpiChoice() };
    expect(await refusalOf(buyCharge(order, await world().driver()))).toBe('won');
  });

  test('the charge waits for its driver after the payment', async () => {
    const { purchaseId, openCheckout } = await requestPayment();
    await world().pay(await openCheckout());
    expect((await world().read(`sessions/${purchaseId}`)).status).toBe('awaiting_confirmation');
  });

  test('the refund and its alert go to the manager', async () => {
    const request = await requestPayment();
    await world().pay(await request.openCheckout());
    await request.driver.call('charge.confirmStart', { purchaseId: request.purchaseId });
    const { refunds } = await request.finishCharge(request.purchase);
    expect(refunds).toMatchObject([{ amountPaise: 82_00, status: 'succeeded' }]);
    expect(await listAlertCodes(request.owner)).toContain('refund_sent');
    expect(await listAlertCodes(request.driver)).not.toContain('refund_sent');
  });

  test('declining cancels the order and tells the driver', async () => {
    const { owner, driver, purchaseId } = await requestPayment();
    await owner.call('fleet.declineOrder', { purchaseId });
    expect((await readPurchase(purchaseId)).status).toBe('cancelled');
    expect(await listAlertCodes(driver)).toContain('fleet_payment_declined');
  });

  test('an order that its driver then pays for is private again', async () => {
    const { driver, purchaseId } = await requestPayment();
    const purchase = await driver.call('purchase.pay', { purchaseId, pay: getUpiChoice() });
    expect((await world().pay(purchase)).funding).toBeUndefined();
  });

  test("the order is the fleet's if the manager's payment lands before the driver's", async () => {
    const { driver, purchaseId, openCheckout, fleetId } = await requestPayment();
    const managerCheckout = await openCheckout();
    await driver.call('purchase.pay', { purchaseId, pay: getUpiChoice() });
    expect((await world().pay(managerCheckout)).funding).toMatchObject({ fleetId });
  });
});

describe('reports', () => {
  test('count the distance between readings against the order that ends it', async () => {
    const { fleetId, electricCabId, driver, onCredit, completeCharge } = await setUpFleet();
    await completeCharge({ pay: { ...onCredit, odometerKm: 1000 } });
    await completeCharge({ pay: { ...onCredit, odometerKm: 1040 } });
    const expected = {
      spentPaise: 236_00,
      orderCount: 2,
      quantities: { kWh: 10 },
      distanceKm: 40,
      measuredPaise: 118_00,
    };
    expect(await world().read(`fleets/${fleetId}/reports/${monthOf(world().now())}`)).toMatchObject(
      {
        vehicles: { [electricCabId]: expected },
        members: { [driver.memberId]: expected },
      },
    );
  });

  test('more energy than the battery holds is flagged to the managers', async () => {
    const { owner, completeCharge, addVehicles } = await setUpFleet();
    const [vehicleId] = await addVehicles({ ...electricCab, plate: '', batteryKwh: 3 });
    const { funding } = await completeCharge({ vehicleId });
    expect(funding).toMatchObject({ anomalies: ['over_capacity'], isFlagged: true });
    expect(await listAlertCodes(owner)).toEqual(['fleet_order_flagged']);
  });
});

test("naming the vehicle of a past order moves that order's spending", async () => {
  const { driver, buyCharge, finishCharge } = await setUpFleet();
  const unpaid = await buyCharge({ vehicleId: undefined, pay: getUpiChoice() });
  const { id: purchaseId } = await finishCharge(await world().pay(unpaid));
  await driver.call('invoice.assignVehicle', { purchaseId, vehicleId: 'vehicle-1' });
  const months = await driver.call('fleet.months', { until: monthOf(world().now()) });
  expect(months.at(-1)!.vehicles).toEqual({
    'vehicle-1': expect.objectContaining({ spentPaise: 118_00, orders: 1 }),
  });
});
