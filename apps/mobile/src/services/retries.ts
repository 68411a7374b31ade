import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { failureOf, isDefinite } from './failures';
import { newRequestId } from './ids';
import { send } from './requests';

/** Returns a `send` that repeats an input's request id until the server has answered yes or no. */
export function retrySafeSender() {
  const unanswered = new Map<string, string>();

  return async <Name extends RequestName>(
    name: Name,
    input: InputOf<Name>,
    givenId?: string,
  ): Promise<ResultOf<Name>> => {
    const key = JSON.stringify([name, input]);
    const id = givenId ?? unanswered.get(key) ?? newRequestId();
    unanswered.set(key, id);
    try {
      const result = await send(name, input, id);
      unanswered.delete(key);
      return result;
    } catch (error) {
      if (isDefinite(failureOf(error))) unanswered.delete(key);
      throw error;
    }
  };
}
