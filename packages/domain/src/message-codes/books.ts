import type { AttentionTable } from './remedy';

export type BooksErrorCode =
  | 'gstin_state_is_main'
  | 'platform_gstin_missing'
  | 'no_payouts_due'
  | 'bank_details_missing'
  | 'payout_changed'
  | 'payout_unconfirmed'
  /** With `maxPaise`. */
  | 'payout_exceeded'
  /** With the `operatorName` and `statementNumber` of the transfer that has it. */
  | 'bank_reference_used'
  | 'difference_changed';

export const booksAttention = {
  gstin_missing: 'dismiss',
} satisfies AttentionTable;
