import type { Page } from '@kievit/domain';
import {
  MAX_PASSKEYS_PER_USER,
  type Passkey,
  type PasskeyRegistration,
  type RegistrationOptions,
} from '@kievit/domain/passkeys';
import { Injectable } from '@nestjs/common';
import { Clock } from '../core/clock.ts';
import { Database } from '../database/database.ts';
import { conflict, notFound } from '../http/refusal.ts';
import { UsersService } from '../users/users.service.ts';
import { PasskeyChallengesService } from './passkey-challenges.service.ts';
import { PasskeyEntity } from './passkey.entity.ts';
import { serializePasskey } from './passkey.view.ts';
import { RelyingParty } from './relying-party.ts';

function assertBelowLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEYS_PER_USER) {
    throw conflict('too_many_passkeys', `An account can have at most ${MAX_PASSKEYS_PER_USER} passkeys.`);
  }
}

@Injectable()
export class PasskeysService {
  constructor(
    private readonly database: Database,
    private readonly users: UsersService,
    private readonly challenges: PasskeyChallengesService,
    private readonly relyingParty: RelyingParty,
    private readonly clock: Clock,
  ) {}

  async listPasskeys(userId: string): Promise<Page<Passkey>> {
    const passkeys = await this.findPasskeys(userId);
    return { items: passkeys.map(serializePasskey), nextCursor: null };
  }

  async startRegistration(userId: string): Promise<RegistrationOptions> {
    const passkeys = await this.findPasskeys(userId);
    // Also checked here, before the phone stores a credential that `finishRegistration` would reject.
    assertBelowLimit(passkeys.length);
    const options = await this.relyingParty.createRegistrationOptions(await this.users.get(userId), passkeys);
    await this.challenges.saveChallenge(options.challenge, userId);
    return options;
  }

  async finishRegistration(userId: string, registration: PasskeyRegistration): Promise<Passkey> {
    await this.challenges.consumeChallenge(registration.challenge, userId);
    const credential = await this.relyingParty.verifyRegistration(registration);
    return this.database.transaction(async (tx) => {
      await tx.lock(`passkeys:${userId}`);
      assertBelowLimit(await tx.manager.countBy(PasskeyEntity, { userId }));
      if (await tx.manager.existsBy(PasskeyEntity, { credentialId: credential.credentialId })) {
        throw conflict('passkey_exists', 'credential is already registered.');
      }
      const passkey = tx.manager.create(PasskeyEntity, {
        ...credential,
        userId,
        createdAt: this.clock.now(),
        lastUsedAt: null,
      });
      return serializePasskey(await tx.manager.save(passkey));
    });
  }

  async deletePasskey(userId: string, id: string): Promise<void> {
    const { affected: deletedRowCount } = await this.database.manager.delete(PasskeyEntity, { id, userId });
    if (!deletedRowCount) throw notFound('passkey');
  }

  private findPasskeys(userId: string): Promise<PasskeyEntity[]> {
    return this.database.manager.find(PasskeyEntity, { where: { userId }, order: { createdAt: 'DESC' } });
  }
}
