import { pageQuerySchema, pageSchema, type PageQuery } from '@kievit/domain';
import {
  importBatchSchema,
  importReportSchema,
  nameMappingSchema,
  newImportSchema,
  skippedRowSchema,
  skippedRowsQuerySchema,
  type NameMapping,
  type NewImport,
  type SkippedRowsQuery,
} from '@kievit/domain/imports';
import { Body, Controller, Delete, Get, Post, Query, UseInterceptors } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { ImportBodyInterceptor } from './import-body.interceptor.ts';
import { ImportReportsService } from './import-reports.service.ts';
import { ImportsService } from './imports.service.ts';

@Controller('imports')
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly reports: ImportReportsService,
  ) {}

  @Post()
  @ApiOperation({ summary: 'Import up to 50,000 rows; idempotent on id' })
  @UseInterceptors(ImportBodyInterceptor)
  @ApiCreatedResponse({ standardSchema: importBatchSchema })
  createImport(@UserId() userId: string, @Body({ schema: newImportSchema }) request: NewImport) {
    return this.imports.createImport(userId, request);
  }

  @Get()
  @ApiOperation({ summary: 'List own imports, newest first' })
  @ApiOkResponse({ standardSchema: pageSchema(importBatchSchema) })
  listBatches(@UserId() userId: string, @Query({ schema: pageQuerySchema }) query: PageQuery) {
    return this.reports.listBatches(userId, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get the report of an import' })
  @ApiOkResponse({ standardSchema: importReportSchema })
  getReport(@UserId() userId: string, @IdParam() id: string) {
    return this.reports.getReport(userId, id);
  }

  @Get(':id/skipped-rows')
  @ApiOperation({ summary: 'List the rows that were not imported' })
  @ApiOkResponse({ standardSchema: pageSchema(skippedRowSchema) })
  listSkippedRows(
    @UserId() userId: string,
    @IdParam() id: string,
    @Query({ schema: skippedRowsQuerySchema }) query: SkippedRowsQuery,
  ) {
    return this.reports.listSkippedRows(userId, id, query);
  }

  @Post(':id/mappings')
  @ApiOperation({ summary: 'Import the rows of an unmatched name as a species' })
  @ApiCreatedResponse({ standardSchema: importBatchSchema })
  mapName(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: nameMappingSchema }) mapping: NameMapping,
  ) {
    return this.imports.mapName(userId, id, mapping);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Undo an import within 7 days' })
  @ApiOkResponse({ standardSchema: importBatchSchema })
  undoImport(@UserId() userId: string, @IdParam() id: string) {
    return this.imports.undoImport(userId, id);
  }
}
