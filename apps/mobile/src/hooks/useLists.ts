import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { mergeLists, type LocalListEntry } from '@/lib/logbook';
import { buildListsQuery, deriveNewYearLists, getCachedSightings } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';
import { useCurrentYear } from './useClock';

/** The server's lists, without the outbox. The default is the current year. */
export function useListsQuery(selectedYear?: number) {
  const currentYear = useCurrentYear();
  const year = selectedYear ?? currentYear;
  return useQuery({
    ...buildListsQuery(year),
    placeholderData: year === currentYear ? deriveNewYearLists : undefined,
  });
}

/** The user's lists including the outbox. `lists` is undefined until the server's lists have been loaded once. */
export function useLists(year?: number) {
  const changes = usePendingChanges();
  const query = useListsQuery(year);
  const { data } = query;
  const lists = useMemo(() => data && mergeLists(data, changes, getCachedSightings), [data, changes]);
  return { query, lists };
}

export const LifeListContext = createContext<ReadonlyMap<string, LocalListEntry> | undefined>(undefined);

/** The life list by species id, or undefined while it is not known. */
export const useLifeList = () => use(LifeListContext);
