import { userChangesSchema, userSchema, type UserChanges } from '@kievit/domain';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
@ApiOkResponse({ standardSchema: userSchema })
export class MeController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @ApiOperation({ summary: 'Get the account and its settings' })
  getAccount(@UserId() userId: string) {
    return this.users.get(userId);
  }

  @Patch()
  @ApiOperation({ summary: 'Update the profile, settings or push token' })
  updateAccount(@UserId() userId: string, @Body({ schema: userChangesSchema }) changes: UserChanges) {
    return this.users.update(userId, changes);
  }
}
