import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { readCache } from './read-cache';

function loading<Part>(name: string, load: () => Promise<Part>): UseQueryOptions<Part> {
  return {
    queryKey: ['loaded', name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    refetchOnReconnect: true,
  };
}

/** Loads a part of the app once. Unlike `lazy`, it tries again after a failure. */
export function useLoaded<Part>(name: string, load: () => Promise<Part>): UseQueryResult<Part> {
  return useQuery(loading(name, load));
}

export function preload<Part>(name: string, load: () => Promise<Part>): Promise<void> {
  return readCache.prefetchQuery(loading(name, load));
}
