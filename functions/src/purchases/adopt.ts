import type { Purchase } from '@urjapath/domain/purchases';
import type { SignedInCall } from '../core/call';
import { readAll } from '../core/collection';
import { topic } from '../core/topic';
import { Work } from '../core/work';
import { purchases } from './records';
import { indexUnpaid } from './unpaid-index';

const PAGE_SIZE = 50;

/** A guest's purchase now belongs to `userId`. Records that name its owner must follow. */
export const purchaseAdopted = topic<Purchase & { userId: string }>('purchase.adopted');

/** For anything else that was filed under a guest's secret. */
export const guestAdopted = topic<{ guestKey: string; userId: string }>('guest.adopted');

/** Each page is safe to repeat, so a call that is cut short loses nothing. */
export async function adoptGuest(call: SignedInCall): Promise<{ adopted: number }> {
  const { server } = call;
  const { userId, guestKey } = call.caller;
  if (!guestKey) return { adopted: 0 };

  async function adoptOne(work: Work, id: string): Promise<void> {
    const purchase = await work.need(purchases, id);
    if (purchase.guestKey !== guestKey) return;
    const adopted = { ...purchase, userId, guestKey: null };
    work.put(purchases, adopted);
    if (adopted.state === 'unpaid') await indexUnpaid(work, adopted);
    await work.emit(purchaseAdopted, adopted);
  }

  const remaining = purchases.in(server.db).where('guestKey', '==', guestKey).limit(PAGE_SIZE);
  let adopted = 0;
  let page: Purchase[];
  do {
    page = await readAll(remaining);
    await Promise.all(page.map(({ id }) => Work.run(server, (work) => adoptOne(work, id))));
    adopted += page.length;
  } while (page.length === PAGE_SIZE);

  return call.commit(async (work) => {
    await work.emit(guestAdopted, { guestKey, userId });
    return { adopted };
  });
}
