import { amsterdamYear, type ListEntry } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { mergeLists } from '@/lib/logbook';
import { buildListsQuery, deriveNewYearLists, getCachedSightings } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';

export const getCurrentYear = () => amsterdamYear(Date.now());

/** The user's lists including the outbox. `lists` is undefined until the server's lists have been loaded once. */
export function useLists(year = getCurrentYear()) {
  const changes = usePendingChanges();
  const query = useQuery({
    ...buildListsQuery(year),
    placeholderData: year === getCurrentYear() ? deriveNewYearLists : undefined,
  });
  const { data } = query;
  const lists = useMemo(() => data && mergeLists(data, changes, getCachedSightings), [data, changes]);
  return { query, lists };
}

/** The life list by species id, or undefined while it is not known. */
export function useLifeList(): ReadonlyMap<string, ListEntry> | undefined {
  const { lists } = useLists();
  return useMemo(() => lists && new Map(lists.life.map((entry) => [entry.speciesId, entry])), [lists]);
}
