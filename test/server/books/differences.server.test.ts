import { describe, expect, test } from 'vitest';
import { freshCharger } from '../../support/charges';
import { reason, setUpBooksWorld } from './seller';

const { world, admin, postLedger, refund } = setUpBooksWorld({ networks: ['2.2.1', '2.3.0'] });

/** A ₹200 charge that settled at ₹118 (5 kWh), and whose CDR agrees. */
async function completeCharge(version?: '2.2.1' | '2.3.0') {
  const { network, atNetwork, start } = freshCharger(world(), version);
  const charge = await start();
  await charge.deliver(5);
  await charge.stop();
  const { operatorId } = await charge.purchase();
  const purchaseId = charge.id;
  return {
    ...charge,
    operatorId,
    async replaceCdr(kwh: number) {
      await network.creditCdr(atNetwork().id);
      await network.sendCdr(atNetwork().id, kwh);
    },
    async findOpenDifference() {
      const input = { operatorId, status: 'open' } as const;
      const { items } = await admin().call('staff.difference.list', input);
      return items.find(({ id }) => id === purchaseId);
    },
    resolve: (decision: 'accepted' | 'rejected', differencePaise: number) =>
      admin().call('staff.difference.resolve', { purchaseId, decision, differencePaise, reason }),
    async listPostedDifferences() {
      await postLedger();
      const input = { operatorId, sequence: 1, line: 'differences' } as const;
      const { items } = await admin().call('staff.statement.entries', input);
      return items
        .filter((entry) => entry.purchaseId === purchaseId)
        .map((entry) => entry.netPaise);
    },
  };
}

describe.each(['2.2.1', '2.3.0'] as const)('a CDR of OCPI %s', (version) => {
  test('is listed only once its total differs from our bill', async () => {
    const charge = await completeCharge(version);
    expect(await charge.findOpenDifference()).toBeUndefined();

    await charge.replaceCdr(12.5);

    const expected = { claimedPaise: 295_00, billedPaise: 118_00 };
    expect(await charge.findOpenDifference()).toMatchObject(expected);
  });
});

test('an accepted difference enters the statement once, and the list of losses', async () => {
  const charge = await completeCharge();
  await charge.replaceCdr(12.5);

  await charge.resolve('accepted', 177_00);

  await expect(charge.resolve('accepted', 177_00)).rejects.toThrow('difference_changed');
  expect(await charge.listPostedDifferences()).toEqual([177_00]);
  expect((await admin().call('staff.books.losses', {})).items).toContainEqual(
    expect.objectContaining({ purchaseId: charge.id, cause: 'difference', amountPaise: 177_00 }),
  );
});

test('a rejected difference pays nothing', async () => {
  const charge = await completeCharge();
  await charge.replaceCdr(12.5);

  await charge.resolve('rejected', 177_00);

  expect(await charge.listPostedDifferences()).toEqual([]);
});

test('an accepted difference reopens in our favour when its CDR is corrected', async () => {
  const charge = await completeCharge();
  await charge.replaceCdr(12.5);
  await charge.resolve('accepted', 177_00);

  await charge.replaceCdr(5);
  await charge.resolve('accepted', -177_00);

  expect((await charge.listPostedDifferences()).sort()).toEqual([-177_00, 177_00]);
});

test('a goodwill refund and an unchanged CDR make neither a loss nor a difference', async () => {
  const charge = await completeCharge();
  await refund(charge.id, 50_00);

  await charge.replaceCdr(5);

  expect(await charge.purchase()).toMatchObject({ keptPaise: 68_00, lossPaise: 0 });
  expect(await charge.findOpenDifference()).toBeUndefined();
});
