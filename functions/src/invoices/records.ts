import type { BillingDetails, StoredInvoice } from '@urjapath/domain/invoices';
import { collection } from '../core/collection';

export const invoices = collection<StoredInvoice>('invoices');

/** The last number issued in each series. */
export const invoiceSeries = collection<{ id: string; last: number }>('invoiceSeries');

/** Under the driver's id. */
export const billingDetails = collection<{ id: string; userId: string; details: BillingDetails }>(
  'billingDetails',
);
