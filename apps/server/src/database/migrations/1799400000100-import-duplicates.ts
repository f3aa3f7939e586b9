import { SqlMigration } from './sql-migration.ts';

export class ImportDuplicates1799400000100 extends SqlMigration {
  readonly sql = `
    -- PostgreSQL refuses a column with a default while a function uses the row type. The function is unchanged.
    DROP FUNCTION is_counted_in_cup;
    ALTER TABLE sighting ADD COLUMN is_position_estimated boolean NOT NULL DEFAULT false;
    CREATE FUNCTION is_counted_in_cup(s sighting, c cup) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN s.observed_at >= c.starts_at AND s.observed_at < c.ends_at
        AND (s.source = 'app' OR s.created_at >= c.starts_at)
        AND s.created_at < c.ends_at;

    -- Merlin's list has no coordinates, times or notes, so the positions of its unedited rows are estimates.
    UPDATE sighting SET is_position_estimated = true
    WHERE import_batch_id = ANY (ARRAY(SELECT id FROM import_batch WHERE source_kind = 'idApp'))
      AND lat IS NOT NULL AND note = '' AND updated_at = created_at
      AND (observed_at AT TIME ZONE 'Europe/Amsterdam')::time = '12:00';

    -- The rows counted in import_batch.duplicates, for as long as an undo can remove the sighting they matched.
    CREATE TABLE import_duplicate (
      id bigint GENERATED ALWAYS AS IDENTITY,
      batch_id uuid REFERENCES import_batch ON DELETE CASCADE,
      -- NULL only during an undo, for a row that is about to be matched again.
      sighting_id uuid REFERENCES sighting ON DELETE CASCADE,
      payload jsonb NOT NULL,
      -- The values of the sighting before this row refined it.
      previous_details jsonb,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (batch_id, id)
    );
    CREATE INDEX import_duplicate_by_sighting ON import_duplicate (sighting_id);
  `;
}
