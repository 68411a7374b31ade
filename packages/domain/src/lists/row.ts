import { findStreetName } from '../addresses';
import { brandKey, brandNames } from '../brands';
import { roundPosition } from '../geo';
import { fuels } from '../stations';
import { labelOf, remembering } from './cells';
import { readChargers, sumChargers } from './chargers';
import type { ListField } from './columns';
import { readAddress, withoutContacts } from './contacts';
import { fuelsNamed, readFuels } from './fuels';
import { readHours } from './hours';
import type {
  Cells,
  ListedKind,
  ListedSite,
  ListOptions,
  RaiseDoubt,
  Remark,
  SkipReason,
} from './model';
import { readPosition } from './position';

/** How a cell names each kind, the columns that give it away, and what a nameless site is called. */
const KINDS: { kind: ListedKind; word: RegExp; fields: ListField[]; title: string }[] = [
  { kind: 'swap', word: /swap|^bss$/, fields: ['packType'], title: 'Swap station' },
  {
    kind: 'charging',
    word: /charg|electric|^(ev|evse|evcs|pcs)$/,
    fields: ['plug', 'power'],
    title: 'Charging station',
  },
  { kind: 'fuel', word: /fuel|pump|diesel|gas/, fields: ['fuel', ...fuels], title: 'Fuel station' },
];

const kindNamed = remembering((text): ListedKind | undefined => {
  const named = KINDS.find(({ word }) => word.test(labelOf(text)));
  return named?.kind ?? (fuelsNamed(text).length > 0 ? 'fuel' : undefined);
});

function readKind(cells: Cells, options: ListOptions) {
  const said = kindNamed(cells.kind ?? '') ?? options.kind ?? (options.fuel && 'fuel');
  if (said) return KINDS.find(({ kind }) => kind === said);
  const possible = KINDS.filter(({ fields }) => fields.some((field) => field in cells));
  if (possible.length === 1) return possible[0];
  return possible.find(({ fields }) => fields.some((field) => cells[field]));
}

const readOperator = remembering((text) => {
  // Tables copied from a PDF break long words where the column ended.
  const whole = withoutContacts(text).replace(/(\p{L}{8,}) ([a-z]|ION)\b/gu, '$1$2');
  return { name: brandNames(whole)[0] ?? whole, key: brandKey(whole) };
});

function readCity(text: string): string {
  const city = readAddress(text);
  if (city !== city.toUpperCase()) return city;
  return city.replace(/\B[A-Z]+/g, (rest) => rest.toLowerCase());
}

const cityOf = remembering(readCity);
const hoursOf = remembering(readHours);

export function readRow(
  cells: Cells,
  options: ListOptions,
  doubt: RaiseDoubt,
): ListedSite | Remark<SkipReason> {
  const position = readPosition(cells);
  if ('code' in position) return position;
  const sort = readKind(cells, options);
  if (!sort) return { code: 'unknown_kind', value: cells.kind ?? '' };
  const { kind, title } = sort;
  const offers = kind === 'fuel' ? readFuels(cells, options.fuel, doubt) : [];
  if ('code' in offers) return offers;

  const { lat, lng } = roundPosition(position);
  if (Number.isInteger(lat) && Number.isInteger(lng)) doubt('rough_position', `${lat}, ${lng}`);
  const hours = cells.hours ? hoursOf(cells.hours) : null;
  if (cells.hours && !hours) doubt('bad_hours', cells.hours);
  const operator = readOperator(cells.operator ?? '');
  const city = cityOf(cells.city ?? '');
  const address = cells.address ? readAddress(cells.address) : '';
  return {
    key: [kind, operator.key, lat, lng].join(),
    kind,
    name:
      withoutContacts(cells.name ?? '') ||
      [operator.name || title, findStreetName(address, city, operator.name) || city]
        .filter(Boolean)
        .join(', '),
    operatorName: operator.name,
    address,
    city,
    ...position,
    hours,
    listedChargers: kind === 'charging' ? sumChargers(readChargers(cells, doubt)) : [],
    fuels: offers,
  };
}
