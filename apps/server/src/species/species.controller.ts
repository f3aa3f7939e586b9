import { pageSchema, speciesQuerySchema, speciesSchema, type SpeciesQuery } from '@kievit/domain';
import { speciesReportsSchema } from '@kievit/domain/guide';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { Response } from 'express';
import { Public, UserId } from '../auth/session.guard.ts';
import { SpeciesIdParam } from '../http/params.ts';
import { CatalogueService } from './catalogue.service.ts';
import { SpeciesReportsService } from './species-reports.service.ts';

@Controller('species')
export class SpeciesController {
  constructor(
    private readonly catalogue: CatalogueService,
    private readonly reports: SpeciesReportsService,
  ) {}

  @Public()
  @Get()
  @ApiOperation({ summary: 'List the whole catalogue, with an ETag' })
  @ApiOkResponse({ standardSchema: pageSchema(speciesSchema) })
  async listSpecies(
    @Query({ schema: speciesQuerySchema }) { view }: SpeciesQuery,
    @Res() response: Response,
  ) {
    const { body, etag } = (await this.catalogue.current()).listResponses[view];
    // Express responds with 304 when the ETag matches If-None-Match.
    response.set({ ETag: etag, 'Cache-Control': 'public, no-cache' }).type('json').send(body);
  }

  @Public()
  @Get(':speciesId')
  @ApiOperation({ summary: 'Get a species with its texts and media' })
  @ApiOkResponse({ standardSchema: speciesSchema })
  getSpecies(@SpeciesIdParam() speciesId: string) {
    return this.catalogue.getSpecies(speciesId);
  }

  @Get(':speciesId/reports')
  @ApiOperation({ summary: 'List public reports of a species in the last 7 days' })
  @ApiOkResponse({ standardSchema: speciesReportsSchema })
  async listReports(@UserId() viewerId: string, @SpeciesIdParam() speciesId: string) {
    const species = await this.catalogue.getSpecies(speciesId);
    return this.reports.listReports(viewerId, species.id);
  }
}
