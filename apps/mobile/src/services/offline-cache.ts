import { SECOND_MS } from '@kievit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { capCache } from '@/lib/cap-cache';
import { isRefusal } from './api/api-error';
import { queryClient } from './query-client';
import { cacheKey, dropCaches } from './storage';

/** Raise this when a cached answer changes shape: an older cache is then dropped and fetched again. */
const CACHE_FORMAT = '1';

/** Loads one account's stored answers and keeps storing new ones. Resolves with the function that ends that. */
export async function openOfflineCache(accountId: string): Promise<() => Promise<void>> {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: cacheKey(accountId),
    throttleTime: SECOND_MS,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write may come due after sign-out.
      setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
    },
    serialize: (stored) =>
      JSON.stringify({
        ...stored,
        clientState: { mutations: [], queries: capCache(stored.clientState.queries) },
      }),
  });
  const [stopStoring, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: CACHE_FORMAT,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.keepOffline) && state.data !== undefined && !isRefusal(state.error),
    },
  });
  // The library discards a cache that it cannot read, and the app works without one.
  await restored.catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return () => {
    isOpen = false;
    stopStoring();
    queryClient.clear();
    return dropCaches();
  };
}
