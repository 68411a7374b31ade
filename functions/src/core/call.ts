import { Refusal } from '@urjapath/domain/errors';
import { requestPolicy } from '@urjapath/domain/policy';
import type { ParsedInputOf, RequestName, Requests, ResultOf } from '@urjapath/domain/requests';
import type { RequestBody } from '@urjapath/domain/wire';
import { callerKey, type Caller } from './caller';
import { collection } from './collection';
import { topic } from './feature';
import { digest } from './ids';
import type { Server } from './server';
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
   * request gets that result without running `steps`. Return no secret from it.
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

export function openCall(
  server: Server,
  caller: Caller,
  name: RequestName,
  { id: requestId, input }: RequestBody,
): Call {
  function commit<Result>(steps: (work: Work) => Promise<Result>, turn?: string): Promise<Result> {
    const id = digest(callerKey(caller), name, requestId);
    const inputDigest = digest(requestId, input);
    return Work.run(
      server,
      async (work) => {
        const first = await work.get(firstResults, id);
        if (first && first.inputDigest !== inputDigest) throw new Refusal('request_id_reused');
        if (first) return JSON.parse(first.result) as Result;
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
      },
      turn ?? id,
    );
  }

  return { server, caller, commit };
}
