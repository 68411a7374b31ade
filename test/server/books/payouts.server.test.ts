import { randomInt } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { outcomesOf } from '../../support/bookings';
import { BANK_ACCOUNT } from '../../support/books';
import { reason, setUpBooksWorld } from './seller';

const { world, admin, createSeller, closeWeek, postLedger } = setUpBooksWorld();
beforeAll(postLedger);

/** A seller with a bank account, whose first statement has ₹999 due. */
async function createDuePayout(bank: object | null = BANK_ACCOUNT) {
  const seller = await createSeller();
  const { operatorId } = seller;
  const setBank = (details: object) =>
    admin().call('staff.account.setBank', { operatorId, ...BANK_ACCOUNT, ...details, reason });
  if (bank) await setBank(bank);
  await seller.sell(1000_00, 'petrol');
  await closeWeek();
  const payoutId = `${operatorId}~1~1`;
  return {
    ...seller,
    setBank,
    createFile: (id?: string) => admin().call('staff.payout.createFile', { operatorId }, { id }),
    recordFailure: () => admin().call('staff.payout.recordFailure', { payoutId, reason }),
    recordTransfer: (bankReference = `UTR${randomInt(1e11, 1e12)}`) =>
      admin().call('staff.payout.recordTransfer', { payoutId, bankReference }),
  };
}

const getFile = (file: { fileId: string }) => admin().call('staff.payout.getFile', file);

test('a recorded transfer clears the balance and leaves its file', async () => {
  const payout = await createDuePayout();
  const file = await payout.createFile();

  await payout.recordTransfer();

  expect(await payout.getAccount()).toMatchObject({ balancePaise: 0, paidOutPaise: 999_00 });
  expect(await getFile(file)).toEqual([]);
});

test('a retried request and a later download give the same transfers, after new bank details', async () => {
  const payout = await createDuePayout();
  const requestId = crypto.randomUUID();
  const expected = await getFile(await payout.createFile(requestId));

  await payout.setBank({ accountNumber: '999888777666' });

  expect(expected).toMatchObject([{ amountPaise: 999_00, bank: BANK_ACCOUNT }]);
  expect(await getFile(await payout.createFile(requestId))).toEqual(expected);
});

test('two admins on separate instances cannot put one payout into two files', async () => {
  const { operatorId } = await createDuePayout();
  const admins = await world().spreadAcrossInstances([admin(), await world().staff('admin')]);

  const attempts = admins.map((caller) => caller.call('staff.payout.createFile', { operatorId }));

  expect(await outcomesOf(attempts)).toEqual(['no_payouts_due', 'won']);
});

test('a paid transfer takes no second result', async () => {
  const payout = await createDuePayout();
  await payout.createFile();
  await payout.recordTransfer();

  await expect(payout.recordTransfer()).rejects.toThrow('payout_changed');
  await expect(payout.recordFailure()).rejects.toThrow('payout_changed');
});

test('a failed transfer goes into the next file with the corrected account', async () => {
  const payout = await createDuePayout();
  await payout.createFile();

  await payout.recordFailure();
  await payout.setBank({ accountNumber: '9998 8877 7666' });

  expect(await getFile(await payout.createFile())).toMatchObject([
    { attempt: 2, amountPaise: 999_00, bank: { accountNumber: '999888777666' } },
  ]);
  await expect(payout.recordTransfer()).rejects.toThrow('payout_changed');
});

test('a failure that is corrected to paid cancels the next attempt', async () => {
  const payout = await createDuePayout();
  await payout.createFile();
  await payout.recordFailure();

  await payout.recordTransfer();

  await expect(payout.createFile()).rejects.toThrow('no_payouts_due');
});

test('one bank reference cannot settle two transfers', async () => {
  const [first, second] = [await createDuePayout(), await createDuePayout()];
  await first.createFile();
  await second.createFile();
  await first.recordTransfer('UTR0000001');

  await expect(second.recordTransfer('utr 0000001')).rejects.toThrow('bank_reference_used');
});

test('a payout waits for a bank account', async () => {
  const payout = await createDuePayout(null);
  await expect(payout.createFile()).rejects.toThrow('bank_details_missing');
});

test('only a bank file has the whole account number', async () => {
  const payout = await createDuePayout();
  await payout.createFile();

  const visible = [
    await payout.getAccount(),
    await payout.getStatement(1),
    await world().list('audit'),
  ];

  expect(JSON.stringify(visible)).not.toContain(BANK_ACCOUNT.accountNumber);
});
