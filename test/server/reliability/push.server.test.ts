import { MINUTE } from '@urjapath/domain/time';
import { sendAlert } from '@urjapath/functions/alerts/send';
import { Work } from '@urjapath/functions/core/work';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

async function driverWith(...tokens: string[]) {
  const driver = await world.driver();
  for (const token of tokens) await driver.call('push.register', { token });
  return driver;
}

const alert = (userId: string) =>
  Work.run(world.server, (work) =>
    sendAlert(work, userId, {
      type: 'session',
      code: 'session_idle',
      values: { station: 'Palash Plaza' },
    }),
  );

function matchText(pattern: RegExp) {
  return { title: expect.stringMatching(pattern), body: expect.stringMatching(pattern) };
}

test('a phone that missed a push gets it later, and a dead one is forgotten', async () => {
  const { userId } = await driverWith('local-one', 'gone');
  world.push.faults.down = true;
  await alert(userId);
  world.push.faults.down = false;
  await world.advance(MINUTE);
  await world.advance(MINUTE);
  expect(world.push.sentTo('local-one')).toMatchObject([{ code: 'session_idle' }]);
  expect((await world.list('pushTokens')).map(({ token }) => token)).toEqual(['local-one']);
});

test('an alert that the driver switched off is stored but not pushed', async () => {
  const { userId } = await driverWith('local-quiet');
  await world.db.doc(`users/${userId}`).set({ notifications: { session: false } }, { merge: true });
  await alert(userId);
  expect(world.push.sentTo('local-quiet')).toEqual([]);
  expect(await world.list(`users/${userId}/alerts`)).toHaveLength(1);
});

test('a phone hears nothing of a driver who signed out, or whom another replaced', async () => {
  const first = await driverWith('local-shared', 'local-left');
  await driverWith('local-shared');
  await world.guest().call('push.forget', { token: 'local-left' });
  await alert(first.userId);
  expect([...world.push.sentTo('local-shared'), ...world.push.sentTo('local-left')]).toEqual([]);
});

test('each phone gets the text in its own language while the driver has chosen none', async () => {
  const driver = await driverWith('local-unknown');
  await driver.call('push.register', { token: 'local-tamil', deviceLanguage: 'ta' });
  await alert(driver.userId);
  expect(world.push.getTexts('local-tamil')).toEqual([matchText(/\p{Script=Tamil}/u)]);
  expect(world.push.getTexts('local-unknown')).toMatchObject([
    { body: expect.stringContaining('Your vehicle at Palash Plaza') },
  ]);
});

test("the driver's chosen language overrides the phone's, in a retry too", async () => {
  const driver = await world.driver();
  await driver.call('push.register', { token: 'local-hindi', deviceLanguage: 'ta' });
  await world.db.doc(`users/${driver.userId}`).set({ language: 'hi' }, { merge: true });
  world.push.faults.down = true;
  await alert(driver.userId);
  world.push.faults.down = false;
  await world.advance(MINUTE);
  expect(world.push.getTexts('local-hindi')).toEqual([matchText(/\p{Script=Devanagari}/u)]);
});
