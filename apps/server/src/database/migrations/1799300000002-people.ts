import { SqlMigration } from './sql-migration.ts';

export class People1799300000002 extends SqlMigration {
  readonly sql = ``;
}
