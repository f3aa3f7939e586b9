import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '@kievit/dev-server/databases';
import { createDevServer } from '@kievit/dev-server/dev-server';
import { afterAll, afterEach, expect, vi } from 'vitest';
import { ApiClient } from '../../../../test/support/api-client.ts';
import { Clock } from '../../src/core/clock.ts';
import type { ServerParts } from '../../src/core/core.module.ts';
import { Jobs } from '../../src/core/jobs.ts';
import { Database, sql } from '../../src/database/database.ts';

/** A running clock that a test can move. It is back at the real time after each test. */
export class TestClock extends Clock {
  private offset = 0;

  override now(): Date {
    return new Date(Date.now() + this.offset);
  }

  set(instant: string | Date): void {
    this.offset = new Date(instant).getTime() - Date.now();
  }

  advance(milliseconds: number): void {
    this.offset += milliseconds;
  }
}

/** Makes results independent of the wall clock. A test runs a scheduled job with `jobs.perform`. */
const DISCARD_CRON_JOBS = `
  CREATE FUNCTION discard_job() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RETURN NULL; END $$;
  CREATE TRIGGER discard_cron_job BEFORE INSERT ON graphile_worker._private_jobs
    FOR EACH ROW WHEN (NEW.payload -> '_cron' IS NOT NULL) EXECUTE FUNCTION discard_job()`;

/**
 * The whole server on a port, a database and a media folder of its own, with an empty content folder.
 * Await it at the top of a test file; it is cleaned up after the file.
 */
export async function startTestServer(env: NodeJS.ProcessEnv = {}, parts: Partial<ServerParts> = {}) {
  const scratch = await createScratchDatabase('test');
  const folder = await mkdtemp(join(tmpdir(), 'kievit-test-'));
  const clock = new TestClock();
  const running = new Set<() => Promise<void>>();

  /** Starts one more server on the same database and folders, as a restart or a second process would. */
  async function startAnother(moreEnv: NodeJS.ProcessEnv = {}, moreParts: Partial<ServerParts> = {}) {
    const server = await createDevServer(
      {
        DATABASE_URL: scratch.url,
        DATABASE_POOL_SIZE: '5',
        MEDIA_DIR: join(folder, 'media'),
        CONTENT_DIR: join(folder, 'content'),
        ...env,
        ...moreEnv,
      },
      { clock, ...parts, ...moreParts },
    );
    await server.app.listen(0, '127.0.0.1');
    const stop = async () => {
      if (running.delete(stop)) await server.app.close();
    };
    running.add(stop);
    const database = server.app.get(Database);
    const dueJobs = sql`
      SELECT task_identifier, last_error FROM graphile_worker.jobs
      WHERE run_at <= now() OR last_error IS NOT NULL`;
    return {
      ...server,
      stop,
      database,
      jobs: server.app.get(Jobs),
      /** A caller who is not signed in. */
      api: new ApiClient(await server.app.getUrl()),
      /** Waits until the background work that is due has been done without error. */
      jobsDone: () =>
        vi.waitFor(
          async () => {
            expect(await database.rows(dueJobs)).toEqual([]);
          },
          { timeout: 30_000, interval: 20 },
        ),
    };
  }

  afterEach(() => {
    clock.set(new Date());
  });
  afterAll(async () => {
    for (const stop of running) await stop();
    await Promise.all([scratch.drop(), rm(folder, { recursive: true })]);
  });
  try {
    const server = await startAnother();
    await server.database.manager.query(DISCARD_CRON_JOBS);
    return { ...server, clock, startAnother };
  } catch (error) {
    await scratch.drop();
    throw error;
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
