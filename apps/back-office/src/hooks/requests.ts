import { useMutation, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { useState } from 'react';
import { createMutationSender, sendRequest } from '../services/api';

export function useRequestQuery<Name extends RequestName>(
  name: Name,
  input: InputOf<Name>,
  options?: Omit<UseQueryOptions<ResultOf<Name>>, 'queryKey' | 'queryFn'>,
) {
  return useQuery({ ...options, queryKey: [name, input], queryFn: () => sendRequest(name, input) });
}

/** Resolves once the queries on screen have been refetched, so they show the change. */
export function useRequestMutation<Name extends RequestName>(name: Name) {
  const queryClient = useQueryClient();
  const [sendMutation] = useState(createMutationSender);
  return useMutation({
    mutationFn: (input: InputOf<Name>) => sendMutation(name, input),
    onSuccess: () => queryClient.invalidateQueries(),
    // The change may have been applied despite the error, or refused because the data is stale.
    onError: () => void queryClient.invalidateQueries(),
  });
}
