import { Refusal } from '../errors';
import { flatBill, type Bill, type Paise } from '../money';
import { chargingPolicy, tripPolicy } from '../policy';
import {
  affordableEnergyWh,
  estimateBill,
  priceSummary,
  type ChargePlan,
  type Tariff,
} from '../tariffs';
import type { ChargeTarget } from './model';

interface LevelAmount {
  batteryKwh: number;
  fromPercent: number;
  toPercent: number;
}

export type ChargeAmount = { paise: Paise } | { energyWh: number } | LevelAmount;

export interface ChargeQuote {
  /** Its total is the prepaid amount. */
  bill: Bill;
  target: ChargeTarget | null;
}

/** The metered energy that raises a battery's level by `percent`, charging losses included. */
export function calculateEnergyWh(batteryKwh: number, percent: number): number {
  return Math.round((batteryKwh * 1000 * percent) / 100 / tripPolicy.efficiency);
}

function getTarget(amount: ChargeAmount): ChargeTarget | null {
  if ('paise' in amount) return null;
  if ('energyWh' in amount) return { energyWh: amount.energyWh, percent: null };
  const { batteryKwh, fromPercent, toPercent } = amount;
  if (toPercent <= fromPercent) throw new Refusal('level_already_reached');
  return { energyWh: calculateEnergyWh(batteryKwh, toPercent - fromPercent), percent: toPercent };
}

/** What to prepay for an amount. Rupees, energy and a level obey the same limits. */
export function prepaidFor(
  tariff: Tariff,
  amount: ChargeAmount,
  plan: ChargePlan,
  zone: string,
): Paise {
  const { minPrepaidPaise: minPaise, maxPrepaidPaise: maxPaise } = chargingPolicy;
  const estimateCost = (energyWh: number) =>
    estimateBill(tariff, { ...plan, energyWh }, zone).totalPaise;

  function calculatePrepaid(): Paise {
    if ('paise' in amount) return amount.paise;
    if ('energyWh' in amount) return estimateCost(amount.energyWh);
    const percent = (amount.toPercent - amount.fromPercent) * chargingPolicy.levelMarginFactor;
    const costPaise = estimateCost(calculateEnergyWh(amount.batteryKwh, percent));
    // The charge stops at the level, so rounding up costs the driver nothing.
    return Math.max(minPaise, Math.ceil(costPaise / 100) * 100);
  }

  const prepaid = calculatePrepaid();
  if (prepaid < minPaise || prepaid > maxPaise) {
    throw new Refusal('amount_out_of_range', { minPaise, maxPaise });
  }
  if (affordableEnergyWh(tariff, prepaid, plan, zone) === 0) throw new Refusal('amount_below_fees');
  return prepaid;
}

/** A free charger takes the minimum as a deposit, so only a target can end its charge. */
export function quoteCharge(
  tariff: Tariff,
  amount: ChargeAmount,
  plan: ChargePlan,
  zone: string,
): ChargeQuote {
  const target = getTarget(amount);
  if (priceSummary(tariff, plan, zone).free) {
    return { bill: flatBill('deposit', chargingPolicy.minPrepaidPaise, 0), target };
  }
  const prepaidPaise = prepaidFor(tariff, amount, plan, zone);
  return {
    bill: flatBill('prepaid_charging', prepaidPaise, chargingPolicy.gstPercent),
    target: 'toPercent' in amount ? target : null,
  };
}
