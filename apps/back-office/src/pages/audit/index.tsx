import type { AuditChange, AuditSubjectType } from '@urjapath/domain/office';
import { timeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { Button } from '../../components/button';
import { Page } from '../../components/layout';
import { ItemText, Property, PropertyList } from '../../components/lists';
import { Modal } from '../../components/modal';
import { PagedTable, Table, type Column, type RowOf } from '../../components/table';
import { useSearchParam } from '../../hooks/search-param';
import { useStaff } from '../../hooks/staff';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { createRecordLink, getOrderLink, getStationLink } from '../links';
import { formatChange, formatFieldName, formatFieldValue, listEnteredValues } from './change-text';

type AuditRow = RowOf<'staff.audit.list'>;

const MAX_CHANGES_PER_ROW = 2;

const SUBJECT_LINKS: Partial<Record<AuditSubjectType, (id: string) => string>> = {
  order: getOrderLink,
  station: getStationLink,
  member: () => '/staff',
  ticket: createRecordLink('/tickets'),
  product: () => '/products',
  network: createRecordLink('/networks'),
  statement: createRecordLink('/statements'),
  fleet: createRecordLink('/fleets'),
};

function formatRequest({ request, isUnfinished }: AuditRow): string {
  const action = i18n.t(`audit.requests.${request}`, { defaultValue: request });
  return isUnfinished ? i18n.t('audit.unfinished', { action }) : action;
}

const formatReason = ({ reason }: AuditRow) => reason ?? i18n.t('audit.routine');

function formatActor({ logins, actorId }: AuditRow): string {
  return logins[0] ?? (actorId.startsWith('ops:') ? actorId : i18n.t('common.deletedAccount'));
}

function SubjectLink({ entry: { subjectType, subjectId, subjectName } }: { entry: AuditRow }) {
  const { t } = useTranslation();
  if (!subjectType) return null;
  const name = subjectName ?? t('common.deletedAccount');
  const label = t(`audit.subjects.${subjectType}`, { name });
  const link = subjectId && SUBJECT_LINKS[subjectType]?.(subjectId);
  if (!link) return label;
  return (
    <Link className="link" to={link}>
      {label}
    </Link>
  );
}

function ChangeSummary({ entry }: { entry: AuditRow }) {
  const { t } = useTranslation();
  const hiddenCount = entry.changes.length - MAX_CHANGES_PER_ROW;
  return (
    <div className="max-w-sm wrap-anywhere">
      <SubjectLink entry={entry} />
      <ul className="text-[0.8125rem] text-quiet">
        {entry.changes.slice(0, MAX_CHANGES_PER_ROW).map((change) => (
          <li key={change.field} className="line-clamp-2">
            {formatChange(change)}
          </li>
        ))}
        {hiddenCount > 0 && <li>{t('common.andMore', { count: hiddenCount })}</li>}
      </ul>
    </div>
  );
}

function EntryDialog({ entry, onClose }: { entry: AuditRow; onClose(): void }) {
  const { t } = useTranslation();
  const enteredValues = listEnteredValues(entry.details);
  const columns: Column<AuditChange>[] = [
    { header: t('audit.field'), render: ({ field }) => formatFieldName(field) },
    { header: t('audit.before'), render: ({ field, before }) => formatFieldValue(field, before) },
    { header: t('audit.after'), render: ({ field, after }) => formatFieldValue(field, after) },
  ];
  return (
    <Modal title={formatRequest(entry)} onClose={onClose}>
      <PropertyList>
        <Property label={t('audit.record')}>
          {entry.subjectType && <SubjectLink entry={entry} />}
        </Property>
        <Property label={t('audit.time')}>{formatDateTime(entry.at)}</Property>
        <Property label={t('audit.actor')}>{formatActor(entry)}</Property>
        <Property label={t('audit.reason')}>{formatReason(entry)}</Property>
      </PropertyList>
      {entry.changes.length > 0 && (
        <div className="card overflow-hidden wrap-anywhere">
          <Table label={t('audit.change')} columns={columns} rows={entry.changes} />
        </div>
      )}
      {enteredValues.length > 0 && (
        <>
          <h3 className="caption">{t('audit.entered')}</h3>
          <PropertyList>
            {enteredValues.map(([field, value]) => (
              <Property key={field} label={formatFieldName(field)}>
                {formatFieldValue(field, value)}
              </Property>
            ))}
          </PropertyList>
        </>
      )}
    </Modal>
  );
}

export default function AuditPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const [subjectId, selectSubject] = useSearchParam('id');
  const [selected, setSelected] = useState<AuditRow | null>(null);
  const columns: Column<AuditRow>[] = [
    {
      header: t('audit.change'),
      render: (entry) => (
        <ItemText title={formatRequest(entry)} subtitle={formatDateTime(entry.at)} />
      ),
    },
    { header: t('audit.record'), render: (entry) => <ChangeSummary entry={entry} /> },
    { header: t('audit.actor'), isSecondary: true, render: formatActor },
    { header: t('audit.reason'), isSecondary: true, render: formatReason },
  ];
  return (
    <Page
      title={t('audit.title')}
      subtitle={subjectId ? t('audit.recordSubtitle') : t('audit.subtitle')}
      actions={
        subjectId && <Button onClick={() => selectSubject(null)}>{t('audit.showAll')}</Button>
      }
    >
      <PagedTable
        request="staff.audit.list"
        input={subjectId ? { subjectId } : { operatorId: operator?.id }}
        label={t('audit.title')}
        emptyIcon={timeOutline}
        emptyMessage={t('audit.empty')}
        columns={columns}
        onSelect={setSelected}
      />
      {selected && <EntryDialog entry={selected} onClose={() => setSelected(null)} />}
    </Page>
  );
}
