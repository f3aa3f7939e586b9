import { Module } from '@nestjs/common';
import { FeedController } from './feed.controller.ts';
import { FeedService } from './feed.service.ts';
import { HighlightLockListener } from './highlight-lock.listener.ts';

@Module({
  controllers: [FeedController],
  providers: [HighlightLockListener, FeedService],
})
export class FeedModule {}
