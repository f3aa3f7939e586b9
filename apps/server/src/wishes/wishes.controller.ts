import { pageSchema, wishSchema } from '@kievit/domain';
import { wishReportSchema } from '@kievit/domain/me';
import { Controller, Delete, Get, HttpCode, Put } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { SpeciesIdParam } from '../http/params.ts';
import { WishReportsService } from './wish-reports.service.ts';
import { WishesService } from './wishes.service.ts';

@Controller('me/wishes')
export class WishesController {
  constructor(
    private readonly wishes: WishesService,
    private readonly reports: WishReportsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: pageSchema(wishSchema) })
  list(@UserId() userId: string) {
    return this.wishes.list(userId);
  }

  @Get('reports')
  @ApiOkResponse({ standardSchema: pageSchema(wishReportSchema) })
  listLatestReports(@UserId() userId: string) {
    return this.reports.listLatestReports(userId);
  }

  @Put(':speciesId')
  @HttpCode(204)
  add(@UserId() userId: string, @SpeciesIdParam() speciesId: string) {
    return this.wishes.add(userId, speciesId);
  }

  @Delete(':speciesId')
  @HttpCode(204)
  remove(@UserId() userId: string, @SpeciesIdParam() speciesId: string) {
    return this.wishes.remove(userId, speciesId);
  }
}
