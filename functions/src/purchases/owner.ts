import { Refusal } from '@urjapath/domain/errors';
import type { Purchase } from '@urjapath/domain/purchases';
import type { Caller } from '../core/caller';
import type { Work } from '../core/work';
import { purchases } from './records';
import { unpaidExpiry } from './unpaid';

/** A record belongs to a driver, or else to a guest's secret. */
export type Owner = Pick<Caller, 'userId' | 'guestKey'>;

export function ownerOf({ userId, guestKey }: Caller): Owner {
  return { userId, guestKey: userId ? null : guestKey };
}

/** Someone else's record gets the same answer as one that does not exist. */
export function ownedBy<Doc extends Owner>(caller: Caller, record: Doc | null): Doc {
  const mine = record?.userId
    ? record.userId === caller.userId
    : caller.guestKey !== null && record?.guestKey === caller.guestKey;
  if (!record || !mine) throw new Refusal('not_found');
  return record;
}

/** The caller's purchase, expired first if its time to pay has run out. */
export async function ownPurchase(work: Work, caller: Caller, id: string): Promise<Purchase> {
  ownedBy(caller, await work.get(purchases, id));
  return unpaidExpiry.current(work, id);
}
