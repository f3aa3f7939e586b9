import { createScratchDatabase } from '@kievit/dev-server/databases';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { closePgPool, createPgPool } from '../src/database/pg-pool.ts';

const POLL_OPTIONS = { timeout: 30_000 };

const scratchDatabase = await createScratchDatabase('test');
afterAll(() => scratchDatabase.drop());

describe('createPgPool', () => {
  function createTestPool() {
    const pool = createPgPool({ connectionString: scratchDatabase.url, max: 1 });
    onTestFinished(() => closePgPool(pool));
    return pool;
  }

  it('replaces a connection that is terminated while idle', async () => {
    const pool = createTestPool();
    await pool.query('SELECT 1');

    await scratchDatabase.terminateConnections();
    await vi.waitUntil(() => pool.totalCount === 0, POLL_OPTIONS);

    expect((await pool.query('SELECT 1')).rowCount).toBe(1);
  });

  it('replaces a connection that is terminated while checked out', async () => {
    const pool = createTestPool();
    const client = await pool.connect();
    // `events.once` would add an error listener, which is what this test checks for.
    const connectionEnded = new Promise<void>((resolve) => client.once('end', resolve));

    await scratchDatabase.terminateConnections();
    await connectionEnded;
    client.release();

    expect((await pool.query('SELECT 1')).rowCount).toBe(1);
  });
});

describe('closePgPool', () => {
  it('runs a query that is waiting for a connection', async () => {
    const pool = createPgPool({ connectionString: scratchDatabase.url, max: 1 });
    const queries = [pool.query('SELECT 1'), pool.query('SELECT 2')];

    await closePgPool(pool);

    expect(await Promise.all(queries)).toMatchObject([{ rowCount: 1 }, { rowCount: 1 }]);
  });
});
