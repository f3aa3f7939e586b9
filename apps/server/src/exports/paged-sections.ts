/** Readers for unbounded tables. Each page is a separate query, so a slow download holds no connection. */
import type { Sighting } from '@kievit/domain';
import { placeNameOf, type NamedSpot } from '../access/precision.ts';
import { empty, sql, type Queries, type Sql } from '../database/database.ts';
import { selectTimeline } from '../sightings/timeline.query.ts';

const SIGHTING_PAGE_SIZE = 1000;

/** The columns that the CSV export uses. The JSON export includes every selected column. */
interface ExportedSighting extends Pick<
  Sighting,
  'id' | 'lat' | 'lng' | 'count' | 'placeName' | 'note' | 'visibility'
> {
  observedAt: Date;
  isPositionEstimated: boolean;
  sciName: string;
  nameNl: string;
  nameEn: string;
}

const buildSightingPageQuery = (userId: string, keysetCondition: Sql) => sql`
  SELECT s.id, s.species_id AS "speciesId", sp.sci_name AS "sciName", sp.name_nl AS "nameNl",
    sp.name_en AS "nameEn", s.observed_at AS "observedAt", s.lat, s.lng, s.cell, s.place_name AS "placeName",
    s.count, s.note, s.photo_id AS "photoId", s.visibility, s.source, s.import_batch_id AS "importBatchId",
    s.created_at AS "createdAt", s.updated_at AS "updatedAt", s.hidden_at AS "hiddenAt",
    s.is_position_estimated AS "isPositionEstimated"
  FROM (
    SELECT * FROM (${selectTimeline(userId)}) s ${keysetCondition}
    ORDER BY s.observed_at, s.id LIMIT ${SIGHTING_PAGE_SIZE}) s
  JOIN species sp ON sp.id = s.species_id
  ORDER BY s.observed_at, s.id`;

/** Yields the user's own sightings, oldest first. */
export async function* readSightingPages(
  queries: Queries,
  userId: string,
): AsyncGenerator<ExportedSighting[]> {
  let keysetCondition = empty;
  for (;;) {
    const rows = await queries.rows<ExportedSighting & NamedSpot>(
      buildSightingPageQuery(userId, keysetCondition),
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows.map(({ cell, ...row }) => ({
      ...row,
      placeName: placeNameOf({ cell, placeName: row.placeName }),
    }));
    keysetCondition = sql`WHERE (s.observed_at, s.id) > (${lastRow.observedAt}::timestamptz, ${lastRow.id}::uuid)`;
  }
}

/** Yields the rows that were not imported, one page per batch. */
export async function* readImportRowPages(queries: Queries, userId: string): AsyncGenerator<object[]> {
  const batches = await queries.rows<{ id: string }>(
    sql`SELECT id FROM import_batch WHERE user_id = ${userId} ORDER BY created_at`,
  );
  for (const { id } of batches) {
    yield await queries.rows<object>(sql`
      SELECT batch_id AS "importBatchId", row_number AS "rowNumber", source_name AS "sourceName",
        common_name AS "commonName", reason, invalid_value AS "invalidValue", payload
      FROM import_row WHERE batch_id = ${id} ORDER BY row_index`);
  }
}
