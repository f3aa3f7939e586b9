import { queryOptions, useQuery } from '@tanstack/react-query';
import { parts } from '@/platform/parts';
import { queryClient } from '@/services/query-client';

// Always stale, so that it is read again when the app returns from the system's settings.
const permissionQuery = queryOptions({
  queryKey: ['notification-permission'],
  queryFn: () => parts().notifier.getPermission(),
  networkMode: 'always',
  staleTime: 0,
});

/** Undefined until the system has responded. */
export const useNotificationPermission = () => useQuery(permissionQuery).data;

/** Shows the system's prompt, if the system still offers one. */
export async function requestNotificationPermission(): Promise<void> {
  await parts().notifier.requestPermission();
  await queryClient.invalidateQueries({ queryKey: permissionQuery.queryKey });
}
