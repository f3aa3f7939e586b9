import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from '../auth/auth.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { PasskeyChallengeEntity } from './passkey-challenge.entity.ts';
import { PasskeyChallengesService } from './passkey-challenges.service.ts';
import { PasskeySignInController } from './passkey-sign-in.controller.ts';
import { PasskeySignInService } from './passkey-sign-in.service.ts';
import { PasskeyEntity } from './passkey.entity.ts';
import { PasskeysController } from './passkeys.controller.ts';
import { PasskeysService } from './passkeys.service.ts';
import { RelyingParty } from './relying-party.ts';

@Module({
  imports: [TypeOrmModule.forFeature([PasskeyEntity, PasskeyChallengeEntity]), AuthModule, UsersModule],
  controllers: [PasskeysController, PasskeySignInController],
  providers: [PasskeyChallengesService, PasskeySignInService, PasskeysService, RelyingParty],
})
export class PasskeysModule {}
