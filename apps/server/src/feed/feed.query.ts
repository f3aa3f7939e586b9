import type { FeedFilter, FeedItem, FeedQuery, ReactionCounts } from '@kievit/domain/feed';
import { empty, raw, sql, type Sql } from '../database/database.ts';
import { olderThan } from '../http/paging.ts';
import { buildReactionCountColumns } from '../reactions/reactions.query.ts';
import { selectSightings } from '../sightings/sighting.view.ts';
import { FEED_SIGHTINGS, isWished, selectFollowedIds } from './feed-sources.ts';
import { selectFirstKind } from './first-sighting.ts';

export type FeedColumns = ReactionCounts & Pick<FeedItem, 'first'>;

/** Each source has its own index on (user_id, observed_at, id), so a scan never skips rows. */
const SOURCE_BY_FILTER: Record<FeedFilter, Sql> = {
  all: FEED_SIGHTINGS,
  photo: sql`${FEED_SIGHTINGS} AND photo_id IS NOT NULL`,
  highlights: sql`SELECT id, user_id, observed_at FROM feed_highlight`,
};

/** `rowCount` is inlined: with a LIMIT parameter PostgreSQL would plan every execution again. */
const takeNewest = (rowCount: number) => raw(`ORDER BY observed_at DESC, id DESC LIMIT ${rowCount}`);

/**
 * Selects `query.limit + 1` rows by a k-way merge whose cost is independent of history and page depth:
 * 1. `head`: one index probe per friend finds their newest row. Only the newest heads can reach the page.
 * 2. `merged`: those friends' rows, down to the oldest head.
 * 3. `page`: for highlights, adds the viewer's wish birds from the time range that `merged` spans.
 */
export function buildFeedQuery(viewerId: string, query: FeedQuery): Sql {
  const rowCount = query.limit + 1;
  const source = SOURCE_BY_FILTER[query.filter];
  const since = sql`${query.since ?? '-infinity'}::timestamptz`;

  const scanFriend = (rows: Sql, lowerBound: Sql, limit: number) => sql`LATERAL (
    SELECT id, observed_at FROM (${rows}) candidate
    WHERE candidate.user_id = friend.user_id AND observed_at >= ${lowerBound}
      AND ${olderThan(query.cursor, sql`observed_at, id`)}
    ${takeNewest(limit)})`;
  // Once `table` holds a full page, no row older than its oldest can be on the page.
  const selectLowerBound = (table: string) => sql`(
    SELECT CASE WHEN count(*) = ${rowCount} THEN min(observed_at) ELSE ${since} END FROM ${raw(table)})`;

  const wishedSightings = sql`${FEED_SIGHTINGS} AND ${isWished(viewerId, sql`species_id`)}`;
  const unionWishBirds = sql`
    UNION
    SELECT item.* FROM followed friend
    CROSS JOIN ${scanFriend(wishedSightings, selectLowerBound('merged'), rowCount)} item
    WHERE EXISTS (SELECT FROM wish_bird WHERE user_id = ${viewerId})`;

  return sql`
    WITH followed (user_id) AS (${selectFollowedIds(viewerId, query.friendIds)}),
    head AS (
      SELECT friend.user_id, item.* FROM followed friend CROSS JOIN ${scanFriend(source, since, 1)} item
      ${takeNewest(rowCount)}),
    merged AS (
      SELECT item.* FROM head friend CROSS JOIN ${scanFriend(source, selectLowerBound('head'), rowCount)} item
      ${takeNewest(rowCount)}),
    page AS (
      SELECT * FROM merged ${query.filter === 'highlights' ? unionWishBirds : empty} ${takeNewest(rowCount)})
    ${selectSightings(viewerId, {
      where: sql`s.id = ANY (ARRAY(SELECT id FROM page))`,
      also: sql`${selectFirstKind(viewerId, 's')} AS first, ${buildReactionCountColumns(viewerId)}`,
    })}
    ORDER BY s.observed_at DESC, s.id DESC`;
}
