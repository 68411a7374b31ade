import type { Feature } from '../core/feature';
import { cdrStored } from '../networks/reports';
import { compareCdr, differenceHandlers } from './differences';
import { payoutHandlers } from './payouts';
import { platformBooksHandlers } from './platform';
import { ledgerPosting } from './posting';
import { statementHandlers } from './statements';

export const bookkeeping: Feature = {
  handlers: {
    ...statementHandlers,
    ...payoutHandlers,
    ...differenceHandlers,
    ...platformBooksHandlers,
  },
  listeners: [cdrStored.listen(compareCdr)],
  jobs: [ledgerPosting],
};
