import { holdProblem } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { chargingPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import { callerKey } from '../core/caller';
import type { Work } from '../core/work';
import type { Inventory } from '../purchases/product';
import { holdOf } from './holds';
import { chargerHolds, sessions } from './records';

async function readPurchaseHold(work: Work, { id }: Purchase) {
  return holdOf(work, (await work.need(sessions, id)).connector.evseKey);
}

/** Why our own claims keep this purchase off its charger now. */
export async function findHoldProblem(work: Work, purchase: Purchase) {
  const hold = await readPurchaseHold(work, purchase);
  const others = hold.holder?.purchaseId === purchase.id ? { ...hold, holder: null } : hold;
  return holdProblem(others, callerKey(purchase), work.now);
}

export const chargerInventory: Inventory = {
  holdDuration: chargingPolicy.payingHold,

  async findShortage(work, purchase) {
    const problem = await findHoldProblem(work, purchase);
    return problem && new Refusal(problem);
  },

  async acquire(work, purchase) {
    // At payment there is no courtesy hold, and starting the session takes the charger.
    if (!purchase.hold) return;
    const buyer = callerKey(purchase) ?? '';
    const holder = { purchaseId: purchase.id, buyer, payingUntil: purchase.hold.until };
    work.put(chargerHolds, { ...(await readPurchaseHold(work, purchase)), holder });
  },
};
