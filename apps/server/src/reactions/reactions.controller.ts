import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import {
  commentSchema,
  likeSchema,
  newCommentSchema,
  reactionsSchema,
  type NewComment,
} from '@kievit/domain/feed';
import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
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
  @ApiOkResponse({ standardSchema: reactionsSchema })
  getReactions(@UserId() viewerId: string, @IdParam() sightingId: string) {
    return this.likes.getReactions(viewerId, sightingId);
  }

  @Get('likes')
  @ApiOkResponse({ standardSchema: pageSchema(likeSchema) })
  listLikes(
    @UserId() viewerId: string,
    @IdParam() sightingId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ) {
    return this.likes.listLikes(viewerId, sightingId, cursor);
  }

  @Put('like')
  @ApiOkResponse({ standardSchema: reactionsSchema })
  addLike(@UserId() userId: string, @IdParam() sightingId: string) {
    return this.likes.addLike(userId, sightingId);
  }

  @Delete('like')
  @ApiOkResponse({ standardSchema: reactionsSchema })
  removeLike(@UserId() userId: string, @IdParam() sightingId: string) {
    return this.likes.removeLike(userId, sightingId);
  }

  @Get('comments')
  @ApiOkResponse({ standardSchema: pageSchema(commentSchema) })
  listComments(
    @UserId() viewerId: string,
    @IdParam() sightingId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ) {
    return this.comments.listComments(viewerId, sightingId, cursor);
  }

  @Post('comments')
  @ApiCreatedResponse({ standardSchema: commentSchema })
  createComment(
    @UserId() userId: string,
    @IdParam() sightingId: string,
    @Body({ schema: newCommentSchema }) comment: NewComment,
  ) {
    return this.comments.createComment(userId, sightingId, comment);
  }

  @Delete('comments/:commentId')
  @HttpCode(204)
  deleteComment(
    @UserId() userId: string,
    @IdParam() sightingId: string,
    @IdParam('commentId') commentId: string,
  ) {
    return this.comments.deleteComment(userId, sightingId, commentId);
  }
}
