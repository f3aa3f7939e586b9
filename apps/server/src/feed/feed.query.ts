import type { FeedFilter, FeedItem, FeedQuery, ReactionCounts } from '@kievit/domain/feed';
import { empty, raw, sql, type Sql } from '../database/database.ts';
import { decodeCursor, timeAndIdKey } from '../http/paging.ts';
import { buildReactionCountColumns } from '../reactions/reactions.query.ts';
import { selectSightings } from '../sightings/sighting.view.ts';
import {
  FEED_SIGHTINGS,
  isWished,
  OBSERVED_UTC_COLUMN,
  selectFollowedIds,
  toUtcTimestamp,
} from './feed-sources.ts';
import { selectFirstKind } from './first-sighting.ts';

export type FeedColumns = ReactionCounts & Pick<FeedItem, 'first'>;

const SAMPLE_FRIEND_COUNT = raw('4');

/** Each source has its own index on (user_id, observed_utc, id), so a scan never skips rows. */
const SOURCE_BY_FILTER: Record<FeedFilter, Sql> = {
  all: FEED_SIGHTINGS,
  photo: sql`${FEED_SIGHTINGS} AND photo_id IS NOT NULL`,
  highlights: sql`SELECT id, user_id, ${OBSERVED_UTC_COLUMN} FROM feed_highlight`,
};

/** `rowCount` is inlined: with a LIMIT parameter PostgreSQL would plan every execution again. */
const limitToNewest = (rowCount: number) => raw(`ORDER BY observed_utc DESC, id DESC LIMIT ${rowCount}`);

function buildCursorCondition(cursor: string | undefined): Sql {
  if (!cursor) return sql`true`;
  const [observedAt, id] = decodeCursor(cursor, timeAndIdKey);
  return sql`(observed_utc, id) < (${toUtcTimestamp(observedAt)}, ${id}::uuid)`;
}

/**
 * Selects `query.limit + 1` rows by a k-way merge whose cost is independent of history and page depth:
 * 1. `sample`: a page from a few friends gives a lower time bound, without which every probe of step 2
 *    would examine a whole index leaf.
 * 2. `head`: one index probe per friend finds their newest row. Only the newest heads can reach the page.
 * 3. `merged`: those friends' rows, down to the oldest head.
 * 4. `page`: for highlights, adds the viewer's wish birds from the time range that `merged` spans.
 */
export function buildFeedQuery(viewerId: string, query: FeedQuery): Sql {
  const rowCount = query.limit + 1;
  const since = query.since ? toUtcTimestamp(query.since) : sql`'-infinity'::timestamp`;
  const isAfterCursor = buildCursorCondition(query.cursor);

  const scanFriend = (lowerBound: Sql, limit: number) => sql`LATERAL (
    SELECT id, observed_utc FROM (${SOURCE_BY_FILTER[query.filter]}) candidate
    WHERE candidate.user_id = friend.user_id AND observed_utc >= ${lowerBound} AND ${isAfterCursor}
    ${limitToNewest(limit)})`;
  // Once `table` holds a full page, no row older than its oldest can be on the page.
  const selectLowerBound = (table: string) => sql`(
    SELECT CASE WHEN count(*) = ${rowCount} THEN min(observed_utc) ELSE ${since} END FROM ${raw(table)})`;

  const unionWishBirds = sql`
    UNION
    SELECT id, observed_utc FROM (${FEED_SIGHTINGS}) candidate
    WHERE user_id = ANY (ARRAY(SELECT user_id FROM followed)) AND ${isWished(viewerId, sql`species_id`)}
      AND observed_utc >= ${selectLowerBound('merged')} AND ${isAfterCursor}`;

  return sql`
    WITH followed (user_id) AS (${selectFollowedIds(viewerId, query.friendIds)}),
    sample AS (
      SELECT item.* FROM (SELECT user_id FROM followed LIMIT ${SAMPLE_FRIEND_COUNT}) friend
      CROSS JOIN ${scanFriend(since, rowCount)} item
      ${limitToNewest(rowCount)}),
    head AS (
      SELECT friend.user_id, item.* FROM followed friend
      CROSS JOIN ${scanFriend(selectLowerBound('sample'), 1)} item
      ${limitToNewest(rowCount)}),
    merged AS (
      SELECT item.* FROM head friend CROSS JOIN ${scanFriend(selectLowerBound('head'), rowCount)} item
      ${limitToNewest(rowCount)}),
    page AS (
      SELECT * FROM merged ${query.filter === 'highlights' ? unionWishBirds : empty} ${limitToNewest(rowCount)})
    ${selectSightings(viewerId, {
      where: sql`s.id = ANY (ARRAY(SELECT id FROM page))`,
      also: sql`${selectFirstKind(viewerId, 's')} AS first, ${buildReactionCountColumns(viewerId)}`,
    })}
    ORDER BY s.observed_at DESC, s.id DESC`;
}
