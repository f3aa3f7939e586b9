import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { unreadCountQuery } from '@/hooks/useInbox';
import { parts } from '@/platform/parts';
import { markEntryRead } from '@/services/api/notifications';

/** Opens the subject of a pressed notification and marks its inbox entry as read. */
export function useNotificationPress(): void {
  const client = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markEntryRead(id),
    onSuccess: () => client.invalidateQueries({ queryKey: unreadCountQuery.queryKey }),
    // After a failure the entry stays unread, which needs no message.
    meta: { showsOwnError: true },
  });

  useEffect(
    () =>
      parts().notifier.addPressListener(({ notificationId, url }) => {
        router.push(url);
        markRead(notificationId);
      }),
    [markRead],
  );
}
