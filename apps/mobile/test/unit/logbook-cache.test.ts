import type { Sighting } from '@kievit/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { fetchOwnSightings } from '@/services/api/sightings';
import {
  buildListsQuery,
  cacheSyncedSighting,
  deriveNewYearLists,
  getCachedSightings,
  logQuery,
  refreshQueriesAfterSync,
  trimLogPages,
} from '@/services/logbook-cache';
import { queryClient } from '@/services/query-client';

vi.mock('@/services/api/sightings', () => ({ fetchOwnSightings: vi.fn() }));

const HERON = { id: 'a', speciesId: 'heron', observedAt: '2026-12-31T12:00:00.000Z' } as Sighting;
const EMPTY_PAGE = { items: [], nextCursor: null };

function cacheEmptyPages(length: number): void {
  const pages = Array.from({ length }, () => EMPTY_PAGE);
  queryClient.setQueryData(logQuery.queryKey, { pages, pageParams: pages.map(() => undefined) });
}

beforeEach(() => {
  vi.useFakeTimers({ now: Date.parse(HERON.observedAt) });
  queryClient.clear();
  cacheEmptyPages(1);
  queryClient.setQueryData(buildListsQuery(2026).queryKey, { year: 2026, annual: [], life: [] });
});
afterEach(() => vi.useRealTimers());

it('shows a synced sighting in the log and the lists without a refetch', async () => {
  await cacheSyncedSighting(HERON.id, HERON);
  expect(getCachedSightings()).toEqual([HERON]);
  expect(queryClient.getQueryData(buildListsQuery(2026).queryKey)?.annual).toHaveLength(1);
});

it('discards a response that was in flight during the sync', async () => {
  vi.mocked(fetchOwnSightings).mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(EMPTY_PAGE), 100)),
  );
  queryClient.infiniteQuery({ ...logQuery, staleTime: 0 }).catch(() => undefined);
  await cacheSyncedSighting(HERON.id, HERON);
  await vi.advanceTimersByTimeAsync(100);
  expect(fetchOwnSightings).toHaveBeenCalledOnce();
  expect(getCachedSightings()).toEqual([HERON]);
});

it('does not invalidate a log of 100 pages after a sync', async () => {
  cacheEmptyPages(100);
  await refreshQueriesAfterSync();
  expect(queryClient.getQueryState(logQuery.queryKey)?.isInvalidated).toBe(false);
});

it('invalidates a long log again once it is trimmed', async () => {
  cacheEmptyPages(100);
  trimLogPages();
  await refreshQueriesAfterSync();
  expect(queryClient.getQueryState(logQuery.queryKey)?.isInvalidated).toBe(true);
});

it('keeps the life list when the year changes offline', async () => {
  await cacheSyncedSighting(HERON.id, HERON);
  vi.setSystemTime('2026-12-31T23:30:00Z');
  expect(deriveNewYearLists()).toMatchObject({ year: 2027, annual: [], life: [{ speciesId: 'heron' }] });
});
