import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Pull-to-refresh props that refetch the header together with the active tab. */
export function useProfileRefresh(userId: string) {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshProfile() {
    setIsRefreshing(true);
    // Every key in profile-queries.ts has userId at index 1.
    await queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[1] === userId });
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshProfile() };
}
