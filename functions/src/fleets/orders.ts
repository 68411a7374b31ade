import { Refusal } from '@urjapath/domain/errors';
import { getMonthRange, getRangeBounds } from '@urjapath/domain/periods';
import { invoicePolicy } from '@urjapath/domain/policy';
import { sendAlert } from '../alerts/send';
import type { Handlers } from '../core/call';
import { readPage } from '../core/paging';
import type { Work } from '../core/work';
import { withNumbers } from '../invoices/numbering';
import { invoices } from '../invoices/records';
import { openCheckout } from '../purchases/checkout';
import { openAttempt } from '../purchases/funding';
import { requireAvailable } from '../purchases/holds';
import { chosenProvider } from '../purchases/providers';
import { purchases } from '../purchases/records';
import { unpaidExpiry, voidPurchase } from '../purchases/unpaid';
import { getMembership, requireManager } from '../roster/access';
import { getMembershipId, memberships } from '../roster/records';

/** An order of a fleet that `userId` manages, expired first if its time to pay has run out. */
async function getManagedOrder(work: Work, userId: string, purchaseId: string) {
  const { funding } = await work.need(purchases, purchaseId);
  if (!funding) throw new Refusal('not_found');
  requireManager(await getMembership(work, funding.fleetId, userId));
  return { ...(await unpaidExpiry.current(work, purchaseId)), funding };
}

export const orderHandlers: Handlers<`fleet.${'payOrder' | 'declineOrder' | 'reviewOrder' | 'invoices'}`> =
  {
    async 'fleet.payOrder'({ server, caller, commit }, { purchaseId, pay }) {
      const provider = chosenProvider(server, pay);
      await commit(async (work) => {
        const order = await getManagedOrder(work, caller.userId, purchaseId);
        if (order.state === 'void') throw new Refusal('purchase_expired');
        if (order.state !== 'unpaid') return;
        await requireAvailable(work, order);
        await openAttempt(work, order, provider, caller.userId);
      }, purchaseId);
      const purchase = await purchases.read(server.db, purchaseId);
      // The driver may have chosen to pay for it since, which makes it private.
      if (!purchase?.funding) throw new Refusal('not_found');
      return openCheckout(server, purchase, pay);
    },

    'fleet.declineOrder': ({ caller, commit }, { purchaseId }) =>
      commit(async (work) => {
        const { state, userId, title } = await getManagedOrder(work, caller.userId, purchaseId);
        if (state === 'void') return null;
        if (state !== 'unpaid') throw new Refusal('wrong_state', { state });
        await voidPurchase(work, purchaseId, 'cancelled');
        await sendAlert(work, userId, {
          type: 'booking',
          code: 'fleet_payment_declined',
          values: { title },
        });
        return null;
      }, purchaseId),

    'fleet.reviewOrder': ({ caller, commit }, { purchaseId }) =>
      commit(async (work) => {
        const { funding } = await getManagedOrder(work, caller.userId, purchaseId);
        await work.patch(purchases, purchaseId, { funding: { ...funding, isFlagged: false } });
        return null;
      }, purchaseId),

    async 'fleet.invoices'({ server, caller }, { fleetId, month, after }) {
      requireManager(await memberships.read(server.db, getMembershipId(fleetId, caller.userId)));
      const { startAt, endAt } = getRangeBounds(getMonthRange(month));
      const query = invoices
        .in(server.db)
        .where('fleetId', '==', fleetId)
        .where('issuedAt', '>=', startAt)
        .where('issuedAt', '<', endAt);
      const page = await readPage(query, 'issuedAt', 'asc', after, invoicePolicy.rowsPerPage);
      return { ...page, items: await withNumbers(server, page.items) };
    },
  };
