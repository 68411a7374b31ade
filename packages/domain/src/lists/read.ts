import { listPolicy } from '../policy';
import { labelOf, tidyCell } from './cells';
import { findHeader, hasPositions, likeliestHeader, listFields, type Header } from './columns';
import type {
  Cells,
  ListedSite,
  ListOptions,
  RaiseDoubt,
  Remark,
  SkipReason,
  StationList,
  Table,
} from './model';
import { listRefusal } from './problems';
import { readRow } from './row';
import { groupIntoSites } from './sites';

const LONGEST_QUOTE = 200;
/** An average of positions lies in India too, and would pass for a station. */
const TOTALS = /^ *((grand |sub-? ?)?totals?|sum|average)[ :]*$/i;

const hasText = (row: string[]) => row.some((cell) => cell.trim());

function checkHeader(header: Header | undefined, named: Cells = {}): void {
  if (!header) throw listRefusal('empty');
  const { titles, columns } = header;
  for (const field of listFields) {
    const title = named[field];
    if (title && !columns.has(field)) throw listRefusal('no_column', { title });
  }
  if (!hasPositions(header)) {
    const found = titles.map(tidyCell).filter(Boolean).join(', ');
    throw listRefusal('no_positions', { titles: found.slice(0, LONGEST_QUOTE) });
  }
  for (const field of ['lat', 'lng'] as const) {
    const title = titles[columns.get(field) ?? -1];
    if (title && titles.filter((other) => labelOf(other) === labelOf(title)).length > 1) {
      throw listRefusal('two_columns', { title });
    }
  }
}

function readUnder(
  { titles, columns }: Header,
  row: string[],
  options: ListOptions,
  doubt: RaiseDoubt,
): ListedSite | Remark<SkipReason> {
  // An unquoted separator has pushed the later cells under the wrong titles.
  if (hasText(row.slice(titles.length))) return { code: 'extra_cells', value: '' };
  if (titles.every((title, at) => title === row[at])) return { code: 'repeated_header', value: '' };
  if (TOTALS.test(row.find((cell) => cell.trim()) ?? '')) return { code: 'totals', value: '' };
  const cells: Cells = {};
  for (const [field, column] of columns) cells[field] = tidyCell(row[column] ?? '');
  return readRow(cells, options, doubt);
}

/** Turns a file's tables into sites, and accounts for every row. */
export function readTables(tables: Table[], options: ListOptions = {}): StationList {
  const filled = tables
    .filter(({ rows }) => rows.some(hasText))
    .map((table) => ({ ...table, ...findHeader(table.rows, options.columns) }));
  const readable = filled.filter(hasPositions);
  checkHeader(likeliestHeader(filled), options.columns);

  const read: ListedSite[] = [];
  const skipped: StationList['skipped'] = [];
  const doubts: StationList['doubts'] = [];
  for (const table of readable) {
    const sheet = readable.length > 1 ? table.sheet : null;
    table.rows.forEach((cells, index) => {
      if (index <= table.index || !hasText(cells)) return;
      if (read.length + skipped.length === listPolicy.maxRows) throw listRefusal('rows');
      const at = (value: string) => ({
        sheet,
        row: index + 1,
        value: value.slice(0, LONGEST_QUOTE),
      });
      const result = readUnder(table, cells, options, (code, value) =>
        doubts.push({ code, ...at(value) }),
      );
      if ('code' in result) skipped.push({ code: result.code, ...at(result.value) });
      else read.push(result);
    });
  }

  const rows = read.length + skipped.length;
  if (rows === 0) throw listRefusal('empty');
  if (read.length === 0 && skipped.some(({ code }) => code === 'unknown_kind')) {
    throw listRefusal('no_kind');
  }
  const sites = groupIntoSites(read);
  const unreadSheets = filled.flatMap((table) => (hasPositions(table) ? [] : (table.sheet ?? [])));
  return { rows, sites, merged: read.length - sites.length, skipped, doubts, unreadSheets };
}
