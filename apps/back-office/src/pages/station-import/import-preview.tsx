import { explainRemark } from '@urjapath/domain/lists';
import type { ListPreview } from '@urjapath/domain/office';
import { useTranslation } from 'react-i18next';
import { MetricTile, Section } from '../../components/layout';
import { ItemText, List, ListItem } from '../../components/lists';
import { Notice } from '../../components/notice';
import { Table, type Column } from '../../components/table';
import { formatNumber, joinParts } from '../../i18n/format';

const COUNTS = ['added', 'changed', 'unchanged', 'servedByPartner'] as const;

function RemarkSection({ title, remarks }: { title: string; remarks: ListPreview['skipped'] }) {
  const { t } = useTranslation();
  if (remarks.count === 0) return null;
  return (
    <Section
      title={title}
      subtitle={t('common.showing', {
        shown: remarks.first.length,
        total: formatNumber(remarks.count),
      })}
    >
      <List>
        {remarks.first.map((remark, index) => (
          <ListItem
            key={index}
            title={joinParts(remark.sheet, t('stationImport.row', { row: remark.row }))}
            subtitle={explainRemark(remark)}
          />
        ))}
      </List>
    </Section>
  );
}

export function ImportPreview({ preview }: { preview: ListPreview }) {
  const { t } = useTranslation();
  const columns: Column<ListPreview['sites'][number]>[] = [
    {
      header: t('stationImport.sample'),
      render: (site) => (
        <ItemText title={site.name} subtitle={joinParts(site.operatorName, site.city)} />
      ),
    },
    { header: t('common.kind'), render: (site) => t(`terms.stationKinds.${site.kind}`) },
    {
      header: t('stationImport.fields.position'),
      isNumeric: true,
      isSecondary: true,
      render: ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
    },
  ];
  return (
    <>
      <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
        {COUNTS.map((name) => (
          <MetricTile
            key={name}
            label={t(`stationImport.counts.${name}`)}
            value={formatNumber(preview[name])}
          />
        ))}
      </div>
      {preview.unreadSheets.length > 0 && (
        <Notice tone="amber">
          {t('stationImport.unreadSheets', { sheets: preview.unreadSheets.join(', ') })}
        </Notice>
      )}
      <RemarkSection title={t('stationImport.skipped')} remarks={preview.skipped} />
      <RemarkSection title={t('stationImport.warnings')} remarks={preview.doubts} />
      {preview.sites.length > 0 && (
        <div className="card overflow-hidden">
          <Table label={t('stationImport.sample')} columns={columns} rows={preview.sites} />
        </div>
      )}
    </>
  );
}
