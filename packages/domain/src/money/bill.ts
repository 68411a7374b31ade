import Big, { type BigSource } from 'big.js';
import type { LocalText } from '../languages';
import type { Decimal, Paise } from './rupees';

export type LineCode =
  | 'energy'
  | 'charging_time'
  | 'idle'
  | 'start_fee'
  | 'minimum_price'
  | 'maximum_price'
  | 'prepaid_charging'
  | 'fuel'
  | 'parking'
  | 'swap'
  | 'call_out'
  | 'ride'
  | 'deposit'
  | 'goods'
  | 'delivery'
  | 'cancellation_fee'
  | 'no_show_fee'
  | 'fleet_balance'
  | 'waived';

interface LineFacts {
  code: LineCode;
  /** A name that the code cannot give, such as a product's. */
  label?: LocalText;
  quantity?: number;
  unit?: 'kWh' | 'minute' | 'litre' | 'kg' | 'pack' | 'item';
  /** Rupees per unit, as the seller quotes it. */
  unitPrice?: Decimal;
  /** True if the seller's price includes GST. */
  taxIncluded?: boolean;
  gstPercent: number;
  /** Goods carry their own HSN code, for the invoice. */
  hsn?: string;
}

/** A line before rounding. `rupees` is before tax unless `taxIncluded` is set. */
export interface ExactLine extends LineFacts {
  rupees: BigSource;
}

export interface BillLine extends LineFacts {
  netPaise: Paise;
  taxPaise: Paise;
}

export interface Bill {
  lines: BillLine[];
  netPaise: Paise;
  taxPaise: Paise;
  totalPaise: Paise;
}

/** The part of a bill that tax is worked out from. */
export interface TaxedBill extends Omit<Bill, 'lines'> {
  lines: Pick<BillLine, 'gstPercent' | 'hsn' | 'quantity' | 'unit' | 'netPaise' | 'taxPaise'>[];
}

export function toPaise(rupees: BigSource): Paise {
  // Adding zero turns -0 into 0.
  return new Big(rupees).times(100).round(0, Big.roundHalfUp).toNumber() + 0;
}

export function toRupees(amount: Paise): Big {
  return new Big(amount).div(100);
}

function taxFactor(gstPercent: number): Big {
  return new Big(gstPercent).div(100).plus(1);
}

export function withGst(rupees: BigSource, gstPercent: number): Big {
  return taxFactor(gstPercent).times(rupees);
}

/** Rounds a running total, so that the parts add up to a whole that was rounded once. */
function runningRounder(): (rupees: Big) => Paise {
  let total = new Big(0);
  return (rupees) => {
    const before = toPaise(total);
    total = total.plus(rupees);
    return toPaise(total) - before;
  };
}

function sumLines(lines: BillLine[]): Bill {
  const netPaise = lines.reduce((sum, line) => sum + line.netPaise, 0);
  const taxPaise = lines.reduce((sum, line) => sum + line.taxPaise, 0);
  return { lines, netPaise, taxPaise, totalPaise: netPaise + taxPaise };
}

export function makeBill(lines: ExactLine[]): Bill {
  const roundNet = runningRounder();
  const roundGross = runningRounder();
  return sumLines(
    lines.map(({ rupees, ...facts }) => {
      const { taxIncluded } = facts;
      const factor = taxFactor(facts.gstPercent);
      const amount = new Big(rupees);
      const grossPaise = roundGross(taxIncluded ? amount : amount.times(factor));
      const netPaise =
        facts.gstPercent === 0 ? grossPaise : roundNet(taxIncluded ? amount.div(factor) : amount);
      return { ...facts, netPaise, taxPaise: grossPaise - netPaise };
    }),
  );
}

/** A bill of one tax-inclusive amount. */
export function flatBill(code: LineCode, amount: Paise, gstPercent: number): Bill {
  return makeBill([{ code, gstPercent, rupees: toRupees(amount), taxIncluded: true }]);
}

export const emptyBill: Bill = sumLines([]);

export function joinBills(...bills: Bill[]): Bill {
  return sumLines(bills.flatMap((bill) => bill.lines));
}

/** The value before tax of the lines that bear GST. */
export function getTaxableValue({ lines }: Pick<TaxedBill, 'lines'>): Paise {
  return lines.reduce((sum, line) => sum + (line.gstPercent > 0 ? line.netPaise : 0), 0);
}

/** The GST charged at each rate. */
export function sumTaxByRate({ lines }: Pick<TaxedBill, 'lines'>): [percent: number, tax: Paise][] {
  const rates = new Map<number, Paise>();
  for (const { gstPercent, taxPaise } of lines) {
    if (gstPercent > 0) rates.set(gstPercent, (rates.get(gstPercent) ?? 0) + taxPaise);
  }
  return [...rates];
}

/** Splits a tax-inclusive part of a bill over its GST rates, in proportion: one line per rate. */
export function shareOfBill(bill: Bill, code: LineCode, amount: Paise): Bill {
  const byRate = new Map<number, Paise>();
  for (const { gstPercent, netPaise, taxPaise } of bill.lines) {
    byRate.set(gstPercent, (byRate.get(gstPercent) ?? 0) + netPaise + taxPaise);
  }
  return makeBill(
    [...byRate]
      .filter(([, gross]) => gross !== 0 && amount !== 0)
      .map(([gstPercent, gross]) => ({
        code,
        gstPercent,
        rupees: toRupees(amount).times(gross).div(bill.totalPaise),
        taxIncluded: true,
      })),
  );
}

/** Lowers a bill to a limit. What was delivered stays on it, and the excess shows as waived. */
export function capBill(bill: Bill, limit: Paise): Bill {
  if (bill.totalPaise <= limit) return bill;
  return joinBills(bill, shareOfBill(bill, 'waived', limit - bill.totalPaise));
}
