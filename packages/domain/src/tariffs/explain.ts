import { toPaise, type Paise } from '../money';
import { payable, payableLimits, ratePaise } from './bill';
import {
  chargeDimensions,
  type ChargeDimension,
  type Condition,
  type Tariff,
  type TariffRate,
} from './model';

/** One sentence of a tariff's explanation. */
export interface TariffRule {
  code: ChargeDimension | 'minimum_price' | 'maximum_price';
  /** With GST: per kWh of energy, per minute of time, and otherwise per charge. */
  paise: Paise;
  /** With GST, for time. Better to quote where the price per minute is a few paise. */
  perHourPaise: Paise | null;
  /** Billed in blocks of this many Wh or seconds. Null where they are too small to matter. */
  step: number | null;
  conditions: Condition[];
  /** It has no conditions, and applies whenever the earlier rules with its code do not. */
  otherwise: boolean;
}

/** A dimension's rates, less those that can never apply and free ones that change nothing. */
export function ratesThatMatter(tariff: Tariff, dimension: ChargeDimension): TariffRate[] {
  const rates = tariff.rates.filter((rate) => rate.dimension === dimension);
  const catchAll = rates.findIndex(({ conditions }) => conditions.length === 0);
  const reachable = catchAll < 0 ? rates : rates.slice(0, catchAll + 1);
  const lastPaid = reachable.map(({ price }) => Number(price) > 0).lastIndexOf(true);
  return reachable.slice(0, lastPaid + 1);
}

function rateRules(tariff: Tariff, code: ChargeDimension): TariffRule[] {
  const timed = code === 'charging_time' || code === 'idle';
  return ratesThatMatter(tariff, code).map((rate, i) => ({
    code,
    paise: ratePaise(tariff, rate),
    perHourPaise: timed ? toPaise(payable(tariff, rate.price)) : null,
    step: rate.step > 1 && code !== 'start_fee' ? rate.step : null,
    conditions: rate.conditions,
    otherwise: i > 0 && rate.conditions.length === 0,
  }));
}

/** A tariff's rules in reading order. A tariff with none is free of charge. */
export function explainTariff(tariff: Tariff): TariffRule[] {
  const rules = chargeDimensions.flatMap((code) => rateRules(tariff, code));
  const { least, most } = payableLimits(tariff);
  const plain = { perHourPaise: null, step: null, conditions: [], otherwise: false };
  if (least?.gt(0)) rules.push({ ...plain, code: 'minimum_price', paise: toPaise(least) });
  if (most && rules.length > 0) {
    rules.push({ ...plain, code: 'maximum_price', paise: toPaise(most) });
  }
  return rules;
}
