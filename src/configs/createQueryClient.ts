import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // By default TanStack Query pauses work while the device is offline. Each failure has its own
  // Retry control, and the few cached values live as long as the app.
  const sharedOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, gcTime: Infinity, refetchOnWindowFocus: false },
      mutations: sharedOptions,
    },
  });
}
