import { userInfo } from 'node:os';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { runOpsCommand, writeTemporaryFile } from '../../support/ops';
import { startWorld, type World } from '../../support/world';
import { geojson, highway } from '../../support/trips/builders';

const actorId = `ops:${userInfo().username}`;
const STATION_LIST = 'name,lat,lng,petrol\nCafé Fuels,28.5,77.1,102.5';

let world: World;
beforeEach(async () => {
  world = await startWorld();
});
afterEach(() => world.close());

async function listAuditEntries() {
  const admin = await world.staff('admin');
  return (await admin.call('staff.audit.list', {})).items;
}

test.each(['grant', 'revoke'])('%s logs the system user and the reason', async (command) => {
  const { userId } = await world.staff('admin');
  await runOpsCommand(world.server, command, userId, 'admin', '--reason', ' Team change ');
  expect(await listAuditEntries()).toMatchObject([
    { request: `ops.${command}`, actorId, subjectId: userId, reason: 'Team change' },
  ]);
});

test('a grant by phone number logs only the user id', async () => {
  const { userId, phone } = await world.driver();
  await runOpsCommand(world.server, 'grant', phone!, 'admin');
  const [entry] = await listAuditEntries();
  expect(JSON.parse(entry!.details)).toEqual({ userId, grant: 'admin' });
});

test('a refused grant is not logged', async () => {
  const { userId } = await world.driver();
  await expect(
    runOpsCommand(world.server, 'grant', userId, 'operator', '--operator', 'unknown'),
  ).rejects.toThrow('No operator has that id');
  expect(await listAuditEntries()).toEqual([]);
});

test('a blank reason is rejected', async () => {
  await expect(
    runOpsCommand(world.server, 'grant', 'someone', 'admin', '--reason', ' '),
  ).rejects.toThrow('1 to 500 characters');
});

test('a station import logs the file name without its directory', async () => {
  const file = writeTemporaryFile('pumps.csv', STATION_LIST);
  await runOpsCommand(world.server, 'import-stations', file, '--reason', 'Monthly update');
  expect(await listAuditEntries()).toMatchObject([
    {
      request: 'ops.import-stations',
      actorId,
      reason: 'Monthly update',
      details: '{"fileName":"pumps.csv"}',
    },
  ]);
});

test('a dry run is not logged', async () => {
  const file = writeTemporaryFile('pumps.csv', STATION_LIST);
  await runOpsCommand(world.server, 'import-stations', file, '--dry-run');
  expect(await listAuditEntries()).toEqual([]);
});

test('a road import is logged without a reason', async () => {
  const roads = JSON.stringify(geojson(highway([0, 0], [250, 0])));
  await runOpsCommand(world.server, 'import-roads', writeTemporaryFile('roads.geojson', roads));
  expect(await listAuditEntries()).toMatchObject([
    { request: 'ops.import-roads', actorId, reason: null },
  ]);
});
