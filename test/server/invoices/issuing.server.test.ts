import { sampleOperators } from '@urjapath/dev-server/sample/operators';
import { monthOf, monthTotal } from '@urjapath/domain/spending';
import { taxesOf } from '@urjapath/domain/invoices';
import { DAY } from '@urjapath/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { bookingWorld } from '../../support/bookings';
import type { TestCaller } from '../../support/callers';
import { freshCharger } from '../../support/charges';
import { MAHARASHTRA_BUSINESS } from '../../support/invoices';

const { world, pump } = bookingWorld({ networks: ['2.2.1'] });
let admin: TestCaller;

beforeAll(async () => {
  admin = await world().staff('admin');
  for (const operator of sampleOperators)
    await world().db.doc(`operators/${operator.id}`).set(operator);
});

/** Settles a ₹200 charge at ₹118 (5 kWh) with a Karnataka seller. Returns the purchase id. */
async function completeCharge(buyer: TestCaller): Promise<string> {
  const charge = await freshCharger(world()).start(buyer);
  await charge.deliver(5);
  await charge.stop();
  return charge.id;
}

function refundHalf(purchaseId: string) {
  return admin.call('staff.order.refund', {
    purchaseId,
    amountPaise: 59_00,
    reason: 'Slow charger',
  });
}

async function getCurrentMonth(driver: TestCaller) {
  const months = await driver.call('fleet.months', { until: monthOf(world().now()) });
  return months.at(-1)!;
}

describe('an invoice', () => {
  test('is issued at settlement for the amount kept, with CGST and SGST', async () => {
    const guest = world().guest();
    const purchaseId = await completeCharge(guest);

    const invoices = await guest.call('invoice.ofPurchase', { purchaseId });

    expect(invoices).toMatchObject([
      { form: 'tax_invoice', seller: { gstin: '29ZZZCN0003Z1Z6' }, bill: { totalPaise: 118_00 } },
    ]);
    expect(taxesOf(invoices[0]!)).toMatchObject([
      { name: 'CGST', amountPaise: 9_00 },
      { name: 'SGST', amountPaise: 9_00 },
    ]);
  });

  test('names the station’s state as the place of supply, for a business in another state', async () => {
    const driver = await world().driver();
    await driver.call('billing.save', { details: MAHARASHTRA_BUSINESS });
    const purchaseId = await completeCharge(driver);

    const [invoice] = await driver.call('invoice.ofPurchase', { purchaseId });

    expect(invoice).toMatchObject({ placeOfSupply: '29', buyer: MAHARASHTRA_BUSINESS });
  });

  test('is not issued when nothing is kept', async () => {
    const guest = world().guest();
    const charger = freshCharger(world());
    const { id: purchaseId, purchase } = await charger.start(guest);

    await charger.network.end(charger.atNetwork().id, 'INVALID');

    expect(await purchase()).toMatchObject({ state: 'settled', keptPaise: 0 });
    expect(await guest.call('invoice.ofPurchase', { purchaseId })).toEqual([]);
  });

  test('is not issued before settlement', async () => {
    const guest = world().guest();
    const { id: purchaseId } = await freshCharger(world()).start(guest);
    expect(await guest.call('invoice.ofPurchase', { purchaseId })).toEqual([]);
  });

  test('is hidden from other drivers and guests', async () => {
    const purchaseId = await completeCharge(await world().driver());
    for (const caller of [await world().driver(), world().guest()]) {
      await expect(caller.call('invoice.ofPurchase', { purchaseId })).rejects.toThrow('not_found');
    }
  });

  test('is unchanged by a refund', async () => {
    const guest = world().guest();
    const purchaseId = await completeCharge(guest);
    const [expectedInvoice] = await guest.call('invoice.ofPurchase', { purchaseId });

    await refundHalf(purchaseId);

    const [invoice] = await guest.call('invoice.ofPurchase', { purchaseId });
    expect(invoice).toEqual(expectedInvoice);
  });
});

describe('a credit note', () => {
  test('is issued for a refund after settlement', async () => {
    const guest = world().guest();
    const purchaseId = await completeCharge(guest);

    await refundHalf(purchaseId);

    const [, note] = await guest.call('invoice.ofPurchase', { purchaseId });
    expect(note).toMatchObject({
      form: 'credit_note',
      number: expect.stringMatching(/^UC\/2930\/\d{6}$/),
      bill: { netPaise: 50_00, taxPaise: 9_00 },
    });
  });

  test('names the original buyer after the billing details are removed', async () => {
    const driver = await world().driver();
    await driver.call('billing.save', { details: MAHARASHTRA_BUSINESS });
    const purchaseId = await completeCharge(driver);
    await driver.call('billing.save', { details: null });

    await refundHalf(purchaseId);

    const [, note] = await driver.call('invoice.ofPurchase', { purchaseId });
    expect(note?.buyer).toEqual(MAHARASHTRA_BUSINESS);
  });
});

describe('monthly spending', () => {
  test('is totalled by vehicle', async () => {
    const driver = await world().driver({ vehicles: [{ kind: 'petrol' }, { kind: 'petrol' }] });
    const fills = [
      { vehicleId: 'vehicle-1', finalPaise: 100_00 },
      { vehicleId: 'vehicle-1', finalPaise: 200_00 },
      { vehicleId: 'vehicle-2', finalPaise: 400_00 },
    ];
    for (const { vehicleId, finalPaise } of fills) {
      const { book, stationId, slotStart } = await pump();
      const { code, purchaseId } = await book({ vehicleId }, driver);
      world().clock.advance(slotStart - world().now());
      await admin.call('staff.booking.redeem', { stationId, code });
      await admin.call('staff.booking.recordFill', { purchaseId, finalPaise, isConfirmed: true });
    }

    expect((await getCurrentMonth(driver)).vehicles).toMatchObject({
      'vehicle-1': { spentPaise: 300_00, orders: 2 },
      'vehicle-2': { spentPaise: 400_00, orders: 1 },
    });
  });

  test('attributes a Scan and Pay charge to its vehicle', async () => {
    const driver = await world().driver({ vehicles: [{}] });
    const charger = freshCharger(world());
    const purchase = await world().pay(await charger.buy(driver, { vehicleId: 'vehicle-1' }));
    await charger.network.deliver(charger.atNetwork().id, 5);
    await driver.call('charge.stop', { purchaseId: purchase.id });
    await world().settle();

    expect((await getCurrentMonth(driver)).vehicles).toMatchObject({
      'vehicle-1': { spentPaise: 118_00, energyWh: 5000 },
    });
  });

  test('counts a guest’s charge once after sign-in', async () => {
    const guest = world().guest();
    await completeCharge(guest);
    const driver = await world().driver({ guestSecret: guest.secret });

    await driver.call('purchase.adopt', {});
    await driver.call('purchase.adopt', {});

    expect(monthTotal(await getCurrentMonth(driver))).toEqual({
      spentPaise: 118_00,
      gstPaise: 18_00,
      energyWh: 5000,
      orders: 1,
    });
  });

  test('counts a refund in the month of its credit note', async () => {
    const driver = await world().driver();
    const purchaseId = await completeCharge(driver);
    world().clock.advance(31 * DAY);

    await refundHalf(purchaseId);

    const month = await getCurrentMonth(driver);
    const { items } = await driver.call('invoice.ofMonth', { month: month.id });
    expect(monthTotal(month)).toMatchObject({ spentPaise: -59_00, orders: 0 });
    expect(items).toMatchObject([{ form: 'credit_note' }]);
  });
});
