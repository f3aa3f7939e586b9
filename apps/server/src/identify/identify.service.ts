import type { Identification } from '@kievit/domain/identify';
import { Inject, Injectable } from '@nestjs/common';
import { unavailable } from '../http/refusal.ts';
import { RequestLimiter } from '../http/request-limiter.ts';
import { CatalogueService } from '../species/catalogue.service.ts';
import { InferencePool } from './inference-pool.ts';
import { extractViews } from './photo-views.ts';
import type { PrototypeTable } from './prototype-table.ts';
import { rankSpecies } from './rank-species.ts';

/** A full queue takes about 3 s, well within the app's 10 s timeout. */
export const MAX_PENDING_REQUESTS = 24;
export const MAX_PENDING_REQUESTS_PER_USER = 12;

/** The injection token of `PrototypeTable`. */
export const PROTOTYPE_TABLE = Symbol('PrototypeTable');

@Injectable()
export class IdentifyService {
  /** Unlike piscina's `maxQueue`, it rejects a photo before it is decoded. */
  private readonly limiter = new RequestLimiter({
    maxPendingCount: MAX_PENDING_REQUESTS,
    maxPendingCountPerUser: MAX_PENDING_REQUESTS_PER_USER,
    createBusyError: () =>
      unavailable('recognition_busy', `The queue is at its limit of ${MAX_PENDING_REQUESTS} photos.`),
  });

  constructor(
    private readonly inferencePool: InferencePool,
    private readonly catalogue: CatalogueService,
    @Inject(PROTOTYPE_TABLE) private readonly table: PrototypeTable,
  ) {}

  /** The photo stays in memory and is never stored. */
  identifyPhoto(userId: string, bytes: Uint8Array): Promise<Identification> {
    return this.limiter.runTask(userId, async () => {
      // One photo at a time, because sharp shares libuv's four threads with the compression of responses.
      const views = await this.limiter.runExclusive(() => extractViews(bytes));
      const logits = await this.inferencePool.inferLogits(views);
      if (!logits) return { items: [], verdict: 'noBird' };
      return rankSpecies(logits, this.table, (await this.catalogue.current()).byId);
    });
  }
}
