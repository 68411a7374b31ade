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
import { startRules } from '../support/rules';

const rules = await startRules();
afterAll(rules.close);

const me = rules.user('me');
const outsiders = [rules.guest(), rules.user('other'), await rules.staff('boss', 'admin')];
const erased = await rules.staff('gone', 'crew', { erased: true });
const merge = { merge: true };

const car = { ...vehiclePresets[0]!, id: 'car', plate: 'KA01AB1234' };
const favourite = { id: 'site', name: 'Site', kind: 'fuel', lat: 12, lng: 77, createdAt: 1 };

describe.each([
  ['profile', (user: string) => [`users/${user}`, { id: user, name: 'Driver' }] as const],
  ['vehicle', (user: string) => [`users/${user}/vehicles/car`, car] as const],
  ['favourite', (user: string) => [`users/${user}/favourites/site`, favourite] as const],
])('a %s', (_name, of) => {
  const [path, data] = of('me');

  test('is read and written by its owner alone', async () => {
    await assertSucceeds(me.doc(path).set(data));
    await assertSucceeds(me.doc(path).get());
    for (const db of outsiders) {
      await assertFails(db.doc(path).get());
      await assertFails(db.doc(path).parent.get());
      await assertFails(db.doc(path).set(data));
      await assertFails(db.doc(path).delete());
    }
  });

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
    const allowed = await me
      .doc('users/me/vehicles/car')
      .set(vehicle)
      .then(
        () => true,
        () => false,
      );
    expect(allowed, JSON.stringify(change)).toBe(vehicleSchema.safeParse(vehicle).success);
  }
  await assertSucceeds(me.collection('users/me/vehicles').get());
  await assertSucceeds(me.doc('users/me/vehicles/car').delete());
});

test('an access document is read by its living holder, and written by no client', async () => {
  const crew = await rules.staff('crew', 'crew');
  await assertSucceeds(crew.doc('access/crew').get());
  await assertSucceeds(me.doc('access/me').get());
  await assertFails(erased.doc('access/gone').get());
  await assertFails(erased.doc('access/gone').delete());
  await assertFails(me.doc('access/me').set({ id: 'me', roles: ['admin'] }));
  for (const db of outsiders) await assertFails(db.doc('access/crew').get());
  for (const db of [crew, ...outsiders]) {
    await assertFails(db.doc('access/crew').update({ roles: ['admin'] }));
    await assertFails(db.collection('access').get());
  }
});
