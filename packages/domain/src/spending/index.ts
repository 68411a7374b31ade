import { isNote, taxesOf, type StoredInvoice } from '../invoices';
import type { Paise } from '../money';
import { invoicePolicy } from '../policy';
import type { Purchase } from '../purchases';
import { istClock, istMidnight, type Instant } from '../time';

export interface Spending {
  spentPaise: Paise;
  /** Only GST that a tax invoice shows, since no other can be claimed. */
  gstPaise: Paise;
  energyWh: number;
  orders: number;
}

interface VehicleSpending extends Spending {
  /** As its latest order named it. Null gathers the orders that name none. */
  vehicle: StoredInvoice['vehicle'];
}

/** `users/{userId}/months/{YYYY-MM}`: the sum of the invoices and notes dated in that month. */
export interface MonthSpending {
  id: string;
  vehicles: Record<string, VehicleSpending>;
}

/** The month in India, as YYYY-MM. */
export function monthOf(at: Instant): string {
  return istClock(at).format('YYYY-MM');
}

export function monthStart(month: string): Instant {
  return istMidnight(`${month}-01`);
}

export function addMonths(month: string, count: number): string {
  return istClock(monthStart(month)).add(count, 'month').format('YYYY-MM');
}

/** Returns the last month of the chart page that contains `month`. Page 1 ends at `currentMonth`. */
export function getChartEndMonth(month: string, currentMonth: string): string {
  let endMonth = currentMonth;
  while (month <= addMonths(endMonth, -invoicePolicy.monthsInChart)) {
    endMonth = addMonths(endMonth, -invoicePolicy.monthsInChart);
  }
  return endMonth;
}

/** Returns `amount`, negated if `invoice` is a credit or refund note. */
export function getSignedAmount(invoice: StoredInvoice, amount: number): number {
  return isNote(invoice) ? 0 - amount : amount;
}

/** What one invoice or note adds to its month. */
export function spendingOf(invoice: StoredInvoice): Spending {
  const gstPaise = taxesOf(invoice).reduce((sum, tax) => sum + tax.amountPaise, 0);
  const isRefund = invoice.form === 'credit_note' || invoice.form === 'refund_note';
  return {
    spentPaise: getSignedAmount(invoice, invoice.bill.totalPaise),
    gstPaise: getSignedAmount(invoice, gstPaise),
    energyWh: getSignedAmount(invoice, invoice.energyWh),
    orders: isRefund ? 0 : getSignedAmount(invoice, 1),
  };
}

/** The vehicle under which an invoice or note counts. */
export function getSpendingVehicle(invoice: StoredInvoice): StoredInvoice['vehicle'] {
  return invoice.assignedVehicle ?? invoice.vehicle;
}

const vehicleProducts: Purchase['product'][] = ['charge', 'booking', 'mobility'];

export function canAssignVehicle({ product, state, keptPaise, funding }: Purchase): boolean {
  return vehicleProducts.includes(product) && state === 'settled' && keptPaise > 0 && !funding;
}

export function monthTotal({ vehicles }: MonthSpending): Spending {
  const sum = (field: keyof Spending) =>
    Object.values(vehicles).reduce((total, spending) => total + spending[field], 0);
  return {
    spentPaise: sum('spentPaise'),
    gstPaise: sum('gstPaise'),
    energyWh: sum('energyWh'),
    orders: sum('orders'),
  };
}
