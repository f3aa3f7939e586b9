import { SECOND_MS } from '@kievit/domain';
import { Logger } from '@nestjs/common';
import type { WorkerEvents, WorkerUtils } from 'graphile-worker';
import { sql, type Sql } from '../database/database.ts';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
/** Uses the database clock, which all processes share. */
const EXPIRY_CUTOFF = sql`now() - interval '45 seconds'`;

/**
 * graphile-worker keeps the jobs of a dead process locked for four hours. Each process therefore records
 * that its worker pool is alive, and unlocks the jobs of pools that have stopped doing so.
 */
export class WorkerHeartbeat {
  private readonly logger = new Logger(WorkerHeartbeat.name);
  private runningJobCount = 0;
  private timer?: NodeJS.Timeout;
  private pendingCycle?: Promise<void>;

  /** Starts when `events` reports the worker pool. Takes ownership of `workerUtils`. */
  constructor(
    private readonly workerUtils: WorkerUtils,
    events: WorkerEvents,
  ) {
    events.on('job:start', () => (this.runningJobCount += 1));
    events.on('job:complete', () => (this.runningJobCount -= 1));
    events.once('pool:create', ({ workerPool }) => {
      this.startCycle(workerPool.id);
      this.timer = setInterval(() => this.startCycle(workerPool.id), HEARTBEAT_INTERVAL_MS);
    });
  }

  async stopHeartbeat(): Promise<void> {
    clearInterval(this.timer);
    await this.pendingCycle;
    await this.workerUtils.release();
  }

  async runCycle(poolId: string): Promise<void> {
    await this.queryRows(sql`DELETE FROM worker_heartbeat WHERE updated_at < ${EXPIRY_CUTOFF}`);
    const renewedRows = await this.queryRows(
      sql`UPDATE worker_heartbeat SET updated_at = now() WHERE pool_id = ${poolId} RETURNING pool_id`,
    );
    // A database outage expires every heartbeat, so other processes get one interval to insert theirs again.
    if (renewedRows.length === 0)
      await this.queryRows(sql`INSERT INTO worker_heartbeat VALUES (${poolId}, now())`);
    else await this.unlockAbandonedJobs(poolId);
  }

  private startCycle(poolId: string): void {
    this.pendingCycle ??= this.runCycle(poolId)
      .catch((error: unknown) => this.logger.error(error))
      .finally(() => (this.pendingCycle = undefined));
  }

  private async unlockAbandonedJobs(poolId: string): Promise<void> {
    const pools = await this.queryRows<{ id: string; isAlive: boolean }>(sql`
      SELECT locked_by AS id, locked_by IN (SELECT pool_id FROM worker_heartbeat) AS "isAlive"
      FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
      GROUP BY locked_by HAVING max(locked_at) < ${EXPIRY_CUTOFF}`);
    // A live pool keeps the lock of a job that ended while the database was unreachable.
    const abandonedIds = pools
      .filter(({ id, isAlive }) => (id === poolId ? this.runningJobCount === 0 : !isAlive))
      .map(({ id }) => id);
    if (abandonedIds.length === 0) return;
    await this.workerUtils.forceUnlockWorkers(abandonedIds);
    this.logger.warn(`Unlocked the abandoned jobs of ${abandonedIds.join(', ')}`);
  }

  private async queryRows<Row extends object>({ text, values }: Sql): Promise<Row[]> {
    return (await this.workerUtils.withPgClient((client) => client.query<Row>(text, values))).rows;
  }
}
