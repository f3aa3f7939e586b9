import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { WishBirdEntity } from './wish-bird.entity.ts';
import { WishReportsService } from './wish-reports.service.ts';
import { WishesController } from './wishes.controller.ts';
import { WishesService } from './wishes.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([WishBirdEntity])],
  controllers: [WishesController],
  providers: [WishesService, WishReportsService],
})
export class WishesModule {}
