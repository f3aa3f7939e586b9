import type { SignIn } from '@kievit/domain';
import type { AuthenticationOptions, PasskeyAssertion } from '@kievit/domain/passkeys';
import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { SessionsService } from '../auth/sessions.service.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../database/database.ts';
import { invalid } from '../http/refusal.ts';
import { UserEntity } from '../users/user.entity.ts';
import { PasskeyChallengesService } from './passkey-challenges.service.ts';
import { PasskeyEntity } from './passkey.entity.ts';
import { RelyingParty } from './relying-party.ts';

const createUnknownPasskeyError = () => invalid('unknown_passkey', 'credential.id is not registered.');

@Injectable()
export class PasskeySignInService {
  constructor(
    private readonly database: Database,
    private readonly challenges: PasskeyChallengesService,
    private readonly relyingParty: RelyingParty,
    private readonly sessions: SessionsService,
    private readonly clock: Clock,
  ) {}

  async startSignIn(): Promise<AuthenticationOptions> {
    const options = await this.relyingParty.createAuthenticationOptions();
    await this.challenges.saveChallenge(options.challenge, null);
    return options;
  }

  async finishSignIn(assertion: PasskeyAssertion): Promise<SignIn> {
    await this.challenges.consumeChallenge(assertion.challenge, null);
    const credentialId = assertion.credential.id.replaceAll('=', '');
    const passkey = await this.database.manager.findOneBy(PasskeyEntity, { credentialId });
    if (!passkey) throw createUnknownPasskeyError();
    const signatureCount = await this.relyingParty.verifyAssertion(assertion, passkey);

    return this.database.transaction(async (tx) => {
      // The row lock serializes this with account deletion, which would otherwise miss the new session.
      const user = await tx.manager.findOne(UserEntity, {
        where: { id: passkey.userId, deletionRequestedAt: IsNull() },
        lock: { mode: 'pessimistic_read' },
      });
      if (!user) throw createUnknownPasskeyError();
      await tx.manager.update(PasskeyEntity, passkey.id, { signatureCount, lastUsedAt: this.clock.now() });
      return this.sessions.start(tx, user);
    });
  }
}
