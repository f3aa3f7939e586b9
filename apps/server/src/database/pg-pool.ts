import { setTimeout as sleep } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import pg from 'pg';

const CHECKOUT_POLL_INTERVAL_MS = 10;

const logger = new Logger('PgPool');

/**
 * Returns a pool that logs a lost connection. Pass it to graphile-worker in place of a `connectionString`: the
 * pool that graphile-worker creates loses its error listener before its connections have closed.
 */
export function createPgPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool(config);
  pool.on('connect', (client) => client.on('error', (error) => logger.error(error.message)));
  // The pool re-emits the error of an idle client, which is an uncaught exception without a listener.
  pool.on('error', () => undefined);
  return pool;
}

/** Resolves after all started queries have finished. `pool.end()` alone abandons a pending checkout. */
export async function closePgPool(pool: pg.Pool): Promise<void> {
  while (pool.waitingCount > 0) await sleep(CHECKOUT_POLL_INTERVAL_MS);
  await pool.end();
}
