import { SqlMigration } from './sql-migration.ts';

export class Notifications1799300000005 extends SqlMigration {
  readonly sql = ``;
}
