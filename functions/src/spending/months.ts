import type { StoredInvoice } from '@urjapath/domain/invoices';
import {
  getSpendingVehicle,
  monthOf,
  spendingOf,
  type MonthSpending,
} from '@urjapath/domain/spending';
import { FieldValue } from 'firebase-admin/firestore';
import { collection } from '../core/collection';
import type { Work } from '../core/work';

/** No vehicle's id can be this. */
const NO_VEHICLE = '-';

export const getSpendingMonths = (userId: string) =>
  collection<MonthSpending>(`users/${userId}/months`);

function addSpending(work: Work, invoice: StoredInvoice, sign: 1 | -1): void {
  const { userId, issuedAt } = invoice;
  const vehicle = getSpendingVehicle(invoice);
  const { spentPaise, gstPaise, energyWh, orders } = spendingOf(invoice);
  if (!userId || spentPaise === 0) return;
  work.merge(getSpendingMonths(userId), monthOf(issuedAt), {
    vehicles: {
      [vehicle?.id ?? NO_VEHICLE]: {
        vehicle,
        spentPaise: FieldValue.increment(sign * spentPaise),
        gstPaise: FieldValue.increment(sign * gstPaise),
        energyWh: FieldValue.increment(sign * energyWh),
        orders: FieldValue.increment(sign * orders),
      },
    },
  });
}

/** Call once when an invoice or note is issued, and again if a driver adopts it from a guest. */
export function recordSpending(work: Work, invoice: StoredInvoice): void {
  addSpending(work, invoice, 1);
}

/** Takes two versions of one invoice, and moves its amounts to the vehicle of the second. */
export function moveSpending(work: Work, before: StoredInvoice, after: StoredInvoice): void {
  addSpending(work, before, -1);
  addSpending(work, after, 1);
}
