import type { Instant } from '../time';

// Real networks send nulls, numbers as text and ids as numbers. These readers never throw.

export type Fields = Record<string, unknown>;

export function isFields(raw: unknown): raw is Fields {
  return typeof raw === 'object' && raw !== null && !Array.isArray(raw);
}

/** Anything but an object has no fields. */
export function readFields(raw: unknown): Fields {
  return isFields(raw) ? raw : {};
}

export function readList(raw: unknown): unknown[] {
  return Array.isArray(raw) ? raw : [];
}

/** Null for blanks and for `#NA`, which OCPI puts in a required string that has no value. */
export function readText(raw: unknown, maxLength = 255): string | null {
  if (typeof raw !== 'string' && typeof raw !== 'number') return null;
  const text = String(raw).trim().slice(0, maxLength);
  return text === '' || text === '#NA' ? null : text;
}

export function readNumber(raw: unknown): number | null {
  const written = typeof raw === 'string' && /^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(raw.trim());
  const value = written ? Number(raw) : raw;
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/** An enum's value, in capitals. Empty when there is none. */
export function readEnum(raw: unknown): string {
  return readText(raw)?.toUpperCase() ?? '';
}

const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:\.(\d+))?(?:Z|([-+]\d\d):?(\d\d))?$/;

/** A DateTime without `Z` is still UTC, though JavaScript would read it as local time. */
export function readDateTime(raw: unknown): Instant | null {
  const match = DATE_TIME.exec(readEnum(raw));
  if (!match) return null;
  const [, date, time, seconds = ':00', fraction = '', offsetHours, offsetMinutes] = match;
  const zone = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  const at = Date.parse(`${date}T${time}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
  return Number.isNaN(at) ? null : at;
}

export function writeDateTime(at: Instant): string {
  return new Date(at).toISOString();
}
