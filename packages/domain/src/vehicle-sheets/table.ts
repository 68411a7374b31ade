import Papa from 'papaparse';
import { Refusal } from '../errors';
import { labelOf, tidyCell } from '../lists/cells';
import { fleetPolicy } from '../policy';

const DELIMITERS = [',', '\t', ';', '|'];
const MAX_ROWS_ABOVE_HEADER = 30;

/** Matched against a heading in lower case, without separators. The first match wins. */
const headingPatterns = {
  driverPhone: /^(drivers?)?(phone|mobile|mob|contact|whatsapp)|मोबाइल/,
  driverName: /^(assigned(to|driver)?|drivers?(name)?|nameof(the)?driver)$|ड्राइवर/,
  plate:
    /plate|^(vehicle|veh|car|cab)?(registration|regn|regd|reg|rc)(no|num|number)?$|^(vehicle|veh)(no|num|number)$|(गाड़ी|वाहन)(नंबर|संख्या|क्रमांक)/,
  tank: /tank|cylinder(capacity|size|kg)|(fuel|cng)capacity/,
  battery: /^battery(capacity|size)?(in)?(kwh)?$|^(capacity)?kwh$/,
  connectors: /connector|plug|chargingport/,
  fuel: /^(fuel|energy)(type|used|kind)?$|^typeoffuel$|powertrain|ईंधन/,
  body: /^(vehicle|body)?(type|class|category)$|^body$/,
  model: /model|मॉडल/,
  make: /^(make|maker|brand|manufacturer)$/,
  label: /^(vehicle|cab|car)?(name|nickname|label)$|^(vehicle|cab|car)$|^नाम$/,
};

type SheetColumn = keyof typeof headingPatterns;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Partial<Record<SheetColumn, string>>;
  /** It has text beyond the last heading, so an unquoted separator may have shifted its cells. */
  hasExtraCells: boolean;
}

function matchColumn(heading: string): SheetColumn | undefined {
  const label = labelOf(tidyCell(heading));
  const columns = Object.keys(headingPatterns) as SheetColumn[];
  return columns.find((column) => headingPatterns[column].test(label));
}

function parseRows(text: string, delimiter: string, preview = 0) {
  // After a space, the parser would take an opening quotation mark for part of the text.
  const compactText = text.replace(new RegExp(`([${delimiter}]) +"`, 'g'), '$1"');
  return Papa.parse<string[]>(compactText, { delimiter, newline: '\n', preview });
}

/** Picks the delimiter and row that give the most known headings, since titles mislead a count. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(text, delimiter, MAX_ROWS_ABOVE_HEADER).data.map((row, rowIndex) => {
      const columns = row.map(matchColumn);
      return { delimiter, rowIndex, columns, matchCount: new Set(columns.filter(Boolean)).size };
    }),
  );
  return candidates
    .filter(({ columns }) => columns.includes('plate'))
    .sort((a, b) => b.matchCount - a.matchCount || b.columns.length - a.columns.length)[0];
}

/** False for a blank row, a repeated header and a row of totals. */
function isDataRow(cells: SheetRow['cells']): boolean {
  const { plate = '' } = cells;
  const hasText = Object.values(cells).some((text) => labelOf(text) !== '');
  return hasText && matchColumn(plate) !== 'plate' && !/^(grand |sub ?)?total\b/i.test(plate);
}

/** Splits a CSV file or pasted cells into the data rows below its header. */
export function parseSheetTable(sheetText: string): SheetRow[] {
  const tooLarge = new Refusal('fleet_sheet_too_large', { maxCount: fleetPolicy.maxVehicles });
  if (sheetText.length > fleetPolicy.maxSheetLength) throw tooLarge;
  if (sheetText.includes('\0') || sheetText.includes('\uFFFD')) {
    throw new Refusal('fleet_sheet_not_text');
  }

  const text = sheetText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) throw new Refusal('fleet_sheet_no_header');
  const { data, errors } = parseRows(text, header.delimiter);
  // An open quotation swallows the rows after it, which would then go unreported.
  if (errors[0]) throw new Refusal('fleet_sheet_open_quote', { row: (errors[0].row ?? 0) + 1 });

  const rows: SheetRow[] = [];
  for (const [rowIndex, row] of data.entries()) {
    if (rowIndex <= header.rowIndex) continue;
    const values = row.map(tidyCell);
    const cells: SheetRow['cells'] = {};
    for (const [columnIndex, value] of values.entries()) {
      const column = header.columns[columnIndex];
      if (column && value) cells[column] ??= value;
    }
    if (!isDataRow(cells)) continue;
    const hasExtraCells = values.slice(header.columns.length).some(Boolean);
    rows.push({ rowNumber: rowIndex + 1, cells, hasExtraCells });
    if (rows.length > fleetPolicy.maxVehicles) throw tooLarge;
  }
  return rows;
}
