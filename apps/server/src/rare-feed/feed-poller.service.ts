import { SECOND_MS } from '@kievit/domain';
import { createSpeciesMatcher } from '@kievit/domain/imports';
import { Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../core/clock.ts';
import { Jobs, type Job } from '../core/jobs.ts';
import { Database } from '../database/database.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { CatalogueService } from '../species/catalogue.service.ts';
import { describeFeedError, downloadFeed } from './download-feed.ts';
import { ExternalReportsService } from './external-reports.service.ts';
import { parseFeed } from './parse-feed.ts';

const POLL_JOB_NAME = 'poll-rare-feed';
const POLL_SCHEDULE = '*/5 * * * *';
const TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Polls `RARE_FEED_URL` at startup and on `POLL_SCHEDULE`. A failed poll is retried once in between. */
@Injectable()
export class FeedPollerService implements OnApplicationBootstrap {
  private readonly logger = new Logger(FeedPollerService.name);
  private readonly pollJob: Job<{ isRetry?: boolean }>;

  constructor(
    private readonly database: Database,
    private readonly catalogue: CatalogueService,
    private readonly reports: ExternalReportsService,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
    jobs: Jobs,
  ) {
    this.pollJob = jobs.define(POLL_JOB_NAME, z.object({ isRetry: z.boolean().optional() }), ({ isRetry }) =>
      this.pollFeed(isRetry),
    );
    jobs.schedule('poll-rare-feed-on-schedule', POLL_SCHEDULE, () => this.pollFeed());
  }

  async onApplicationBootstrap(): Promise<void> {
    if (!this.settings.RARE_FEED_URL) return;
    await this.database.transaction((tx) => this.pollJob.add(tx, {}, { key: POLL_JOB_NAME }));
  }

  private async pollFeed(isRetry = false): Promise<void> {
    const { RARE_FEED_URL: url, RARE_FEED_TOKEN: token } = this.settings;
    if (!url) return;
    let rows: unknown[];
    try {
      rows = await downloadFeed(url, token, TIMEOUT_MS);
    } catch (error) {
      this.logger.warn(`Polling RARE_FEED_URL failed: ${describeFeedError(error)}`);
      if (!isRetry) await this.scheduleRetry();
      return;
    }

    const { species } = await this.catalogue.current();
    const { items, invalidRowCount } = parseFeed(rows, createSpeciesMatcher(species), this.clock.now());
    if (invalidRowCount > 0) {
      this.logger.warn(
        `Skipped ${invalidRowCount} of ${rows.length} rows from RARE_FEED_URL: invalid format`,
      );
    }
    await this.reports.storeItems(items);
  }

  private scheduleRetry(): Promise<void> {
    const runAt = new Date(this.clock.now().getTime() + RETRY_DELAY_MS);
    return this.database.transaction((tx) =>
      this.pollJob.add(tx, { isRetry: true }, { runAt, key: POLL_JOB_NAME }),
    );
  }
}
