import { afterAll, beforeEach, expect, test } from 'vitest';
import { isAllowed, startRules } from '../../support/rules';
import { startWorld } from '../../support/world';

const SETTINGS_PATH = 'settings/platform';

const world = await startWorld();
const rules = await startRules(world.projectId);
const admin = await world.staff('admin');
afterAll(world.close);
afterAll(rules.close);

function setMinAppVersion(minAppVersion: string | null) {
  return admin.call('staff.platform.setMinAppVersion', { minAppVersion, reason: 'New release' });
}

async function readAsGuest() {
  return (await rules.guest().doc(SETTINGS_PATH).get()).get('minAppVersion');
}

beforeEach(() => setMinAppVersion('1.2.0'));

test('a guest can read the minimum version', async () => {
  expect(await readAsGuest()).toBe('1.2.0');
});

test('an admin can clear the minimum version', async () => {
  await setMinAppVersion(null);
  expect(await readAsGuest()).toBeNull();
});

test.each(['', '12', '1.2.x', '1.2.0.1'])('the version "%s" is refused', async (version) => {
  await expect(setMinAppVersion(version)).rejects.toThrow('invalid_input');
});

test("the rules deny a client's write, even an admin's", async () => {
  for (const client of [rules.guest(), rules.user('driver'), await rules.staff('admin', 'admin')]) {
    const write = client.doc(SETTINGS_PATH).update({ minAppVersion: '9.0.0' });
    expect(await isAllowed(write)).toBe(false);
  }
});
