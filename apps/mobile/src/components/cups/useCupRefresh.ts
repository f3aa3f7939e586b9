import { useMutation } from '@tanstack/react-query';
import { refreshCups } from './cup-queries';

/** Pull-to-refresh props. Background refetches do not show the spinner. */
export function useCupRefresh() {
  const { isPending, mutate } = useMutation({ mutationFn: refreshCups });
  return { refreshing: isPending, onRefresh: () => mutate() };
}
