import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { IsNull, LessThanOrEqual } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Jobs } from '../core/jobs.ts';
import { Database, sql, type Transaction } from '../database/database.ts';
import { CupMemberEntity } from './cup-member.entity.ts';
import { CupEntity } from './cup.entity.ts';
import { selectVisibleCups } from './cup.view.ts';

/**
 * Ends cups. The scoring triggers ignore every write whose time is at or after `ends_at`, so scores are frozen
 * from midnight. Finishing waits for the writes that started earlier, then publishes the result.
 */
@Injectable()
export class CupFinishService implements OnApplicationBootstrap {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    events.on('sightingsChanging', (tx) => this.setWriteTime(tx));
    jobs.schedule('finish-cups', '*/15 * * * *', () => this.finishEndedCups());
  }

  onApplicationBootstrap(): Promise<void> {
    return this.finishEndedCups();
  }

  /** Call before a read, so that the status of a cup never depends on the job having run. */
  async finishEndedCupsOfUser(userId: string): Promise<void> {
    const cups = await this.database.prepared<{ id: string }>(sql`
      SELECT id FROM (${selectVisibleCups(userId)}) c WHERE finished_at IS NULL AND ends_at <= ${this.clock.now()}`);
    for (const { id } of cups) await this.finishCup(id);
  }

  private async finishEndedCups(): Promise<void> {
    const cups = await this.database.manager.findBy(CupEntity, {
      finishedAt: IsNull(),
      endsAt: LessThanOrEqual(this.clock.now()),
    });
    for (const { id } of cups) await this.finishCup(id);
  }

  /** Passes the current time to the view `open_cup`, for the duration of `tx`. */
  private async setWriteTime(tx: Transaction): Promise<void> {
    await tx.prepared(sql`SELECT set_config('kievit.write_time', ${this.clock.now().toISOString()}, true)`);
  }

  private finishCup(cupId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      // The notifications need these locks. Account deletion also locks the user first and the cup second.
      await tx.rows(sql`
        SELECT FROM app_user WHERE id IN (SELECT user_id FROM cup_member WHERE cup_id = ${cupId}) FOR KEY SHARE`);
      const cup = await tx.manager.findOne(CupEntity, {
        where: { id: cupId, finishedAt: IsNull() },
        lock: { mode: 'pessimistic_write' },
      });
      if (!cup) return;

      const members = await tx.manager.findBy(CupMemberEntity, { cupId, status: 'joined' });
      if (members.length === 0) {
        await tx.manager.delete(CupEntity, cupId);
        return;
      }
      await tx.manager.update(CupEntity, cupId, { finishedAt: this.clock.now() });
      const recipientIds = members.map(({ userId }) => userId);
      await this.events.emit(tx, 'activity', { kind: 'cupFinished', cupId, recipientIds });
    });
  }
}
