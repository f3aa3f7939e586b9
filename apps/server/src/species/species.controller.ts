import {
  pageSchema,
  speciesQuerySchema,
  speciesSchema,
  speciesSummarySchema,
  type SpeciesQuery,
} from '@kievit/domain';
import { Controller, Get, Query, Req, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { Public } from '../auth/session.guard.ts';
import { CatalogueService } from './catalogue.service.ts';

@Controller('species')
export class SpeciesController {
  constructor(private readonly catalogue: CatalogueService) {}

  @Public()
  @Get()
  @ApiOkResponse({ standardSchema: pageSchema(speciesSchema) })
  async list(
    @Query({ schema: speciesQuerySchema }) { view }: SpeciesQuery,
    @Req() request: Request,
    @Res() response: Response,
  ) {
    const { version, species } = await this.catalogue.current();
    response.set({ ETag: `W/"${version}-${view}"`, 'Cache-Control': 'public, no-cache' });
    if (request.fresh) return response.status(304).end();
    const items = view === 'full' ? species : species.map((one) => speciesSummarySchema.parse(one));
    return response.json({ items, nextCursor: null });
  }
}
