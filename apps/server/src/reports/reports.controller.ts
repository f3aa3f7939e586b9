import { createdReportSchema, newReportSchema, type NewReport } from '@kievit/domain/people';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { ReportsService } from './reports.service.ts';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: createdReportSchema })
  createReport(@UserId() reporterId: string, @Body({ schema: newReportSchema }) report: NewReport) {
    return this.reports.createReport(reporterId, report);
  }
}
