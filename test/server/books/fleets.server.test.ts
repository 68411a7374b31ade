import { officePolicy } from '@urjapath/domain/policy';
import { ledgerPosting } from '@urjapath/functions/books/posting';
import { expect, test } from 'vitest';
import { createFleetWorld } from '../fleets/world';

const { world, setUpFleet } = createFleetWorld();

test('a sale on credit is owed to its operator, and repayments only lower what fleets owe', async () => {
  const [{ fleetId, owner, completeCharge }, admin] = [
    await setUpFleet(),
    await world().staff('admin'),
  ];
  await completeCharge();
  const pay = { providerId: world().upi.id };
  await world().pay(await owner.call('fleet.repay', { fleetId, amountPaise: 60_00, pay }));
  const transfer = { fleetId, amountPaise: 40_00, reference: 'UTR0000001' };
  await admin.call('staff.fleet.recordTransfer', { ...transfer, direction: 'received' });

  world().clock.advance(officePolicy.aggregationLag);
  await ledgerPosting.run(world().server, () => true);

  expect(await admin.call('staff.books.get', {})).toMatchObject({
    paidPaise: 200_00,
    refundedPaise: 82_00,
    heldPaise: 0,
    pendingRefundsPaise: 0,
    owedToOperatorsPaise: 117_38,
    owedByFleetsPaise: 18_00,
  });
});
