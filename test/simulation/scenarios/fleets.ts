import type { Fleet } from '@urjapath/domain/fleets';
import { buyAndPay } from '../checkout';
import { sendRequest, waitMinutes } from '../client';
import type { Scenario } from '../context';

// The fleet's orders are placed by every other scenario: see `switchToFleet` in checkout.ts.

const MAX_BALANCE_CHECKS = 8;

/** Waits for a debt and pays it. A bank transfer may race with the payment, and leave a surplus. */
export const repayFleet: Scenario = async (context) => {
  const { random, fixtures, scheduler, world } = context;
  const { fleetId, managers } = fixtures.fleet;
  for (let checkCount = 0; checkCount < MAX_BALANCE_CHECKS; checkCount += 1) {
    await waitMinutes(context, 2, 6);
    const { owedPaise: amountPaise } = await scheduler.scheduleOperation(() =>
      world.read<Fleet>(`fleets/${fleetId}`),
    );
    if (amountPaise < 1_00) continue;

    if (random.chance(0.25)) {
      const transfer = {
        fleetId,
        direction: 'received',
        reference: `UTR${random.between(1, 1e9)}`,
      } as const;
      const input = { ...transfer, amountPaise: random.between(1, amountPaise) };
      scheduler.spawnTask(() =>
        sendRequest(context, fixtures.admin, 'staff.fleet.recordTransfer', input),
      );
    }
    // A debt can outlast the run's purchases, so its repayment does not count towards them.
    context.remainingPurchases += 1;
    await buyAndPay(context, random.pick(managers), 'fleet.repay', { fleetId, amountPaise });
    return;
  }
};
