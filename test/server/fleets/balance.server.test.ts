import { isNote } from '@urjapath/domain/invoices';
import { istMidnight, MINUTE } from '@urjapath/domain/time';
import { describe, expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { createFleetWorld } from './world';

const { world, setUpFleet, readPurchase, listAlertCodes, reach } = createFleetWorld();
const reason = 'Agreed by phone';

/** A fleet that owes ₹118 for one charge. */
async function setUpDebt() {
  const [fleet, admin] = [await setUpFleet(), await world().staff('admin')];
  const { fleetId } = fleet;
  const { id: purchaseId } = await fleet.completeCharge();
  const pay = { providerId: world().upi.id };
  return {
    ...fleet,
    admin,
    openRepayment: (amountPaise = 118_00) =>
      fleet.owner.call('fleet.repay', { fleetId, amountPaise, pay }),
    recordTransfer: (amountPaise: number, direction: 'received' | 'returned' = 'received') =>
      admin.call('staff.fleet.recordTransfer', {
        fleetId,
        direction,
        amountPaise,
        reference: `${direction} ${fleetId}`,
      }),
    refundCharge: (amountPaise: number) =>
      admin.call('staff.order.refund', { purchaseId, amountPaise, reason }),
  };
}

describe('paying through a provider', () => {
  test('lowers what is owed', async () => {
    const { openRepayment, readFleet } = await setUpDebt();
    await world().pay(await openRepayment(100_00));
    expect((await readFleet()).owedPaise).toBe(18_00);
  });

  test('is no sale, so it earns no invoice or points', async () => {
    const { openRepayment, owner } = await setUpDebt();
    const { id: purchaseId } = await world().pay(await openRepayment());
    expect(await owner.call('invoice.ofPurchase', { purchaseId })).toEqual([]);
    expect(await world().list(`users/${owner.userId}/rewards`)).toEqual([]);
  });

  test('cannot exceed what is owed', async () => {
    const { openRepayment } = await setUpDebt();
    expect(await refusalOf(openRepayment(118_01))).toBe('fleet_overpayment');
  });

  test('refunds the part that a transfer has covered meanwhile', async () => {
    const { openRepayment, recordTransfer, readFleet } = await setUpDebt();
    const repayment = await openRepayment();
    await recordTransfer(100_00);
    expect(await world().pay(repayment)).toMatchObject({ keptPaise: 18_00, refundedPaise: 100_00 });
    expect((await readFleet()).owedPaise).toBe(0);
  });
});

describe('a later refund of an order', () => {
  test('lowers what is owed, with a note on the statement', async () => {
    const { refundCharge, readFleet, owner, fleetId } = await setUpDebt();
    await refundCharge(18_00);
    expect((await readFleet()).owedPaise).toBe(100_00);
    const { items } = await owner.call('fleet.invoices', { fleetId, month: '2030-01' });
    expect(items.filter(isNote)).toMatchObject([{ bill: { totalPaise: 18_00 } }]);
  });

  test('goes back to the payment if the fleet has paid for it', async () => {
    const { openRepayment, refundCharge, readFleet } = await setUpDebt();
    const { id } = await world().pay(await openRepayment());
    await refundCharge(18_00);
    await world().advance(MINUTE);
    expect(await readPurchase(id)).toMatchObject({ keptPaise: 100_00, refundedPaise: 18_00 });
    expect((await readFleet()).owedPaise).toBe(0);
  });
});

describe('bank transfers', () => {
  test('a reference is recorded once', async () => {
    const { recordTransfer } = await setUpDebt();
    await recordTransfer(50_00);
    expect(await refusalOf(recordTransfer(50_00))).toBe('fleet_transfer_repeated');
  });

  test('a surplus needs attention until it has been sent back', async () => {
    const { recordTransfer, fleetId } = await setUpDebt();
    const attentionItem = world().db.doc(`attention/fleet_surplus~${fleetId}`);
    await recordTransfer(200_00);
    expect((await attentionItem.get()).exists).toBe(true);
    await recordTransfer(82_00, 'returned');
    expect((await attentionItem.get()).exists).toBe(false);
  });
});

test('a suspended fleet funds nothing new', async () => {
  const { admin, fleetId, buyCharge, askManager } = await setUpDebt();
  await admin.call('staff.fleet.suspend', { fleetId, isSuspended: true, reason });
  expect(await refusalOf(buyCharge())).toBe('fleet_suspended');
  expect(await refusalOf(buyCharge({ pay: askManager }))).toBe('fleet_suspended');
});

test('reconciliation finds a balance that differs from the orders', async () => {
  const { fleetId } = await setUpDebt();
  const fleetDocument = world().db.doc(`fleets/${fleetId}`);
  await fleetDocument.update({ owedPaise: 117_99 });
  await expect(world().expectBooksToBalance()).rejects.toThrow();
  await fleetDocument.update({ owedPaise: 118_00 });
});

// Last, because it moves the clock by weeks. January's statement is overdue from 8 February.
test('a statement that is 15 days overdue stops new credit until it is paid', async () => {
  const { owner, buyCharge, openRepayment } = await setUpDebt();
  await reach(istMidnight('2030-02-23'));
  await world().advance(MINUTE, { jobs: true });
  expect(await refusalOf(buyCharge())).toBe('fleet_overdue');
  expect((await listAlertCodes(owner)).sort()).toEqual([
    'fleet_credit_stopped',
    'fleet_statement_ready',
  ]);
  await world().pay(await openRepayment());
  expect(await refusalOf(buyCharge())).toBe('won');
});
