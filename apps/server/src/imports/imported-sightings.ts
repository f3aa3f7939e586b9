import { TIME_ZONE } from '@kievit/domain';
import {
  listMatchWindows,
  type ImportRow,
  type Occurrence,
  type StoredOccurrence,
} from '@kievit/domain/imports';
import { storedPosition } from '../access/precision.ts';
import { sql, type Sql, type Transaction } from '../database/database.ts';
import { searchTextOf } from '../sightings/sighting.entity.ts';
import type { ImportBatchEntity } from './import-batch.entity.ts';
import { updateOrigins } from './import-origins.ts';

/** The values that a row whose species is in the catalogue writes to a sighting. */
export type MatchedRow = Occurrence & Pick<ImportRow, 'count' | 'visibility' | 'placeName' | 'note'>;

export type IdentifiedDetails = MatchedRow & StoredOccurrence & { id: string };
export type StoredSighting = IdentifiedDetails & { isEdited: boolean };

/** Bounds the size of one statement and the time for which building it blocks the event loop. */
export const INSERT_CHUNK_SIZE = 10_000;

export function* splitIntoChunks<Item>(items: Item[]): Generator<Item[]> {
  for (let offset = 0; offset < items.length; offset += INSERT_CHUNK_SIZE) {
    yield items.slice(offset, offset + INSERT_CHUNK_SIZE);
  }
}

export const createMatchedRow = (row: ImportRow, speciesId: string): MatchedRow => ({
  observedAtMs: Date.parse(row.observedAt),
  ...row,
  speciesId,
  visibility: row.visibility === 'private' ? 'private' : 'friends',
});

const CANDIDATE_COLUMNS = sql`s.id, s.species_id AS "speciesId",
  round(date_part('epoch', s.observed_at) * 1000) AS "observedAtMs", s.lat, s.lng,
  s.is_position_estimated AS "isPositionEstimated", s.count, s.visibility, s.place_name AS "placeName", s.note`;

/**
 * Returns the sightings in the windows of `rows`, and all that have an origin. With one index probe per window, the
 * cost depends on the size of the import and the number of edits, and not on the size of the account.
 */
export function findDuplicateCandidates(tx: Transaction, userId: string, rows: MatchedRow[]) {
  // OFFSET 0 stops the planner from flattening the subquery into a join on species alone, which is quadratic.
  return tx.rows<StoredSighting>(sql`
    SELECT ${CANDIDATE_COLUMNS}, s.updated_at > s.created_at AS "isEdited", NULL AS origin
    FROM json_to_recordset(${JSON.stringify(listMatchWindows(rows))}::json)
      AS w("speciesId" text, "startMs" float8, "endMs" float8)
    CROSS JOIN LATERAL (
      SELECT * FROM sighting
      WHERE user_id = ${userId} AND species_id = w."speciesId"
        AND observed_at >= to_timestamp(w."startMs" / 1000) AND observed_at < to_timestamp(w."endMs" / 1000)
      OFFSET 0) s
    WHERE s.id NOT IN (SELECT sighting_id FROM import_origin WHERE user_id = ${userId})
    UNION ALL
    SELECT ${CANDIDATE_COLUMNS}, true, origin.occurrence
    FROM import_origin origin JOIN sighting s ON s.id = origin.sighting_id
    WHERE origin.user_id = ${userId}`);
}

async function findNewSpeciesIds(tx: Transaction, userId: string, rows: MatchedRow[]): Promise<string[]> {
  const speciesIds = [...new Set(rows.map(({ speciesId }) => speciesId))];
  const newSpecies = await tx.rows<{ id: string }>(sql`
    SELECT sp.id FROM species sp
    WHERE sp.id = ANY (${speciesIds}::text[])
      AND NOT EXISTS (SELECT FROM sighting WHERE user_id = ${userId} AND species_id = sp.id OFFSET 0)
    ORDER BY sp.rarity DESC, sp.taxon_order`);
  return newSpecies.map(({ id }) => id);
}

function compareBySpecies(a: MatchedRow, b: MatchedRow): number {
  if (a.speciesId === b.speciesId) return 0;
  return a.speciesId < b.speciesId ? -1 : 1;
}

const DETAIL_COLUMNS = sql`observed_at, count, visibility, place_name, note, search_text,
  lat, lng, cell, cell_lat, cell_lng, is_position_estimated`;

/** Selects `DETAIL_COLUMNS`. Passes one array per column, since a statement takes at most 65,535 parameters. */
function selectDetails(rows: MatchedRow[]): Sql {
  const texts = rows.map(({ placeName, note }) => ({ placeName: placeName ?? null, note: note ?? '' }));
  const positions = rows.map(({ lat, lng }) =>
    lat === null || lng === null ? null : storedPosition({ lat, lng }),
  );
  return sql`
    SELECT *, to_timestamp(observed_at_ms / 1000) AS observed_at, nullif(place_text, '') AS place_name
    FROM unnest(
      ${rows.map(({ speciesId }) => speciesId)}::text[],
      ${rows.map(({ observedAtMs }) => observedAtMs)}::float8[],
      ${rows.map(({ count }) => count)}::smallint[],
      ${rows.map(({ visibility }) => visibility)}::text[],
      ${texts.map(({ placeName }) => placeName)}::text[],
      ${texts.map(({ note }) => note)}::text[],
      ${texts.map(searchTextOf)}::text[],
      ${positions.map((position) => position?.lat)}::float8[],
      ${positions.map((position) => position?.lng)}::float8[],
      ${positions.map((position) => position?.cell)}::integer[],
      ${positions.map((position) => position?.cellLat)}::float8[],
      ${positions.map((position) => position?.cellLng)}::float8[],
      ${rows.map(({ isPositionEstimated = false }) => isPositionEstimated)}::boolean[]
    ) WITH ORDINALITY AS r(species_id, observed_at_ms, count, visibility, place_text, note, search_text,
      lat, lng, cell, cell_lat, cell_lng, is_position_estimated, ordinal)`;
}

/** Inserts `rows` as sightings of `batch`, with `now` as their `createdAt`. Returns the ids of the new species. */
export async function insertSightings(
  tx: Transaction,
  batch: ImportBatchEntity,
  rows: MatchedRow[],
  now: Date,
): Promise<string[]> {
  const newSpeciesIds = await findNewSpeciesIds(tx, batch.userId, rows);
  // Statement triggers on sighting rescan each species in a chunk. Sorting puts a species in few chunks.
  for (const chunk of splitIntoChunks(rows.toSorted(compareBySpecies))) {
    await tx.rows(sql`
      INSERT INTO sighting (id, user_id, import_batch_id, source, created_at, updated_at, species_id, ${DETAIL_COLUMNS})
      SELECT gen_random_uuid(), ${batch.userId}, ${batch.id}, 'import', ${now}, ${now}, species_id, ${DETAIL_COLUMNS}
      FROM (${selectDetails(chunk)}) details`);
  }
  return newSpeciesIds;
}

/** Leaves `updated_at` unchanged, so that it remains the time of the user's last edit. */
export async function overwriteSightings(tx: Transaction, sightings: IdentifiedDetails[]): Promise<void> {
  for (const chunk of splitIntoChunks(sightings)) {
    // In the subquery, the unqualified column names resolve to the new values.
    await tx.rows(sql`
      UPDATE sighting SET (${DETAIL_COLUMNS}) = (SELECT ${DETAIL_COLUMNS} FROM (SELECT details.*) new_values)
      FROM (${selectDetails(chunk)}) details
      WHERE sighting.id = (${chunk.map(({ id }) => id)}::uuid[])[details.ordinal]`);
    await updateOrigins(tx, chunk);
  }
}

/** Deletes the sightings of a batch. Returns the ids of photos that were attached to them after the import. */
export async function deleteBatchSightings(tx: Transaction, batchId: string): Promise<string[]> {
  const photos = await tx.rows<{ id: string }>(sql`
    WITH deleted AS (DELETE FROM sighting WHERE import_batch_id = ${batchId} RETURNING photo_id)
    SELECT DISTINCT photo_id AS id FROM deleted WHERE photo_id IS NOT NULL`);
  return photos.map(({ id }) => id);
}

/** Deletes those of `ids` that have another sighting of their species on their day, and nothing that a user added. */
export function deleteRedundantSightings(tx: Transaction, ids: string[]) {
  return tx.rows<{ id: string; batchId: string }>(sql`
    DELETE FROM sighting s
    WHERE id = ANY (${ids}::uuid[]) AND updated_at = created_at AND note = ''
      AND NOT EXISTS (SELECT FROM sighting_like WHERE sighting_id = s.id)
      AND NOT EXISTS (SELECT FROM comment WHERE sighting_id = s.id)
      AND EXISTS (
        SELECT FROM sighting other
        WHERE other.user_id = s.user_id AND other.species_id = s.species_id AND other.id <> s.id
          AND date_trunc('day', other.observed_at, ${TIME_ZONE}) = date_trunc('day', s.observed_at, ${TIME_ZONE})
        OFFSET 0)
    RETURNING id, import_batch_id AS "batchId"`);
}
