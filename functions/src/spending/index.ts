import { addMonths } from '@urjapath/domain/spending';
import { invoicePolicy } from '@urjapath/domain/policy';
import type { spendingRequests } from '@urjapath/domain/requests';
import type { Handlers } from '../core/call';
import type { Feature } from '../core/feature';
import { monthsOf } from './months';

const handlers: Handlers<keyof typeof spendingRequests> = {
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

export const spending: Feature = { handlers };
