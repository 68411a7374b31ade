import { readTariff, type Tariff, type Usage, type UsagePeriod } from '@urjapath/domain/tariffs';

/** A time in India on a Monday. */
export const monday = (time: string) => Date.parse(`2027-02-01T${time}+05:30`);

export function element(type: string, price: unknown, restrictions?: object, step_size = 1) {
  return { price_components: [{ type, price, step_size }], restrictions };
}

export function mustRead(raw: unknown): Tariff {
  const read = readTariff(raw);
  if ('reason' in read) throw new Error(read.reason);
  return read.tariff;
}

export function tariffOf(elements: object[], fields: object = {}): Tariff {
  return mustRead({ id: 'T1', currency: 'INR', elements, ...fields });
}

/** A charge whose periods run back to back. */
export function usageOf(startAt: number, ...parts: Partial<UsagePeriod>[]): Usage {
  const usage: Usage = { startAt, endAt: startAt, energyWh: 0, periods: [] };
  for (const part of parts) {
    const period = {
      startAt: usage.endAt,
      energyWh: 0,
      chargingSeconds: 0,
      idleSeconds: 0,
      ...part,
    };
    usage.periods.push(period);
    usage.energyWh += period.energyWh;
    usage.endAt +=
      (period.chargingSeconds + period.idleSeconds + (period.reservedSeconds ?? 0)) * 1000;
  }
  return usage;
}

export const charging = (minutes: number, kwh: number) => ({
  chargingSeconds: minutes * 60,
  energyWh: kwh * 1000,
});

export const idling = (minutes: number) => ({ idleSeconds: minutes * 60 });

/** A charge as a network would report it, with volumes to four decimals. */
export function cdrOf({ startAt, endAt, energyWh, periods }: Usage) {
  return {
    id: 'C1',
    start_date_time: new Date(startAt).toISOString(),
    end_date_time: new Date(endAt).toISOString(),
    total_energy: energyWh / 1000,
    charging_periods: periods.map((period) => ({
      start_date_time: new Date(period.startAt).toISOString(),
      dimensions: Object.entries({
        ENERGY: period.energyWh / 1000,
        TIME: period.chargingSeconds / 3600,
        PARKING_TIME: period.idleSeconds / 3600,
        RESERVATION_TIME: (period.reservedSeconds ?? 0) / 3600,
        MAX_POWER: period.maxPowerKw,
        MAX_CURRENT: period.maxAmps,
      }).flatMap(([type, volume]) => (volume ? [{ type, volume: Number(volume.toFixed(4)) }] : [])),
    })),
  };
}
