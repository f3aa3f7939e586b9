import { randomUUID } from 'node:crypto';
import type { Page } from '@kievit/domain';
import type { Comment, NewComment } from '@kievit/domain/feed';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Database, sql, type Sql, type Transaction } from '../database/database.ts';
import { decodeCursor, timeAndIdKey, toPage } from '../http/paging.ts';
import { conflict, notFound } from '../http/refusal.ts';
import { personJson } from '../users/user.view.ts';
import { isVisibleComment, requireVisibleSighting } from './reactions.query.ts';

const COMMENT_PAGE_SIZE = 100;

type CommentRow = Omit<Comment, 'createdAt'> & { createdAt: Date };

const toComment = (row: CommentRow): Comment => ({ ...row, createdAt: row.createdAt.toISOString() });

const selectComments = (viewerId: string, sightingId: string, condition: Sql) => sql`
  SELECT c.id, c.sighting_id AS "sightingId", c.user_id AS "userId", ${personJson('author')} AS author,
    c.text, c.created_at AS "createdAt"
  FROM sighting s
  JOIN comment c ON ${isVisibleComment(viewerId)}
  JOIN app_user author ON author.id = c.user_id
  WHERE s.id = ${sightingId} AND ${condition}`;

function isAfterCursor(cursor: string | undefined): Sql {
  if (!cursor) return sql`true`;
  const [createdAt, id] = decodeCursor(cursor, timeAndIdKey);
  return sql`(c.created_at, c.id) > (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** The sighting's owner and its earlier commenters, who would otherwise miss a reply. */
async function listRecipientIds(tx: Transaction, { userId, sightingId }: Comment, ownerId: string) {
  const commenters = await tx.rows<{ id: string }>(sql`
    SELECT DISTINCT c.user_id AS id FROM sighting s JOIN comment c ON ${isVisibleComment(userId)}
    WHERE s.id = ${sightingId} AND c.user_id <> s.user_id`);
  return [ownerId, ...commenters.map(({ id }) => id)].filter((id) => id !== userId);
}

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  /** Oldest first, in the order of the conversation. */
  async listComments(viewerId: string, sightingId: string, cursor?: string): Promise<Page<Comment>> {
    await requireVisibleSighting(this.database, viewerId, sightingId);
    const rows = await this.database.rows<CommentRow>(sql`
      ${selectComments(viewerId, sightingId, isAfterCursor(cursor))}
      ORDER BY c.created_at, c.id LIMIT ${COMMENT_PAGE_SIZE + 1}`);
    return toPage(rows.map(toComment), ({ createdAt, id }) => [createdAt, id], COMMENT_PAGE_SIZE);
  }

  /** Idempotent on `id`: a retry returns the stored comment and emits no second event. */
  createComment(
    userId: string,
    sightingId: string,
    { id = randomUUID(), text }: NewComment,
  ): Promise<Comment> {
    return this.database.transaction(async (tx) => {
      const { ownerId } = await requireVisibleSighting(tx, userId, sightingId);
      const inserted = await tx.row(sql`
        INSERT INTO comment (id, sighting_id, user_id, text, created_at)
        VALUES (${id}, ${sightingId}, ${userId}, ${text}, ${this.clock.now()}) ON CONFLICT DO NOTHING RETURNING id`);
      const row = await tx.row<CommentRow>(
        selectComments(userId, sightingId, sql`c.id = ${id} AND c.user_id = ${userId}`),
      );
      if (!row) throw conflict('id_taken', `Comment id ${id} is already in use.`);

      const comment = toComment(row);
      const recipientIds = inserted ? await listRecipientIds(tx, comment, ownerId) : [];
      if (recipientIds.length > 0) {
        await this.events.emit(tx, 'activity', {
          kind: 'comment',
          actorId: userId,
          sightingId,
          commentId: id,
          recipientIds,
        });
      }
      return comment;
    });
  }

  /** Allowed for the sighting's owner, and for the author even after losing access to the sighting. */
  async deleteComment(userId: string, sightingId: string, commentId: string): Promise<void> {
    const deleted = await this.database.row(sql`
      DELETE FROM comment c USING sighting s
      WHERE c.id = ${commentId} AND c.sighting_id = ${sightingId} AND s.id = c.sighting_id
        AND ${userId}::uuid IN (c.user_id, s.user_id)
      RETURNING c.id`);
    if (!deleted) throw notFound('comment');
  }
}
