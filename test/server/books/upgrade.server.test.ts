import { sumBy } from '@urjapath/domain/groups';
import { DAY, HOUR } from '@urjapath/domain/time';
import { ledgerPosting } from '@urjapath/functions/books/posting';
import { lateInvoicing } from '@urjapath/functions/invoices/missing-gstin';
import { afterAll, expect, test } from 'vitest';
import { BANK_ACCOUNT, findDiscrepancies } from '../../support/books';
import { manifest, readReleasedDocuments } from '../../support/released-data';
import { startReleasedWorld } from '../migrations/released-world';

const world = await startReleasedWorld();
afterAll(world.close);

// The books open several weeks after the release stored its sales.
for (const duration of [20 * DAY, 7 * DAY + HOUR]) {
  world.clock.advance(duration);
  await ledgerPosting.run(world.server, () => true);
}
const admin = await world.signInAs(manifest.users.admin);
const releasedSales = readReleasedDocuments('purchases').filter(
  ({ keptPaise, operatorId }) => keptPaise > 0 && operatorId !== 'platform',
);

test.each([...new Set(releasedSales.map(({ operatorId }) => operatorId))])(
  'the first statement of %s has what release 1.0.0 kept, with no commission',
  async (operatorId) => {
    const sales = releasedSales.filter((sale) => sale.operatorId === operatorId);

    const { amounts } = await admin.call('staff.statement.get', { statementId: `${operatorId}~1` });

    const expectedPaise = sumBy(sales, ({ keptPaise }) => keptPaise);
    expect(amounts.sales + amounts.fees + amounts.refunds).toBe(expectedPaise);
    expect(amounts.commission).toBe(0);
  },
);

test('the invoices of release 1.0.0 stay as issued', async () => {
  const expected = readReleasedDocuments('invoices');

  await lateInvoicing.run(world.server, () => true);

  expect(expected).not.toEqual([]);
  expect(new Set(await world.list('invoices'))).toEqual(new Set(expected));
});

test('the CDRs of release 1.0.0 are compared with their bills', async () => {
  const expectedIds = readReleasedDocuments('networkCdrs').map(({ purchaseId }) => purchaseId);
  const claims = await world.list('cdrClaims');

  expect(expectedIds).not.toEqual([]);
  expect(new Set(claims.map(({ id }) => id))).toEqual(new Set(expectedIds));
});

test.each([
  { operatorId: 'palash', amountPaise: 200_00, bankReference: 'UTR0000001' },
  { operatorId: 'jugnu', amountPaise: 0, bankReference: undefined },
])(
  'the first bank file waits for the earlier payment, and deducts its $amountPaise paise',
  async ({ operatorId, ...payment }) => {
    const reason = 'Checked against the bank statement';
    const { netDuePaise } = await world.read(`statements/${operatorId}~1`);
    const createFile = () => admin.call('staff.payout.createFile', { operatorId });
    await admin.call('staff.account.setBank', { operatorId, ...BANK_ACCOUNT, reason });
    await expect(createFile()).rejects.toThrow('payout_unconfirmed');

    await admin.call('staff.payout.recordExternal', {
      payoutId: `${operatorId}~1~1`,
      ...payment,
      reason,
    });

    expect(await admin.call('staff.payout.getFile', await createFile())).toMatchObject([
      { amountPaise: netDuePaise - payment.amountPaise },
    ]);
  },
);

test('the posted books of release 1.0.0 reconcile', async () => {
  const discrepancies = await findDiscrepancies(world.server);
  expect(discrepancies.filter(({ kind }) => kind.endsWith('_mismatch'))).toEqual([]);
});
