import { Injectable } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { z } from 'zod';
import { Events } from '../core/events.ts';
import { Jobs, type Job } from '../core/jobs.ts';
import { Database, sql, type Transaction } from '../database/database.ts';
import { PhotoFiles } from '../photos/photo-files.ts';
import { selectTimeline } from '../sightings/timeline.query.ts';
import { UserEntity } from '../users/user.entity.ts';

/** Each batch is a separate job, so that a large account does not delay alerts in the job queue. */
export const PURGE_BATCH_SIZE = 2000;

const purgePayloadSchema = z.object({ userId: z.uuid() });

/** Deletes the rows and photo files of a closed account in the background. */
@Injectable()
export class AccountPurgeService {
  private readonly purgeJob: Job<z.infer<typeof purgePayloadSchema>>;

  constructor(
    private readonly database: Database,
    private readonly photoFiles: PhotoFiles,
    private readonly events: Events,
    jobs: Jobs,
  ) {
    this.purgeJob = jobs.define('purge-account', purgePayloadSchema, ({ userId }) =>
      this.purgeAccount(userId),
    );
    jobs.schedule('requeue-account-purges', '50 2 * * *', () => this.requeuePurges());
  }

  enqueuePurge(tx: Transaction, userId: string): Promise<void> {
    return this.purgeJob.add(tx, { userId });
  }

  private async purgeAccount(userId: string): Promise<void> {
    if ((await this.deleteSightingBatch(userId)) === PURGE_BATCH_SIZE) {
      await this.database.transaction((tx) => this.enqueuePurge(tx, userId));
      return;
    }
    // The user row is deleted last, because `requeuePurges` finds unfinished purges by it.
    await this.photoFiles.remove(this.photoFiles.pathOf(userId));
    // Foreign keys cascade this delete to every other table.
    await this.database.manager.delete(UserEntity, userId);
  }

  /** Returns the number of deleted sightings. */
  private deleteSightingBatch(userId: string): Promise<number> {
    return this.database.transaction(async (tx) => {
      await this.events.emit(tx, 'sightingsChanging', { userId });
      const deletedRows = await tx.rows(sql`
        DELETE FROM sighting
        WHERE id = ANY (ARRAY(
          SELECT id FROM (${selectTimeline(userId)}) s ORDER BY observed_at DESC LIMIT ${PURGE_BATCH_SIZE}))
        RETURNING id`);
      return deletedRows.length;
    });
  }

  /** Restarts purges whose job was lost or has exhausted its retries. */
  private requeuePurges(): Promise<void> {
    return this.database.transaction(async (tx) => {
      const closedUsers = await tx.manager.findBy(UserEntity, { deletionRequestedAt: Not(IsNull()) });
      for (const { id } of closedUsers) await this.enqueuePurge(tx, id);
    });
  }
}
