import { addMonths, monthOf, spendingOf, type MonthSpending } from '@urjapath/domain/fleet';
import { invoicePolicy } from '@urjapath/domain/policy';
import type { fleetRequests } from '@urjapath/domain/requests';
import { FieldValue } from 'firebase-admin/firestore';
import type { Handlers } from '../core/call';
import { collection } from '../core/collection';
import type { Feature } from '../core/feature';
import { invoiceFiled } from '../invoices/records';

/** No vehicle's id can be this. */
const NO_VEHICLE = '-';

const monthsOf = (userId: string) => collection<MonthSpending>(`users/${userId}/months`);

const addToMonth = invoiceFiled.listen((work, invoice) => {
  const { userId, issuedAt, vehicle } = invoice;
  const { spentPaise, gstPaise, energyWh, orders } = spendingOf(invoice);
  if (spentPaise === 0) return;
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
});

const handlers: Handlers<keyof typeof fleetRequests> = {
  'fleet.months'({ server, caller }, { until }) {
    const length = invoicePolicy.monthsInChart;
    return Promise.all(
      Array.from({ length }, async (_, index) => {
        const id = addMonths(until, index + 1 - length);
        return (await monthsOf(caller.userId).read(server.db, id)) ?? { id, vehicles: {} };
      }),
    );
  },
};

export const fleetSpending: Feature = { handlers, listeners: [addToMonth] };
