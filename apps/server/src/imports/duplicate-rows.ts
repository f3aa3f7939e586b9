/** Duplicates are retained with the sighting that they matched, so that an undo loses no row of another batch. */
import type { Match } from '@kievit/domain/imports';
import { sql, type Queries, type Transaction } from '../database/database.ts';
import {
  INSERT_CHUNK_SIZE,
  overwriteSightings,
  splitIntoChunks,
  type IdentifiedDetails,
  type MatchedRow,
  type StoredSighting,
} from './imported-sightings.ts';
import { refineSighting } from './refine-sighting.ts';

type Matches = Record<'duplicates' | 'refinements', Match<MatchedRow, StoredSighting>[]>;

/** Retains the rows of `matches`, and applies the refinements to their sightings. */
export async function storeDuplicates(
  tx: Transaction,
  batchId: string,
  { duplicates, refinements }: Matches,
  now: Date,
): Promise<void> {
  const records = [
    ...duplicates.map(({ row, sighting }) => ({ sightingId: sighting.id, payload: row })),
    ...refinements.map(({ row, sighting }) => ({
      sightingId: sighting.id,
      payload: row,
      previous: sighting,
    })),
  ];
  for (const chunk of splitIntoChunks(records)) {
    await tx.rows(sql`
      INSERT INTO import_duplicate (batch_id, created_at, sighting_id, payload, previous_details)
      SELECT ${batchId}, ${now}, r.*
      FROM jsonb_to_recordset(${JSON.stringify(chunk)}::jsonb) AS r("sightingId" uuid, payload jsonb, previous jsonb)`);
  }
  await overwriteSightings(
    tx,
    refinements.map(({ row, sighting }) => refineSighting(sighting, row)),
  );
}

/** Reverts the batch's refinements, except of sightings edited since. Returns the reverted sightings. */
export async function revertDuplicates(tx: Transaction, batchId: string): Promise<IdentifiedDetails[]> {
  const rows = await tx.rows<{ details: IdentifiedDetails }>(sql`
    WITH deleted AS (
      DELETE FROM import_duplicate WHERE batch_id = ${batchId} RETURNING sighting_id, previous_details, created_at)
    SELECT previous_details AS details FROM deleted
    WHERE previous_details IS NOT NULL
      AND (SELECT s.updated_at <= deleted.created_at FROM sighting s WHERE s.id = deleted.sighting_id)`);
  const previousDetails = rows.map(({ details }) => details);
  await overwriteSightings(tx, previousDetails);
  return previousDetails;
}

/** Detaches the duplicates of the batch's sightings and of `revertedIds`. Returns the ids of their batches. */
export async function detachDuplicates(
  tx: Transaction,
  batchId: string,
  revertedIds: string[],
): Promise<string[]> {
  const batches = await tx.rows<{ id: string }>(sql`
    WITH detached AS (
      UPDATE import_duplicate SET sighting_id = NULL
      WHERE sighting_id IN (
        SELECT id FROM sighting WHERE import_batch_id = ${batchId} UNION ALL SELECT unnest(${revertedIds}::uuid[]))
      RETURNING batch_id)
    SELECT DISTINCT batch_id AS id FROM detached`);
  return batches.map(({ id }) => id);
}

/** Removes the detached duplicates of a batch, and yields them in chunks for a new match. */
export async function* drainDetachedRows(tx: Transaction, batchId: string): AsyncGenerator<MatchedRow[]> {
  for (;;) {
    const rows = await tx.rows<{ payload: MatchedRow }>(sql`
      WITH deleted AS (
        DELETE FROM import_duplicate WHERE batch_id = ${batchId} AND sighting_id IS NULL AND id <= (SELECT max(id) FROM (
          SELECT id FROM import_duplicate WHERE batch_id = ${batchId} AND sighting_id IS NULL
          ORDER BY id LIMIT ${INSERT_CHUNK_SIZE}) chunk)
        RETURNING id, payload)
      SELECT payload FROM deleted ORDER BY id`);
    if (rows.length === 0) return;
    yield rows.map(({ payload }) => payload);
  }
}

export async function deleteDuplicatesBefore(queries: Queries, cutoff: Date): Promise<void> {
  await queries.rows(sql`DELETE FROM import_duplicate WHERE created_at < ${cutoff}`);
}
