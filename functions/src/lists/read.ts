import { Refusal } from '@urjapath/domain/errors';
import {
  listedStation,
  listRefusal,
  readTables,
  type ListedSite,
  type ListOptions,
  type StationList,
  type Table,
} from '@urjapath/domain/lists';
import { listPolicy } from '@urjapath/domain/policy';
import type { Station } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import { gunzipSync } from 'node:zlib';
import { digest } from '../core/ids';
import { readCsv } from './csv';
import { readWorkbook } from './workbook';

const MEGABYTE = 1024 * 1024;
const MAX_UNZIPPED_BYTES = listPolicy.maxUnzippedMb * MEGABYTE;

/** Files are told apart by their first bytes, since their names often mislead. */
const SIGNATURES = {
  gzip: [0x1f, 0x8b],
  zip: [0x50, 0x4b, 3, 4],
  oldExcel: [0xd0, 0xcf, 0x11, 0xe0],
};

export interface FileOptions extends ListOptions {
  /** Of a CSV file that is not in UTF-8, such as windows-1252 or utf-16. */
  encoding?: string;
}

const is = (format: keyof typeof SIGNATURES, bytes: Uint8Array) =>
  SIGNATURES[format].every((byte, at) => bytes[at] === byte);

async function tablesOf(file: Uint8Array, { columns, encoding }: FileOptions): Promise<Table[]> {
  const bytes = is('gzip', file) ? gunzipSync(file, { maxOutputLength: MAX_UNZIPPED_BYTES }) : file;
  if (is('oldExcel', bytes)) throw listRefusal('old_excel');
  if (is('zip', bytes)) return readWorkbook(bytes, MAX_UNZIPPED_BYTES);
  return [readCsv(bytes, columns, encoding)];
}

/** Reads a CSV, gzipped CSV or XLSX list. It needs no database, and refuses with `list_unreadable`. */
export async function readStationList(
  file: Uint8Array,
  options: FileOptions = {},
): Promise<StationList> {
  if (file.length > listPolicy.maxFileMb * MEGABYTE) throw listRefusal('file_size');
  const tables = await tablesOf(file, options).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof Refusal) throw error;
    throw listRefusal(error.code === 'ERR_BUFFER_TOO_LARGE' ? 'unzipped_size' : 'damaged');
  });
  return readTables(tables, options);
}

/** Short, because every pin and search entry carries it. */
export const siteId = ({ key }: ListedSite) => `L${digest(key).slice(0, 14)}`;

/** The document that an import stores for a site. */
export function stationOf(site: ListedSite, now: Instant): Station {
  return listedStation(site, siteId(site), now);
}
