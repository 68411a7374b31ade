import { MINUTE, SECOND } from '@urjapath/domain/time';
import { runJob } from '@urjapath/functions/core/jobs';
import { sweep } from '@urjapath/functions/core/sweep';
import { rescoring } from '@urjapath/functions/reliability/score';
import { getJobPeriodMinutes, getSweepWindow, selectDeadlines } from '@urjapath/functions/schedule';
import { writeTiles } from '@urjapath/functions/tiles/writer';
import { bayIds, locationFrom } from '@urjapath/dev-server/sample/locations';
import { showcase } from '@urjapath/dev-server/sample/showcase';
import { metered } from './meter';
import type { World } from './world';

/** A multiple of every period in production's schedule, except the hourly and daily jobs. */
const CYCLE_MINUTES = 10;
const CHARGE_MINUTES = 45;
const SITE_EVSE_COUNT = 32;
/** Above every serial of the sample world. */
const SITE_SERIAL = 999;

/** What production runs in the present minute. The sessions' listener is billed like their query. */
async function runSchedules({ server, hub }: World): Promise<void> {
  const { minute } = getSweepWindow(server.clock.now());
  await sweep(server, undefined, selectDeadlines(server, minute));
  const jobs = server.registry.jobs.filter((job) => minute % getJobPeriodMinutes(job) === 0);
  await Promise.all(jobs.map((job) => runJob(server, job)));
  await hub.settled();
}

function countCycleOperations(world: World) {
  return metered(async () => {
    for (let minute = 0; minute < CYCLE_MINUTES; minute += 1) {
      world.clock.advance(MINUTE);
      await runSchedules(world);
    }
  });
}

async function runCharge(
  world: World,
  driver: Awaited<ReturnType<World['driver']>>,
  minutes: number,
) {
  const { stationId, connectorId, code } = showcase['2.2.1'];
  const network = world.networks['2.2.1'];
  await driver.call('charge.lookUp', { code });
  const order = { stationId, connectorId, amount: { paise: 1000_00 } };
  const purchase = await driver.call('charge.buy', { ...order, pay: { providerId: world.upi.id } });
  await world.pay(purchase);
  const sessionId = network.sessions().at(-1)!.id;
  for (let index = 0; index < 2 * minutes; index += 1) {
    world.clock.advance(30 * SECOND);
    await network.deliver(sessionId, 0.25);
  }
  await driver.call('charge.stop', { purchaseId: purchase.id });
  await world.settle();
}

/**
 * Firestore operations of an idle minute, and of a 45-minute charge with a reading every 30 s,
 * including what it adds to the next cycle of sweeps and jobs.
 */
export async function measureBill(world: World) {
  const driver = await world.driver();
  // A site's first charge also creates its score and its operator's accounts.
  await runCharge(world, driver, 1);
  for (let round = 0; round < 3; round += 1)
    await world.advance(CYCLE_MINUTES * MINUTE, { jobs: true });
  const idle = await countCycleOperations(world);

  // The same jump precedes both cycles, and each of them includes the hourly full pull.
  world.clock.advance(60 * MINUTE);
  const baseline = await countCycleOperations(world);
  world.clock.advance((60 - CHARGE_MINUTES) * MINUTE);
  const charge = await metered(() => runCharge(world, driver, CHARGE_MINUTES));
  const afterwards = await countCycleOperations(world);
  return {
    idleMinuteReads: (5 * idle.reads + baseline.reads) / 60,
    chargeReads: charge.reads + afterwards.reads - baseline.reads,
    chargeWrites: charge.writes + afterwards.writes - baseline.writes,
  };
}

/**
 * The reads that one EVSE's status push causes at a site of 32, including its listeners, the map
 * tile and the site's score. A fault is reported separately, because it rescores the whole site.
 */
export async function measureStatusChange({ server, networks }: World) {
  const network = networks['2.2.1'];
  const template = showcase['2.2.1'].sketches[0]!;
  const bays = Array.from({ length: SITE_EVSE_COUNT }, () => template.bays[0]!);
  const sketch = { ...template, serial: SITE_SERIAL, bays };
  const { locationId, evseUid } = bayIds(sketch, 0);

  async function runFollowUps() {
    await sweep(server, undefined, [rescoring]);
    await writeTiles(server);
  }

  await network.putLocation(locationFrom(sketch));
  await runFollowUps();
  const idle = await metered(runFollowUps);

  async function countReads(status: Parameters<typeof network.setEvse>[2]) {
    const { reads } = await metered(async () => {
      await network.setEvse(locationId, evseUid, status);
      await runFollowUps();
    });
    return reads - idle.reads;
  }

  // A site's first status change also creates its score.
  await countReads('CHARGING');
  return {
    statusChangeReads: Math.max(await countReads('AVAILABLE'), await countReads('CHARGING')),
    faultReads: await countReads('OUTOFORDER'),
  };
}
