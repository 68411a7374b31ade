import { z } from 'zod';
import { readDateTime } from '../ocpi-values';
import { tariffPolicy } from '../policy';
import type { Dimension, PriceLimit, Tariff, TariffRate } from './model';
import { conditionsOf, restrictionsSchema, type Restrictions } from './read-conditions';
import { amount, decimal, optional, word } from './read-fields';

const dateTime = z.preprocess(readDateTime, z.number('expected a date and time'));

const priceLimit = z.union([
  decimal.transform((beforeTax): PriceLimit => ({ beforeTax, afterTax: null })),
  z
    .object({
      excl_vat: optional(decimal),
      incl_vat: optional(decimal),
      before_taxes: optional(decimal),
      after_taxes: optional(decimal),
    })
    .transform((limit): PriceLimit => ({
      beforeTax: limit.before_taxes ?? limit.excl_vat,
      afterTax: limit.after_taxes ?? limit.incl_vat,
    })),
]);

const componentSchema = z.object({
  type: word.pipe(z.enum(['ENERGY', 'TIME', 'PARKING_TIME', 'FLAT'])),
  price: decimal,
  vat: optional(amount),
  step_size: optional(amount),
});

const elementSchema = z.object({
  price_components: z.array(componentSchema),
  restrictions: optional(restrictionsSchema),
});

const tariffSchema = z.object({
  id: z.union([z.string().trim().min(1).max(255), z.number().transform(String)]),
  currency: word.regex(/^[A-Z]{3}$/, 'expected a code such as INR'),
  type: optional(word),
  tax_included: optional(z.union([z.boolean(), word.pipe(z.enum(['YES', 'NO', 'N/A']))])),
  start_date_time: optional(dateTime),
  end_date_time: optional(dateTime),
  min_price: optional(priceLimit),
  max_price: optional(priceLimit),
  elements: z.array(elementSchema),
});

type Meanings = Partial<Record<z.infer<typeof componentSchema>['type'], Dimension>>;

function meaningsUnder(restrictions: Restrictions | null): Meanings {
  switch (restrictions?.reservation ?? restrictions?.booking ?? null) {
    case null:
      return { ENERGY: 'energy', TIME: 'charging_time', PARKING_TIME: 'idle', FLAT: 'start_fee' };
    case 'RESERVATION':
    case 'BOOKING':
      return { TIME: 'hold_time', FLAT: 'hold_fee' };
    case 'RESERVATION_EXPIRES':
    case 'BOOKING_EXPIRES':
      return { TIME: 'lapsed_hold_time', FLAT: 'lapsed_hold_fee' };
    default:
      // Cancelling or overstaying a booking does not show in a charge's periods.
      return {};
  }
}

function ratesOf({ price_components, restrictions }: z.infer<typeof elementSchema>): TariffRate[] {
  const meanings = meaningsUnder(restrictions);
  const conditions = restrictions ? conditionsOf(restrictions) : [];
  return price_components.flatMap(({ type, price, vat, step_size }) => {
    const dimension = meanings[type];
    if (!dimension) return [];
    return [{ dimension, price, vatPercent: vat, step: step_size ?? 0, conditions }];
  });
}

/**
 * Reads an OCPI tariff of either version, under the network's own id. Untidy spelling is forgiven.
 * A price or restriction that cannot be understood refuses the whole tariff, because the rest of
 * it would give a wrong bill.
 */
export function readTariff(raw: unknown): { tariff: Tariff } | { reason: string } {
  const { data, error } = tariffSchema.safeParse(raw);
  if (error) {
    const faults = error.issues.slice(0, 3);
    const reasons = faults.map(({ path, message }) => `${path.join('.') || 'tariff'}: ${message}`);
    return { reason: reasons.join('; ') };
  }
  const prices = data.elements.flatMap((element) => element.price_components).length;
  if (prices === 0 || prices > tariffPolicy.maxRates) {
    return { reason: `elements: expected 1 to ${tariffPolicy.maxRates} prices, found ${prices}` };
  }
  return {
    tariff: {
      id: data.id,
      currency: data.currency,
      type: data.type,
      taxIncluded: data.tax_included === 'YES' || data.tax_included === true,
      validFrom: data.start_date_time,
      validUntil: data.end_date_time,
      minPrice: data.min_price,
      maxPrice: data.max_price,
      rates: data.elements.flatMap(ratesOf),
    },
  };
}
