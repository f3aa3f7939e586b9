import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A forward-only migration: going back would drop what users stored, so the way back is a backup. */
export abstract class SqlMigration implements MigrationInterface {
  abstract readonly sql: string;

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(this.sql);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('Migrations only go forward. Restore a backup to go back.'));
  }
}
