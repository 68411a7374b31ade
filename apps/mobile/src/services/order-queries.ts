import { accountPolicy } from '@urjapath/domain/policy';
import type { QuerySpec } from './query-spec';

/** Each has an index in firestore.indexes.json. */
const lists = {
  upcoming: { filter: ['group', '==', 'upcoming'], order: ['serviceAt', 'asc'] },
  on_delivery: { filter: ['group', '==', 'on_delivery'], order: ['serviceAt', 'desc'] },
  past: { filter: ['group', '==', 'past'], order: ['serviceAt', 'desc'] },
  sessions: { filter: ['hasSession', '==', true], order: ['serviceAt', 'desc'] },
  payments: { filter: ['paidAt', '>', 0], order: ['paidAt', 'desc'] },
} as const;

export type OrderListName = keyof typeof lists;

/** The first page of one of a driver's lists. */
export function ordersQuery(userId: string, list: OrderListName): Required<QuerySpec> {
  const { filter, order } = lists[list];
  return {
    path: 'purchases',
    where: [['userId', '==', userId], filter],
    orderBy: [order],
    limit: accountPolicy.ordersPerPage,
  };
}
