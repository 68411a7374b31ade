import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { InputOf, RequestName } from '@urjapath/domain/requests';
import type { Failure } from '@urjapath/domain/wire';
import { lateMiddleware, rootReducer, store } from '@/store';
import { failureOf } from './failures';
import { send } from './requests';

interface Question {
  name: RequestName;
  input: InputOf<RequestName>;
  /** Part of the cache key, because answers depend on who asks. */
  userId: string | null;
}

export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['request'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    answer: build.query<unknown, Question>({
      queryFn: ({ name, input }) =>
        send(name, input).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: failureOf(error) }),
        ),
      providesTags: (_data, _error, { name }) => [{ type: 'request', id: name }],
    }),
  }),
});

rootReducer.inject(api, { overrideExisting: true });
lateMiddleware.addMiddleware(api.middleware);
// An injected reducer has no state until the next action.
store.dispatch(api.util.resetApiState());

/** Makes every screen that shows one of these requests ask again. */
export function refreshRequests(names: readonly RequestName[]): void {
  store.dispatch(api.util.invalidateTags(names.map((id) => ({ type: 'request', id }))));
}
