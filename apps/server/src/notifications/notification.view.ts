import { appPaths, type RadarItem } from '@kievit/domain';
import type { InboxEntry } from '@kievit/domain/alerts';
import { placeNameOf, radarSpot, sightingSpot, type NamedSpot } from '../access/precision.ts';
import type { Viewer } from '../access/visibility.ts';
import { sql, type Sql } from '../database/database.ts';
import { personJson } from '../users/user.view.ts';
import { isNotificationVisible } from './notification-visibility.ts';

export type EntryRow = Omit<InboxEntry, 'createdAt' | 'sentAt' | 'observedAt' | 'url'> &
  NamedSpot & {
    createdAt: Date;
    sentAt: Date | null;
    observedAt: Date | null;
    origin: RadarItem['origin'] | null;
  };

/** Selects the visible like notifications, aliased `sibling`, of the same sighting as the like notification `n`. */
const selectSiblingLikes = (viewer: Viewer) => sql`
  SELECT sibling.id, sibling.actor_id, sibling.created_at FROM notification sibling
  WHERE n.kind = 'like' AND sibling.kind = 'like' AND sibling.sighting_id = n.sighting_id
    AND sibling.id <> n.id AND ${isNotificationVisible(viewer, 'sibling')}`;

/**
 * Whether notification `n` is an inbox entry of `userId`. The latest like of a sighting represents all its likes.
 * The subquery hides `userId` from the planner, so that all users share one cached plan.
 */
export const isInboxEntry = (userId: string) => sql`
  n.user_id = (SELECT ${userId}::uuid) AND ${isNotificationVisible(userId, 'n')}
  AND (n.kind <> 'like' OR NOT EXISTS (
    ${selectSiblingLikes(userId)} AND (sibling.created_at, sibling.id) > (n.created_at, n.id)))`;

/** Selects an `EntryRow`, newest first, for each `notification` row that the query `notifications` returns. */
export const selectEntries = (viewer: Viewer, notifications: Sql) => sql`
  SELECT n.id, n.user_id AS "userId", n.kind, n.created_at AS "createdAt", n.sent_at AS "sentAt",
    n.read_at IS NOT NULL AS "isRead", actors.*, sp.id AS "speciesId",
    CASE WHEN sp.id IS NOT NULL THEN json_build_object('nameNl', sp.name_nl, 'nameEn', sp.name_en) END AS "speciesNames",
    r.id AS "radarItemId", r.origin, coalesce(s.id, r.sighting_id) AS "sightingId",
    coalesce(sighting_spot.cell, radar_spot.cell) AS cell,
    coalesce(sighting_spot."placeName", radar_spot."placeName") AS "placeName",
    coalesce(s.observed_at, r.observed_at) AS "observedAt",
    comment.text AS "commentText", cup.id AS "cupId", cup.name AS "cupName"
  FROM (${notifications}) n
  LEFT JOIN radar_item r ON r.id = n.radar_item_id
  LEFT JOIN sighting s ON s.id = n.sighting_id
  LEFT JOIN app_user observer ON observer.id = s.user_id
  LEFT JOIN species sp ON sp.id = coalesce(s.species_id, r.species_id)
  LEFT JOIN comment ON comment.id = n.comment_id
  LEFT JOIN cup ON cup.id = n.cup_id
  CROSS JOIN ${radarSpot(viewer, 'r')} radar_spot
  CROSS JOIN ${sightingSpot(viewer, { sighting: 's', species: 'sp', observer: 'observer' })} sighting_spot
  CROSS JOIN LATERAL (
    SELECT count(*)::int AS "actorCount",
      coalesce(to_json((array_agg(${personJson('actor')} ORDER BY event.created_at DESC, event.id DESC))[1:3]), '[]') AS actors
    FROM (SELECT n.id, n.actor_id, n.created_at UNION ALL ${selectSiblingLikes(viewer)}) event
    JOIN app_user actor ON actor.id = event.actor_id) actors
  ORDER BY n.created_at DESC, n.id DESC`;

function getSubjectPath({ kind, radarItemId, origin, sightingId, cupId, actors }: EntryRow): string {
  if (radarItemId && origin) return appPaths.radarItem({ id: radarItemId, origin });
  if (sightingId) return kind === 'comment' ? appPaths.comments(sightingId) : appPaths.sighting(sightingId);
  if (cupId) return appPaths.cup(cupId);
  if (kind === 'friendAccepted' && actors[0]) return appPaths.person(actors[0].id);
  return appPaths.friendRequests;
}

export function toInboxEntry(row: EntryRow): InboxEntry {
  const { cell, origin, ...columns } = row;
  return {
    ...columns,
    url: getSubjectPath(row),
    placeName: placeNameOf(row),
    createdAt: row.createdAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
    observedAt: row.observedAt?.toISOString() ?? null,
  };
}
