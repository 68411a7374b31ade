import { getRetentionCutoff } from '@urjapath/domain/privacy';
import { DAY } from '@urjapath/domain/time';
import type { Job } from '../core/server';
import { invoices } from '../invoices/records';
import { clearRecords } from './clear-records';

/** Completes an erasure once the law no longer requires its invoices. Their amounts stay. */
export const invoiceRetention: Job = {
  name: 'retention',
  every: DAY,
  async run({ db, clock }) {
    const expired = invoices
      .in(db)
      .where('awaitsRedaction', '==', true)
      .where('issuedAt', '<', getRetentionCutoff(clock.now()));
    await clearRecords(expired, { buyer: null, vehicle: null, awaitsRedaction: false });
    return 'done';
  },
};
