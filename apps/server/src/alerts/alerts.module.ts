import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { AlertJobsService } from './alert-jobs.service.ts';
import { FriendHighlightsService } from './friend-highlights.service.ts';
import { RadarAlertsService } from './radar-alerts.service.ts';

@Module({
  imports: [NotificationsModule],
  providers: [AlertJobsService, FriendHighlightsService, RadarAlertsService],
  exports: [AlertJobsService],
})
export class AlertsModule {}
