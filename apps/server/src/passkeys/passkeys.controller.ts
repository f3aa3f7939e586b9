import { pageSchema } from '@kievit/domain';
import {
  passkeyRegistrationSchema,
  passkeySchema,
  registrationOptionsSchema,
  type PasskeyRegistration,
} from '@kievit/domain/passkeys';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { PasskeysService } from './passkeys.service.ts';

@Controller('me/passkeys')
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Get()
  @ApiOkResponse({ standardSchema: pageSchema(passkeySchema) })
  listPasskeys(@UserId() userId: string) {
    return this.passkeys.listPasskeys(userId);
  }

  @Post('options')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: registrationOptionsSchema })
  startRegistration(@UserId() userId: string) {
    return this.passkeys.startRegistration(userId);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: passkeySchema })
  finishRegistration(
    @UserId() userId: string,
    @Body({ schema: passkeyRegistrationSchema }) registration: PasskeyRegistration,
  ) {
    return this.passkeys.finishRegistration(userId, registration);
  }

  @Delete(':id')
  @HttpCode(204)
  deletePasskey(@UserId() userId: string, @IdParam() id: string) {
    return this.passkeys.deletePasskey(userId, id);
  }
}
