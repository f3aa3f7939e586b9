import { pageSchema } from '@kievit/domain';
import {
  friendRequestSchema,
  friendRequestsQuerySchema,
  newFriendRequestSchema,
  sentFriendRequestSchema,
  type FriendRequestsQuery,
  type NewFriendRequest,
} from '@kievit/domain/people';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { FriendRequestsService } from './friend-requests.service.ts';

@Controller('friends/requests')
export class FriendRequestsController {
  constructor(private readonly requests: FriendRequestsService) {}

  @Get()
  @ApiOperation({ summary: 'List pending friend requests' })
  @ApiOkResponse({ standardSchema: pageSchema(friendRequestSchema) })
  listRequests(
    @UserId() userId: string,
    @Query({ schema: friendRequestsQuerySchema }) query: FriendRequestsQuery,
  ) {
    return this.requests.listRequests(userId, query);
  }

  @Post()
  @ApiOperation({ summary: 'Send a friend request, or accept the reverse request if one is pending' })
  @ApiCreatedResponse({ standardSchema: sentFriendRequestSchema })
  sendRequest(
    @UserId() requesterId: string,
    @Body({ schema: newFriendRequestSchema }) body: NewFriendRequest,
  ) {
    return this.requests.sendRequest(requesterId, body.userId);
  }

  @Post(':id/accept')
  @ApiOperation({ summary: 'Accept an incoming request' })
  @HttpCode(204)
  acceptRequest(@UserId() userId: string, @IdParam() id: string) {
    return this.requests.acceptRequest(userId, id);
  }

  @Post(':id/decline')
  @ApiOperation({ summary: 'Decline an incoming request; its sender must wait 30 days' })
  @HttpCode(204)
  declineRequest(@UserId() userId: string, @IdParam() id: string) {
    return this.requests.declineRequest(userId, id);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Cancel an outgoing request' })
  @HttpCode(204)
  cancelRequest(@UserId() userId: string, @IdParam() id: string) {
    return this.requests.cancelRequest(userId, id);
  }
}
