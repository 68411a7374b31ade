import { Refusal } from '@urjapath/domain/errors';
import { ridePolicy } from '@urjapath/domain/policy';
import { ridePartBill } from '@urjapath/domain/rides';
import { sendAlert } from '../alerts/send';
import type { Handlers } from '../core/call';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { buy } from '../purchases/buy';
import type { Product } from '../purchases/product';
import { settle } from '../purchases/settle';
import { voidPurchase } from '../purchases/unpaid';
import { rideDebts } from './records';

export async function requireNoDebt(work: Work, userId: string): Promise<void> {
  const [debt] = await work.find(rideDebts, (all) =>
    all.where('userId', '==', userId).where('owed', '==', true).limit(1),
  );
  if (debt) throw new Refusal('ride_debt_owed', { amountPaise: debt.amountPaise });
}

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
      type: 'booking',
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
