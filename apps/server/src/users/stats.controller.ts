import { yearQuerySchema, type YearQuery } from '@kievit/domain';
import { statsSchema } from '@kievit/domain/me';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { StatsService } from './stats.service.ts';

@Controller('me/stats')
export class StatsController {
  constructor(private readonly stats: StatsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: statsSchema })
  getStats(@UserId() userId: string, @Query({ schema: yearQuerySchema }) { year }: YearQuery) {
    return this.stats.getStats(userId, year);
  }
}
