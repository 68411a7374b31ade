import {
  sampleNetworks,
  seedWorld,
  showcase,
  staffedShowcase,
  visitStaffedStations,
} from '@urjapath/dev-server/sample/index';
import { DAY } from '@urjapath/domain/time';
import { unseenStaffStations } from '@urjapath/functions/ingest/unseen';
import { afterAll, expect, it } from 'vitest';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

it('seeds the whole sample, and keeps what a developer changed when it is seeded again', async () => {
  const plans = sampleNetworks();
  const networks = await Promise.all(
    plans.map((plan) => world.addNetwork(plan, { connect: false })),
  );
  await seedWorld(world.server, { networks, size: 'full' });

  const stations = await world.list('stations');
  const charging = stations.filter(({ kind }) => kind === 'charging');
  expect(charging).toHaveLength(plans.flatMap(({ locations }) => locations).length);
  const operatorIds = (await world.list('operators')).map(({ id }) => id);
  expect(stations.filter(({ operatorId }) => !operatorIds.includes(operatorId))).toEqual([]);
  expect(await world.list('tiles')).not.toEqual([]);
  for (const { stationId, connectorId, operatorId } of Object.values(showcase)) {
    const connector = await world.read(`stations/${stationId}/connectors/${connectorId}`);
    expect(connector).toMatchObject({ standard: 'ccs2', powerKw: 60, status: 'available' });
    expect((await world.read(`operators/${operatorId}`)).legal).not.toBeNull();
  }

  const pump = `stations/${staffedShowcase.fuel}`;
  await world.db.doc(pump).update({ name: 'Renamed' });
  const { link } = networks[0]!.save();
  await seedWorld(world.server, { networks, size: 'full' });
  expect(networks[0]!.save().link).toEqual(link);

  world.clock.advance(2 * DAY);
  await visitStaffedStations(world.server);
  await unseenStaffStations.run(world.server, () => true);
  expect(await world.read(pump)).toMatchObject({ name: 'Renamed', unseen: false });
});
