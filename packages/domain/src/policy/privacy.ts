import { DAY, HOUR, MINUTE } from '../time';

export const privacyPolicy = {
  /** From the request to the date shown. Until then it can be undone. */
  undoWindow: 14 * DAY,
  /** Any booking has ended by now, so an order that is still open is shown to staff. */
  askStaffAfter: 22 * DAY,
  /** Erasure stops waiting for orders and refunds, with time left for retries. */
  waitAtMost: 28 * DAY,
  promisedWithin: 30 * DAY,
  lookAgainAfter: HOUR,
  /** Longer than any request runs. A last pass then removes what one wrote on its way out. */
  lastPassAfter: 10 * MINUTE,
  /** CGST Act, section 36: 72 months from the due date of the financial year's annual return. */
  invoiceRetentionYears: 6,
  exportPageRecords: 100,
} as const;
