import { Refusal } from '@urjapath/domain/errors';
import { formatRupees, type Paise } from '@urjapath/domain/money';
import { ridePolicy } from '@urjapath/domain/policy';
import { ridePartBill, type RideDebt } from '@urjapath/domain/rides';
import type { Query } from 'firebase-admin/firestore';
import { requireManaged, scopeQuery } from '../access/scope';
import { sendAlert } from '../alerts/send';
import { raiseAttention } from '../core/attention';
import type { Handlers } from '../core/call';
import { spend } from '../core/limits';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { buy } from '../purchases/buy';
import { post } from '../purchases/ledger';
import type { Product } from '../purchases/product';
import { purchases } from '../purchases/records';
import { refundMore, settle } from '../purchases/settle';
import { voidPurchase } from '../purchases/unpaid';
import { rideDebts } from './records';

/** A debt blocks the next ride, so a rider has at most one. */
export function filterOwedBy(debts: Query<RideDebt, RideDebt>, userId: string) {
  return debts.where('userId', '==', userId).where('owed', '==', true).limit(1);
}

export async function requireNoDebt(work: Work, userId: string): Promise<void> {
  const [debt] = await work.find(rideDebts, (all) => filterOwedBy(all, userId));
  if (debt) throw new Refusal('ride_debt_owed', { amountPaise: debt.amountPaise });
}

/** Records the reduction as the ride's loss. A remainder too small to pay is dropped with it. */
async function reduceDebt(work: Work, debt: RideDebt, reductionPaise: Paise): Promise<void> {
  // An open purchase quotes the old amount.
  if (debt.purchaseId) await voidPurchase(work, debt.purchaseId, 'cancelled');
  const remainderPaise = debt.amountPaise - reductionPaise;
  const owed = remainderPaise >= ridePolicy.minDebtPaise;
  const amountPaise = owed ? remainderPaise : 0;
  const waivedPaise = debt.amountPaise - amountPaise;
  work.put(rideDebts, { ...debt, amountPaise, owed, purchaseId: null });
  await post(work, debt.id, 'loss', waivedPaise);
  await sendAlert(work, debt.userId, {
    type: 'session',
    code: owed ? 'ride_debt_reduced' : 'ride_debt_waived',
    values: { waivedPaise, debtPaise: amountPaise },
    purchaseId: debt.id,
  });
}

/** A support refund. On a ride that left a debt, only what exceeds the debt is paid out. */
export async function refundDebtFirst(work: Work, purchaseId: string, amountPaise: Paise) {
  const debt = await work.get(rideDebts, purchaseId);
  if (!debt?.owed) return refundMore(work, purchaseId, amountPaise, 'support');

  const { keptPaise } = await work.need(purchases, purchaseId);
  const range = { minPaise: ridePolicy.minDebtPaise, maxPaise: debt.amountPaise + keptPaise };
  if (amountPaise < range.minPaise || amountPaise > range.maxPaise) {
    throw new Refusal('refund_out_of_range', range);
  }
  await reduceDebt(work, debt, amountPaise);
  const excessPaise = amountPaise - debt.amountPaise;
  if (excessPaise <= 0) return work.need(purchases, purchaseId);
  return refundMore(work, purchaseId, Math.max(excessPaise, range.minPaise), 'support');
}

/** Writes off the debt of an account that is being erased, and tells the operator. */
export async function writeOffDebt(work: Work, userId: string): Promise<void> {
  const [debt] = await work.find(rideDebts, (all) => filterOwedBy(all, userId));
  if (!debt) return;
  const { id, operatorId, hubName, amountPaise } = debt;
  await reduceDebt(work, { ...debt, userId: null }, amountPaise);
  const detail = `${hubName}, ${formatRupees(amountPaise)}`;
  raiseAttention(work, 'debt_written_off', id, { purchaseId: id, operatorId, detail });
}

export const listDebts: Handlers['staff.ride.listDebts'] = async ({ server, caller }, input) => {
  const visible = scopeQuery(rideDebts.in(server.db), caller, input.operatorId);
  const page = await readPage(visible.where('owed', '==', true), 'createdAt', 'desc', input.after);
  const rows = page.items.map(async ({ id, hubName, amountPaise, createdAt }) => {
    const reference = (await purchases.read(server.db, id))?.reference ?? id;
    return { id, reference, hubName, amountPaise, createdAt };
  });
  return { items: await Promise.all(rows), next: page.next };
};

export const waiveDebt: Handlers['staff.ride.waiveDebt'] = ({ caller, commit }, { purchaseId }) =>
  commit(async (work) => {
    const debt = requireManaged(caller, await work.get(rideDebts, purchaseId));
    if (!debt.owed) throw new Refusal('wrong_state');
    await reduceDebt(work, debt, debt.amountPaise);
    return null;
  }, purchaseId);

const debtsPaidBy = (work: Work, purchaseId: string) =>
  work.find(rideDebts, (all) => all.where('purchaseId', '==', purchaseId).limit(1));

export const payDebt: Handlers['ride.payDebt'] = (call, order) => {
  const { rideId } = order;

  async function quote(work: Work, purchaseId: string) {
    const debt = await work.need(rideDebts, rideId);
    if (debt.userId !== call.caller.userId) throw new Refusal('not_found');
    if (!debt.owed) throw new Refusal('ride_debt_paid');
    await spend(work, `ride debt ${rideId}`, ridePolicy.ridesPerDriver);
    // With one open purchase at a time, a debt cannot be collected twice.
    if (debt.purchaseId) await voidPurchase(work, debt.purchaseId, 'cancelled');
    work.put(rideDebts, { ...debt, purchaseId });
    return {
      product: 'ride_debt',
      kind: 'ride_debt',
      operatorId: debt.operatorId,
      stationId: debt.hubId,
      title: debt.hubName,
      quote: ridePartBill(debt.amountPaise),
    } as const;
  }

  return buy(call, order, quote, { product: 'ride_debt', lockKey: rideId });
};

export const rideOverrun: Product = {
  async deliver(work, { id, userId, quote: bill }) {
    for (const debt of await debtsPaidBy(work, id)) work.put(rideDebts, { ...debt, owed: false });
    await settle(work, id, { bill, status: 'completed', reason: 'unused' });
    await sendAlert(work, userId, {
      type: 'session',
      code: 'ride_debt_cleared',
      values: { debtPaise: bill.totalPaise },
      purchaseId: id,
    });
  },

  async release(work, { id }) {
    for (const debt of await debtsPaidBy(work, id)) {
      work.put(rideDebts, { ...debt, purchaseId: null });
    }
  },

  // `deliver` clears the debts before it settles.
  onSettled: () => Promise.resolve(),

  deadlines: [],
};
