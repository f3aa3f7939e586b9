import type { Page } from '@kievit/domain';
import type {
  FriendCounts,
  FriendRequest,
  FriendRequestsQuery,
  RequestDirection,
  SentFriendRequest,
} from '@kievit/domain/people';
import { Injectable } from '@nestjs/common';
import { maySeePerson, selectVisibleFriendIds } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Database, sql, type Sql, type Transaction } from '../database/database.ts';
import { olderThan, PAGE_SIZE, toPage } from '../http/paging.ts';
import { conflict, invalid, notFound } from '../http/refusal.ts';
import { readRelatedPeople, readRelatedPerson } from '../people/related-person.view.ts';
import { FriendshipEntity } from './friendship.entity.ts';
import { lockUserPair } from './user-pair.ts';

function selectPendingRequests(viewerId: string, direction: RequestDirection): Sql {
  const viewerColumn = direction === 'incoming' ? sql`request.addressee_id` : sql`request.requester_id`;
  const personColumn = direction === 'incoming' ? sql`request.requester_id` : sql`request.addressee_id`;
  return sql`
    SELECT request.id, ${personColumn} AS "personId", request.updated_at AS "sentAt" FROM friendship request
    WHERE ${viewerColumn} = ${viewerId} AND request.status = 'pending' AND ${maySeePerson(viewerId, personColumn)}`;
}

/** Sending, accepting and declining are idempotent, so a client can retry after a lost response. */
@Injectable()
export class FriendRequestsService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async listRequests(
    viewerId: string,
    { direction, cursor }: FriendRequestsQuery,
  ): Promise<Page<FriendRequest>> {
    const rows = await this.database.rows<{ id: string; personId: string; sentAt: Date }>(sql`
      ${selectPendingRequests(viewerId, direction)} AND ${olderThan(cursor, sql`request.updated_at, request.id`)}
      ORDER BY request.updated_at DESC, request.id DESC LIMIT ${PAGE_SIZE + 1}`);
    const page = toPage(rows, ({ sentAt, id }) => [sentAt, id]);
    const personIds = page.items.map(({ personId }) => personId);
    const people = await readRelatedPeople(this.database, viewerId, personIds, this.clock.now());
    const items = page.items.flatMap(({ id, personId, sentAt }) => {
      const person = people.find((candidate) => candidate.id === personId);
      return person ? [{ id, person, sentAt: sentAt.toISOString() }] : [];
    });
    return { items, nextCursor: page.nextCursor };
  }

  async getCounts(viewerId: string): Promise<FriendCounts> {
    const [counts] = await this.database.prepared<FriendCounts>(sql`
      SELECT (SELECT count(*)::int FROM (${selectVisibleFriendIds(viewerId)}) friend) AS friends,
        (SELECT count(*)::int FROM (${selectPendingRequests(viewerId, 'incoming')}) request) AS incoming,
        (SELECT count(*)::int FROM (${selectPendingRequests(viewerId, 'outgoing')}) request) AS outgoing`);
    if (!counts) throw new Error('The friend count query returned no row');
    return counts;
  }

  sendRequest(requesterId: string, addresseeId: string): Promise<SentFriendRequest> {
    return this.database.transaction(async (tx) => {
      await lockUserPair(tx, requesterId, addresseeId);
      const { relationship } = await readRelatedPerson(tx, requesterId, addresseeId, this.clock.now());
      switch (relationship.status) {
        case 'self':
          throw invalid('own_account', "userId must not be the caller's own id.");
        case 'friend':
          throw conflict('already_friends', `userId ${addresseeId} is already a friend.`);
        case 'cooldown':
          throw conflict(
            'request_cooldown',
            `A request to userId ${addresseeId} is not allowed before ${relationship.retryAt}.`,
          );
        case 'outgoing':
          return { id: relationship.requestId, status: 'pending' };
        case 'incoming':
          await this.markAccepted(tx, {
            id: relationship.requestId,
            requesterId: addresseeId,
            addresseeId: requesterId,
          });
          return { id: relationship.requestId, status: 'accepted' };
        case 'none':
          return { id: await this.insertRequest(tx, requesterId, addresseeId), status: 'pending' };
      }
    });
  }

  acceptRequest(addresseeId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const request = await this.lockRequest(tx, { id, addresseeId });
      if (request.status === 'declined')
        throw conflict('request_closed', `Request ${id} has status declined.`);
      // Throws 404 when the requester was hidden or requested deletion after sending the request.
      await readRelatedPerson(tx, addresseeId, request.requesterId, this.clock.now());
      if (request.status === 'pending') await this.markAccepted(tx, request);
    });
  }

  declineRequest(addresseeId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const request = await this.lockRequest(tx, { id, addresseeId });
      if (request.status === 'accepted')
        throw conflict('request_closed', `Request ${id} has status accepted.`);
      if (request.status === 'pending') {
        await tx.manager.update(FriendshipEntity, id, { status: 'declined', updatedAt: this.clock.now() });
      }
    });
  }

  cancelRequest(requesterId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { status } = await this.lockRequest(tx, { id, requesterId });
      // A declined row must remain, because it records the start of the cooldown.
      if (status !== 'pending') throw conflict('request_closed', `Request ${id} has status ${status}.`);
      await tx.manager.delete(FriendshipEntity, id);
    });
  }

  /** Locks the request's user pair and returns the row as it is under that lock. Throws 404 without a match. */
  private async lockRequest(tx: Transaction, where: Partial<FriendshipEntity>): Promise<FriendshipEntity> {
    const unlockedRequest = await tx.manager.findOneBy(FriendshipEntity, where);
    if (!unlockedRequest) throw notFound('friend request');
    await lockUserPair(tx, unlockedRequest.requesterId, unlockedRequest.addresseeId);
    const request = await tx.manager.findOneBy(FriendshipEntity, where);
    if (!request) throw notFound('friend request');
    return request;
  }

  private async insertRequest(tx: Transaction, requesterId: string, addresseeId: string): Promise<string> {
    const { id } = await tx.manager.save(FriendshipEntity, {
      requesterId,
      addresseeId,
      status: 'pending',
      updatedAt: this.clock.now(),
    });
    await this.events.emit(tx, 'activity', {
      kind: 'friendRequest',
      actorId: requesterId,
      friendshipId: id,
      recipientIds: [addresseeId],
    });
    return id;
  }

  private async markAccepted(
    tx: Transaction,
    { id, requesterId, addresseeId }: Pick<FriendshipEntity, 'id' | 'requesterId' | 'addresseeId'>,
  ): Promise<void> {
    await tx.manager.update(FriendshipEntity, id, { status: 'accepted', updatedAt: this.clock.now() });
    // Both users have now consented, which supersedes earlier declines in either direction.
    await tx.manager.delete(FriendshipEntity, { requesterId, addresseeId, status: 'declined' });
    await tx.manager.delete(FriendshipEntity, {
      requesterId: addresseeId,
      addresseeId: requesterId,
      status: 'declined',
    });
    await this.events.emit(tx, 'activity', {
      kind: 'friendAccepted',
      actorId: addresseeId,
      friendshipId: id,
      recipientIds: [requesterId],
    });
  }
}
