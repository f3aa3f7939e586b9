import { SqlMigration } from './sql-migration.ts';

export class AccountsAndSightings1799300000000 extends SqlMigration {
  readonly sql = `
    CREATE TABLE species (
      id text COLLATE "C" PRIMARY KEY CHECK (id ~ '^[a-z0-9-]{1,80}$'),
      sci_name text NOT NULL,
      name_nl text NOT NULL,
      name_en text NOT NULL,
      aliases text[] NOT NULL DEFAULT '{}',
      species_group text NOT NULL CHECK (species_group IN (
        'wildfowl', 'waders', 'raptors', 'gulls', 'herons', 'divers', 'seabirds', 'gamebirds', 'owls', 'pigeons',
        'woodpeckers', 'swallows', 'larks', 'thrushes', 'warblers', 'tits', 'crows', 'finches')),
      family text NOT NULL,
      taxon_order integer NOT NULL,
      rarity smallint NOT NULL CHECK (rarity BETWEEN 1 AND 5),
      status text[] NOT NULL DEFAULT '{}' CHECK (status <@ '{resident,summer,winter,passage,vagrant,exotic}'),
      red_list text CHECK (red_list IN
        ('near threatened', 'vulnerable', 'endangered', 'critically endangered', 'lost as breeder')),
      external_code text NOT NULL,
      nest_sensitive boolean NOT NULL DEFAULT false,
      monthly_pct double precision[] NOT NULL DEFAULT '{}' CHECK (cardinality(monthly_pct) IN (0, 12)),
      appearance_nl text NOT NULL,
      habitat_nl text NOT NULL,
      status_nl text NOT NULL,
      appearance_en text NOT NULL,
      habitat_en text NOT NULL,
      status_en text NOT NULL
    );

    -- Servers keep the catalogue in memory, and learn from this one value that an editor changed it.
    CREATE TABLE catalogue_version (version uuid NOT NULL);
    INSERT INTO catalogue_version VALUES (gen_random_uuid());
    CREATE FUNCTION renew_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN UPDATE catalogue_version SET version = gen_random_uuid(); RETURN NULL; END $$;
    CREATE TRIGGER renew_catalogue_version AFTER INSERT OR UPDATE OR DELETE ON species
      FOR EACH ROW EXECUTE FUNCTION renew_catalogue_version();

    CREATE TABLE app_user (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text UNIQUE,
      display_name text,
      search_name text NOT NULL DEFAULT '',
      avatar_id uuid,
      language text NOT NULL DEFAULT 'nl',
      home_lat double precision,
      home_lng double precision,
      home_cells integer[] NOT NULL DEFAULT '{}',
      radar_radius_km smallint NOT NULL DEFAULT 10,
      notify_wish boolean NOT NULL DEFAULT true,
      notify_rare_nearby boolean NOT NULL DEFAULT false,
      notify_friends boolean NOT NULL DEFAULT true,
      quiet_start time,
      quiet_end time,
      push_token text UNIQUE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      hidden_at timestamptz(3),
      deletion_requested_at timestamptz(3),
      CHECK (email IS NOT NULL OR deletion_requested_at IS NOT NULL)
    );
    CREATE INDEX app_user_gone ON app_user (id) WHERE hidden_at IS NOT NULL OR deletion_requested_at IS NOT NULL;
    CREATE INDEX app_user_avatar ON app_user (avatar_id) WHERE avatar_id IS NOT NULL;

    CREATE TABLE session (
      token_hash bytea PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX session_by_user ON session (user_id);

    CREATE TABLE sign_in_code (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email_hash bytea NOT NULL,
      code_hash bytea NOT NULL,
      guesses smallint NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX sign_in_code_by_email ON sign_in_code (email_hash, id);

    CREATE TABLE photo (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      upload_hash bytea,
      path text NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      uploaded_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, upload_hash)
    );
    ALTER TABLE app_user ADD FOREIGN KEY (avatar_id) REFERENCES photo ON DELETE SET NULL;

    CREATE TABLE sighting (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      observed_at timestamptz(3) NOT NULL,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      lat double precision,
      lng double precision,
      cell_lat double precision,
      cell_lng double precision,
      cell integer,
      count smallint NOT NULL CHECK (count BETWEEN 1 AND 9999),
      species_id text COLLATE "C" NOT NULL REFERENCES species,
      visibility text NOT NULL CHECK (visibility IN ('private', 'friends', 'public')),
      source text NOT NULL CHECK (source IN ('app', 'import')),
      place_name text,
      note text NOT NULL DEFAULT '',
      search_text text COLLATE "C" NOT NULL DEFAULT '',
      photo_id uuid REFERENCES photo ON DELETE SET NULL,
      import_batch_id uuid,
      hidden_at timestamptz(3),
      CHECK (num_nulls(lat, lng, cell_lat, cell_lng, cell) = 0
        OR (source = 'import' AND num_nonnulls(lat, lng, cell_lat, cell_lng, cell) = 0))
    );
    -- The included columns let logbook pages and lists check visibility in an index-only scan.
    CREATE INDEX sighting_by_user ON sighting (user_id, observed_at, id) INCLUDE (visibility, hidden_at);
    CREATE INDEX sighting_by_user_species ON sighting (user_id, species_id, observed_at)
      INCLUDE (id, visibility, hidden_at);
    CREATE INDEX sighting_by_photo ON sighting (photo_id) WHERE photo_id IS NOT NULL;

    -- Remembered so that a create replayed by a phone cannot bring a deleted sighting back.
    CREATE TABLE deleted_sighting (
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      id uuid,
      PRIMARY KEY (user_id, id)
    );

    CREATE TABLE wish_bird (
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      species_id text COLLATE "C" REFERENCES species ON DELETE CASCADE,
      added_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, species_id)
    );
    CREATE INDEX wish_bird_by_species ON wish_bird (species_id, user_id);

    CREATE TABLE friendship (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      requester_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      addressee_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE CHECK (addressee_id <> requester_id),
      status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
      updated_at timestamptz(3) NOT NULL
    );
    -- Declined rows stay beside the live one, as the record of who must wait.
    CREATE UNIQUE INDEX friendship_one_per_pair
      ON friendship (least(requester_id, addressee_id), greatest(requester_id, addressee_id))
      WHERE status <> 'declined';
    CREATE INDEX friendship_by_requester ON friendship (requester_id, status, addressee_id);
    CREATE INDEX friendship_by_addressee ON friendship (addressee_id, status, requester_id);

    CREATE TABLE block (
      blocker_id uuid REFERENCES app_user ON DELETE CASCADE,
      blocked_id uuid REFERENCES app_user ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id)
    );
    CREATE INDEX block_by_blocked ON block (blocked_id, blocker_id);
  `;
}
