import type { DehydratedState } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CACHE_CHARACTERS, capCache } from '@/lib/cap-cache';

type StoredQuery = DehydratedState['queries'][number];

const buildQuery = (kind: string, dataUpdatedAt: number, data: unknown = 'data'): StoredQuery => ({
  queryKey: [kind, dataUpdatedAt],
  queryHash: `${kind}-${dataUpdatedAt}`,
  dehydratedAt: dataUpdatedAt,
  meta: { keepOffline: 2 },
  state: { data, dataUpdatedAt, status: 'success' } as StoredQuery['state'],
});
const listStoredHashes = (queries: StoredQuery[]) => capCache(queries).map(({ queryHash }) => queryHash);

it('keeps the newest keepOffline queries of a kind', () => {
  expect(listStoredHashes([1, 3, 2].map((time) => buildQuery('radar', time)))).toEqual([
    'radar-3',
    'radar-2',
  ]);
});

it('prefers the first query of each kind to the second of another', () => {
  const data = 'x'.repeat(CACHE_CHARACTERS * 0.4);
  const queries = [buildQuery('radar', 3, data), buildQuery('radar', 2, data), buildQuery('lists', 1, data)];
  expect(listStoredHashes(queries)).toEqual(['radar-3', 'lists-1']);
});

it('skips an oversized query and keeps the others', () => {
  expect(
    listStoredHashes([buildQuery('radar', 2, 'x'.repeat(CACHE_CHARACTERS)), buildQuery('lists', 1)]),
  ).toEqual(['lists-1']);
});

it('keeps the first three pages of an infinite query', () => {
  const [stored] = capCache([
    buildQuery('log', 1, { pages: [1, 2, 3, 4], pageParams: ['a', 'b', 'c', 'd'] }),
  ]);
  expect(stored?.state.data).toEqual({ pages: [1, 2, 3], pageParams: ['a', 'b', 'c'] });
});

it('stores the data of a query whose refetch failed as a success', () => {
  const query = buildQuery('radar', 1);
  const [stored] = capCache([
    { ...query, state: { ...query.state, status: 'error', error: new Error('Timeout') } },
  ]);
  expect(stored?.state).toMatchObject({ data: 'data', status: 'success', error: null });
});

it('never stores more than CACHE_CHARACTERS', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(CACHE_CHARACTERS), { maxLength: 5 }), (sizes) => {
      const stored = capCache(
        sizes.map((size, index) => buildQuery(`kind-${index}`, index, 'x'.repeat(size))),
      );
      expect(stored.map((query) => JSON.stringify(query)).join().length).toBeLessThanOrEqual(
        CACHE_CHARACTERS,
      );
    }),
    { numRuns: 20 },
  );
});
