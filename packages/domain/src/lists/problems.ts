import { Refusal, type Values } from '../errors';
import { listPolicy } from '../policy';
import type { Remark } from './model';

// The server sends these as codes. The command line and the back office word them here.

const { maxFileMb, maxUnzippedMb, maxRows, maxCells } = listPolicy;

const FILE_PROBLEMS = {
  empty: () => 'The file has no rows of stations.',
  file_size: () => `The file is over ${maxFileMb} MB. Split it, or gzip a CSV file.`,
  unzipped_size: () => `The file is over ${maxUnzippedMb} MB when unzipped. Split it.`,
  rows: () => `The file has more than ${maxRows} rows. Split it.`,
  cells: () => `The file spans more than ${maxCells} cells. Delete unused rows and columns.`,
  damaged: () => 'The file is damaged, or is not a CSV, gzipped CSV or XLSX file.',
  old_excel: () => 'The file is an .xls workbook or has a password. Save it as plain XLSX or CSV.',
  encoding: ({ encoding }) =>
    `The file is not text in ${encoding}. Save it as “CSV UTF-8”, or name its encoding.`,
  quotes: ({ row }) => `Row ${row} has a cell whose quotation marks do not pair up.`,
  no_column: ({ title }) => `The file has no column called “${title}”.`,
  no_positions: ({ titles }) =>
    `No latitude and longitude columns were recognised among: ${titles}. Name them.`,
  two_columns: ({ title }) => `The file has two columns called “${title}”. Rename one.`,
  no_kind: () => 'The file does not say what it lists. Name the kind: charging, swap or fuel.',
} satisfies Record<string, (values: Values) => string>;

type FileProblem = keyof typeof FILE_PROBLEMS;

const REMARKS: Record<Remark['code'], string> = {
  no_position: 'The latitude or longitude is missing',
  bad_position: 'The latitude or longitude is not a number',
  swapped_position: 'The position is outside India; latitude and longitude seem to be swapped',
  outside_india: 'The position is outside India',
  bad_price: 'The price is not a believable pump price',
  unknown_kind: 'It is not a charging, swap or fuel station',
  extra_cells: 'It has more cells than there are columns',
  repeated_header: 'It repeats the column names',
  totals: 'It is a row of totals',
  rough_position: 'The position is in whole degrees, so the pin may be far off',
  unknown_plug: 'The plug is not recognised, and shows as “Other”',
  bad_power: 'The power is not a believable number of kW, and was left out',
  bad_count: 'The number of chargers is unreadable, and was taken as one',
  bad_hours: 'The opening hours are unreadable, and were left out',
  bad_date: 'The date is unreadable, so prices carry the day of the import',
  no_fuel: 'It names no fuel that we list, so no fuel filter will find it',
};

export function listRefusal(problem: FileProblem, values: Values = {}): Refusal {
  return new Refusal('list_unreadable', { ...values, problem });
}

/** A sentence for the values of a `list_unreadable` refusal. */
export function explainListRefusal(values: Values): string {
  return FILE_PROBLEMS[values.problem as FileProblem](values);
}

export function explainRemark({ code, value }: Remark): string {
  return value ? `${REMARKS[code]} (${value}).` : `${REMARKS[code]}.`;
}
