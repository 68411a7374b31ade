import { addMonths, monthStart } from '@urjapath/domain/spending';
import { invoicePolicy } from '@urjapath/domain/policy';
import type { invoiceRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { readPage } from '../core/paging';
import { ownedBy } from '../purchases/owner';
import { purchases } from '../purchases/records';
import { managesPurchase } from '../roster/access';
import { assignVehicle } from './assign-vehicle';
import { adoptInvoices, issueInvoice, issueNote } from './issue';
import { lateInvoicing } from './missing-gstin';
import { invoiceNumbering, invoicesOf, withNumbers } from './numbering';
import { billingDetails, invoices } from './records';
import { sellerHandlers } from './seller-requests';

const handlers: Handlers<keyof typeof invoiceRequests> = {
  'billing.get': async ({ server, caller }) => ({
    details: (await billingDetails.read(server.db, caller.userId))?.details ?? null,
  }),

  'billing.save': ({ caller: { userId }, commit }, { details }) =>
    commit(async (work) => {
      if (details) work.put(billingDetails, { id: userId, userId, details });
      else work.remove(billingDetails, userId);
      return null;
    }),

  async 'invoice.ofPurchase'({ server, caller }, { purchaseId }) {
    const purchase = await purchases.read(server.db, purchaseId);
    if (!(await managesPurchase(server, caller.userId, purchase))) ownedBy(caller, purchase);
    return invoicesOf(server, purchaseId);
  },

  'invoice.assignVehicle': assignVehicle,

  async 'invoice.ofMonth'({ server, caller }, { month, after }) {
    const dated = invoices
      .in(server.db)
      .where('userId', '==', caller.userId)
      .where('issuedAt', '>=', monthStart(month))
      .where('issuedAt', '<', monthStart(addMonths(month, 1)));
    const page = await readPage(dated, 'issuedAt', 'asc', after, invoicePolicy.rowsPerPage);
    return { ...page, items: await withNumbers(server, page.items) };
  },
};

export const invoicing: Feature = {
  handlers: { ...handlers, ...sellerHandlers },
  jobs: [lateInvoicing],
  deadlines: [invoiceNumbering],
  listeners: [issueInvoice, issueNote, adoptInvoices],
};
