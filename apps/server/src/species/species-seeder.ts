import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { BUNDLED_DESCRIPTIONS } from '@kievit/domain/catalogue/texts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { SpeciesEntity } from './species.entity.ts';

/** Adds the taxa that the database lacks. It never touches a row that exists, which an editor may have changed. */
@Injectable()
export class SpeciesSeeder implements OnModuleInit {
  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    const rows = BUNDLED_SPECIES.map((facts): SpeciesEntity => {
      const description = BUNDLED_DESCRIPTIONS[facts.id];
      if (!description) throw new Error(`${facts.sciName} has no guide text`);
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
    });
    await this.database.manager
      .createQueryBuilder()
      .insert()
      .into(SpeciesEntity)
      .values(rows)
      .orIgnore()
      .updateEntity(false)
      .execute();
  }
}
