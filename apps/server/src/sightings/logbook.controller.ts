import {
  listsSchema,
  pageSchema,
  sightingSchema,
  sightingsQuerySchema,
  yearQuerySchema,
  type SightingsQuery,
  type YearQuery,
} from '@kievit/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { LogbookService } from './logbook.service.ts';

@Controller('me')
export class LogbookController {
  constructor(private readonly logbook: LogbookService) {}

  @Get('sightings')
  @ApiOperation({ summary: 'List or search own sightings, newest first' })
  @ApiOkResponse({ standardSchema: pageSchema(sightingSchema) })
  listSightings(@UserId() userId: string, @Query({ schema: sightingsQuerySchema }) query: SightingsQuery) {
    return this.logbook.sightings({ ownerId: userId, viewerId: userId }, query);
  }

  @Get('lists')
  @ApiOperation({ summary: 'Get own annual and life lists' })
  @ApiOkResponse({ standardSchema: listsSchema })
  getLists(@UserId() userId: string, @Query({ schema: yearQuerySchema }) { year }: YearQuery) {
    return this.logbook.lists({ ownerId: userId, viewerId: userId }, year);
  }
}
