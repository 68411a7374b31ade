import { HOUR } from '@urjapath/domain/time';
import { deliverAnnouncement } from '@urjapath/functions/office/announcements';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { bookFuel } from '../../support/examples/fixtures';
import { startWorld } from '../../support/world';

const MESSAGE = { en: 'Use the rear gate.', hi: 'पीछे के गेट से आएँ।' };

const world = await startWorld();
afterAll(world.close);
const admin = await world.staff('admin');

let booking: Awaited<ReturnType<typeof bookFuel>>;
beforeEach(async () => {
  booking = await bookFuel(world);
});

function postAnnouncement(overrides = {}) {
  const { operatorId, stationId } = booking;
  const defaults = {
    operatorId,
    message: MESSAGE,
    stationIds: [stationId],
    expiresAt: world.now() + HOUR,
  };
  return admin.call('staff.announcement.post', { ...defaults, ...overrides });
}

const listAnnouncements = () =>
  admin.call('staff.announcement.list', { operatorId: booking.operatorId });

async function listAlertMessages(): Promise<string[]> {
  const alerts = await world.list(`users/${booking.driver.userId}/alerts`);
  return alerts
    .filter(({ code }) => code === 'station_announcement')
    .map(({ values }) => values.message);
}

test('a booked driver is alerted in their own language', async () => {
  await world.db.doc(`users/${booking.driver.userId}`).set({ language: 'hi' }, { merge: true });
  await postAnnouncement();
  expect(await listAlertMessages()).toEqual([MESSAGE.hi]);
});

test('a platform announcement alerts a driver booked anywhere', async () => {
  await postAnnouncement({ operatorId: undefined, stationIds: null });
  expect(await listAlertMessages()).toEqual([MESSAGE.en]);
});

test('a driver booked at another station is not alerted', async () => {
  const station = await world.read(`stations/${booking.stationId}`);
  await world.db.doc('stations/other').set({ ...station, id: 'other' });
  await postAnnouncement({ stationIds: ['other'] });
  expect(await listAlertMessages()).toEqual([]);
});

test('a driver whose slot is after the expiry is not alerted', async () => {
  await world.db
    .doc(`bookings/${booking.purchaseId}`)
    .update({ slotStart: world.now() + 2 * HOUR });
  await postAnnouncement();
  expect(await listAlertMessages()).toEqual([]);
});

test('a retried delivery alerts nobody twice', async () => {
  await postAnnouncement();
  const [announcement] = await listAnnouncements();
  await deliverAnnouncement.run(world.server, {
    operatorId: booking.operatorId,
    announcementId: announcement!.id,
  });
  expect(await listAlertMessages()).toHaveLength(1);
});

test('another operator’s station is refused', async () => {
  const other = await bookFuel(world);
  await expect(postAnnouncement({ stationIds: [other.stationId] })).rejects.toMatchObject({
    values: { field: 'stationIds' },
  });
});

test('an announcement ends at its expiry', async () => {
  await postAnnouncement();
  world.clock.advance(HOUR - 1);
  expect(await listAnnouncements()).toHaveLength(1);
  world.clock.advance(1);
  expect(await listAnnouncements()).toEqual([]);
});
