import { skipToken } from '@reduxjs/toolkit/query/react';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import { api } from '@/services/api';
import { failureOf } from '@/services/failures';
import { remoteState, type Remote } from './remote';
import { useUser } from './use-user';

/** Asks the server something that changes nothing. A null input asks nothing. */
export function useRequest<Name extends RequestName>(
  name: Name,
  input: InputOf<Name> | null,
  { pollMs = 0 } = {},
): Remote<ResultOf<Name>> {
  const userId = useUser()?.id ?? null;
  const { currentData, error, isFetching, isUninitialized, refetch } = api.useAnswerQuery(
    input === null ? skipToken : { name, input, userId },
    { pollingInterval: pollMs },
  );
  const failure = error && ('values' in error ? error : failureOf(error));

  return {
    ...remoteState({
      wanted: input !== null,
      data: currentData as ResultOf<Name> | undefined,
      confirmed: !isFetching,
      failure: isFetching ? undefined : failure,
    }),
    retry() {
      if (!isUninitialized) void refetch();
    },
  };
}
