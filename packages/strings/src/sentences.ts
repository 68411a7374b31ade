import type { Values } from '@urjapath/domain/errors';
import { formatRupees } from '@urjapath/domain/money';
import type { TFunction } from 'i18next';
import { formatDate, formatTime } from './dates';

function formatValue(t: TFunction, name: string, value: string | number): string | number {
  if (typeof value !== 'number') return value;
  if (name.endsWith('Paise')) return formatRupees(value);
  if (!name.endsWith('At')) return value;
  return t('format.dateTime', { date: formatDate(t, value), time: formatTime(t, value) });
}

/** Values named `…Paise` become rupees, and `…At` times in India. An unknown `key` gives ''. */
export function fillSentence(t: TFunction, key: string, values: Values = {}): string {
  // Under `replace`, a value named like one of i18next's options (`lng`) stays a value.
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatValue(t, name, value)]),
  );
  const count = typeof values.count === 'number' ? values.count : undefined;
  return t(key, { replace, count, defaultValue: '' });
}
