import type { ListEntry } from '@kievit/domain';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { getCurrentYear } from '@/lib/current-date';
import { mergeLists } from '@/lib/logbook';
import { buildListsQuery, deriveNewYearLists, getCachedSightings } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';

/** The server's lists, without the outbox. */
export const useListsQuery = (year = getCurrentYear()) =>
  useQuery({
    ...buildListsQuery(year),
    placeholderData: year === getCurrentYear() ? deriveNewYearLists : undefined,
  });

/** The user's lists including the outbox. `lists` is undefined until the server's lists have been loaded once. */
export function useLists(year = getCurrentYear()) {
  const changes = usePendingChanges();
  const query = useListsQuery(year);
  const { data } = query;
  const lists = useMemo(() => data && mergeLists(data, changes, getCachedSightings), [data, changes]);
  return { query, lists };
}

export const LifeListContext = createContext<ReadonlyMap<string, ListEntry> | undefined>(undefined);

/** The life list by species id, or undefined while it is not known. */
export const useLifeList = () => use(LifeListContext);
