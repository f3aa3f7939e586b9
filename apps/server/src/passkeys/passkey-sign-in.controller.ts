import { signInSchema } from '@kievit/domain';
import {
  authenticationOptionsSchema,
  passkeyAssertionSchema,
  type PasskeyAssertion,
} from '@kievit/domain/passkeys';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { Public } from '../auth/session.guard.ts';
import { SignInAttempt } from '../http/rate-limit.ts';
import { PasskeySignInService } from './passkey-sign-in.service.ts';

@Public()
@Controller('auth/passkey')
export class PasskeySignInController {
  constructor(private readonly signIn: PasskeySignInService) {}

  @SignInAttempt()
  @Post('request')
  @ApiOperation({ summary: 'Create a challenge for signing in with a passkey' })
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: authenticationOptionsSchema })
  startSignIn() {
    return this.signIn.startSignIn();
  }

  @SignInAttempt()
  @Post('verify')
  @ApiOperation({ summary: 'Exchange a signed challenge for a token' })
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: signInSchema })
  finishSignIn(@Body({ schema: passkeyAssertionSchema }) assertion: PasskeyAssertion) {
    return this.signIn.finishSignIn(assertion);
  }
}
