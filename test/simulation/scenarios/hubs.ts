import { nextCrewStep } from '@urjapath/domain/mobility';
import type { InputOf } from '@urjapath/domain/requests';
import { buyAndPay } from '../checkout';
import { sendRequest, waitMinutes } from '../client';
import type { Scenario, SimulationContext } from '../context';

async function workOnJob(context: SimulationContext, purchaseId: string): Promise<void> {
  const { random, fixtures } = context;
  const crew = random.pick(fixtures.hub.crew);
  const { lat, lng } = fixtures.hub.station;
  let job = await sendRequest(context, crew, 'crew.accept', { purchaseId, position: { lat, lng } });
  while (job) {
    if (random.chance(0.08)) {
      const name = random.pick(['crew.handBack', 'crew.fail'] as const);
      await sendRequest(context, crew, name, { purchaseId, failure: 'equipment_fault' });
      return;
    }
    const to = nextCrewStep(job);
    if (!to) {
      const delivered = random.between(1, job.help.quantity);
      await sendRequest(context, crew, 'crew.complete', { purchaseId, delivered });
      return;
    }
    job = await sendRequest(context, crew, 'crew.advance', { purchaseId, to });
    await waitMinutes(context, 0, 1);
  }
}

async function requestHelp(
  context: SimulationContext,
  order: Pick<InputOf<'mobility.buy'>, 'vehicleId' | 'wanted'>,
): Promise<void> {
  const { random, fixtures, scheduler } = context;
  const driver = random.pick(fixtures.drivers);
  const { id: hubId, lat, lng } = fixtures.hub.station;
  const pin = random.chance(0.7) ? { lat: lat + 0.02, lng } : null;
  const input = { ...order, hubId, pin, landmark: '', phone: '9876543210' };
  const purchaseId = await buyAndPay(context, driver, 'mobility.buy', input);
  if (!purchaseId) return;

  // Two crew members compete for the job.
  scheduler.spawnTask(() => workOnJob(context, purchaseId));
  scheduler.spawnTask(() => workOnJob(context, purchaseId));
  if (random.chance(0.2)) {
    await waitMinutes(context, 0, 3);
    await sendRequest(context, driver, 'mobility.cancel', { purchaseId, feePaise: 150_00 });
  }
}

export const requestMobileCharge: Scenario = (context) =>
  requestHelp(context, { vehicleId: 'car', wanted: { type: 'charge', energyWh: 10_000 } });

export const requestMobileSwap: Scenario = (context) =>
  requestHelp(context, { vehicleId: 'scooter', wanted: { type: 'swap' } });

export const rentBike: Scenario = async (context) => {
  const { random, fixtures } = context;
  const driver = random.pick(fixtures.drivers);
  const { code } = random.pick(fixtures.hub.bikes);
  const purchaseId = await buyAndPay(context, driver, 'ride.buy', { code });
  if (!purchaseId) return;

  await waitMinutes(context, 1, 9);
  let ride = await sendRequest(context, driver, 'ride.end', { purchaseId });
  if (ride && ride.status !== 'completed') {
    await waitMinutes(context, 1, 2);
    const closure = { purchaseId, minutes: random.between(0, 10), reason: 'The lock failed' };
    ride = random.chance(0.5)
      ? await sendRequest(context, driver, 'ride.end', { purchaseId })
      : await sendRequest(context, fixtures.admin, 'staff.ride.close', closure);
  }
  if (ride && ride.costPaise > ride.depositPaise) {
    await buyAndPay(context, driver, 'ride.payDebt', { rideId: purchaseId });
  }
};
