import { SECOND_MS, MINUTE_MS, type Page } from '@kievit/domain';
import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import { errorText } from '@/lib/error-text';
import { showToast } from '@/stores/overlays';
import { isRefusal } from './api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** How many of the latest queries with this first key part are stored for use offline. */
      keepOffline?: number;
    };
    mutationMeta: {
      /** The screen shows the error itself, so no toast is needed. */
      showsOwnError?: boolean;
    };
  }
}

// With the default timer, an optimistic update would miss the frame that follows its tap.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10 * SECOND_MS,
      gcTime: 10 * MINUTE_MS,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    // Offline, a change fails at once and says so. Only sightings wait, in the outbox.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, { meta }) => {
      if (!meta?.showsOwnError) showToast({ text: errorText(error), tone: 'error' });
    },
  }),
});

/** Spread into a query's options to have it open offline, also after a restart. */
export const keptOffline = (latest = 1) => ({ gcTime: Infinity, meta: { keepOffline: latest } });

/** Spread into the options of an infinite query over one of the server's lists. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Pick<Page<unknown>, 'nextCursor'>) => nextCursor,
};

/** For changes that reach many screens, such as a synced sighting or an ended friendship. */
export const refreshAccountData = () =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'catalogue' });
