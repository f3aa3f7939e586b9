import { SqlMigration } from './sql-migration.ts';

export class JobHeartbeats1799400000101 extends SqlMigration {
  readonly sql = `
    -- One row per server process. pool_id is the locked_by of the jobs that the process runs.
    CREATE TABLE worker_heartbeat (
      pool_id text PRIMARY KEY,
      updated_at timestamptz NOT NULL
    );
  `;
}
