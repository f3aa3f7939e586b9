import { LIMITS } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { In, Not } from 'typeorm';
import { selectVisibleFriendIds } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Database, type Transaction } from '../database/database.ts';
import { conflict, invalid } from '../http/refusal.ts';
import { NotificationEntity } from '../notifications/notification.entity.ts';
import { assertCupOpen, lockCup, lockMembership } from './cup-lock.ts';
import { CupMemberEntity } from './cup-member.entity.ts';
import { CupEntity } from './cup.entity.ts';

interface Invitations {
  cupId: string;
  ownerId: string;
  inviteeIds: string[];
}

@Injectable()
export class CupMembersService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {
    events.on('accountClosing', (tx, { userId }) => this.removeFromAllCups(tx, userId));
  }

  /** Skips users who are already invited or joined. The caller has locked the cup. */
  async addInvitees(tx: Transaction, { cupId, ownerId, inviteeIds }: Invitations): Promise<void> {
    const members = await tx.manager.findBy(CupMemberEntity, { cupId, status: Not('left') });
    const memberIds = new Set(members.map(({ userId }) => userId));
    const newIds = [...new Set(inviteeIds)].filter((userId) => !memberIds.has(userId));
    if (newIds.length === 0) return;

    const memberCount = memberIds.size + newIds.length;
    if (memberCount > LIMITS.cupMembers) {
      throw conflict(
        'cup_full',
        `${memberCount} members and invitees exceed the limit of ${LIMITS.cupMembers}.`,
      );
    }
    const friends = await tx.rows<{ id: string }>(selectVisibleFriendIds(ownerId));
    const friendIds = new Set(friends.map(({ id }) => id));
    const invalidId = newIds.find((userId) => !friendIds.has(userId));
    if (invalidId) throw invalid('not_a_friend', `inviteeIds contains ${invalidId}, who is not a friend.`);

    const invitees = newIds.map((userId) => ({ cupId, userId, status: 'invited' as const }));
    await tx.manager.upsert(CupMemberEntity, invitees, ['cupId', 'userId']);
    // The inbox entry of a declined invitation would otherwise reappear beside the new one.
    await tx.manager.delete(NotificationEntity, { cupId, userId: In(newIds) });
    await this.events.emit(tx, 'activity', {
      kind: 'cupInvite',
      actorId: ownerId,
      cupId,
      recipientIds: newIds,
    });
  }

  /** Idempotent. A database trigger scores the sightings that the user already has. */
  joinCup(userId: string, cupId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { cup, member } = await lockMembership(tx, userId, cupId);
      if (member.status === 'joined') return;
      const now = this.clock.now();
      assertCupOpen(cup, now);
      await tx.manager.update(CupMemberEntity, { cupId, userId }, { status: 'joined', joinedAt: now });
      if (cup.ownerId === null) await tx.manager.update(CupEntity, cupId, { ownerId: userId });
    });
  }

  /** Also declines an invitation. A member cannot leave a finished cup, because that would change its result. */
  leaveCup(userId: string, cupId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { cup, member } = await lockMembership(tx, userId, cupId);
      if (member.status === 'joined') assertCupOpen(cup, this.clock.now());
      await this.removeMember(tx, cup, userId);
    });
  }

  private async removeFromAllCups(tx: Transaction, userId: string): Promise<void> {
    const memberships = await tx.manager.find(CupMemberEntity, {
      where: { userId, status: Not('left') },
      // A fixed lock order prevents deadlocks between concurrent account deletions.
      order: { cupId: 'ASC' },
    });
    for (const { cupId } of memberships) {
      const cup = await lockCup(tx, cupId);
      if (cup) await this.removeMember(tx, cup, userId);
    }
  }

  /** Transfers ownership to the earliest joined member, and deletes a cup that has no members or invitees left. */
  private async removeMember(
    tx: Transaction,
    { id: cupId, ownerId, finishedAt }: CupEntity,
    userId: string,
  ): Promise<void> {
    const remainingMembers = await tx.manager.find(CupMemberEntity, {
      // The invitations of a finished cup have expired.
      where: { cupId, userId: Not(userId), status: finishedAt ? 'joined' : Not('left') },
      order: { joinedAt: 'ASC', userId: 'ASC' },
    });
    if (remainingMembers.length === 0) {
      await tx.manager.delete(CupEntity, cupId);
      return;
    }
    await tx.manager.update(CupMemberEntity, { cupId, userId }, { status: 'left', joinedAt: null });
    if (ownerId === userId) {
      const nextOwner = remainingMembers.find(({ status }) => status === 'joined');
      await tx.manager.update(CupEntity, cupId, { ownerId: nextOwner?.userId ?? null });
    }
  }
}
