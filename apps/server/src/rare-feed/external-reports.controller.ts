import { externalReportSchema } from '@kievit/domain/alerts';
import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { ExternalReportsService } from './external-reports.service.ts';

@Controller('external-reports')
export class ExternalReportsController {
  constructor(private readonly reports: ExternalReportsService) {}

  @Get(':id')
  @ApiOperation({ summary: 'Get a report from the external rare-bird feed' })
  @ApiOkResponse({ standardSchema: externalReportSchema })
  getReport(@UserId() viewerId: string, @IdParam() id: string) {
    return this.reports.getReport(viewerId, id);
  }
}
