import type { Language, User } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { EmailCodesService } from '../auth/email-codes.service.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Database } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { UserEntity } from '../users/user.entity.ts';
import { toUser } from '../users/user.view.ts';
import { AccountPurgeService } from './account-purge.service.ts';
import { DELETION_MAIL } from './deletion-mail.ts';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly codes: EmailCodesService,
    private readonly purge: AccountPurgeService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  /** Mails a code whether or not `email` has an account, so that the response reveals nothing. */
  sendDeletionCode(email: string, language: Language): Promise<void> {
    return this.codes.send('delete-account', email, DELETION_MAIL[language]);
  }

  /** Throws 404 for an address without an account, but only after `code` has proved ownership of it. */
  async closeAccountByCode(email: string, code: string): Promise<void> {
    await this.codes.redeem('delete-account', email, code);
    await this.closeAccount({ email });
  }

  /** Revokes all sessions, hides the user, releases the e-mail address and enqueues the purge, atomically. */
  closeAccount(account: { id: string } | { email: string }): Promise<User> {
    return this.database.transaction(async (tx) => {
      const user = await tx.manager.findOne(UserEntity, {
        where: { ...account, deletionRequestedAt: IsNull() },
        lock: { mode: 'pessimistic_write' },
      });
      if (!user?.email) throw notFound('account');

      await this.events.emit(tx, 'accountClosing', { userId: user.id });
      await this.codes.deleteCodes(tx, user.email);
      await tx.manager.delete(SessionEntity, { userId: user.id });
      const changes = { email: null, pushToken: null, deletionRequestedAt: this.clock.now() };
      await tx.manager.update(UserEntity, user.id, changes);
      await this.purge.enqueuePurge(tx, user.id);
      return toUser(Object.assign(user, changes));
    });
  }
}
