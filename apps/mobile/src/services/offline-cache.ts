import { SECOND_MS } from '@kievit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { capCache } from '@/lib/cap-cache';
import { isRefusal } from './api/api-error';
import { queryClient } from './query-client';
import { cacheKey, dropCaches } from './storage';

/** Increment this when a cached response changes shape: an older cache is then dropped and fetched again. */
const CACHE_FORMAT = '1';

/** Serializing the cache blocks the JavaScript thread, so it waits until the change has been rendered. */
const SAVE_DELAY_MS = 500;

function isStoredDataChange(event: QueryCacheNotifyEvent): boolean {
  if (!event.query.meta?.keepOffline) return false;
  if (event.type === 'updated') return ['success', 'error', 'setState'].includes(event.action.type);
  return event.type === 'removed';
}

/**
 * Saves the cache after a change to stored data, until the returned function is called. The library's own
 * subscription also saves when any query or mutation starts, before the tap that started it is rendered.
 */
function saveCacheOnChange(persister: Persister): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    timer = undefined;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: CACHE_FORMAT,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) =>
          Boolean(meta?.keepOffline) && state.data !== undefined && !isRefusal(state.error),
      },
    });
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (isStoredDataChange(event)) timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Restores the cache of `accountId` and keeps saving it. Resolves with a function that closes and deletes it. */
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
  // The library discards a cache that it cannot read, and the app works without one.
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: CACHE_FORMAT,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const stopSaving = saveCacheOnChange(persister);

  return () => {
    isOpen = false;
    stopSaving();
    queryClient.clear();
    return dropCaches();
  };
}
