import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aLocation, anEvse } from '../../../../test/support/locations';
import { applyUpdate, keepNewer, partAt, tidy } from '.';

const NOW = Date.parse('2030-01-07T04:30:00Z');
const stamp = (offset: number) => new Date(NOW + offset).toISOString();
const site = aLocation('1', { evses: [anEvse('A'), anEvse('B')] });

test('status patches give the same location in any order, and an old page undoes none', () => {
  const patches = ['CHARGING', 'BLOCKED', 'OUTOFORDER', 'RESERVED', 'UNKNOWN'].map(
    (status, at) => ({
      method: 'PATCH' as const,
      path: [at % 2 ? 'a' : 'b'],
      body: { status, last_updated: stamp(at) },
    }),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(patches, { minLength: patches.length }), (shuffled) => {
      const patched = shuffled.reduce((held, patch) => applyUpdate(held, patch, NOW), site);
      expect(patched.evses).toMatchObject([
        { uid: 'A', status: 'RESERVED' },
        { uid: 'B', status: 'UNKNOWN' },
      ]);
      expect(keepNewer(patched, site, NOW)).toEqual(patched);
    }),
    { seed: 11 },
  );
});

test('an EVSE outlives a location that is older than it, but not a later one without it', () => {
  const body = anEvse('C', { last_updated: stamp(0) });
  const grown = applyUpdate(site, { method: 'PUT', path: ['C'], body }, NOW)!;
  expect(partAt(keepNewer(grown, site, NOW), ['C'])).toMatchObject({ uid: 'C' });
  expect(partAt(keepNewer(grown, { ...site, last_updated: stamp(1) }, NOW), ['C'])).toBeNull();
});

test('a timestamp years ahead does not shut out later updates', () => {
  const held = { ...site, name: 'Old', last_updated: '2099-01-01T00:00:00Z' };
  expect(keepNewer(held, site, NOW).name).toBe('Site 1');
});

test('tidying twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), (fields) => {
      expect(JSON.stringify(tidy(tidy(fields)))).toBe(JSON.stringify(tidy(fields)));
    }),
    { seed: 12 },
  );
});

test('a location PATCH with one of two EVSEs changes only what it carries', () => {
  const body = { evses: [{ uid: 'B', status: 'CHARGING' }], last_updated: stamp(0) };
  const { evses } = applyUpdate(site, { method: 'PATCH', path: [], body }, NOW);
  expect(evses).toEqual([anEvse('A'), anEvse('B', { status: 'CHARGING', last_updated: stamp(0) })]);
});

test('an EVSE PATCH with a new connector keeps the other connectors', () => {
  const body = { connectors: [{ id: '2' }], last_updated: stamp(0) };
  const { evses } = applyUpdate(site, { method: 'PATCH', path: ['A'], body }, NOW);
  expect(evses[0].connectors.map(({ id }) => id)).toEqual(['1', '2']);
});
