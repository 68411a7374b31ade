import { Refusal } from '../errors';
import type { Paise } from '../money';
import { chargingPolicy } from '../policy';
import { affordableEnergyWh, estimateBill, type Tariff } from '../tariffs';
import type { Instant } from '../time';

export type ChargeAmount = { paise: Paise } | { energyWh: number };

/** What to prepay for an amount given in rupees or in energy. Both obey the same limits. */
export function prepaidFor(
  tariff: Tariff,
  amount: ChargeAmount,
  plan: { startAt: Instant; powerKw: number },
  zone: string,
): Paise {
  const { minPrepaidPaise: minPaise, maxPrepaidPaise: maxPaise } = chargingPolicy;
  const prepaid =
    'paise' in amount
      ? amount.paise
      : estimateBill(tariff, { ...plan, ...amount }, zone).totalPaise;
  if (prepaid < minPaise || prepaid > maxPaise) {
    throw new Refusal('amount_out_of_range', { minPaise, maxPaise });
  }
  if (affordableEnergyWh(tariff, prepaid, plan, zone) === 0) throw new Refusal('amount_below_fees');
  return prepaid;
}
