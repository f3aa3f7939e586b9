import { SqlMigration } from './sql-migration.ts';

export class Passkeys1799300000006 extends SqlMigration {
  readonly sql = `
    CREATE TABLE passkey (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      credential_id text NOT NULL UNIQUE,
      public_key bytea NOT NULL,
      signature_count bigint NOT NULL,
      aaguid uuid NOT NULL,
      created_at timestamptz(3) NOT NULL,
      last_used_at timestamptz(3)
    );
    CREATE INDEX passkey_by_user ON passkey (user_id);

    CREATE TABLE passkey_challenge (
      challenge text PRIMARY KEY,
      user_id uuid REFERENCES app_user ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX passkey_challenge_by_user ON passkey_challenge (user_id) WHERE user_id IS NOT NULL;
  `;
}
