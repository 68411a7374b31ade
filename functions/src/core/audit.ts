import type { AuditDescription } from '@urjapath/domain/office';
import type { Work } from './work';

const descriptionsByWork = new WeakMap<Work, AuditDescription[]>();

/**
 * Describes a record that a staff request changed, for a record that the audit listener cannot
 * find from the request. Each call becomes one audit entry.
 */
export function describeChange(work: Work, description: AuditDescription): void {
  descriptionsByWork.set(work, [...(descriptionsByWork.get(work) ?? []), description]);
}

export function getDescribedChanges(work: Work): AuditDescription[] | undefined {
  return descriptionsByWork.get(work);
}
