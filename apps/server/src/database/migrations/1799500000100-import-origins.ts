import { SqlMigration } from './sql-migration.ts';

export class ImportOrigins1799500000100 extends SqlMigration {
  readonly sql = `
    -- The species, time and position that an edited sighting has in its source file.
    CREATE TABLE import_origin (
      sighting_id uuid PRIMARY KEY REFERENCES sighting ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      occurrence jsonb NOT NULL
    );
    CREATE INDEX import_origin_by_user ON import_origin (user_id);

    -- A Merlin row is at noon and has no exact position, so it is recognisable while either is unedited.
    INSERT INTO import_origin
    SELECT id, user_id, jsonb_build_object('speciesId', species_id, 'lat', NULL, 'lng', NULL,
      'observedAtMs', date_part('epoch', noon) * 1000)
    FROM sighting, timezone('Europe/Amsterdam', timezone('Europe/Amsterdam', observed_at)::date + time '12:00') noon
    WHERE import_batch_id = ANY (ARRAY(SELECT id FROM import_batch WHERE source_kind = 'idApp'))
      AND updated_at > created_at AND (observed_at = noon OR lat IS NULL OR is_position_estimated);
  `;
}
