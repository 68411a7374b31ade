import { readdirSync, readFileSync } from 'node:fs';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import { DAY } from '@urjapath/domain/time';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { findServerCollections } from '../../support/collections';
import { startExampleWorld } from '../../support/examples/world';
import { indexConfig } from '../../support/indexes';
import { startWorld } from '../../support/world';

/** Unindexed fields whose name is queried only in another collection, or in a composite index. */
const REVIEWED_EXEMPTIONS = [
  'claims.key',
  'claims.lat',
  'claims.lng',
  'crewPositions.at',
  'locationSources.pushedAt',
  'locationSources.storedAt',
];

function findQueriedFieldNames(): Set<string> {
  const queriedField = /(?:where|orderBy)\('([\w.]+)'|'([\w.]+)', '(?:[<>=]=?|in|asc|desc)'/g;
  const sources = ['functions/src', 'apps/mobile/src'].flatMap((directory) =>
    readdirSync(inRepository(directory), { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFileSync(inRepository(`${directory}/${file}`), 'utf8')),
  );
  return new Set([...sources.join().matchAll(queriedField)].map((match) => match[1] ?? match[2]!));
}

test.each<[string, (db: Firestore) => Query]>([
  ['composite', (db) => db.collection('rides').where('hubId', '==', 'a').orderBy('startedAt')],
  ['collection group', (db) => db.collectionGroup('alerts').where('userId', '==', 'a')],
])('closing a world fails after a query with no %s index', async (_kind, buildQuery) => {
  const world = await startWorld();
  await buildQuery(world.db).get();
  await expect(world.close()).rejects.toThrow('firestore.indexes.json lacks');
});

test('the queries of the sweep and of every job have their indexes', async () => {
  const world = await startExampleWorld();
  await world.advance(2 * DAY, { jobs: true });
  await expect(world.close()).resolves.toBeUndefined();
});

// The emulator does not report single-field queries, so this reads the source.
test('no query uses a field that is exempt from indexing', () => {
  const queriedFieldNames = findQueriedFieldNames();
  const exemptions = indexConfig.fieldOverrides
    .filter(({ indexes, fieldPath }) => indexes.length === 0 && queriedFieldNames.has(fieldPath))
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(exemptions.filter((field) => !REVIEWED_EXEMPTIONS.includes(field))).toEqual([]);
});

test('exactly the collections with a deleteAt field have a TTL policy', () => {
  const expiring = findServerCollections()
    .filter(({ fieldNames }) => fieldNames.includes('deleteAt'))
    .map(({ path }) => path.split('/').at(-1));
  const withPolicy = indexConfig.fieldOverrides
    .filter(({ fieldPath, ttl }) => fieldPath === 'deleteAt' && ttl)
    .map(({ collectionGroup }) => collectionGroup);
  expect(withPolicy.sort()).toEqual(expiring.sort());
});
