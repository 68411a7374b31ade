import type { StoredInvoice } from '@urjapath/domain/invoices';
import { invoices } from '../../invoices/records';
import type { MigrationStep } from '../step';

/** Puts the invoices of accounts that earlier releases erased under the retention job. */
export const markErasedInvoices: MigrationStep<StoredInvoice> = {
  id: 'erased-invoices',
  collection: invoices,
  migrate(work, invoice) {
    const { userId, fleetId, buyer, vehicle, assignedVehicle, awaitsRedaction } = invoice;
    if (userId || fleetId || awaitsRedaction !== undefined) return;
    // A guest's invoice has no owner either, but it holds nothing personal.
    if (!buyer && !vehicle && !assignedVehicle) return;
    work.put(invoices, { ...invoice, assignedVehicle: null, awaitsRedaction: true });
  },
};
