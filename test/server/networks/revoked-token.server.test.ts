import { SECOND } from '@urjapath/domain/time';
import { Work } from '@urjapath/functions/core/work';
import { forgetConnection } from '@urjapath/functions/networks/connection';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { freshCharger } from '../../support/charges';
import { startWorld } from '../../support/world';

const world = await startWorld({ networks: ['2.2.1'] });
afterAll(world.close);
const network = world.networks['2.2.1'];

async function startCharge(kwh: number) {
  const charger = freshCharger(world);
  const charge = await charger.start();
  await charge.deliver(kwh);
  return { ...charge, networkSessionId: charger.atNetwork().id };
}

const [metered, running, settled] = [
  await startCharge(1),
  await startCharge(1),
  await startCharge(5),
];
await settled.stop();
const [connectedNetwork] = await world.list('networks');

// A reading caches the token. The network is not told of the revocation, so it goes on pushing.
beforeEach(async () => {
  await world.db.doc(`networks/${connectedNetwork.id}`).set(connectedNetwork);
  world.clock.advance(30 * SECOND);
  await metered.deliver(0.1);
  await Work.run(world.server, (work) => forgetConnection(work, connectedNetwork.id));
  world.clock.advance(30 * SECOND);
});

test('a revoked token cannot raise a meter', async () => {
  await metered.deliver(2);
  expect((await metered.session()).energyWh).toBe(1100);
});

test('a revoked token cannot end a session', async () => {
  await network.end(running.networkSessionId, 'INVALID');
  expect((await running.purchase()).state).toBe('paid');
});

test('a revoked token cannot correct a bill', async () => {
  await network.creditCdr(settled.networkSessionId);
  await network.sendCdr(settled.networkSessionId, 1);
  expect((await settled.purchase()).keptPaise).toBe(118_00);
});
