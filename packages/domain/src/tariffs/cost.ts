import Big from 'big.js';
import { withGst, type Decimal } from '../money';
import { chargingPolicy, tariffPolicy } from '../policy';
import { clamp } from './bill';
import type { Dimension, Tariff } from './model';
import { stretchesOf } from './stretches';
import { itemsOf, tallyUp, unitPriceOf, type Item } from './tally';
import type { Usage } from './usage';

interface Taxed {
  beforeTax: Decimal;
  afterTax: Decimal;
}

interface CostLine extends Taxed, Pick<Item, 'quantity' | 'unit'> {
  code: Dimension | 'minimum_price' | 'maximum_price';
  unitPrice: Decimal;
}

export interface NetworkCost extends Taxed {
  lines: CostLine[];
}

function lineOf(tariff: Tariff, { rate, quantity, unit, amount }: Item): CostLine {
  const { taxIncluded, currency } = tariff;
  // The tax inside a rupee price is GST, even where the tariff leaves its rate out.
  const assumed = taxIncluded && currency === tariffPolicy.currency ? chargingPolicy.gstPercent : 0;
  const factor = withGst(1, rate.vatPercent ?? assumed);
  return {
    code: rate.dimension,
    quantity,
    unit,
    unitPrice: unitPriceOf(rate).toFixed(),
    beforeTax: (taxIncluded ? amount.div(factor) : amount).toFixed(),
    afterTax: (taxIncluded ? amount : amount.times(factor)).toFixed(),
  };
}

/**
 * What a network may ask for a charge by its own tariff: in its currency, at its tax rates, with
 * any reservation, and unrounded.
 */
export function networkCost(tariff: Tariff, usage: Usage, zone: string): NetworkCost {
  const tally = tallyUp(tariff, stretchesOf(usage), zone);
  const lines = itemsOf(tally).map((item) => lineOf(tariff, item));
  const limited = (side: keyof Taxed) => {
    const sum = lines.reduce((soFar, line) => soFar.plus(line[side]), new Big(0));
    const total = clamp(sum, tariff.minPrice?.[side], tariff.maxPrice?.[side]);
    return { total: total.toFixed(), change: total.minus(sum) };
  };
  const before = limited('beforeTax');
  const after = limited('afterTax');
  const direction = before.change.cmp(0) || after.change.cmp(0);
  if (direction !== 0) {
    lines.push({
      code: direction > 0 ? 'minimum_price' : 'maximum_price',
      quantity: 1,
      unit: 'item',
      unitPrice: (tariff.taxIncluded ? after : before).change.toFixed(),
      beforeTax: before.change.toFixed(),
      afterTax: after.change.toFixed(),
    });
  }
  return { lines, beforeTax: before.total, afterTax: after.total };
}
