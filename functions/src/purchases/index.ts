import { paymentPolicy } from '@urjapath/domain/policy';
import type { purchaseRequests } from '@urjapath/domain/requests';
import type { Call, Handlers } from '../core/call';
import { readAll } from '../core/collection';
import type { Feature } from '../core/feature';
import { adoptGuest } from './adopt';
import { payAgain } from './buy';
import { ownedBy, ownPurchase } from './owner';
import { paymentPolls } from './payments';
import { recheck } from './recheck';
import { purchases } from './records';
import { followRefund } from './refunds';
import { unpaidExpiry, voidPurchase } from './unpaid';

async function get({ server, caller }: Call, { purchaseId }: { purchaseId: string }) {
  return ownedBy(caller, await purchases.read(server.db, purchaseId));
}

async function check(call: Call, input: { purchaseId: string }) {
  return recheck(call.server, await get(call, input));
}

const handlers: Handlers<keyof typeof purchaseRequests> = {
  'purchase.providers': async ({ server }, { method }) =>
    server.paymentProviders
      .filter((provider) => !method || provider.methods.includes(method))
      .map(({ id, name, methods, requiredCustomerFields }) => ({
        id,
        name,
        methods,
        requiredCustomerFields,
      })),

  'purchase.get': get,

  async 'purchase.ofGuest'({ server, caller }) {
    if (!caller.guestKey) return [];
    const ofGuest = purchases.in(server.db).where('guestKey', '==', caller.guestKey);
    return readAll(ofGuest.orderBy('createdAt', 'desc').limit(paymentPolicy.guestHistoryLength));
  },

  'purchase.check': check,

  async 'purchase.pay'(call, input) {
    await check(call, input);
    return payAgain(call, input.purchaseId, input.pay);
  },

  async 'purchase.abandon'(call, input) {
    await call.commit(async (work) => {
      const { id, state } = await ownPurchase(work, call.caller, input.purchaseId);
      if (state === 'unpaid') await voidPurchase(work, id, 'cancelled');
    }, input.purchaseId);
    return check(call, input);
  },

  'purchase.adopt': adoptGuest,
};

export const purchasing: Feature = {
  handlers,
  deadlines: [unpaidExpiry, paymentPolls],
  tasks: [followRefund],
};
