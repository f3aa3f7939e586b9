import { SqlMigration } from './sql-migration.ts';

export class Imports1799300000008 extends SqlMigration {
  readonly sql = ``;
}
