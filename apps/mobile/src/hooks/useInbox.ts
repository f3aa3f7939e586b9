import { SECOND_MS } from '@kievit/domain';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { allItems } from '@/components/ui';
import { fetchInbox, fetchUnreadCount, markInboxRead } from '@/services/api/notifications';
import { BY_CURSOR, keptOffline } from '@/services/query-client';
import { FRIEND_COUNTS_KEY } from '@/services/query-keys';

export const INBOX_POLL_INTERVAL_MS = 20 * SECOND_MS;

export const unreadCountQuery = queryOptions({
  queryKey: ['unread-count'],
  queryFn: fetchUnreadCount,
  ...keptOffline(),
});

const inboxQuery = infiniteQueryOptions({
  queryKey: ['inbox'],
  queryFn: ({ pageParam }) => fetchInbox(pageParam),
  staleTime: 0,
  ...BY_CURSOR,
  ...keptOffline(),
});

/** Marks the loaded entries as read on the server. They keep their unread marker until the next refetch. */
export function useInbox() {
  const client = useQueryClient();
  const isFocused = useIsFocused();
  // Re-enabling refetches, so an entry that was resolved on another screen is gone after going back.
  const query = useInfiniteQuery({ ...inboxQuery, select: allItems, enabled: isFocused });
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) => markInboxRead(until),
    onSuccess: () => client.invalidateQueries({ queryKey: unreadCountQuery.queryKey }),
    // After a failure the entries stay unread, and the next fetch retries.
    meta: { showsOwnError: true },
  });

  const newestUnreadAt = query.data?.find(({ isRead }) => !isRead)?.createdAt;
  useEffect(() => {
    if (newestUnreadAt && !query.isFetching) markRead(newestUnreadAt);
  }, [newestUnreadAt, query.isFetching, markRead]);
  return query;
}

/** Keeps the unread count current, and refreshes the inbox and the Friends tab's badge when there is something new. */
export function useUnreadCountPolling(): void {
  const client = useQueryClient();
  const { data: unreadCount = 0 } = useQuery({
    ...unreadCountQuery,
    refetchInterval: INBOX_POLL_INTERVAL_MS,
  });
  useEffect(() => {
    if (unreadCount === 0) return;
    for (const queryKey of [inboxQuery.queryKey, FRIEND_COUNTS_KEY]) {
      void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }, [client, unreadCount]);
}
