import type { Page, PageQuery } from '@kievit/domain';
import type { BlockedPerson } from '@kievit/domain/people';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE, toPage } from '../http/paging.ts';
import { invalid, notFound } from '../http/refusal.ts';
import { UserEntity } from '../users/user.entity.ts';
import { BlockEntity } from './block.entity.ts';
import { deleteFriendship, findActiveFriendship, lockUserPair } from './user-pair.ts';

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listBlockedPeople(blockerId: string, { cursor }: PageQuery): Promise<Page<BlockedPerson>> {
    const rows = await this.database.rows<{ id: string; displayName: string; blockedAt: Date }>(sql`
      SELECT person.id, coalesce(person.display_name, '') AS "displayName", block.created_at AS "blockedAt"
      FROM block JOIN app_user person ON person.id = block.blocked_id
      WHERE block.blocker_id = ${blockerId} AND person.hidden_at IS NULL AND person.deletion_requested_at IS NULL
        AND ${olderThan(cursor, sql`block.created_at, person.id`)}
      ORDER BY block.created_at DESC, person.id DESC LIMIT ${PAGE_SIZE + 1}`);
    // avatarId is null because the photo route does not serve a blocked user's avatar.
    const people = rows.map((row) => ({ ...row, avatarId: null, blockedAt: row.blockedAt.toISOString() }));
    return toPage(people, ({ blockedAt, id }) => [blockedAt, id]);
  }

  /** Ends the friendship or pending request. Declined rows remain, so a block does not reset a cooldown. */
  blockUser(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw invalid('own_account', "userId must not be the caller's own id.");
    return this.database.transaction(async (tx) => {
      await lockUserPair(tx, blockerId, blockedId);
      // Not maySeePerson: a user must not be able to avoid being blocked by blocking first.
      const isExistingUser = await tx.manager.existsBy(UserEntity, {
        id: blockedId,
        deletionRequestedAt: IsNull(),
      });
      if (!isExistingUser) throw notFound('user');
      await tx.insertIfAbsent(BlockEntity, [{ blockerId, blockedId, createdAt: this.clock.now() }]);
      const friendship = await findActiveFriendship(tx, blockerId, blockedId);
      if (friendship) await deleteFriendship(tx, friendship);
    });
  }

  async unblockUser(blockerId: string, blockedId: string): Promise<void> {
    await this.database.manager.delete(BlockEntity, { blockerId, blockedId });
  }
}
