import { createNameSearch, speciesSearchNames, type Species } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Database, sql } from '../database/database.ts';
import { SpeciesEntity } from './species.entity.ts';

function toSpecies(row: SpeciesEntity): Species {
  const { appearanceNl, habitatNl, statusNl, appearanceEn, habitatEn, statusEn, ...facts } = row;
  return {
    ...facts,
    illustrationUrls: [],
    photoUrls: [],
    soundUrls: [],
    description: {
      nl: { appearance: appearanceNl, habitat: habitatNl, status: statusNl },
      en: { appearance: appearanceEn, habitat: habitatEn, status: statusEn },
    },
  };
}

const indexed = (version: string, species: Species[]) => ({
  version,
  species,
  byId: new Map(species.map((one) => [one.id, one])),
  search: createNameSearch(species, speciesSearchNames),
});

export type Catalogue = ReturnType<typeof indexed>;

@Injectable()
export class CatalogueService {
  private loaded?: Catalogue;

  constructor(private readonly database: Database) {}

  /** The catalogue as editors last left it, for one tiny query unless it changed. Call it outside transactions. */
  async current(): Promise<Catalogue> {
    const [row] = await this.database.prepared<{ version: string }>(
      sql`SELECT version FROM catalogue_version`,
    );
    const version = row?.version ?? '';
    if (this.loaded?.version !== version) {
      const rows = await this.database.manager.find(SpeciesEntity, { order: { taxonOrder: 'ASC' } });
      this.loaded = indexed(version, rows.map(toSpecies));
    }
    return this.loaded;
  }
}
