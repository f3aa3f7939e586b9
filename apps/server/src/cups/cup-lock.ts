import { Not } from 'typeorm';
import type { Transaction } from '../database/database.ts';
import { conflict, notFound } from '../http/refusal.ts';
import { CupMemberEntity } from './cup-member.entity.ts';
import { CupEntity } from './cup.entity.ts';

/** Serializes the writes to a cup and its memberships. This lock mode does not block the members' sighting writes. */
export const lockCup = (tx: Transaction, cupId: string) =>
  tx.manager.findOne(CupEntity, { where: { id: cupId }, lock: { mode: 'for_no_key_update' } });

/** Locks the cup. Throws 404 unless `userId` is a member or an invitee. */
export async function lockMembership(tx: Transaction, userId: string, cupId: string) {
  const cup = await lockCup(tx, cupId);
  const member = await tx.manager.findOneBy(CupMemberEntity, { cupId, userId, status: Not('left') });
  if (!cup || !member) throw notFound('cup');
  return { cup, member };
}

export function assertCupOpen({ id, endDate, endsAt, finishedAt }: CupEntity, now: Date): void {
  if (finishedAt || endsAt <= now)
    throw conflict('cup_finished', `Cup ${id} is read-only after endDate ${endDate}.`);
}
