import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@urjapath/domain/errors';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { MINUTE } from '@urjapath/domain/time';
import { requestPath, type ReplyBody } from '@urjapath/domain/wire';
import type { TestCaller } from '../support/callers';
import type { SimulationContext } from './context';

/** These mean that the scenario is wrong, not that the customer lost a race. */
const scenarioErrors: ErrorCode[] = [
  'invalid_input',
  'sign_in_required',
  'forbidden',
  'feature_off',
];

/** Retries with the same request id after a crash, as the app does. Resolves to null if refused. */
export async function sendRequest<Name extends RequestName>(
  context: SimulationContext,
  { headers }: TestCaller,
  name: Name,
  input: InputOf<Name>,
): Promise<ResultOf<Name> | null> {
  const { world, faults, scheduler, sendMessage } = context;
  const url = world.url + requestPath(name);
  const message = {
    method: 'POST',
    url,
    headers,
    body: JSON.stringify({ id: randomUUID(), input }),
  };
  if (faults.shouldInject('requestRepeated')) scheduler.spawnTask(() => sendMessage(message));

  let reply = await sendMessage(message);
  while (!reply) reply = await sendMessage(message);
  const body = JSON.parse(reply.body ?? '') as ReplyBody<ResultOf<Name>>;
  if ('result' in body) return body.result;
  if (scenarioErrors.includes(body.error.code)) {
    throw new Error(`${name} was refused: ${JSON.stringify(body.error)}`);
  }
  return null;
}

export function waitMinutes({ scheduler, random }: SimulationContext, min: number, max: number) {
  return scheduler.sleep(random.between(min * MINUTE, max * MINUTE));
}
