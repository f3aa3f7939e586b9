import { pageSchema } from '@kievit/domain';
import {
  passkeyRegistrationSchema,
  passkeySchema,
  registrationOptionsSchema,
  type PasskeyRegistration,
} from '@kievit/domain/passkeys';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { PasskeysService } from './passkeys.service.ts';

@Controller('me/passkeys')
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Get()
  @ApiOperation({ summary: 'List own passkeys' })
  @ApiOkResponse({ standardSchema: pageSchema(passkeySchema) })
  listPasskeys(@UserId() userId: string) {
    return this.passkeys.listPasskeys(userId);
  }

  @Post('options')
  @ApiOperation({ summary: 'Create a challenge for registering a passkey' })
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: registrationOptionsSchema })
  startRegistration(@UserId() userId: string) {
    return this.passkeys.startRegistration(userId);
  }

  @Post()
  @ApiOperation({ summary: 'Register a passkey' })
  @ApiCreatedResponse({ standardSchema: passkeySchema })
  finishRegistration(
    @UserId() userId: string,
    @Body({ schema: passkeyRegistrationSchema }) registration: PasskeyRegistration,
  ) {
    return this.passkeys.finishRegistration(userId, registration);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete a passkey' })
  @HttpCode(204)
  deletePasskey(@UserId() userId: string, @IdParam() id: string) {
    return this.passkeys.deletePasskey(userId, id);
  }
}
