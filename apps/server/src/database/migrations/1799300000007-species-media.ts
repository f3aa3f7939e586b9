import { SqlMigration } from './sql-migration.ts';

export class SpeciesMedia1799300000007 extends SqlMigration {
  readonly sql = ``;
}
