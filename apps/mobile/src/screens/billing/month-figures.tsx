import { monthStart, monthTotal, type MonthSpending } from '@urjapath/domain/spending';
import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { ItemRow } from '@/components/item-row';
import { SectionHeading } from '@/components/section-heading';
import { ShareBar } from '@/components/share-bar';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { formatEnergy, formatMonth, joinFacts, sentence } from '@/i18n';
import { metricFormatters, type Metric } from './month-chart';

export function MonthFigures({ month, metric }: { month: MonthSpending; metric: Metric }) {
  const { t } = useTranslation();
  const vehicles = Object.entries(month.vehicles).sort(([, a], [, b]) => b[metric] - a[metric]);
  const maxValue = vehicles[0]?.[1][metric];
  if (maxValue === undefined) {
    const title = t('spending.none', { month: formatMonth(monthStart(month.id)) });
    return <EmptyState drawing="orders" title={title} message={t('spending.empty')} />;
  }

  const { spentPaise, energyWh, gstPaise } = monthTotal(month);
  const otherMetric = metric === 'spentPaise' ? 'energyWh' : 'spentPaise';
  return (
    <>
      <FigureGrid>
        <FigureTile
          icon="card-outline"
          label={t('spending.spentPaise')}
          value={formatRupees(spentPaise)}
        />
        <FigureTile
          icon="flash-outline"
          tone="blue"
          label={t('spending.energyWh')}
          value={formatEnergy(energyWh)}
        />
      </FigureGrid>
      <Card>
        <SectionHeading icon="car-outline" title={t('spending.byVehicle')} />
        <Stack role="list">
          {vehicles.map(([key, { vehicle, ...spending }]) => (
            <Stack key={key} gap="sm" role="listitem">
              <ItemRow
                title={vehicle?.label ?? t('spending.noVehicle')}
                detail={joinFacts([
                  vehicle?.plate,
                  t('spending.orders', { count: spending.orders }),
                  spending[otherMetric] !== 0 &&
                    metricFormatters[otherMetric](spending[otherMetric]),
                ])}
              >
                <Text variant="lead" bold style={{ flexShrink: 0 }}>
                  {metricFormatters[metric](spending[metric])}
                </Text>
              </ItemRow>
              <ShareBar value={spending[metric]} maxValue={maxValue} />
            </Stack>
          ))}
        </Stack>
      </Card>
      <Text variant="note" color="quiet">
        {sentence('spending.gst', { gstPaise })}
      </Text>
    </>
  );
}
