import { calculateIdentity } from '@urjapath/domain/books';
import { officePolicy } from '@urjapath/domain/policy';
import { istDate, MINUTE } from '@urjapath/domain/time';
import { ledgerPosting } from '@urjapath/functions/books/posting';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';
import { findDiscrepancies } from '../../support/books';
import { setUpBooksWorld } from './seller';

const { world, admin, createSeller, postLedger, skipToWeekEnd, closeWeek, refund } =
  setUpBooksWorld();

describe('a statement', () => {
  test('deducts commission, its GST and the tax withheld, and invoices the commission', async () => {
    const seller = await createSeller(10);
    await seller.sell(1180_00);

    await closeWeek();

    expect(await seller.getStatement(1)).toMatchObject({
      number: 'ST-0001',
      period: { from: '2030-01-07', to: '2030-01-13' },
      amounts: {
        sales: 1180_00,
        commission: -100_00,
        commissionGst: -18_00,
        tcs: -5_00,
        tds: -1_18,
      },
      netDuePaise: 1055_82,
      commissionInvoice: { number: 'UP/2930/000001', bill: { totalPaise: 118_00 } },
      payouts: [{ status: 'due', amountPaise: 1055_82 }],
    });
  });

  test('lists a cancellation fee on its own line, with its order', async () => {
    const { operatorId, book, sell } = await createSeller();
    await sell(500_00);
    const booking = await book(400_00);
    world().clock.advance(booking.slotStart - 30 * MINUTE - world().now());
    await booking.cancel(200_00);

    await postLedger();

    const input = { operatorId, sequence: 1, line: 'fees' } as const;
    expect((await admin().call('staff.statement.entries', input)).items).toMatchObject([
      { purchaseId: booking.purchaseId, amounts: { fees: 200_00 } },
    ]);
  });

  test('charges the commission that applied when the order was placed', async () => {
    const seller = await createSeller(2);
    const booking = await seller.book(1000_00, 'petrol');
    await seller.setTerms(20);

    await booking.fill();
    await postLedger();

    expect((await seller.getAccount()).open?.amounts).toMatchObject({ commission: -20_00, tcs: 0 });
  });

  test('stays as closed, and a later refund is carried forward until sales cover it', async () => {
    const seller = await createSeller();
    const { purchaseId } = await seller.sell(1000_00, 'petrol');
    await closeWeek();
    const expectedFirst = await seller.getStatement(1);

    await refund(purchaseId, 1000_00);
    await closeWeek();
    await seller.sell(3000_00, 'petrol');
    await closeWeek();

    expect(await seller.getStatement(1)).toEqual(expectedFirst);
    expect(await seller.getStatement(2)).toMatchObject({ netDuePaise: -999_00, payouts: [] });
    expect(await seller.getStatement(3)).toMatchObject({
      broughtForwardPaise: -999_00,
      netDuePaise: 1998_00,
    });
  });

  test('takes only its own week’s sales, when posting has fallen behind', async () => {
    const seller = await createSeller();
    await seller.sell(100_00);
    skipToWeekEnd();
    await seller.sell(200_00);

    await closeWeek();

    expect((await seller.getStatement(1)).amounts.sales).toBe(100_00);
    expect((await seller.getStatement(2)).amounts.sales).toBe(200_00);
  });

  test('is posted and closed once by overlapping runs', async () => {
    const seller = await createSeller();
    await seller.sell(1000_00, 'petrol');
    skipToWeekEnd();
    world().clock.advance(officePolicy.aggregationLag);

    await Promise.all([1, 2].map(() => ledgerPosting.run(world().server, () => true)));

    expect(await seller.getAccount()).toMatchObject({ balancePaise: 999_00, sequence: 2 });
  });
});

test('GSTR-8 has a seller’s supplies, returns and tax withheld', async () => {
  const { operatorId, sell } = await createSeller();
  await refund((await sell(1180_00)).purchaseId, 236_00);

  await postLedger();

  const month = istDate(world().now()).slice(0, 7);
  expect(await admin().call('staff.books.withholdings', { operatorId, month })).toMatchObject([
    {
      gstin: '29ZZZCN0003Z1Z6',
      unregisteredSalesPaise: 1000_00,
      unregisteredReturnsPaise: 200_00,
      tcsPaise: 4_00,
    },
  ]);
});

describe('the platform’s books', () => {
  test('hold a prepayment for its driver, and leave nothing unexplained', async () => {
    await (await createSeller()).book(700_00);

    await postLedger();

    const position = await admin().call('staff.books.get', {});
    expect(position.heldPaise).toBe(700_00);
    expect(calculateIdentity(position).unexplainedPaise).toBe(0);
  });

  test.each([
    ['books', 'totals.refundedPaise'],
    ['operatorAccounts', 'balancePaise'],
    ['statements', 'amounts.sales'],
  ])('fail reconciliation when %s has a wrong %s', async (collectionName, field) => {
    const [{ id }] = await world().list(collectionName);
    const document = world().db.doc(`${collectionName}/${id}`);

    await document.update({ [field]: FieldValue.increment(1) });
    const discrepancies = await findDiscrepancies(world().server);
    await document.update({ [field]: FieldValue.increment(-1) });

    expect(discrepancies).toContainEqual(
      expect.objectContaining({ kind: 'ledger_mismatch', path: document.path, amountPaise: 1 }),
    );
  });
});
