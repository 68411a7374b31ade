import { randomUUID } from 'node:crypto';
import type { InputOf } from '@urjapath/domain/requests';
import { expect, test } from 'vitest';
import { refusalOf } from '../../support/bookings';
import type { TestCaller } from '../../support/callers';
import { freshCharger } from '../../support/charges';
import { HOME, PHOTO, TINY_JPEG } from '../../support/photos';
import { admin, alertCodes, openShop, world } from './world';

openShop({ networks: ['2.2.1'] });

const open = (who: TestCaller, fields: Partial<InputOf<'ticket.open'>> = {}, id?: string) =>
  who.call('ticket.open', { category: 'charging', text: 'The gun is stuck', ...fields }, { id });

const countOf = async (path: string, userId: string) =>
  (await world.db.collection(path).where('userId', '==', userId).get()).size;

test('a ticket with three photos that is sent again is one ticket with three photos', async () => {
  const driver = await world.driver();
  const [photos, id] = [[PHOTO, PHOTO, PHOTO], randomUUID()];
  const one = await open(driver, { photos }, id);
  expect(await open(driver, { photos }, id)).toEqual(one);
  expect([await countOf('tickets', driver.userId), await countOf('photos', driver.userId)]).toEqual(
    [1, 3],
  );

  const photoId = (await driver.call('ticket.get', one)).messages[0]!.photoIds[0]!;
  const { jpegBase64 } = await driver.call('photo.get', { photoId });
  expect(Buffer.from(jpegBase64, 'base64').includes(HOME)).toBe(false);
  expect(await admin.call('staff.photo.get', { photoId })).toEqual({ jpegBase64 });

  const operator = await world.staff('operator', { operatorId: 'palash' });
  for (const other of [world.guest(), operator]) {
    expect(await refusalOf(other.call('photo.get', { photoId }))).toBe('not_found');
    expect(await refusalOf(other.call('ticket.get', one))).toBe('not_found');
    expect(await refusalOf(other.call('ticket.reply', { ...one, text: 'Hello' }))).toBe(
      'not_found',
    );
    expect((await other.call('ticket.list', {})).items).toEqual([]);
  }
  expect(await refusalOf(operator.call('staff.photo.get', { photoId }))).toBe('forbidden');
  expect(await refusalOf(operator.call('staff.ticket.get', one))).toBe('forbidden');
});

test('a bad attachment is refused by its cause, and stores nothing', async () => {
  const driver = await world.driver();
  const padded = (kb: number) => Buffer.concat([TINY_JPEG], kb * 1024).toString('base64');
  const refusalWith = (...photos: string[]) => refusalOf(open(driver, { photos }));
  expect(await refusalWith(PHOTO, btoa('%PDF-1.7'))).toBe('photo_not_image');
  expect(await refusalWith(PHOTO, padded(301))).toBe('photo_too_large');
  expect(await refusalWith(padded(2000))).toBe('too_large');
  expect(await refusalWith(PHOTO, PHOTO, PHOTO, PHOTO)).toBe('invalid_input');
  expect([await countOf('tickets', driver.userId), await countOf('photos', driver.userId)]).toEqual(
    [0, 0],
  );
  await open(driver, { text: 'த'.repeat(2000), photos: [300, 300, 300].map(padded) });
});

test('a thread moves between open, answered and closed', async () => {
  const driver = await world.driver();
  const one = await open(driver);
  const inbox = async (status: 'open' | 'answered' | 'closed') =>
    (await admin.call('staff.ticket.list', { status })).items.find(({ id }) => id === one.ticketId)
      ?.preview;
  expect(await inbox('open')).toBe('The gun is stuck');
  await admin.call('staff.ticket.reply', { ...one, text: 'Unlock the car' });
  expect([await inbox('open'), await inbox('answered')]).toEqual([undefined, 'Unlock the car']);
  await admin.call('staff.ticket.close', one);
  expect(await alertCodes(driver)).toEqual(['ticket_answered', 'ticket_closed']);

  await driver.call('ticket.reply', { ...one, text: '<b>Still stuck' });
  expect(await admin.call('staff.ticket.get', one)).toMatchObject({
    ticket: {
      status: 'open',
      messages: [{ from: 'driver' }, { from: 'support' }, { text: '<b>Still stuck' }],
    },
    contact: { name: 'Test driver', phone: driver.phone },
  });
  await driver.call('ticket.close', one);
  expect(await inbox('closed')).toBe('<b>Still stuck');
});

test("a guest's ticket names only their own order, and follows them into an account", async () => {
  const guest = world.guest();
  const { id: purchaseId, reference } = await freshCharger(world).buy(guest);
  expect(await refusalOf(open(world.guest(), { purchaseId }))).toBe('not_found');
  const one = await open(guest, { purchaseId, photos: [PHOTO] });
  expect((await guest.call('ticket.list', {})).items).toMatchObject([{ order: { reference } }]);

  const driver = await world.driver({ guestSecret: guest.secret });
  await driver.call('purchase.adopt', {});
  expect((await driver.call('ticket.list', {})).items).toMatchObject([{ id: one.ticketId }]);
  expect(await countOf('photos', driver.userId)).toBe(1);
  expect(await refusalOf(guest.call('ticket.get', one))).toBe('not_found');
});

test('signing in adopts more tickets than fit in one transaction', async () => {
  const ticketCount = 25;
  const guest = world.guest();
  const { ticketId } = await open(guest);
  const ticket = (await world.db.doc(`tickets/${ticketId}`).get()).data();
  const batch = world.db.batch();
  for (let index = 1; index < ticketCount; index++) {
    const id = `${ticketId}${index}`;
    batch.create(world.db.doc(`tickets/${id}`), { ...ticket, id });
  }
  await batch.commit();

  const driver = await world.driver({ guestSecret: guest.secret });
  await driver.call('purchase.adopt', {});

  expect(await countOf('tickets', driver.userId)).toBe(ticketCount);
});

test('tickets, photos and messages have limits, and support keeps the last word', async () => {
  const guest = world.guest();
  const one = await open(guest);
  const more = { ...one, text: 'More', photos: [PHOTO, PHOTO, PHOTO] };
  for (let sent = 0; sent < 4; sent++) await guest.call('ticket.reply', more);
  expect(await refusalOf(guest.call('ticket.reply', more))).toBe('ticket_photo_limit');

  const messages = Array(99).fill({ from: 'driver', text: 'Hello', photoIds: [], at: 0 });
  await world.db.doc(`tickets/${one.ticketId}`).update({ messages });
  expect(await refusalOf(guest.call('ticket.reply', more))).toBe('ticket_full');
  await admin.call('staff.ticket.reply', { ...one, text: 'Solved' });

  for (let opened = 1; opened < 10; opened++) await open(guest);
  expect(await refusalOf(open(guest))).toBe('too_many_requests');
});
