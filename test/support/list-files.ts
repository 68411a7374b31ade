import { readStationList, type FileOptions } from '@urjapath/functions/lists/read';
import { strToU8, zipSync } from 'fflate';

export const readLines = (lines: string[], options?: FileOptions) =>
  readStationList(Buffer.from(lines.join('\n')), options);

/** A null cell has formatting and no value. */
type Rows = (string | number | null)[][];

function sheetXml(rows: Rows): string {
  const lines = rows.flatMap((cells, at) => {
    const written = cells.map((value, column) => {
      const address = `r="${String.fromCharCode(65 + column)}${at + 1}"`;
      if (value === null) return `<c ${address} s="0"/>`;
      return typeof value === 'number'
        ? `<c ${address}><v>${value}</v></c>`
        : `<c ${address} t="inlineStr"><is><t>${value}</t></is></c>`;
    });
    return cells.length > 0 ? `<row r="${at + 1}">${written.join('')}</row>` : [];
  });
  return `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

/** The least that makes an XLSX file. */
export function workbook(sheets: Record<string, Rows>): Uint8Array {
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write: (name: string, id: number) => string) =>
    Object.keys(sheets)
      .map((name, at) => write(name, at + 1))
      .join('');
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relations}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, id) => `<Relationship Id="rId${id}" Type="${relations}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}</Relationships>`,
    ],
    ...Object.values(sheets).map((rows, at) => [
      `xl/worksheets/sheet${at + 1}.xml`,
      sheetXml(rows),
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml!)])));
}
