import { EventEmitter } from 'node:events';
import { createScratchDatabase } from '@kievit/dev-server/databases';
import { makeWorkerUtils } from 'graphile-worker';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { WorkerHeartbeat } from '../src/core/worker-heartbeat.ts';
import { databaseOptions, openMigrated } from '../src/database/connection.ts';
import { Database, sql } from '../src/database/database.ts';
import { closePgPool, createPgPool } from '../src/database/pg-pool.ts';

const scratchDatabase = await createScratchDatabase('test');
const dataSource = await openMigrated(
  databaseOptions({ DATABASE_URL: scratchDatabase.url, DATABASE_POOL_SIZE: 2 }),
);
const database = new Database(dataSource);
const pgPool = createPgPool({ connectionString: scratchDatabase.url, max: 1 });
const workerUtils = await makeWorkerUtils({ pgPool });
const events = new EventEmitter();
const heartbeat = new WorkerHeartbeat(workerUtils, events);

beforeEach(() => database.rows(sql`TRUNCATE worker_heartbeat, graphile_worker._private_jobs`));
afterAll(async () => {
  await heartbeat.stopHeartbeat();
  await Promise.all([closePgPool(pgPool), dataSource.destroy()]);
  await scratchDatabase.drop();
});

async function addLockedJob(poolId: string, lockAge = '1 minute'): Promise<void> {
  await workerUtils.addJob('mail-report', {});
  await database.rows(
    sql`UPDATE graphile_worker._private_jobs SET locked_by = ${poolId}, locked_at = now() - ${lockAge}::interval`,
  );
}

/** Runs one cycle for each of `poolIds` in order, and returns the pool that then holds the job's lock. */
async function getLockHolderAfterCycles(...poolIds: string[]) {
  for (const poolId of poolIds) await heartbeat.runCycle(poolId);
  return (await database.row<{ id: string | null }>(sql`SELECT locked_by AS id FROM graphile_worker.jobs`))
    ?.id;
}

const expireHeartbeats = () =>
  database.rows(sql`UPDATE worker_heartbeat SET updated_at = now() - interval '1 minute'`);

it('unlocks the job of a pool whose heartbeat has expired', async () => {
  await heartbeat.runCycle('other');
  await addLockedJob('other');
  await expireHeartbeats();
  expect(await getLockHolderAfterCycles('own', 'own')).toBeNull();
});

it('leaves the long job of another live pool locked', async () => {
  await addLockedJob('other', '1 hour');
  expect(await getLockHolderAfterCycles('other', 'own', 'own')).toBe('other');
});

it('leaves a recent job locked before the first heartbeat of its pool', async () => {
  await addLockedJob('other', '0 seconds');
  expect(await getLockHolderAfterCycles('own', 'own')).toBe('other');
});

it('unlocks nothing in the first cycle after a database outage', async () => {
  await getLockHolderAfterCycles('own', 'other');
  await addLockedJob('other');
  await expireHeartbeats();
  expect(await getLockHolderAfterCycles('own')).toBe('other');
});

it('unlocks its own job that is no longer running', async () => {
  await addLockedJob('own');
  expect(await getLockHolderAfterCycles('own', 'own')).toBeNull();
});

it('leaves its own running job locked', async () => {
  await addLockedJob('own');
  events.emit('job:start');
  onTestFinished(() => void events.emit('job:complete'));
  expect(await getLockHolderAfterCycles('own', 'own')).toBe('own');
});
