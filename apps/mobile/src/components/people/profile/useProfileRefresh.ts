import { useQueryClient } from '@tanstack/react-query';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** Pull-to-refresh props that refetch the header together with the active tab. */
export function useProfileRefresh(userId: string) {
  const queryClient = useQueryClient();
  return usePullToRefresh({
    // Every key in profile-queries.ts has userId at index 1.
    refetch: () => queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] === userId }),
  });
}
