import { addMonths } from '@urjapath/domain/spending';
import { invoicePolicy } from '@urjapath/domain/policy';
import type { spendingRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { getSpendingMonths } from './months';

const handlers: Handlers<keyof typeof spendingRequests> = {
  'fleet.months'({ server, caller }, { until }) {
    const length = invoicePolicy.monthsInChart;
    return Promise.all(
      Array.from({ length }, async (_, index) => {
        const id = addMonths(until, index + 1 - length);
        const month = await getSpendingMonths(caller.userId).read(server.db, id);
        // A vehicle whose orders have all been moved to another is left with a row of zeros.
        const rows = Object.entries(month?.vehicles ?? {}).filter(
          ([, { orders, spentPaise }]) => orders !== 0 || spentPaise !== 0,
        );
        return { id, vehicles: Object.fromEntries(rows) };
      }),
    );
  },
};

export const spending: Feature = { handlers };
