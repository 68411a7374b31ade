import { quoteCharge, type ChargeAmount } from '@urjapath/domain/charging';
import { Refusal } from '@urjapath/domain/errors';
import { parseDecimal, parseRupees } from '@urjapath/domain/input';
import type { Bill } from '@urjapath/domain/money';
import { chargingPolicy } from '@urjapath/domain/policy';
import { affordableEnergyWh, type ChargePlan, type Tariff } from '@urjapath/domain/tariffs';
import type { Failure } from '@urjapath/domain/wire';

export const amountUnits = ['rupees', 'kwh', 'level'] as const;

type AmountUnit = (typeof amountUnits)[number];

/** The form as typed. Each unit keeps its own text. */
export type AmountDraft = Record<AmountUnit | 'presentLevel' | 'batteryKwh', string> & {
  unit: AmountUnit;
};

export interface AmountReading {
  order?: { amount: ChargeAmount; bill: Bill; energyWh: number | null };
  /** Why the server would refuse it. With neither this nor an order, a text is not valid. */
  refusal?: Failure;
}

export function parsePercent(text: string): number | null {
  const percent = parseDecimal(text.replace('%', ''));
  return percent !== null && percent >= 0 && percent <= 100 ? Math.round(percent) : null;
}

export function parseBatteryKwh(text: string): number | null {
  const { min, max } = chargingPolicy.batteryKwh;
  const kwh = parseDecimal(text);
  return kwh !== null && kwh >= min && kwh <= max ? kwh : null;
}

function parseAmount(draft: AmountDraft): ChargeAmount | null {
  if (draft.unit === 'rupees') {
    const paise = parseRupees(draft.rupees);
    return paise === null ? null : { paise };
  }
  if (draft.unit === 'kwh') {
    const energyWh = Math.round((parseDecimal(draft.kwh) ?? 0) * 1000);
    return energyWh > 0 ? { energyWh } : null;
  }
  const toPercent = parsePercent(draft.level);
  const fromPercent = parsePercent(draft.presentLevel);
  const batteryKwh = parseBatteryKwh(draft.batteryKwh);
  if (toPercent === null || fromPercent === null || batteryKwh === null) return null;
  return { batteryKwh, fromPercent, toPercent };
}

/** What a typed amount would prepay and buy, by the same rule that the server applies. */
export function readAmount(
  draft: AmountDraft,
  tariff: Tariff,
  plan: ChargePlan,
  zone: string,
): AmountReading {
  const amount = parseAmount(draft);
  if (!amount) return {};
  try {
    const { bill, target } = quoteCharge(tariff, amount, plan, zone);
    const requestedWh = 'energyWh' in amount ? amount.energyWh : target?.energyWh;
    const energyWh = requestedWh ?? affordableEnergyWh(tariff, bill.totalPaise, plan, zone);
    return { order: { amount, bill, energyWh } };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
