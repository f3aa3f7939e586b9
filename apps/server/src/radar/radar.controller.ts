import { radarQuerySchema, radarSchema, type RadarQuery } from '@kievit/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { RadarService } from './radar.service.ts';

@Controller('radar')
export class RadarController {
  constructor(private readonly radar: RadarService) {}

  @Get()
  @ApiOperation({ summary: 'List public reports of the last 7 days, one per species and 1 km cell' })
  @ApiOkResponse({ standardSchema: radarSchema })
  getRadar(@UserId() viewerId: string, @Query({ schema: radarQuerySchema }) query: RadarQuery) {
    return this.radar.getRadar(viewerId, query);
  }
}
