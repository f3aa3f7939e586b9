import { SqlMigration } from './sql-migration.ts';

export class Imports1799300000008 extends SqlMigration {
  readonly sql = `
    CREATE TABLE import_batch (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      source_kind text NOT NULL CHECK (source_kind IN ('recordingSiteA', 'recordingSiteB', 'idApp')),
      file_name text NOT NULL,
      rows_total integer NOT NULL,
      imported integer NOT NULL,
      duplicates integer NOT NULL,
      failed integer NOT NULL,
      new_species_ids text[] NOT NULL,
      created_at timestamptz(3) NOT NULL,
      undone_at timestamptz(3),
      CHECK (rows_total = imported + duplicates + failed)
    );
    CREATE INDEX import_batch_by_user ON import_batch (user_id, created_at, id);

    -- The rows counted in import_batch.failed. payload holds the request row that a later mapping imports.
    CREATE TABLE import_row (
      batch_id uuid REFERENCES import_batch ON DELETE CASCADE,
      row_index integer,
      row_number integer NOT NULL,
      source_name text NOT NULL,
      common_name text NOT NULL,
      reason text NOT NULL,
      invalid_value text NOT NULL,
      payload jsonb CHECK ((payload IS NOT NULL) = (reason = 'unknownSpecies')),
      PRIMARY KEY (batch_id, row_index)
    );

    ALTER TABLE sighting ADD FOREIGN KEY (import_batch_id) REFERENCES import_batch ON DELETE CASCADE;
    CREATE INDEX sighting_by_import_batch ON sighting (import_batch_id) WHERE import_batch_id IS NOT NULL;
  `;
}
