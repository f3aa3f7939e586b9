import { DataSource } from 'typeorm';
import { expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { startTestServer } from './support/index.ts';

const { app, database } = await startTestServer();

it('has entities that match the migrated tables, column for column', async () => {
  for (const { tableName, columns } of app.get(DataSource).entityMetadatas) {
    const migrated = await database.rows<{ name: string; nullable: boolean }>(sql`
      SELECT column_name AS name, is_nullable = 'YES' AS nullable FROM information_schema.columns
      WHERE table_schema = 'public' AND table_name = ${tableName}`);
    expect(
      new Set(columns.map((column) => ({ name: column.databaseName, nullable: column.isNullable }))),
      tableName,
    ).toEqual(new Set(migrated));
  }
});
