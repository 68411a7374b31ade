import type { AttentionTable } from './remedy';

export type PurchaseErrorCode =
  | 'payments_unavailable'
  | 'provider_unknown'
  | 'customer_details_needed'
  | 'purchase_expired'
  | 'too_many_attempts'
  | 'refund_out_of_range';

export type PurchaseAlertCode = 'payment_returned' | 'payment_sold_out' | 'refund_sent';

export const purchaseAttention = {
  refund_failed: 'retry_refund',
  refund_slow: 'dismiss',
  payment_stuck: 'dismiss',
} satisfies AttentionTable;
