import { hash, randomBytes } from 'node:crypto';
import type { SignIn } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database, sql, type Transaction } from '../database/database.ts';
import { defineStatement } from '../database/statement.ts';
import { UserEntity } from '../users/user.entity.ts';
import { toUser } from '../users/user.view.ts';
import { SessionEntity } from './session.entity.ts';

export type Session = Pick<SessionEntity, 'userId' | 'tokenHash'>;

const TOKEN_BYTES = 32;

export const hashToken = (token: string) => hash('sha256', token, 'buffer');

const selectSessionUser = defineStatement<Pick<Session, 'tokenHash'>>(
  (getPlaceholder) =>
    sql`SELECT user_id AS "userId" FROM session WHERE token_hash = ${getPlaceholder('tokenHash')}`,
);

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async start(tx: Transaction, user: UserEntity): Promise<SignIn> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await tx.manager.insert(SessionEntity, {
      tokenHash: hashToken(token),
      userId: user.id,
      createdAt: this.clock.now(),
    });
    return { token, user: toUser(user) };
  }

  async find(token: string): Promise<Session | undefined> {
    const tokenHash = hashToken(token);
    const [found] = await this.database.prepared<{ userId: string }>(selectSessionUser({ tokenHash }));
    return found && { userId: found.userId, tokenHash };
  }

  /** The push token goes too, so that whoever uses the phone next gets none of this account's alerts. */
  end({ userId, tokenHash }: Session): Promise<void> {
    return this.database.transaction(async ({ manager }) => {
      await manager.update(UserEntity, userId, { pushToken: null });
      await manager.delete(SessionEntity, { tokenHash });
    });
  }
}
