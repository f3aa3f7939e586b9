import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { CatalogueService } from './catalogue.service.ts';
import { SpeciesSeeder } from './species-seeder.ts';
import { SpeciesController } from './species.controller.ts';
import { SpeciesEntity } from './species.entity.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SpeciesEntity])],
  controllers: [SpeciesController],
  providers: [CatalogueService, SpeciesSeeder],
  exports: [CatalogueService],
})
export class SpeciesModule {}
