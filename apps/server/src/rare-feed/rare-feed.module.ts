import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.ts';
import { SpeciesModule } from '../species/species.module.ts';
import { ExternalReportsController } from './external-reports.controller.ts';
import { ExternalReportsService } from './external-reports.service.ts';
import { FeedPollerService } from './feed-poller.service.ts';

@Module({
  imports: [AlertsModule, SpeciesModule],
  controllers: [ExternalReportsController],
  providers: [ExternalReportsService, FeedPollerService],
})
export class RareFeedModule {}
