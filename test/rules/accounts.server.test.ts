import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { completeProfile, themes } from '@urjapath/domain/accounts';
import { languages } from '@urjapath/domain/languages';
import { modes, plugs } from '@urjapath/domain/stations';
import {
  vehicleKinds,
  vehiclePresets,
  vehicleRanges,
  vehicleSchema,
} from '@urjapath/domain/vehicles';
import { afterAll, describe, expect, test } from 'vitest';
import { isAllowed, startRules } from '../support/rules';
import { validDocuments } from './documents';

const rules = await startRules();
afterAll(rules.close);

const me = rules.user('me');
const erased = await rules.staff('gone', 'crew', { erased: true });
const merge = { merge: true };

const car = { ...validDocuments.vehicle, id: 'car' };
const favourite = { ...validDocuments.favourite, id: 'site' };
const trip = { ...validDocuments.trip, id: 'trip' };

describe.each([
  ['profile', (user: string) => [`users/${user}`, { id: user, name: 'Driver' }] as const],
  ['vehicle', (user: string) => [`users/${user}/vehicles/car`, car] as const],
  ['favourite', (user: string) => [`users/${user}/favourites/site`, favourite] as const],
  ['trip', (user: string) => [`users/${user}/trips/trip`, trip] as const],
])('a %s', (_name, of) => {
  const [path, data] = of('me');

  test('takes no unknown field, no other id and nothing from a deleted account', async () => {
    await assertFails(me.doc(path).set({ ...data, roles: ['admin'] }));
    await assertFails(me.doc(path).set({ ...data, id: 'another' }));
    await assertFails(erased.doc(of('gone')[0]).set(of('gone')[1]));
  });
});

describe('a profile’s fields', () => {
  const { notifications } = completeProfile('me', null);
  const save = (fields: object) => me.doc('users/me').set({ id: 'me', ...fields }, merge);

  test('take every choice that the app offers', async () => {
    for (const language of [null, ...languages]) await assertSucceeds(save({ language }));
    for (const mode of modes) await assertSucceeds(save({ mode }));
    for (const theme of themes) await assertSucceeds(save({ theme }));
    await assertSucceeds(save({ notifications, name: 'க'.repeat(80) }));
  });

  test.each([
    { name: 'x'.repeat(81) },
    { name: 7 },
    { language: 'fr' },
    { mode: 'steam' },
    { theme: null },
    { notifications: { ...notifications, promo: 'yes' } },
    { notifications: { ...notifications, other: true } },
  ])('refuse %j', (fields) => assertFails(save(fields)));

  test('that the server owns cannot be set, changed or dropped', async () => {
    const profile = rules.user('earner').doc('users/earner');
    await assertFails(profile.set({ id: 'earner', rewardPoints: 500 }));
    await rules.seed({
      'users/earner': { id: 'earner', rewardPoints: 11, deletionRequestedAt: 5 },
    });
    await assertFails(profile.update({ rewardPoints: 500 }));
    await assertFails(profile.update({ deletionRequestedAt: null }));
    await assertFails(profile.set({ id: 'earner' }));
    await assertFails(profile.delete());
    await assertSucceeds(profile.set({ id: 'earner', name: 'Driver' }, merge));
  });
});

test('the rules and the server agree on what a vehicle is', async () => {
  const edges = Object.entries(vehicleRanges).flatMap(([field, { min, max }]) =>
    [min / 2, min, max, max + 1, String(max)].map((value) => ({ [field]: value })),
  );
  const changes = [
    ...vehiclePresets,
    ...edges,
    ...[...vehicleKinds, 'diesel'].map((kind) => ({ kind })),
    ...[plugs, ['usb'], 'ccs2'].map((connectorTypes) => ({ connectorTypes })),
    ...[' ', '=1+1', 'ब'.repeat(60), 'x'.repeat(61)].map((label) => ({ label })),
    ...['', 'X'.repeat(21), null].map((plate) => ({ plate })),
    { body: 'bus' },
    { swapPackType: '' },
  ];
  for (const change of changes) {
    const vehicle = { ...car, ...change };
    const allowed = await isAllowed(me.doc('users/me/vehicles/car').set(vehicle));
    expect(allowed, JSON.stringify(change)).toBe(vehicleSchema.safeParse(vehicle).success);
  }
});

test.each([
  { startPercent: 101 },
  { vehicleId: 7 },
  { origin: 'Pune' },
  { vias: Array(6).fill(trip.origin) },
  { vias: [trip.origin, 'Pune'] },
  { tank: { rangeKm: 200 } },
  { endPercent: 101 },
  { bookingId: 'booking' },
  { origin: { ...trip.origin, note: 'more' } },
  { destination: { ...trip.destination, name: 'x'.repeat(101) } },
])('a saved trip with invalid field %# is denied', async (fields) => {
  await assertFails(me.doc('users/me/trips/trip').set({ ...trip, ...fields }));
});

test.each([{ read: false }, { read: true, code: 'other' }])(
  'an alert cannot be updated with %j',
  async (fields) => {
    await rules.seed({ 'users/me/alerts/one': { read: true, code: 'refund_sent' } });
    await assertFails(me.doc('users/me/alerts/one').update(fields));
  },
);

test('a driver can listen for an access document that does not exist yet', async () => {
  await assertSucceeds(me.doc('access/me').get());
});

test('a deleted user cannot read their access document', async () => {
  await assertFails(erased.doc('access/gone').get());
});
