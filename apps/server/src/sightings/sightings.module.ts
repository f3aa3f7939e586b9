import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PhotosModule } from '../photos/photos.module.ts';
import { SpeciesModule } from '../species/species.module.ts';
import { DeletedSightingEntity } from './deleted-sighting.entity.ts';
import { LogbookController } from './logbook.controller.ts';
import { LogbookService } from './logbook.service.ts';
import { SightingEntity } from './sighting.entity.ts';
import { SightingsController } from './sightings.controller.ts';
import { SightingsService } from './sightings.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SightingEntity, DeletedSightingEntity]), PhotosModule, SpeciesModule],
  controllers: [SightingsController, LogbookController],
  providers: [SightingsService, LogbookService],
  exports: [LogbookService],
})
export class SightingsModule {}
