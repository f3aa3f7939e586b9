import { userSchema } from '@kievit/domain';
import { Controller, Delete } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { AccountDeletionService } from './account-deletion.service.ts';

@Controller('me')
export class AccountController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Delete()
  @ApiOperation({ summary: 'Delete the account and revoke all its tokens' })
  @ApiOkResponse({ standardSchema: userSchema })
  deleteAccount(@UserId() userId: string) {
    return this.deletion.closeAccount({ id: userId });
  }
}
