import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CommentEntity } from './comment.entity.ts';
import { CommentsService } from './comments.service.ts';
import { LikeEntity } from './like.entity.ts';
import { LikesService } from './likes.service.ts';
import { ReactionsController } from './reactions.controller.ts';

@Module({
  imports: [TypeOrmModule.forFeature([LikeEntity, CommentEntity])],
  controllers: [ReactionsController],
  providers: [LikesService, CommentsService],
})
export class ReactionsModule {}
