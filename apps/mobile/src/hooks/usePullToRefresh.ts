import { useState } from 'react';

interface RefreshSource {
  refetch: () => Promise<unknown>;
  /** True while the request waits for a connection. */
  isPaused?: boolean;
}

/** The pull-to-refresh props of a list. A background or paused refetch does not show the spinner. */
export function usePullToRefresh({ refetch, isPaused = false }: RefreshSource) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing && !isPaused, onRefresh: handleRefresh };
}
