import { Not } from 'typeorm';
import type { Transaction } from '../database/database.ts';
import { FriendPreferenceEntity } from './friend-preference.entity.ts';
import { FriendshipEntity } from './friendship.entity.ts';

/** Serialises all relationship writes between two users, in either argument order, until `tx` ends. */
export function lockUserPair(tx: Transaction, userId: string, otherId: string): Promise<void> {
  return tx.lock(`user-pair:${[userId, otherId].sort().join(':')}`);
}

/** Returns the pair's pending or accepted row. A unique index allows at most one. */
export function findActiveFriendship(tx: Transaction, userId: string, otherId: string) {
  return tx.manager.findOneBy(FriendshipEntity, [
    { requesterId: userId, addresseeId: otherId, status: Not('declined') },
    { requesterId: otherId, addresseeId: userId, status: Not('declined') },
  ]);
}

/** Deletes `friendship` and the preferences that its two users stored for each other. */
export async function deleteFriendship(tx: Transaction, friendship: FriendshipEntity): Promise<void> {
  const { id, requesterId, addresseeId } = friendship;
  await tx.manager.delete(FriendshipEntity, id);
  await tx.manager.delete(FriendPreferenceEntity, { userId: requesterId, friendId: addresseeId });
  await tx.manager.delete(FriendPreferenceEntity, { userId: addresseeId, friendId: requesterId });
}
