import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import {
  commentSchema,
  likeSchema,
  newCommentSchema,
  reactionsSchema,
  type NewComment,
} from '@kievit/domain/feed';
import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { CommentsService } from './comments.service.ts';
import { LikesService } from './likes.service.ts';

@Controller('sightings/:id')
export class ReactionsController {
  constructor(
    private readonly likes: LikesService,
    private readonly comments: CommentsService,
  ) {}

  @Get('reactions')
  @ApiOperation({ summary: 'Count the likes and comments of a sighting' })
  @ApiOkResponse({ standardSchema: reactionsSchema })
  getReactions(@UserId() viewerId: string, @IdParam() sightingId: string) {
    return this.likes.getReactions(viewerId, sightingId);
  }

  @Get('likes')
  @ApiOperation({ summary: 'List likes, newest first' })
  @ApiOkResponse({ standardSchema: pageSchema(likeSchema) })
  listLikes(
    @UserId() viewerId: string,
    @IdParam() sightingId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ) {
    return this.likes.listLikes(viewerId, sightingId, cursor);
  }

  @Put('like')
  @ApiOperation({ summary: 'Like a sighting' })
  @ApiOkResponse({ standardSchema: reactionsSchema })
  addLike(@UserId() userId: string, @IdParam() sightingId: string) {
    return this.likes.addLike(userId, sightingId);
  }

  @Delete('like')
  @ApiOperation({ summary: 'Remove own like' })
  @ApiOkResponse({ standardSchema: reactionsSchema })
  removeLike(@UserId() userId: string, @IdParam() sightingId: string) {
    return this.likes.removeLike(userId, sightingId);
  }

  @Get('comments')
  @ApiOperation({ summary: 'List comments, oldest first' })
  @ApiOkResponse({ standardSchema: pageSchema(commentSchema) })
  listComments(
    @UserId() viewerId: string,
    @IdParam() sightingId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ) {
    return this.comments.listComments(viewerId, sightingId, cursor);
  }

  @Post('comments')
  @ApiOperation({ summary: 'Add a comment' })
  @ApiCreatedResponse({ standardSchema: commentSchema })
  createComment(
    @UserId() userId: string,
    @IdParam() sightingId: string,
    @Body({ schema: newCommentSchema }) comment: NewComment,
  ) {
    return this.comments.createComment(userId, sightingId, comment);
  }

  @Delete('comments/:commentId')
  @ApiOperation({ summary: 'Delete a comment, as its author or the owner of the sighting' })
  @HttpCode(204)
  deleteComment(
    @UserId() userId: string,
    @IdParam() sightingId: string,
    @IdParam('commentId') commentId: string,
  ) {
    return this.comments.deleteComment(userId, sightingId, commentId);
  }
}
