import type { Purchase } from '@urjapath/domain/purchases';
import { isDue } from '../core/deadlines';
import type { Server } from '../core/server';
import { checkPayment } from './payments';
import { productOf } from './product';
import { payments, purchases, refunds } from './records';
import { checkRefund } from './refunds';
import { unpaidExpiry } from './unpaid';

/** Brings a purchase up to date now, without waiting for a webhook or the sweep. */
export async function recheck(server: Server, purchase: Purchase): Promise<Purchase> {
  const { db } = server;
  const { id, state, payment: latest } = purchase;
  const decided = latest?.status === 'succeeded' ? latest.id : null;

  // One at a time, since each step locks the purchase.
  for (const paymentId of purchase.paymentIds.filter((each) => each !== decided)) {
    const payment = await payments.read(db, paymentId);
    if (payment) await checkPayment(server, payment);
  }
  for (const started of purchase.refunds.filter(({ status }) => status === 'started')) {
    const refund = await refunds.read(db, started.id);
    // The outbox follows every refund, and reports a provider that keeps failing.
    if (refund?.accepted) await checkRefund(server, refund).catch(() => false);
  }
  if (isDue(purchase, server.clock.now())) await unpaidExpiry.advance(server, id);
  if (state === 'paid') {
    for (const deadline of productOf(server, purchase).deadlines)
      await deadline.advance(server, id);
  }
  return (await purchases.read(db, id)) ?? purchase;
}
