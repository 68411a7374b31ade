import { planFromFeed } from '@urjapath/dev-server/network/plan';
import { DAY, HOUR, MINUTE, SECOND } from '@urjapath/domain/time';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { realData } from '../../support/data';
import { aConnector, aLocation, anEvse, aTariff } from '../../support/locations';
import { metered } from '../../support/meter';
import { startIngest } from './partner';

const many = (count: number) => Array.from({ length: count }, (_, at) => aLocation(`${at}`));

test('a first pull makes stations, connectors, an operator and pins, and says what it skipped', async () => {
  const { world, connect, events, pins } = await startIngest();
  const partner = await connect(
    [
      aLocation('1'),
      null,
      aLocation('2', { publish: false }),
      aLocation('3', { coordinates: {} }),
      aLocation('a/b'),
    ],
    { pageSize: 2, version: '2.3.0' },
  );
  const report = await partner.pull({});

  expect(report).toMatchObject({
    full: true,
    outcome: 'done',
    pages: 3,
    received: 5,
    skippedCount: 3,
  });
  expect((await world.read(`syncs/${partner.id}~locations`)).lastFull.skipped).toEqual([
    { sourceId: null, reason: 'no_id' },
    { sourceId: '2', reason: 'not_published' },
    { sourceId: '3', reason: 'no_position' },
  ]);
  expect(await partner.connectors('1')).toMatchObject([
    { standard: 'ccs2', powerKw: 60, status: 'available' },
  ]);
  expect(await partner.connectors('2')).toEqual([]);
  expect(await world.list('stations')).toHaveLength(2);
  expect(await world.list('operators')).toMatchObject([
    { id: `${partner.id}~IN~ABC`, name: 'alpha' },
  ]);
  expect(await world.list('feeds')).toEqual([{ id: partner.id, heardAt: world.clock.now() }]);
  expect(await pins()).toMatchObject([{ name: 'Site 1' }, { name: 'Site a/b' }]);
  expect(events).toEqual([]);
});

test('an unchanged full pull costs a few reads and writes, even with fresh timestamps', async () => {
  const { world, connect, stamp } = await startIngest();
  const list = many(120);
  const partner = await connect(list);
  await partner.pull();
  world.clock.advance(MINUTE);
  for (const location of list) location.last_updated = stamp();

  const { reads, writes, result } = await metered(() => partner.pull());
  expect(result).toMatchObject({ received: 120, changed: 0, retired: 0 });
  expect(reads).toBeLessThan(20);
  expect(writes).toBeLessThan(10);
  expect((await world.read(`feeds/${partner.id}`)).heardAt).toBe(world.clock.now());
});

test('absence retires after a complete pull, and not after a delta or a failed pull', async () => {
  const { connect, events, names, pins } = await startIngest();
  const list = [
    aLocation('1', { evses: [anEvse('E1'), anEvse('E2')] }),
    aLocation('3'),
    aLocation('4'),
  ];
  const partner = await connect(list, { pageSize: 1 });
  await partner.pull();
  list.pop();

  expect(await partner.pull({})).toMatchObject({ full: false, outcome: 'done', received: 0 });
  partner.cpo.setFaults({ badPage: true });
  expect(await partner.pull()).toMatchObject({ outcome: 'failed', retired: 0 });
  expect(await names()).toEqual(['Site 1', 'Site 3', 'Site 4']);

  partner.cpo.setFaults({});
  list[0].evses.pop();
  expect(await partner.pull()).toMatchObject({ outcome: 'done', changed: 1, retired: 1 });
  expect(await partner.connectors('1')).toMatchObject([{ id: 'E1~1' }]);
  expect(await partner.connectors('4')).toEqual([]);
  expect(await pins()).toMatchObject([{ name: 'Site 1' }, { name: 'Site 3' }]);
  expect(events).toMatchObject([
    { evseKey: `${partner.stationId('1')}~E2`, from: 'available', to: 'retired' },
    { stationId: partner.stationId('4'), to: 'retired' },
  ]);
});

test('a network that suddenly lists nothing does not empty the map', async () => {
  const { connect, names } = await startIngest();
  const list = many(12);
  const partner = await connect(list);
  await partner.pull();
  list.length = 0;

  expect(await partner.pull()).toMatchObject({
    outcome: 'failed',
    error: expect.stringContaining('none of its 12'),
  });
  expect(await names()).toHaveLength(12);
});

test('what others wrote survives a change, and a station’s absence', async () => {
  const { world, connect } = await startIngest();
  const list = many(2);
  const partner = await connect(list);
  await partner.pull();
  const theirs = {
    reliabilityScore: 91,
    lastChargeAt: 5,
    parking: { feePaise: 3000, capacity: 4 },
  };
  await world.db.doc(`stations/${partner.stationId('1')}`).update(theirs);
  await world.db.doc(`operators/${partner.id}~IN~ABC`).update({ name: 'Alpha Power' });

  list[1].name = 'Renamed';
  await partner.pull();
  const absent = list.pop();
  await partner.pull();
  list.push(absent);
  await partner.pull();

  expect(await partner.station('1')).toMatchObject({ name: 'Renamed', ...theirs });
  expect(await world.list('operators')).toMatchObject([{ name: 'Alpha Power' }]);
});

test('a known station whose data turns bad stays, with its status unknown', async () => {
  const { connect } = await startIngest();
  const list = many(1);
  const partner = await connect(list);
  await partner.pull();

  list[0].coordinates = null;
  await partner.pull();
  expect(await partner.station('0')).toMatchObject({ unseen: true, lat: 18.5204 });
  expect(await partner.statuses('0')).toEqual(['unknown']);

  list[0] = aLocation('0');
  await partner.pull();
  expect(await partner.statuses('0')).toEqual(['available']);
});

test('a pull that runs out of time resumes at its next page, and retires only at the end', async () => {
  const { world, connect, names } = await startIngest();
  const list = many(7);
  const partner = await connect(list, { pageSize: 2 });
  await partner.pull();
  list.pop();
  partner.cpo.received.length = 0;

  expect(await partner.pull({ full: true, hasTime: () => false })).toMatchObject({
    outcome: 'paused',
    pages: 1,
  });
  expect(await names()).toHaveLength(7);
  await partner.push('PUT', 'locations/IN/ABC/new', aLocation('new'));
  await world.advance(MINUTE, { jobs: true });

  const pages = partner.cpo.received.filter(({ path }) => path.endsWith('/locations'));
  expect(pages.map(({ query }) => query.offset)).toEqual([undefined, '2', '4']);
  expect(await names()).toEqual([...list.map(({ name }) => name), 'Site new']);
});

test('after a turn that was cut off, the inventory is rebuilt from the records', async () => {
  const { world, connect, names } = await startIngest();
  const list = many(3);
  const partner = await connect(list);
  await partner.pull();
  const sync = world.db.doc(`syncs/${partner.id}~locations`);
  await sync.update({ inventoryAt: null, lease: { id: 'dead', until: world.clock.now() } });
  await sync.collection('inventory').doc('0000').update({ entries: '[]' });
  list.pop();

  expect(await partner.pull()).toMatchObject({ changed: 0, retired: 1 });
  expect(await names()).toEqual(['Site 0', 'Site 1']);
});

test('a pull does not overwrite a newer push, yet takes the rest of the location', async () => {
  const { world, connect, stamp } = await startIngest();
  const list = [aLocation('1', { evses: [anEvse('E1'), anEvse('E2')] })];
  const partner = await connect(list);
  await partner.pull();
  await partner.push('PATCH', 'locations/IN/ABC/1/E1', {
    status: 'CHARGING',
    last_updated: stamp(),
  });
  world.clock.advance(SECOND);
  Object.assign(list[0], { name: 'Renamed', last_updated: stamp(-MINUTE) });
  list[0].evses[1] = anEvse('E2', { status: 'OUTOFORDER', last_updated: stamp(-MINUTE) });

  await partner.pull();
  expect(await partner.statuses('1')).toEqual(['charging', 'outoforder']);
  expect((await partner.station('1')).name).toBe('Renamed');
});

test('a delta repairs a lost push, though the location is back to how it was last pulled', async () => {
  const { world, connect } = await startIngest();
  const partner = await connect([aLocation('1')]);
  await partner.pull();
  await partner.cpo.setEvse('1', 'E1', 'CHARGING');
  partner.cpo.setFaults({ dropPushes: true });
  await partner.cpo.setEvse('1', 'E1', 'AVAILABLE');
  expect(await partner.statuses('1')).toEqual(['charging']);

  await world.advance(5 * MINUTE, { jobs: true });
  expect(await partner.statuses('1')).toEqual(['available']);
});

test('each party’s tariff 1 prices its own pins, and a change reaches them', async () => {
  const { connect, pins, stamp } = await startIngest();
  const on = (tariff_ids: string[]) => ({
    evses: [anEvse('E', { connectors: [aConnector({ tariff_ids })] })],
  });
  const partner = await connect(
    [
      aLocation('1'),
      aLocation('2', { party_id: 'XYZ' }),
      aLocation('3', on([])),
      aLocation('4', on(['free'])),
    ],
    {
      tariffs: [
        aTariff(18),
        aTariff(24, { party_id: 'XYZ' }),
        aTariff(0, { id: 'FREE' }),
        aTariff('?', { id: 'bad' }),
      ],
    },
  );
  const prices = async () => (await pins()).map((pin) => pin.chargers[0]!.guns[0]!.prices[0]?.[1]);
  await partner.pull();
  expect(await prices()).toEqual([2124, 2832, undefined, 0]);

  await partner.push('PUT', 'tariffs/IN/ABC/1', aTariff(10, { last_updated: stamp() }));
  await partner.push('DELETE', 'tariffs/IN/XYZ/1');
  await partner.pull();
  expect(await prices()).toEqual([1180, undefined, undefined, 0]);
});

test('pins follow the calendar: a tariff that begins later, and a rate for Tuesdays', async () => {
  const { world, connect, pins, stamp } = await startIngest();
  const tariff = aTariff(20, { start_date_time: stamp(HOUR) });
  tariff.elements.unshift({
    ...aTariff(10).elements[0],
    restrictions: { day_of_week: ['TUESDAY'] },
  });
  const partner = await connect([aLocation('1')], { tariffs: [tariff] });
  const prices = [];
  for (const later of [0, HOUR, DAY]) {
    world.clock.advance(later);
    await partner.pull();
    prices.push((await pins())[0]!.chargers[0]!.guns[0]!.prices[0]?.[1]);
  }
  expect(prices).toEqual([undefined, 2360, 1180]);
});

const feeds = realData('ocpi/feeds');

describe.skipIf(!feeds)('recorded feeds', () => {
  test('every location with an EVSE in service becomes a station and a pin', async () => {
    const { world, connect, pins } = await startIngest();
    let usable = 0;
    for (const file of readdirSync(feeds!)) {
      const id = file.replace('.json', '');
      const reply = JSON.parse(readFileSync(`${feeds}/${file}`, 'utf8'));
      const plan = planFromFeed({ id, name: id, partyId: 'ABC', version: '2.2.1' }, reply);
      const partner = await connect(plan.locations, plan);
      expect(await partner.pull()).toMatchObject({
        outcome: 'done',
        received: plan.locations.length,
      });
      expect(await partner.pull()).toMatchObject({ changed: 0 });
      usable += plan.locations.filter(({ evses }: any) =>
        evses.some(({ status }: any) => status !== 'REMOVED'),
      ).length;
    }
    expect(await world.list('stations')).toHaveLength(usable);
    expect(await pins()).toHaveLength(usable);
  });
});
