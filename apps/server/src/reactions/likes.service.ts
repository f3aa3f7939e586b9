import type { Page, Person } from '@kievit/domain';
import type { Like, Reactions } from '@kievit/domain/feed';
import { Injectable } from '@nestjs/common';
import { maySeeSighting } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Database, sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE, toPage } from '../http/paging.ts';
import { notFound } from '../http/refusal.ts';
import { personJson } from '../users/user.view.ts';
import { LikeEntity } from './like.entity.ts';
import { buildReactionCountColumns, isVisibleLike, requireVisibleSighting } from './reactions.query.ts';

@Injectable()
export class LikesService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async getReactions(viewerId: string, sightingId: string): Promise<Reactions> {
    const [reactions] = await this.database.prepared<Reactions>(sql`
      SELECT ${buildReactionCountColumns(viewerId)}, ARRAY(
        SELECT ${personJson('liker')} FROM sighting_like l JOIN app_user liker ON liker.id = l.user_id
        WHERE ${isVisibleLike(viewerId)} ORDER BY l.created_at DESC, l.user_id DESC LIMIT 3) AS "recentLikers"
      FROM sighting s WHERE s.id = ${sightingId} AND ${maySeeSighting(viewerId, 's')}`);
    if (!reactions) throw notFound('sighting');
    return reactions;
  }

  async listLikes(viewerId: string, sightingId: string, cursor?: string): Promise<Page<Like>> {
    await requireVisibleSighting(this.database, viewerId, sightingId);
    const rows = await this.database.rows<{ person: Person; createdAt: Date }>(sql`
      SELECT ${personJson('liker')} AS person, l.created_at AS "createdAt"
      FROM sighting s
      JOIN sighting_like l ON ${isVisibleLike(viewerId)}
      JOIN app_user liker ON liker.id = l.user_id
      WHERE s.id = ${sightingId} AND ${olderThan(cursor, sql`l.created_at, l.user_id`)}
      ORDER BY l.created_at DESC, l.user_id DESC LIMIT ${PAGE_SIZE + 1}`);
    return toPage(
      rows.map(({ person, createdAt }) => ({ person, createdAt: createdAt.toISOString() })),
      ({ createdAt, person }) => [createdAt, person.id],
    );
  }

  async addLike(userId: string, sightingId: string): Promise<Reactions> {
    await this.database.transaction(async (tx) => {
      const { ownerId } = await requireVisibleSighting(tx, userId, sightingId);
      const inserted = await tx.row(sql`
        INSERT INTO sighting_like (sighting_id, user_id, created_at)
        VALUES (${sightingId}, ${userId}, ${this.clock.now()}) ON CONFLICT DO NOTHING RETURNING sighting_id`);
      if (!inserted || ownerId === userId) return;
      await this.events.emit(tx, 'activity', {
        kind: 'like',
        actorId: userId,
        sightingId,
        recipientIds: [ownerId],
      });
    });
    return this.getReactions(userId, sightingId);
  }

  async removeLike(userId: string, sightingId: string): Promise<Reactions> {
    await this.database.manager.delete(LikeEntity, { sightingId, userId });
    return this.getReactions(userId, sightingId);
  }
}
