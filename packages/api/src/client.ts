import { Refusal, type ErrorCode } from '@urjapath/domain/errors';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { MINUTE } from '@urjapath/domain/time';
import { routerOf, type Failure } from '@urjapath/domain/wire';
import stableStringify from 'fast-json-stable-stringify';
import { isDefinite, toFailure } from './failures';
import { createPendingIds, type KeyValueStorage } from './pending-ids';
import { postRequest, type TransportOptions } from './transport';

/** For this long after a failure, the same input from the same sender counts as its retry. */
const RETRY_WINDOW = 10 * MINUTE;

/** Returned before the server looks the id up, so they say nothing about an earlier attempt. */
const ACCESS_ERROR_CODES: ErrorCode[] = ['sign_in_required', 'forbidden', 'feature_off'];

interface ClientOptions extends TransportOptions {
  storage: KeyValueStorage;
  createId(): string;
  /** A cryptographic hash, so that `storage` holds no input, user id or guest secret. */
  hashText(text: string): Promise<string>;
}

function isOutcomeUnknown(failure: Failure): boolean {
  return !isDefinite(failure) || ACCESS_ERROR_CODES.includes(failure.code);
}

export function createApiClient(options: ClientOptions) {
  const pendingIds = createPendingIds(options.storage);
  /** The number of changes that the server has confirmed to this client. */
  let commitCount = 0;

  async function postAndCount<Name extends RequestName>(name: Name, input: unknown, id: string) {
    const response = await postRequest(options, name, { id, input });
    if (response.commit === 'applied') commitCount += 1;
    return response;
  }

  /** Sends under a new id: for a query, or a change that is harmless to repeat. */
  async function sendRequest<Name extends RequestName>(
    name: Name,
    input: InputOf<Name>,
  ): Promise<ResultOf<Name>> {
    return (await postAndCount(name, input, options.createId())).result;
  }

  /** The id under which a mutation sender will send this input for the current caller. */
  async function reserveRequestId(
    name: RequestName,
    input: object,
    newId = options.createId(),
  ): Promise<string> {
    const { user, guestSecret } = await options.getCaller();
    // A staff change is the same with a reworded `reason`, or with figures `shown` after it applied.
    const change =
      routerOf(name) === 'staff' ? { ...input, reason: undefined, shown: undefined } : input;
    const digest = await options.hashText(
      stableStringify([user?.uid ?? guestSecret, name, change]),
    );
    return pendingIds.reserveId(digest, newId);
  }

  /**
   * Creates the sender for one form or button. Every sender reuses an input's request id until its
   * outcome is known, so a retry is never applied twice.
   *
   * Only a direct retry resolves to a replayed result. From another sender, after another change or
   * after `RETRY_WINDOW`, the user may intend a second change. A replay then throws
   * `request_id_reused`, and the next attempt gets a new id.
   */
  function createMutationSender() {
    let lastFailure: { id: string; failedAt: number; commitCount: number } | undefined;

    function isDirectRetry(id: string): boolean {
      return (
        lastFailure?.id === id &&
        lastFailure.commitCount === commitCount &&
        Date.now() - lastFailure.failedAt <= RETRY_WINDOW
      );
    }

    /** `resumedId` marks the call as a direct retry of a request from before a relaunch. */
    return async function sendMutation<Name extends RequestName>(
      name: Name,
      input: InputOf<Name>,
      resumedId?: string,
    ): Promise<ResultOf<Name>> {
      const id = await reserveRequestId(name, input, resumedId);
      const acceptsReplay = id === resumedId || isDirectRetry(id);
      const response = await postAndCount(name, input, id).catch(async (error: unknown) => {
        lastFailure = { id, failedAt: Date.now(), commitCount };
        if (!isOutcomeUnknown(toFailure(error))) await pendingIds.releaseId(id);
        throw error;
      });
      await pendingIds.releaseId(id);
      if (response.commit === 'replayed' && !acceptsReplay) throw new Refusal('request_id_reused');
      return response.result;
    };
  }

  return {
    sendRequest,
    createMutationSender,
    reserveRequestId,
    releaseRequestId: pendingIds.releaseId,
  };
}
