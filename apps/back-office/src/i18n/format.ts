import { toFailure } from '@urjapath/api';
import { explainListRefusal } from '@urjapath/domain/lists';
import { formatRupees } from '@urjapath/domain/money';
import type { DateRange } from '@urjapath/domain/periods';
import type { Contact } from '@urjapath/domain/requests';
import type { FuelOffer } from '@urjapath/domain/stations';
import {
  DAY,
  HOUR,
  istClock,
  istMidnight,
  MINUTE,
  SECOND,
  type Instant,
} from '@urjapath/domain/time';
import { i18n } from '.';

// All times are shown in IST, whatever the browser's time zone.

export const formatTime = (at: Instant) => istClock(at).format('h:mm a');
export const formatDate = (at: Instant) => istClock(at).format('D MMM YYYY');
export const formatShortDate = (at: Instant) => istClock(at).format('D MMM');
export const formatDateTime = (at: Instant) => istClock(at).format('D MMM YYYY, h:mm a');

export function formatDateRange({ from, to }: DateRange): string {
  const lastDay = formatDate(istMidnight(to));
  return from === to ? lastDay : `${formatDate(istMidnight(from))} – ${lastDay}`;
}

export function formatNumber(value: number, maximumFractionDigits = 1): string {
  return value.toLocaleString('en-IN', { maximumFractionDigits });
}

export const formatPercent = (value: number) => `${formatNumber(value)}%`;

export function formatEnergy(energyWh: number): string {
  return i18n.t('common.units.kwh', { value: formatNumber(energyWh / 1000, 2) });
}

export function formatQuantity(count: number, unit: 'litre' | 'kg' | 'pack'): string {
  return i18n.t(`common.quantities.${unit}`, { count, value: formatNumber(count, 2) });
}

export function formatDuration(durationMs: number): string {
  const convertToUnit = (unitMs: number) => ({ value: formatNumber(durationMs / unitMs) });
  if (durationMs < MINUTE) return i18n.t('common.units.seconds', convertToUnit(SECOND));
  if (durationMs < HOUR) return i18n.t('common.units.minutes', convertToUnit(MINUTE));
  if (durationMs < 2 * DAY) return i18n.t('common.units.hours', convertToUnit(HOUR));
  return i18n.t('common.units.days', convertToUnit(DAY));
}

/** HH:mm, as a time input reads it. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** `day` is 1 for Monday. */
export function formatWeekday(day: number): string {
  return i18n.t('terms.weekdays', { returnObjects: true })[day - 1] ?? '';
}

export function formatPackType(packType: string): string {
  return i18n.t(`terms.packTypes.${packType}`, { defaultValue: packType });
}

/** `product` is a fuel or a pack type. */
export function formatProductName(product: string): string {
  return i18n.t(`terms.fuels.${product}`, { defaultValue: formatPackType(product) });
}

export function formatFuelPrice({ pricePerUnit, unit }: FuelOffer): string | null {
  return pricePerUnit && i18n.t(`common.units.${unit}`, { value: pricePerUnit });
}

export function formatContact({ name, phone, email }: Contact): string {
  return joinParts(name, phone, email);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatErrorValue(name: string, value: string | number) {
  if (typeof value !== 'number') return value;
  if (name.endsWith('Paise')) return formatRupees(value);
  return name.endsWith('At') ? formatDateTime(value) : value;
}

export function formatError(error: unknown): string {
  const { code, values } = toFailure(error);
  if (code === 'list_unreadable') return explainListRefusal(values);
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatErrorValue(name, value)]),
  );
  return i18n.t(`errors.${code}`, { replace, defaultValue: i18n.t('errors.server_error') });
}
