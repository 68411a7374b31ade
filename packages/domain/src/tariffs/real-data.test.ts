import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCdr } from '@urjapath/domain/ocpi';
import {
  explainTariff,
  networkCost,
  priceSummary,
  type NetworkCost,
} from '@urjapath/domain/tariffs';
import { DAY, IST_ZONE } from '@urjapath/domain/time';
import { describe, expect, test } from 'vitest';
import { realData } from '../../../../test/support/data';
import {
  cdrOf,
  charging,
  idling,
  monday,
  mustRead,
  tariffOf,
  usageOf,
} from '../../../../test/support/tariffs';

const examples = realData('ocpi/spec-examples');
const dutchTariffs = realData('ocpi/tariffs/ndw.json');
const load = (...path: string[]) => JSON.parse(readFileSync(join(...path), 'utf8'));

function periodOf({ phase, minutes = 60, kwh = 0, kw, amps }: any) {
  if (phase === 'charging') return { ...charging(minutes, kwh), maxPowerKw: kw, maxAmps: amps };
  return phase === 'parking' ? idling(minutes) : { reservedSeconds: minutes * 60 };
}

function figuresOf({ lines, beforeTax, afterTax }: NetworkCost): Record<string, number> {
  const billed = (code: string) =>
    lines.reduce((sum, line) => sum + (line.code === code ? line.quantity : 0), 0);
  return {
    excl_tax: Number(beforeTax),
    incl_tax: Number(afterTax),
    billed_kwh: billed('energy'),
    billed_charging_minutes: billed('charging_time'),
    billed_parking_minutes: billed('idle'),
  };
}

describe.skipIf(!examples)('the specification', () => {
  test.each(['2.2.1', '2.3.0'])('every example tariff of %s is read', (version) => {
    const files = readdirSync(join(examples!, version)).filter((name) => name.startsWith('tariff'));
    expect(files.length).toBeGreaterThanOrEqual(20);
    for (const file of files)
      expect(mustRead(load(examples!, version, file)).rates, file).not.toEqual([]);
  });

  test('every worked example matches, in each of its versions', () => {
    const cases = Object.values(load(examples!, 'worked-examples.json')).find(Array.isArray)!;
    expect(cases).toHaveLength(32);
    for (const { id, versions, tariff_file, elements, periods, ...example } of cases) {
      const startAt =
        monday(example.local_start ?? '12:00') + (example.weekday === 'SATURDAY' ? 5 * DAY : 0);
      const { usage } = readCdr(cdrOf(usageOf(startAt, ...periods.map(periodOf))))!;
      for (const version of versions) {
        const tariff = elements
          ? tariffOf(elements)
          : mustRead(load(examples!, version, tariff_file));
        const figures = figuresOf(networkCost(tariff, usage, IST_ZONE));
        for (const [name, printed] of Object.entries<string>(example.corrected ?? example.stated)) {
          const maximumFractionDigits = printed.split('.')[1]?.length ?? 0;
          const ours = figures[name]!.toLocaleString('en', { maximumFractionDigits });
          expect.soft(Number(ours), `${id} ${version} ${name}`).toBe(Number(printed));
        }
      }
    }
  });
});

test.skipIf(!dutchTariffs)('all 101 real tariffs price a charge', () => {
  const file = load(dutchTariffs!);
  const tariffs = (file.data ?? file).map(mustRead);
  const startAt = Date.parse('2026-06-06T10:00Z');
  const usage = usageOf(startAt, charging(120, 22), idling(600));
  expect(tariffs).toHaveLength(101);
  for (const tariff of tariffs) {
    const cost = Number(networkCost(tariff, usage, 'Europe/Amsterdam').beforeTax);
    const summary = priceSummary(tariff, { startAt, powerKw: 11 }, 'Europe/Amsterdam');
    expect(cost, tariff.id).toBeGreaterThanOrEqual(Number(summary.perKwh));
    expect(explainTariff(tariff).length === 0, tariff.id).toBe(summary.free);
  }
});
