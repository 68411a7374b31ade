import Big, { type BigSource } from 'big.js';
import type { Decimal } from '../money';
import { chargingPolicy, tariffPolicy } from '../policy';
import type { Instant } from '../time';

/** What a driver pays for. Each is also the code of its line on the bill. */
export const chargeDimensions = ['energy', 'charging_time', 'idle', 'start_fee'] as const;
export type ChargeDimension = (typeof chargeDimensions)[number];

/** What a network asks of us for reserving a charger, whether or not the driver came. */
type HoldDimension = 'hold_fee' | 'hold_time' | 'lapsed_hold_fee' | 'lapsed_hold_time';

export type Dimension = ChargeDimension | HoldDimension;

/** `from` is inclusive and `until` exclusive. Clock times, weekdays and dates are local. */
export type Condition =
  /** Minutes after midnight. An `until` at or before `from` is on the next day. */
  | { kind: 'time_of_day'; from: number; until: number }
  /** Monday is 1. */
  | { kind: 'weekdays'; days: number[] }
  /** YYYY-MM-DD. */
  | { kind: 'dates'; from: string | null; until: string | null }
  /** Energy and time since the charge began, or its present power and current. */
  | { kind: 'kwh' | 'seconds' | 'kw' | 'amps'; from: number | null; until: number | null };

export interface TariffRate {
  dimension: Dimension;
  /** Per kWh, per hour or per charge. */
  price: Decimal;
  vatPercent: number | null;
  /** The total is rounded up to this many Wh or seconds. Zero rounds nothing. */
  step: number;
  conditions: Condition[];
}

export interface PriceLimit {
  beforeTax: Decimal | null;
  afterTax: Decimal | null;
}

/** `tariffs/{id}`: one shape for both OCPI versions. */
export interface Tariff {
  id: string;
  currency: string;
  /** OCPI's tariff type, such as REGULAR. */
  type: string | null;
  taxIncluded: boolean;
  validFrom: Instant | null;
  validUntil: Instant | null;
  minPrice: PriceLimit | null;
  maxPrice: PriceLimit | null;
  /** In each dimension, the first rate whose conditions all hold applies. */
  rates: TariffRate[];
}

/** A tariff from rupees per kWh and per idle minute, both before GST. */
export function simpleTariff(id: string, perKwh: BigSource, idlePerMinute: BigSource = 0): Tariff {
  const rate = (dimension: Dimension, price: Big): TariffRate => ({
    dimension,
    price: price.toFixed(),
    vatPercent: chargingPolicy.gstPercent,
    step: 1,
    conditions: [],
  });
  const idlePerHour = new Big(idlePerMinute).times(60);
  const idleRates = idlePerHour.gt(0) ? [rate('idle', idlePerHour)] : [];
  return {
    id,
    currency: tariffPolicy.currency,
    type: 'REGULAR',
    taxIncluded: false,
    validFrom: null,
    validUntil: null,
    minPrice: null,
    maxPrice: null,
    rates: [rate('energy', new Big(perKwh)), ...idleRates],
  };
}
