import type { AttentionKind } from '../message-codes';
import type { Instant } from '../time';

export type { AttentionKind };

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
