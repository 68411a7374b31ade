import { Refusal } from '@urjapath/domain/errors';
import { emptyBill } from '@urjapath/domain/money';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { Purchase } from '@urjapath/domain/purchases';
import type { PayChoice } from '@urjapath/domain/requests';
import type { Call } from '../core/call';
import type { Caller } from '../core/caller';
import { newId, newReadableCode } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { openCheckout } from './checkout';
import { chooseFunder } from './funding';
import { ownerOf, ownPurchase } from './owner';
import { markPaid } from './payments';
import { purchases } from './records';

/** What a product says about the thing being bought. */
export type Offer = Pick<
  Purchase,
  'product' | 'kind' | 'operatorId' | 'stationId' | 'title' | 'quote'
> &
  Partial<Pick<Purchase, 'vehicle' | 'serviceAt' | 'localTitle'>>;

function openPurchase(work: Work, caller: Caller, id: string, { vehicle, ...offer }: Offer) {
  return work.create(purchases, {
    id,
    reference: newReadableCode(10),
    ...ownerOf(caller),
    vehicle: vehicle ? { id: vehicle.id, label: vehicle.label, plate: vehicle.plate } : null,
    serviceAt: work.now,
    ...offer,
    status: 'pending_payment',
    group: 'upcoming',
    timeline: offer.quote.totalPaise > 0 ? [{ status: 'pending_payment', at: work.now }] : [],
    hasSession: false,
    state: 'unpaid',
    bill: null,
    paidPaise: 0,
    keptPaise: 0,
    refundedPaise: 0,
    lossPaise: 0,
    payment: null,
    paymentIds: [],
    refunds: [],
    createdAt: work.now,
    paidAt: null,
    closedAt: null,
    dueAt: work.now + paymentPolicy.unpaidWindow,
  });
}

async function readPurchase({ db }: Server, id: string): Promise<Purchase> {
  const purchase = await purchases.read(db, id);
  if (!purchase) throw new Refusal('not_found');
  return purchase;
}

/**
 * The way into the purchase path, and the whole of a buying request's handler. `quote` checks the
 * request, holds what is bought, stores the product's record under `purchaseId`, and names the
 * price. `turn` names what buyers compete for. The result carries the checkout's address.
 */
export async function buy(
  call: Call,
  pay: PayChoice,
  quote: (work: Work, purchaseId: string) => Promise<Offer>,
  turn?: string,
): Promise<Purchase> {
  const funder = chooseFunder(call.server, pay);
  let unpaid: Purchase | undefined;
  const purchaseId = await call.commit(async (work) => {
    const id = newId();
    const purchase = openPurchase(work, call.caller, id, await quote(work, id));
    if (purchase.quote.totalPaise > 0) unpaid = await funder.fund(work, purchase);
    else await markPaid(work, purchase);
    return id;
  }, turn);
  // A repeated request rolls `unpaid` back, and returns the id of the first purchase.
  const purchase = unpaid?.id === purchaseId ? unpaid : await readPurchase(call.server, purchaseId);
  return openCheckout(call.server, purchase, pay);
}

/** Like `buy`, for something that is always free and so needs no provider. */
export function orderFree(
  call: Call,
  describe: (work: Work, purchaseId: string) => Promise<Omit<Offer, 'quote'>>,
): Promise<{ purchaseId: string }> {
  return call.commit(async (work) => {
    const id = newId();
    const offer = { ...(await describe(work, id)), quote: emptyBill };
    await markPaid(work, openPurchase(work, call.caller, id, offer));
    return { purchaseId: id };
  });
}

/** Opens another attempt, unless the purchase is paid or this provider's checkout is unused. */
export async function payAgain(call: Call, purchaseId: string, pay: PayChoice): Promise<Purchase> {
  const funder = chooseFunder(call.server, pay);
  await call.commit(async (work) => {
    const purchase = await ownPurchase(work, call.caller, purchaseId);
    if (purchase.state === 'void') throw new Refusal('purchase_expired');
    if (purchase.state === 'unpaid') await funder.fund(work, purchase);
  }, purchaseId);
  return openCheckout(call.server, await readPurchase(call.server, purchaseId), pay);
}
