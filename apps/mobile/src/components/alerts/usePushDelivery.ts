import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { INBOX_POLL_INTERVAL_MS, unreadCountQuery } from '@/hooks/useInbox';
import { useMe } from '@/hooks/useMe';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { parts } from '@/platform/parts';
import type { ReceivedPush } from '@/platform/push-gateway';
import { presentDueEntries } from '@/services/notifications/present-due-entries';
import { presentPush } from '@/services/notifications/present-push';
import { registerPushToken } from '@/services/notifications/register-push-token';
import { queryClient } from '@/services/query-client';
import { useSession } from '@/stores/session';

function handlePush(push: ReceivedPush): void {
  void presentPush(push);
  void queryClient.invalidateQueries({ queryKey: unreadCountQuery.queryKey });
}

/** Android also unmounts the app when it destroys the activity; polling must continue in that case. */
function stopNotificationsIfSignedOut(): void {
  if (useSession.getState().token) return;
  const { notifier } = parts();
  void notifier.dismissAll();
  void notifier.setBackgroundPolling(false);
}

/** Receives pushes through the gateway, or polls the inbox if this phone has no push token. */
export function usePushDelivery(): void {
  const permission = useNotificationPermission();
  const { pushToken } = useMe();
  // A gateway may issue a token only once permission is granted, and another phone may replace the account's token.
  const registration = useQuery({
    queryKey: ['push-registration', permission, pushToken],
    queryFn: registerPushToken,
    enabled: permission !== undefined,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  const isPolling = registration.data === false || registration.isError;

  useQuery({
    queryKey: ['due-notifications'],
    queryFn: () => presentDueEntries().then(() => null),
    enabled: isPolling,
    refetchInterval: INBOX_POLL_INTERVAL_MS,
  });
  useEffect(() => {
    if (!registration.isPending) void parts().notifier.setBackgroundPolling(isPolling);
  }, [registration.isPending, isPolling]);

  useEffect(() => parts().pushGateway?.onReceive(handlePush), []);
  useEffect(() => stopNotificationsIfSignedOut, []);
}
