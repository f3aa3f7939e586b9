import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

type StoredQuery = DehydratedState['queries'][number];

/** Android reads at most 2 MB from one key and holds 6 MB in all, most of which is for the outbox. */
export const CACHE_CHARACTERS = 1_200_000;
const PAGES_KEPT = 3;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

function withFirstPages(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;
  // Data whose refresh failed is exactly what the next start offline needs.
  return {
    ...query,
    state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Chooses what to store: the newest query of every kind first, then the second newest, while there is room. */
export function capCache(queries: StoredQuery[]): StoredQuery[] {
  const seenOfKind = new Map<unknown, number>();
  let room = CACHE_CHARACTERS;
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const place = (seenOfKind.get(query.queryKey[0]) ?? 0) + 1;
      seenOfKind.set(query.queryKey[0], place);
      return { query, place };
    })
    .filter(({ query, place }) => place <= (query.meta?.keepOffline ?? 0))
    .sort((a, b) => a.place - b.place)
    .map(({ query }) => withFirstPages(query))
    .filter((query) => {
      const size = JSON.stringify(query).length + 1;
      if (size > room) return false;
      room -= size;
      return true;
    });
}
