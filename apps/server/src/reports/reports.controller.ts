import { createdReportSchema, newReportSchema, type NewReport } from '@kievit/domain/people';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { ReportsService } from './reports.service.ts';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @ApiOperation({ summary: 'Report a user, sighting or comment to staff' })
  @ApiCreatedResponse({ standardSchema: createdReportSchema })
  createReport(@UserId() reporterId: string, @Body({ schema: newReportSchema }) report: NewReport) {
    return this.reports.createReport(reporterId, report);
  }
}
