import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { store } from '@/store';
import { connectionChanged } from '@/store/connection';
import { connectBackend } from './backend';
import { serverNow } from './connection';
import { createMutationSender, send } from './requests';

vi.mock('expo-crypto', async () => {
  const { createHash, randomUUID } = await import('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});
vi.mock('@react-native-community/netinfo', () => ({ default: {} }));
vi.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map<string, string>();
  return {
    default: {
      getItem: async (key: string) => items.get(key) ?? null,
      setItem: async (key: string, value: string) => void items.set(key, value),
    },
  };
});

const SERVER_TIME = Date.UTC(2099, 0, 1);
const input = { purchaseId: 'p1' };
const vault = new Map<string, string>();
const auth: any = { authStateReady: async () => undefined, currentUser: null };
let received: any[];
let replies: ((response: ServerResponse) => void)[];

const reply = (body: object) => (response: ServerResponse) =>
  response.end(JSON.stringify({ now: SERVER_TIME, ...body }));
const yes = reply({ result: 'done' });
const no = (code: string) => reply({ error: { code, values: { minPaise: 5000 } } });
const lost = (response: ServerResponse) => response.destroy();

const server = createServer(async (request, response) => {
  const stored = [...vault.values()];
  received.push({
    url: request.url,
    headers: request.headers,
    stored,
    ...((await json(request)) as object),
  });
  (replies.shift() ?? yes)(response);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const secrets = {
    get: async (name: string) => vault.get(name),
    set: async (name: string, value: string) => vault.set(name, value),
  };
  connectBackend(
    { functionsUrl: `http://127.0.0.1:${(server.address() as any).port}` } as any,
    { openFirebase: () => ({ auth }), secrets } as any,
  );
});
afterAll(() => void server.close());
beforeEach(() => {
  received = [];
  replies = [];
  auth.currentUser = null;
  store.dispatch(connectionChanged(true));
});

test('one guest secret is stored before the first request, and a token joins it at sign-in', async () => {
  await Promise.all([send('purchase.get', input), send('purchase.get', input)]);
  auth.currentUser = { getIdToken: async () => 'token' };
  await send('purchase.adopt', {});

  const [secret] = received[0].stored;
  expect(secret).toMatch(/^[\w-]{32,128}$/);
  expect(
    received.map(({ url, headers }) => [url, headers['x-guest-secret'], headers.authorization]),
  ).toEqual([
    ['/driver/purchase.get', secret, undefined],
    ['/driver/purchase.get', secret, undefined],
    ['/driver/purchase.adopt', secret, 'Bearer token'],
  ]);
});

test("a refusal keeps its values, and sets the clock to the server's", async () => {
  replies = [no('amount_out_of_range')];
  await expect(send('purchase.get', input)).rejects.toMatchObject({
    code: 'amount_out_of_range',
    values: { minPaise: 5000 },
  });
  expect(new Date(serverNow()).getUTCFullYear()).toBe(2099);
});

test('nothing is sent offline', async () => {
  store.dispatch(connectionChanged(false));
  await expect(send('charge.stop', input)).rejects.toMatchObject({ code: 'offline' });
  expect(received).toEqual([]);
});

test("a lost reply and a gateway's page are time-outs, not failures", async () => {
  replies = [lost, (response) => response.writeHead(502).end('<h1>Bad gateway</h1>')];
  await expect(send('charge.stop', input)).rejects.toMatchObject({ code: 'timeout' });
  await expect(send('charge.stop', input)).rejects.toMatchObject({ code: 'timeout' });
});

test('a pending request id is reused by another screen', async () => {
  replies = [lost];
  await expect(createMutationSender()('charge.stop', input)).rejects.toThrow('timeout');
  await createMutationSender()('charge.stop', input);
  expect(received[1].id).toBe(received[0].id);
});
