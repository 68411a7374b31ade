import Papa from 'papaparse';

/** Papa Parse's own pattern misses a formula that has a line break or a leading space. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Pass amounts as numbers, so that a spreadsheet can add them up and a minus is not escaped. */
export type CsvCell = string | number | null | undefined;

/** The first row is the header. Without the byte-order mark, Excel garbles Indian scripts. */
export function writeCsv(rows: CsvCell[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
