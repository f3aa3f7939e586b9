import { radarQuerySchema, radarSchema, type RadarQuery } from '@kievit/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { RadarService } from './radar.service.ts';

@Controller('radar')
export class RadarController {
  constructor(private readonly radar: RadarService) {}

  @Get()
  @ApiOkResponse({ standardSchema: radarSchema })
  scan(@UserId() viewerId: string, @Query({ schema: radarQuerySchema }) query: RadarQuery) {
    return this.radar.scan(viewerId, query);
  }
}
