import { pageSchema, wishSchema } from '@kievit/domain';
import { wishReportSchema } from '@kievit/domain/me';
import { Controller, Delete, Get, HttpCode, Put } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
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
  @ApiOperation({ summary: 'List wish birds' })
  @ApiOkResponse({ standardSchema: pageSchema(wishSchema) })
  listWishes(@UserId() userId: string) {
    return this.wishes.list(userId);
  }

  @Get('reports')
  @ApiOperation({ summary: 'List the latest report of each wish bird' })
  @ApiOkResponse({ standardSchema: pageSchema(wishReportSchema) })
  listLatestReports(@UserId() userId: string) {
    return this.reports.listLatestReports(userId);
  }

  @Put(':speciesId')
  @ApiOperation({ summary: 'Add a wish bird' })
  @HttpCode(204)
  addWish(@UserId() userId: string, @SpeciesIdParam() speciesId: string) {
    return this.wishes.add(userId, speciesId);
  }

  @Delete(':speciesId')
  @ApiOperation({ summary: 'Remove a wish bird' })
  @HttpCode(204)
  removeWish(@UserId() userId: string, @SpeciesIdParam() speciesId: string) {
    return this.wishes.remove(userId, speciesId);
  }
}
