import { LIMITS } from '@kievit/domain';
import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { urlencoded } from 'express';
import { AccountModule } from '../account/account.module.ts';
import { AppAssociationController } from './app-association.controller.ts';
import { DeletionPageController } from './deletion-page.controller.ts';
import { PagesController } from './pages.controller.ts';

@Module({
  imports: [AccountModule],
  controllers: [AppAssociationController, DeletionPageController, PagesController],
})
export class PagesModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(urlencoded({ limit: LIMITS.bodyBytes })).forRoutes(DeletionPageController);
  }
}
