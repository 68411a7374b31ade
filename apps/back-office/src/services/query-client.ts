import { QueryClient } from '@tanstack/react-query';
import { isDefinite, toFailure } from '@urjapath/api';
import { officePolicy } from '@urjapath/domain/policy';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: officePolicy.cacheStaleTime,
      retry: (failureCount, error) => failureCount < 1 && !isDefinite(toFailure(error)),
    },
    // An offline change fails at once, instead of being applied unattended on reconnection.
    mutations: { networkMode: 'always' },
  },
});
