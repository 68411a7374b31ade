import Big from 'big.js';
import { withGst, type Decimal, type Paise } from '../money';
import { chargingPolicy, tariffPolicy } from '../policy';
import { HOUR } from '../time';
import { estimateBill, ratePaise } from './bill';
import { momentIn, rateAt } from './conditions';
import { ratesThatMatter } from './explain';
import { chargeDimensions, type ChargeDimension, type Tariff } from './model';
import { steadyUntil } from './stretches';
import { emptyTally } from './tally';
import type { ChargePlan } from './usage';

/** The prices in force as a charge starts. All paise include GST. */
export interface PriceSummary {
  /** Rupees before GST. */
  perKwh: Decimal;
  perKwhPaise: Paise;
  perMinutePaise: Paise;
  /** Where idling starts out free, the most that it can come to cost. */
  idlePerMinutePaise: Paise;
  startFeePaise: Paise;
  /** The whole bill of a typical charge over its energy, for comparing unlike tariffs. */
  allInPerKwhPaise: Paise;
  /** No charge on this tariff costs anything. */
  free: boolean;
  /** Some price depends on the time, or on how the charge goes. */
  varies: boolean;
}

function typicalEnergyWh(powerKw: number): number {
  const { energyWh, duration } = tariffPolicy.typicalCharge;
  return powerKw > 0 ? Math.min(energyWh, Math.ceil((powerKw * 1000 * duration) / HOUR)) : energyWh;
}

function beforeGst(tariff: Tariff, price: Decimal): Decimal {
  if (!tariff.taxIncluded) return price;
  return new Big(price).div(withGst(1, chargingPolicy.gstPercent)).round(4).toFixed();
}

export function priceSummary(tariff: Tariff, plan: ChargePlan, zone: string): PriceSummary {
  const energyWh = typicalEnergyWh(plan.powerKw);
  const { totalPaise } = estimateBill(tariff, { ...plan, energyWh }, zone);
  const start = momentIn(steadyUntil(plan, energyWh), 0, emptyTally, zone);
  const paiseFor = (code: ChargeDimension) => ratePaise(tariff, rateAt(tariff, code, start));
  const rates = chargeDimensions.flatMap((code) => ratesThatMatter(tariff, code));
  const idleRates = rates.filter(({ dimension }) => dimension === 'idle');
  return {
    perKwh: beforeGst(tariff, rateAt(tariff, 'energy', start)?.price ?? '0'),
    perKwhPaise: paiseFor('energy'),
    perMinutePaise: paiseFor('charging_time'),
    idlePerMinutePaise:
      paiseFor('idle') || Math.max(0, ...idleRates.map((rate) => ratePaise(tariff, rate))),
    startFeePaise: paiseFor('start_fee'),
    allInPerKwhPaise: Math.round((totalPaise * 1000) / energyWh),
    free: rates.length === 0 && totalPaise === 0,
    varies: rates.some(({ conditions }) => conditions.length > 0),
  };
}
