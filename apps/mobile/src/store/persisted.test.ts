import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { beforeEach, expect, test, vi } from 'vitest';
import { signedOut } from './auth';
import { answerKept, KEPT_BYTES, keptSlice, type Keep } from './kept';
import { byteSize, persisted } from './persisted';
import { preferencesChanged, preferencesSlice } from './preferences';

const disk = vi.hoisted(() => new Map<string, string>());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => disk.get(key),
    setItem: async (key: string, value: string) => disk.set(key, value),
  },
}));
beforeEach(() => disk.clear());

/** Starts the app's storage, applies the actions, and returns the state once it is on disk. */
async function launch(reducer: any, ...actions: any[]): Promise<any> {
  const store = configureStore({
    reducer,
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
  });
  const persistor = persistStore(store);
  await vi.waitUntil(() => persistor.getState().bootstrapped, { timeout: 60_000, interval: 1 });
  actions.forEach((action) => store.dispatch(action));
  await persistor.flush();
  return store.getState();
}

const answer = (key: string, keep: Keep, data = 'small') =>
  answerKept({ key, keep, data, updatedAt: 0 });
const keysOf = (state: any) => state.answers.map(({ key }: any) => key);

test('kept answers survive a restart, and personal ones end at sign-out', async () => {
  await launch(persisted(keptSlice), answer('flags', 'public'), answer('booking', 'personal'));
  expect(keysOf(await launch(persisted(keptSlice)))).toEqual(['booking', 'flags']);

  expect(keysOf(await launch(persisted(keptSlice), signedOut()))).toEqual(['flags']);
  expect(disk.get('persist:kept')).not.toContain('booking');
});

test('the oldest public answers make room, and never push out a personal one', async () => {
  const stations = Array.from({ length: 40 }, (_, n) =>
    answer(`station ${n}`, 'public', 'अ'.repeat(10_000)),
  );
  const state = await launch(persisted(keptSlice), answer('booking', 'personal'), ...stations);

  expect(keysOf(state)).toEqual(expect.arrayContaining(['station 39', 'booking']));
  expect(keysOf(state)).not.toContain('station 0');
  expect(byteSize(JSON.stringify(state))).toBeLessThan(KEPT_BYTES);
});

test('a state too large to read back leaves the last one that fitted', async () => {
  await launch(persisted(preferencesSlice), preferencesChanged({ lastProviderId: 'upi' }));
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  await launch(
    persisted(preferencesSlice),
    preferencesChanged({ lastProviderId: 'x'.repeat(2_000_000) }),
  );
  logged.mockRestore();
  expect((await launch(persisted(preferencesSlice))).lastProviderId).toBe('upi');
});

test('a migration runs once on what an older version stored', async () => {
  await launch(persisted(preferencesSlice), preferencesChanged({ lastProviderId: 'upi' }));
  const migrations = {
    2: (state: any) => ({ ...state, lastProviderId: `new-${state.lastProviderId}` }),
  };
  await launch(persisted(preferencesSlice, migrations));
  expect((await launch(persisted(preferencesSlice, migrations))).lastProviderId).toBe('new-upi');
});
