import { pageSchema, personSchema } from '@kievit/domain';
import {
  friendCountsSchema,
  friendPreferenceChangesSchema,
  friendPreferencesSchema,
  friendRankingSchema,
  relatedPersonSchema,
  type FriendPreferenceChanges,
} from '@kievit/domain/people';
import { Body, Controller, Delete, Get, HttpCode, Patch } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { FriendRequestsService } from './friend-requests.service.ts';
import { FriendsService } from './friends.service.ts';

@Controller('friends')
export class FriendsController {
  constructor(
    private readonly friends: FriendsService,
    private readonly requests: FriendRequestsService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'List all friends by name' })
  @ApiOkResponse({ standardSchema: pageSchema(personSchema) })
  listFriends(@UserId() userId: string) {
    return this.friends.listFriends(userId);
  }

  @Get('counts')
  @ApiOperation({ summary: 'Count friends and pending requests' })
  @ApiOkResponse({ standardSchema: friendCountsSchema })
  getCounts(@UserId() userId: string) {
    return this.requests.getCounts(userId);
  }

  @Get('ranking')
  @ApiOperation({ summary: 'Rank the caller and their friends by species this year' })
  @ApiOkResponse({ standardSchema: friendRankingSchema })
  getRanking(@UserId() userId: string) {
    return this.friends.getRanking(userId);
  }

  @Get('suggestions')
  @ApiOperation({ summary: 'List friends of friends' })
  @ApiOkResponse({ standardSchema: pageSchema(relatedPersonSchema) })
  listSuggestions(@UserId() userId: string) {
    return this.friends.listSuggestions(userId);
  }

  @Patch(':userId/preferences')
  @ApiOperation({ summary: 'Mute a friend, or subscribe to their lifers and rarities' })
  @ApiOkResponse({ standardSchema: friendPreferencesSchema })
  updatePreferences(
    @UserId() userId: string,
    @IdParam('userId') friendId: string,
    @Body({ schema: friendPreferenceChangesSchema }) changes: FriendPreferenceChanges,
  ) {
    return this.friends.updatePreferences(userId, friendId, changes);
  }

  @Delete(':userId')
  @ApiOperation({ summary: 'End a friendship' })
  @HttpCode(204)
  removeFriend(@UserId() userId: string, @IdParam('userId') friendId: string) {
    return this.friends.removeFriend(userId, friendId);
  }
}
