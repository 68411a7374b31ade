import type { Payout } from '@urjapath/domain/books';
import { diffFields } from '@urjapath/domain/office';
import { describeChange } from '../core/audit';
import type { Work } from '../core/work';

/** Files a transfer's result in the change log, under its statement and operator. */
export function describePayoutResult(work: Work, payout: Payout, result: Partial<Payout>): void {
  const { operatorId, operatorName, statementId, statementNumber, status, amountPaise } = payout;
  describeChange(work, {
    operatorId,
    subjectType: 'statement',
    subjectId: statementId,
    subjectName: `${statementNumber}, ${operatorName}`,
    changes: diffFields({ status }, { ...result, amountPaise }),
  });
}
