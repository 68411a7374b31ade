import type { Fuel, Station } from '../stations';
import type { Decimal } from '../money';
import type { Instant } from '../time';
import type { ListField } from './columns';

export const listedKinds = ['charging', 'swap', 'fuel'] as const;
export type ListedKind = (typeof listedKinds)[number];

/** A CSV file, or one sheet of a workbook. Empty rows are kept, so that rows keep their numbers. */
export interface Table {
  sheet: string | null;
  rows: string[][];
}

/** One row's cells. A field that the file has no column for is missing. */
export type Cells = Partial<Record<ListField, string>>;

export interface ListOptions {
  /** For rows that do not say. */
  kind?: ListedKind;
  /** For fuel stations whose rows name no fuel. */
  fuel?: Fuel;
  /** The file's own titles, for columns that are not recognised. */
  columns?: Cells;
}

export interface ListedFuel {
  fuel: Fuel;
  pricePerUnit: Decimal | null;
  /** The day on which the list says that it noted the price. */
  notedAt: Instant | null;
}

export interface ListedSite extends Pick<
  Station,
  'kind' | 'name' | 'operatorName' | 'address' | 'city' | 'lat' | 'lng' | 'hours' | 'listedChargers'
> {
  /** The same for this site in any later edition of the list. */
  key: string;
  fuels: ListedFuel[];
}

export type SkipReason =
  | 'no_position'
  | 'bad_position'
  | 'swapped_position'
  | 'outside_india'
  | 'bad_price'
  | 'unknown_kind'
  | 'extra_cells'
  | 'repeated_header'
  | 'totals';

/** Something in a row that was imported all the same. */
type Doubt =
  | 'rough_position'
  | 'unknown_plug'
  | 'bad_power'
  | 'bad_count'
  | 'bad_hours'
  | 'bad_date'
  | 'no_fuel';

export interface Remark<Code extends SkipReason | Doubt = SkipReason | Doubt> {
  code: Code;
  /** What the row had there. */
  value: string;
}

export interface RowRemark<
  Code extends SkipReason | Doubt = SkipReason | Doubt,
> extends Remark<Code> {
  /** Named only where stations came from more than one sheet. */
  sheet: string | null;
  /** As a spreadsheet numbers it. */
  row: number;
}

export type RaiseDoubt = (code: Doubt, value: string) => void;

/** `rows` = `sites.length` + `merged` + `skipped.length`. */
export interface StationList {
  /** Every row below the column names that has anything in it. */
  rows: number;
  sites: ListedSite[];
  /** Rows that added to the site of an earlier row. */
  merged: number;
  skipped: RowRemark<SkipReason>[];
  doubts: RowRemark<Doubt>[];
  /** Sheets that have rows, but no columns of positions. */
  unreadSheets: string[];
}
