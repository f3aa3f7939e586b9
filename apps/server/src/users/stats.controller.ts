import { yearQuerySchema, type YearQuery } from '@kievit/domain';
import { statsSchema } from '@kievit/domain/me';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { StatsService } from './stats.service.ts';

@Controller('me/stats')
export class StatsController {
  constructor(private readonly stats: StatsService) {}

  @Get()
  @ApiOperation({ summary: 'Get own totals and species per month' })
  @ApiOkResponse({ standardSchema: statsSchema })
  getStats(@UserId() userId: string, @Query({ schema: yearQuerySchema }) { year }: YearQuery) {
    return this.stats.getStats(userId, year);
  }
}
