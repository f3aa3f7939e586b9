import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ActivityService } from './activity.service.ts';
import { InboxService } from './inbox.service.ts';
import { NotificationEntity } from './notification.entity.ts';
import { NotificationsController } from './notifications.controller.ts';
import { PushDeliveryService } from './push-delivery.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([NotificationEntity])],
  controllers: [NotificationsController],
  providers: [ActivityService, InboxService, PushDeliveryService],
  exports: [PushDeliveryService],
})
export class NotificationsModule {}
