import type { Usage, UsagePeriod } from '../tariffs';
import { SECOND, type Instant } from '../time';
import { readDateTime, readEnum, readFields, readList, readNumber } from '../ocpi-values';

/** Far beyond any charge, in kWh, hours, kW or amps. It keeps junk out of the arithmetic. */
const LARGEST_VOLUME = 1_000_000;

export function readVolume(raw: unknown): number | null {
  const volume = readNumber(raw);
  return volume !== null && volume >= 0 && volume <= LARGEST_VOLUME ? volume : null;
}

/** A ChargingPeriod, with its volumes by dimension. */
export interface Period {
  startAt: Instant;
  volumes: Map<string, number>;
}

/** In order of time. One with no start cannot be placed, so it is left out. */
export function readPeriods(raw: unknown): Period[] {
  return readList(raw)
    .map(readFields)
    .flatMap(({ start_date_time, dimensions }) => {
      const startAt = readDateTime(start_date_time);
      const volumes = new Map<string, number>();
      for (const dimension of readList(dimensions).map(readFields)) {
        const volume = readVolume(dimension.volume);
        if (volume !== null) volumes.set(readEnum(dimension.type), volume);
      }
      return startAt === null ? [] : [{ startAt, volumes }];
    })
    .sort((a, b) => a.startAt - b.startAt);
}

export function totalOf(periods: Period[], dimension: string): number {
  return periods.reduce((sum, { volumes }) => sum + (volumes.get(dimension) ?? 0), 0);
}

const toSeconds = (hours = 0) => Math.round(hours * 3600);

const TIMED = ['TIME', 'PARKING_TIME', 'RESERVATION_TIME'];

/** An average stands in for a missing extreme. Unknown ones are left out, not set to undefined. */
function extremesOf({ volumes }: Period): Partial<UsagePeriod> {
  const extremes = {
    minPowerKw: volumes.get('MIN_POWER') ?? volumes.get('POWER'),
    maxPowerKw: volumes.get('MAX_POWER') ?? volumes.get('POWER'),
    minAmps: volumes.get('MIN_CURRENT') ?? volumes.get('CURRENT'),
    maxAmps: volumes.get('MAX_CURRENT') ?? volumes.get('CURRENT'),
  };
  return Object.fromEntries(Object.entries(extremes).filter(([, value]) => value !== undefined));
}

export function usageOf(
  startAt: Instant,
  endAt: Instant,
  kwh: number,
  periods: Period[],
  roundWh = Math.round,
): Usage {
  // The total rules. Some networks, like the specification's own example, give periods in Wh.
  const listedKwh = totalOf(periods, 'ENERGY');
  const whPerVolume = listedKwh > kwh ? (1000 * kwh) / listedKwh : 1000;
  let exactWh = 0;

  return {
    startAt,
    endAt: Math.max(startAt, endAt),
    energyWh: roundWh(kwh * 1000),
    periods: periods.map((period, index) => {
      const { volumes } = period;
      const whBefore = roundWh(exactWh);
      exactWh += (volumes.get('ENERGY') ?? 0) * whPerVolume;
      const lasted = Math.max(0, (periods[index + 1]?.startAt ?? endAt) - period.startAt);
      const timed = TIMED.some((dimension) => volumes.has(dimension));
      return {
        startAt: period.startAt,
        energyWh: roundWh(roundWh(exactWh) - whBefore),
        chargingSeconds: timed ? toSeconds(volumes.get('TIME')) : Math.round(lasted / SECOND),
        idleSeconds: toSeconds(volumes.get('PARKING_TIME')),
        reservedSeconds: toSeconds(volumes.get('RESERVATION_TIME')),
        ...extremesOf(period),
      };
    }),
  };
}
