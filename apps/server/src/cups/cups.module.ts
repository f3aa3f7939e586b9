import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CupFinishService } from './cup-finish.service.ts';
import { CupMemberEntity } from './cup-member.entity.ts';
import { CupMembersService } from './cup-members.service.ts';
import { CupResultsService } from './cup-results.service.ts';
import { CupEntity } from './cup.entity.ts';
import { CupsController } from './cups.controller.ts';
import { CupsService } from './cups.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([CupEntity, CupMemberEntity])],
  controllers: [CupsController],
  providers: [CupsService, CupMembersService, CupResultsService, CupFinishService],
})
export class CupsModule {}
