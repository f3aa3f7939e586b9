import { extname, join } from 'node:path';
import { MINUTE_MS } from '@kievit/domain';
import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { unavailable } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import type { PhotoViews } from './model-shape.ts';
import { MissingWeightsError, readModelWeights, type ModelWeights } from './model-weights.ts';
import type { Vector } from './vector-math.ts';

/** `.ts` when running from source, and `.js` in the compiled server. */
const WORKER_PATH = join(import.meta.dirname, `inference-worker${extname(import.meta.filename)}`);
/** Far above the time for a full queue. It only ensures that a stuck worker is replaced. */
const TASK_TIMEOUT_MS = MINUTE_MS;

type WorkerPool = Piscina<PhotoViews, Vector | null>;

/** Runs the networks in one worker thread, which starts with the first photo after the weights are present. */
@Injectable()
export class InferencePool implements OnApplicationShutdown {
  private readonly logger = new Logger(InferencePool.name);
  private pool: WorkerPool | undefined;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** Returns null if the photo shows no bird. Throws a 503 if the weights are missing or the worker fails. */
  async inferLogits(views: PhotoViews): Promise<Vector | null> {
    const pool = this.pool ?? (await this.startPool());
    try {
      return await pool.run(views, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    } catch (error) {
      this.logger.error(error);
      // An aborted WebAssembly instance is unusable, so the next photo starts a new worker.
      if (this.pool === pool) await this.stopPool();
      throw unavailable('recognition_unavailable', 'The inference worker failed.');
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.stopPool();
  }

  private async startPool(): Promise<WorkerPool> {
    const weights = await this.readWeights();
    // A concurrent request may have started the pool during the read.
    if (this.pool) return this.pool;
    this.pool = new Piscina({ filename: WORKER_PATH, workerData: weights, minThreads: 1, maxThreads: 1 });
    this.pool.on('error', (error: unknown) => this.logger.error(error));
    return this.pool;
  }

  private async stopPool(): Promise<void> {
    const { pool } = this;
    this.pool = undefined;
    await pool?.destroy();
  }

  private async readWeights(): Promise<ModelWeights> {
    try {
      return await readModelWeights(this.settings.CONTENT_DIR);
    } catch (error) {
      if (!(error instanceof MissingWeightsError)) throw error;
      this.logger.warn(error.message);
      throw unavailable('recognition_unavailable', 'The recognition model is not installed on this server.');
    }
  }
}
