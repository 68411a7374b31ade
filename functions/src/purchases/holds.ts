import { paymentPolicy } from '@urjapath/domain/policy';
import { isSameResource, type Purchase, type Resource } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type { Work } from '../core/work';
import { findLapsedHolderIds, tryRecordHold } from './hold-history';
import { productOf } from './product';
import { purchases } from './records';
import { unpaidExpiry, voidPurchase } from './unpaid';

/** Why an unheld purchase cannot have its resources now. Null for any other purchase. */
export async function findShortage(work: Work, purchase: Purchase) {
  const { inventory } = productOf(work.server, purchase);
  return inventory && purchase.isUnheld ? inventory.findShortage(work, purchase) : null;
}

export async function requireAvailable(work: Work, purchase: Purchase): Promise<void> {
  const shortage = await findShortage(work, purchase);
  if (shortage) throw shortage;
}

function isHoldingAny({ hold }: Purchase, resources: Resource[]): boolean {
  const heldResources = hold?.resources ?? [];
  return heldResources.some((held) => resources.some((each) => isSameResource(held, each)));
}

/**
 * Refuses a new purchase whose resources are short. It first releases lapsed holds, then those of
 * `ownUnpaid` that are in the way. Returns the purchases that it replaced.
 */
export async function resolveShortage(
  work: Work,
  purchase: Purchase,
  resources: Resource[],
  ownUnpaid: Purchase[],
): Promise<Purchase[]> {
  if (!(await findShortage(work, purchase))) return [];
  for (const id of await findLapsedHolderIds(work, resources)) await unpaidExpiry.current(work, id);

  const replaced: Purchase[] = [];
  let shortage = await findShortage(work, purchase);
  for (const own of ownUnpaid.filter((each) => isHoldingAny(each, resources))) {
    if (!shortage) break;
    await voidPurchase(work, own.id, 'cancelled', 'replaced');
    replaced.push(own);
    shortage = await findShortage(work, purchase);
  }
  if (shortage) throw shortage;
  return replaced;
}

/** Holds an unheld purchase's resources if their history allows. The hold runs from `startAt`. */
export async function tryHold(
  work: Work,
  purchase: Purchase,
  resources: Resource[],
  startAt: Instant,
): Promise<void> {
  const { inventory } = productOf(work.server, purchase);
  if (!inventory) return;
  const { holdDuration = paymentPolicy.unpaidWindow } = inventory;
  const hold = { resources, until: startAt + holdDuration };
  if (hold.until <= work.now || !(await tryRecordHold(work, purchase.id, hold))) return;
  await inventory.acquire(
    work,
    await work.patch(purchases, purchase.id, { hold, isUnheld: false }),
  );
}
