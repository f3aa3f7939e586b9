import { pageQuerySchema, pageSchema, sightingSchema, type PageQuery } from '@kievit/domain';
import { feedItemSchema, feedMapSchema, feedQuerySchema, type FeedQuery } from '@kievit/domain/feed';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { SpeciesIdParam } from '../http/params.ts';
import { FeedService } from './feed.service.ts';

@Controller('feed')
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @ApiOperation({ summary: 'List sightings by friends, newest first' })
  @ApiOkResponse({ standardSchema: pageSchema(feedItemSchema) })
  listFeed(@UserId() viewerId: string, @Query({ schema: feedQuerySchema }) query: FeedQuery) {
    return this.feed.listFeed(viewerId, query);
  }

  @Get('map')
  @ApiOperation({ summary: 'Get the positions of sightings by friends in the last 7 days' })
  @ApiOkResponse({ standardSchema: feedMapSchema })
  getMap(@UserId() viewerId: string) {
    return this.feed.getMap(viewerId);
  }

  @Get('species/:speciesId')
  @ApiOperation({ summary: 'List the latest sighting of a species by each friend, within 90 days' })
  @ApiOkResponse({ standardSchema: pageSchema(sightingSchema) })
  listSpeciesSightings(
    @UserId() viewerId: string,
    @SpeciesIdParam() speciesId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ) {
    return this.feed.listSpeciesSightings(viewerId, speciesId, cursor);
  }
}
