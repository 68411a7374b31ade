import type { StoredInvoice } from '@urjapath/domain/invoices';
import { monthOf, spendingOf, type MonthSpending } from '@urjapath/domain/spending';
import { FieldValue } from 'firebase-admin/firestore';
import { collection } from '../core/collection';
import type { Work } from '../core/work';

/** No vehicle's id can be this. */
const NO_VEHICLE = '-';

export const monthsOf = (userId: string) => collection<MonthSpending>(`users/${userId}/months`);

/** Call once when an invoice or note is issued, and again if a driver adopts it from a guest. */
export function recordSpending(work: Work, invoice: StoredInvoice): void {
  const { userId, issuedAt, vehicle } = invoice;
  const { spentPaise, gstPaise, energyWh, orders } = spendingOf(invoice);
  if (!userId || spentPaise === 0) return;
  work.merge(monthsOf(userId), monthOf(issuedAt), {
    vehicles: {
      [vehicle?.id ?? NO_VEHICLE]: {
        vehicle,
        spentPaise: FieldValue.increment(spentPaise),
        gstPaise: FieldValue.increment(gstPaise),
        energyWh: FieldValue.increment(energyWh),
        orders: FieldValue.increment(orders),
      },
    },
  });
}
