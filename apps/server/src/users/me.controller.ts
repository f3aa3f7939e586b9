import { userChangesSchema, userSchema, type UserChanges } from '@kievit/domain';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
@ApiOkResponse({ standardSchema: userSchema })
export class MeController {
  constructor(private readonly users: UsersService) {}

  @Get()
  get(@UserId() userId: string) {
    return this.users.get(userId);
  }

  @Patch()
  update(@UserId() userId: string, @Body({ schema: userChangesSchema }) changes: UserChanges) {
    return this.users.update(userId, changes);
  }
}
