import { MINUTE_MS } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchFriendCounts, fetchFriends } from '@/services/api/friends';
import { keptOffline } from '@/services/query-client';

/** All friends, ordered by name. */
export const useFriends = () => useQuery({ queryKey: ['friends'], queryFn: fetchFriends, ...keptOffline() });

/** The numbers of friends and pending requests. Polled in the foreground, because pushes can be disabled. */
export const useFriendCounts = () =>
  useQuery({
    queryKey: ['friend-counts'],
    queryFn: fetchFriendCounts,
    refetchInterval: MINUTE_MS,
    ...keptOffline(),
  });
