import type { Page } from '../contracts/common.ts';
import { amsterdamDay, startOfAmsterdamDay } from '../rules/amsterdam-time.ts';
import { FEED_PAGE_SIZES, type FeedItem, type FeedQuery } from './contracts.ts';
import { groupFeedItems, type FeedGroup } from './outings.ts';

export type FetchFeedPage = (query: Partial<FeedQuery>) => Promise<Page<FeedItem>>;

export interface BatchCursor {
  cursor?: string;
  /** Sightings after `cursor` that an earlier batch already returned. */
  prefetchedIds: string[];
}

export interface FeedBatch {
  items: FeedItem[];
  next: BatchCursor | null;
}

export const FIRST_BATCH_CURSOR: BatchCursor = { prefetchedIds: [] };

/** The smallest page size that has room for the prefetched sightings and a small page of new ones. */
const choosePageSize = (prefetchedCount: number) =>
  Object.values(FEED_PAGE_SIZES).find((size) => size >= prefetchedCount + FEED_PAGE_SIZES.small) ??
  FEED_PAGE_SIZES.large;

async function fetchAllPages(fetchPage: FetchFeedPage, query: Partial<FeedQuery>): Promise<FeedItem[]> {
  const { items, nextCursor } = await fetchPage({ ...query, limit: FEED_PAGE_SIZES.large });
  if (nextCursor === null) return items;
  return [...items, ...(await fetchAllPages(fetchPage, { ...query, cursor: nextCursor }))];
}

/**
 * Fetches one page plus the remainder of every outing that the page boundary splits, so that a card has
 * its final species count and best bird when it first renders. Only the page's last day can be split.
 */
export async function fetchFeedBatch(
  fetchPage: FetchFeedPage,
  { cursor, prefetchedIds }: BatchCursor,
): Promise<FeedBatch> {
  const prefetched = new Set(prefetchedIds);
  const isNew = ({ id }: FeedItem) => !prefetched.has(id);

  const page = await fetchPage({ cursor, limit: choosePageSize(prefetched.size) });
  const newItems = page.items.filter(isNew);
  const lastItem = page.items.at(-1);
  if (page.nextCursor === null || !lastItem) return { items: newItems, next: null };

  const since = startOfAmsterdamDay(amsterdamDay(lastItem.observedAt)).toISOString();
  const lastDayItems = newItems.filter(({ observedAt }) => observedAt >= since);
  const friendIds = [...new Set(lastDayItems.map(({ userId }) => userId))];
  const remainder =
    friendIds.length === 0
      ? []
      : (await fetchAllPages(fetchPage, { cursor: page.nextCursor, friendIds, since })).filter(isNew);

  const pageIds = new Set(page.items.map(({ id }) => id));
  return {
    items: [...newItems, ...remainder],
    next: {
      cursor: page.nextCursor,
      prefetchedIds: [...prefetchedIds.filter((id) => !pageIds.has(id)), ...remainder.map(({ id }) => id)],
    },
  };
}

/**
 * Groups the loaded batches into cards. A group whose newest sighting lies beyond the cursor is withheld,
 * because the next batch could insert cards above it.
 */
export function groupFeedBatches(batches: FeedBatch[]): FeedGroup[] {
  const prefetchedIds = new Set(batches.at(-1)?.next?.prefetchedIds);
  const groups = groupFeedItems(batches.flatMap(({ items }) => items));
  return groups.filter(([newestItem]) => !prefetchedIds.has(newestItem.id));
}
