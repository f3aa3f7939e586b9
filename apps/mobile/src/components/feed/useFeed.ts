import { SECOND_MS } from '@kievit/domain';
import { countNewItems } from '@kievit/domain/feed';
import { onlineManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDelayedIsFocused } from '@/hooks/useDelayedFocus';
import { fetchSelectedPage, buildFeedQuery, trimFeed, type FeedSelection } from './feed-query';
import { useFeedGroups } from './useFeedGroups';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The feed refetches on focus, resume and reconnect only while `isAtTop`, so that cards never shift during
 * reading. In between, a poll of the first page provides `newItemCount`.
 */
export function useFeed({ filter, friendId }: FeedSelection, isAtTop: boolean) {
  const isFocused = useDelayedIsFocused();
  const refetchPolicy = isFocused && isAtTop ? 'always' : false;
  const query = useInfiniteQuery({
    ...buildFeedQuery({ filter, friendId }),
    refetchOnWindowFocus: refetchPolicy,
    refetchOnReconnect: refetchPolicy,
  });

  const refetchFeedIfAtTop = useEffectEvent(() => {
    if (isAtTop) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (isFocused) refetchFeedIfAtTop();
  }, [isFocused, filter, friendId]);

  useEffect(() => {
    if (isAtTop && onlineManager.isOnline()) trimFeed({ filter, friendId });
  }, [isAtTop, filter, friendId]);

  const firstBatch = query.data?.pages[0];
  const { data: newItemCount } = useQuery({
    // `fetchedAt` in the key resets the count whenever the feed is refetched.
    queryKey: ['new-feed-item-count', filter, friendId, firstBatch?.fetchedAt],
    queryFn: async () => {
      const latestPage = await fetchSelectedPage({ filter, friendId });
      return countNewItems(firstBatch?.items ?? [], latestPage.items);
    },
    enabled: isFocused && firstBatch !== undefined,
    initialData: 0,
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });

  return { query, groups: useFeedGroups(query.data?.pages), newItemCount };
}
