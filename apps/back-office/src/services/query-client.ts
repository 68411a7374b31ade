import { QueryClient } from '@tanstack/react-query';
import { officePolicy } from '@urjapath/domain/policy';
import { isTransient } from './failures';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: officePolicy.cacheStaleTime,
      retry: (failureCount, error) => failureCount < 1 && isTransient(error),
    },
    // An offline change fails at once, instead of being applied unattended on reconnection.
    mutations: { networkMode: 'always' },
  },
});
