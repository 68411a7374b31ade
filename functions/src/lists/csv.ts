import {
  findHeader,
  likeliestHeader,
  listRefusal,
  type Cells,
  type Table,
} from '@urjapath/domain/lists';
import { listPolicy } from '@urjapath/domain/policy';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 20_000;

function decode(bytes: Uint8Array, encoding: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw listRefusal('encoding', { encoding });
  }
}

/** The one that makes sense of the column names. Titles and decimal commas mislead a count. */
function separatorOf(text: string, named?: Cells): string {
  const readings = SEPARATORS.map((delimiter) => {
    const { data } = parse(text.slice(0, HEAD_CHARACTERS), delimiter);
    return { delimiter, ...findHeader(data, named) };
  });
  return likeliestHeader(readings)?.delimiter ?? ',';
}

function parse(text: string, delimiter: string) {
  // After a space, the parser would take an opening quotation mark for part of the text.
  const closedUp = text.replace(new RegExp(`([${delimiter}]) +"`, 'g'), '$1"');
  return Papa.parse<string[]>(closedUp.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

function checkCells(text: string, delimiter: string): void {
  const cellEnd = new RegExp(`\r\n|[${delimiter}\r\n]`, 'g');
  for (let cells = 0; cellEnd.test(text); cells++) {
    if (cells === listPolicy.maxCells) throw listRefusal('cells');
  }
}

export function readCsv(bytes: Uint8Array, named?: Cells, encoding = 'UTF-8'): Table {
  const text = decode(bytes, encoding);
  const delimiter = separatorOf(text, named);
  checkCells(text, delimiter);
  const { data, errors } = parse(text, delimiter);
  // An open quotation swallows the rows after it, which would then go unreported.
  const [broken] = errors;
  if (broken) throw listRefusal('quotes', { row: (broken.row ?? 0) + 1 });
  return { sheet: null, rows: data };
}
