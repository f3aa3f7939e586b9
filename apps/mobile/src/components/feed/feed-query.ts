import {
  fetchFeedBatch,
  FIRST_BATCH_CURSOR,
  type FeedBatch,
  type FeedFilter,
  type FeedQuery,
  type ReactionCounts,
} from '@kievit/domain/feed';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import { fetchFeedPage } from '@/services/api/feed';
import { keptOffline, queryClient } from '@/services/query-client';
import { FEED_KEY } from '@/services/query-keys';

export interface FeedSelection {
  filter: FeedFilter;
  friendId?: string;
}

const RETAINED_BATCH_COUNT = 3;

export const fetchSelectedPage = ({ filter, friendId }: FeedSelection, query?: Partial<FeedQuery>) =>
  fetchFeedPage({ filter, friendIds: friendId ? [friendId] : undefined, ...query });

export function buildFeedQuery(selection: FeedSelection) {
  const isUnfiltered = selection.filter === 'all' && !selection.friendId;
  return infiniteQueryOptions({
    queryKey: [...FEED_KEY, selection],
    queryFn: async ({ pageParam }) => ({
      ...(await fetchFeedBatch((query) => fetchSelectedPage(selection, query), pageParam)),
      fetchedAt: Date.now(),
    }),
    initialPageParam: FIRST_BATCH_CURSOR,
    getNextPageParam: ({ next }) => next,
    // A refetch inserts cards above the scroll position, so useFeed decides when one happens.
    staleTime: Infinity,
    ...(isUnfiltered && keptOffline()),
  });
}

/** A refetch requests every cached batch in sequence; trimming keeps it short after a long scroll. */
export function trimFeed(selection: FeedSelection): void {
  queryClient.setQueryData(buildFeedQuery(selection).queryKey, (feed) => {
    if (!feed || feed.pages.length <= RETAINED_BATCH_COUNT) return undefined;
    return {
      pages: feed.pages.slice(0, RETAINED_BATCH_COUNT),
      pageParams: feed.pageParams.slice(0, RETAINED_BATCH_COUNT),
    };
  });
}

/** Writes `counts` to the sighting in every cached feed. */
export function updateFeedCounts(
  sightingId: string,
  { likeCount, liked, commentCount }: ReactionCounts,
): void {
  const writeCounts = () =>
    queryClient.setQueriesData<InfiniteData<FeedBatch>>({ queryKey: FEED_KEY }, (feed) => {
      if (!feed?.pages.some(({ items }) => items.some(({ id }) => id === sightingId))) return undefined;
      const pages = feed.pages.map((batch) => ({
        ...batch,
        items: batch.items.map((item) =>
          item.id === sightingId ? { ...item, likeCount, liked, commentCount } : item,
        ),
      }));
      return { ...feed, pages };
    });

  writeCounts();
  // A fetch in flight resolves with the old counts, so join it and write again.
  const inFlight = { queryKey: FEED_KEY, fetchStatus: 'fetching' } as const;
  if (queryClient.isFetching(inFlight) > 0) {
    void queryClient.refetchQueries(inFlight, { cancelRefetch: false }).then(writeCounts);
  }
}
