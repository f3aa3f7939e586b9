import type { ReactionCounts, Reactions } from '@kievit/domain/feed';
import { noop, queryOptions } from '@tanstack/react-query';
import { updateFeedCounts } from '@/components/feed/feed-query';
import { fetchReactions } from '@/services/api/reactions';
import { keptOffline, queryClient } from '@/services/query-client';

export const buildReactionsQuery = (sightingId: string) =>
  queryOptions({
    queryKey: ['reactions', sightingId],
    queryFn: async ({ signal }) => {
      const reactions = await fetchReactions(sightingId, signal);
      updateFeedCounts(sightingId, reactions);
      return reactions;
    },
    staleTime: 0,
    ...keptOffline(20),
  });

/** Writes to both caches that hold a sighting's counts: its own query and the feed. */
export function setCachedReactions(sightingId: string, changes: ReactionCounts & Partial<Reactions>): void {
  queryClient.setQueryData(buildReactionsQuery(sightingId).queryKey, (reactions) => ({
    recentLikers: [],
    ...reactions,
    ...changes,
  }));
  updateFeedCounts(sightingId, changes);
}

/** Unlike invalidation, this also fetches when only a feed card displays the counts. */
export async function refetchReactions(sightingId: string): Promise<void> {
  const options = buildReactionsQuery(sightingId);
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  // After a failure, the cached counts remain until the next fetch.
  await queryClient.query(options).catch(noop);
}
