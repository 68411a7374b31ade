import type { Usage } from '../tariffs';
import { HOUR } from '../time';
import { sameId } from './keys';
import { readTokenClaim, type TokenClaim } from './sessions';
import { readPeriods, readVolume, totalOf, usageOf } from './usage';
import { readDateTime, readFields, readNumber, readText } from '../ocpi-values';

export interface Cdr extends TokenClaim {
  sessionId: string | null;
  /** The id of the CDR that this one reverses in whole. */
  credits: string | null;
  /** It bills a hold on the charger, and no charging. */
  holdOnly: boolean;
  usage: Usage;
}

/** OCPI gives kWh to four places, and a tenth of a Wh can begin another billed step. */
const toTenths = (wh: number) => Math.round(wh * 10) / 10;

/** Null without a start, an end and a measure of use, or for a credit that names no original. */
export function readCdr(raw: unknown): Cdr | null {
  const fields = readFields(raw);
  const periods = readPeriods(fields.charging_periods);
  const startAt = readDateTime(fields.start_date_time);
  const endAt = readDateTime(fields.end_date_time);
  const isCredit = fields.credit === true || fields.credit === 'true';
  const credits = isCredit ? readText(fields.credit_reference_id) : null;
  const energy = fields.total_energy ?? (periods.length > 0 ? totalOf(periods, 'ENERGY') : null);
  // Only a credit's cost should be negative, but some networks negate its energy too.
  const kwh = readVolume(isCredit ? Math.abs(readNumber(energy) ?? 0) : energy);
  if (startAt === null || endAt === null || kwh === null || (isCredit && !credits)) return null;

  const idleHours = readVolume(fields.total_parking_time);
  if (periods.length === 0 && idleHours) {
    const idleAt = Math.max(startAt, Math.round(endAt - idleHours * HOUR));
    periods.push(
      { startAt, volumes: new Map([['ENERGY', kwh]]) },
      { startAt: idleAt, volumes: new Map([['PARKING_TIME', idleHours]]) },
    );
  }
  return {
    ...readTokenClaim(fields),
    sessionId: readText(fields.session_id),
    credits,
    holdOnly: kwh === 0 && totalOf(periods, 'RESERVATION_TIME') > 0,
    usage: usageOf(startAt, endAt, kwh, periods, toTenths),
  };
}

export interface CdrEntry {
  id: string;
  credits: string | null;
  energyWh: number;
}

/**
 * The one that counts among a charge's CDRs, whatever their order. When a replacement comes before
 * its credit, the larger stands for now, because a refund cannot be taken back.
 */
export function standingCdr<Entry extends CdrEntry>(entries: Entry[]): Entry | null {
  const isCredited = (id: string) => entries.some(({ credits }) => credits && sameId(credits, id));
  const standing = entries.filter(({ id, credits }) => !credits && !isCredited(id));
  return standing.sort((a, b) => b.energyWh - a.energyWh || (a.id < b.id ? -1 : 1))[0] ?? null;
}
