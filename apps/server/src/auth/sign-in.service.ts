import type { CodeRequest, CodeVerification, SignIn } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database } from '../database/database.ts';
import { UserEntity } from '../users/user.entity.ts';
import { SIGN_IN_MAIL } from './code-mail.ts';
import { EmailCodesService } from './email-codes.service.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly codes: EmailCodesService,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  requestCode({ email, language }: CodeRequest): Promise<void> {
    return this.codes.send('sign-in', email, SIGN_IN_MAIL[language]);
  }

  /** The first sign-in with an address makes its account. */
  async verifyCode({ email, code, language }: CodeVerification): Promise<SignIn> {
    await this.codes.redeem('sign-in', email, code);
    return this.database.transaction(async (tx) => {
      // The lock keeps a deletion at the same instant from missing the new session.
      const withAddress = { where: { email }, lock: { mode: 'pessimistic_read' } } as const;
      if (!(await tx.manager.findOne(UserEntity, withAddress))) {
        await tx.manager.insert(UserEntity, { email, language, createdAt: this.clock.now() });
      }
      return this.sessions.start(tx, await tx.manager.findOneOrFail(UserEntity, withAddress));
    });
  }
}
