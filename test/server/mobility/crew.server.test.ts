import { noScope } from '@urjapath/domain/access';
import { MINUTE } from '@urjapath/domain/time';
import { setScope } from '@urjapath/functions/access/roles';
import { Work } from '@urjapath/functions/core/work';
import { expect, test } from 'vitest';
import { outcomesOf, refusalOf } from '../../support/bookings';
import { jobWorld } from './jobs';

const { world, newHub, newDriver, ask, paidJob, exists, alertsOf } = jobWorld();

test('a job runs from its offer to its bill, and leaves no position or phone number', async () => {
  const hub = await newHub();
  const crew = await hub.crew();
  const { purchaseId, ...job } = await paidJob(hub);
  expect(await alertsOf(crew)).toEqual(['job_offered']);
  expect(JSON.stringify(await job.read())).not.toContain('9876543210');

  await job.accept(crew);
  expect(await job.read()).toMatchObject({
    status: 'assigned',
    supportVehicle: { id: 'ZZ01MV0001' },
  });
  const [position, contact] = [`crewPositions/${crew.userId}`, `jobContacts/${purchaseId}`];
  expect(await world().read(position)).toMatchObject({ lat: 13, customerId: job.driver.userId });
  expect(await world().read(contact)).toMatchObject({ phone: '+919876543210' });

  const complete = (delivered: number) => crew.call('crew.complete', { purchaseId, delivered });
  expect(await refusalOf(complete(6500))).toBe('wrong_state');
  for (const to of ['en_route', 'en_route', 'arrived', 'charging'] as const) {
    await crew.call('crew.advance', { purchaseId, to });
  }
  expect(await outcomesOf([complete(6500), complete(6500)])).toEqual(['won', 'won']);
  expect(await refusalOf(complete(9000))).toBe('job_over');

  const purchase = await job.purchase();
  expect(purchase).toMatchObject({ keptPaise: 345_00, refunds: [{ amountPaise: 105_00 }] });
  const steps = ['requested', 'assigned', 'en_route', 'arrived', 'charging', 'completed'];
  expect(purchase.timeline.map(({ status }) => status)).toEqual(['pending_payment', ...steps]);
  const alerts = (await alertsOf(job.driver)).filter((code) => code.startsWith('mobility_'));
  expect(alerts.sort()).toEqual(steps.map((step) => `mobility_${step}`).sort());
  expect([await exists(position), await exists(contact)]).toEqual([false, false]);
});

test('more than the target is recorded and not billed', async () => {
  const job = await paidJob(await newHub());
  const crew = await job.work('arrived', 'charging');
  await crew.call('crew.complete', { purchaseId: job.purchaseId, delivered: 12_000 });
  expect(await job.read()).toMatchObject({ delivered: 12_000 });
  expect(await job.purchase()).toMatchObject({ keptPaise: 450_00, refundedPaise: 0 });
});

test('a hub’s support vehicles run out', async () => {
  const hub = await newHub();
  await (await paidJob(hub)).work();
  await (await paidJob(hub)).work();
  expect(await refusalOf((await paidJob(hub)).work())).toBe('no_support_vehicle');
});

test('nobody works their own request, another hub’s or a colleague’s', async () => {
  const hub = await newHub();
  const [stranded, colleague] = [await hub.crew(), await hub.crew()];
  const { purchaseId, ...job } = await paidJob(hub, {}, stranded);
  expect(await refusalOf(job.accept(stranded))).toBe('job_is_own');
  expect(await refusalOf(job.accept(await (await newHub()).crew()))).toBe('not_found');
  expect(await refusalOf(job.accept(await world().driver()))).toBe('forbidden');
  await job.work();
  const failing = colleague.call('crew.fail', { purchaseId, failure: 'other' });
  expect(await refusalOf(failing)).toBe('job_taken');
});

test('a job that is handed back is offered afresh, and a failed one is refunded', async () => {
  const { purchaseId, ...job } = await paidJob(await newHub());
  await world().advance(10 * MINUTE);
  const first = await job.work('en_route');
  await first.call('crew.handBack', { purchaseId, failure: 'equipment_fault' });
  expect(await exists(`crewPositions/${first.userId}`)).toBe(false);
  await world().advance(10 * MINUTE);
  expect(await job.read()).toMatchObject({ status: 'requested', supportVehicle: null });

  const second = await job.work('en_route', 'arrived');
  await second.call('crew.fail', { purchaseId, failure: 'does_not_fit' });
  expect(await job.purchase()).toMatchObject({ status: 'failed', refundedPaise: 450_00 });
  expect(await alertsOf(job.driver)).toEqual(
    expect.arrayContaining(['mobility_handed_back', 'mobility_failed']),
  );
});

test.each([
  [['en_route'], 'requested', 0],
  [['arrived', 'charging'], 'failed', 450_00],
] as const)('a role revoked after %s stops at once', async (steps, status, refundedPaise) => {
  const job = await paidJob(await newHub());
  const crew = await job.work(...steps);
  await Work.run(world().server, (work) => setScope(work, crew.userId, noScope));
  expect(await job.purchase()).toMatchObject({ status, refundedPaise });
  expect(await exists(`crewPositions/${crew.userId}`)).toBe(false);
  expect(await refusalOf(job.accept(crew))).toBe('forbidden');
});

test('45 kWh on a 5 kWh order is refused', async () => {
  const job = await paidJob(await newHub(), { wanted: { type: 'charge', energyWh: 5000 } });
  const crew = await job.work('arrived', 'charging');
  const completion = crew.call('crew.complete', { purchaseId: job.purchaseId, delivered: 45_000 });
  expect(await refusalOf(completion)).toBe('invalid_input');
});

test('undoing a step twice goes back only once', async () => {
  const { purchaseId, ...job } = await paidJob(await newHub());
  const crew = await job.work('en_route', 'arrived');
  await crew.call('crew.undoStep', { purchaseId, step: 'arrived' });
  await crew.call('crew.undoStep', { purchaseId, step: 'arrived' });
  expect((await job.purchase()).status).toBe('en_route');
});

test('undoing On my way makes cancelling free again', async () => {
  const { purchaseId, ...job } = await paidJob(await newHub());
  const crew = await job.work('en_route');
  await crew.call('crew.undoStep', { purchaseId, step: 'en_route' });
  await job.cancel();
  expect((await job.purchase()).refundedPaise).toBe(450_00);
});

test('a delayed request for an earlier step does not move a job back', async () => {
  const { purchaseId, ...job } = await paidJob(await newHub());
  const crew = await job.work('en_route', 'arrived');
  expect(await refusalOf(crew.call('crew.advance', { purchaseId, to: 'en_route' }))).toBe(
    'wrong_state',
  );
});

test('the driver gets the crew member’s number only during the job', async () => {
  const { purchaseId, driver, work } = await paidJob(await newHub());
  const crew = await work();
  const getPhone = () => driver.call('mobility.crewPhone', { purchaseId, crewId: crew.userId });
  expect(await getPhone()).toEqual({ phone: crew.phone });
  await crew.call('crew.fail', { purchaseId, failure: 'other' });
  expect(await getPhone()).toEqual({ phone: null });
});

test('a nearer hub is listed only while its crew is on duty', async () => {
  const nearHub = await newHub();
  const [farHub, driver] = [await newHub(nearHub.north(3.4)), await newDriver()];
  const listHubIds = async () =>
    (await driver.call('mobility.hubs', { near: nearHub.north(0) })).map(({ hub }) => hub.id);
  await nearHub.firstCrew.call('crew.setDuty', { onDuty: false });
  expect(await listHubIds()).toEqual([farHub.hubId]);
  await nearHub.firstCrew.call('crew.setDuty', { onDuty: true });
  expect(await listHubIds()).toEqual([nearHub.hubId, farHub.hubId]);
});

test('a hub with no crew on duty sells nothing', async () => {
  const hub = await newHub();
  await hub.firstCrew.call('crew.setDuty', { onDuty: false });
  expect(await refusalOf(ask(hub))).toBe('no_crew_on_duty');
});

test('an unpaid request is not resumed once the crew has gone off duty', async () => {
  const [hub, driver] = [await newHub(), await newDriver()];
  await ask(hub, {}, driver);
  await hub.firstCrew.call('crew.setDuty', { onDuty: false });
  expect(await refusalOf(ask(hub, {}, driver))).toBe('no_crew_on_duty');
});

test('a hub’s only crew member cannot buy help there', async () => {
  const hub = await newHub();
  expect(await refusalOf(ask(hub, {}, hub.firstCrew))).toBe('no_crew_on_duty');
});

test('crew who are off duty get no offer', async () => {
  const hub = await newHub();
  const crew = await hub.crew();
  await crew.call('crew.setDuty', { onDuty: false });
  await paidJob(hub);
  expect(await alertsOf(crew)).toEqual([]);
});
