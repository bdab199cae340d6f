import { QueryClient } from '@tanstack/react-query';

/** Screens disable online-only calls themselves and offer Retry, so a call is never paused or repeated silently. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The client is discarded with its session, so cached results need no expiry timer.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
