import { MINUTE_MS } from '@kievit/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { allItems } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/useDelayedFocus';
import { fetchCup, fetchCupBreakdown, fetchCups, fetchMissingSpecies } from '@/services/api/cups';
import { BY_CURSOR, keptOffline, queryClient } from '@/services/query-client';

const QUERY_NAMES = {
  list: 'cups',
  cup: 'cup',
  breakdown: 'cup-breakdown',
  missingSpecies: 'cup-missing-species',
};

/** Also refetches when the screen gains focus, because the Friends tab stays mounted. */
export function useCups() {
  const query = useInfiniteQuery({
    queryKey: [QUERY_NAMES.list],
    queryFn: ({ pageParam }) => fetchCups(pageParam),
    select: allItems,
    refetchInterval: MINUTE_MS,
    ...BY_CURSOR,
    ...keptOffline(),
  });
  useRefetchOnFocus(query.refetch);
  return query;
}

/** Polled, because the other members' sightings change the leaderboard. */
export const useCup = (cupId: string) =>
  useQuery({
    queryKey: [QUERY_NAMES.cup, cupId],
    queryFn: () => fetchCup(cupId),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
    ...keptOffline(5),
  });

export const useCupBreakdown = (cupId: string, userId: string) =>
  useQuery({
    queryKey: [QUERY_NAMES.breakdown, cupId, userId],
    queryFn: () => fetchCupBreakdown(cupId, userId),
    staleTime: 0,
    ...keptOffline(2),
  });

export const useMissingSpecies = (cupId: string, isEnabled: boolean) =>
  useQuery({
    queryKey: [QUERY_NAMES.missingSpecies, cupId],
    queryFn: () => fetchMissingSpecies(cupId),
    enabled: isEnabled,
    staleTime: 0,
    ...keptOffline(2),
  });

export const refreshCups = () =>
  Promise.all(Object.values(QUERY_NAMES).map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
