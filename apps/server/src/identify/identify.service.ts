import type { Identification } from '@kievit/domain/identify';
import { Inject, Injectable } from '@nestjs/common';
import { CatalogueService } from '../species/catalogue.service.ts';
import { InferencePool } from './inference-pool.ts';
import type { PhotoViews } from './model-shape.ts';
import { extractViews } from './photo-views.ts';
import type { PrototypeTable } from './prototype-table.ts';
import { rankSpecies } from './rank-species.ts';
import { RequestLimiter } from './request-limiter.ts';

/** The injection token of `PrototypeTable`. */
export const PROTOTYPE_TABLE = Symbol('PrototypeTable');

@Injectable()
export class IdentifyService {
  private readonly limiter = new RequestLimiter();
  private previousDecode: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly inferencePool: InferencePool,
    private readonly catalogue: CatalogueService,
    @Inject(PROTOTYPE_TABLE) private readonly table: PrototypeTable,
  ) {}

  /** The photo stays in memory and is never stored. */
  identifyPhoto(userId: string, bytes: Uint8Array): Promise<Identification> {
    return this.limiter.runTask(userId, async () => {
      const logits = await this.inferencePool.inferLogits(await this.enqueueDecode(bytes));
      if (!logits) return { items: [], verdict: 'noBird' };
      return rankSpecies(logits, this.table, (await this.catalogue.current()).byId);
    });
  }

  /** Decodes one photo at a time, because sharp shares libuv's four threads with the compression of responses. */
  private enqueueDecode(bytes: Uint8Array): Promise<PhotoViews> {
    const views = this.previousDecode.then(() => extractViews(bytes));
    this.previousDecode = Promise.allSettled([views]);
    return views;
  }
}
