import { listPolicy } from '../policy';
import { labelOf } from './cells';

const SITE =
  '(ev)?(charging|swap|swapping|fuel|cng|petrol|retail)?(station|site|outlet|pump|ro|pcs)';
const DEGREES = '(in)?(dd|deg|degrees?|decimal|decimaldegrees|wgs84|n|e)?';
const KW = '(in)?(kw|w|watts)?';
const HOW_MANY = '(total)?(noof|numberof|num|total)';
const PRICE = '(price|rate|rsp)?(in)?(inr|rs|rupees)?(per)?(l|ltr|litre|liter|kg|unit)?';

const priceOf = (fuel: string) => [`(price|rate|fuel)?(of)?(${fuel})${PRICE}`];

/** Each field's usual titles, in small letters with no separators, the surest first. */
const TITLES = {
  lat: [`(gps|geo|location|${SITE})?(lat|latt?itude)${DEGREES}|अक्षांश`, 'y(coord|coordinate)?'],
  lng: [
    `(gps|geo|location|${SITE})?(lng|lon|long|longitude|longtitude)${DEGREES}|देशांतर`,
    'x(coord|coordinate)?',
  ],
  position: ['(gps|geo)?(coordinates?|coords|lat(itude)?(lng|lon|long|longitude))|gps|geolocation'],
  name: [`(${SITE}|location)name|nameof(the)?${SITE}|name|नाम`, `${SITE}|title|dealership(name)?`],
  operator: [
    '(nameof(the)?)?(operator|cpo|chargepointoperator|brand)(name)?',
    '(network|company|oilcompany|omc|provider|agency)(name)?',
  ],
  address: [`(${SITE}|full|street|postal|location)?address(line)?1?|पता`, 'location|addr|street'],
  city: ['(addr)?(city|town|village){1,3}(name)?|शहर', 'district(name)?'],
  kind: [`kind|${SITE}(kind|type)|typeof${SITE}`, 'type|category|amenity'],
  plug: [
    '(connector|plug|gun|socket)s?(types?|standards?)|types?of(connector|plug|gun)s?',
    'types?ofchargers?(installed)?(connectors?)?|chargertypes?',
    'connectors?|plugs?|standard',
  ],
  power: [
    `(connector|gun)(rating|power|capacity)${KW}`,
    `(charger|rated|max|output)?(power|powerrating|capacity)${KW}|chargerrating${KW}|(rating)?kw`,
  ],
  chargers: [
    `${HOW_MANY}(chargers?|chargingpoints|evses?)|chargers|chargercount|count|quantity|qty`,
  ],
  guns: [`${HOW_MANY}(connector|gun|plug)s?|(connector|gun)count|guns`],
  packType: ['(battery|pack|batterypack)types?'],
  fuel: ['fuels?(types?)?|typeoffuel|products?'],
  price: [`(?=price|rate|rsp)${PRICE}`],
  petrol: priceOf('petrol|ms'),
  cng: priceOf('cng'),
  biodiesel: priceOf('biodiesel'),
  h2: priceOf('h2|hydrogen'),
  hours: ['(opening|operating|working|open|business)?(hours|timings?)|openingtimes'],
  date: ['(captured|(last)?updated)(on|at|date)?|pricedate|aso[nf](date)?', 'date'],
};

export type ListField = keyof typeof TITLES;
export const listFields = Object.keys(TITLES) as ListField[];

type Named = Partial<Record<ListField, string>>;

const PATTERNS = listFields.flatMap((field) =>
  TITLES[field].map((titles) => [field, new RegExp(`^(${titles})$`)] as const),
);

export interface Header {
  /** Its place among the table's rows. */
  index: number;
  titles: string[];
  columns: Map<ListField, number>;
}

function columnsOf(titles: string[], named: Named): Header['columns'] {
  const labels = titles.map(labelOf);
  const columns: Header['columns'] = new Map();
  function claim(field: ListField, fits: (label: string) => boolean) {
    const taken = [...columns.values()];
    const column = labels.findIndex((label, at) => !taken.includes(at) && label && fits(label));
    if (column >= 0 && !columns.has(field)) columns.set(field, column);
  }
  for (const field of listFields) {
    const title = labelOf(named[field] ?? '');
    claim(field, (label) => label === title);
  }
  for (const [field, pattern] of PATTERNS) {
    if (!named[field]) claim(field, (label) => pattern.test(label));
  }
  return columns;
}

export function hasPositions({ columns }: Header): boolean {
  return (columns.has('lat') && columns.has('lng')) || columns.has('position');
}

/** The likeliest of some rows to be the column names. Of equals, the first. */
export function likeliestHeader<Found extends Header>(headers: Found[]): Found | undefined {
  const filled = ({ titles }: Header) => titles.filter((title) => title.trim()).length;
  return [...headers].sort(
    (a, b) =>
      Number(hasPositions(b)) - Number(hasPositions(a)) ||
      b.columns.size - a.columns.size ||
      filled(b) - filled(a),
  )[0];
}

export function findHeader(rows: string[][], named: Named = {}): Header {
  const headers = rows
    .slice(0, listPolicy.headerWithinRows)
    .map((titles, index) => ({ index, titles, columns: columnsOf(titles, named) }));
  return likeliestHeader(headers) ?? { index: 0, titles: [], columns: new Map() };
}
