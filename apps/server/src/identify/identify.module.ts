import { Module } from '@nestjs/common';
import { SpeciesModule } from '../species/species.module.ts';
import { IdentifyController } from './identify.controller.ts';
import { IdentifyService, PROTOTYPE_TABLE } from './identify.service.ts';
import { InferencePool } from './inference-pool.ts';
import { readPrototypeTable } from './prototype-table.ts';

@Module({
  imports: [SpeciesModule],
  controllers: [IdentifyController],
  providers: [
    IdentifyService,
    InferencePool,
    { provide: PROTOTYPE_TABLE, useFactory: () => readPrototypeTable() },
  ],
})
export class IdentifyModule {}
