import type { Usage } from '../tariffs';
import type { Instant } from '../time';
import { readPeriods, readVolume, usageOf } from './usage';
import {
  readDateTime,
  readEnum,
  readFields,
  readList,
  readText,
  type Fields,
} from '../ocpi-values';

/** How a Session or CDR names the token that it was started with. */
export interface TokenClaim {
  reference: string | null;
  tokenUid: string | null;
}

export function readTokenClaim(raw: unknown): TokenClaim {
  const { authorization_reference, cdr_token } = readFields(raw);
  return {
    reference: readText(authorization_reference),
    tokenUid: readText(readFields(cdr_token).uid),
  };
}

/** In the order in which a session passes through them. */
const statuses = ['reservation', 'pending', 'active', 'completed', 'invalid'] as const;

export interface NetworkSession extends TokenClaim {
  id: string;
  status: (typeof statuses)[number];
  usage: Usage;
  powerKw: number | null;
  batteryPercent: number | null;
  updatedAt: Instant;
}

/** Null without an id, a known status, a meter reading or any time. */
export function readSession(raw: unknown): NetworkSession | null {
  const fields = readFields(raw);
  const id = readText(fields.id);
  const status = statuses.find((known) => known.toUpperCase() === readEnum(fields.status));
  const kwh = readVolume(fields.kwh);
  const startAt = readDateTime(fields.start_date_time);
  const updatedAt = readDateTime(fields.last_updated) ?? startAt;
  if (!id || !status || kwh === null || updatedAt === null) return null;

  const periods = readPeriods(fields.charging_periods);
  const endAt = status === 'completed' ? readDateTime(fields.end_date_time) : null;
  const latest = periods.at(-1)?.volumes;
  const charge = periods.flatMap(({ volumes }) => volumes.get('STATE_OF_CHARGE') ?? []).at(-1);
  return {
    ...readTokenClaim(fields),
    id,
    status,
    usage: usageOf(startAt ?? updatedAt, endAt ?? updatedAt, kwh, periods),
    powerKw: latest?.get('POWER') ?? latest?.get('MAX_POWER') ?? null,
    batteryPercent: charge !== undefined && charge <= 100 ? charge : null,
    updatedAt,
  };
}

const startOf = (period: unknown) => readDateTime(readFields(period).start_date_time);

/** A PATCH merges fields but appends periods. A period that is sent again replaces its old self. */
export function patchSession(stored: Fields, patch: Fields): Fields {
  const given = Object.entries(patch).filter(([, value]) => value !== null);
  const added = readList(patch.charging_periods);
  const resent = new Set(added.map(startOf));
  const kept = readList(stored.charging_periods).filter((period) => !resent.has(startOf(period)));
  return { ...stored, ...Object.fromEntries(given), charging_periods: [...kept, ...added] };
}

/** Many networks stamp whole seconds, so between equal stamps the one that is further on wins. */
export function isOlder(update: NetworkSession, stored: NetworkSession): boolean {
  if (update.updatedAt !== stored.updatedAt) return update.updatedAt < stored.updatedAt;
  const progress = statuses.indexOf(update.status) - statuses.indexOf(stored.status);
  return (progress || update.usage.energyWh - stored.usage.energyWh) < 0;
}
