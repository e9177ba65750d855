import {
  QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

// Apart from the reads, which a sign-out clears.
const parts = new QueryClient();
parts.mount();

const RETRY_MS = 4000;

function loading<Part>(name: string, load: () => Promise<Part>): UseQueryOptions<Part> {
  return {
    queryKey: [name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  };
}

/** Loads a part of the app once. Unlike `lazy`, it tries again after a failure. */
export function useLoaded<Part>(name: string, load: () => Promise<Part>): UseQueryResult<Part> {
  return useQuery(loading(name, load), parts);
}

export function preload<Part>(name: string, load: () => Promise<Part>): Promise<void> {
  return parts.prefetchQuery(loading(name, load));
}
