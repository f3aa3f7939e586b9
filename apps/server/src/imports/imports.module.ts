import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PhotosModule } from '../photos/photos.module.ts';
import { SpeciesModule } from '../species/species.module.ts';
import { ImportBatchEntity } from './import-batch.entity.ts';
import { ImportReportsService } from './import-reports.service.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([ImportBatchEntity]), PhotosModule, SpeciesModule],
  controllers: [ImportsController],
  providers: [ImportsService, ImportReportsService],
})
export class ImportsModule {}
