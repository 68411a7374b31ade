import { Refusal } from '@urjapath/domain/errors';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Caller } from '../core/caller';
import type { Work } from '../core/work';
import { purchases } from './records';
import { unpaidExpiry } from './unpaid';

/** Someone else's purchase gets the same answer as one that does not exist. */
export function ownedBy(caller: Caller, purchase: Purchase | null): Purchase {
  const mine = purchase?.userId
    ? purchase.userId === caller.userId
    : caller.guestKey !== null && purchase?.guestKey === caller.guestKey;
  if (!purchase || !mine) throw new Refusal('not_found');
  return purchase;
}

/** The caller's purchase, expired first if its time to pay has run out. */
export async function ownPurchase(work: Work, caller: Caller, id: string): Promise<Purchase> {
  ownedBy(caller, await work.get(purchases, id));
  return unpaidExpiry.current(work, id);
}
