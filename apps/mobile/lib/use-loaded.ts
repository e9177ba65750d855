import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Loads a heavy part of the app once. Unlike `lazy`, it tries again after a failure. */
export function useLoaded<Part>(name: string, load: () => Promise<Part>): UseQueryResult<Part> {
  return useQuery({
    queryKey: ['loaded', name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}
