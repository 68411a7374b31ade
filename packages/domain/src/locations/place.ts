import type { Position } from '../geo';
import { liesInIndia } from '../india';
import {
  readDateTime,
  readEnum,
  readFields,
  readList,
  readNumber,
  readText,
  type Fields,
} from '../ocpi';
import type { Amenity, OpeningHours, Span } from '../stations';
import { IST_ZONE } from '../time';
import { isZone } from '../zones';

/** Some feeds quote their booleans, or send 0 and 1. */
export function readFlag(raw: unknown): boolean | null {
  if (typeof raw === 'boolean') return raw;
  if (['TRUE', '1'].includes(readEnum(raw))) return true;
  return ['FALSE', '0'].includes(readEnum(raw)) ? false : null;
}

function readDegrees(raw: unknown, limit: number): number | null {
  const degrees = readNumber(typeof raw === 'string' ? raw.replace(',', '.') : raw);
  return degrees !== null && Math.abs(degrees) <= limit ? degrees : null;
}

function readCoordinates({ coordinates }: Fields): Position | null {
  const { latitude, longitude } = readFields(coordinates);
  const lat = readDegrees(latitude, 90);
  const lng = readDegrees(longitude, 180);
  return lat === null || lng === null || (lat === 0 && lng === 0) ? null : { lat, lng };
}

/** An EVSE's position stands in where the location has none, or repeats its latitude as longitude. */
export function readPosition(location: Fields, evses: Fields[]): Position | null {
  const positions = [location, ...evses].map(readCoordinates).filter((found) => found !== null);
  return positions.find(({ lat, lng }) => lat !== lng) ?? positions[0] ?? null;
}

const readCountry = (location: Fields) =>
  readEnum(location.country) || readEnum(location.country_code);

export function isInIndia(location: Fields): boolean {
  return ['IND', 'IN', 'INDIA', ''].includes(readCountry(location));
}

/** Exchanges latitude and longitude if an Indian site needs it. Null if it still lies abroad. */
export function correctPosition(location: Fields, position: Position): Position | null {
  if (!readCountry(location) || !isInIndia(location)) return position;
  return [position, { lat: position.lng, lng: position.lat }].find(liesInIndia) ?? null;
}

export function readTimeZone(location: Fields): string {
  const zone = readText(location.time_zone);
  if (zone && isZone(zone)) return zone;
  return isInIndia(location) ? IST_ZONE : 'UTC';
}

function readMinutes(raw: unknown): number | null {
  const match = /^([01]?\d|2[0-4]):([0-5]\d)/.exec(readEnum(raw));
  return match && (Number(match[1]) % 24) * 60 + Number(match[2]);
}

function readSpans(raw: unknown): Span[] {
  return readList(raw)
    .map(readFields)
    .flatMap((period) => {
      const from = readDateTime(period.period_begin);
      const until = readDateTime(period.period_end);
      return from !== null && until !== null && from < until ? [{ from, until }] : [];
    });
}

export function readHours(raw: unknown): OpeningHours | null {
  const times = readFields(raw);
  const always = readFlag(times.twentyfourseven);
  const weekly = readList(times.regular_hours)
    .map(readFields)
    .flatMap((period) => {
      const day = readNumber(period.weekday) ?? 0;
      const opens = readMinutes(period.period_begin);
      const closes = readMinutes(period.period_end);
      const isDay = Number.isInteger(day) && day >= 1 && day <= 7;
      return isDay && opens !== null && closes !== null ? [{ day, opens, closes }] : [];
    });
  const openings = readSpans(times.exceptional_openings);
  const closings = readSpans(times.exceptional_closings);
  if (!always && weekly.length > 0) return { weekly, openings, closings };
  return always || closings.length > 0 ? { weekly: null, openings, closings } : null;
}

const FACILITIES: [Amenity, string[]][] = [
  ['restroom', ['RESTROOM', 'TOILET', 'TOILETS']],
  ['food', ['RESTAURANT', 'CAFE']],
  ['shop', ['MALL', 'SUPERMARKET']],
  ['wifi', ['WIFI']],
  ['hotel', ['HOTEL']],
];

export function readAmenities(raw: unknown): Amenity[] {
  const facilities = readList(raw).map(readEnum);
  return FACILITIES.filter(([, names]) => names.some((name) => facilities.includes(name))).map(
    ([amenity]) => amenity,
  );
}
