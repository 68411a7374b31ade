import type { Purchase } from '@urjapath/domain/purchases';
import type { TestCaller } from '../../support/callers';
import { runOpsCommand } from '../../support/ops';
import {
  importReleasedData,
  manifest,
  readNetworkPlans,
  readPartnerState,
  readPhoneStorage,
} from '../../support/released-data';
import { startWorld } from '../../support/world';

/** Today's server on the data of release 1.0.0, after `ops migrate`. */
export async function startReleasedWorld() {
  const world = await startWorld({ now: manifest.now });
  const addresses = { hubUrl: world.hub.url, publicUrl: world.url };
  for (const plan of readNetworkPlans()) {
    world.networks[plan.version] = await world.addNetwork(plan, { connect: false });
  }
  world.hub.restore(readPartnerState(addresses));
  await importReleasedData(world.server, addresses);
  await runOpsCommand(world.server, 'migrate');

  const guestSecret = readPhoneStorage().find(({ name }) => name === 'guest-secret')!.value;

  async function signInAs(userId: string): Promise<TestCaller> {
    return world.signIn(await world.server.auth.createCustomToken(userId));
  }

  async function getBuyer({ userId }: Pick<Purchase, 'userId'>): Promise<TestCaller> {
    return userId ? signInAs(userId) : world.guest(guestSecret);
  }

  return { ...world, signInAs, getBuyer };
}

export type ReleasedWorld = Awaited<ReturnType<typeof startReleasedWorld>>;
