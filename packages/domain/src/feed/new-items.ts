import { FEED_PAGE_SIZES, type FeedItem } from './contracts.ts';
import { compareNewestFirst } from './outings.ts';

/** Counts the sightings of `latestPage`, a fresh first page, that arrived after `firstBatch` was fetched. */
export function countNewItems(firstBatch: FeedItem[], latestPage: FeedItem[]): number {
  const loadedIds = new Set(firstBatch.map(({ id }) => id));
  // A deletion moves an older sighting up from the second page; that one is not new.
  const pageEnd = firstBatch[FEED_PAGE_SIZES.small - 1];
  return latestPage.filter(
    (item) => !loadedIds.has(item.id) && (!pageEnd || compareNewestFirst(item, pageEnd) < 0),
  ).length;
}
