import { sampleNetworks, showcase } from '@urjapath/dev-server/sample/index';
import type { Mode, Station } from '@urjapath/domain/stations';
import { MINUTE } from '@urjapath/domain/time';
import { Work } from '@urjapath/functions/core/work';
import { importList, previewImport } from '@urjapath/functions/lists/import';
import { readStationList } from '@urjapath/functions/lists/read';
import { stations } from '@urjapath/functions/stations/records';
import { markStation } from '@urjapath/functions/tiles/changes';
import { layerPins } from '@urjapath/functions/tiles/pins';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { metered } from '../../support/meter';
import { runOpsCommand } from '../../support/ops';
import { startWorld, type World } from '../../support/world';

let world: World;
afterEach(() => world.close());

const plaza = showcase['2.2.1'];
const listOf = (...lines: string[]) => readStationList(Buffer.from(lines.join('\n')));

/** Each minute's jobs carry a change one step: to the tiles, the index, the covers, and round again. */
async function passMinutes(count: number) {
  for (let minute = 0; minute < count; minute++) await world.advance(MINUTE, { jobs: true });
}

async function search(text: string, mode: Mode = 'electric') {
  const found = await world.caller().call('search.stations', { text, mode, near: plaza.position });
  return found.map(({ name }) => name);
}

const listedPins = async () =>
  (await layerPins(world.db, 'electric'))
    .filter((pin) => pin.listed)
    .map((pin) => pin.name)
    .sort();

const editPlaza = (fields: Partial<Station> | null) =>
  Work.run(world.server, async (work) => {
    const before = await work.need(stations, plaza.stationId);
    if (fields) work.put(stations, { ...before, ...fields });
    else work.remove(stations, before.id);
    markStation(work, before);
  });

const aroundPlaza = () => {
  const { lat, lng } = plaza.position;
  return listOf(
    'name,lat,lng,connector',
    `Forecourt,${lat + 0.0001},${lng},CCS2`,
    `Next Street,${lat + 0.001},${lng},CCS2`,
  );
};

it('imports once, writes nothing the second time, and then only what differs', async () => {
  world = await startWorld();
  const outlets = (firstPrice: number) =>
    listOf(
      'brand,name,lat,lng,petrol',
      ...Array.from(
        { length: 400 },
        (_, at) => `IOCL,Outlet ${at},${13 + at / 100},77.6,${at ? 100 : firstPrice}`,
      ),
    );
  const list = await outlets(100);
  expect(await metered(() => previewImport(world.server, list))).toMatchObject({
    writes: 0,
    result: { added: 400 },
  });
  await importList(world.server, list);
  await passMinutes(2);
  expect(await layerPins(world.db, 'fuel')).toHaveLength(400);

  const again = await metered(() => importList(world.server, list));
  expect(again).toMatchObject({ writes: 0, result: { added: 0, changed: 0, unchanged: 400 } });
  expect(again.reads).toBeLessThanOrEqual(64);

  const cold = await metered(() => search('indian oil', 'fuel'));
  expect(cold.result.slice(0, 2)).toEqual(['Outlet 0', 'Outlet 1']);
  expect(cold.reads).toBeLessThanOrEqual(65);
  expect(await metered(() => search('outlet 399', 'fuel'))).toMatchObject({
    reads: 0,
    result: ['Outlet 399'],
  });
  expect(await search('outlet')).toEqual([]);

  expect(await importList(world.server, await outlets(101.5))).toMatchObject({
    added: 0,
    changed: 1,
  });
  await writeTiles(world.server);
  const dearer = (await layerPins(world.db, 'fuel')).filter(
    (pin) => pin.fuels[0]!.pricePaise === 10150,
  );
  expect(dearer).toMatchObject([{ name: 'Outlet 0', listed: true, bookable: false }]);
  expect(await world.list('searchChanges'), 'a price is no business of search').toEqual([]);
});

it('gives no pin to a listed site where a partner already is, until the partner leaves', async () => {
  world = await startWorld({ networks: ['2.2.1'] });
  await passMinutes(1);
  expect(await importList(world.server, await aroundPlaza())).toMatchObject({
    added: 2,
    servedByPartner: 1,
  });
  await passMinutes(1);
  expect(await listedPins()).toEqual(['Next Street']);

  await editPlaza(null);
  await passMinutes(5);
  expect(await listedPins()).toEqual(['Forecourt', 'Next Street']);
  expect(await search('forecourt')).toEqual(['Forecourt']);
  expect(await search(plaza.stationName)).toEqual([]);
});

it('takes a listed site off the map and out of search when a partner comes later', async () => {
  world = await startWorld();
  await importList(world.server, await aroundPlaza());
  await passMinutes(2);
  expect(await search('forecourt')).toEqual(['Forecourt']);

  await world.addNetwork(sampleNetworks('showcase').find(({ version }) => version === '2.2.1')!);
  await passMinutes(4);
  expect(await listedPins()).toEqual(['Next Street']);
  expect(await search('forecourt')).toEqual([]);
  expect(await importList(world.server, await aroundPlaza())).toMatchObject({
    unchanged: 2,
    servedByPartner: 1,
  });
});

it('follows a station that staff rename and move, reading only its shard again', async () => {
  world = await startWorld({ networks: ['2.2.1'] });
  await passMinutes(1);
  expect(await search(plaza.stationName)).toEqual([plaza.stationName]);

  await editPlaza({ name: 'Banyan Court', lat: 9.93, lng: 76.27 });
  await passMinutes(2);
  expect(await metered(() => search('banian cort'))).toMatchObject({
    reads: 2,
    result: ['Banyan Court'],
  });
});

describe('a list that is imported again', () => {
  const HUNDRED_METRES = 0.0009;
  const importRows = async (...rows: [name: string, latOffset: number][]) =>
    importList(
      world.server,
      await listOf(
        'name,operator,address,lat,lng,connector',
        ...rows.map(([name, offset]) => `${name},EESL,Janpath,${28.6 + offset},77.2,CCS2`),
      ),
    );

  let original: Station;
  beforeEach(async () => {
    world = await startWorld();
    await importRows(['Depot', 0]);
    [original] = await world.list('stations');
  });

  async function listPinPositions() {
    await writeTiles(world.server);
    return (await layerPins(world.db, 'electric')).map(({ id, lat }) => ({ id, lat }));
  }

  it.each([
    ['100 m and renames it', 'New Depot', HUNDRED_METRES],
    ['2 km under the same name and address', 'Depot', 20 * HUNDRED_METRES],
  ])('keeps one station when it moves a site %s', async (_description, name, offset) => {
    await writeTiles(world.server);
    expect(await importRows([name, offset])).toMatchObject({ added: 0, changed: 1 });
    expect(await listPinPositions()).toEqual([
      { id: original.id, lat: expect.closeTo(28.6 + offset, 4) },
    ]);
  });

  it('finds a moved site unchanged the next time', async () => {
    await importRows(['Depot', HUNDRED_METRES]);
    expect(await importRows(['Depot', HUNDRED_METRES])).toMatchObject({ unchanged: 1 });
  });

  it('adds a neighbour of a site that it still has', async () => {
    expect(await importRows(['Depot', 0], ['Annexe', HUNDRED_METRES])).toMatchObject({
      added: 1,
      unchanged: 1,
    });
  });

  it('recognises a moved site that release 1.0.0 imported', async () => {
    const [inventory] = await world.list('listInventories');
    const sites = JSON.stringify({ [original.id]: ['content', null] });
    await world.db.doc(`listInventories/${inventory.id}`).update({ sites });
    await runOpsCommand(world.server, 'migrate', '--rescan');
    expect(await importRows(['Depot', HUNDRED_METRES])).toMatchObject({ added: 0, changed: 1 });
  });

  it('retains an admin’s correction', async () => {
    const admin = await world.staff('admin');
    const location = {
      name: 'Bus Depot',
      address: 'Gate 2',
      city: 'Delhi',
      lat: 28.61,
      lng: 77.21,
    };
    await admin.call('staff.station.update', {
      stationId: original.id,
      changes: { location },
      reason: 'Visited',
    });
    await importRows(['Depot', HUNDRED_METRES]);
    expect((await admin.call('staff.station.list', { isListed: true })).items).toMatchObject([
      location,
    ]);
  });

  it('does not restore a station that an admin removed', async () => {
    const admin = await world.staff('admin');
    await admin.call('staff.station.remove', { stationId: original.id, reason: 'Demolished' });
    await importRows(['Depot', HUNDRED_METRES]);
    expect(await listPinPositions()).toEqual([]);
  });
});
