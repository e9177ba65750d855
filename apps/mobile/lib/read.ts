import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect, useId } from 'react';
import { request, type Query } from './api/client';
import { readCache } from './read-cache';
import { useStableCallback } from './use-stable-callback';

/** Describes a GET. Its path and query are also its key in the cache. */
export interface Read<Answer> {
  path: string;
  query?: Query;
  /** Keeps the answer on the phone, to show it offline and at the next start. */
  saved?: boolean;
  /** A saved answer that newer ones never push out. */
  pinned?: boolean;
  /** How long an answer needs no new request. By default it is shown and asked for again. */
  freshMs?: number;
  /** Never set: it only carries the answer's type. */
  answer?: Answer;
}

interface ReadOptions {
  /** False waits, for instance for a position. */
  enabled?: boolean;
  /** Shows the last answer while one for a new query loads. */
  keepPrevious?: boolean;
}

export type PagedResult<Page> = UseInfiniteQueryResult<Page[]>;

function pathKey(path: string): string[] {
  return path.split('/').filter(Boolean);
}

function keyOf({ path, query = {} }: Read<unknown>, paged = false): QueryKey {
  return [...pathKey(path), { query, paged }];
}

interface CacheOptions {
  queryKey: QueryKey;
  meta: Record<string, unknown>;
  staleTime?: number;
  gcTime?: number;
}

function cacheOptions(read: Read<unknown>, paged: boolean): CacheOptions {
  return {
    queryKey: keyOf(read, paged),
    meta: { saved: read.saved, pinned: read.pinned, paged },
    staleTime: read.freshMs,
    gcTime: read.saved ? Infinity : undefined,
  };
}

/** Tabs and covered screens stay mounted, so their reads are made again when they come to the front. */
function useRefreshInFront(queryKey: QueryKey, enabled: boolean): void {
  const screen = use(NavigationContext);
  const refresh = useStableCallback(() => {
    if (!enabled) return;
    void readCache.refetchQueries({ queryKey, exact: true, stale: true }, { cancelRefetch: false });
  });
  useEffect(() => screen?.addListener('focus', refresh), [screen, refresh]);
}

/**
 * For a decision that an old answer would make wrong, as at the till. Each mounting asks the server
 * anew, shares no answer with an earlier one, and has no `data` while its last request has failed.
 */
export function useFreshRead<Answer>(
  read: Read<Answer>,
  { enabled = true }: Pick<ReadOptions, 'enabled'> = {},
): Pick<UseQueryResult<Answer>, 'data' | 'error' | 'isFetching' | 'refetch'> {
  const { data, error, isFetching, refetch } = useQuery<Answer>({
    queryKey: [...keyOf(read), useId()],
    queryFn: ({ signal }) => request('GET', read.path, { query: read.query, signal }),
    enabled,
    gcTime: 0,
    networkMode: 'always',
  });
  return { data: error ? undefined : data, error, isFetching, refetch };
}

export function useRead<Answer>(
  read: Read<Answer>,
  { enabled = true, keepPrevious }: ReadOptions = {},
): UseQueryResult<Answer> {
  useRefreshInFront(keyOf(read), enabled);
  return useQuery<Answer>({
    ...cacheOptions(read, false),
    queryFn: ({ signal }) => request('GET', read.path, { query: read.query, signal }),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

function pagesOf<Page>({ pages }: { pages: Page[] }): Page[] {
  return pages;
}

/** Reads a list that the API gives in pages. Its `data` is the pages loaded so far. */
export function usePagedRead<Page extends { next: string | null }>(
  read: Read<Page>,
  { enabled = true, keepPrevious }: ReadOptions = {},
): PagedResult<Page> {
  useRefreshInFront(keyOf(read, true), enabled);
  return useInfiniteQuery<Page, Error, Page[], QueryKey, string | null>({
    ...cacheOptions(read, true),
    queryFn: ({ signal, pageParam }) =>
      request('GET', read.path, { query: { ...read.query, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: pagesOf,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Loads again every read at or under these paths: '/venues' covers '/venues/7/rewards'. */
export async function refreshReads(...paths: string[]): Promise<void> {
  await Promise.all(
    paths.map((path) => {
      const reads = { queryKey: pathKey(path) };
      // Invalidating alone would accept the answer of a first load that began before the change.
      void readCache.cancelQueries(reads);
      return readCache.invalidateQueries(reads);
    }),
  );
}

/** Works a write's outcome into a read's answer, which then holds even if the next load fails. */
export function changeAnswer<Answer>(read: Read<Answer>, change: (old: Answer) => Answer): void {
  const old = readCache.getQueryData<Answer>(keyOf(read));
  if (old !== undefined) putAnswer(read, change(old));
}

/** Stores what a write answered as the answer of a read without pages. */
export function putAnswer<Answer>(read: Read<Answer>, answer: Answer): void {
  void readCache.cancelQueries({ queryKey: keyOf(read) });
  readCache.setQueryData(keyOf(read), answer);
}
