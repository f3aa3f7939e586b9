import { raw, sql, type Sql } from '../database/database.ts';
import { friendIds, maySeePerson, type Viewer } from './visibility.ts';

/**
 * A like or comment is visible while the viewer may see its author and the author still has access to the
 * sighting. `aliases.reaction` names a row of `sighting_like` or `comment`, and `aliases.sighting` its
 * sighting, which the caller must check with `maySeeSighting`.
 *
 * The author's access is checked by index probes on the (author, owner) pair, because `maySeeSighting`
 * would read the author's whole friend list once per reaction.
 */
export function maySeeReaction(viewer: Viewer, aliases: { reaction: string; sighting: string }): Sql {
  const authorId = raw(`${aliases.reaction}.user_id`);
  const s = raw(aliases.sighting);
  const isOwnersFriend = sql`EXISTS (SELECT FROM (${friendIds(authorId)}) friend WHERE friend.id = ${s}.user_id)`;
  const isBlocked = sql`(
    EXISTS (SELECT FROM block WHERE blocker_id = ${s}.user_id AND blocked_id = ${authorId})
    OR EXISTS (SELECT FROM block WHERE blocker_id = ${authorId} AND blocked_id = ${s}.user_id))`;
  return sql`(${maySeePerson(viewer, authorId)} AND (${authorId} = ${s}.user_id OR (
    (${s}.visibility = 'public' OR (${s}.visibility = 'friends' AND ${isOwnersFriend})) AND NOT ${isBlocked})))`;
}

/** `maySeeReaction` for a row of `comment`, which staff can also hide individually. */
export const maySeeComment = (viewer: Viewer, aliases: { reaction: string; sighting: string }) =>
  sql`(${raw(aliases.reaction)}.hidden_at IS NULL AND ${maySeeReaction(viewer, aliases)})`;
