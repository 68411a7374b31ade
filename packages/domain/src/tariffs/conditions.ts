import { tariffPolicy } from '../policy';
import { HOUR, MINUTE, SECOND } from '../time';
import { instantAt, localDays, midnightBefore, wallTime, weekdayOf, type WallTime } from '../zones';
import type { Condition, Dimension, Tariff, TariffRate } from './model';
import { KWH, type Stretch } from './stretches';

/** Energy and time since the charge began. */
export interface Progress {
  energy: number;
  elapsed: number;
}

type Range = [lowest: number, highest: number];

/** All that conditions ask about one point of a charge. */
interface Moment extends Record<'kwh' | 'seconds' | 'kw' | 'amps', Range> {
  wall: WallTime;
}

/** Without this guess, a tariff banded by current would be free whenever none is reported. */
function likelyAmps(powerKw: number): number {
  const volts = powerKw < 23 ? 230 : 400;
  return (powerKw * 1000) / volts;
}

function rangeOf(fallback: number, lowest?: number, highest?: number): Range {
  return [lowest ?? highest ?? fallback, highest ?? lowest ?? fallback];
}

/** The point that lies a share (0 to 1) of the way through a stretch. */
export function momentIn(stretch: Stretch, share: number, before: Progress, zone: string): Moment {
  const { startAt, duration, energy, readings } = stretch;
  const meanKw = duration > 0 ? (energy * HOUR) / (duration * KWH) : 0;
  const kw = rangeOf(meanKw, readings.minPowerKw, readings.maxPowerKw);
  return {
    wall: wallTime(Math.floor(startAt + duration * share), zone),
    kwh: rangeOf((before.energy + energy * share) / KWH),
    seconds: rangeOf((before.elapsed + duration * share) / SECOND),
    kw,
    amps: rangeOf(likelyAmps(kw[1]), readings.minAmps, readings.maxAmps),
  };
}

function holds(condition: Condition, moment: Moment): boolean {
  const { wall } = moment;
  switch (condition.kind) {
    case 'time_of_day': {
      const { from, until } = condition;
      const minute = (wall - midnightBefore(wall)) / MINUTE;
      return from < until ? minute >= from && minute < until : minute >= from || minute < until;
    }
    case 'weekdays':
      return condition.days.includes(weekdayOf(wall));
    case 'dates': {
      const { from, until } = condition;
      return (!from || wall >= Date.parse(from)) && (!until || wall < Date.parse(until));
    }
    default: {
      const [lowest, highest] = moment[condition.kind];
      return lowest >= (condition.from ?? -Infinity) && highest < (condition.until ?? Infinity);
    }
  }
}

export function rateAt(tariff: Tariff, dimension: Dimension, at: Moment): TariffRate | undefined {
  return tariff.rates.find(
    (rate) => rate.dimension === dimension && rate.conditions.every((each) => holds(each, at)),
  );
}

/** The values at which some condition of a tariff starts or stops holding. */
type Thresholds = Record<'time_of_day' | 'kwh' | 'seconds', Set<number>>;

export function thresholdsOf(tariff: Tariff): Thresholds {
  const found: Thresholds = { time_of_day: new Set(), kwh: new Set(), seconds: new Set() };
  for (const condition of tariff.rates.flatMap((rate) => rate.conditions)) {
    if (condition.kind === 'weekdays' || condition.kind === 'dates') {
      found.time_of_day.add(0);
    } else if (condition.kind !== 'kw' && condition.kind !== 'amps') {
      found[condition.kind].add(condition.from ?? 0).add(condition.until ?? 0);
    }
  }
  return found;
}

/** The shares of a stretch at which a price may change, in order and ending with 1. */
export function cutsIn(stretch: Stretch, at: Thresholds, before: Progress, zone: string): number[] {
  const { startAt, duration, energy } = stretch;
  const minutes = [...at.time_of_day];
  const until = startAt + Math.min(duration, tariffPolicy.followClockFor);
  const days = minutes.length > 0 ? localDays(startAt, until, zone) : [];
  const shares = [
    ...days.flatMap((midnight) =>
      minutes.map((minute) => (instantAt(midnight + minute * MINUTE, zone) - startAt) / duration),
    ),
    ...[...at.seconds].map((seconds) => (seconds * SECOND - before.elapsed) / duration),
    ...[...at.kwh].map((kwh) => (Math.round(kwh * KWH) - before.energy) / energy),
  ];
  return [...new Set(shares.filter((share) => share > 0 && share < 1)), 1].sort((a, b) => a - b);
}
