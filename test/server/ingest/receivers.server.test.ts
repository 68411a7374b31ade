import { HOUR, MINUTE } from '@urjapath/domain/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aConnector, aLocation, anEvse, aTariff, officeHours } from '../../support/locations';
import { metered } from '../../support/meter';
import { startIngest } from './partner';

const SITE = 'locations/IN/ABC/1';

test('a location, an EVSE and a connector can each be put, patched and read back', async () => {
  const { connect, events, names, stamp } = await startIngest();
  const partner = await connect([]);
  const last_updated = stamp();
  for (const [method, path, body] of [
    ['PUT', SITE, aLocation('1', { evses: [] })],
    ['PUT', `${SITE}/E1`, anEvse('E1')],
    ['PUT', `${SITE}/E1/2`, aConnector({ id: '2', standard: 'CHADEMO' })],
    ['PATCH', 'locations/in/abc/1/e1', { status: 'BLOCKED', last_updated }],
    ['PATCH', `${SITE}/E1/1`, { max_electric_power: 30_000, last_updated }],
    ['PATCH', SITE, { name: 'Renamed', last_updated: stamp(-MINUTE) }],
    ['PATCH', `${SITE}/E1`, { status: 'OUTOFORDER', last_updated: stamp(-MINUTE) }],
  ]) {
    expect(await partner.push(method, path, body)).toMatchObject({ statusCode: 1000 });
  }

  expect(await partner.connectors('1')).toMatchObject([
    { standard: 'ccs2', powerKw: 30, status: 'charging', ocpi: { evseUid: 'E1' } },
    { standard: 'chademo', status: 'charging' },
  ]);
  expect((await partner.push('GET', SITE)).data).toMatchObject({ name: 'Renamed', last_updated });
  expect((await partner.push('GET', `${SITE}/e1`)).data).toMatchObject({
    uid: 'E1',
    status: 'BLOCKED',
  });
  expect((await partner.push('GET', `${SITE}/E1/2`)).data).toEqual(
    aConnector({ id: '2', standard: 'CHADEMO' }),
  );

  await partner.push('PATCH', `${SITE}/E1`, { status: 'REMOVED', last_updated });
  expect(await names()).toEqual([]);
  expect(events.map(({ from, to }) => [from, to])).toEqual([
    ['available', 'charging'],
    ['charging', 'retired'],
  ]);
});

test('a status push leaves the rest of the station alone, and its repeat writes nothing', async () => {
  const { world, connect, stamp } = await startIngest();
  const partner = await connect([aLocation('1', { evses: [anEvse('E1'), anEvse('E2')] })]);
  await partner.pull();
  const [station, [, untouched]] = [await partner.station('1'), await partner.connectors('1')];
  const push = () =>
    partner.push('PATCH', `${SITE}/E1`, { status: 'CHARGING', last_updated: stamp() });
  world.clock.advance(MINUTE);

  await push();
  expect(await partner.station('1')).toEqual(station);
  expect(await partner.connectors('1')).toMatchObject([
    { statusAt: station.updatedAt + MINUTE },
    untouched,
  ]);
  expect((await metered(push)).writes).toBe(0);
});

test('pushes for all of a site’s EVSEs at once, during a pull, all count', async () => {
  const { connect, stamp } = await startIngest();
  const uids = ['A', 'B', 'C', 'D', 'E', 'F'];
  const list = [aLocation('1', { evses: uids.map((uid) => anEvse(uid)) })];
  const partner = await connect(list);
  await partner.pull();
  list[0].name = 'Renamed';

  const body = { status: 'CHARGING', last_updated: stamp() };
  await Promise.all([
    partner.pull(),
    ...uids.map((uid) => partner.push('PATCH', `${SITE}/${uid}`, body)),
  ]);
  expect(await partner.statuses('1')).toEqual(uids.map(() => 'charging'));
  expect((await partner.station('1')).name).toBe('Renamed');
});

test('INOPERATIVE is no fault while the site is closed, and is one once it has opened', async () => {
  const { world, connect, events } = await startIngest();
  const partner = await connect([aLocation('1', { opening_times: officeHours })]);
  await partner.pull();

  world.clock.advance(14 * HOUR);
  await partner.cpo.setEvse('1', 'E1', 'INOPERATIVE');
  expect(events.map(({ to }) => to)).toEqual(['unknown']);
  await world.advance(9 * HOUR, { jobs: true });
  expect(events.map(({ to }) => to)).toEqual(['unknown', 'outoforder']);
});

test('a push that is wrong is refused with its cause, and changes nothing', async () => {
  const { world, connect } = await startIngest();
  const partner = await connect([aLocation('1')]);
  await partner.pull();
  const stored = () => Promise.all(['locationSources', 'stations', 'tariffs'].map(world.list));
  const before = await stored();

  for (const [method, path, body, httpStatus, statusCode] of [
    ['PUT', 'locations/IN/XYZ/1', aLocation('1', { party_id: 'XYZ' }), 404, 2000],
    ['PUT', SITE, aLocation('2'), 200, 2001],
    ['PUT', SITE, [], 200, 2001],
    ['PUT', SITE, {}, 200, 2001],
    ['PUT', `${SITE}/E1`, {}, 200, 2001],
    ['PATCH', SITE, { evses: 'none' }, 200, 2001],
    ['PATCH', SITE, { party_id: 'XYZ' }, 200, 2001],
    ['PATCH', SITE, { coordinates: { latitude: '', longitude: '' } }, 200, 2001],
    ['PATCH', SITE, { directions: 'x'.repeat(300_000) }, 200, 2001],
    ['PATCH', `${SITE}/E1`, { uid: 'E2' }, 200, 2001],
    ['PATCH', `${SITE}/E9`, { status: 'CHARGING' }, 404, 2003],
    ['PUT', 'locations/IN/ABC/9/E1', anEvse('E1'), 404, 2003],
    ['DELETE', SITE, undefined, 405, 2000],
    ['PUT', 'tariffs/IN/ABC/1', aTariff('dear'), 200, 2001],
    ['DELETE', 'tariffs/IN/ABC/9', undefined, 404, 2000],
  ]) {
    expect(await partner.push(method, path, body), `${method} ${path}`).toMatchObject({
      httpStatus,
      statusCode,
    });
  }
  expect(await stored()).toEqual(before);
});

test('a network with the same party and ids cannot touch another’s station', async () => {
  const { connect } = await startIngest();
  const first = await connect([aLocation('1')]);
  const second = await connect([], { id: 'beta' });
  await first.pull();

  await second.push('PUT', SITE, aLocation('1', { publish: false }));
  expect(await first.statuses('1')).toEqual(['available']);
});

test('any value in any field is accepted or refused, and never an error', async () => {
  const { connect, pins } = await startIngest();
  const partner = await connect([aLocation('1')]);
  await partner.pull();
  const targets = [
    [SITE, aLocation('1', { opening_times: officeHours, operator: {}, facilities: [] })],
    [`${SITE}/E1`, anEvse('E1', { physical_reference: '1', capabilities: [] })],
    [`${SITE}/E1/1`, aConnector({ qr_code: '' })],
    ['tariffs/IN/ABC/1', aTariff(20)],
  ].flatMap(([path, body]) => Object.keys(body).map((field) => ({ path, body, field })));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...targets),
      fc.jsonValue({ stringUnit: 'binary' }),
      async ({ path, body, field }, value) => {
        const { statusCode } = await partner.push('PUT', path, { ...body, [field]: value });
        expect([1000, 2001, 2003]).toContain(statusCode);
      },
    ),
    { seed: 4, numRuns: 120 },
  );
  await partner.push('PUT', SITE, aLocation('1'));
  expect(await pins()).toHaveLength(1);
});
