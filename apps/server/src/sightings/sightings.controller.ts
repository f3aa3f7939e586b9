import {
  newSightingSchema,
  sightingChangesSchema,
  sightingSchema,
  type NewSighting,
  type SightingChanges,
} from '@kievit/domain';
import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { SightingsService } from './sightings.service.ts';

@Controller('sightings')
export class SightingsController {
  constructor(private readonly sightings: SightingsService) {}

  @Post()
  @ApiCreatedResponse({ standardSchema: sightingSchema })
  create(@UserId() userId: string, @Body({ schema: newSightingSchema }) sighting: NewSighting) {
    return this.sightings.create(userId, sighting);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: sightingSchema })
  get(@UserId() viewerId: string, @IdParam() id: string) {
    return this.sightings.get(viewerId, id);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: sightingSchema })
  update(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: sightingChangesSchema }) changes: SightingChanges,
  ) {
    return this.sightings.update(userId, id, changes);
  }

  @Delete(':id')
  @ApiOkResponse({ standardSchema: sightingSchema })
  delete(@UserId() userId: string, @IdParam() id: string) {
    return this.sightings.delete(userId, id);
  }
}
