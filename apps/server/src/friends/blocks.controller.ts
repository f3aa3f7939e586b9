import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import { blockedPersonSchema } from '@kievit/domain/people';
import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @ApiOperation({ summary: 'List blocked users' })
  @ApiOkResponse({ standardSchema: pageSchema(blockedPersonSchema) })
  listBlockedPeople(@UserId() userId: string, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.blocks.listBlockedPeople(userId, query);
  }

  @Put(':userId')
  @ApiOperation({ summary: 'Block a user, which also ends the friendship' })
  @HttpCode(204)
  blockUser(@UserId() blockerId: string, @IdParam('userId') blockedId: string) {
    return this.blocks.blockUser(blockerId, blockedId);
  }

  @Delete(':userId')
  @ApiOperation({ summary: 'Unblock a user' })
  @HttpCode(204)
  unblockUser(@UserId() blockerId: string, @IdParam('userId') blockedId: string) {
    return this.blocks.unblockUser(blockerId, blockedId);
  }
}
