import type { StationFacts } from '@urjapath/domain/pins';
import { DAY, MINUTE } from '@urjapath/domain/time';
import { totalsOf } from '@urjapath/domain/trips';
import { Work } from '@urjapath/functions/core/work';
import { currentEdition, loadRoads, storeRoads } from '@urjapath/functions/roads/store';
import { publishStations } from '@urjapath/functions/tiles/changes';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { randomInt } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { metered } from '../../support/meter';
import { runOpsCommand, writeTemporaryFile } from '../../support/ops';
import { listedSpiral, stationFacts } from '../../support/stations';
import { startWorld } from '../../support/world';
import { at, geojson, highway, planOf, tripTo } from '../../support/trips/builders';

const half = stationFacts({ id: 'half', ...at([120, 0]) });
const slow = stationFacts({ id: 'slow', ...at([110, 0]) }, [{ powerKw: 25 }]);

async function setUp() {
  const world = await startWorld();
  onTestFinished(world.close);
  const { server } = world;
  const driver = await world.driver({ vehicles: [{}, { kind: 'petrol' }] });
  const trip = { ...tripTo([250, 0]), vehicleId: 'vehicle-1', departAt: null };

  async function publish(...stations: StationFacts[]) {
    const changes = stations.map((after) => ({ before: after.station, after }));
    await Work.run(server, async (work) => publishStations(work, changes));
    await writeTiles(server);
  }

  function importFile(content: object, ...options: string[]) {
    const file = writeTemporaryFile('roads.geojson', JSON.stringify(content));
    return runOpsCommand(server, 'import-roads', file, ...options);
  }

  await publish(half, slow);
  const ask = (fields = {}) => driver.call('trip.plan', { ...trip, ...fields });
  return { world, trip, ask, plan: async () => planOf(await ask()), publish, importFile };
}

test('plans are estimates until roads are imported, and follow each new import', async () => {
  const { world, plan, importFile } = await setUp();
  expect(totalsOf(await plan()).estimatedKm).toBeCloseTo(325, 0);

  expect(await importFile(geojson(highway([0, 0], [250, 0])))).toMatchObject({
    nodes: 2,
    edges: 1,
  });
  await expect(importFile(geojson())).rejects.toThrow('no open main roads');
  await world.advance(MINUTE);
  expect(await plan()).toMatchObject({
    credit: expect.stringContaining('OpenStreetMap'),
    stops: [{ station: { id: 'half', bookable: true } }],
    end: { atKm: expect.closeTo(250, 0) },
  });

  await importFile(
    geojson(highway([0, 0], [120, 0], [185, 40], [250, 0])),
    '--credit',
    'Surveyors',
  );
  await world.advance(MINUTE);
  expect(await plan()).toMatchObject({
    credit: 'Surveyors',
    end: { atKm: expect.closeTo(272.6, 0) },
  });
  expect(await world.list('roadParts')).toHaveLength(1);
});

test('a charger that breaks is avoided within a minute, by reading only what changed', async () => {
  const { world, plan, publish, importFile } = await setUp();
  await importFile(geojson(highway([0, 0], [250, 0])));
  await publish(...listedSpiral(2000).slice(0, 1200));
  await world.advance(5 * MINUTE);
  expect((await metered(plan)).reads).toBeGreaterThan(30);
  // The driver's access, rate limit and vehicle.
  expect((await metered(plan)).reads).toBe(3);

  await publish(stationFacts(half.station, [{ status: 'outoforder' }]));
  await world.advance(MINUTE);
  const { reads, result } = await metered(plan);
  expect(result.stops.map(({ station }) => station.id)).toEqual(['slow']);
  expect(reads).toBeLessThan(15);
});

test('a graph larger than a document is stored in parts', async () => {
  const { world } = await setUp();
  const steps = () => Array.from({ length: 1000 }, () => randomInt(-500, 500));
  const rows = Array.from({ length: 700 }, (_, edge) => [edge, edge + 1, 1, steps()]);
  await storeRoads(world.server, { rows, credit: null } as any);
  const parts = await world.list('roadParts');
  expect(parts.map(({ content }) => content.length < 2 ** 20 - 1000)).toEqual([true, true]);
  const { graph } = await loadRoads(world.db, (await currentEdition(world.db))!);
  expect(graph.nodeCount).toBe(701);
});

test('a trip that cannot be asked for is refused with its cause', async () => {
  const { world, trip, ask } = await setUp();
  await expect(world.guest().call('trip.plan', trip)).rejects.toThrow('sign_in_required');
  const refusals = {
    trip_same_place: { destination: trip.origin },
    trip_starts_too_low: { startPercent: 20 },
    trip_too_far_ahead: { departAt: world.server.clock.now() + 9 * DAY },
    trip_vehicle_unfit: { vehicleId: 'vehicle-2' },
    vehicle_unknown: { vehicleId: 'vehicle-3' },
    invalid_input: { minPercent: 0 },
  };
  for (const [code, fields] of Object.entries(refusals))
    await expect(ask(fields)).rejects.toThrow(code);
  const destination = { name: 'North Pole', lat: 90, lng: 0 };
  expect(await ask({ destination })).toMatchObject({ gap: { cause: 'no_road' } });
});
