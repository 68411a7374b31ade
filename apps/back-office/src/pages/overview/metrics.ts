import { formatRupees } from '@urjapath/domain/money';
import {
  countFailures,
  getMeanRefundDurationMs,
  getStartSuccessPercent,
  type Totals,
} from '@urjapath/domain/office';
import { i18n } from '../../i18n';
import {
  formatDuration,
  formatEnergy,
  formatNumber,
  formatPercent,
  formatQuantity,
  joinParts,
} from '../../i18n/format';

export const NO_VALUE = '–';

export interface Metric {
  name:
    | 'revenue'
    | 'orders'
    | 'litres'
    | 'kilograms'
    | 'packs'
    | 'energy'
    | 'startSuccess'
    | 'refundTime';
  chartType: 'area' | 'bar' | 'line';
  /** Null where the metric is undefined. */
  getValue(totals: Totals): number | null;
  formatValue(value: number): string;
  formatNote?(totals: Totals): string;
  isVisible(totals: Totals): boolean;
}

const METRICS: Metric[] = [
  {
    name: 'revenue',
    chartType: 'area',
    getValue: (totals) => totals.revenuePaise,
    formatValue: formatRupees,
    formatNote: (totals) =>
      i18n.t('overview.revenueNote', { amount: formatRupees(totals.refundedPaise) }),
    isVisible: () => true,
  },
  {
    name: 'orders',
    chartType: 'bar',
    getValue: (totals) => totals.orderCount,
    formatValue: formatNumber,
    formatNote: (totals) => i18n.t('overview.failedOrders', { count: countFailures(totals) }),
    isVisible: () => true,
  },
  {
    name: 'litres',
    chartType: 'bar',
    getValue: (totals) => totals.fuelMillilitres / 1000,
    formatValue: (value) => formatQuantity(value, 'litre'),
    isVisible: (totals) => totals.fuelMillilitres > 0,
  },
  {
    name: 'kilograms',
    chartType: 'bar',
    getValue: (totals) => totals.fuelGrams / 1000,
    formatValue: (value) => formatQuantity(value, 'kg'),
    isVisible: (totals) => totals.fuelGrams > 0,
  },
  {
    name: 'packs',
    chartType: 'bar',
    getValue: (totals) => totals.packCount,
    formatValue: formatNumber,
    isVisible: (totals) => totals.packCount > 0,
  },
  {
    name: 'energy',
    chartType: 'bar',
    getValue: (totals) => totals.energyWh,
    formatValue: formatEnergy,
    formatNote: (totals) => i18n.t('overview.sessions', { count: totals.sessionCount }),
    isVisible: (totals) => totals.sessionCount > 0,
  },
  {
    name: 'startSuccess',
    chartType: 'line',
    getValue: getStartSuccessPercent,
    formatValue: formatPercent,
    formatNote: (totals) => i18n.t('overview.failedStarts', { count: totals.failedStartCount }),
    isVisible: (totals) => getStartSuccessPercent(totals) !== null,
  },
  {
    name: 'refundTime',
    chartType: 'bar',
    getValue: getMeanRefundDurationMs,
    formatValue: formatDuration,
    formatNote: (totals) => i18n.t('overview.refunds', { count: totals.completedRefundCount }),
    isVisible: (totals) => totals.completedRefundCount > 0,
  },
];

/** Only the metrics of what was sold, so that a fuel operator sees no charging charts. */
export const listVisibleMetrics = (totals: Totals) =>
  METRICS.filter((metric) => metric.isVisible(totals));

export function formatSold({ energyWh, fuelMillilitres, fuelGrams, packCount }: Totals): string {
  return joinParts(
    energyWh > 0 && formatEnergy(energyWh),
    fuelMillilitres > 0 && formatQuantity(fuelMillilitres / 1000, 'litre'),
    fuelGrams > 0 && formatQuantity(fuelGrams / 1000, 'kg'),
    packCount > 0 && formatQuantity(packCount, 'pack'),
  );
}
