import { prepaidFor, type ChargeAmount } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { parseDecimal, parseRupees } from '@urjapath/domain/input';
import type { Paise } from '@urjapath/domain/money';
import { affordableEnergyWh, type ChargePlan, type Tariff } from '@urjapath/domain/tariffs';
import type { Failure } from '@urjapath/domain/wire';

export type AmountUnit = 'rupees' | 'kwh';

interface Reading {
  order?: { amount: ChargeAmount; prepaidPaise: Paise; energyWh: number | null };
  /** Why the server would refuse it. With neither this nor an order, the text is not a number. */
  refusal?: Failure;
}

function parseAmount(unit: AmountUnit, text: string): ChargeAmount | null {
  const value = unit === 'rupees' ? parseRupees(text) : parseDecimal(text);
  if (value === null) return null;
  return unit === 'rupees' ? { paise: value } : { energyWh: Math.round(value * 1000) };
}

/** What a typed amount would prepay and buy, by the same rule that the server applies. */
export function readAmount(
  unit: AmountUnit,
  text: string,
  tariff: Tariff,
  plan: ChargePlan,
  zone: string,
): Reading {
  const amount = parseAmount(unit, text);
  if (!amount) return {};
  try {
    const prepaidPaise = prepaidFor(tariff, amount, plan, zone);
    const energyWh =
      'energyWh' in amount ? amount.energyWh : affordableEnergyWh(tariff, prepaidPaise, plan, zone);
    return { order: { amount, prepaidPaise, energyWh } };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
