import { SECOND_MS, startOfAmsterdamYear, type Lists, type Page, type Sighting } from '@kievit/domain';
import { infiniteQueryOptions, queryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { getCurrentYear } from '@/lib/current-date';
import { updatePages } from '@/lib/logbook';
import { buildLists, mergeLists, type SyncedSightings } from '@/lib/merge-lists';
import { fetchLists, fetchOwnSightings, fetchSighting } from './api/sightings';
import { BY_CURSOR, keptOffline, queryClient } from './query-client';

type SightingPages = InfiniteData<Page<Sighting>>;

const LOG_KEY = 'log';
const SEARCH_KEY = 'log-search';
const LISTS_KEY = 'lists';
// A separate key keeps earlier years from evicting the current one from the offline cache.
const PAST_LISTS_KEY = 'past-lists';
const SIGHTING_KEY = 'sighting';

/** A refetch requests every loaded page in sequence, so a longer log is not refetched until it is trimmed. */
const MAX_REFETCHED_PAGES = 5;

const isPagesQuery = ({ queryKey }: { queryKey: QueryKey }) =>
  queryKey[0] === LOG_KEY || queryKey[0] === SEARCH_KEY;
const isListsQuery = ({ queryKey }: { queryKey: QueryKey }) =>
  queryKey[0] === LISTS_KEY || queryKey[0] === PAST_LISTS_KEY;
const isLogbookQuery = (query: { queryKey: QueryKey }) => isPagesQuery(query) || isListsQuery(query);

const getLogPages = () => queryClient.getQueryData<SightingPages>([LOG_KEY])?.pages ?? [];
const isLogLong = () => getLogPages().length > MAX_REFETCHED_PAGES;

/** Searches the loaded pages of the log and of its search results. */
function findLoadedSightings(ids: ReadonlySet<string>): Sighting[] {
  if (ids.size === 0) return [];
  return queryClient
    .getQueriesData<SightingPages>({ predicate: isPagesQuery })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items.filter(({ id }) => ids.has(id)));
}

/** The cached data that `mergeLists` needs for edits and deletions of `changedIds`. */
export function getSyncedSightings(changedIds: string[]): SyncedSightings {
  const getOpenedSighting = (id: string) => queryClient.getQueryData<Sighting>([SIGHTING_KEY, id]);
  const openedSightings = changedIds.flatMap((id) => getOpenedSighting(id) ?? []);
  const otherIds = new Set(changedIds.filter((id) => !getOpenedSighting(id)));
  return {
    logPages: getLogPages(),
    previousSightings: [...openedSightings, ...findLoadedSightings(otherIds)],
  };
}

export const logQuery = infiniteQueryOptions({
  queryKey: [LOG_KEY],
  queryFn: ({ pageParam, signal }) => fetchOwnSightings({ cursor: pageParam }, signal),
  staleTime: () => (isLogLong() ? Infinity : 10 * SECOND_MS),
  ...BY_CURSOR,
  ...keptOffline(),
});

export const buildLogSearchQuery = (searchText: string) =>
  infiniteQueryOptions({
    queryKey: [SEARCH_KEY, searchText],
    queryFn: ({ pageParam, signal }) => fetchOwnSightings({ q: searchText, cursor: pageParam }, signal),
    ...BY_CURSOR,
  });

export const buildListsQuery = (year: number) =>
  queryOptions({
    queryKey: [year === getCurrentYear() ? LISTS_KEY : PAST_LISTS_KEY, year],
    queryFn: () => fetchLists(year),
    ...keptOffline(2),
  });

/** Derives this year's lists from last year's cache, for a phone that is offline when the year changes. */
export function deriveNewYearLists(): Lists | undefined {
  const year = getCurrentYear();
  const previous = queryClient.getQueryData<Lists>([LISTS_KEY, year - 1]);
  if (!previous) return undefined;
  const yearStart = startOfAmsterdamYear(year).toISOString();
  const sightings = getLogPages().flatMap(({ items }) =>
    items.filter(({ observedAt }) => observedAt >= yearStart),
  );
  return { year, annual: buildLists(year, sightings).annual, life: previous.life };
}

export const buildSightingQuery = (id: string) =>
  queryOptions({
    queryKey: [SIGHTING_KEY, id],
    queryFn: () => fetchSighting(id),
    initialData: () => findLoadedSightings(new Set([id]))[0],
    initialDataUpdatedAt: 0,
    staleTime: 0,
    ...keptOffline(20),
  });

/** Drops the pages far below the top of the log. Call it only while the top is in view. */
export function trimLogPages(): void {
  if (!isLogLong()) return;
  queryClient.setQueryData<SightingPages>(
    [LOG_KEY],
    (data) =>
      data && {
        pages: data.pages.slice(0, MAX_REFETCHED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_REFETCHED_PAGES),
      },
  );
}

/** Writes a synced change to the cache, so that it stays visible if the connection drops before a refetch. */
export async function cacheSyncedSighting(id: string, sighting: Sighting | null): Promise<void> {
  // A response that is in flight may predate the change.
  await queryClient.cancelQueries({
    predicate: (query) => isLogbookQuery(query) && query.state.data !== undefined,
  });
  await queryClient.cancelQueries({ queryKey: [SIGHTING_KEY, id] });

  const syncedSightings = getSyncedSightings([id]);
  queryClient.setQueriesData<Lists>(
    { predicate: isListsQuery },
    (lists) => lists && mergeLists(lists, new Map([[id, sighting]]), syncedSightings),
  );
  const updateData = (data: SightingPages) => ({ ...data, pages: updatePages(data.pages, id, sighting) });
  const hasSighting = ({ items }: Page<Sighting>) => items.some((item) => item.id === id);
  queryClient.setQueryData<SightingPages>([LOG_KEY], (data) => data && updateData(data));
  queryClient.setQueriesData<SightingPages>({ queryKey: [SEARCH_KEY] }, (data) =>
    data?.pages.some(hasSighting) ? updateData(data) : undefined,
  );
  if (sighting) queryClient.setQueryData([SIGHTING_KEY, id], sighting);
  else queryClient.removeQueries({ queryKey: [SIGHTING_KEY, id] });
}

/** Refetches everything that a sighting can affect, such as the radar, the lists and cup scores. */
export async function refreshQueriesAfterSync(): Promise<void> {
  // Invalidation does not restart the first fetch of a query.
  await queryClient.cancelQueries({
    predicate: (query) => isLogbookQuery(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({
    predicate: ({ queryKey }) => (queryKey[0] === LOG_KEY ? !isLogLong() : queryKey[0] !== 'catalogue'),
  });
}
