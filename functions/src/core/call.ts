import { Refusal } from '@urjapath/domain/errors';
import { requestPolicy } from '@urjapath/domain/policy';
import type { ParsedInputOf, RequestName, Requests, ResultOf } from '@urjapath/domain/requests';
import type { RequestBody, Success } from '@urjapath/domain/wire';
import { callerKey, type Caller } from './caller';
import { collection } from './collection';
import { digest } from './ids';
import type { Server } from './server';
import { topic } from './topic';
import { Work } from './work';

interface FirstResult {
  id: string;
  userId: string | null;
  /** The record that it is about. A staff member's result can quote a driver, who may be erased. */
  subjectId: string | null;
  inputDigest: string;
  /** JSON, which keeps it out of the indexes and allows any shape. */
  result: string;
  /** For Firestore's time-to-live policy. */
  deleteAt: Date;
}

export const firstResults = collection<FirstResult>('firstResults');

/** Heard in the transaction of every request that changes something. */
export const requestCommitted = topic<{
  name: RequestName;
  caller: Caller;
  input: unknown;
  result: unknown;
}>('request.committed');

/** One request, from a caller who has been admitted, with input that has been validated. */
export interface Call<Who extends Caller = Caller> {
  server: Server;
  caller: Who;
  /**
   * The request's one change. Its result is stored in the same transaction, and a repeat of the
   * request gets that result and writes nothing. Return no secret from it.
   */
  commit<Result>(steps: (work: Work) => Promise<Result>, turn?: string): Promise<Result>;
}

export type SignedInCall = Call<Caller & { userId: string }>;

export type Handlers<Names extends RequestName = RequestName> = {
  [Name in Names]: (
    call: Requests[Name]['who'] extends 'anyone' | 'buyer' ? Call : SignedInCall,
    input: ParsedInputOf<Name>,
  ) => Promise<ResultOf<Name>>;
};

function subjectOf(input: unknown, result: unknown): string | null {
  const named: Record<string, unknown> = Object.assign({}, result, input);
  const id = named.purchaseId ?? named.ticketId ?? named.id ?? named.userId;
  return typeof id === 'string' ? id : null;
}

/** Rolls back the transaction of a request that has already committed. */
class RepeatedRequest extends Error {
  constructor(readonly first: FirstResult) {
    super(`Request ${first.id} has already committed`);
  }
}

export function openCall(
  server: Server,
  caller: Caller,
  name: RequestName,
  { id: requestId, input }: RequestBody,
  onCommit: (status: Success['commit']) => void,
): Call {
  async function commit<Result>(steps: (work: Work) => Promise<Result>, turn?: string) {
    const id = digest(callerKey(caller), name, requestId);
    const inputDigest = digest(requestId, input);

    async function runAndRecord(work: Work): Promise<Result> {
      const result = await steps(work);
      await work.emit(requestCommitted, { name, caller, input, result });
      work.put(firstResults, {
        id,
        userId: caller.userId,
        subjectId: subjectOf(input, result),
        inputDigest,
        result: JSON.stringify(result ?? null),
        deleteAt: new Date(work.now + requestPolicy.replayWindow),
      });
      return result;
    }

    // Repeats are rare, so the lookup shares a round trip with the first reads of `steps`.
    async function runUnlessRepeated(work: Work): Promise<Result> {
      const [first, result] = [work.get(firstResults, id), runAndRecord(work)];
      await Promise.allSettled([first, result]);
      const stored = await first;
      if (stored) throw new RepeatedRequest(stored);
      return result;
    }

    try {
      const result = await Work.run(server, runUnlessRepeated, turn ?? id);
      onCommit('applied');
      return result;
    } catch (error) {
      if (!(error instanceof RepeatedRequest)) throw error;
      if (error.first.inputDigest !== inputDigest) throw new Refusal('request_id_reused');
      onCommit('replayed');
      return JSON.parse(error.first.result) as Result;
    }
  }

  return { server, caller, commit };
}
