import { SqlMigration } from './sql-migration.ts';

export class People1799300000002 extends SqlMigration {
  readonly sql = `
    -- User search: the B-tree serves prefix matches and ordering, the trigram index serves substring matches.
    CREATE EXTENSION IF NOT EXISTS pg_trgm;
    CREATE INDEX app_user_by_name ON app_user (search_name COLLATE "C", id) INCLUDE (display_name);
    CREATE INDEX app_user_by_name_trigram ON app_user USING gin (search_name gin_trgm_ops);

    -- Log search in one user's places and notes. Every search reads the pending list, so it is kept short.
    CREATE INDEX sighting_by_text ON sighting USING gin ((ARRAY[user_id]), search_text gin_trgm_ops)
      WITH (gin_pending_list_limit = 1024);

    -- A profile as seen by someone who is not a friend.
    CREATE INDEX sighting_public_by_user ON sighting (user_id, species_id, observed_at) WHERE visibility = 'public';

    -- A row exists only while the two users are friends. Without a row, both preferences are false.
    CREATE TABLE friend_preference (
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      friend_id uuid REFERENCES app_user ON DELETE CASCADE,
      muted boolean NOT NULL DEFAULT false,
      highlights boolean NOT NULL DEFAULT false,
      PRIMARY KEY (user_id, friend_id)
    );
    CREATE INDEX friend_preference_by_friend ON friend_preference (friend_id);

    -- target_id has no foreign key and the text is copied, so editing or deleting the target keeps the evidence.
    CREATE TABLE report (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reporter_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      reported_user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      target_kind text NOT NULL CHECK (target_kind IN ('person', 'sighting', 'comment')),
      target_id uuid NOT NULL,
      target_text text NOT NULL,
      reason text NOT NULL,
      details text NOT NULL,
      created_at timestamptz(3) NOT NULL,
      mailed_at timestamptz(3),
      resolved_at timestamptz(3)
    );
    CREATE INDEX report_by_reporter ON report (reporter_id, created_at);
    CREATE INDEX report_by_reported_user ON report (reported_user_id);
  `;
}
