import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { jobWorld } from '../server/mobility/jobs';
import type { TestUser } from '../support/callers';
import { startRules, type Rules } from '../support/rules';

let rules: Rules;
// Hooks unwind in reverse, so the world checks its books before this clears them.
afterAll(() => rules.close());
const { world, newHub, paidJob, exists } = jobWorld();
beforeAll(async () => void (rules = await startRules(world().projectId)));

const as = ({ userId }: TestUser, role?: string) =>
  rules.user(userId, { roles: role ? [role] : [] });
const fix = { lat: 13.01, lng: 77.6, at: 1 };

async function jobUnderWay() {
  const hub = await newHub();
  const job = await paidJob(hub);
  const worker = await job.work('arrived', 'charging');
  const others = [
    rules.guest(),
    rules.user('stranger'),
    as(await hub.crew(), 'crew'),
    as(await hub.manager(), 'operator'),
    as(await world().staff('admin'), 'admin'),
  ];
  const position = `crewPositions/${worker.userId}`;
  return { ...job, worker, position, others, crew: as(worker, 'crew'), customer: as(job.driver) };
}

test('nobody but the customer sees a crew position, and it is gone after the job', async () => {
  const { purchaseId, worker, crew, customer, others, position } = await jobUnderWay();
  await assertSucceeds(crew.doc(position).update(fix));
  expect((await customer.doc(position).get()).data()).toMatchObject(fix);
  for (const db of [crew, ...others]) await assertFails(db.doc(position).get());
  await assertFails(customer.collection('crewPositions').get());

  await worker.call('crew.complete', { purchaseId, delivered: 1000 });
  expect(await exists(position)).toBe(false);
  await assertFails(customer.doc(position).get());
  await assertFails(crew.doc(position).set({ ...fix, userId: worker.userId }));
});

test('a crew member writes only their own position, and only where they are', async () => {
  const { crew, customer, others, position } = await jobUnderWay();
  for (const db of [customer, ...others]) await assertFails(db.doc(position).update(fix));
  for (const wrong of [
    { customerId: 'stranger' },
    { lat: 91 },
    { lng: '77' },
    { at: null },
    { note: 'x' },
  ]) {
    await assertFails(crew.doc(position).update({ ...fix, ...wrong }));
  }
  await assertFails(crew.doc(position).delete());
});

test('the role counts only in both the claim and the access document', async () => {
  const { purchaseId, worker, crew, others, position } = await jobUnderWay();
  const secrets = [`mobilityRequests/${purchaseId}`, `jobContacts/${purchaseId}`];
  for (const path of secrets) {
    await assertSucceeds(crew.doc(path).get());
    for (const db of [as(worker), ...others]) await assertFails(db.doc(path).get());
  }
  await assertFails(as(worker).doc(position).update(fix));

  await world().db.doc(`access/${worker.userId}`).update({ roles: [] });
  for (const path of secrets) await assertFails(crew.doc(path).get());
  await assertFails(crew.doc(position).update(fix));
});

test('crew see their hub’s offers without a phone number, and nobody writes a job', async () => {
  const hub = await newHub();
  const { purchaseId, driver } = await paidJob(hub);
  const [crew, elsewhere] = [
    as(await hub.crew(), 'crew'),
    as(await (await newHub()).crew(), 'crew'),
  ];
  const atHub = (db: typeof crew) =>
    db.collection('mobilityRequests').where('hubId', '==', hub.hubId);
  expect((await atHub(crew).where('status', '==', 'requested').get()).size).toBe(1);
  await assertFails(atHub(crew).get());
  await assertFails(atHub(elsewhere).where('status', '==', 'requested').get());
  await assertFails(crew.doc(`jobContacts/${purchaseId}`).get());

  const path = `mobilityRequests/${purchaseId}`;
  await assertSucceeds(as(driver).doc(path).get());
  for (const db of [crew, as(driver)])
    await assertFails(db.doc(path).update({ status: 'assigned' }));
});
