import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthController } from './auth.controller.ts';
import { EmailCodesService } from './email-codes.service.ts';
import { SessionEntity } from './session.entity.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SessionEntity, SignInCodeEntity])],
  controllers: [AuthController],
  providers: [EmailCodesService, SessionsService, SignInService],
  exports: [EmailCodesService, SessionsService],
})
export class AuthModule {}
