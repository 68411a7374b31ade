import { listen } from '@urjapath/dev-server/hub/listen';
import { Hono } from 'hono';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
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

test('a call to Firebase Auth names the project as its quota project', async () => {
  const quotaProjects: (string | undefined)[] = [];
  const authServer = await listen(
    new Hono().post('*', (context) => {
      quotaProjects.push(context.req.header('x-goog-user-project'));
      return context.json({});
    }),
  );
  onTestFinished(authServer.close);
  vi.stubEnv('FIREBASE_AUTH_EMULATOR_HOST', new URL(authServer.url).host);
  vi.stubEnv('GOOGLE_APPLICATION_CREDENTIALS', undefined);
  vi.stubEnv('GOOGLE_CLOUD_QUOTA_PROJECT', undefined);
  await withServer(projectId, ({ auth }) => auth.getUsers([{ uid: 'first-admin' }]));
  expect(quotaProjects).toEqual([projectId]);
});
