import { compareCdr } from '../../books/differences';
import { networkCdrs, type StoredCdr } from '../../networks/cdrs';
import type { MigrationStep } from '../step';

/** Format 1 stored CDRs without comparing their `total_cost` with our bill. */
export const compareStoredCdrs: MigrationStep<StoredCdr> = {
  id: 'compare-cdrs',
  collection: networkCdrs,
  migrate: compareCdr,
};
