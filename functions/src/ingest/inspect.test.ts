import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { realData } from '../../../test/support/data';
import { aLocation, anEvse } from '../../../test/support/locations';
import { inspectFeed } from './inspect';

const NOW = Date.parse('2030-01-07T04:30:00Z');
const inspect = (reply: unknown) => inspectFeed(reply, NOW);
const load = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

test('a reply, a bare list and a single location read alike', () => {
  const connectors = [{ evseUid: 'E1', standard: 'ccs2', powerKw: 60, status: 'available' }];
  const location = aLocation('1');
  for (const reply of [
    { status_code: 1000, data: [location] },
    { data: location },
    [location],
    location,
  ]) {
    expect(inspect(reply)).toEqual({
      stations: [{ sourceId: '1', lat: 18.5204, lng: 73.8567, connectors }],
      skipped: [],
    });
  }
});

test('an error is not mistaken for an empty list', () => {
  expect(() => inspect({ status_code: 3000, status_message: 'Busy', data: [] })).toThrow(
    '3000 (Busy)',
  );
  expect(() => inspect({ message: 'Unauthorized' })).toThrow('no OCPI reply');
  expect(inspect({ status_code: 1000, data: null })).toEqual({ stations: [], skipped: [] });
});

test('of two locations with one id, the later stands', () => {
  const later = aLocation('A', { evses: [anEvse('new')], last_updated: '2026-01-01T00:00:00Z' });
  expect(inspect([aLocation('a'), later, aLocation('a', { party_id: 'XYZ' })])).toMatchObject({
    stations: [{ connectors: [{ evseUid: 'new' }] }, { sourceId: 'a' }],
    skipped: [{ reason: 'duplicate' }],
  });
});

test('deep nesting is ignored, and a huge location is skipped', () => {
  const deep = JSON.parse('['.repeat(50_000) + ']'.repeat(50_000));
  expect(
    inspect([aLocation('1', { deep }), aLocation('2', { name: 'x'.repeat(300_000) })]),
  ).toMatchObject({
    stations: [{ sourceId: '1' }],
    skipped: [{ sourceId: '2', reason: 'too_large' }],
  });
});

test('whatever surrounds it, a good location is read and every object is accounted for', () => {
  const field = fc.constantFrom(...Object.keys(aLocation('x')), 'opening_times');
  const damaged = fc
    .tuple(field, fc.jsonValue())
    .map(([name, value]) => aLocation('x', { [name]: value }));
  fc.assert(
    fc.property(fc.array(fc.oneof(damaged, fc.jsonValue())), (others) => {
      const { stations, skipped } = inspect([...others, aLocation('good')]);
      expect(stations.length + skipped.length).toBe(others.length + 1);
      expect(stations.at(-1)?.sourceId).toBe('good');
    }),
    { seed: 7 },
  );
});

const data = realData('ocpi');

describe.skipIf(!data)('real input', () => {
  test.each(['2.2.1', '2.3.0'])('every location among the %s examples is read', (version) => {
    const folder = `${data}/spec-examples/${version}`;
    const files = readdirSync(folder).filter((name) => name.startsWith('location_example'));
    expect(files).toHaveLength(6);
    for (const file of files) {
      const location = load(`${folder}/${file}`);
      expect(inspect(location).skipped, file).toEqual(
        location.publish ? [] : [{ sourceId: location.id, reason: 'not_published' }],
      );
      expect(inspect({ ...location, publish: true }).stations[0]?.connectors, file).toHaveLength(
        location.evses.flatMap((evse: any) => evse.connectors).length,
      );
    }
  });

  test('no connector in service is lost from a recorded feed', () => {
    for (const file of readdirSync(`${data}/feeds`)) {
      const reply = load(`${data}/feeds/${file}`);
      const evses = (reply.data ?? reply).flatMap((location: any) => location.evses);
      const inService = evses.flatMap((evse: any) =>
        evse.status === 'REMOVED' ? [] : evse.connectors,
      );
      const { stations } = inspect(reply);
      expect(
        stations.flatMap(({ connectors }) => connectors),
        file,
      ).toHaveLength(inService.length);
      expect(
        stations.filter(({ lat, lng }) => lat === lng),
        file,
      ).toEqual([]);
    }
  });
});
