import { EventEmitter } from 'node:events';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {
  Logger as WorkerLogger,
  makeWorkerUtils,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { sql, type Transaction } from '../database/database.ts';
import { closePgPool, createPgPool } from '../database/pg-pool.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { WorkerHeartbeat } from './worker-heartbeat.ts';

export interface JobOptions {
  runAt?: Date;
  /** A waiting job with the same key is replaced. */
  key?: string;
}

export interface Job<Payload> {
  /** The job runs once the transaction commits, and never if it rolls back. */
  add(tx: Transaction, payload: Payload, options?: JobOptions): Promise<void>;
}

const CONCURRENT_JOBS = 3;

/** Background work on graphile-worker. A failed job is retried, so each must be safe to run twice. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Jobs.name);
  private readonly tasks: Record<string, (payload: unknown) => Promise<void>> = {};
  private readonly schedules: CronItem[] = [];
  private readonly runnerPgPool: Pool;
  /** Separate from `runnerPgPool`, so that a saturated pool cannot delay the heartbeat. */
  private readonly heartbeatPgPool: Pool;
  private runner?: Runner;
  private heartbeat?: WorkerHeartbeat;

  constructor(@Inject(SETTINGS) settings: Pick<Settings, 'DATABASE_URL'>) {
    this.runnerPgPool = createPgPool({ connectionString: settings.DATABASE_URL, max: CONCURRENT_JOBS + 1 });
    this.heartbeatPgPool = createPgPool({ connectionString: settings.DATABASE_URL, max: 1 });
  }

  /** Call from a constructor. The name and the payload are stored, so a later release must still read them. */
  define<Payload>(
    name: string,
    schema: z.ZodType<Payload>,
    work: (payload: Payload) => Promise<unknown>,
  ): Job<Payload> {
    this.tasks[name] = async (payload) => {
      await work(schema.parse(payload));
    };
    return {
      add: async (tx, payload, { runAt, key } = {}) => {
        await tx.rows(sql`
          SELECT 1 FROM graphile_worker.add_job(
            ${name}, ${JSON.stringify(payload)}::json, run_at => ${runAt ?? null}, job_key => ${key ?? null})`);
      },
    };
  }

  /** Call from a constructor. `cron` is in UTC; one server of many runs each turn. */
  schedule(name: string, cron: string, work: () => Promise<unknown>): void {
    this.tasks[name] = async () => {
      await work();
    };
    this.schedules.push({ task: name, match: cron, options: { maxAttempts: 3 } });
  }

  /** Does a job's work here and now, outside the queue. */
  async perform(name: string, payload: unknown = {}): Promise<void> {
    const task = this.tasks[name];
    if (!task) throw new Error(`No job is named ${name}`);
    await task(payload);
  }

  async onApplicationBootstrap(): Promise<void> {
    const events = new EventEmitter();
    const logger = new WorkerLogger(() => (level: string, message) => {
      if (level === 'error') this.logger.error(message);
      if (level === 'warning') this.logger.warn(message);
    });
    this.heartbeat = new WorkerHeartbeat(
      await makeWorkerUtils({ pgPool: this.heartbeatPgPool, logger }),
      events,
    );
    this.runner = await run({
      pgPool: this.runnerPgPool,
      concurrency: CONCURRENT_JOBS,
      noHandleSignals: true,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.schedules),
      events,
      logger,
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
    await this.heartbeat?.stopHeartbeat();
    // `runner.stop()` does not await the query that records the outcome of the last job.
    await closePgPool(this.runnerPgPool);
    await closePgPool(this.heartbeatPgPool);
  }
}
