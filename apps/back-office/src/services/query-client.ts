import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isDefinite, toFailure } from '@urjapath/api';
import { officePolicy } from '@urjapath/domain/policy';

export const PROFILE_QUERY_KEY = 'staff.me';

export function isAccessError(error: unknown): boolean {
  const { code } = toFailure(error);
  return code === 'forbidden' || code === 'sign_in_required';
}

/** A refusal may mean that a role was revoked, so it drops every cached result and reloads the profile. */
function handleRequestError(error: unknown): void {
  if (!isAccessError(error)) return;
  for (const query of queryClient.getQueryCache().getAll()) {
    // The profile's own error is rendered by `StaffSession`.
    if (query.queryKey[0] === PROFILE_QUERY_KEY) query.fetch().catch(() => {});
    else if (!query.isActive()) query.reset();
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, { queryKey }) {
      if (queryKey[0] !== PROFILE_QUERY_KEY) handleRequestError(error);
    },
  }),
  mutationCache: new MutationCache({ onError: handleRequestError }),
  defaultOptions: {
    queries: {
      staleTime: officePolicy.cacheStaleTime,
      retry: (failureCount, error) => failureCount < 1 && !isDefinite(toFailure(error)),
    },
    // An offline change fails at once, instead of being applied unattended on reconnection.
    mutations: { networkMode: 'always' },
  },
});
