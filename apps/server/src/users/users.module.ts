import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PhotosModule } from '../photos/photos.module.ts';
import { MeController } from './me.controller.ts';
import { StatsController } from './stats.controller.ts';
import { StatsService } from './stats.service.ts';
import { UserEntity } from './user.entity.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([UserEntity]), PhotosModule],
  controllers: [MeController, StatsController],
  providers: [StatsService, UsersService],
  exports: [UsersService],
})
export class UsersModule {}
