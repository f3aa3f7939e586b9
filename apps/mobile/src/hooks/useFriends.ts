import { MINUTE_MS } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchFriendCounts, fetchFriends } from '@/services/api/friends';
import { keptOffline } from '@/services/query-client';
import { FRIEND_COUNTS_KEY } from '@/services/query-keys';

/** All friends, ordered by name. */
export const useFriends = () => useQuery({ queryKey: ['friends'], queryFn: fetchFriends, ...keptOffline() });

/** The numbers of friends and pending requests. Polled in the foreground, because pushes can be disabled. */
export const useFriendCounts = () =>
  useQuery({
    queryKey: FRIEND_COUNTS_KEY,
    queryFn: fetchFriendCounts,
    refetchInterval: MINUTE_MS,
    ...keptOffline(),
  });

export const useIncomingRequestCount = () => useFriendCounts().data?.incoming ?? 0;
