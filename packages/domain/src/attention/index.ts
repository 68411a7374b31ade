import type { Instant } from '../time';

export type AttentionKind =
  | 'refund_failed'
  | 'refund_slow'
  | 'payment_stuck'
  | 'session_silent'
  | 'charger_off_sale'
  | 'fault_reported'
  | 'fuel_unsettled'
  | 'swap_unsettled'
  | 'pack_kept'
  | 'job_stuck'
  | 'ride_stuck'
  | 'lock_failed'
  | 'order_stuck'
  | 'deletion_waiting'
  | 'network_failing'
  | 'task_failing'
  | 'deadline_failing'
  | 'job_failing'
  | 'books_differ';

/** `attention/{id}`: something that the server cannot finish by itself. The back office lists it. */
export interface Attention {
  id: string;
  kind: AttentionKind;
  /** The record that needs a look. */
  subjectId: string;
  purchaseId: string | null;
  /** Null shows it to admins only. */
  operatorId: string | null;
  detail: string;
  raisedAt: Instant;
}
