import { parseRupees } from '../input';
import { listPolicy } from '../policy';
import { fuels, type Fuel } from '../stations';
import { labelOf, readFigure, remembering } from './cells';
import { readDay } from './dates';
import type { Cells, ListedFuel, RaiseDoubt, Remark } from './model';

const NAMES: Record<Fuel, RegExp> = {
  petrol: /petrol(?!eum)|gasoline|motorspirit|^ms/,
  cng: /cng|cbg|naturalgas/,
  biodiesel: /biodiesel|b100/,
  h2: /hydrogen|^h2$/,
};

/** Some lists tick a fuel's column where others price it. */
const SOLD = /^(y|yes|true|available|1|✓|✔)$/i;
const NOT_SOLD = /^(n|no|false|0+([.,]0+)?)$/i;

const dayOf = remembering(readDay);

export const fuelsNamed = remembering((text) =>
  fuels.filter((fuel) => NAMES[fuel].test(labelOf(text))),
);

function readPrice(text: string, fuel: Fuel): string | null {
  const bare = text.replace(/ ?(\/|per) ?(l|ltr|litre|liter|kg)\.?$/i, '');
  const rupees = readFigure(bare) ?? (parseRupees(bare) ?? 0) / 100;
  const { least, most } = listPolicy.pumpPrices[fuel];
  return rupees >= least && rupees <= most ? rupees.toFixed(2) : null;
}

/** Each fuel that a row offers, with the text of its price. */
function offered(cells: Cells, fallback: Fuel | undefined): [Fuel, string][] {
  const inColumns = fuels.flatMap((fuel): [Fuel, string][] => {
    const text = cells[fuel];
    return text && !NOT_SOLD.test(text) ? [[fuel, SOLD.test(text) ? '' : text]] : [];
  });
  let named = fuelsNamed(cells.fuel || cells.kind || '');
  if (named.length + inColumns.length === 0 && !cells.fuel) {
    // An outlet in a list of petrol prices sells petrol, even where its price is missing.
    const implied = fallback ?? (cells.petrol === '' ? 'petrol' : null);
    named = implied ? [implied] : fuelsNamed(cells.name ?? '');
  }
  const price = named.length === 1 ? (cells.price ?? '').replace(NOT_SOLD, '') : '';
  return [...named.map((fuel): [Fuel, string] => [fuel, price]), ...inColumns];
}

/** One offer per fuel: a priced one before an unpriced one, and then the newest. */
export function latestFuels(offers: ListedFuel[]): ListedFuel[] {
  const best = [...offers].sort(
    (a, b) =>
      Number(!a.pricePerUnit) - Number(!b.pricePerUnit) || (b.notedAt ?? 0) - (a.notedAt ?? 0),
  );
  return fuels.flatMap((fuel) => best.find((offer) => offer.fuel === fuel) ?? []);
}

export function readFuels(
  cells: Cells,
  fallback: Fuel | undefined,
  doubt: RaiseDoubt,
): ListedFuel[] | Remark<'bad_price'> {
  const notedAt = cells.date ? dayOf(cells.date) : null;
  const offers: ListedFuel[] = [];
  for (const [fuel, text] of offered(cells, fallback)) {
    const pricePerUnit = text ? readPrice(text, fuel) : null;
    if (text && !pricePerUnit) return { code: 'bad_price', value: `${fuel}: ${text}` };
    offers.push({ fuel, pricePerUnit, notedAt });
  }
  if (offers.length === 0) doubt('no_fuel', cells.fuel ?? '');
  if (cells.date && notedAt === null) doubt('bad_date', cells.date);
  return latestFuels(offers);
}
