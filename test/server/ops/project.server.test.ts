import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { withServer } from '../../../ops/src/server';
import { startWorld } from '../../support/world';

const world = await startWorld();
const { projectId } = world;
afterAll(world.close);
afterEach(() => void vi.unstubAllEnvs());

test('a command reads the named project, and needs OCPI settings only if it uses them', async () => {
  vi.stubEnv('URJAPATH_OCPI_PARTY_ID', undefined);
  await world.db.doc('settings/sample').set({ value: 7 });
  await withServer(projectId, async ({ db, config }) => {
    expect((await db.doc('settings/sample').get()).data()).toEqual({ value: 7 });
    expect(() => config.ocpiPartyId).toThrow('URJAPATH_OCPI_PARTY_ID');
    vi.stubEnv('URJAPATH_OCPI_PARTY_ID', 'URJ');
    expect(config.ocpiPartyId).toBe('URJ');
  });
});

test('a command with no project, or no emulator for a demo one, says what to set', async () => {
  const work = vi.fn();
  await expect(withServer(undefined, work)).rejects.toThrow('--project');
  vi.stubEnv('FIRESTORE_EMULATOR_HOST', undefined);
  await expect(withServer(projectId, work)).rejects.toThrow('FIRESTORE_EMULATOR_HOST');
  expect(work).not.toHaveBeenCalled();
});
