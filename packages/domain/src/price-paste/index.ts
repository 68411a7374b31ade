import Papa from 'papaparse';
import { groupBy, sumBy } from '../groups';
import { labelOf, tidyCell } from '../lists/cells';
import { fuelsNamed } from '../lists/fuels';
import { getPriceKey, parsePrice, type PricedStation, type PriceEntry } from '../office';
import { officePolicy } from '../policy';

const DELIMITERS = ['\t', ';', '|', ','];
const PRICE_TITLE = /price|rate|rsp|mrp/;
/** Columns that a revision sheet puts beside the new price. */
const COMPARISON_TITLE = /old|current|previous|existing|yesterday|diff|change|increase/;
/** Branded grades, which have their own prices. */
const PREMIUM_GRADE = /premium|power|speed|xtra|extra|xp\d/;

interface PasteProblem {
  code:
    | 'too_large'
    | 'no_stations'
    | 'no_header'
    | 'outside_grid'
    | 'ambiguous_columns'
    | 'unknown_station'
    | 'ambiguous_station'
    | 'extra_cells'
    | 'bad_price'
    | 'conflicting_prices';
  /** Counted from 1. Null for a problem that rejects the whole paste. */
  row: number | null;
  value: string;
}

export interface PasteResult {
  entries: PriceEntry[];
  problems: PasteProblem[];
}

interface PasteTarget {
  stations: Pick<PricedStation, 'id' | 'name' | 'city'>[];
  products: readonly string[];
  /** The grid's rows and columns from the focused cell on, for a paste that names no station. */
  anchor?: { stationIds: string[]; products: readonly string[] };
}

type Row = string[];
type StationMatcher = ReturnType<typeof createStationMatcher>;
/** Returns a row's price cells. */
type RowReader = (row: Row) => { product: string; text: string }[];

function rejectPaste(code: PasteProblem['code'], value = ''): PasteResult {
  return { entries: [], problems: [{ code, row: null, value }] };
}

function parseRows(text: string, delimiter: string): Row[] {
  const normalized = text
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`([${delimiter}]) +"`, 'g'), '$1"');
  const { data } = Papa.parse<Row>(normalized, { delimiter, newline: '\n' });
  // `tidyCell` empties an error such as #N/A, which would silently leave yesterday's price.
  return data.map((row) => row.map((cell) => /^\s*(#\S+)\s*$/.exec(cell)?.[1] ?? tidyCell(cell)));
}

/** Sheets often leave out the brand, so "Residency Road" matches "Palash Fuels Residency Road". */
function listNameSuffixes(name: string): string[] {
  const words = name.split(/\s+/);
  return words
    .map((_, index) => labelOf(words.slice(index + 1).join('')))
    .filter((suffix) => /^\p{L}.{3}/u.test(suffix));
}

function createStationMatcher(stations: PasteTarget['stations']) {
  const byName = groupBy(stations, ({ name }) => labelOf(name));
  const bySuffix = groupBy(
    stations.flatMap((station) =>
      listNameSuffixes(station.name).map((suffix) => ({ ...station, suffix })),
    ),
    ({ suffix }) => suffix,
  );
  const findAll = (cell = '') => byName.get(labelOf(cell)) ?? bySuffix.get(labelOf(cell)) ?? [];
  /** A whole name outweighs a suffix, which a column of cities can also match. */
  const getScore = (cell = '') =>
    byName.has(labelOf(cell)) ? 1000 : Math.sign(findAll(cell).length);
  return { findAll, getScore };
}

/** The delimiter and the column under which the most stations are recognised. */
function findStationColumn(text: string, matcher: StationMatcher) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const rows = parseRows(text, delimiter);
    const cells = rows.flatMap((row) => row.map((cell, column) => ({ cell, column })));
    return [...groupBy(cells, ({ column }) => column)].map(([column, columnCells]) => ({
      delimiter,
      rows,
      column,
      score: sumBy(columnCells, ({ cell }) => matcher.getScore(cell)),
    }));
  });
  return candidates.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0];
}

function findProduct(text: string, products: readonly string[]): string | undefined {
  const label = labelOf(text);
  const namedFuels: string[] = PREMIUM_GRADE.test(label) ? [] : fuelsNamed(text);
  const matches = products.filter(
    (product) =>
      namedFuels.includes(product) || (product.includes('-') && label.includes(labelOf(product))),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Joins a merged title such as "Petrol" to the "Old" and "New" below it. */
function joinHeaderRows(titles: Row, subtitles: Row): Row {
  let mergedTitle = '';
  return Array.from({ length: Math.max(titles.length, subtitles.length) }, (_, column) => {
    const [title = '', subtitle = ''] = [titles[column], subtitles[column]];
    mergedTitle = title || (subtitle && mergedTitle);
    return `${mergedTitle} ${subtitle}`.trim();
  });
}

/** The last row that has a title matching `isPriceTitle`, without the station column's title. */
function findTitles(
  headRows: Row[],
  stationColumn: number,
  isPriceTitle: (title: string) => boolean,
) {
  const filledRows = headRows.filter((row) => row.some(Boolean));
  const candidates = filledRows.flatMap((row, index) => {
    const nextRow = filledRows[index + 1];
    // A lone cell above other rows is the sheet's heading.
    if (nextRow && row.filter(Boolean).length === 1) return [];
    const ownTitles = row.map((title, column) => (column === stationColumn ? '' : title));
    if (!ownTitles.some(isPriceTitle)) return [];
    const hasSubtitles = nextRow?.every((cell) => parsePrice(cell) === null);
    const titles = nextRow && hasSubtitles ? joinHeaderRows(ownTitles, nextRow) : ownTitles;
    return [titles.map((title, column) => (column === stationColumn ? '' : title))];
  });
  return candidates.at(-1);
}

function findColumns(titles: Row, isMatch: (title: string) => boolean) {
  const columns = titles.flatMap((title, index) => (isMatch(title) ? { title, index } : []));
  const newColumns = columns.filter(({ title }) => !COMPARISON_TITLE.test(labelOf(title)));
  return newColumns.length > 0 ? newColumns : columns;
}

interface Layout {
  titles: Row;
  /** The candidate columns of each price. More than one is ambiguous. */
  columnGroups: ReturnType<typeof findColumns>[];
  readRow: RowReader;
}

/** A column for each product. */
function findWideLayout(
  headRows: Row[],
  stationColumn: number,
  products: readonly string[],
): Layout | null {
  const titles = findTitles(headRows, stationColumn, (title) =>
    Boolean(findProduct(title, products)),
  );
  if (!titles) return null;
  const groups = products.map((product) => ({
    product,
    columns: findColumns(titles, (title) => findProduct(title, products) === product),
  }));
  const readRow: RowReader = (row) =>
    groups.flatMap(({ product, columns }) =>
      columns.map(({ index }) => ({ product, text: row[index] ?? '' })),
    );
  return { titles, columnGroups: groups.map(({ columns }) => columns), readRow };
}

/** A row for each station and product, with one price column. */
function findLongLayout(
  headRows: Row[],
  stationColumn: number,
  products: readonly string[],
): Layout | null {
  const isPriceTitle = (title: string) => PRICE_TITLE.test(labelOf(title));
  const titles = findTitles(headRows, stationColumn, isPriceTitle);
  const productColumn = titles?.findIndex(
    (title) => /fuel|product|pack/.test(labelOf(title)) && !isPriceTitle(title),
  );
  if (!titles || productColumn === undefined || productColumn < 0) return null;
  const columns = findColumns(titles, isPriceTitle);
  const readRow: RowReader = (row) => {
    const product = findProduct(row[productColumn] ?? '', products);
    return product ? columns.map(({ index }) => ({ product, text: row[index] ?? '' })) : [];
  };
  return { titles, columnGroups: [columns], readRow };
}

/** Drops every price of a station and product that has two different ones. */
function removeConflicts(cells: (PriceEntry & { row: number; name: string })[]): PasteResult {
  const result: PasteResult = { entries: [], problems: [] };
  for (const [first, ...repeats] of groupBy(cells, getPriceKey).values()) {
    if (!first) continue;
    const { row, name, ...entry } = first;
    const conflict = repeats.find(({ pricePaise }) => pricePaise !== entry.pricePaise);
    if (conflict)
      result.problems.push({ code: 'conflicting_prices', row: conflict.row, value: name });
    else result.entries.push(entry);
  }
  return result;
}

function readTable(
  { rows, column, delimiter }: NonNullable<ReturnType<typeof findStationColumn>>,
  matcher: StationMatcher,
  products: readonly string[],
): PasteResult {
  const headRows = rows.slice(
    0,
    rows.findIndex((row) => matcher.getScore(row[column]) > 0),
  );
  const layout =
    findWideLayout(headRows, column, products) ?? findLongLayout(headRows, column, products);
  if (!layout) return rejectPaste('no_header');
  const ambiguous = layout.columnGroups.find((columns) => columns.length > 1);
  if (ambiguous)
    return rejectPaste('ambiguous_columns', ambiguous.map(({ title }) => title).join(', '));

  const problems: PasteProblem[] = [];
  const cells = rows.flatMap((row, index) => {
    const skipRow = (code: PasteProblem['code'], value: string) => {
      problems.push({ code, row: index + 1, value });
      return [];
    };
    const name = row[column] ?? '';
    const priceCells = layout.readRow(row).filter(({ text }) => text);
    const namesakes = matcher.findAll(name);
    if (namesakes.length === 0) {
      return priceCells.some(({ text }) => parsePrice(text))
        ? skipRow('unknown_station', name)
        : [];
    }
    const isInCity = ({ city }: { city: string }) =>
      row.some((cell) => labelOf(cell) === labelOf(city));
    const [station, ...others] = namesakes.length > 1 ? namesakes.filter(isInCity) : namesakes;
    if (!station || others.length > 0) return skipRow('ambiguous_station', name);
    // An unquoted decimal comma would shift every later price by a column.
    if (delimiter === ',' && row.slice(layout.titles.length).some(Boolean))
      return skipRow('extra_cells', name);

    return priceCells.flatMap(({ product, text }) => {
      const pricePaise = parsePrice(text);
      if (pricePaise === null) return skipRow('bad_price', text);
      return pricePaise === 0
        ? []
        : { stationId: station.id, product, pricePaise, row: index + 1, name };
    });
  });
  const { entries, problems: conflicts } = removeConflicts(cells);
  return { entries, problems: [...problems, ...conflicts] };
}

/** Position alone places these prices, so any doubt rejects them all. */
function readBlock(text: string, anchor: PasteTarget['anchor']): PasteResult {
  if (!anchor) return rejectPaste('no_stations');
  const entries: PriceEntry[] = [];
  for (const [rowIndex, row] of parseRows(text, '\t').entries()) {
    for (const [column, cell] of row.entries()) {
      const pricePaise = cell ? parsePrice(cell) : 0;
      if (pricePaise === null) return rejectPaste('no_stations');
      if (pricePaise === 0) continue;
      const [stationId, product] = [anchor.stationIds[rowIndex], anchor.products[column]];
      if (!stationId || !product) return rejectPaste('outside_grid');
      entries.push({ stationId, product, pricePaise });
    }
  }
  return { entries, problems: [] };
}

/** Reads cells copied from a spreadsheet, or CSV text. An empty or zero cell changes nothing. */
export function readPastedPrices(
  text: string,
  { stations, products, anchor }: PasteTarget,
): PasteResult {
  if (text.length > officePolicy.maxPasteLength) return rejectPaste('too_large');
  const matcher = createStationMatcher(stations);
  const table = findStationColumn(text, matcher);
  return table ? readTable(table, matcher, products) : readBlock(text, anchor);
}
