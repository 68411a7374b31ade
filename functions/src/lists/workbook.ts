import { listRefusal, type Table } from '@urjapath/domain/lists';
import { listPolicy } from '@urjapath/domain/policy';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

const CELL_ADDRESS = /\sr=["']([A-Z]*)(\d+)["']/g;
const EMPTY_CELL = /<(?:\w+:)?c(?=[^<>]*\sr=)\s[^<>]*(?:\/>|><\/(?:\w+:)?c>)/g;
const EMPTY_ROW = /<(?:\w+:)?row(?=[^<>]*\sr=)\s[^<>]*(?:\/>|>\s*<\/(?:\w+:)?row>)/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills a sheet out to its furthest cell, however empty the space before it. */
function spannedCells(xml: string): number {
  let [columns, rows] = [1, 0];
  for (const [, column = '', row] of xml.matchAll(CELL_ADDRESS)) {
    columns = Math.max(columns, columnNumber(column));
    rows = Math.max(rows, Number(row));
  }
  return columns * rows;
}

/** Repacks the workbook without the cells and rows that have only formatting, and checks its size. */
function removeEmptyCells(bytes: Uint8Array, maxUnzippedBytes: number): Uint8Array {
  let unzipped = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unzipped += originalSize;
      if (unzipped > maxUnzippedBytes) throw listRefusal('unzipped_size');
      return /\.(xml|rels)$/.test(name);
    },
  });
  let cellCount = 0;
  for (const [name, content] of Object.entries(parts)) {
    const xml = strFromU8(content).replace(EMPTY_CELL, '').replace(EMPTY_ROW, '');
    cellCount += spannedCells(xml);
    if (cellCount > listPolicy.maxCells) throw listRefusal('cells');
    parts[name] = strToU8(xml);
  }
  return zipSync(parts, { level: 0 });
}

const textOf = (cell: unknown) => (cell instanceof Date ? cell.toJSON() : String(cell ?? '')) ?? '';

export async function readWorkbook(bytes: Uint8Array, maxUnzippedBytes: number): Promise<Table[]> {
  const workbook = removeEmptyCells(bytes, maxUnzippedBytes);
  const sheets = await readXlsxFile(new Uint8Array(workbook).buffer);
  return sheets.map(({ sheet, data }) => ({ sheet, rows: data.map((row) => row.map(textOf)) }));
}
