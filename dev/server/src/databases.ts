import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from './startup.ts';

const UNKNOWN_DATABASE = '3D000';

/** `DATABASE_URL`, or a local PostgreSQL. As with psql, the user defaults to the one who is logged in. */
export function databaseUrlFrom(env: NodeJS.ProcessEnv): string {
  const url = URL.parse(env.DATABASE_URL ?? 'postgres://localhost:5432/kievit');
  if (!url)
    throw new StartupError('DATABASE_URL must look like postgres://user:password@localhost:5432/kievit.');
  url.username ||= env.PGUSER ?? userInfo().username;
  return url.href;
}

const withName = (databaseUrl: string, name: string) =>
  Object.assign(new URL(databaseUrl), { pathname: name }).href;

async function execute(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    const { message, code = 'no answer' } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: code },
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await execute(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as Error).cause !== UNKNOWN_DATABASE) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await execute(withName(databaseUrl, 'postgres'), `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** A new, empty database on the server that `DATABASE_URL` names, for one test or benchmark. */
export async function createScratchDatabase(purpose: string) {
  const serverUrl = withName(databaseUrlFrom(process.env), 'postgres');
  const name = `kievit_${purpose}_${randomBytes(5).toString('hex')}`;
  await execute(serverUrl, `CREATE DATABASE ${name}`);
  return {
    url: withName(serverUrl, name),
    drop: () => execute(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
    terminateConnections: () =>
      execute(
        serverUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND backend_type = 'client backend'`,
      ),
    setConnectionsAllowed: (isAllowed: boolean) =>
      execute(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${String(isAllowed)}`),
  };
}
