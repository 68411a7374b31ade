import { z } from 'zod';
import { parseRupees } from '../input';
import { plainText } from '../input/text';
import { toPaise, type Paise } from '../money';
import { listPolicy, officePolicy } from '../policy';
import { id, paise } from '../schemas';
import { fuels, type Fuel, type Station } from '../stations';
import { DAY, istDate, istMidnight, type Instant } from '../time';
import { packTypes } from '../vehicles';

export const pricedKinds = ['fuel', 'swap'] as const;
export type PricedKind = (typeof pricedKinds)[number];

/** A product is a fuel or a pack type. */
export const productsByKind: Record<PricedKind, readonly string[]> = {
  fuel: fuels,
  swap: packTypes,
};

/** A row of the price grid. */
export interface PricedStation extends Pick<Station, 'id' | 'name' | 'city' | 'kind'> {
  /** By product. One that is not sold is absent. */
  prices: Record<string, Paise>;
}

export interface PriceEntry {
  stationId: string;
  product: string;
  pricePaise: Paise;
}

/** `priceSchedules/{operatorId}`: the prices that apply at `dueAt`. */
export interface PriceSchedule {
  id: string;
  entries: PriceEntry[];
  dueAt: Instant | null;
}

export const getPriceKey = ({ stationId, product }: Omit<PriceEntry, 'pricePaise'>) =>
  `${stationId} ${product}`;

const isFuel = (product: string): product is Fuel => productsByKind.fuel.includes(product);

export function getPriceLimits(product: string): { minPaise: Paise; maxPaise: Paise } {
  if (!isFuel(product)) return officePolicy.priceLimits;
  const { least, most } = listPolicy.pumpPrices[product];
  return { minPaise: least * 100, maxPaise: most * 100 };
}

export function isValidPrice(product: string, pricePaise: Paise): boolean {
  const { minPaise, maxPaise } = getPriceLimits(product);
  return pricePaise >= minPaise && pricePaise <= maxPaise;
}

export const priceChangeSchema = z
  .object({
    stationId: id,
    product: z.string().refine((product) => Object.values(productsByKind).flat().includes(product)),
    pricePaise: paise,
    /** The price that staff saw, or null if the product was not sold. */
    previousPaise: paise.nullable(),
  })
  .refine(({ product, pricePaise }) => isValidPrice(product, pricePaise), { path: ['pricePaise'] });
export type PriceChange = z.output<typeof priceChangeSchema>;

export function toPricedStation(station: Station): PricedStation {
  const prices = Object.fromEntries([
    ...station.fuels.flatMap(({ fuel, pricePerUnit }) =>
      pricePerUnit ? [[fuel, toPaise(pricePerUnit)]] : [],
    ),
    ...station.packs.map(({ packType, pricePaise }) => [packType, pricePaise]),
  ]);
  return { id: station.id, name: station.name, city: station.city, kind: station.kind, prices };
}

export function toStationChanges({ product, pricePaise }: PriceEntry) {
  return isFuel(product)
    ? { fuel: { fuel: product, pricePaise } }
    : { pack: { packType: product, pricePaise } };
}

/** The first daily price revision after `now`. */
export function getNextRevisionAt(now: Instant): Instant {
  const today = istMidnight(istDate(now)) + officePolicy.priceRevisionTime;
  return today > now ? today : today + DAY;
}

/** Paise from a cell such as "102.86", "Rs. 102,86/L" or "102.86000000000001", or null. */
export function parsePrice(text: string): Paise | null {
  const amount = plainText(text)
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/ ?(\/|per) ?(l|lt|ltr|litre|liter|kg|pack)\.?$/i, '')
    // A grouping comma is followed by three digits, or by two and another comma.
    .replace(/(?<=\d),(?=\d{1,2}(?![\d,]))/, '.')
    .replace(/\d+\.\d{3,}/, (digits) => {
      const rounded = Number(digits).toFixed(2);
      return Math.abs(Number(rounded) - Number(digits)) < 1e-6 ? rounded : digits;
    });
  return parseRupees(amount);
}
