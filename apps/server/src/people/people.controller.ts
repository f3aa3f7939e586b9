import {
  listsSchema,
  pageSchema,
  sightingSchema,
  sightingsQuerySchema,
  yearQuerySchema,
  type SightingsQuery,
  type YearQuery,
} from '@kievit/domain';
import {
  profileSchema,
  relatedPersonSchema,
  userSearchQuerySchema,
  type UserSearchQuery,
} from '@kievit/domain/people';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { PeopleService } from './people.service.ts';

@Controller('users')
export class PeopleController {
  constructor(private readonly people: PeopleService) {}

  @Get()
  @ApiOperation({ summary: 'Search users by display name' })
  @ApiOkResponse({ standardSchema: pageSchema(relatedPersonSchema) })
  searchUsers(@UserId() viewerId: string, @Query({ schema: userSearchQuerySchema }) query: UserSearchQuery) {
    return this.people.searchUsers(viewerId, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get the profile of a user' })
  @ApiOkResponse({ standardSchema: profileSchema })
  getProfile(@UserId() viewerId: string, @IdParam() id: string) {
    return this.people.getProfile(viewerId, id);
  }

  @Get(':id/sightings')
  @ApiOperation({ summary: 'List the visible sightings of a user, newest first' })
  @ApiOkResponse({ standardSchema: pageSchema(sightingSchema) })
  listSightings(
    @UserId() viewerId: string,
    @IdParam() id: string,
    @Query({ schema: sightingsQuerySchema }) query: SightingsQuery,
  ) {
    return this.people.listSightings(viewerId, id, query);
  }

  @Get(':id/lists')
  @ApiOperation({ summary: 'Get the annual and life lists of a user, from visible sightings' })
  @ApiOkResponse({ standardSchema: listsSchema })
  getLists(
    @UserId() viewerId: string,
    @IdParam() id: string,
    @Query({ schema: yearQuerySchema }) { year }: YearQuery,
  ) {
    return this.people.getLists(viewerId, id, year);
  }
}
