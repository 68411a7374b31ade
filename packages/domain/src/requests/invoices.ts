import { z } from 'zod';
import { gstinStateCode, gstStates, parseGstin } from '../input';
import { typedBilling, type BillingDetails, type Invoice, type SellerInvoice } from '../invoices';
import { dateRangeSchema, monthSchema } from '../periods';
import { invoicePolicy } from '../policy';
import { id, text } from '../schemas';
import type { MonthSpending } from '../spending';
import { paged, type Page } from './paging';
import { purchaseInput, returns, type RequestTable } from './spec';
import { managers, reason } from './staff';

const stateCode = z.enum(Object.keys(gstStates));

/** The input of a list that an export reads in larger pages. */
export const exportable = paged.extend({
  pageSize: z.int().min(1).max(invoicePolicy.rowsPerPage).optional(),
});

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
  /** A purchase's invoice and then its notes. Empty until it is settled, and if it kept nothing. */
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
    input: paged.extend({ month: monthSchema }),
    result: returns<Page<Invoice>>(),
  },
} as const satisfies RequestTable;

export const sellerRequests = {
  /** Adds or replaces the operator's registration in the GSTIN's state. */
  'staff.gstin.save': {
    who: managers,
    input: z.object({
      operatorId: id,
      gstin: z
        .string()
        .transform(parseGstin)
        .pipe(z.string().refine((gstin) => gstinStateCode(gstin) in gstStates)),
      address: text(300),
      reason,
    }),
    result: returns<null>(),
  },
  'staff.gstin.remove': {
    who: managers,
    input: z.object({ operatorId: id, stateCode, reason }),
    result: returns<null>(),
  },
  /** Overrides the state that is inferred from a station's address and position. Null restores it. */
  'staff.gstin.setStationState': {
    who: managers,
    input: z.object({ stationId: id, stateCode: stateCode.nullable(), reason }),
    result: returns<null>(),
  },
  /** The invoice register, oldest first. */
  'staff.invoice.list': {
    who: managers,
    input: exportable.extend({ operatorId: id.optional(), range: dateRangeSchema }),
    result: returns<Page<SellerInvoice>>(),
  },
} as const satisfies RequestTable;

export const spendingRequests = {
  /** The months of one chart, oldest first. */
  'fleet.months': {
    who: 'driver',
    input: z.object({ until: monthSchema }),
    result: returns<MonthSpending[]>(),
  },
} as const satisfies RequestTable;
