import { friendIds, maySeePerson } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';

/**
 * The rows of the partial index `sighting_in_feed`; the predicate must match the migration's. It only
 * selects candidates: queries still apply `maySeeSighting` to the rows that they return.
 */
export const FEED_SIGHTINGS = sql`
  SELECT id, user_id, observed_at, species_id FROM sighting
  WHERE source = 'app' AND visibility <> 'private' AND hidden_at IS NULL`;

/** The viewer's unmuted friends or, with `selectedIds`, those friends whether muted or not. */
export function selectFollowedIds(viewerId: string, selectedIds?: string[]): Sql {
  const isSelected = selectedIds
    ? sql`friend.id = ANY (${selectedIds}::uuid[])`
    : sql`friend.id NOT IN (SELECT friend_id FROM friend_preference WHERE user_id = ${viewerId} AND muted)`;
  return sql`
    SELECT friend.id FROM (${friendIds(viewerId)}) friend
    WHERE ${isSelected} AND ${maySeePerson(viewerId, sql`friend.id`)}`;
}

export const isWished = (viewerId: string, speciesId: Sql) =>
  sql`${speciesId} = ANY (ARRAY(SELECT w.species_id FROM wish_bird w WHERE w.user_id = ${viewerId}))`;
