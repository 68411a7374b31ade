import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from '@urjapath/domain/wire';

/** RTK Query's cache. Its endpoints use HTTP, so they are defined in `services/`. */
export const requestCache = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['request'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
