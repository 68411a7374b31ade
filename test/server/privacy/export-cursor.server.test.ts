import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../support/world';

const world = await startWorld();
afterAll(world.close);

const [driver, otherDriver] = [await world.driver(), await world.driver()];
await driver.call('privacy.requestDeletion', {});
await otherDriver.call('privacy.requestDeletion', {});

const exportSection = (section: string) => driver.call('privacy.export', { after: [{ section }] });

test.each(['firstResults', 'users', `users/${otherDriver.userId}/alerts`, 'profile...', ''])(
  'a forged cursor for "%s" returns nothing',
  async (section) => {
    expect(await exportSection(section)).toEqual({ items: [], next: null });
  },
);

test('a profile section returns only the records of the caller', async () => {
  const { items } = await exportSection('profile.alerts');
  expect(items).toMatchObject([{ records: [{ userId: driver.userId }] }]);
});
