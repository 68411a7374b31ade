import Big, { type BigSource } from 'big.js';
import { makeBill, toPaise, withGst, type Bill, type ExactLine, type Paise } from '../money';
import { chargingPolicy } from '../policy';
import { chargeDimensions, type PriceLimit, type Tariff, type TariffRate } from './model';
import { steadyUntil, stretchesOf } from './stretches';
import { itemsOf, tallyUp, unitPriceOf, type Tally } from './tally';
import type { ChargePlan, Usage } from './usage';

const { gstPercent } = chargingPolicy;

/** What a driver pays for an amount that the tariff quotes. */
export function payable(tariff: Tariff, quoted: BigSource): Big {
  return tariff.taxIncluded ? new Big(quoted) : withGst(quoted, gstPercent);
}

/** A rate's price per kWh, minute or charge, with GST. */
export function ratePaise(tariff: Tariff, rate: TariffRate | undefined): Paise {
  return rate ? toPaise(payable(tariff, unitPriceOf(rate))) : 0;
}

/** A limit's bounds before and after tax, both as amounts with GST, lowest first. */
function boundsOf(limit: PriceLimit | null): Big[] {
  return [
    ...(limit?.beforeTax ? [withGst(limit.beforeTax, gstPercent)] : []),
    ...(limit?.afterTax ? [new Big(limit.afterTax)] : []),
  ].sort((a, b) => a.cmp(b));
}

/** An invoice has one GST rate, so of a limit's two bounds the tighter one decides. */
export function payableLimits(tariff: Tariff): { least?: Big; most?: Big } {
  return { least: boundsOf(tariff.minPrice).pop(), most: boundsOf(tariff.maxPrice).shift() };
}

/** One line for each price of each dimension. */
function usageLines({ taxIncluded }: Tariff, tally: Tally): ExactLine[] {
  const items = itemsOf(tally);
  const lines = new Map<string, ExactLine>();
  for (const code of chargeDimensions) {
    for (const { rate, unit, quantity, amount } of items) {
      if (rate.dimension !== code || (code !== 'energy' && amount.eq(0))) continue;
      const key = `${code} ${rate.price}`;
      const same = lines.get(key);
      lines.set(key, {
        code,
        gstPercent,
        taxIncluded,
        rupees: amount.plus(same?.rupees ?? 0),
        ...(unit !== 'item' && {
          unit,
          quantity: Number((quantity + (same?.quantity ?? 0)).toFixed(4)),
          unitPrice: unitPriceOf(rate).round(4).toFixed(),
        }),
      });
    }
  }
  return [...lines.values()];
}

function limitLines(tariff: Tariff, lines: ExactLine[]): ExactLine[] {
  const { least, most } = payableLimits(tariff);
  const quoted = lines.reduce((sum, line) => sum.plus(line.rupees), new Big(0));
  const total = payable(tariff, quoted);
  const rupees = clamp(total, least, most).minus(total);
  if (rupees.eq(0)) return [];
  const code = rupees.gt(0) ? 'minimum_price' : 'maximum_price';
  return [{ code, gstPercent, rupees, taxIncluded: true }];
}

/** Where the two limits conflict, the upper one wins. */
export function clamp(amount: Big, least?: Big | string | null, most?: Big | string | null): Big {
  const raised = least && amount.lt(least) ? new Big(least) : amount;
  return most && raised.gt(most) ? new Big(most) : raised;
}

export function billOf(tariff: Tariff, tally: Tally): Bill {
  const lines = usageLines(tariff, tally);
  return makeBill([...lines, ...limitLines(tariff, lines)]);
}

/** What a driver pays for a charge, finished or so far. */
export function chargeBill(tariff: Tariff, usage: Usage, zone: string): Bill {
  return billOf(tariff, tallyUp(tariff, stretchesOf(usage), zone));
}

/** The bill for some energy at a steady power, with no idling. */
export function estimateBill(
  tariff: Tariff,
  plan: ChargePlan & { energyWh: number },
  zone: string,
): Bill {
  return billOf(tariff, tallyUp(tariff, [steadyUntil(plan, plan.energyWh)], zone));
}
