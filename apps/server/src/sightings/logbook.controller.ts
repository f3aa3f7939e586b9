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
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { LogbookService } from './logbook.service.ts';

@Controller('me')
export class LogbookController {
  constructor(private readonly logbook: LogbookService) {}

  @Get('sightings')
  @ApiOkResponse({ standardSchema: pageSchema(sightingSchema) })
  sightings(@UserId() userId: string, @Query({ schema: sightingsQuerySchema }) query: SightingsQuery) {
    return this.logbook.sightings({ ownerId: userId, viewerId: userId }, query);
  }

  @Get('lists')
  @ApiOkResponse({ standardSchema: listsSchema })
  lists(@UserId() userId: string, @Query({ schema: yearQuerySchema }) { year }: YearQuery) {
    return this.logbook.lists({ ownerId: userId, viewerId: userId }, year);
  }
}
