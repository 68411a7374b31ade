import { Refusal } from '@urjapath/domain/errors';
import { emptyBill } from '@urjapath/domain/money';
import { isManagerFunded, type PayChoice } from '@urjapath/domain/pay-choice';
import { paymentPolicy } from '@urjapath/domain/policy';
import type { ProductName, Purchase, Resource } from '@urjapath/domain/purchases';
import type { Call } from '../core/call';
import type { Caller } from '../core/caller';
import { digest, newId, newReadableCode } from '../core/ids';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { openCheckout } from './checkout';
import { chooseFunder } from './funding';
import { requireAvailable, resolveShortage, tryHold } from './holds';
import { ownerOf, ownPurchase } from './owner';
import { markPaid } from './payments';
import { productOf } from './product';
import { recheck } from './recheck';
import { purchases } from './records';
import { voidPurchase } from './unpaid';
import { findUnpaid, indexUnpaid } from './unpaid-index';

/** What a product says about the thing being bought. */
export type Offer = Pick<
  Purchase,
  'product' | 'kind' | 'operatorId' | 'stationId' | 'title' | 'quote'
> &
  Partial<Pick<Purchase, 'vehicle' | 'serviceAt' | 'localTitle'>>;

/** Checks the request, stores the product's record under `purchaseId`, and names the price. */
type Quote = (work: Work, purchaseId: string) => Promise<Offer & { resources?: Resource[] }>;

interface BuyOptions {
  product: ProductName;
  /** Names what buyers compete for. By default, only one buyer's own orders queue. */
  lockKey?: string;
  /** Whether this order takes the place of an unpaid one of `product`. By default, of any. */
  replaces?(unpaid: Purchase, work: Work): boolean | Promise<boolean>;
  /**
   * Starts the reads that later steps repeat, so that they share the first round trip. It must not
   * write. A rejection is left to the step that needs the result.
   */
  prefetch?(work: Work, purchaseId: string): unknown[];
  /** Checks that also apply to a resumed order, which is not quoted again. */
  validate?(work: Work): unknown;
  /** How many unpaid orders of `product` a buyer may have. */
  maxUnpaid?: number;
}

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
    isUnheld: productOf(work.server, offer).inventory !== undefined,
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

/** Cancels those of `unpaid` that a new order replaces, and returns them. */
async function replaceUnpaid(work: Work, unpaid: Purchase[], { replaces }: BuyOptions) {
  const replaced: Purchase[] = [];
  for (const purchase of unpaid) {
    if (replaces && !(await replaces(purchase, work))) continue;
    await voidPurchase(work, purchase.id, 'cancelled', 'replaced');
    replaced.push(purchase);
  }
  return replaced;
}

/**
 * The way into the purchase path, and the whole of a buying request's handler. The same `request`
 * resumes the buyer's unpaid order, and another replaces it. Both keep the first deadline. The
 * result carries the checkout's address.
 */
export async function buy(
  call: Call,
  request: { pay: PayChoice },
  quote: Quote,
  options: BuyOptions,
): Promise<Purchase> {
  const { server, caller } = call;
  const { pay, ...terms } = request;
  const { product, lockKey = digest(ownerOf(caller)), validate, maxUnpaid = Infinity } = options;
  const funder = chooseFunder(server, pay);
  const fingerprint = digest(terms);

  async function createOrder(work: Work, id: string, unpaid: Purchase[]): Promise<Purchase> {
    const replaced = await replaceUnpaid(work, unpaid, options);
    const { resources = [], ...offer } = await quote(work, id);
    const opened = openPurchase(work, caller, id, offer);
    const remaining = unpaid.filter((each) => !replaced.includes(each));
    replaced.push(...(await resolveShortage(work, opened, resources, remaining)));
    if (unpaid.length - replaced.length >= maxUnpaid) {
      throw new Refusal('too_many_unpaid', { count: maxUnpaid });
    }
    const dueAt = Math.min(...[opened, ...replaced].map((each) => each.dueAt ?? Infinity));
    const purchase = await work.patch(purchases, id, { fingerprint, dueAt });
    if (!isManagerFunded(pay)) {
      await tryHold(work, purchase, resources, dueAt - paymentPolicy.unpaidWindow);
    }
    await indexUnpaid(work, purchase);
    return work.need(purchases, id);
  }

  let resumed: Purchase | undefined;
  let funded: Purchase | undefined;
  const purchaseId = await call.commit(async (work) => {
    const newPurchaseId = newId();
    const [unpaid] = await Promise.all([
      findUnpaid(work, ownerOf(caller), product),
      Promise.allSettled(options.prefetch?.(work, newPurchaseId) ?? []),
    ]);
    await validate?.(work);
    resumed = unpaid.find((each) => each.fingerprint === fingerprint);
    if (resumed) await requireAvailable(work, resumed);
    const purchase = resumed ?? (await createOrder(work, newPurchaseId, unpaid));
    if (purchase.quote.totalPaise > 0) funded = await funder.fund(work, purchase);
    else await markPaid(work, purchase);
    return purchase.id;
  }, funder.lockKey ?? lockKey);

  // A repeated request rolls `funded` back, and returns the id of the first purchase.
  if (funded?.id !== purchaseId || resumed) {
    // An earlier attempt may have paid with its webhook lost. Then no second checkout opens.
    if (resumed) await recheck(server, resumed);
    funded = await readPurchase(server, purchaseId);
  }
  return openCheckout(server, funded, pay);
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
    if (purchase.state !== 'unpaid') return;
    await requireAvailable(work, purchase);
    await funder.fund(work, purchase);
  }, purchaseId);
  return openCheckout(call.server, await readPurchase(call.server, purchaseId), pay);
}
