import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BlockEntity } from './block.entity.ts';
import { BlocksController } from './blocks.controller.ts';
import { BlocksService } from './blocks.service.ts';
import { FriendPreferenceEntity } from './friend-preference.entity.ts';
import { FriendRequestsController } from './friend-requests.controller.ts';
import { FriendRequestsService } from './friend-requests.service.ts';
import { FriendsController } from './friends.controller.ts';
import { FriendsService } from './friends.service.ts';
import { FriendshipEntity } from './friendship.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([FriendshipEntity, FriendPreferenceEntity, BlockEntity])],
  controllers: [FriendRequestsController, FriendsController, BlocksController],
  providers: [FriendRequestsService, FriendsService, BlocksService],
  exports: [FriendsService],
})
export class FriendsModule {}
