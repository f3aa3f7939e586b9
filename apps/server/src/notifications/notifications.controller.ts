import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import {
  inboxEntrySchema,
  markInboxReadSchema,
  unreadCountSchema,
  type MarkInboxRead,
} from '@kievit/domain/alerts';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { InboxService } from './inbox.service.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @ApiOperation({ summary: 'List the inbox, newest first' })
  @ApiOkResponse({ standardSchema: pageSchema(inboxEntrySchema) })
  listEntries(@UserId() userId: string, @Query({ schema: pageQuerySchema }) { cursor }: PageQuery) {
    return this.inbox.listEntries(userId, cursor);
  }

  @Get('due')
  @ApiOperation({ summary: 'List the entries that a phone without a push gateway should show now' })
  @ApiOkResponse({ standardSchema: pageSchema(inboxEntrySchema) })
  listDueEntries(@UserId() userId: string) {
    return this.inbox.listDueEntries(userId);
  }

  @Get('unread-count')
  @ApiOperation({ summary: 'Count unread entries, up to 100' })
  @ApiOkResponse({ standardSchema: unreadCountSchema })
  countUnread(@UserId() userId: string) {
    return this.inbox.countUnread(userId);
  }

  @Post('read')
  @ApiOperation({ summary: 'Mark all entries up to an instant as read' })
  @HttpCode(204)
  markReadUntil(@UserId() userId: string, @Body({ schema: markInboxReadSchema }) { until }: MarkInboxRead) {
    return this.inbox.markReadUntil(userId, new Date(until));
  }

  @Post(':id/read')
  @ApiOperation({ summary: 'Mark one entry as read' })
  @HttpCode(204)
  markEntryRead(@UserId() userId: string, @IdParam() id: string) {
    return this.inbox.markEntryRead(userId, id);
  }
}
