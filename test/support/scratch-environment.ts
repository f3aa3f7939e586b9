import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createScratchDatabase } from '../../dev/server/src/databases.ts';
import { spawnDevServer } from './server-process.ts';

/** An empty database and directories for server processes. All of it is removed when the current test ends. */
export async function createScratchEnvironment() {
  const database = await createScratchDatabase('system');
  const directory = await mkdtemp(join(tmpdir(), 'kievit-system-'));
  onTestFinished(async () => {
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  });

  return {
    database,

    async spawnServer(env: NodeJS.ProcessEnv = {}) {
      const server = await spawnDevServer({
        DATABASE_URL: database.url,
        MEDIA_DIR: join(directory, 'media'),
        CONTENT_DIR: join(directory, 'content'),
        ...env,
      });
      onTestFinished(async () => {
        await server.stop('SIGKILL');
      });
      return server;
    },

    async queryRows<Row extends pg.QueryResultRow>(statement: string): Promise<Row[]> {
      const client = new pg.Client(database.url);
      await client.connect();
      try {
        return (await client.query<Row>(statement)).rows;
      } finally {
        await client.end();
      }
    },
  };
}
