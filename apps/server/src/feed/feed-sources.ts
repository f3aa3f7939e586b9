import type { Instant } from '@kievit/domain';
import { selectVisibleFriendIds } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';

/** The time key of the feed indexes. Filter and sort on it, with bounds from `toUtcTimestamp`. */
export const OBSERVED_UTC_COLUMN = sql`observed_at AT TIME ZONE 'UTC' AS observed_utc`;

export const toUtcTimestamp = (instant: Instant) =>
  sql`(${new Date(instant)}::timestamptz AT TIME ZONE 'UTC')`;

/**
 * The rows of the partial index `sighting_in_feed`; the predicate must match the migration's. It only
 * selects candidates: queries still apply `maySeeSighting` to the rows that they return.
 */
export const FEED_SIGHTINGS = sql`
  SELECT id, user_id, ${OBSERVED_UTC_COLUMN}, species_id FROM sighting
  WHERE source = 'app' AND visibility <> 'private' AND hidden_at IS NULL`;

/** The viewer's unmuted friends or, with `selectedIds`, those friends whether muted or not. */
export function selectFollowedIds(viewerId: string, selectedIds?: string[]): Sql {
  const isSelected = selectedIds
    ? sql`friend.id = ANY (${selectedIds}::uuid[])`
    : sql`friend.id NOT IN (SELECT friend_id FROM friend_preference WHERE user_id = ${viewerId} AND muted)`;
  return sql`SELECT friend.id FROM (${selectVisibleFriendIds(viewerId)}) friend WHERE ${isSelected}`;
}

/**
 * `IS TRUE` keeps this a hashed filter. As an index condition it would let the planner choose
 * `sighting_by_user_species` and probe it once per friend and wish bird.
 */
export const isWished = (viewerId: string, speciesId: Sql) =>
  sql`(${speciesId} IN (SELECT w.species_id FROM wish_bird w WHERE w.user_id = ${viewerId})) IS TRUE`;
