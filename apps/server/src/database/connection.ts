import { MINUTE_MS } from '@kievit/domain';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { DataSource, DefaultNamingStrategy, type DataSourceOptions } from 'typeorm';
import type { Settings } from '../settings.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { closePgPool, createPgPool } from './pg-pool.ts';

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return customName ?? propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}

export const databaseOptions = (
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
): DataSourceOptions => ({
  type: 'postgres',
  url: settings.DATABASE_URL,
  poolSize: settings.DATABASE_POOL_SIZE,
  namingStrategy: new SnakeCaseColumns(),
  installExtensions: false,
  migrations: MIGRATIONS,
  extra: {
    // Compiling a plan takes longer than any query here runs.
    options: '-c jit=off',
    // A new connection has to plan every prepared statement again. The default timeout is 10 seconds.
    idleTimeoutMillis: 3 * MINUTE_MS,
  },
});

async function migrateJobQueue(options: DataSourceOptions): Promise<void> {
  const pgPool = createPgPool({ connectionString: 'url' in options ? options.url : undefined, max: 1 });
  try {
    await runMigrations({ pgPool, logger: new WorkerLogger(() => () => undefined) });
  } finally {
    await closePgPool(pgPool);
  }
}

/** Servers that start together take turns, so that each migration runs once. */
export async function openMigrated(options: DataSourceOptions): Promise<DataSource> {
  const dataSource = await new DataSource(options).initialize();
  await dataSource.transaction(async (turn) => {
    await turn.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await migrateJobQueue(options);
    await dataSource.runMigrations();
  });
  return dataSource;
}
