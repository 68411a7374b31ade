import { Refusal } from '@urjapath/domain/errors';
import { explainListRefusal } from '@urjapath/domain/lists';
import { readStationList } from '@urjapath/functions/lists/read';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { realData } from '../../../test/support/data';
import { writeTemporaryFile } from '../../../test/support/ops';
import { readLines, workbook } from '../../../test/support/list-files';

const MEGABYTE = 1024 * 1024;
const CLEAN = 'name,lat,lng,petrol\n"Café Fuels, NH 48",28.5,77.1,102.5\n';
const TITLES = ['Outlet Name', 'Latitude', 'Longitude', 'Petrol (Rs/L)'];
const ROW = ['Café Fuels, NH 48', 28.5, 77.1, 102.5];

it.each<[string, string | Uint8Array, string?]>([
  ['gzipped', gzipSync(CLEAN)],
  ['a workbook', workbook({ Outlets: [['Our outlets'], [], TITLES, ROW] })],
  ['a byte-order mark and mixed line ends', `\uFEFF${CLEAN.replace('\n', '\r\n')}\r,,,\r`],
  [
    'a space after each comma',
    'lat, lng, name, petrol\n28.5, 77.1, "Café Fuels, NH 48", ₹102.50/L',
  ],
  [
    'a title, semicolons and decimal commas',
    'sep=;\nOutlets, north, 2026\n\nNAME;LAT;LON;PETROL\nCafé Fuels, NH 48;28,5;77,1;102,5',
  ],
  ['a named encoding', Buffer.from(CLEAN, 'latin1'), 'windows-1252'],
])('reads the same from a file that is or has %s', async (_, file, encoding) => {
  const clean = await readLines([CLEAN]);
  expect(clean.sites).toMatchObject([
    { name: ROW[0], lat: 28.5, lng: 77.1, fuels: [{ pricePerUnit: '102.50' }] },
  ]);
  expect(await readStationList(Buffer.from(file), { encoding })).toEqual(clean);
});

it('reads every sheet with positions, and numbers rows as the spreadsheet does', async () => {
  const list = await readStationList(
    workbook({
      Notes: [['Prices as of August']],
      North: [TITLES, ROW],
      South: [[], [], TITLES, ['Coast Fuels', 9.9, 76.3, 105], [], ['Adrift', 9, 70, 105]],
    }),
  );
  expect(list).toMatchObject({
    rows: 3,
    sites: [{ lat: 28.5 }, { lat: 9.9 }],
    skipped: [{ sheet: 'South', row: 6, code: 'outside_india' }],
    unreadSheets: ['Notes'],
  });
});

it.each<[string, () => string | Uint8Array]>([
  ['has no rows', () => ''],
  ['has no rows', () => 'name,lat,lng,petrol'],
  ['recognised among: name, north, east', () => 'name,north,east\nA,28.5,77.1'],
  ['two columns called “lat”', () => 'lat,lng,lat\n28.5,77.1,12'],
  ['Name the kind', () => 'name,lat,lng\nA,28.5,77.1'],
  ['Row 3 has a cell whose quotation', () => `${CLEAN}"Open,28,77,100\nLost,28,77,100`],
  ['not text in UTF-8', () => Buffer.from(CLEAN, 'latin1')],
  ['damaged', () => gzipSync(CLEAN).subarray(0, 30)],
  ['damaged', () => zipSync({ 'list.csv': Buffer.from(CLEAN) })],
  ['.xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['over 20 MB', () => Buffer.alloc(21 * MEGABYTE)],
  [
    'over 80 MB when unzipped',
    () => Buffer.concat(Array(81).fill(gzipSync(Buffer.alloc(MEGABYTE)))),
  ],
  [
    'over 80 MB when unzipped',
    () => zipSync({ 'sheet.xml': Buffer.alloc(81 * MEGABYTE) }, { level: 1 }),
  ],
  ['cells', () => CLEAN + ','.repeat(6_000_000)],
  ['cells', () => workbook({ Sparse: Object.assign([TITLES], { 1_000_000: Array(9).fill(1) }) })],
])('refuses a file, saying "%s"', { timeout: 60_000 }, async (sentence, file) => {
  const refusal = await readStationList(Buffer.from(file())).catch((error) => error);
  expect(explainListRefusal(refusal.values)).toContain(sentence);
});

it('accounts for every row, whatever its cells hold', async () => {
  const cell = fc.oneof(fc.constantFrom('28.5', '77.1', 'CCS2', 'fuel', '100', ''), fc.string());
  const row = fc.tuple(fc.boolean(), fc.array(cell, { minLength: 1, maxLength: 9 }));
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
      const lines = rows.map(([placed, cells]) =>
        ['Site', ...(placed ? ['28.5', '77.1'] : []), ...cells]
          .map((text) => `"${text.replaceAll('"', '""')}"`)
          .join(),
      );
      const list = await readLines(
        ['name,lat,lng,kind,plug,power,petrol,hours,date,address', ...lines],
        { kind: 'charging' },
      );
      expect(list.sites.length + list.merged + list.skipped.length).toBe(rows.length);
    }),
    { seed: 5 },
  );
});

it('meets any bytes with a refusal', async () => {
  const opening = fc.constantFrom('', '1f8b', '504b0304');
  await fc.assert(
    fc.asyncProperty(opening, fc.uint8Array(), async (start, rest) => {
      await expect(
        readStationList(Buffer.concat([Buffer.from(start, 'hex'), rest])),
      ).rejects.toBeInstanceOf(Refusal);
    }),
    { seed: 5 },
  );
});

it(
  'ops import-stations --dry-run --json prints stations and skipped rows',
  { timeout: 60_000 },
  () => {
    const file = writeTemporaryFile(
      'cabinets.csv',
      'Cabinet,N,E\nMarket,28.5,77.1\nLondon,51.5,-0.1',
    );
    const options =
      '--kind swap --column name=Cabinet --column lat=N --column lng=E --dry-run --json';
    const command = [
      '--import=tsx',
      'ops/src/main.ts',
      'import-stations',
      file,
      ...options.split(' '),
    ];
    expect(JSON.parse(spawnSync(process.execPath, command).stdout.toString())).toEqual({
      stations: [{ name: 'Market', kind: 'swap', lat: 28.5, lng: 77.1 }],
      skipped: [{ row: 3, reason: 'The position is outside India (51.5, -0.1).' }],
    });
  },
);

const lists = realData('stations');
describe.skipIf(!lists)('the real lists', () => {
  it.each([
    ['bee-public-chargers.xlsx', {}, { rows: 39_640, sites: 28_935, skipped: 129 }],
    ['fuel-outlets.csv.gz', {}, { rows: 94_244, sites: 94_180, skipped: 4 }],
    ['delhi-cng-pumps.csv', { fuel: 'cng' }, { rows: 70, sites: 70, skipped: 0 }],
  ] as const)(
    '%s is read in full, without contacts',
    { timeout: 180_000 },
    async (name, options, counts) => {
      const { rows, sites, skipped, doubts } = await readStationList(
        readFileSync(join(lists!, name)),
        options,
      );
      expect({ rows, sites: sites.length, skipped: skipped.length }).toEqual(counts);
      expect(doubts.filter(({ code }) => /plug|power|fuel/.test(code))).toEqual([]);
      const texts = sites.flatMap(({ name, address }) => [name, address]);
      expect(texts.filter((text) => /\d{8}|\w@\w|\b[scw]\/o\b|propriet/i.test(text))).toEqual([]);
    },
  );
});

it('ignores an empty formatted row at the bottom of a sheet', async () => {
  const rows = [
    ['kind', 'lat', 'lng'],
    ['charging', 28.6, 77.2],
  ];
  const file = workbook({ Sites: Object.assign(rows, { 1_048_575: Array(20).fill(null) }) });
  expect((await readStationList(file)).sites).toHaveLength(1);
});
