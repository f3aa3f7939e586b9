import { MINUTE_MS } from '@kievit/domain';
import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { fetchWishes, fetchWishReports, setWish } from '@/services/api/wishes';
import { findFirstUnconfirmedChange } from '@/services/optimistic-rollback';
import { keptOffline } from '@/services/query-client';
import { FEED_KEY, RADAR_KEY } from '@/services/query-keys';

export const wishesQuery = queryOptions({
  queryKey: ['wishes'],
  queryFn: fetchWishes,
  staleTime: 5 * MINUTE_MS,
  ...keptOffline(),
});

export const wishReportsQuery = queryOptions({
  queryKey: ['wish-reports'],
  queryFn: fetchWishReports,
  ...keptOffline(),
});

export const WishedIdsContext = createContext<ReadonlySet<string>>(new Set());

export const useWishedIds = () => use(WishedIdsContext);

interface WishChange {
  speciesId: string;
  wished: boolean;
}

/** Updates the cache optimistically and serializes the requests, so that the last of several taps wins. */
export function useSetWish() {
  const client = useQueryClient();
  const updateCache = ({ speciesId, wished }: WishChange) =>
    client.setQueryData(wishesQuery.queryKey, (wishes = []) => [
      ...(wished ? [{ speciesId, addedAt: new Date().toISOString() }] : []),
      ...wishes.filter((wish) => wish.speciesId !== speciesId),
    ]);
  return useMutation({
    mutationKey: wishesQuery.queryKey,
    scope: { id: 'wishes' },
    mutationFn: ({ speciesId, wished }: WishChange) => setWish(speciesId, wished),
    onMutate: async (change) => {
      await client.cancelQueries({ queryKey: wishesQuery.queryKey, exact: true });
      updateCache(change);
    },
    onError: (_error, { speciesId }) => {
      const firstChange = findFirstUnconfirmedChange<WishChange>(
        wishesQuery.queryKey,
        (change) => change.speciesId === speciesId,
      );
      if (firstChange) updateCache({ speciesId, wished: !firstChange.wished });
    },
    onSettled: () => {
      if (client.isMutating({ mutationKey: wishesQuery.queryKey }) > 1) return;
      for (const queryKey of [wishesQuery.queryKey, wishReportsQuery.queryKey, RADAR_KEY, FEED_KEY]) {
        void client.invalidateQueries({ queryKey });
      }
    },
  }).mutate;
}
