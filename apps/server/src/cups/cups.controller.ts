import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import {
  createdCupSchema,
  cupBreakdownSchema,
  cupChangesSchema,
  cupInvitationsSchema,
  cupSchema,
  cupSummarySchema,
  missingSpeciesSchema,
  newCupSchema,
  type CupChanges,
  type CupInvitations,
  type NewCup,
} from '@kievit/domain/cups';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { CupMembersService } from './cup-members.service.ts';
import { CupResultsService } from './cup-results.service.ts';
import { CupsService } from './cups.service.ts';

@Controller('cups')
export class CupsController {
  constructor(
    private readonly cups: CupsService,
    private readonly members: CupMembersService,
    private readonly results: CupResultsService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'List own cups and invitations, latest end first' })
  @ApiOkResponse({ standardSchema: pageSchema(cupSummarySchema) })
  listCups(@UserId() userId: string, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.results.listCups(userId, query);
  }

  @Post()
  @ApiOperation({ summary: 'Create a cup and invite friends' })
  @ApiCreatedResponse({ standardSchema: createdCupSchema })
  createCup(@UserId() userId: string, @Body({ schema: newCupSchema }) body: NewCup) {
    return this.cups.createCup(userId, body);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a cup with its leaderboard' })
  @ApiOkResponse({ standardSchema: cupSchema })
  getCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.results.getCup(userId, cupId);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Rename an unfinished cup, as its organiser' })
  @HttpCode(204)
  renameCup(
    @UserId() userId: string,
    @IdParam() cupId: string,
    @Body({ schema: cupChangesSchema }) body: CupChanges,
  ) {
    return this.cups.renameCup(userId, cupId, body.name);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete an unfinished cup, as its organiser' })
  @HttpCode(204)
  deleteCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.cups.deleteCup(userId, cupId);
  }

  @Post(':id/invitations')
  @ApiOperation({ summary: 'Invite more friends, as the organiser' })
  @HttpCode(204)
  inviteFriends(
    @UserId() userId: string,
    @IdParam() cupId: string,
    @Body({ schema: cupInvitationsSchema }) body: CupInvitations,
  ) {
    return this.cups.inviteFriends(userId, cupId, body.inviteeIds);
  }

  @Post(':id/join')
  @ApiOperation({ summary: 'Accept an invitation' })
  @HttpCode(204)
  joinCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.members.joinCup(userId, cupId);
  }

  @Post(':id/leave')
  @ApiOperation({ summary: 'Leave an unfinished cup or decline an invitation' })
  @HttpCode(204)
  leaveCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.members.leaveCup(userId, cupId);
  }

  @Get(':id/members/:userId')
  @ApiOperation({ summary: 'Get the species and points of a member' })
  @ApiOkResponse({ standardSchema: cupBreakdownSchema })
  getBreakdown(@UserId() viewerId: string, @IdParam() cupId: string, @IdParam('userId') userId: string) {
    return this.results.getBreakdown(viewerId, { cupId, userId });
  }

  @Get(':id/missing-species')
  @ApiOperation({ summary: 'List the species that only other members have scored' })
  @ApiOkResponse({ standardSchema: pageSchema(missingSpeciesSchema) })
  listMissingSpecies(@UserId() userId: string, @IdParam() cupId: string) {
    return this.results.listMissingSpecies(userId, cupId);
  }
}
