import { SqlMigration } from './sql-migration.ts';

export class Cups1799300000004 extends SqlMigration {
  readonly sql = `
    CREATE TABLE cup (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_id uuid REFERENCES app_user ON DELETE SET NULL,
      name text NOT NULL,
      type text NOT NULL CHECK (type IN ('mostSpecies', 'rarest')),
      start_date date NOT NULL,
      end_date date NOT NULL CHECK (end_date >= start_date)
    );

    CREATE TABLE cup_member (
      cup_id uuid REFERENCES cup ON DELETE CASCADE,
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      status text NOT NULL CHECK (status IN ('invited', 'joined', 'left')),
      PRIMARY KEY (cup_id, user_id)
    );
    CREATE INDEX cup_member_by_user ON cup_member (user_id);
  `;
}
