import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { ExportsController } from './exports.controller.ts';
import { ExportsService } from './exports.service.ts';

@Module({ imports: [PhotosModule], controllers: [ExportsController], providers: [ExportsService] })
export class ExportsModule {}
