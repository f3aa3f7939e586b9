import { listMatchWindows, removeDuplicates, type ImportRow, type Occurrence } from '@kievit/domain/imports';
import { storedPosition } from '../access/precision.ts';
import { sql, type Transaction } from '../database/database.ts';
import { searchTextOf } from '../sightings/sighting.entity.ts';
import type { ImportBatchEntity } from './import-batch.entity.ts';

/** A row whose species is in the catalogue. */
export type MatchedRow = ImportRow & Occurrence;

/** Bounds the size of one statement and the time for which building it blocks the event loop. */
export const INSERT_CHUNK_SIZE = 10_000;

export const createMatchedRow = (row: ImportRow, speciesId: string): MatchedRow => ({
  observedAtMs: Date.parse(row.observedAt),
  ...row,
  speciesId,
});

/** One index probe per window, so the cost depends on the size of the import and not of the account. */
function findDuplicateCandidates(tx: Transaction, userId: string, rows: MatchedRow[]): Promise<Occurrence[]> {
  // OFFSET 0 stops the planner from flattening the subquery into a join on species alone, which is quadratic.
  return tx.rows<Occurrence>(sql`
    SELECT w."speciesId", round(date_part('epoch', s.observed_at) * 1000) AS "observedAtMs", s.lat, s.lng
    FROM json_to_recordset(${JSON.stringify(listMatchWindows(rows))}::json)
      AS w("speciesId" text, "startMs" float8, "endMs" float8)
    CROSS JOIN LATERAL (
      SELECT observed_at, lat, lng FROM sighting
      WHERE user_id = ${userId} AND species_id = w."speciesId"
        AND observed_at >= to_timestamp(w."startMs" / 1000) AND observed_at < to_timestamp(w."endMs" / 1000)
      OFFSET 0) s`);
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

/** Passes one array per column, since a statement takes at most 65,535 parameters. */
async function insertChunk(tx: Transaction, batch: ImportBatchEntity, rows: MatchedRow[], now: Date) {
  const texts = rows.map(({ placeName, note }) => ({ placeName: placeName ?? null, note: note ?? '' }));
  const positions = rows.map(({ lat, lng }) =>
    lat === null || lng === null ? null : storedPosition({ lat, lng }),
  );
  await tx.rows(sql`
    INSERT INTO sighting (id, user_id, import_batch_id, source, created_at, updated_at, species_id, observed_at,
      count, visibility, place_name, note, search_text, lat, lng, cell, cell_lat, cell_lng)
    SELECT gen_random_uuid(), ${batch.userId}, ${batch.id}, 'import', ${now}, ${now}, species_id,
      to_timestamp(observed_at_ms / 1000),
      count, visibility, nullif(place_name, ''), note, search_text, lat, lng, cell, cell_lat, cell_lng
    FROM unnest(
      ${rows.map(({ speciesId }) => speciesId)}::text[],
      ${rows.map(({ observedAtMs }) => observedAtMs)}::float8[],
      ${rows.map(({ count }) => count)}::smallint[],
      ${rows.map(({ visibility }) => (visibility === 'private' ? 'private' : 'friends'))}::text[],
      ${texts.map(({ placeName }) => placeName)}::text[],
      ${texts.map(({ note }) => note)}::text[],
      ${texts.map(searchTextOf)}::text[],
      ${positions.map((position) => position?.lat)}::float8[],
      ${positions.map((position) => position?.lng)}::float8[],
      ${positions.map((position) => position?.cell)}::integer[],
      ${positions.map((position) => position?.cellLat)}::float8[],
      ${positions.map((position) => position?.cellLng)}::float8[]
    ) AS r(species_id, observed_at_ms, count, visibility, place_name, note, search_text,
      lat, lng, cell, cell_lat, cell_lng)`);
}

/** Inserts the rows that are not duplicates as sightings of `batch`, with `now` as their `createdAt`. */
export async function insertUniqueSightings(
  tx: Transaction,
  batch: ImportBatchEntity,
  rows: MatchedRow[],
  now: Date,
): Promise<{ insertedCount: number; newSpeciesIds: string[] }> {
  const uniqueRows = removeDuplicates(rows, await findDuplicateCandidates(tx, batch.userId, rows));
  const newSpeciesIds = await findNewSpeciesIds(tx, batch.userId, uniqueRows);
  // Statement triggers on sighting rescan each species in a chunk. Sorting puts a species in few chunks.
  uniqueRows.sort(compareBySpecies);
  for (let offset = 0; offset < uniqueRows.length; offset += INSERT_CHUNK_SIZE) {
    await insertChunk(tx, batch, uniqueRows.slice(offset, offset + INSERT_CHUNK_SIZE), now);
  }
  return { insertedCount: uniqueRows.length, newSpeciesIds };
}

/** Deletes the sightings of a batch. Returns the ids of photos that were attached to them after the import. */
export async function deleteBatchSightings(tx: Transaction, batchId: string): Promise<string[]> {
  const photos = await tx.rows<{ id: string }>(sql`
    WITH deleted AS (DELETE FROM sighting WHERE import_batch_id = ${batchId} RETURNING photo_id)
    SELECT DISTINCT photo_id AS id FROM deleted WHERE photo_id IS NOT NULL`);
  return photos.map(({ id }) => id);
}
