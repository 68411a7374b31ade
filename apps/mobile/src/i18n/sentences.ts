import type { Values } from '@urjapath/domain/errors';
import { formatRupees } from '@urjapath/domain/money';
import type { Failure } from '@urjapath/domain/wire';
import type { ParseKeys } from 'i18next';
import { formatDateTime } from './format';
import { i18n } from './instance';

function formatValue(name: string, value: string | number): string | number {
  if (typeof value !== 'number') return value;
  if (name.endsWith('Paise')) return formatRupees(value);
  return name.endsWith('At') ? formatDateTime(value) : value;
}

function fill(key: string, values: Values, defaultValue: string): string {
  // Under `replace`, a value named like one of i18next's options (`lng`) stays a value.
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatValue(name, value)]),
  );
  const count = typeof values.count === 'number' ? values.count : undefined;
  return i18n.t(key, { replace, count, defaultValue });
}

/** Fills in a sentence. Values named `…Paise` become rupees, and `…At` times in India. */
export function sentence(key: ParseKeys, values: Values = {}): string {
  return fill(key, values, '');
}

/** A newer server may send a code that this version of the app has no words for. */
export function describeFailure({ code, values }: Failure): string {
  return fill(`errors.${code}`, values, i18n.t('errors.server_error'));
}
