import type { Paise } from '../money';
import type { Connector } from '../stations';
import { pickTariff, priceSummary, type Tariff } from '../tariffs';
import { DAY, MINUTE, type Instant } from '../time';
import { instantAt, localDays } from '../zones';
import type { DayPrices } from './model';

const minuteOfDay = (at: Instant) => Math.floor((at % DAY) / MINUTE);

/** The tariff in force at a connector, from any set of tariffs that includes its own. */
export function tariffOf(connector: Connector, tariffs: Tariff[], at: Instant): Tariff | null {
  return pickTariff(
    tariffs.filter(({ id }) => connector.tariffIds.includes(id)),
    at,
  );
}

/** A price for each part of the day, so that no tile is rewritten when the evening rate begins. */
export function dayPrices(tariff: Tariff, powerKw: number, zone: string, now: Instant): DayPrices {
  const [midnight = now] = localDays(now, now + 1, zone);
  const turns = tariff.rates
    .flatMap((rate) => rate.conditions)
    .flatMap((when) => (when.kind === 'time_of_day' ? [when.from, when.until] : []))
    .map((minute) => instantAt(midnight + ((minute * MINUTE) % DAY), zone));
  const from = (startAt: Instant) =>
    priceSummary(tariff, { startAt, powerKw }, zone).allInPerKwhPaise;
  if (turns.length === 0) return [[0, from(now)]];
  return [...new Set(turns)]
    .map((turn): DayPrices[number] => [minuteOfDay(turn), from(turn)])
    .sort(([a], [b]) => a - b);
}

export function priceAt(prices: DayPrices, now: Instant): Paise | null {
  const begun = prices.filter(([minute]) => minute <= minuteOfDay(now));
  return (begun.at(-1) ?? prices.at(-1))?.[1] ?? null;
}
