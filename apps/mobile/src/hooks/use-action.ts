import type { InputOf, RequestName } from '@urjapath/domain/requests';
import { useState } from 'react';
import { refreshRequests } from '@/services/api';
import { retrySafeSender } from '@/services/retries';
import { useTask } from './use-task';

/**
 * Sends a request that changes something. Running it again after a lost reply cannot do it twice.
 * To be as safe across a restart, store an id first and pass it to `run`.
 * `refreshes` names the `useRequest` answers that a success makes out of date.
 */
export function useAction<Name extends RequestName>(
  name: Name,
  { refreshes = [] }: { refreshes?: readonly RequestName[] } = {},
) {
  const [send] = useState(retrySafeSender);
  return useTask(async (input: InputOf<Name>, options?: { id?: string }) => {
    const result = await send(name, input, options?.id);
    refreshRequests(refreshes);
    return result;
  });
}
