import type { AuditEntry } from '@urjapath/domain/office';
import { audit } from '../../office/audit';
import { describeSubject } from '../../office/audit-subjects';
import type { MigrationStep } from '../step';

/** Names each entry's record, and files the entry under the record's operator, not the actor's. */
export const nameAuditSubjects: MigrationStep<AuditEntry> = {
  id: 'audit-subjects',
  collection: audit,
  pageSize: 50,
  async migrate(work, entry) {
    if (Object.hasOwn(entry, 'changes')) return;
    const input = JSON.parse(entry.details) as { operatorId?: string };
    const subjectId = entry.subjectId ?? input.operatorId ?? null;
    const subject = await describeSubject(work, entry.request, subjectId);
    work.put(audit, {
      ...entry,
      subjectType: subject?.subjectType ?? null,
      subjectName: subject?.subjectName ?? null,
      // A person may have changed employer since, so only the entry can tell who may read it.
      operatorId:
        subject?.subjectType === 'member' ? entry.operatorId : (subject ?? entry).operatorId,
      changes: [],
    });
  },
};
