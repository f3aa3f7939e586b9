import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo } from 'react';
import { mergeLists } from '@/lib/merge-lists';
import type { LocalLists } from '@/lib/species-lists';
import { buildListsQuery, deriveNewYearLists, getSyncedSightings } from '@/services/logbook-cache';
import { useOutboxEntries, type OutboxEntry } from '@/services/outbox';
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

function applyOutbox(lists: LocalLists, entries: readonly OutboxEntry[]): LocalLists {
  const changes = new Map(
    entries.map(({ operation, sighting }) => [sighting.id, operation === 'delete' ? null : sighting]),
  );
  // A new sighting has no previous state, so a save does not search the loaded log for one.
  const syncedIds = entries
    .filter(({ operation }) => operation !== 'create')
    .map(({ sighting }) => sighting.id);
  return mergeLists(lists, changes, getSyncedSightings(syncedIds));
}

/** The user's lists including the outbox. `lists` is undefined until the server's lists have been loaded once. */
export function useLists(year?: number) {
  const entries = useOutboxEntries();
  const query = useListsQuery(year);
  const { data } = query;
  const lists = useMemo(() => data && applyOutbox(data, entries), [data, entries]);
  return { query, lists };
}

export const CurrentListsContext = createContext<LocalLists | undefined>(undefined);

/** The result of `useLists()` a frame later, without a query or a merge of the caller's own. */
export const useCurrentLists = () => use(CurrentListsContext);

export const LifeListContext = createContext<ReadonlyMap<string, string> | undefined>(undefined);

/** The id of the first sighting by species id, or undefined while the life list is not known. */
export const useLifeList = () => use(LifeListContext);
