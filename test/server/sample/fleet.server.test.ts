import { logins, seedLogins } from '@urjapath/dev-server/logins';
import { seedFleet } from '@urjapath/dev-server/sample/fleet';
import { expect, onTestFinished, test } from 'vitest';
import { startWorld } from '../../support/world';

test('seeding twice gives the sample driver one fleet of nine cabs', async () => {
  const world = await startWorld();
  onTestFinished(world.close);
  await seedLogins(world.server);
  await seedFleet(world.server);
  await seedFleet(world.server);

  const cabbie = await world.signIn(await world.server.auth.createCustomToken(logins.cabbie.uid));
  expect(await cabbie.call('fleet.myVehicles', {})).toHaveLength(9);
});
