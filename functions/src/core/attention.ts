import type { Attention, AttentionKind } from '@urjapath/domain/attention';
import { collection } from './collection';
import type { Work } from './work';

export const attention = collection<Attention>('attention');

export type AttentionFacts = Partial<Pick<Attention, 'purchaseId' | 'operatorId' | 'detail'>>;

/** Raising the same thing again keeps one entry. */
export function raiseAttention(
  work: Work,
  kind: AttentionKind,
  subjectId: string,
  { purchaseId = null, operatorId = null, detail = '' }: AttentionFacts = {},
): void {
  const id = `${kind}~${subjectId}`;
  work.put(attention, { id, kind, subjectId, purchaseId, operatorId, detail, raisedAt: work.now });
}

export function clearAttention(work: Work, kind: AttentionKind, subjectId: string): void {
  work.remove(attention, `${kind}~${subjectId}`);
}
