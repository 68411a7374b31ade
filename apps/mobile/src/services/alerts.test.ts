import { beforeEach, expect, test, vi } from 'vitest';

const { storage, send } = vi.hoisted(() => ({ storage: new Map<string, string>(), send: vi.fn() }));

vi.mock('./documents', () => ({}));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ta' }] }));
vi.mock('./requests', () => ({ send }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storage.get(key) ?? null,
    setItem: async (key: string, value: string) => void storage.set(key, value),
  },
}));

const push = { register: async () => 'token-1', onMessage: () => () => undefined };

/** Starts from fresh modules, so only `storage` carries over from the previous launch. */
async function launchApp(userId: string | null): Promise<void> {
  vi.resetModules();
  send.mockClear();
  const { persistor } = await import('@/store');
  await vi.waitUntil(() => persistor.getState().bootstrapped);
  const { followUserWithPush } = await import('./alerts');
  await followUserWithPush(push, userId);
  await persistor.flush();
}

beforeEach(() => storage.clear());

test('every signed-in launch registers the push token', async () => {
  await launchApp('driver-1');
  await launchApp('driver-1');
  expect(send.mock.calls).toEqual([['push.register', { token: 'token-1', deviceLanguage: 'ta' }]]);
});

test('the launch after an offline sign-out unregisters the push token', async () => {
  await launchApp('driver-1');
  await launchApp(null);
  expect(send.mock.calls).toEqual([['push.forget', { token: 'token-1' }]]);
});

test('a push token is unregistered only once', async () => {
  await launchApp('driver-1');
  await launchApp(null);
  await launchApp(null);
  expect(send).not.toHaveBeenCalled();
});
