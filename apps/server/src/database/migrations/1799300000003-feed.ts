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
  `;
}
