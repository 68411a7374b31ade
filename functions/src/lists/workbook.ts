import { listRefusal, type Table } from '@urjapath/domain/lists';
import { listPolicy } from '@urjapath/domain/policy';
import { unzipSync } from 'fflate';
// This entry point never unzips more than an archive declares, which is the size that we check.
import readXlsxFile from 'read-excel-file/universal';

const CELL_ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills a sheet out to its furthest cell, however empty the space before it. */
function spannedCells(xml: Uint8Array): number {
  let [columns, rows] = [1, 0];
  for (const [, column = '', row] of new TextDecoder().decode(xml).matchAll(CELL_ADDRESS)) {
    columns = Math.max(columns, columnNumber(column));
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

function checkSize(bytes: Uint8Array, maxUnzippedBytes: number): void {
  let unzipped = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unzipped += originalSize;
      if (unzipped > maxUnzippedBytes) throw listRefusal('unzipped_size');
      return name.endsWith('.xml');
    },
  });
  const cells = Object.values(parts).reduce((sum, xml) => sum + spannedCells(xml), 0);
  if (cells > listPolicy.maxCells) throw listRefusal('cells');
}

const textOf = (cell: unknown) => (cell instanceof Date ? cell.toJSON() : String(cell ?? '')) ?? '';

export async function readWorkbook(bytes: Uint8Array, maxUnzippedBytes: number): Promise<Table[]> {
  checkSize(bytes, maxUnzippedBytes);
  const sheets = await readXlsxFile(new Uint8Array(bytes).buffer);
  return sheets.map(({ sheet, data }) => ({ sheet, rows: data.map((row) => row.map(textOf)) }));
}
