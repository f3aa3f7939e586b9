import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { createScratchDatabase } from '@kievit/dev-server/databases';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { Jobs } from '../src/core/jobs.ts';
import { databaseOptions, openMigrated } from '../src/database/connection.ts';
import { Database, sql } from '../src/database/database.ts';

/** Long enough for the job to be the last thing that the shutdown waits for. */
const JOB_DURATION_MS = 200;

const scratchDatabase = await createScratchDatabase('test');
const settings = { DATABASE_URL: scratchDatabase.url, DATABASE_POOL_SIZE: 2 };
const dataSource = await openMigrated(databaseOptions(settings));
const database = new Database(dataSource);

beforeEach(() => database.rows(sql`TRUNCATE graphile_worker._private_jobs`));
afterAll(async () => {
  await dataSource.destroy();
  await scratchDatabase.drop();
});

async function shutDownDuringJob(outcome: 'success' | 'failure'): Promise<void> {
  const jobs = new Jobs(settings);
  const events = new EventEmitter();
  const jobStarted = once(events, 'start');
  const job = jobs.define('slow-job', z.object({}), async () => {
    events.emit('start');
    await sleep(JOB_DURATION_MS);
    if (outcome === 'failure') throw new Error('slow-job failed');
  });
  await database.transaction((tx) => job.add(tx, {}));
  await jobs.onApplicationBootstrap();
  await jobStarted;
  await jobs.onModuleDestroy();
}

const listQueuedJobs = () => database.rows(sql`SELECT locked_by, last_error FROM graphile_worker.jobs`);

it('dequeues a job that succeeds during shutdown', async () => {
  await shutDownDuringJob('success');
  expect(await listQueuedJobs()).toEqual([]);
});

it('unlocks a job that fails during shutdown', async () => {
  await shutDownDuringJob('failure');
  expect(await listQueuedJobs()).toEqual([{ locked_by: null, last_error: 'slow-job failed' }]);
});
