import { Refusal } from '@urjapath/domain/errors';
import type { Fleet } from '@urjapath/domain/fleets';
import { flatBill, type Paise } from '@urjapath/domain/money';
import { fleetPolicy } from '@urjapath/domain/policy';
import { FLEET_RECEIVABLES, isSale } from '@urjapath/domain/purchases';
import { monthOf } from '@urjapath/domain/spending';
import type { Handlers } from '../core/call';
import { spend } from '../core/limits';
import type { Work } from '../core/work';
import { buy, type Offer } from '../purchases/buy';
import type { Product } from '../purchases/product';
import { purchaseCredited } from '../purchases/records';
import { settle } from '../purchases/settle';
import { getMembership, requireManager } from '../roster/access';
import { fleetPayments, fleets } from './records';

const createBalanceBill = (amountPaise: Paise) => flatBill('fleet_balance', amountPaise, 0);

/** Lowers what the fleet owes. `amountPaise` is negative for money that went back to it. */
export async function applyPayment(
  work: Work,
  fleetId: string,
  amountPaise: Paise,
): Promise<Fleet> {
  const { owedPaise, months } = await work.need(fleets, fleetId);
  const month = monthOf(work.now);
  const paidPaise = (months[month]?.paidPaise ?? 0) + amountPaise;
  return work.patch(fleets, fleetId, {
    owedPaise: owedPaise - amountPaise,
    months: { ...months, [month]: { ...months[month], paidPaise } },
  });
}

export const repayBalance: Handlers['fleet.repay'] = (call, input) => {
  const { userId } = call.caller;
  const { fleetId, amountPaise } = input;

  async function validate(work: Work): Promise<void> {
    requireManager(await getMembership(work, fleetId, userId));
    const { owedPaise } = await work.need(fleets, fleetId);
    if (amountPaise > owedPaise) {
      throw new Refusal('fleet_overpayment', { maxPaise: Math.max(0, owedPaise) });
    }
  }

  async function quote(work: Work, id: string): Promise<Offer> {
    await spend(work, `repayments ${userId}`, fleetPolicy.repaymentsPerUser);
    const { billing } = await work.need(fleets, fleetId);
    const method = 'provider';
    work.create(fleetPayments, {
      id,
      fleetId,
      method,
      amountPaise: 0,
      reference: '',
      at: work.now,
    });
    return {
      product: 'fleet_payment',
      kind: 'fleet_payment',
      operatorId: FLEET_RECEIVABLES,
      stationId: null,
      title: billing.name,
      quote: createBalanceBill(amountPaise),
    };
  }

  return buy(call, input, quote, { product: 'fleet_payment', lockKey: fleetId, validate });
};

export const fleetRepayment: Product = {
  async deliver(work, { id, quote }) {
    const { fleetId } = await work.need(fleetPayments, id);
    const { owedPaise } = await work.need(fleets, fleetId);
    // Another payment may have landed first. A fleet never pays ahead, so the rest is refunded.
    const bill = createBalanceBill(Math.min(quote.totalPaise, Math.max(0, owedPaise)));
    await settle(work, id, { bill, status: 'completed', reason: 'unused' });
  },

  release: async (work, { id }) => work.remove(fleetPayments, id),

  async onSettled(work, { id, reference, keptPaise: amountPaise }) {
    const payment = await work.patch(fleetPayments, id, { amountPaise, reference, at: work.now });
    await applyPayment(work, payment.fleetId, amountPaise);
  },

  deadlines: [],
};

export const reverseRepayment = purchaseCredited.listen(async (work, { purchase, refund }) => {
  if (isSale(purchase)) return;
  const payment = await work.patch(fleetPayments, purchase.id, { amountPaise: purchase.keptPaise });
  await applyPayment(work, payment.fleetId, -refund.amountPaise);
});
