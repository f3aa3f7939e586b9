import { SqlMigration } from './sql-migration.ts';

/**
 * The radar reads a narrow copy of the last week's public sightings, so that history costs it nothing.
 * Triggers keep the copy, because staff change sightings and species in the console, past the server.
 */
export class Radar1799300000001 extends SqlMigration {
  readonly sql = `
    CREATE FUNCTION is_sensitive(rarity smallint, nest_sensitive boolean, observed_at timestamptz)
      RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN rarity = 5 OR (nest_sensitive
        AND extract(month FROM observed_at AT TIME ZONE 'Europe/Amsterdam') BETWEEN 2 AND 8);

    CREATE TABLE radar_item (
      id uuid PRIMARY KEY,
      sighting_id uuid UNIQUE REFERENCES sighting ON DELETE CASCADE,
      user_id uuid,
      observed_at timestamptz(3) NOT NULL,
      fetched_at timestamptz(3) NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      cell_lat double precision NOT NULL,
      cell_lng double precision NOT NULL,
      cell integer NOT NULL,
      count smallint,
      rarity smallint NOT NULL,
      sensitive boolean NOT NULL,
      near_home boolean NOT NULL,
      private_location boolean NOT NULL DEFAULT false,
      species_id text COLLATE "C" NOT NULL REFERENCES species ON DELETE CASCADE,
      origin text NOT NULL CHECK (origin IN ('community', 'external')),
      place_name text,
      photo_id uuid
    );
    CREATE INDEX radar_item_by_place ON radar_item (cell_lat, cell_lng);
    CREATE INDEX radar_item_rare ON radar_item (cell_lat, cell_lng, rarity) WHERE rarity >= 3;
    CREATE INDEX radar_item_by_species ON radar_item (species_id, cell_lat, cell_lng);
    CREATE INDEX radar_item_by_user ON radar_item (user_id);

    -- These find the latest report of each wished species.
    CREATE INDEX sighting_latest_report ON sighting (species_id, observed_at)
      WHERE source = 'app' AND visibility <> 'private';
    CREATE INDEX radar_item_latest_external ON radar_item (species_id, observed_at) WHERE origin = 'external';

    CREATE FUNCTION classify_radar_item() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        -- The share locks make a save wait for an edit in progress, which would otherwise miss this row.
        SELECT rarity, NEW.private_location OR is_sensitive(rarity, nest_sensitive, NEW.observed_at)
          INTO NEW.rarity, NEW.sensitive FROM species WHERE id = NEW.species_id FOR SHARE;
        SELECT NEW.cell = ANY (home_cells) INTO NEW.near_home FROM app_user WHERE id = NEW.user_id FOR SHARE;
        NEW.near_home := coalesce(NEW.near_home, false);
        RETURN NEW;
      END $$;
    CREATE TRIGGER classify BEFORE INSERT OR UPDATE ON radar_item
      FOR EACH ROW EXECUTE FUNCTION classify_radar_item();

    CREATE FUNCTION reclassify_radar_items() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF TG_TABLE_NAME = 'species' THEN
          UPDATE radar_item SET rarity = rarity WHERE species_id = NEW.id;
        ELSE
          UPDATE radar_item SET rarity = rarity WHERE user_id = NEW.id;
        END IF;
        RETURN NULL;
      END $$;
    CREATE TRIGGER reclassify_radar AFTER UPDATE OF rarity, nest_sensitive ON species
      FOR EACH ROW EXECUTE FUNCTION reclassify_radar_items();
    CREATE TRIGGER reclassify_radar AFTER UPDATE OF home_cells ON app_user
      FOR EACH ROW WHEN (OLD.home_cells <> NEW.home_cells) EXECUTE FUNCTION reclassify_radar_items();

    CREATE FUNCTION copy_sighting_to_radar() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF NEW.visibility = 'public' AND NEW.hidden_at IS NULL
          AND NEW.observed_at > NEW.updated_at - interval '168 hours' THEN
          INSERT INTO radar_item (id, sighting_id, user_id, origin, fetched_at,
            species_id, observed_at, lat, lng, cell_lat, cell_lng, cell, count, place_name, photo_id)
          VALUES (NEW.id, NEW.id, NEW.user_id, 'community', NEW.updated_at,
            NEW.species_id, NEW.observed_at, NEW.lat, NEW.lng, NEW.cell_lat, NEW.cell_lng, NEW.cell,
            NEW.count, NEW.place_name, NEW.photo_id)
          ON CONFLICT (id) DO UPDATE
            SET (species_id, observed_at, lat, lng, cell_lat, cell_lng, cell, count, place_name, photo_id) =
              (NEW.species_id, NEW.observed_at, NEW.lat, NEW.lng, NEW.cell_lat, NEW.cell_lng, NEW.cell,
                NEW.count, NEW.place_name, NEW.photo_id);
        ELSE
          DELETE FROM radar_item WHERE id = NEW.id;
        END IF;
        RETURN NULL;
      END $$;
    CREATE TRIGGER copy_new_to_radar AFTER INSERT ON sighting FOR EACH ROW
      WHEN (NEW.source = 'app' AND NEW.visibility = 'public') EXECUTE FUNCTION copy_sighting_to_radar();
    CREATE TRIGGER copy_edit_to_radar AFTER UPDATE ON sighting FOR EACH ROW
      WHEN (NEW.source = 'app') EXECUTE FUNCTION copy_sighting_to_radar();
  `;
}
