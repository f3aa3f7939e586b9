import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FriendshipEntity } from './friendship.entity.ts';

@Module({ imports: [TypeOrmModule.forFeature([FriendshipEntity])] })
export class FriendsModule {}
