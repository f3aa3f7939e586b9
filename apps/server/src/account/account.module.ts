import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { AccountPurgeService } from './account-purge.service.ts';
import { AccountController } from './account.controller.ts';

@Module({
  imports: [AuthModule, PhotosModule],
  controllers: [AccountController],
  providers: [AccountDeletionService, AccountPurgeService],
  exports: [AccountDeletionService],
})
export class AccountModule {}
