import { SqlMigration } from './sql-migration.ts';

/**
 * Scores are stored, so reading a leaderboard reads no sightings. Triggers maintain them, because staff
 * also write in the console. The triggers skip a cup once its `ends_at` has passed, which freezes its
 * scores and breakdowns without any job.
 */
export class Cups1799300000004 extends SqlMigration {
  readonly sql = `
    CREATE TABLE cup (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid,
      name text NOT NULL,
      type text NOT NULL CHECK (type IN ('mostSpecies', 'rarest')),
      start_date date NOT NULL,
      end_date date NOT NULL CHECK (end_date >= start_date),
      starts_at timestamptz(3) NOT NULL
        GENERATED ALWAYS AS (start_date::timestamp AT TIME ZONE 'Europe/Amsterdam') STORED,
      -- Exclusive.
      ends_at timestamptz(3) NOT NULL
        GENERATED ALWAYS AS ((end_date + 1)::timestamp AT TIME ZONE 'Europe/Amsterdam') STORED,
      finished_at timestamptz(3)
    );
    CREATE INDEX cup_unfinished ON cup (ends_at) WHERE finished_at IS NULL;

    CREATE TABLE cup_member (
      cup_id uuid REFERENCES cup ON DELETE CASCADE,
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('invited', 'joined', 'left')),
      joined_at timestamptz(3),
      score integer NOT NULL DEFAULT 0,
      PRIMARY KEY (cup_id, user_id)
    );
    CREATE INDEX cup_member_by_user ON cup_member (user_id);

    -- Not a reference to app_user: a change of owner would then deadlock with that user's account deletion.
    ALTER TABLE cup ADD FOREIGN KEY (id, owner_id) REFERENCES cup_member
      ON DELETE SET NULL (owner_id) DEFERRABLE INITIALLY DEFERRED;

    -- The breakdown: cup_member.score is the sum of the member's points.
    CREATE TABLE cup_species (
      cup_id uuid,
      user_id uuid,
      species_id text COLLATE "C" REFERENCES species,
      points smallint NOT NULL,
      PRIMARY KEY (cup_id, user_id, species_id),
      FOREIGN KEY (cup_id, user_id) REFERENCES cup_member ON DELETE CASCADE
    );
    CREATE INDEX cup_species_by_species ON cup_species (species_id, cup_id, user_id);

    -- The cups whose scores the current write may change. The server passes its clock in kievit.write_time.
    -- A console session has no such setting and uses the database clock.
    CREATE VIEW open_cup AS
      SELECT id, type FROM cup
      WHERE finished_at IS NULL AND ends_at > coalesce(
        nullif(current_setting('kievit.write_time', true), '')::timestamptz, statement_timestamp());

    CREATE FUNCTION is_counted_in_cup(s sighting, c cup) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN s.observed_at >= c.starts_at AND s.observed_at < c.ends_at
        AND (s.source = 'app' OR s.created_at >= c.starts_at)
        AND s.created_at < c.ends_at;

    -- Recomputes the breakdown rows of species_ids and the score. The caller has locked the member row.
    CREATE FUNCTION score_cup_member(member cup_member, species_ids text[]) RETURNS void LANGUAGE plpgsql AS $$
      BEGIN
        DELETE FROM cup_species
        WHERE cup_id = member.cup_id AND user_id = member.user_id AND species_id = ANY (species_ids);

        -- OFFSET 0 keeps this at one index probe per species. The share lock waits for a change of rarity.
        INSERT INTO cup_species (cup_id, user_id, species_id, points)
        SELECT c.id, member.user_id, sp.id, CASE c.type WHEN 'rarest' THEN sp.rarity ELSE 1 END
        FROM cup c CROSS JOIN species sp
        WHERE c.id = member.cup_id AND member.status = 'joined' AND sp.id = ANY (species_ids) AND EXISTS (
          SELECT FROM sighting s
          WHERE s.user_id = member.user_id AND s.species_id = sp.id AND is_counted_in_cup(s, c) OFFSET 0)
        FOR SHARE OF sp;

        UPDATE cup_member SET score = (
          SELECT coalesce(sum(points), 0) FROM cup_species WHERE cup_id = member.cup_id AND user_id = member.user_id)
        WHERE cup_id = member.cup_id AND user_id = member.user_id;
      END $$;

    -- Serializes a user's joins and sighting writes, which cannot see each other's uncommitted rows.
    -- Buckets bound the lock count of a bulk statement.
    CREATE FUNCTION lock_cup_scores(user_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM pg_advisory_xact_lock(hashtext('cup_score'), bucket)
        FROM (SELECT DISTINCT uuid_hash(id) & 1023 AS bucket FROM unnest(user_ids) id ORDER BY bucket) buckets;
      END $$;

    CREATE FUNCTION score_changed_sightings() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        user_ids uuid[] := ARRAY(SELECT DISTINCT user_id FROM changed);
        species_ids text[] := ARRAY(SELECT DISTINCT species_id FROM changed);
        member cup_member;
      BEGIN
        PERFORM lock_cup_scores(user_ids);
        -- The lock on the cup delays its finish until this transaction has ended.
        FOR member IN
          SELECT m.* FROM cup_member m JOIN open_cup c ON c.id = m.cup_id
          WHERE m.user_id = ANY (user_ids) AND m.status = 'joined'
          ORDER BY m.cup_id, m.user_id FOR KEY SHARE OF c FOR NO KEY UPDATE OF m
        LOOP
          PERFORM score_cup_member(member, species_ids);
        END LOOP;
        RETURN NULL;
      END $$;
    CREATE TRIGGER score_cups_on_insert AFTER INSERT ON sighting
      REFERENCING NEW TABLE AS changed EXECUTE FUNCTION score_changed_sightings();
    CREATE TRIGGER score_cups_on_update_new AFTER UPDATE ON sighting
      REFERENCING NEW TABLE AS changed EXECUTE FUNCTION score_changed_sightings();
    CREATE TRIGGER score_cups_on_update_old AFTER UPDATE ON sighting
      REFERENCING OLD TABLE AS changed EXECUTE FUNCTION score_changed_sightings();
    CREATE TRIGGER score_cups_on_delete AFTER DELETE ON sighting
      REFERENCING OLD TABLE AS changed EXECUTE FUNCTION score_changed_sightings();

    CREATE FUNCTION score_changed_rarity() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        member cup_member;
      BEGIN
        FOR member IN
          SELECT m.* FROM cup_member m JOIN open_cup c ON c.id = m.cup_id
          JOIN cup_species scored USING (cup_id, user_id)
          WHERE scored.species_id = NEW.id AND c.type = 'rarest'
          ORDER BY m.cup_id, m.user_id FOR KEY SHARE OF c FOR NO KEY UPDATE OF m
        LOOP
          PERFORM score_cup_member(member, ARRAY[NEW.id]);
        END LOOP;
        RETURN NULL;
      END $$;
    CREATE TRIGGER score_cups AFTER UPDATE OF rarity ON species
      FOR EACH ROW WHEN (OLD.rarity <> NEW.rarity) EXECUTE FUNCTION score_changed_rarity();

    CREATE FUNCTION score_changed_membership() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF NEW.status = 'joined' THEN PERFORM lock_cup_scores(ARRAY[NEW.user_id]); END IF;
        PERFORM score_cup_member(NEW, ARRAY(SELECT id FROM species));
        RETURN NULL;
      END $$;
    CREATE TRIGGER score_on_insert AFTER INSERT ON cup_member
      FOR EACH ROW WHEN (NEW.status = 'joined') EXECUTE FUNCTION score_changed_membership();
    CREATE TRIGGER score_on_update AFTER UPDATE OF status ON cup_member
      FOR EACH ROW WHEN ((OLD.status = 'joined') <> (NEW.status = 'joined'))
      EXECUTE FUNCTION score_changed_membership();
  `;
}
