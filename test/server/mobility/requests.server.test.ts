import { DAY, HOUR, MINUTE } from '@urjapath/domain/time';
import { expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import { jobWorld } from './jobs';

const { world, newHub, newDriver, ask, paidJob, exists, alertsOf, attentionTo, setFlags } =
  jobWorld();

test('a request is refused before payment when it cannot be served at the price shown', async () => {
  const [hub, driver] = [await newHub(), await newDriver()];
  const refusal = (order: Parameters<typeof ask>[1]) => refusalOf(ask(hub, order, driver));
  expect(await refusal({ pin: hub.north(25.1) })).toBe('out_of_reach');
  expect(await refusal({ wanted: { type: 'charge', energyWh: 41_000 } })).toBe(
    'target_out_of_range',
  );
  expect(await refusal({ shownPaise: 449_00 })).toBe('help_price_changed');
  expect(await refusal({ phone: '12345' })).toBe('invalid_input');
  expect(await world().list('payments')).toEqual([]);

  const unusual = await world().driver({ vehicles: [{ connectorTypes: ['chademo'] }] });
  expect(await refusalOf(ask(hub, {}, unusual))).toBe('help_unsuited');
  const closings = [{ from: 0, until: world().now() + HOUR }];
  const closed = await newHub({ hours: { weekly: null, openings: [], closings } });
  expect(await refusalOf(ask(closed, {}, driver))).toBe('hub_closed');

  expect(await driver.call('mobility.hubs', { near: hub.north(25.1) })).toEqual([]);
  const near = hub.north(24.9);
  expect(await driver.call('mobility.hubs', { near })).toMatchObject([{ hub: { id: hub.hubId } }]);
  expect((await ask(hub, { pin: near }, driver)).quote.totalPaise).toBe(450_00);
});

test('a new request replaces an unpaid one, and a paid one is not asked for twice', async () => {
  const [hub, driver] = [await newHub(), await newDriver()];
  const unpaid = await ask(hub, { landmark: 'By the temple' }, driver);
  await paidJob(hub, {}, driver);
  expect(await world().pay(unpaid)).toMatchObject({ status: 'cancelled', refundedPaise: 450_00 });
  expect(await exists(`jobContacts/${unpaid.id}`)).toBe(false);
  expect(await refusalOf(ask(hub, {}, driver))).toBe('help_already_asked');
});

test('nobody in 15 minutes is a full refund, even before the sweep', async () => {
  const hub = await newHub();
  const [job, crew] = [await paidJob(hub), await hub.crew()];
  await world().advance(15 * MINUTE - 1);
  expect(await job.purchase()).toMatchObject({ status: 'requested', group: 'upcoming' });
  world().clock.advance(1);
  expect(await refusalOf(job.accept(crew))).toBe('job_over');
  await world().advance(0);
  expect(await job.purchase()).toMatchObject({ status: 'failed', refundedPaise: 450_00 });
  expect(await alertsOf(job.driver)).toContain('mobility_no_crew');
});

test('cancelling is free until the crew sets off, and then keeps the call-out fee', async () => {
  const hub = await newHub();
  const early = await paidJob(hub);
  await early.work();
  await early.cancel();
  expect(await early.purchase()).toMatchObject({ status: 'cancelled', refundedPaise: 450_00 });

  const late = await paidJob(hub);
  const crew = await late.work('en_route');
  expect(await refusalOf(late.cancel())).toBe('call_out_fee_due');
  const another = { purchaseId: late.purchaseId, feePaise: 150_00 };
  expect(await refusalOf(early.driver.call('mobility.cancel', another))).toBe('not_found');
  await late.cancel(150_00);
  expect(await late.purchase()).toMatchObject({ keptPaise: 150_00, refundedPaise: 300_00 });
  expect(await alertsOf(crew)).toContain('job_withdrawn');
  expect(await exists(`crewPositions/${crew.userId}`)).toBe(false);

  const started = await paidJob(hub);
  await started.work('en_route', 'arrived', 'charging');
  expect(await refusalOf(started.cancel(150_00))).toBe('job_started');
});

test('a swap at the hub has no call-out fee, and bills the packs that were changed', async () => {
  const job = await paidJob(await newHub(), { wanted: { type: 'swap' }, pin: null });
  const crew = await job.work('arrived', 'charging');
  expect(await job.purchase()).toMatchObject({ kind: 'mobility_swap', status: 'swapping' });
  await crew.call('crew.complete', { purchaseId: job.purchaseId, delivered: 1 });
  expect(await job.purchase()).toMatchObject({ paidPaise: 220_00, keptPaise: 110_00 });
});

test('a crew that never sets off loses the job, and one that is overdue earns no fee', async () => {
  const hub = await newHub();
  const job = await paidJob(hub);
  const idle = await job.work();
  await world().advance(15 * MINUTE);
  expect(await job.read()).toMatchObject({ status: 'requested', crewId: null });
  expect(await exists(`crewPositions/${idle.userId}`)).toBe(false);

  await job.work('en_route');
  await world().advance(2 * HOUR);
  expect(await attentionTo(job.purchaseId)).toEqual(['job_stuck']);
  await job.cancel();
  expect(await job.purchase()).toMatchObject({ refundedPaise: 450_00 });
  expect(await attentionTo(job.purchaseId)).toEqual([]);
});

test('the operator closes a stuck job, and one that nobody closes is refunded', async () => {
  const hub = await newHub();
  const [closed, forgotten] = [await paidJob(hub), await paidJob(hub)];
  for (const job of [closed, forgotten]) await job.work('arrived', 'charging');
  await world().advance(2 * HOUR);

  const [manager, rival] = [await hub.manager(), await (await newHub()).manager()];
  const closing = { purchaseId: closed.purchaseId, delivered: 4000, reason: 'Phone died' };
  expect(await refusalOf(rival.call('staff.job.list', { hubId: hub.hubId }))).toBe('forbidden');
  expect(await refusalOf(rival.call('staff.job.close', closing))).toBe('forbidden');
  expect(await manager.call('staff.job.list', { hubId: hub.hubId })).toHaveLength(2);
  await manager.call('staff.job.close', closing);
  expect(await closed.purchase()).toMatchObject({ status: 'completed', keptPaise: 270_00 });
  expect(await refusalOf(manager.call('staff.job.close', closing))).toBe('wrong_state');

  await world().advance(DAY);
  expect(await forgotten.purchase()).toMatchObject({ status: 'failed', refundedPaise: 450_00 });
  expect((await hub.read()).supportVehicles.filter(({ taken }) => taken)).toEqual([]);
});

test('a switch that is off stops new requests, and a paid one can still be finished', async () => {
  const hub = await newHub();
  const job = await paidJob(hub);
  await hub.switchOff('crew');
  expect(await refusalOf(ask(hub))).toBe('feature_off');
  expect(await job.driver.call('mobility.hubs', { near: hub.north(1) })).toEqual([]);
  await setFlags(false);
  expect(await refusalOf(ask(await newHub()))).toBe('feature_off');

  const crew = await job.work('en_route', 'arrived', 'charging');
  await crew.call('crew.complete', { purchaseId: job.purchaseId, delivered: 10_000 });
  expect(await job.purchase()).toMatchObject({ status: 'completed', keptPaise: 450_00 });
});
