import { toFailure, isDefinite } from '@urjapath/api';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { InputOf } from '@urjapath/domain/requests';
import { persistor, store } from '@/store';
import {
  orderAnswered,
  orderSaved,
  paymentOpened,
  purchaseSeen,
  type BuyRequest,
  type SavedOrder,
} from '@/store/purchases';
import { requireConnection } from './connection';
import { createMutationSender, releaseRequestId, reserveRequestId, send } from './requests';

const sendMutation = createMutationSender();

async function sendOrder(
  { name, input, id }: SavedOrder,
  { isResumed = false } = {},
): Promise<Purchase> {
  try {
    const purchase = await sendMutation(name, input, isResumed ? id : undefined);
    store.dispatch(purchaseSeen(purchase));
    store.dispatch(paymentOpened(purchase.id));
    store.dispatch(orderAnswered(id));
    // The phone may end this app as soon as the payment app is in front.
    await persistor.flush();
    return purchase;
  } catch (error) {
    if (isDefinite(toFailure(error))) store.dispatch(orderAnswered(id));
    throw error;
  }
}

/** Stores the request before sending it. Placing an unanswered order again reuses its id. */
export async function placeOrder(name: BuyRequest, input: InputOf<BuyRequest>): Promise<Purchase> {
  requireConnection();
  const order = { name, input, id: await reserveRequestId(name, input), savedAt: Date.now() };
  store.dispatch(orderSaved(order));
  await persistor.flush();
  return sendOrder(order);
}

/** The id of the purchase that the driver was paying for when the app last ended, if any. */
export async function interruptedPurchase(): Promise<string | null> {
  const { unanswered, paying } = store.getState().purchases;
  if (!unanswered) return paying;
  // Its checkout never opened, so nothing was paid. Sent this late, it could only be a surprise.
  const lapsed = Date.now() - unanswered.savedAt > paymentPolicy.unpaidWindow;
  if (!lapsed && !paying) return (await sendOrder(unanswered, { isResumed: true })).id;
  store.dispatch(orderAnswered(unanswered.id));
  await releaseRequestId(unanswered.id);
  return paying;
}

/** Sends a request about one purchase, and remembers the answer if it is a guest's. */
export async function askAboutPurchase(
  name: 'purchase.get' | 'purchase.check' | 'purchase.abandon',
  purchaseId: string,
): Promise<Purchase> {
  const purchase = await send(name, { purchaseId });
  store.dispatch(purchaseSeen(purchase));
  return purchase;
}

export async function refreshGuestPurchases(): Promise<void> {
  for (const purchase of await send('purchase.ofGuest', {})) store.dispatch(purchaseSeen(purchase));
}
