import { formatRupees } from '@urjapath/domain/money';
import { getNextRevisionAt, type PriceChange, type PricedStation } from '@urjapath/domain/office';
import { officePolicy } from '@urjapath/domain/policy';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { FilterChips } from '../../components/controls';
import { ItemText } from '../../components/lists';
import { Notice } from '../../components/notice';
import { Table, type Column } from '../../components/table';
import { ActionButton } from '../../forms/action';
import { formatProductName, formatShortDate } from '../../i18n/format';
import { getServerTime } from '../../services/api';

function isLargeChange({ pricePaise, previousPaise }: PriceChange): boolean {
  return (
    previousPaise !== null &&
    Math.abs(pricePaise - previousPaise) > previousPaise * officePolicy.largePriceChangeRatio
  );
}

function DifferenceBadge({ change }: { change: PriceChange }) {
  const { t } = useTranslation();
  if (change.previousPaise === null) return <Badge tone="blue">{t('prices.new')}</Badge>;
  const differencePaise = change.pricePaise - change.previousPaise;
  const text = `${differencePaise > 0 ? '+' : ''}${formatRupees(differencePaise)}`;
  return <Badge tone={isLargeChange(change) ? 'amber' : 'grey'}>{text}</Badge>;
}

function TimingField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ name: 'effectiveAt' });
  const [revisionAt] = useState(() => getNextRevisionAt(getServerTime()));
  return (
    <div className="space-y-1.5">
      <p className="font-semibold text-heading">{t('prices.timing')}</p>
      <FilterChips
        label={t('prices.timing')}
        options={[null, revisionAt]}
        value={value}
        getLabel={(at) =>
          at ? t('prices.atRevision', { date: formatShortDate(at) }) : t('prices.now')
        }
        onChange={onChange}
      />
    </div>
  );
}

interface ReviewButtonProps {
  operatorId: string;
  changes: PriceChange[];
  stationsById: Map<string, PricedStation>;
  onSuccess(): void;
}

export function ReviewButton({ operatorId, changes, stationsById, onSuccess }: ReviewButtonProps) {
  const { t } = useTranslation();
  const largeChanges = changes.filter(isLargeChange);
  const columns: Column<PriceChange>[] = [
    {
      header: t('common.station'),
      render: ({ stationId, product }) => (
        <ItemText
          title={stationsById.get(stationId)?.name ?? ''}
          subtitle={formatProductName(product)}
        />
      ),
    },
    {
      header: t('common.price'),
      isNumeric: true,
      render: ({ pricePaise, previousPaise }) => (
        <ItemText
          title={formatRupees(pricePaise)}
          subtitle={
            previousPaise === null ? null : t('prices.was', { price: formatRupees(previousPaise) })
          }
        />
      ),
    },
    {
      header: t('audit.change'),
      isNumeric: true,
      isSecondary: true,
      render: (change) => <DifferenceBadge change={change} />,
    },
  ];
  return (
    <ActionButton
      request="staff.prices.apply"
      variant="primary"
      title={t('prices.review')}
      description={t('prices.reviewDescription')}
      submitLabel={t('prices.apply', { count: changes.length })}
      defaultValues={{ operatorId, changes, effectiveAt: null }}
      onSuccess={onSuccess}
    >
      {largeChanges.length > 0 && (
        <Notice tone="amber">
          {t('prices.largeChanges', {
            count: largeChanges.length,
            percent: officePolicy.largePriceChangeRatio * 100,
          })}
        </Notice>
      )}
      <div tabIndex={0} className="card max-h-72 overflow-y-auto">
        <Table
          label={t('prices.review')}
          columns={columns}
          rows={[...new Set([...largeChanges, ...changes])]}
        />
      </div>
      <TimingField />
    </ActionButton>
  );
}
