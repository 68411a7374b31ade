import type { StationFacts } from '@urjapath/domain/pins';
import { MINUTE } from '@urjapath/domain/time';
import { showcase } from '@urjapath/dev-server/sample/index';
import { Work } from '@urjapath/functions/core/work';
import { stations } from '@urjapath/functions/stations/records';
import { markStation, queueStations } from '@urjapath/functions/tiles/changes';
import { layerPins, pinsNear } from '@urjapath/functions/tiles/pins';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { afterEach, expect, it } from 'vitest';
import { listedFacts, listedSpiral } from '../../support/stations';
import { startWorld, type World } from '../../support/world';

let world: World;
afterEach(() => world.close());

const added = (after: StationFacts) => ({ before: null, after });

it("puts a network's change of status, and a removal, on the map within a minute", async () => {
  world = await startWorld({ networks: ['2.2.1'] });
  const { locationId, evseUid, position, stationId } = showcase['2.2.1'];
  await world.networks['2.2.1'].setEvse(locationId, evseUid, 'OUTOFORDER');
  await world.advance(MINUTE, { jobs: true });
  const [pin] = await pinsNear(world.db, 'electric', position, 0.1);
  expect(pin!.chargers.map(({ count, guns }) => [count, guns[0]!.status])).toEqual([
    [1, 'offline'],
    [3, 'available'],
  ]);

  await Work.run(world.server, async (work) => {
    markStation(work, await work.need(stations, stationId));
    work.remove(stations, stationId);
  });
  await writeTiles(world.server);
  expect(await pinsNear(world.db, 'electric', position, 0.1)).toEqual([]);
});

it('takes a bulk import, then moves, a change of layer and removals in the order made', async () => {
  world = await startWorld();
  const all = listedSpiral(2500);
  await queueStations(world.server, all.map(added));
  await writeTiles(world.server);
  expect(await layerPins(world.db, 'electric')).toHaveLength(2500);

  const [moving, converted, closed] = all.slice(-3).map(({ station }) => station);
  const inDelhi = listedFacts({ ...moving, lat: 28.6, lng: 77.2 });
  const inMumbai = listedFacts({ ...moving, lat: 19.07, lng: 72.87 });
  await queueStations(world.server, [{ before: moving!, after: inDelhi }]);
  await queueStations(world.server, [
    { before: inDelhi.station, after: inMumbai },
    { before: converted!, after: listedFacts({ ...converted, kind: 'fuel' }) },
    { before: closed!, after: null },
  ]);
  expect(await writeTiles(world.server, () => false)).toBe('later');
  expect(await writeTiles(world.server)).toBe('done');

  expect(await layerPins(world.db, 'electric')).toHaveLength(2498);
  expect(await layerPins(world.db, 'fuel')).toMatchObject([{ id: converted!.id }]);
  expect(await pinsNear(world.db, 'electric', inDelhi.station, 50)).toEqual([]);
  expect(await pinsNear(world.db, 'electric', inMumbai.station, 50)).toMatchObject([
    { id: moving!.id },
  ]);
  expect(await world.list('tileChanges')).toEqual([]);
});

it.each([
  ['no fuel list', { fuels: null }],
  ['a position that is not a number', { lat: 'north' }],
  ['unreadable hours', { hours: { weekly: 5, openings: [], closings: [] } }],
])('skips and names a station with %s, and applies the other changes', async (_name, fields) => {
  world = await startWorld();
  const { station } = listedFacts({ id: 'malformed', name: 'Adyar Arcade' });
  await world.db.doc('stations/malformed').set({ ...station, ...fields });
  await Work.run(world.server, async (work) => markStation(work, station));
  await queueStations(world.server, [added(listedFacts({ id: 'valid' }))]);

  await writeTiles(world.server);

  expect(await layerPins(world.db, 'electric')).toMatchObject([{ id: 'valid' }]);
  expect(await world.list('tileChanges')).toEqual([]);
  expect(await world.list('attention')).toMatchObject([
    { kind: 'station_malformed', detail: 'Adyar Arcade (malformed)' },
  ]);
  expect(world.takeErrors()).toHaveLength(1);
});

it.each(['[{"id":', '[{"id":"short","from":null,"pin":["short",12]}]'])(
  'skips the malformed queue entry %s',
  async (changes) => {
    world = await startWorld();
    await world.db.doc('tileChanges/bad').set({ id: 'bad', queuedAt: new Date(0), changes });
    await queueStations(world.server, [added(listedFacts({ id: 'valid' }))]);

    await writeTiles(world.server);

    expect(await layerPins(world.db, 'electric')).toMatchObject([{ id: 'valid' }]);
    expect(world.takeErrors()).toHaveLength(1);
  },
);
