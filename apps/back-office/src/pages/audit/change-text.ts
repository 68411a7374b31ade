import { formatRupees } from '@urjapath/domain/money';
import { flattenFields, type AuditChange, type AuditValue } from '@urjapath/domain/office';
import type { OpeningHours } from '@urjapath/domain/stations';
import { i18n } from '../../i18n';
import { en } from '../../i18n/en';
import { formatDateTime, formatEnergy, formatMinuteOfDay, formatWeekday } from '../../i18n/format';

const { terms } = en;
const switchTitles = Object.entries(en.settings.switches).map(([name, { title }]) => [name, title]);

/** The label of each code that can be a field's name or its value. */
const CODE_LABELS = new Map<string, string>(
  Object.entries({
    ...terms.amenities,
    ...terms.fuels,
    ...terms.languages,
    ...terms.orderStatuses,
    ...terms.packTypes,
    ...terms.plugs,
    ...en.counter.failures,
    ...en.tickets.statuses,
    ...Object.fromEntries(switchTitles),
    ...terms.roles,
    ...en.audit.fields,
  }),
);

/** `callOutPaise` becomes "Call out". A plate or a lock's code is left as it is. */
function formatFieldSegment(segment: string): string {
  if (/^\d{1,2}$/.test(segment)) return String(Number(segment) + 1);
  if (!/^[a-z]/.test(segment)) return segment;
  const words = segment
    .replace(/Paise$/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return CODE_LABELS.get(segment) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatFieldName(field: string): string {
  return field.split('.').map(formatFieldSegment).filter(Boolean).join(' · ');
}

function formatWeeklyHours(json: string): string {
  return (JSON.parse(json) as NonNullable<OpeningHours['weekly']>)
    .map(
      ({ day, opens, closes }) =>
        `${formatWeekday(day)} ${formatMinuteOfDay(opens)}–${formatMinuteOfDay(closes)}`,
    )
    .join(', ');
}

export function formatFieldValue(field: string, value: AuditValue): string {
  if (field.endsWith('weekly')) {
    return value ? formatWeeklyHours(String(value)) : i18n.t('stations.hours.always');
  }
  if (value === null) return i18n.t('audit.none');
  if (typeof value === 'boolean') return i18n.t(value ? 'audit.yes' : 'audit.no');
  if (typeof value !== 'number') {
    return [value]
      .flat()
      .map((code) => CODE_LABELS.get(code) || code)
      .join(', ');
  }
  if (field.endsWith('Paise')) return formatRupees(value);
  if (field.endsWith('Wh')) return formatEnergy(value);
  return /(At|Until)$/.test(field) ? formatDateTime(value) : String(value);
}

export function formatChange({ field, before, after }: AuditChange): string {
  return `${formatFieldName(field)}: ${formatFieldValue(field, before)} → ${formatFieldValue(field, after)}`;
}

/** The values that the request carried, without record ids. */
export function listEnteredValues(details: string): [field: string, value: AuditValue][] {
  const input: unknown = JSON.parse(details, (key, value: unknown) =>
    key === 'weekly' && value ? JSON.stringify(value) : value,
  );
  return flattenFields(input).filter(([field]) => !/Ids?$/.test(field));
}
