import { SqlMigration } from './sql-migration.ts';

export class Feed1799300000003 extends SqlMigration {
  readonly sql = `
    CREATE TABLE sighting_like (
      sighting_id uuid REFERENCES sighting ON DELETE CASCADE,
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (sighting_id, user_id)
    );
    CREATE INDEX sighting_like_by_user ON sighting_like (user_id);

    CREATE TABLE comment (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sighting_id uuid NOT NULL REFERENCES sighting ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      text text NOT NULL,
      created_at timestamptz(3) NOT NULL,
      hidden_at timestamptz(3)
    );
    CREATE INDEX comment_by_sighting ON comment (sighting_id, created_at, id);
    CREATE INDEX comment_by_user ON comment (user_id);

    -- The time key is an expression so that no other index matches the feed's range conditions. On the bare
    -- column, the planner can underestimate sighting_by_user_species and read a friend's whole history.
    CREATE INDEX sighting_in_feed
      ON sighting (user_id, (observed_at AT TIME ZONE 'UTC'), id) INCLUDE (observed_at, species_id)
      WHERE source = 'app' AND visibility <> 'private' AND hidden_at IS NULL;
    CREATE INDEX sighting_in_photo_feed
      ON sighting (user_id, (observed_at AT TIME ZONE 'UTC'), id) INCLUDE (observed_at)
      WHERE source = 'app' AND visibility <> 'private' AND hidden_at IS NULL AND photo_id IS NOT NULL;

    -- Feed sightings that are a lifer or have rarity >= 3. Both depend on other rows, which rules out a
    -- partial index, so triggers keep the table feed_highlight equal to this view.
    CREATE VIEW computed_feed_highlight AS
      SELECT s.id, s.user_id, s.observed_at, s.species_id
      FROM (
        SELECT id, user_id, observed_at, species_id, source,
          row_number() OVER (PARTITION BY user_id, species_id ORDER BY observed_at, created_at, id) AS ordinal
        FROM sighting WHERE visibility <> 'private' AND hidden_at IS NULL) s
      JOIN species sp ON sp.id = s.species_id
      WHERE s.source = 'app' AND (s.ordinal = 1 OR sp.rarity >= 3);

    CREATE TABLE feed_highlight (
      id uuid PRIMARY KEY REFERENCES sighting ON DELETE CASCADE,
      user_id uuid NOT NULL,
      observed_at timestamptz(3) NOT NULL,
      species_id text COLLATE "C" NOT NULL
    );
    CREATE INDEX feed_highlight_by_user
      ON feed_highlight (user_id, (observed_at AT TIME ZONE 'UTC'), id) INCLUDE (observed_at);
    CREATE INDEX feed_highlight_by_species ON feed_highlight (species_id, user_id);

    -- Serializes writers per user. Buckets bound the lock count of a bulk statement.
    CREATE FUNCTION lock_feed_highlights(user_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM pg_advisory_xact_lock(hashtext('feed_highlight'), bucket)
        FROM (SELECT DISTINCT uuid_hash(id) & 1023 AS bucket FROM unnest(user_ids) id ORDER BY bucket) buckets;
      END $$;

    -- Every lookup is an id array or a correlated subquery, so that the cached plan uses indexes
    -- whether the transition table "changed" has one row or a whole import.
    CREATE FUNCTION refresh_feed_highlights() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        rare_species_ids text[];
        old_lifer_ids uuid[];
        new_lifer_ids uuid[];
      BEGIN
        -- The share lock waits for a concurrent change of rarity.
        SELECT coalesce(array_agg(id) FILTER (WHERE rarity >= 3), '{}') INTO rare_species_ids
        FROM (SELECT id, rarity FROM species
          WHERE id = ANY (ARRAY(SELECT DISTINCT species_id FROM changed)) FOR SHARE) locked;
        PERFORM lock_feed_highlights(ARRAY(SELECT DISTINCT user_id FROM changed));

        SELECT
          array_agg((
            SELECT h.id FROM feed_highlight h WHERE h.user_id = pair.user_id AND h.species_id = pair.species_id)),
          array_agg((
            -- The inner sort matches the index, so it reads only the earliest instant.
            SELECT id FROM (
              SELECT s.id, s.created_at FROM sighting s
              WHERE s.user_id = pair.user_id AND s.species_id = pair.species_id
                AND s.visibility <> 'private' AND s.hidden_at IS NULL
              ORDER BY s.observed_at FETCH FIRST ROW WITH TIES) earliest
            ORDER BY created_at, id LIMIT 1))
        INTO old_lifer_ids, new_lifer_ids
        FROM (SELECT DISTINCT user_id, species_id FROM changed WHERE visibility <> 'private' AND hidden_at IS NULL) pair
        WHERE pair.species_id <> ALL (rare_species_ids);

        DELETE FROM feed_highlight WHERE id = ANY (old_lifer_ids);
        INSERT INTO feed_highlight
        SELECT s.id, s.user_id, s.observed_at, s.species_id FROM sighting s
        WHERE s.id = ANY (new_lifer_ids) AND s.source = 'app';

        IF TG_ARGV[0] = 'new rows' THEN
          INSERT INTO feed_highlight
          SELECT id, user_id, observed_at, species_id FROM changed
          WHERE source = 'app' AND visibility <> 'private' AND hidden_at IS NULL
            AND species_id = ANY (rare_species_ids)
            -- Deleting an account updates (photo_id) and deletes a sighting in the same statement.
            AND (SELECT true FROM sighting s WHERE s.id = changed.id)
          ON CONFLICT DO NOTHING;
        END IF;
        RETURN NULL;
      END $$;

    CREATE FUNCTION delete_feed_highlight() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM lock_feed_highlights(ARRAY[OLD.user_id]);
        DELETE FROM feed_highlight WHERE id = OLD.id;
        RETURN NULL;
      END $$;

    -- Row triggers fire before statement triggers: an edited sighting is removed, then added if it qualifies.
    CREATE TRIGGER delete_feed_highlight AFTER UPDATE ON sighting
      FOR EACH ROW EXECUTE FUNCTION delete_feed_highlight();
    CREATE TRIGGER refresh_highlights_on_insert AFTER INSERT ON sighting
      REFERENCING NEW TABLE AS changed EXECUTE FUNCTION refresh_feed_highlights('new rows');
    CREATE TRIGGER refresh_highlights_on_update_new AFTER UPDATE ON sighting
      REFERENCING NEW TABLE AS changed EXECUTE FUNCTION refresh_feed_highlights('new rows');
    CREATE TRIGGER refresh_highlights_on_update_old AFTER UPDATE ON sighting
      REFERENCING OLD TABLE AS changed EXECUTE FUNCTION refresh_feed_highlights('old rows');
    CREATE TRIGGER refresh_highlights_on_delete AFTER DELETE ON sighting
      REFERENCING OLD TABLE AS changed EXECUTE FUNCTION refresh_feed_highlights('old rows');

    CREATE FUNCTION rebuild_species_highlights() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        DELETE FROM feed_highlight WHERE species_id = NEW.id;
        INSERT INTO feed_highlight SELECT * FROM computed_feed_highlight WHERE species_id = NEW.id;
        RETURN NULL;
      END $$;
    CREATE TRIGGER rebuild_species_highlights AFTER UPDATE OF rarity ON species
      FOR EACH ROW WHEN ((OLD.rarity >= 3) <> (NEW.rarity >= 3)) EXECUTE FUNCTION rebuild_species_highlights();
  `;
}
