import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import {
  inboxEntrySchema,
  markInboxReadSchema,
  unreadCountSchema,
  type MarkInboxRead,
} from '@kievit/domain/alerts';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { InboxService } from './inbox.service.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @ApiOkResponse({ standardSchema: pageSchema(inboxEntrySchema) })
  listEntries(@UserId() userId: string, @Query({ schema: pageQuerySchema }) { cursor }: PageQuery) {
    return this.inbox.listEntries(userId, cursor);
  }

  @Get('due')
  @ApiOkResponse({ standardSchema: pageSchema(inboxEntrySchema) })
  listDueEntries(@UserId() userId: string) {
    return this.inbox.listDueEntries(userId);
  }

  @Get('unread-count')
  @ApiOkResponse({ standardSchema: unreadCountSchema })
  countUnread(@UserId() userId: string) {
    return this.inbox.countUnread(userId);
  }

  @Post('read')
  @HttpCode(204)
  markReadUntil(@UserId() userId: string, @Body({ schema: markInboxReadSchema }) { until }: MarkInboxRead) {
    return this.inbox.markReadUntil(userId, new Date(until));
  }

  @Post(':id/read')
  @HttpCode(204)
  markEntryRead(@UserId() userId: string, @IdParam() id: string) {
    return this.inbox.markEntryRead(userId, id);
  }
}
