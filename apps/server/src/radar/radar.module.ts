import { Module } from '@nestjs/common';
import { RadarController } from './radar.controller.ts';
import { RadarService } from './radar.service.ts';

@Module({
  controllers: [RadarController],
  providers: [RadarService],
})
export class RadarModule {}
