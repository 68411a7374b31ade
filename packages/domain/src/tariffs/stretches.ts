import { HOUR, SECOND, type Instant } from '../time';
import type { ChargePlan, Usage, UsagePeriod } from './usage';

/** Energy is counted in whole milliwatt-hours and time in milliseconds, so that sums are exact. */
export const WH = 1000;
export const KWH = 1000 * WH;

/** A total that exceeds its periods by less than this was only rounded differently. */
const ROUNDING_SLACK = 50 * WH;

type Readings = Pick<UsagePeriod, 'minPowerKw' | 'maxPowerKw' | 'minAmps' | 'maxAmps'>;

/** A length of time in which the vehicle did one thing at an even pace. */
export interface Stretch {
  activity: 'charging' | 'idle' | 'held' | 'lapsed';
  startAt: Instant;
  duration: number;
  energy: number;
  readings: Readings;
}

function charging(startAt: Instant, duration: number, energy = 0): Stretch {
  return { activity: 'charging', startAt, duration: Math.max(0, duration), energy, readings: {} };
}

/** Charging at a steady power for a time, or idling where the power is zero. */
export function steadyFor({ startAt, powerKw }: ChargePlan, duration: number): Stretch {
  if (powerKw <= 0) return { ...charging(startAt, duration), activity: 'idle' };
  return {
    ...charging(startAt, duration, Math.round((powerKw * KWH * duration) / HOUR)),
    readings: { maxPowerKw: powerKw },
  };
}

/** Charging at a steady power until some energy is delivered. */
export function steadyUntil({ startAt, powerKw }: ChargePlan, energyWh: number): Stretch {
  const energy = Math.round(energyWh * WH);
  const duration = powerKw > 0 ? Math.round((energy * HOUR) / (powerKw * KWH)) : 0;
  return { ...charging(startAt, duration, energy), readings: { maxPowerKw: powerKw } };
}

function periodStretches(period: UsagePeriod, endAt: Instant): Stretch[] {
  const energy = Math.max(0, Math.round(period.energyWh * WH));
  // OCPI gives hours to four decimals. Unrounded, ten minutes is 600.12 s and starts another step.
  const whole = (seconds = 0) => Math.max(0, Math.round(seconds)) * SECOND;
  const held = whole(period.reservedSeconds);
  const idle = whole(period.idleSeconds);
  const startAt = period.startAt + held;
  const untimed = energy > 0 ? endAt - startAt - idle : 0;
  const charge = charging(startAt, whole(period.chargingSeconds) || untimed, energy);
  const parts: Stretch[] = [
    { ...charging(period.startAt, held), activity: 'held' },
    { ...charge, readings: period },
    { ...charging(startAt + charge.duration, idle), activity: 'idle' },
  ];
  return parts.filter((part) => part.duration > 0 || part.energy > 0);
}

/** The time before, between and after the stretches that a network reported. */
function gapsAround(stretches: Stretch[], usage: Usage): Stretch[] {
  const gaps: Stretch[] = [];
  let coveredUntil = usage.startAt;
  for (const { startAt, duration } of [...stretches, charging(usage.endAt, 0)]) {
    if (startAt - coveredUntil > SECOND) gaps.push(charging(coveredUntil, startAt - coveredUntil));
    coveredUntil = Math.max(coveredUntil, startAt + duration);
  }
  return gaps;
}

function spread(energy: number, stretches: Stretch[]): void {
  let energyLeft = energy;
  let timeLeft = stretches.reduce((sum, { duration }) => sum + duration, 0);
  for (const stretch of stretches) {
    stretch.energy = Math.round(energyLeft * (stretch.duration / timeLeft));
    energyLeft -= stretch.energy;
    timeLeft -= stretch.duration;
  }
}

/** Finds a time for energy that is in the total but in no period. */
function placeUnreported(energy: number, stretches: Stretch[], usage: Usage): Stretch[] {
  const gaps = energy < ROUNDING_SLACK ? [] : gapsAround(stretches, usage);
  const all = [...stretches, ...gaps].sort((a, b) => a.startAt - b.startAt);
  const charges = all.filter(({ activity }) => activity === 'charging');
  const unmetered = charges.filter((stretch) => stretch.energy === 0);
  const last = charges[charges.length - 1];
  if (!last) return [charging(usage.startAt, 0, energy), ...all];
  if (unmetered.length > 0) spread(energy, unmetered);
  else last.energy += energy;
  return all;
}

/** Lays a charge out in order. Its energy adds up to the total, whatever the periods say. */
export function stretchesOf(usage: Usage): Stretch[] {
  let energyLeft = Math.max(0, Math.round(usage.energyWh * WH));
  const stretches = [...usage.periods]
    .sort((a, b) => a.startAt - b.startAt)
    .flatMap((period, i, all) => periodStretches(period, all[i + 1]?.startAt ?? usage.endAt));
  if (stretches.length === 0) {
    return [charging(usage.startAt, usage.endAt - usage.startAt, energyLeft)];
  }
  for (const stretch of stretches) {
    stretch.energy = Math.min(stretch.energy, energyLeft);
    energyLeft -= stretch.energy;
  }
  if (energyLeft > 0) return placeUnreported(energyLeft, stretches, usage);
  return stretches.every(({ activity }) => activity === 'held')
    ? stretches.map((stretch) => ({ ...stretch, activity: 'lapsed' }))
    : stretches;
}
