/**
 * The one place that decides who may see whom and what. Every route, photo, count and notification
 * builds its query from these conditions. A viewer is a user id, or SQL that gives one for each row.
 */
import { raw, sql, type Sql } from '../database/database.ts';

export type Viewer = string | Sql;

/** A query for the ids of the viewer's accepted friends. Combine it with `maySeePerson`. */
export const friendIds = (viewer: Viewer) => sql`
  SELECT addressee_id AS id FROM friendship WHERE requester_id = ${viewer} AND status = 'accepted'
  UNION ALL
  SELECT requester_id FROM friendship WHERE addressee_id = ${viewer} AND status = 'accepted'`;

export const isFriend = (viewer: Viewer, personId: Sql) => sql`${personId} IN (${friendIds(viewer)})`;

/**
 * False when either has blocked the other, or the person is hidden by staff or has requested deletion.
 * The second subquery is separate so that it runs once, also when `viewer` differs per row.
 */
export const maySeePerson = (viewer: Viewer, personId: Sql) => sql`(
  ${personId} = ${viewer} OR (
    ${personId} NOT IN (
      SELECT blocked_id FROM block WHERE blocker_id = ${viewer}
      UNION ALL SELECT blocker_id FROM block WHERE blocked_id = ${viewer})
    AND ${personId} NOT IN (
      SELECT inactive.id FROM app_user inactive
      WHERE inactive.hidden_at IS NOT NULL OR inactive.deletion_requested_at IS NOT NULL)))`;

/** Selects the ids of the viewer's friends, excluding accounts that are hidden or being deleted. */
export const selectVisibleFriendIds = (viewerId: string) =>
  sql`SELECT friend.id FROM (${friendIds(viewerId)}) friend WHERE ${maySeePerson(viewerId, sql`friend.id`)}`;

/** `alias` names a row of `sighting` in the query. */
export function maySeeSighting(viewer: Viewer, alias: string): Sql {
  const s = raw(alias);
  return sql`(${s}.user_id = ${viewer} OR (
    ${s}.hidden_at IS NULL
    AND (${s}.visibility = 'public' OR (${s}.visibility = 'friends' AND ${isFriend(viewer, sql`${s}.user_id`)}))
    AND ${maySeePerson(viewer, sql`${s}.user_id`)}))`;
}

/** `alias` names a row of `radar_item`, which holds only public sightings and external items. */
export function maySeeRadarItem(viewer: Viewer, alias: string): Sql {
  const observer = raw(`${alias}.user_id`);
  return sql`(${observer} IS NULL OR ${maySeePerson(viewer, observer)})`;
}

/** `alias` names a row of `photo`. */
export function maySeePhoto(viewer: Viewer, alias: string): Sql {
  const p = raw(alias);
  return sql`(${p}.user_id = ${viewer}
    OR EXISTS (SELECT FROM sighting shown WHERE shown.photo_id = ${p}.id AND ${maySeeSighting(viewer, 'shown')})
    OR EXISTS (SELECT FROM app_user face WHERE face.avatar_id = ${p}.id AND ${maySeePerson(viewer, sql`face.id`)}))`;
}
