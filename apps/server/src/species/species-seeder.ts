import type { SpeciesFacts } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { BUNDLED_DESCRIPTIONS } from '@kievit/domain/catalogue/texts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { claimUnseededKeys } from './seeded-keys.ts';
import { SpeciesEntity } from './species.entity.ts';

function buildSpeciesRow(facts: SpeciesFacts): SpeciesEntity {
  const description = BUNDLED_DESCRIPTIONS[facts.id];
  if (!description) throw new Error(`BUNDLED_DESCRIPTIONS has no entry for species ${facts.id}`);
  const { nl, en } = description;
  return {
    ...facts,
    appearanceNl: nl.appearance,
    habitatNl: nl.habitat,
    statusNl: nl.status,
    appearanceEn: en.appearance,
    habitatEn: en.habitat,
    statusEn: en.status,
  };
}

/** Inserts each bundled taxon once per database, so an editor's updates and deletes survive a restart. */
@Injectable()
export class SpeciesSeeder implements OnModuleInit {
  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    await this.database.transaction(async (tx) => {
      const bundledIds = BUNDLED_SPECIES.map(({ id }) => id);
      const newIds = await claimUnseededKeys(tx, 'species', bundledIds);
      await tx.insertIfAbsent(
        SpeciesEntity,
        BUNDLED_SPECIES.filter(({ id }) => newIds.has(id)).map(buildSpeciesRow),
      );
    });
  }
}
