import { appPaths, type Sighting } from '@kievit/domain';
import { router } from 'expo-router';
import { buildSightingQuery } from '@/services/logbook-cache';
import { queryClient } from '@/services/query-client';

/** Opens another user's `sighting` without waiting for the server. The screen still requests its current state. */
export function openSharedSighting(sighting: Sighting): void {
  const { queryKey } = buildSightingQuery(sighting.id);
  // An existing query may know that the sighting is gone.
  if (!queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, sighting);
  router.push(appPaths.sighting(sighting.id));
}
