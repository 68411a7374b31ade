import type { AttentionKind } from '../attention';

/**
 * What resolving an item does. With `settle_order`, a driver's money is held, so the item can be
 * dismissed only once its order has ended. A dismissed item comes back if its cause does.
 */
export type Remedy = 'retry_refund' | 'retry_task' | 'resume_sales' | 'settle_order' | 'dismiss';

export const remedyByKind: Record<AttentionKind, Remedy> = {
  refund_failed: 'retry_refund',
  refund_slow: 'dismiss',
  payment_stuck: 'dismiss',
  session_silent: 'settle_order',
  charger_off_sale: 'resume_sales',
  fault_reported: 'dismiss',
  fuel_unsettled: 'settle_order',
  swap_unsettled: 'settle_order',
  pack_kept: 'dismiss',
  job_stuck: 'settle_order',
  ride_stuck: 'settle_order',
  lock_failed: 'dismiss',
  order_stuck: 'settle_order',
  deletion_waiting: 'dismiss',
  network_failing: 'dismiss',
  task_failing: 'retry_task',
  deadline_failing: 'dismiss',
  job_failing: 'dismiss',
  books_differ: 'dismiss',
};
