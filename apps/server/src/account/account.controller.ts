import { userSchema } from '@kievit/domain';
import { Controller, Delete } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller('me')
export class AccountController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Delete()
  @ApiOkResponse({ standardSchema: userSchema })
  deleteAccount(@UserId() userId: string) {
    return this.deletion.closeAccount({ id: userId });
  }
}
