import type { RewardEntry } from '../rewards';
import { paged, type Page } from './paging';
import { returns, type RequestTable } from './spec';

export const rewardRequests = {
  /** Newest first. The balance is the profile's `rewardPoints`. */
  'rewards.ledger': {
    who: 'driver',
    flag: 'rewards',
    input: paged,
    result: returns<Page<RewardEntry>>(),
  },
} as const satisfies RequestTable;
