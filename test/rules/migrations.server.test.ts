import { afterAll, expect, test } from 'vitest';
import { isAllowed, startRules } from '../support/rules';

// The matrix finds collections from the deployed entry point, which does not import migrations.

const rules = await startRules();
afterAll(rules.close);

test('not even an admin can read or write the progress of a migration', async () => {
  await rules.seed({ 'migrations/step': { id: 'step', cursor: null, completedAt: null } });
  const progress = (await rules.staff('admin', 'admin')).doc('migrations/step');
  expect(await isAllowed(progress.get())).toBe(false);
  expect(await isAllowed(progress.update({ completedAt: 1 }))).toBe(false);
});
