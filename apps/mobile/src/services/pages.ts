import { toOutcome } from '@urjapath/api';
import type { Cursor, InputOf, Page, RequestName, ResultOf } from '@urjapath/domain/requests';
import { requestCache } from '@/store/request-cache';
import { send } from './requests';

export type PagedRequest = {
  [Name in RequestName]: ResultOf<Name> extends Page<unknown> ? Name : never;
}[RequestName];

interface ListQuestion {
  name: PagedRequest;
  input: InputOf<PagedRequest>;
  userId: string | null;
}

export const pagedApi = requestCache.injectEndpoints({
  endpoints: (build) => ({
    pages: build.infiniteQuery<Page<unknown>, ListQuestion, { after?: Cursor }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ next }) => next && { after: next },
      },
      async queryFn({ queryArg: { name, input }, pageParam }) {
        const outcome = await toOutcome(send(name, { ...input, ...pageParam }));
        return 'result' in outcome ? { data: outcome.result } : outcome;
      },
      providesTags: (_pages, _error, { name }) => [{ type: 'request', id: name }],
    }),
  }),
});
