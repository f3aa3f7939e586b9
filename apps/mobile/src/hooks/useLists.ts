import { amsterdamYear, type ListEntry } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchLists } from '@/services/api/sightings';
import { keptOffline } from '@/services/query-client';

const thisYear = () => amsterdamYear(Date.now());

export function useLists(year = thisYear()) {
  const query = useQuery({ queryKey: ['lists', year], queryFn: () => fetchLists(year), ...keptOffline(4) });
  return { query, lists: query.data };
}

/** The life list by species id, or undefined while it is not known. */
export function useLifeList(): ReadonlyMap<string, ListEntry> | undefined {
  const { lists } = useLists();
  return useMemo(() => lists && new Map(lists.life.map((entry) => [entry.speciesId, entry])), [lists]);
}
