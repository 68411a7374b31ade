import { MINUTE } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { outcomesOf } from '../../support/bookings';
import { jobWorld } from '../mobility/jobs';
import { createRivals } from './rivals';

const { world, newHub, paidJob, pay, purchase } = jobWorld();

test('of three riders who unlock one vehicle, one wins', async () => {
  const [code] = (await newHub()).bikes;
  const riders = await createRivals(world(), 3, world().driver);
  const requests = riders.map((rider) => rider.call('ride.buy', { code, pay: pay() }));
  expect(await outcomesOf(requests)).toEqual(['ride_vehicle_taken', 'ride_vehicle_taken', 'won']);
});

test('a ride that is ended twice is billed once', async () => {
  const [code] = (await newHub()).bikes;
  const rider = await world().driver();
  const { id: purchaseId } = await world().pay(await rider.call('ride.buy', { code, pay: pay() }));
  await world().advance(12 * MINUTE);
  const clients = await world().spreadAcrossInstances([rider, rider]);
  await Promise.all(clients.map((client) => client.call('ride.end', { purchaseId })));
  expect(await purchase(purchaseId)).toMatchObject({
    keptPaise: 24_00,
    refunds: [{ amountPaise: 76_00 }],
  });
});

test('of three crew who accept one job, one wins and takes one support vehicle', async () => {
  const hub = await newHub();
  const job = await paidJob(hub);
  const crews = await createRivals(world(), 3, hub.crew);
  expect(await outcomesOf(crews.map(job.accept))).toEqual(['job_taken', 'job_taken', 'won']);
  expect((await hub.read()).supportVehicles.filter(({ taken }) => taken)).toHaveLength(1);
});

test('a crew member who accepts two jobs gets one', async () => {
  const hub = await newHub();
  const jobs = [await paidJob(hub), await paidJob(hub)];
  const crew = await hub.crew();
  const clients = await world().spreadAcrossInstances([crew, crew]);
  const requests = jobs.map((job, index) => job.accept(clients[index]!));
  expect(await outcomesOf(requests)).toEqual(['crew_busy', 'won']);
});

test('a job that is completed twice is billed once', async () => {
  const { purchaseId, work } = await paidJob(await newHub());
  const crew = await work('arrived', 'charging');
  const clients = await world().spreadAcrossInstances([crew, crew]);
  await Promise.all(
    clients.map((client) => client.call('crew.complete', { purchaseId, delivered: 6500 })),
  );
  expect(await purchase(purchaseId)).toMatchObject({
    keptPaise: 345_00,
    refunds: [{ amountPaise: 105_00 }],
  });
});
