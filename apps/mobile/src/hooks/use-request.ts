import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { toFailure } from '@urjapath/api';
import type { InputOf, RequestName, ResultOf } from '@urjapath/domain/requests';
import type { Failure } from '@urjapath/domain/wire';
import { api } from '@/services/api';
import { remoteState, type Remote } from './remote';
import { useRefreshOnReturn } from './use-refresh';
import { useUser } from './use-user';

interface CachedQuery {
  error?: Failure | SerializedError;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

export function answerState<Data>(
  query: CachedQuery,
  data: Data | undefined,
  wanted = true,
): Remote<Data> {
  const { error, isFetching, isUninitialized, refetch } = query;
  const failure = error && ('values' in error ? error : toFailure(error));
  return {
    ...remoteState({
      wanted,
      data,
      confirmed: !isFetching,
      failure: isFetching ? undefined : failure,
    }),
    retry() {
      if (!isUninitialized) void refetch();
    },
  };
}

/** Asks the server something that changes nothing. A null input asks nothing. */
export function useRequest<Name extends RequestName>(
  name: Name,
  input: InputOf<Name> | null,
  { pollMs = 0 } = {},
): Remote<ResultOf<Name>> {
  const userId = useUser()?.id ?? null;
  const query = api.useAnswerQuery(input === null ? skipToken : { name, input, userId }, {
    pollingInterval: pollMs,
  });
  const data = query.currentData as ResultOf<Name> | undefined;
  const response = answerState(query, data, input !== null);
  useRefreshOnReturn(response.retry);
  return response;
}
