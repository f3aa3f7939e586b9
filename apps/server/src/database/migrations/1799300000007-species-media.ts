import { SqlMigration } from './sql-migration.ts';

/** Content editors write to `species_media` directly, so the constraints are their input validation. */
export class SpeciesMedia1799300000007 extends SqlMigration {
  readonly sql = `
    CREATE TABLE species_media (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      species_id text COLLATE "C" NOT NULL REFERENCES species ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('illustration', 'photo', 'sound')),
      file text NOT NULL CHECK (file ~ '^[A-Za-z0-9_-]+/[A-Za-z0-9_-]+[.][a-z0-9]+$'),
      sort_order integer NOT NULL DEFAULT 0,
      caption_nl text NOT NULL DEFAULT '',
      caption_en text NOT NULL DEFAULT '',
      author text NOT NULL CHECK (author <> ''),
      licence text NOT NULL CHECK (licence <> ''),
      non_commercial boolean NOT NULL,
      source_url text CHECK (source_url ~* '^https?://'),
      edited boolean NOT NULL DEFAULT false,
      note text NOT NULL DEFAULT '',
      UNIQUE (species_id, file),
      CONSTRAINT file_extension_matches_kind CHECK (
        file ~ CASE kind WHEN 'sound' THEN '[.](mp3|m4a|aac|wav|flac)$' ELSE '[.](webp|jpe?g|png)$' END),
      CONSTRAINT nc_licence_is_non_commercial CHECK (non_commercial OR licence NOT LIKE '%-NC%')
    );
    CREATE TRIGGER renew_catalogue_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON species_media
      FOR EACH STATEMENT EXECUTE FUNCTION renew_catalogue_version();

    -- Every key that was ever seeded, so that a row that an editor deleted is not inserted again.
    CREATE TABLE seeded_key (
      table_name text,
      key text,
      PRIMARY KEY (table_name, key)
    );
  `;
}
