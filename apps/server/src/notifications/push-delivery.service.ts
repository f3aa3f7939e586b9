import type { Language } from '@kievit/domain';
import { buildPushContent } from '@kievit/domain/alerts';
import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../core/clock.ts';
import { Jobs, type Job } from '../core/jobs.ts';
import { PUSH_SENDER, type Push, type PushSender } from '../core/push-sender.ts';
import { Database, sql, type Transaction } from '../database/database.ts';
import { isNotificationVisible } from './notification-visibility.ts';
import type { PushState } from './notification.entity.ts';
import { selectEntries, toInboxEntry, type EntryRow } from './notification.view.ts';
import { isInQuietHours, isPushEnabled } from './push-conditions.ts';

export const PUSH_BATCH_SIZE = 500;

interface ClaimedNotification {
  id: string;
  pushState: PushState;
  pushToken: string | null;
  language: Language;
}

/** Locks a batch of pending notifications and moves each to `held`, `sent` or `skipped`. */
const claimPendingBatch = (now: Date) => sql`
  WITH batch AS (
    SELECT * FROM notification WHERE push_state = 'pending'
    ORDER BY created_at LIMIT ${PUSH_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED),
  decision AS MATERIALIZED (
    SELECT n.id, recipient.push_token, recipient.language, CASE
      WHEN NOT (${isPushEnabled(now)} AND ${isNotificationVisible(sql`n.user_id`, 'n')}) THEN 'skipped'
      WHEN ${isInQuietHours(now)} THEN 'held'
      ELSE 'sent' END AS next_state
    FROM batch n JOIN app_user recipient ON recipient.id = n.user_id)
  UPDATE notification SET push_state = next_state,
    sent_at = CASE WHEN next_state = 'sent' THEN ${now}::timestamptz END,
    deduplicate_until = CASE WHEN next_state <> 'skipped' THEN deduplicate_until END
  FROM decision WHERE decision.id = notification.id
  RETURNING notification.id, next_state AS "pushState", push_token AS "pushToken", language`;

@Injectable()
export class PushDeliveryService {
  private readonly deliveryJob: Job<object>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(PUSH_SENDER) private readonly sender: PushSender | null,
    jobs: Jobs,
  ) {
    this.deliveryJob = jobs.define('deliver-pushes', z.object({}), () => this.deliverPending());
  }

  /** Call in the transaction that inserts pending notifications. */
  scheduleDelivery(tx: Transaction): Promise<void> {
    return this.deliveryJob.add(tx, {});
  }

  async deliverPending(): Promise<void> {
    let rowCount: number;
    do {
      rowCount = await this.database.transaction((tx) => this.deliverBatch(tx));
    } while (rowCount === PUSH_BATCH_SIZE);
  }

  /** Makes held friend activity pending again once quiet hours have ended, unless it was read meanwhile. */
  async releaseHeldActivity(tx: Transaction): Promise<void> {
    await tx.rows(sql`
      UPDATE notification n SET push_state = CASE WHEN n.read_at IS NULL THEN 'pending' ELSE 'skipped' END
      FROM app_user recipient
      WHERE recipient.id = n.user_id AND n.push_state = 'held' AND n.kind NOT IN ('wish', 'rareNearby')
        AND NOT ${isInQuietHours(this.clock.now())}`);
  }

  /** Sends before the commit, so that a sender error or a crash leaves the batch pending. Returns its size. */
  private async deliverBatch(tx: Transaction): Promise<number> {
    const batch = await tx.rows<ClaimedNotification>(claimPendingBatch(this.clock.now()));
    const sendable = batch.filter(({ pushState, pushToken }) => pushState === 'sent' && pushToken !== null);
    if (this.sender && sendable.length > 0) await this.sender.send(await this.buildPushes(tx, sendable));
    return batch.length;
  }

  private async buildPushes(tx: Transaction, notifications: ClaimedNotification[]): Promise<Push[]> {
    const viewer = sql`n.user_id`;
    // Visibility is checked again because this statement has a later snapshot than the claim.
    const rows = await tx.rows<EntryRow>(
      selectEntries(
        viewer,
        sql`SELECT * FROM notification n
          WHERE n.id = ANY (${notifications.map(({ id }) => id)}) AND ${isNotificationVisible(viewer, 'n')}`,
      ),
    );
    const entriesById = new Map(rows.map((row) => [row.id, toInboxEntry(row)]));
    const now = this.clock.now();
    return notifications.flatMap(({ id, pushToken, language }) => {
      const entry = entriesById.get(id);
      return entry && pushToken ? [{ token: pushToken, ...buildPushContent(entry, language, now) }] : [];
    });
  }
}
