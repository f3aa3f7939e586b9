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
import { ApiOkResponse } from '@nestjs/swagger';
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
  @ApiOkResponse({ standardSchema: pageSchema(personSchema) })
  listFriends(@UserId() userId: string) {
    return this.friends.listFriends(userId);
  }

  @Get('counts')
  @ApiOkResponse({ standardSchema: friendCountsSchema })
  getCounts(@UserId() userId: string) {
    return this.requests.getCounts(userId);
  }

  @Get('ranking')
  @ApiOkResponse({ standardSchema: friendRankingSchema })
  getRanking(@UserId() userId: string) {
    return this.friends.getRanking(userId);
  }

  @Get('suggestions')
  @ApiOkResponse({ standardSchema: pageSchema(relatedPersonSchema) })
  listSuggestions(@UserId() userId: string) {
    return this.friends.listSuggestions(userId);
  }

  @Patch(':userId/preferences')
  @ApiOkResponse({ standardSchema: friendPreferencesSchema })
  updatePreferences(
    @UserId() userId: string,
    @IdParam('userId') friendId: string,
    @Body({ schema: friendPreferenceChangesSchema }) changes: FriendPreferenceChanges,
  ) {
    return this.friends.updatePreferences(userId, friendId, changes);
  }

  @Delete(':userId')
  @HttpCode(204)
  removeFriend(@UserId() userId: string, @IdParam('userId') friendId: string) {
    return this.friends.removeFriend(userId, friendId);
  }
}
