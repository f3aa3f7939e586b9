import { SqlMigration } from './sql-migration.ts';

export class Passkeys1799300000006 extends SqlMigration {
  readonly sql = ``;
}
