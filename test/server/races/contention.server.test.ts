import { GrpcStatus } from 'firebase-admin/firestore';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { freshCharger } from '../../support/charges';
import { startWorld } from '../../support/world';

const world = await startWorld({ networks: ['2.2.1'] });
afterAll(world.close);
afterEach(() => void vi.restoreAllMocks());

/** Provoking these errors in the emulator would take five lock timeouts and their backoff. */
function buyWithTransactionError(code: GrpcStatus, message: string) {
  const error = Object.assign(new Error(message), { code });
  vi.spyOn(world.db, 'runTransaction').mockRejectedValueOnce(error);
  return freshCharger(world).buy(world.guest());
}

test.each([
  ['Transaction lock timeout.', GrpcStatus.ABORTED],
  ['Transaction is invalid or closed.', GrpcStatus.INVALID_ARGUMENT],
  ['The referenced transaction has expired or is no longer valid.', GrpcStatus.INVALID_ARGUMENT],
])('"%s" gives server_busy and logs no error', async (message, code) => {
  await expect(buyWithTransactionError(code, message)).rejects.toThrow('server_busy');
  expect(world.takeErrors()).toEqual([]);
});

test.each([
  ['No connection established.', 'server_busy', GrpcStatus.UNAVAILABLE],
  ['Transaction too big.', 'server_error', GrpcStatus.INVALID_ARGUMENT],
])('"%s" gives %s and logs an error', async (message, expectedCode, code) => {
  await expect(buyWithTransactionError(code, message)).rejects.toThrow(expectedCode);
  expect(world.takeErrors()).toMatchObject([{ fields: { detail: message } }]);
});
