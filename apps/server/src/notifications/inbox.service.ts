import { DAY_MS, type Page } from '@kievit/domain';
import type { InboxEntry, UnreadCount } from '@kievit/domain/alerts';
import { Injectable } from '@nestjs/common';
import { IsNull, LessThan, LessThanOrEqual } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Jobs } from '../core/jobs.ts';
import { Database, raw, sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE, toPage } from '../http/paging.ts';
import { notFound } from '../http/refusal.ts';
import { isNotificationVisible } from './notification-visibility.ts';
import { NotificationEntity } from './notification.entity.ts';
import { isInboxEntry, selectEntries, toInboxEntry, type EntryRow } from './notification.view.ts';
import { isInQuietHours, isPushEnabled } from './push-conditions.ts';

const RETENTION_MS = 90 * DAY_MS;
/** The app shows larger counts as "99+". */
const MAX_UNREAD_COUNT = 100;

/** A literal: with a LIMIT parameter PostgreSQL replans every call, which takes longer than these queries run. */
const buildLimit = (rowCount: number) => raw(`LIMIT ${rowCount}`);

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.schedule('expire-notifications', '23 2 * * *', () =>
      database.manager.delete(NotificationEntity, { createdAt: LessThan(clock.ago(RETENTION_MS)) }),
    );
  }

  async listEntries(userId: string, cursor?: string): Promise<Page<InboxEntry>> {
    const page = sql`
      SELECT * FROM notification n WHERE ${isInboxEntry(userId)} AND ${olderThan(cursor, sql`n.created_at, n.id`)}
      ORDER BY n.created_at DESC, n.id DESC ${buildLimit(PAGE_SIZE + 1)}`;
    const rows = await this.database.prepared<EntryRow>(selectEntries(userId, page));
    return toPage(rows.map(toInboxEntry), ({ createdAt, id }) => [createdAt, id]);
  }

  /** The unread entries that a phone without a push gateway should raise now. Empty during quiet hours. */
  async listDueEntries(userId: string): Promise<Page<InboxEntry>> {
    const now = this.clock.now();
    const due = sql`
      SELECT n.* FROM notification n JOIN app_user recipient ON recipient.id = n.user_id
      WHERE n.user_id = ${userId} AND n.push_state = 'sent' AND n.read_at IS NULL
        AND ${isPushEnabled(now)} AND NOT ${isInQuietHours(now)} AND ${isNotificationVisible(userId, 'n')}
      ORDER BY n.created_at DESC, n.id DESC ${buildLimit(PAGE_SIZE)}`;
    const rows = await this.database.prepared<EntryRow>(selectEntries(userId, due));
    return { items: rows.map(toInboxEntry), nextCursor: null };
  }

  async countUnread(userId: string): Promise<UnreadCount> {
    const rows = await this.database.prepared(sql`
      SELECT 1 FROM notification n WHERE n.read_at IS NULL AND ${isInboxEntry(userId)} ${buildLimit(MAX_UNREAD_COUNT)}`);
    return { count: rows.length };
  }

  async markReadUntil(userId: string, until: Date): Promise<void> {
    await this.database.manager.update(
      NotificationEntity,
      { userId, readAt: IsNull(), createdAt: LessThanOrEqual(until) },
      { readAt: this.clock.now() },
    );
  }

  /** For a like, this marks all likes of that sighting, since they form one entry. */
  async markEntryRead(userId: string, id: string): Promise<void> {
    const { manager } = this.database;
    const notification = await manager.findOneBy(NotificationEntity, { id, userId });
    if (!notification) throw notFound('notification');
    const { kind, sightingId } = notification;
    const entry = kind === 'like' && sightingId ? { kind, sightingId } : { id };
    await manager.update(
      NotificationEntity,
      { ...entry, userId, readAt: IsNull() },
      { readAt: this.clock.now() },
    );
  }
}
