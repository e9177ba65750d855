import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { isRefusal } from './api/api-error';

/** Raise this when a saved answer changes shape. Older answers are then fetched again. */
const SAVED_VERSION = '2';
/** These are needed offline at the counter, so their answers only ever gain fields, and are kept. */
const KEPT_ON_UPGRADE: unknown[] = ['wallet', 'inbox'];

// Android reads at most 2 MB from one storage entry.
const MAX_SAVED_READS = 30;

/** How often a read that the server did not answer is made again, while a screen shows it. */
const RECOVERY_MS = 4000;

/** A refusal that says something of what was asked for, and not only of this moment. */
export function isFinal(error: unknown): boolean {
  return isRefusal(error) && !isRefusal(error, 'slow_down');
}

export const readCache = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failures, error) => failures < 1 && !isRefusal(error),
      refetchInterval: ({ state }) => Boolean(state.error) && !isFinal(state.error) && RECOVERY_MS,
    },
    // A write is never queued for later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function firstPage(data: unknown): InfiniteData<unknown> {
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Keeps the pinned reads and the newest others, and of each its last good answer. */
function serialize(saved: PersistedClient): string {
  const queries = [...saved.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter(({ meta }, age) => age < MAX_SAVED_READS || meta?.pinned)
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: query.meta?.paged ? firstPage(state.data) : state.data,
        status: 'success',
        error: null,
      },
    }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

function deserialize(text: string): PersistedClient {
  const saved = JSON.parse(text) as PersistedClient;
  const queries = saved.clientState.queries.filter(
    ({ queryKey }) => saved.buster === SAVED_VERSION || KEPT_ON_UPGRADE.includes(queryKey[0]),
  );
  return { ...saved, buster: SAVED_VERSION, clientState: { mutations: [], queries } };
}

export const savedReads: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'breakfast.reads',
    throttleTime: 250,
    serialize,
    deserialize,
  }),
  buster: SAVED_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.saved === true && state.data !== undefined && !isFinal(state.error),
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
