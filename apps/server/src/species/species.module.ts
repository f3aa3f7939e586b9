import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CatalogueService } from './catalogue.service.ts';
import { MediaFiles } from './media-files.ts';
import { MediaSeeder } from './media-seeder.ts';
import { MediaController } from './media.controller.ts';
import { SpeciesMediaEntity } from './species-media.entity.ts';
import { SpeciesReportsService } from './species-reports.service.ts';
import { SpeciesSeeder } from './species-seeder.ts';
import { SpeciesController } from './species.controller.ts';
import { SpeciesEntity } from './species.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SpeciesEntity, SpeciesMediaEntity])],
  controllers: [SpeciesController, MediaController],
  providers: [CatalogueService, MediaFiles, MediaSeeder, SpeciesReportsService, SpeciesSeeder],
  exports: [CatalogueService],
})
export class SpeciesModule {}
