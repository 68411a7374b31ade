import { timeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { Page } from '../components/layout';
import { ItemText, Property, PropertyList } from '../components/lists';
import { Modal } from '../components/modal';
import { PagedTable, type Column, type RowOf } from '../components/table';
import { useSearchParam } from '../hooks/search-param';
import { useStaff } from '../hooks/staff';
import { formatDateTime } from '../i18n/format';

type AuditRow = RowOf<'staff.audit.list'>;

export default function AuditPage() {
  const { t } = useTranslation();
  const { operator } = useStaff();
  const [subjectId, selectSubject] = useSearchParam('id');
  const [selected, setSelected] = useState<AuditRow | null>(null);

  const formatChange = ({ request }: AuditRow) =>
    t(`audit.requests.${request}`, { defaultValue: request });
  const formatActor = ({ logins, actorId }: AuditRow) => logins[0] ?? actorId;
  const formatReason = ({ reason }: AuditRow) => reason ?? t('audit.routine');
  const columns: Column<AuditRow>[] = [
    {
      header: t('audit.change'),
      render: (entry) => (
        <ItemText title={formatChange(entry)} subtitle={formatDateTime(entry.at)} />
      ),
    },
    { header: t('audit.actor'), render: formatActor },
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
      {selected && (
        <Modal title={formatChange(selected)} onClose={() => setSelected(null)}>
          <PropertyList>
            <Property label={t('audit.time')}>{formatDateTime(selected.at)}</Property>
            <Property label={t('audit.actor')}>{formatActor(selected)}</Property>
            <Property label={t('audit.reason')}>{formatReason(selected)}</Property>
            <Property label={t('audit.record')}>{selected.subjectId}</Property>
          </PropertyList>
          <pre className="rounded-xl bg-inset p-3 text-xs whitespace-pre-wrap">
            {JSON.stringify(JSON.parse(selected.details), null, 2)}
          </pre>
        </Modal>
      )}
    </Page>
  );
}
