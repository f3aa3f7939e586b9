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
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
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
  @ApiOkResponse({ standardSchema: pageSchema(cupSummarySchema) })
  listCups(@UserId() userId: string, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.results.listCups(userId, query);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: createdCupSchema })
  createCup(@UserId() userId: string, @Body({ schema: newCupSchema }) body: NewCup) {
    return this.cups.createCup(userId, body);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: cupSchema })
  getCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.results.getCup(userId, cupId);
  }

  @Patch(':id')
  @HttpCode(204)
  renameCup(
    @UserId() userId: string,
    @IdParam() cupId: string,
    @Body({ schema: cupChangesSchema }) body: CupChanges,
  ) {
    return this.cups.renameCup(userId, cupId, body.name);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.cups.deleteCup(userId, cupId);
  }

  @Post(':id/invitations')
  @HttpCode(204)
  inviteFriends(
    @UserId() userId: string,
    @IdParam() cupId: string,
    @Body({ schema: cupInvitationsSchema }) body: CupInvitations,
  ) {
    return this.cups.inviteFriends(userId, cupId, body.inviteeIds);
  }

  @Post(':id/join')
  @HttpCode(204)
  joinCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.members.joinCup(userId, cupId);
  }

  @Post(':id/leave')
  @HttpCode(204)
  leaveCup(@UserId() userId: string, @IdParam() cupId: string) {
    return this.members.leaveCup(userId, cupId);
  }

  @Get(':id/members/:userId')
  @ApiOkResponse({ standardSchema: cupBreakdownSchema })
  getBreakdown(@UserId() viewerId: string, @IdParam() cupId: string, @IdParam('userId') userId: string) {
    return this.results.getBreakdown(viewerId, { cupId, userId });
  }

  @Get(':id/missing-species')
  @ApiOkResponse({ standardSchema: pageSchema(missingSpeciesSchema) })
  listMissingSpecies(@UserId() userId: string, @IdParam() cupId: string) {
    return this.results.listMissingSpecies(userId, cupId);
  }
}
