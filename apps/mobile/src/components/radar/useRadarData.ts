import { MINUTE_MS } from '@kievit/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDelayedIsFocused } from '@/hooks/useDelayedFocus';
import { fetchRadar, type RadarRequest, type RadarResult } from '@/services/api/radar';
import { keptOffline, queryClient } from '@/services/query-client';
import { RADAR_KEY } from '@/services/query-keys';
import { selectFallbackResult } from './radar-rules';
import type { RadarSettings } from './useRadarSettings';

const QUERY_KEY = [...RADAR_KEY, 'results'];
const MAX_CACHED_RESULTS = 5;

function buildRequest({ mode, filter, center, radiusKm }: RadarSettings): RadarRequest | null {
  if (mode === 'nationwide') return { mode, filter };
  return center && { mode, filter, radiusKm, lat: center.lat, lng: center.lng };
}

function listCachedResults(): RadarResult[] {
  return queryClient
    .getQueriesData<RadarResult>({ queryKey: QUERY_KEY })
    .flatMap(([, result]) => result ?? []);
}

/** Queries that are kept offline are never garbage-collected, and a drive creates a new one every 300 m. */
function evictOldResults(): void {
  const cache = queryClient.getQueryCache();
  const queries = cache
    .findAll({ queryKey: QUERY_KEY })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of queries.slice(MAX_CACHED_RESULTS)) {
    if (query.getObserversCount() === 0) cache.remove(query);
  }
}

/** Fetches the radar for `settings` while the screen is focused, and falls back to a cached result. */
export function useRadarData(settings: RadarSettings) {
  const request = buildRequest(settings);
  const isFocused = useDelayedIsFocused();
  const query = useQuery({
    queryKey: [...QUERY_KEY, request],
    queryFn: request ? () => fetchRadar(request) : skipToken,
    enabled: isFocused,
    refetchInterval: MINUTE_MS,
    ...keptOffline(MAX_CACHED_RESULTS),
  });
  useEffect(evictOldResults, [query.dataUpdatedAt]);

  const { mode, filter } = settings;
  const hasResponse = query.data !== undefined;
  const fallback = useMemo(
    () => (hasResponse ? undefined : selectFallbackResult(listCachedResults(), { mode, filter })),
    [hasResponse, mode, filter],
  );
  return {
    query,
    result: query.data ?? fallback,
    /** `result` was fetched for another centre, radius or filter. */
    isFallback: fallback !== undefined,
    isAwaitingCenter: request === null,
  };
}

export type RadarData = ReturnType<typeof useRadarData>;
