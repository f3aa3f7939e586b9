/** What the account archive contains. Every query lists its columns, so a new column is never leaked by default. */
import { maySeePerson } from '../access/visibility.ts';
import { sql, type Queries, type Sql } from '../database/database.ts';
import { isNotificationVisible } from '../notifications/notification-visibility.ts';
import { personJson } from '../users/user.view.ts';
import { readImportRowPages, readSightingPages } from './paged-sections.ts';

/** One JSON array in the archive. */
interface ExportSection {
  fileName: string;
  /** The tables whose data about the user this section covers. */
  tables: string[];
  readPages: (queries: Queries, userId: string) => AsyncIterable<object[]>;
}

const createSinglePageReader = (buildQuery: (userId: string) => Sql): ExportSection['readPages'] =>
  async function* (queries, userId) {
    yield await queries.rows<object>(buildQuery(userId));
  };

export const EXPORT_SECTIONS: ExportSection[] = [
  { fileName: 'sightings.json', tables: ['sighting'], readPages: readSightingPages },
  {
    fileName: 'deleted-sightings.json',
    tables: ['deleted_sighting'],
    readPages: createSinglePageReader(
      (userId) => sql`SELECT id FROM deleted_sighting WHERE user_id = ${userId}`,
    ),
  },
  {
    fileName: 'photos.json',
    tables: ['photo'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT id, width, height, uploaded_at AS "uploadedAt" FROM photo WHERE user_id = ${userId}
        ORDER BY uploaded_at`,
    ),
  },
  {
    fileName: 'wish-birds.json',
    tables: ['wish_bird'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT species_id AS "speciesId", added_at AS "addedAt" FROM wish_bird WHERE user_id = ${userId}
        ORDER BY added_at`,
    ),
  },
  {
    fileName: 'friendships.json',
    tables: ['friendship'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT f.id, f.requester_id AS "requesterId", f.addressee_id AS "addresseeId", f.status,
          f.updated_at AS "updatedAt",
          CASE WHEN ${maySeePerson(userId, sql`other.id`)} THEN ${personJson('other')} END AS person
        FROM friendship f
        JOIN app_user other ON other.id IN (f.requester_id, f.addressee_id) AND other.id <> ${userId}
        WHERE f.requester_id = ${userId} OR f.addressee_id = ${userId} ORDER BY f.updated_at`,
    ),
  },
  {
    fileName: 'friend-preferences.json',
    tables: ['friend_preference'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT friend_id AS "friendId", muted, highlights FROM friend_preference WHERE user_id = ${userId}`,
    ),
  },
  {
    fileName: 'blocks.json',
    tables: ['block'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT blocked_id AS "blockedId", created_at AS "createdAt" FROM block WHERE blocker_id = ${userId}
        ORDER BY created_at`,
    ),
  },
  {
    fileName: 'likes.json',
    tables: ['sighting_like'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT sighting_id AS "sightingId", created_at AS "createdAt" FROM sighting_like
        WHERE user_id = ${userId} ORDER BY created_at`,
    ),
  },
  {
    fileName: 'comments.json',
    tables: ['comment'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT id, sighting_id AS "sightingId", text, created_at AS "createdAt", hidden_at AS "hiddenAt"
        FROM comment WHERE user_id = ${userId} ORDER BY created_at`,
    ),
  },
  {
    // Reports about the user would identify their reporters, and target_text is another user's content.
    fileName: 'reports.json',
    tables: ['report'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT id, target_kind AS "targetKind", target_id AS "targetId", reason, details,
          created_at AS "createdAt", resolved_at AS "resolvedAt"
        FROM report WHERE reporter_id = ${userId} ORDER BY created_at`,
    ),
  },
  {
    fileName: 'cups.json',
    tables: ['cup', 'cup_member', 'cup_species'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT c.id, c.name, c.type, c.start_date::text AS "startDate", c.end_date::text AS "endDate",
          c.owner_id IS NOT DISTINCT FROM m.user_id AS "isOwner", m.status AS "memberStatus",
          m.joined_at AS "joinedAt", m.score,
          (SELECT coalesce(json_object_agg(species_id, points), '{}') FROM cup_species
            WHERE cup_id = m.cup_id AND user_id = m.user_id) AS "pointsBySpecies"
        FROM cup_member m JOIN cup c ON c.id = m.cup_id WHERE m.user_id = ${userId} ORDER BY c.start_date`,
    ),
  },
  {
    // As in the inbox, the subject is withheld once the user may no longer see it.
    fileName: 'notifications.json',
    tables: ['notification'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT n.id, n.kind, n.created_at AS "createdAt", n.sent_at AS "sentAt", n.read_at AS "readAt",
          CASE WHEN ${isNotificationVisible(userId, 'n')} THEN json_strip_nulls(json_build_object(
            'speciesId', n.species_id, 'actorId', n.actor_id, 'sightingId', n.sighting_id, 'cupId', n.cup_id,
            'commentId', n.comment_id, 'radarItemId', n.radar_item_id, 'friendshipId', n.friendship_id))
          END AS subject
        FROM notification n WHERE n.user_id = ${userId} ORDER BY n.created_at`,
    ),
  },
  {
    fileName: 'imports.json',
    tables: ['import_batch'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT id, source_kind AS "sourceKind", file_name AS "fileName", rows_total AS "rowsTotal", imported,
          duplicates, failed, new_species_ids AS "newSpeciesIds", created_at AS "createdAt", undone_at AS "undoneAt"
        FROM import_batch WHERE user_id = ${userId} ORDER BY created_at`,
    ),
  },
  { fileName: 'import-rows.json', tables: ['import_row'], readPages: readImportRowPages },
  {
    fileName: 'import-origins.json',
    tables: ['import_origin'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT sighting_id AS "sightingId", occurrence FROM import_origin
        WHERE user_id = ${userId} ORDER BY sighting_id`,
    ),
  },
  {
    fileName: 'passkeys.json',
    tables: ['passkey'],
    readPages: createSinglePageReader(
      (userId) => sql`
        SELECT id, aaguid, created_at AS "createdAt", last_used_at AS "lastUsedAt" FROM passkey
        WHERE user_id = ${userId} ORDER BY created_at`,
    ),
  },
  {
    fileName: 'sessions.json',
    tables: ['session'],
    readPages: createSinglePageReader(
      (userId) =>
        sql`SELECT created_at AS "createdAt" FROM session WHERE user_id = ${userId} ORDER BY created_at`,
    ),
  },
];

/** Tables that refer to a user but are deliberately not exported, each with the reason. */
export const EXCLUDED_TABLES = {
  radar_item: 'A cache of public sightings, derived from sighting',
  feed_highlight: 'An index of feed sightings, derived from sighting',
  logbook_total: 'Counts per month and year, derived from sighting',
  import_duplicate: 'Import rows that repeat an exported sighting, retained only for the undo period',
  external_report: 'Describes only radar items from the external feed, which have no user',
  passkey_challenge: 'A single-use authentication nonce',
};
