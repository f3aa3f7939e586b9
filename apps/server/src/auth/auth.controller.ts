import {
  codeRequestSchema,
  codeVerificationSchema,
  signInSchema,
  type CodeRequest,
  type CodeVerification,
} from '@kievit/domain';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { SignInAttempt } from '../http/rate-limit.ts';
import { CurrentSession, Public } from './session.guard.ts';
import { SessionsService, type Session } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @SignInAttempt()
  @Post('code/request')
  @ApiOperation({ summary: 'Mail a sign-in code' })
  @HttpCode(204)
  requestCode(@Body({ schema: codeRequestSchema }) request: CodeRequest) {
    return this.signIn.requestCode(request);
  }

  @Public()
  @SignInAttempt()
  @Post('code/verify')
  @ApiOperation({ summary: 'Exchange a code for a token, creating the account on first use' })
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: signInSchema })
  verifyCode(@Body({ schema: codeVerificationSchema }) verification: CodeVerification) {
    return this.signIn.verifyCode(verification);
  }

  @Post('sign-out')
  @ApiOperation({ summary: 'Revoke this token and clear the push token' })
  @HttpCode(204)
  signOut(@CurrentSession() session: Session) {
    return this.sessions.end(session);
  }
}
