import { idSchema } from '@kievit/domain';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { z } from 'zod';
import { Events } from '../core/events.ts';
import { Jobs, type Job } from '../core/jobs.ts';
import { Database, sql, type Transaction } from '../database/database.ts';
import { PushDeliveryService } from '../notifications/push-delivery.service.ts';
import type { SightingEntity } from '../sightings/sighting.entity.ts';
import { FriendHighlightsService } from './friend-highlights.service.ts';
import { RadarAlertsService } from './radar-alerts.service.ts';

/** Whether a save can concern users whom the previous version did not. */
function canReachNewRecipients(sighting: SightingEntity, before: SightingEntity | null): boolean {
  if (sighting.source !== 'app' || sighting.visibility === 'private') return false;
  return (
    before?.visibility !== sighting.visibility ||
    before.speciesId !== sighting.speciesId ||
    before.cell !== sighting.cell ||
    before.observedAt.getTime() !== sighting.observedAt.getTime()
  );
}

/** Runs the fan-out in the background, so that the time of a save does not depend on the number of recipients. */
@Injectable()
export class AlertJobsService implements OnApplicationBootstrap {
  private readonly fanOutJob: Job<{ reportId: string }>;
  private readonly startupJob: Job<object>;

  constructor(
    private readonly database: Database,
    private readonly radarAlerts: RadarAlertsService,
    private readonly highlights: FriendHighlightsService,
    private readonly delivery: PushDeliveryService,
    events: Events,
    jobs: Jobs,
  ) {
    this.fanOutJob = jobs.define('fan-out-report', z.object({ reportId: idSchema }), ({ reportId }) =>
      this.fanOutReport(reportId),
    );
    this.startupJob = jobs.define('resume-alerts', z.object({}), () => this.processBacklog());
    jobs.schedule('process-alert-backlog', '* * * * *', () => this.processBacklog());
    events.on('sightingSaved', async (tx, { sighting, before }) => {
      if (canReachNewRecipients(sighting, before)) await this.scheduleFanOut(tx, sighting.id);
    });
  }

  async onApplicationBootstrap(): Promise<void> {
    const unfinishedWork = await this.database.row(sql`
      SELECT 1 FROM pending_fan_out UNION ALL SELECT 1 FROM notification WHERE push_state = 'pending' LIMIT 1`);
    if (unfinishedWork) await this.database.transaction((tx) => this.startupJob.add(tx, {}));
  }

  /** `reportId` is the id of a sighting or of an external radar item. Call in the transaction that writes it. */
  async scheduleFanOut(tx: Transaction, reportId: string): Promise<void> {
    await tx.prepared(sql`INSERT INTO pending_fan_out VALUES (${reportId}) ON CONFLICT DO NOTHING`);
    await this.fanOutJob.add(tx, { reportId });
  }

  private async fanOutReport(reportId: string): Promise<void> {
    await this.radarAlerts.raiseAlerts(reportId);
    await this.highlights.raiseHighlights(reportId);
    await this.database.prepared(sql`DELETE FROM pending_fan_out WHERE report_id = ${reportId}`);
  }

  /** Sends what quiet hours held, and finishes the work of jobs that a crash interrupted. */
  private async processBacklog(): Promise<void> {
    await this.database.transaction(async (tx) => {
      await tx.lock('release-held-notifications');
      await this.radarAlerts.releaseHeldAlerts(tx);
      await this.delivery.releaseHeldActivity(tx);
    });
    const pendingFanOuts = await this.database.rows<{ reportId: string }>(
      sql`SELECT report_id AS "reportId" FROM pending_fan_out`,
    );
    for (const { reportId } of pendingFanOuts) await this.fanOutReport(reportId);
    await this.delivery.deliverPending();
  }
}
