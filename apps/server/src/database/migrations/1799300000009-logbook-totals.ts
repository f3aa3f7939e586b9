import { SqlMigration } from './sql-migration.ts';

/**
 * Sighting and species counts per user, so that statistics, profiles and the friends ranking read no
 * sightings. A total has the columns that `maySeeSighting` reads, so the same rule filters it. Its species are
 * a bit set, because the distinct counts of two totals cannot be added.
 */
export class LogbookTotals1799300000009 extends SqlMigration {
  readonly sql = `
    CREATE TABLE species_bit (
      species_id text COLLATE "C" PRIMARY KEY REFERENCES species ON DELETE CASCADE ON UPDATE CASCADE,
      bit_index integer NOT NULL UNIQUE,
      mask bit(1024) NOT NULL GENERATED ALWAYS AS (set_bit(0::bit(1024), bit_index, 1)) STORED
    );
    INSERT INTO species_bit SELECT id, row_number() OVER () - 1 FROM species;

    CREATE FUNCTION assign_species_bit() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO species_bit SELECT NEW.id, coalesce(max(bit_index) + 1, 0) FROM species_bit;
        RETURN NULL;
      END $$;
    CREATE TRIGGER assign_species_bit AFTER INSERT ON species FOR EACH ROW EXECUTE FUNCTION assign_species_bit();

    -- The Amsterdam year and month that contain observed_at.
    CREATE FUNCTION list_periods(observed_at timestamptz) RETURNS TABLE (period text, start_date date)
      LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
        SELECT unit, date_trunc(unit, observed_at AT TIME ZONE 'Europe/Amsterdam')::date
        FROM (VALUES ('year'), ('month')) units (unit) $$;

    -- Triggers keep the table logbook_total equal to this view.
    CREATE VIEW computed_logbook_total AS
      SELECT user_id, period, start_date, visibility, hidden_at,
        count(*)::integer AS sighting_count, bit_or(mask) AS species_bits
      FROM sighting JOIN species_bit USING (species_id) CROSS JOIN list_periods(observed_at)
      GROUP BY user_id, period, start_date, visibility, hidden_at;

    CREATE TABLE logbook_total (
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      period text NOT NULL,
      start_date date NOT NULL,
      visibility text NOT NULL,
      hidden_at timestamptz(3),
      sighting_count integer NOT NULL,
      species_bits bit(1024) NOT NULL
    );
    CREATE UNIQUE INDEX logbook_total_key ON logbook_total (user_id, period, start_date, visibility, hidden_at)
      NULLS NOT DISTINCT;
    INSERT INTO logbook_total SELECT * FROM computed_logbook_total;

    CREATE FUNCTION add_to_logbook_totals() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO logbook_total AS total
        SELECT user_id, period, start_date, visibility, hidden_at, count(*), bit_or(mask)
        FROM changed JOIN species_bit USING (species_id) CROSS JOIN list_periods(observed_at)
        GROUP BY user_id, period, start_date, visibility, hidden_at
        -- Deleting an account updates its sightings (photo_id) after the user row is gone.
        HAVING (SELECT true FROM app_user WHERE app_user.id = user_id)
        ON CONFLICT (user_id, period, start_date, visibility, hidden_at) DO UPDATE SET
          sighting_count = total.sighting_count + excluded.sighting_count,
          species_bits = total.species_bits | excluded.species_bits;
        RETURN NULL;
      END $$;

    -- Relies on the per-user lock of refresh_feed_highlights, whose triggers fire earlier (in name order).
    CREATE FUNCTION subtract_from_logbook_totals() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        removed record;
      BEGIN
        FOR removed IN
          SELECT user_id, period, start_date, visibility, hidden_at, sum(sighting_count) AS sighting_count,
            bit_or(mask) FILTER (WHERE NOT EXISTS (
              SELECT FROM sighting s
              WHERE s.user_id = per_species.user_id AND s.species_id = per_species.species_id
                AND s.observed_at >= start_date::timestamp AT TIME ZONE 'Europe/Amsterdam'
                AND s.observed_at < (start_date + ('1 ' || period)::interval) AT TIME ZONE 'Europe/Amsterdam'
                AND s.visibility = per_species.visibility
                AND s.hidden_at IS NOT DISTINCT FROM per_species.hidden_at)) AS species_bits
          FROM (
            SELECT user_id, period, start_date, visibility, hidden_at, species_id, count(*) AS sighting_count
            FROM changed CROSS JOIN list_periods(observed_at)
            GROUP BY user_id, period, start_date, visibility, hidden_at, species_id) per_species
          JOIN species_bit USING (species_id)
          GROUP BY user_id, period, start_date, visibility, hidden_at
        LOOP
          MERGE INTO logbook_total total USING (SELECT) single_row
            ON total.user_id = removed.user_id AND total.period = removed.period
              AND total.start_date = removed.start_date AND total.visibility = removed.visibility
              AND total.hidden_at IS NOT DISTINCT FROM removed.hidden_at
          WHEN MATCHED AND total.sighting_count = removed.sighting_count THEN DELETE
          WHEN MATCHED THEN UPDATE SET
            sighting_count = total.sighting_count - removed.sighting_count,
            species_bits = coalesce(total.species_bits & ~removed.species_bits, total.species_bits);
        END LOOP;
        RETURN NULL;
      END $$;

    CREATE TRIGGER update_totals_on_insert AFTER INSERT ON sighting
      REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_to_logbook_totals();
    CREATE TRIGGER update_totals_on_update_new AFTER UPDATE ON sighting
      REFERENCING NEW TABLE AS changed EXECUTE FUNCTION add_to_logbook_totals();
    CREATE TRIGGER update_totals_on_update_old AFTER UPDATE ON sighting
      REFERENCING OLD TABLE AS changed EXECUTE FUNCTION subtract_from_logbook_totals();
    CREATE TRIGGER update_totals_on_delete AFTER DELETE ON sighting
      REFERENCING OLD TABLE AS changed EXECUTE FUNCTION subtract_from_logbook_totals();
  `;
}
