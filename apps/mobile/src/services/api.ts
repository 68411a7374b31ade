import { toFailure } from '@urjapath/api';
import type { InputOf, RequestName } from '@urjapath/domain/requests';
import { store } from '@/store';
import { requestCache } from '@/store/request-cache';
import { send } from './requests';

interface Question {
  name: RequestName;
  input: InputOf<RequestName>;
  /** Part of the cache key, because answers depend on who asks. */
  userId: string | null;
}

export const api = requestCache.injectEndpoints({
  endpoints: (build) => ({
    answer: build.query<unknown, Question>({
      queryFn: ({ name, input }) =>
        send(name, input).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: toFailure(error) }),
        ),
      providesTags: (_data, _error, { name }) => [{ type: 'request', id: name }],
    }),
  }),
});

/** Makes every screen that shows one of these requests ask again. */
export function refreshRequests(names: readonly RequestName[]): void {
  store.dispatch(api.util.invalidateTags(names.map((id) => ({ type: 'request', id }))));
}
