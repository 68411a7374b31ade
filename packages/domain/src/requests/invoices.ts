import { z } from 'zod';
import { typedBilling, type BillingDetails, type Invoice } from '../invoices';
import { id } from '../schemas';
import type { MonthSpending } from '../spending';
import { paged, type Page } from './paging';
import { purchaseInput, returns, type RequestTable } from './spec';

const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const invoiceRequests = {
  'billing.get': {
    who: 'driver',
    input: z.object({}),
    result: returns<{ details: BillingDetails | null }>(),
  },
  /** For invoices from now on. Null removes them. */
  'billing.save': {
    who: 'driver',
    input: z.object({ details: typedBilling.nullable() }),
    result: returns<null>(),
  },
  /** A purchase's invoice and then its notes. Empty until it is settled, and if it was free. */
  'invoice.ofPurchase': {
    who: 'buyer',
    input: purchaseInput,
    result: returns<Invoice[]>(),
  },
  /** Counts a past order under one of the driver's vehicles. */
  'invoice.assignVehicle': {
    who: 'driver',
    input: purchaseInput.extend({ vehicleId: id }),
    result: returns<null>(),
  },
  /** The invoices and notes dated in a month, oldest first. */
  'invoice.ofMonth': {
    who: 'driver',
    input: paged.extend({ month }),
    result: returns<Page<Invoice>>(),
  },
} as const satisfies RequestTable;

export const spendingRequests = {
  /** The months of one chart, oldest first. */
  'fleet.months': {
    who: 'driver',
    input: z.object({ until: month }),
    result: returns<MonthSpending[]>(),
  },
} as const satisfies RequestTable;
