import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { DAY, MINUTE } from '@urjapath/domain/time';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createApiClient } from './client';

const REFUND = { purchaseId: 'order-1', amountPaise: 20_00, reason: 'Short fill' };
const ALREADY_APPLIED = { code: 'request_id_reused' };

const storedItems = new Map<string, string>();
/** The inputs that the server has applied, by request id. */
const appliedInputs = new Map<string, any>();
let receivedIds: string[];
let nextFault: string | undefined;

const server = createServer(async (request, response) => {
  const { id, input } = (await json(request)) as any;
  const sendResponse = (body: object) => response.end(JSON.stringify({ now: Date.now(), ...body }));
  const fault = nextFault;
  nextFault = undefined;
  receivedIds.push(id);
  if (fault && fault !== 'lost_reply') return sendResponse({ error: { code: fault, values: {} } });

  const commit = appliedInputs.has(id) ? 'replayed' : 'applied';
  appliedInputs.set(id, input);
  return fault ? response.destroy() : sendResponse({ result: 'done', commit });
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());
beforeEach(() => {
  storedItems.clear();
  appliedInputs.clear();
  receivedIds = [];
});
afterEach(() => void vi.useRealTimers());

/** A new client on the same storage, as after a reload. */
function createClient({ uid = 'user-1', storage = {} } = {}) {
  return createApiClient({
    getBaseUrl: () => `http://127.0.0.1:${(server.address() as any).port}`,
    getCaller: async () => ({ user: { uid, getIdToken: async () => uid }, guestSecret: 'secret' }),
    isOnline: () => true,
    onClockOffset: () => undefined,
    createId: randomUUID,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    storage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      ...storage,
    },
  });
}

function createRefundForm(client = createClient()) {
  const sendMutation = client.createMutationSender();
  const submit = (input = REFUND) => sendMutation('staff.order.refund', input);
  async function submitWithFault(fault: string) {
    nextFault = fault;
    await expect(submit()).rejects.toMatchObject({
      code: fault === 'lost_reply' ? 'timeout' : fault,
    });
  }
  return { submit, submitWithFault };
}

function getRefundedPaise(): number {
  return [...appliedInputs.values()].reduce((sum, input) => sum + (input.amountPaise ?? 0), 0);
}

test('a direct retry gets the first result', async () => {
  const form = createRefundForm();
  await form.submitWithFault('lost_reply');
  expect(await form.submit()).toBe('done');
  expect(getRefundedPaise()).toBe(20_00);
});

test('a retry after another change refunds ₹20 once, and reports the replay', async () => {
  const client = createClient();
  const form = createRefundForm(client);
  await form.submitWithFault('lost_reply');
  await client.createMutationSender()('staff.order.recheck', { purchaseId: 'order-1' });
  await expect(form.submit()).rejects.toMatchObject(ALREADY_APPLIED);
  expect(getRefundedPaise()).toBe(20_00);
});

test('a retry after a reload refunds ₹20 once, and reports the replay', async () => {
  await createRefundForm().submitWithFault('lost_reply');
  await expect(createRefundForm().submit()).rejects.toMatchObject(ALREADY_APPLIED);
  expect(getRefundedPaise()).toBe(20_00);
});

test('a retry after a reload succeeds if the first attempt was not applied', async () => {
  await createRefundForm().submitWithFault('server_busy');
  expect(await createRefundForm().submit()).toBe('done');
  expect(getRefundedPaise()).toBe(20_00);
});

test('a late identical request reports the replay, and is applied when sent again', async () => {
  const form = createRefundForm();
  await form.submitWithFault('lost_reply');
  vi.setSystemTime(Date.now() + 11 * MINUTE);
  await expect(form.submit()).rejects.toMatchObject(ALREADY_APPLIED);
  await form.submit();
  expect(getRefundedPaise()).toBe(40_00);
});

test('an identical request after a success is a second change', async () => {
  const form = createRefundForm();
  await form.submit();
  await form.submit();
  expect(getRefundedPaise()).toBe(40_00);
});

test('a resumed request gets the first result, even if only its caller stored the id', async () => {
  appliedInputs.set('saved-id', REFUND);
  const sendMutation = createClient().createMutationSender();
  expect(await sendMutation('staff.order.refund', REFUND, 'saved-id')).toBe('done');
  expect(getRefundedPaise()).toBe(20_00);
});

test.each([
  ['server_error', 1],
  ['too_many_requests', 1],
  ['sign_in_required', 1],
  ['wrong_state', 2],
])('a retry after %s makes %i distinct request ids', async (code, expectedCount) => {
  const form = createRefundForm();
  await form.submitWithFault(code);
  await form.submit();
  expect(new Set(receivedIds).size).toBe(expectedCount);
});

test('the id depends on neither the audit reason nor the order of keys', async () => {
  const { reserveRequestId } = createClient();
  const reworded = { reason: 'Pump fault', amountPaise: 20_00, purchaseId: 'order-1' };
  const id = await reserveRequestId('staff.order.refund', REFUND);
  expect(await reserveRequestId('staff.order.refund', reworded)).toBe(id);
});

test('each caller has their own pending ids', async () => {
  const reserveIdForUser = (uid: string) =>
    createClient({ uid }).reserveRequestId('staff.order.refund', REFUND);
  const id = await reserveIdForUser('user-1');
  expect(await reserveIdForUser('user-2')).not.toBe(id);
  expect(await reserveIdForUser('user-1')).toBe(id);
});

test('storage holds only a digest, an id and a time', async () => {
  await createRefundForm().submitWithFault('lost_reply');
  expect([...storedItems.values()].flatMap((value) => JSON.parse(value))).toEqual([
    {
      digest: expect.stringMatching(/^[\da-f]{64}$/),
      id: receivedIds[0],
      usedAt: expect.any(Number),
    },
  ]);
});

test.each([
  [6.9, true],
  [7.1, false],
])('after %d days, an id is retained: %s', async (dayCount, isRetained) => {
  const { reserveRequestId } = createClient();
  const id = await reserveRequestId('staff.order.refund', REFUND);
  vi.setSystemTime(Date.now() + dayCount * DAY);
  expect((await reserveRequestId('staff.order.refund', REFUND)) === id).toBe(isRetained);
});

test('of 201 concurrent reservations, the newest 200 are retained', async () => {
  const { reserveRequestId } = createClient();
  const ids = await Promise.all(
    Array.from({ length: 201 }, (_, amountPaise) =>
      reserveRequestId('staff.order.refund', { ...REFUND, amountPaise }),
    ),
  );
  const entries = JSON.parse(storedItems.get('pending-request-ids')!);
  expect(entries.map(({ id }: any) => id)).toEqual(ids.slice(1));
});

test.each([
  ['full', { setItem: () => Promise.reject(new Error('Quota exceeded')) }],
  ['corrupt', { getItem: () => '{"not":"a list"}' }],
])('with %s storage, a retry still reuses its id', async (_, storage) => {
  const form = createRefundForm(createClient({ storage }));
  await form.submitWithFault('lost_reply');
  await form.submit();
  expect(getRefundedPaise()).toBe(20_00);
});
