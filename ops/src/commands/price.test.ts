import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { cdrOf, charging, element, idling, monday, usageOf } from '../../../test/support/tariffs';

const folder = mkdtempSync(join(tmpdir(), 'ops-price-'));
afterAll(() => rmSync(folder, { recursive: true }));

const tariff = {
  id: 'T1',
  currency: 'INR',
  elements: [
    element('ENERGY', 10, { start_time: '22:00' }),
    element('ENERGY', 20),
    element('PARKING_TIME', 60),
  ],
};
const files = {
  'tariff.json': `\uFEFF${JSON.stringify({ status_code: 1000, data: [tariff] })}`,
  'cdr.json': JSON.stringify(cdrOf(usageOf(monday('22:30'), charging(30, 5), idling(10)))),
  'two.json': JSON.stringify([tariff, tariff]),
  'broken.json': '{\n"id": ,\n',
};
for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);

function ops(line: string) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'ops/src/main.ts', ...line.split(' ')], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: folder, TZ: 'America/Los_Angeles' },
  });
}

test('prices files in the folder where npm was run, in the zone given', () => {
  const { status, stdout } = ops('price tariff.json cdr.json --zone Europe/Berlin --json');
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    lines: [
      { code: 'energy', beforeTax: 100 },
      { code: 'idle', beforeTax: 10 },
    ],
    beforeTax: 110,
    driverPaise: 129_80,
  });
});

test('prints a table, by India’s clock, when given no options', () => {
  expect(ops('price tariff.json cdr.json').stdout).toMatch(/Before tax +60\.0000 INR/);
});

test.each([
  ['price absent.json cdr.json', 'There is no file'],
  ['price broken.json cdr.json', 'not valid JSON'],
  ['price two.json cdr.json', 'holds 2 objects'],
  ['price cdr.json tariff.json', 'not a usable tariff'],
  ['price tariff.json tariff.json', 'not a usable CDR'],
  ['price tariff.json cdr.json --zone Asia/Pune', 'not a time zone'],
  ['price tariff.json', 'missing required argument'],
  ['prise', 'unknown command'],
])('"%s" fails with one JSON object and one line', (line, cause) => {
  const { status, stdout, stderr } = ops(`${line} --json`);
  const { error } = JSON.parse(stdout);
  expect(status).toBe(1);
  expect(error).toContain(cause);
  expect(stderr.split('\n')).toContain(`error: ${error}`);
});
