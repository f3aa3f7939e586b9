import {
  newSightingSchema,
  sightingChangesSchema,
  sightingSchema,
  type NewSighting,
  type SightingChanges,
} from '@kievit/domain';
import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import { UserId } from '../auth/session.guard.ts';
import { IdParam } from '../http/params.ts';
import { SightingsService } from './sightings.service.ts';

@Controller('sightings')
export class SightingsController {
  constructor(private readonly sightings: SightingsService) {}

  @Post()
  @ApiOperation({ summary: 'Create a sighting; idempotent on id' })
  @ApiCreatedResponse({ standardSchema: sightingSchema })
  createSighting(@UserId() userId: string, @Body({ schema: newSightingSchema }) sighting: NewSighting) {
    return this.sightings.create(userId, sighting);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Get a sighting' })
  @ApiOkResponse({ standardSchema: sightingSchema })
  getSighting(@UserId() viewerId: string, @IdParam() id: string) {
    return this.sightings.get(viewerId, id);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Update an own sighting' })
  @ApiOkResponse({ standardSchema: sightingSchema })
  updateSighting(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: sightingChangesSchema }) changes: SightingChanges,
  ) {
    return this.sightings.update(userId, id, changes);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Delete an own sighting; its id cannot be created again' })
  @ApiOkResponse({ standardSchema: sightingSchema })
  deleteSighting(@UserId() userId: string, @IdParam() id: string) {
    return this.sightings.delete(userId, id);
  }
}
