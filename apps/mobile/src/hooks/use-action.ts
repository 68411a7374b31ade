import type { InputOf, RequestName } from '@urjapath/domain/requests';
import { useState } from 'react';
import { refreshRequests } from '@/services/api';
import { createMutationSender } from '@/services/requests';
import { useTask } from './use-task';

/**
 * Sends a request that changes something. Running it again after a lost reply cannot do it twice.
 * `refreshes` names the `useRequest` answers that a success makes out of date.
 */
export function useAction<Name extends RequestName>(
  name: Name,
  { refreshes = [] }: { refreshes?: readonly RequestName[] } = {},
) {
  const [sendMutation] = useState(createMutationSender);
  return useTask(async (input: InputOf<Name>) => {
    const result = await sendMutation(name, input);
    refreshRequests(refreshes);
    return result;
  });
}
