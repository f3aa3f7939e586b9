import { LIMITS, type Page, type Sighting } from '@kievit/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { fetchOwnSightings } from '@/services/api/sightings';
import {
  buildListsQuery,
  buildSightingQuery,
  cacheSyncedSighting,
  deriveNewYearLists,
  logQuery,
  refreshQueriesAfterSync,
  trimLogPages,
} from '@/services/logbook-cache';
import { queryClient } from '@/services/query-client';

vi.mock('@/services/api/sightings', () => ({ fetchOwnSightings: vi.fn() }));

const HERON = { id: 'a', speciesId: 'heron', observedAt: '2026-12-31T12:00:00.000Z' } as Sighting;
const EMPTY_PAGE = { items: [], nextCursor: null };

const getCachedSightings = () =>
  queryClient.getQueryData(logQuery.queryKey)?.pages.flatMap(({ items }) => items);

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

describe('a species with three sightings outside the loaded log', () => {
  const { queryKey } = buildListsQuery(2026);
  const entry = {
    speciesId: 'heron',
    sightingId: 'first',
    firstSeenAt: '2019-05-01T00:00:00.000Z',
    secondSightingId: 'second',
    secondSeenAt: '2020-05-01T00:00:00.000Z',
    sightingCount: 3,
  };

  async function syncDeletions(ids: string[]) {
    queryClient.setQueryData(queryKey, { year: 2026, annual: [], life: [entry] });
    queryClient.setQueryData(buildSightingQuery(HERON.id).queryKey, HERON);
    for (const id of ids) await cacheSyncedSighting(id, null);
    return queryClient.getQueryData(queryKey)?.life;
  }

  it('stays listed after the two earliest are deleted', async () => {
    expect(await syncDeletions(['first', 'second'])).toMatchObject([{ speciesId: 'heron' }]);
  });

  it('leaves the list after all are deleted', async () => {
    expect(await syncDeletions(['first', 'second', HERON.id])).toEqual([]);
  });
});

describe('a species with 12 sightings, of which the server counts 10', () => {
  const { queryKey } = buildListsQuery(2026);
  const herons = Array.from({ length: 12 }, (_, index) => ({
    ...HERON,
    id: `heron-${12 - index}`,
    observedAt: `${2012 - index}-05-01T00:00:00.000Z`,
  }));
  const entry = {
    speciesId: 'heron',
    sightingId: 'heron-1',
    firstSeenAt: '2001-05-01T00:00:00.000Z',
    secondSightingId: 'heron-2',
    secondSeenAt: '2002-05-01T00:00:00.000Z',
    sightingCount: LIMITS.countedSightings,
  };

  async function deleteLoadedSightings(page: Page<Sighting>) {
    queryClient.setQueryData(queryKey, { year: 2026, annual: [], life: [entry] });
    queryClient.setQueryData(logQuery.queryKey, { pages: [page], pageParams: [undefined] });
    for (const { id } of page.items) await cacheSyncedSighting(id, null);
    return queryClient.getQueryData(queryKey)?.life;
  }

  it('stays listed after the newest 9 and the earliest 2 are deleted', async () => {
    await deleteLoadedSightings({ items: herons.slice(0, 9), nextCursor: 'next' });
    for (const id of ['heron-1', 'heron-2']) await cacheSyncedSighting(id, null);
    expect(queryClient.getQueryData(queryKey)?.life).toMatchObject([{ speciesId: 'heron' }]);
  });

  it('leaves the list after all are deleted from a fully loaded log', async () => {
    expect(await deleteLoadedSightings({ items: herons, nextCursor: null })).toEqual([]);
  });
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

it("starts the new year's list with the loaded sightings of that year", async () => {
  await cacheSyncedSighting(HERON.id, { ...HERON, observedAt: '2026-12-31T23:10:00.000Z' });
  vi.setSystemTime('2026-12-31T23:30:00Z');
  expect(deriveNewYearLists()?.annual).toMatchObject([{ speciesId: 'heron' }]);
});
