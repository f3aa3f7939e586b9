import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@kievit/domain';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { LessThan, MoreThan } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Jobs } from '../core/jobs.ts';
import { Database, type Transaction } from '../database/database.ts';
import { invalid, tooOften, unavailable } from '../http/refusal.ts';
import { Mailer } from '../mail/mailer.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import type { CodeMail } from './code-mail.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

/** A code mailed for one purpose is worthless for another. */
export type CodePurpose = 'sign-in' | 'delete-account';

const GUESSES_PER_CODE = 5;
const UNUSED_CODE_CAPS = [
  { withinMs: HOUR_MS, codes: 6 },
  { withinMs: DAY_MS, codes: 20 },
];

/** Proves that someone can read an address's mail. It never looks at accounts, so it cannot reveal one. */
@Injectable()
export class EmailCodesService {
  private readonly logger = new Logger(EmailCodesService.name);

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.schedule('forget-old-codes', '17 * * * *', () =>
      database.manager.delete(SignInCodeEntity, { createdAt: LessThan(clock.ago(DAY_MS)) }),
    );
  }

  async send(purpose: CodePurpose, email: string, mailWith: CodeMail): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const hashes = { emailHash: this.keyedHash(email), codeHash: this.keyedHash(purpose, email, code) };
    await this.database.transaction(async (tx) => {
      await tx.lock(`code:${email}`);
      for (const { withinMs, codes } of UNUSED_CODE_CAPS) {
        const recent = { emailHash: hashes.emailHash, createdAt: MoreThan(this.clock.ago(withinMs)) };
        if ((await tx.manager.countBy(SignInCodeEntity, recent)) >= codes) {
          throw tooOften('too_many_codes', 'Too many codes were asked for this address. Try again later.');
        }
      }
      await tx.manager.insert(SignInCodeEntity, { ...hashes, guesses: 0, createdAt: this.clock.now() });
    });
    try {
      await this.mailer.send({ to: email, ...mailWith(code) });
    } catch (error) {
      // A mail outage must not lock anyone out, but a code that was guessed at keeps counting.
      await this.database.manager.delete(SignInCodeEntity, { ...hashes, guesses: 0 });
      // The message of a mail error quotes the address, so only its code is logged.
      this.logger.error(`A code could not be mailed (${String((error as { code?: string }).code)})`);
      throw unavailable('mail_unavailable', 'The code could not be mailed. Check the address and try again.');
    }
  }

  /** Uses up the address's latest code, or throws. */
  async redeem(purpose: CodePurpose, email: string, code: string): Promise<void> {
    const emailHash = this.keyedHash(email);
    // The refusal is thrown outside the transaction, which must commit for a wrong guess to count.
    const isRight = await this.database.transaction(async (tx) => {
      await tx.lock(`code:${email}`);
      const latest = await tx.manager.findOne(SignInCodeEntity, {
        where: { emailHash },
        order: { id: 'DESC' },
      });
      const expiredUntil = this.clock.ago(SIGN_IN_CODE_MINUTES * MINUTE_MS);
      if (!latest || latest.guesses >= GUESSES_PER_CODE || latest.createdAt <= expiredUntil) return false;
      const matches = timingSafeEqual(latest.codeHash, this.keyedHash(purpose, email, code));
      if (matches) await tx.manager.delete(SignInCodeEntity, { emailHash });
      else await tx.manager.increment(SignInCodeEntity, { id: latest.id }, 'guesses', 1);
      return matches;
    });
    if (!isRight) throw invalid('wrong_code', 'This code is wrong or has expired.');
  }

  /** Deletes every code issued for `email`, whatever its purpose. */
  async deleteCodes(tx: Transaction, email: string): Promise<void> {
    await tx.manager.delete(SignInCodeEntity, { emailHash: this.keyedHash(email) });
  }

  private keyedHash(...parts: string[]): Buffer {
    return createHmac('sha256', this.settings.SECRET).update(JSON.stringify(parts)).digest();
  }
}
