import { randomUUID } from 'node:crypto';
import { hasCupEnded, type CreatedCup, type NewCup } from '@kievit/domain/cups';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../database/database.ts';
import { conflict, invalid, notFound } from '../http/refusal.ts';
import { assertCupOpen, lockCup } from './cup-lock.ts';
import { CupMemberEntity } from './cup-member.entity.ts';
import { CupMembersService } from './cup-members.service.ts';
import { CupEntity } from './cup.entity.ts';

/** The organiser's operations. */
@Injectable()
export class CupsService {
  constructor(
    private readonly database: Database,
    private readonly members: CupMembersService,
    private readonly clock: Clock,
  ) {}

  /** Idempotent when the request has an `id`. */
  createCup(ownerId: string, { id = randomUUID(), inviteeIds, ...fields }: NewCup): Promise<CreatedCup> {
    return this.database.transaction(async (tx) => {
      const now = this.clock.now();
      if (hasCupEnded(fields.endDate, now))
        throw invalid('end_in_past', `endDate ${fields.endDate} is in the past.`);

      const cup = { id, ownerId, ...fields };
      // A row lock cannot serialize requests for a row that does not exist yet.
      await tx.lock(`cup:${id}`);
      const existingCup = await lockCup(tx, id);
      if (!existingCup) {
        await tx.manager.insert(CupEntity, cup);
        await tx.manager.insert(CupMemberEntity, {
          cupId: id,
          userId: ownerId,
          status: 'joined',
          joinedAt: now,
        });
      } else if (!(await tx.manager.existsBy(CupEntity, cup))) {
        throw conflict('id_taken', `Cup id ${id} is already in use with different fields.`);
      }
      await this.members.addInvitees(tx, { cupId: id, ownerId, inviteeIds });
      return { id };
    });
  }

  inviteFriends(ownerId: string, cupId: string, inviteeIds: string[]): Promise<void> {
    return this.runAsOwner(ownerId, cupId, (tx) =>
      this.members.addInvitees(tx, { cupId, ownerId, inviteeIds }),
    );
  }

  renameCup(ownerId: string, cupId: string, name: string): Promise<void> {
    return this.runAsOwner(ownerId, cupId, (tx) => tx.manager.update(CupEntity, cupId, { name }));
  }

  deleteCup(ownerId: string, cupId: string): Promise<void> {
    return this.runAsOwner(ownerId, cupId, (tx) => tx.manager.delete(CupEntity, cupId));
  }

  /** Runs `writeCup` under the cup's lock. Throws 404 unless `userId` owns the cup, and 409 once it has ended. */
  private runAsOwner(
    userId: string,
    cupId: string,
    writeCup: (tx: Transaction) => Promise<unknown>,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const cup = await lockCup(tx, cupId);
      if (cup?.ownerId !== userId) throw notFound('cup owned by the caller');
      assertCupOpen(cup, this.clock.now());
      await writeCup(tx);
    });
  }
}
