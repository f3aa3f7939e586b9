import { maySeeComment, maySeeReaction } from '../access/reaction-visibility.ts';
import {
  isFriend,
  maySeePerson,
  maySeeRadarItem,
  maySeeSighting,
  type Viewer,
} from '../access/visibility.ts';
import { raw, sql, type Sql } from '../database/database.ts';

/**
 * Whether the subject of a notification still exists and is visible to its recipient, `viewer`.
 * `alias` names a row of `notification`. The inbox, the unread count and push delivery all apply it.
 */
export function isNotificationVisible(viewer: Viewer, alias: string): Sql {
  const n = raw(alias);
  const actorId = sql`${n}.actor_id`;
  const friendshipStatus = sql`(SELECT status FROM friendship WHERE id = ${n}.friendship_id)`;
  const reactionAliases = { reaction: 'reaction', sighting: 'subject' };
  const isSightingActivityVisible = sql`EXISTS (
    SELECT FROM sighting subject
    WHERE subject.id = ${n}.sighting_id AND ${maySeeSighting(viewer, 'subject')} AND CASE ${n}.kind
      WHEN 'like' THEN EXISTS (
        SELECT FROM sighting_like reaction WHERE reaction.sighting_id = subject.id
          AND reaction.user_id = ${actorId} AND ${maySeeReaction(viewer, reactionAliases)})
      WHEN 'comment' THEN EXISTS (
        SELECT FROM comment reaction
        WHERE reaction.id = ${n}.comment_id AND ${maySeeComment(viewer, reactionAliases)})
      ELSE subject.species_id = ${n}.species_id AND ${isFriend(viewer, actorId)} END)`;

  return sql`((${actorId} IS NULL OR ${maySeePerson(viewer, actorId)}) AND CASE
    WHEN ${n}.kind IN ('wish', 'rareNearby') THEN EXISTS (
      SELECT FROM radar_item subject WHERE subject.id = ${n}.radar_item_id
        AND subject.species_id = ${n}.species_id AND ${maySeeRadarItem(viewer, 'subject')})
    WHEN ${n}.kind = 'friendRequest' THEN ${friendshipStatus} IS NOT DISTINCT FROM 'pending'
    WHEN ${n}.kind = 'friendAccepted' THEN ${friendshipStatus} IS NOT DISTINCT FROM 'accepted'
    WHEN ${n}.kind IN ('cupInvite', 'cupFinished') THEN EXISTS (
      SELECT FROM cup_member member
      WHERE member.cup_id = ${n}.cup_id AND member.user_id = ${n}.user_id AND member.status <> 'left')
    ELSE ${isSightingActivityVisible} END)`;
}
