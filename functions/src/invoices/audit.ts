import type { Operator } from '@urjapath/domain/flags';
import { diffFields } from '@urjapath/domain/office';
import { describeChange } from '../core/audit';
import type { Work } from '../core/work';

/** Files a change to an operator's tax or payment details in its change log. */
export function describeOperatorChange(
  work: Work,
  { id, name }: Operator,
  before: object | null,
  after: object | null,
): void {
  describeChange(work, {
    operatorId: id,
    subjectType: 'operator',
    subjectId: id,
    subjectName: name,
    changes: diffFields(before, after),
  });
}
