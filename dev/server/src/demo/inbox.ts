import { DAY_MS, HOUR_MS, RARE_FROM, TIME_ZONE } from '@kievit/domain';
import { isFriend, maySeeSighting } from '@kievit/server/access/visibility';
import { selectAlertKind } from '@kievit/server/alerts/alert-rules';
import { Jobs } from '@kievit/server/core/jobs';
import { Database, sql, type Sql } from '@kievit/server/database/database';
import { isLifer } from '@kievit/server/feed/first-sighting';
import { NotificationEntity } from '@kievit/server/notifications/notification.entity';
import { UsersService } from '@kievit/server/users/users.service';
import { BIRDERS } from './birders.ts';
import type { DemoStep } from './step.ts';

const { sanne, joris, noor } = BIRDERS;

/** Noor has no home, so her account shows how "Rare nearby" asks for one. */
const HOMES = new Map([
  [sanne, { homeLat: 52.0975, homeLng: 5.1305 }],
  [joris, { homeLat: 52.1385, homeLng: 5.0395 }],
]);

type DemoEntry = Partial<NotificationEntity> & Pick<NotificationEntity, 'kind' | 'createdAt'>;

/** Queries for the entries that the demo's history would have produced for `userId`. */
function buildEntryQueries(userId: string, now: Date): Sql[] {
  const selectAlerts = (kind: string) => sql`
    SELECT * FROM (
      SELECT DISTINCT ON (r.species_id)
        alert.kind, r.id AS "radarItemId", r.species_id AS "speciesId", r.observed_at AS "createdAt"
      FROM app_user recipient CROSS JOIN radar_item r CROSS JOIN LATERAL (${selectAlertKind()}) alert
      WHERE recipient.id = ${userId} AND alert.kind = ${kind} ORDER BY r.species_id, r.observed_at DESC) latest
    ORDER BY "createdAt" DESC LIMIT 2`;
  const selectHighlights = (kind: string, condition: Sql) => sql`
    SELECT ${kind}::text AS kind, s.user_id AS "actorId", s.id AS "sightingId", s.species_id AS "speciesId",
      s.observed_at AS "createdAt"
    FROM sighting s JOIN species sp ON sp.id = s.species_id
    WHERE ${isFriend(userId, sql`s.user_id`)} AND ${maySeeSighting(userId, 's')} AND ${condition}
      AND NOT EXISTS (SELECT FROM notification n WHERE n.user_id = ${userId} AND n.radar_item_id = s.id)
    ORDER BY s.observed_at DESC LIMIT 1`;

  return [
    selectAlerts('wish'),
    selectAlerts('rareNearby'),
    selectHighlights('friendLifer', isLifer(userId, 's')),
    selectHighlights('friendRarity', sql`sp.rarity >= ${RARE_FROM.nearby} AND NOT ${isLifer(userId, 's')}`),
    sql`
      SELECT 'friendRequest' AS kind, requester_id AS "actorId", id AS "friendshipId", updated_at AS "createdAt"
      FROM friendship WHERE addressee_id = ${userId} AND status = 'pending'`,
    sql`
      SELECT 'friendAccepted' AS kind, addressee_id AS "actorId", id AS "friendshipId", updated_at AS "createdAt"
      FROM friendship WHERE requester_id = ${userId} AND status = 'accepted' ORDER BY updated_at DESC LIMIT 1`,
    sql`
      SELECT 'like' AS kind, reaction.user_id AS "actorId", s.id AS "sightingId", reaction.created_at AS "createdAt"
      FROM (
        SELECT id FROM sighting WHERE user_id = ${userId} AND id IN (SELECT sighting_id FROM sighting_like)
        ORDER BY observed_at DESC LIMIT 3) s
      JOIN sighting_like reaction ON reaction.sighting_id = s.id`,
    sql`
      SELECT 'comment' AS kind, reaction.user_id AS "actorId", s.id AS "sightingId", reaction.id AS "commentId",
        reaction.created_at AS "createdAt"
      FROM sighting s JOIN comment reaction ON reaction.sighting_id = s.id
      WHERE s.user_id = ${userId} AND reaction.user_id <> s.user_id ORDER BY reaction.created_at DESC LIMIT 3`,
    sql`
      SELECT 'cupInvite' AS kind, cup.owner_id AS "actorId", cup.id AS "cupId",
        ${new Date(now.getTime() - 5 * HOUR_MS)}::timestamptz AS "createdAt"
      FROM cup JOIN cup_member member ON member.cup_id = cup.id
      WHERE member.user_id = ${userId} AND member.status = 'invited'`,
    sql`
      SELECT 'cupFinished' AS kind, cup.id AS "cupId", ended_at AS "createdAt"
      FROM cup JOIN cup_member member ON member.cup_id = cup.id
      CROSS JOIN LATERAL timezone(${TIME_ZONE}::text, (cup.end_date + 1)::timestamp) ended_at
      WHERE member.user_id = ${userId} AND member.status = 'joined' AND ended_at <= ${now}`,
  ];
}

/** Inserts history without pushes and without `deduplicateUntil`, so a developer's own reports still alert. */
export const seedInbox: DemoStep = async ({ server: { app }, now, isFirstRun }) => {
  if (!isFirstRun) return;
  await app.get(Jobs).perform('poll-rare-feed');
  for (const [{ id }, home] of HOMES)
    await app.get(UsersService).update(id, { ...home, notifyRareNearby: true });

  const database = app.get(Database);
  for (const { id: userId } of [sanne, joris, noor]) {
    for (const query of buildEntryQueries(userId, now)) {
      const notifications = (await database.rows<DemoEntry>(query)).map((entry) => ({
        ...entry,
        userId,
        pushState: 'skipped' as const,
        readAt: now.getTime() - entry.createdAt.getTime() > DAY_MS ? now : null,
      }));
      await database.insertIfAbsent(NotificationEntity, notifications);
    }
  }
};
