import { hash } from 'node:crypto';
import {
  createNameSearch,
  speciesSearchNames,
  type Species,
  type SpeciesMedia,
  type SpeciesSummary,
} from '@kievit/domain';
import { Inject, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Database, sql } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { MediaFiles } from './media-files.ts';
import { SpeciesMediaEntity } from './species-media.entity.ts';
import { SpeciesEntity } from './species.entity.ts';
import { toSpecies, toSpeciesMedia } from './species.view.ts';

/** The ETag is a content hash, so a phone downloads a view again only when that view has changed. */
function serializeList(items: SpeciesSummary[]) {
  const body = Buffer.from(JSON.stringify({ items, nextCursor: null }));
  return { body, etag: `W/"${hash('sha1', body)}"` };
}

function buildCatalogue(species: Species[], mediaByFile: ReadonlyMap<string, SpeciesMedia>) {
  return {
    species,
    byId: new Map(species.map((taxon) => [taxon.id, taxon])),
    search: createNameSearch(species, speciesSearchNames),
    /** The only files that the media route serves. */
    mediaByFile,
    listResponses: {
      full: serializeList(species),
      summary: serializeList(species.map(({ description, media, ...summary }) => summary)),
    },
  };
}

export type Catalogue = ReturnType<typeof buildCatalogue>;

@Injectable()
export class CatalogueService {
  /** Keyed by `catalogue_version`. Concurrent requests for a new version share one load. */
  private readonly cache = new LRUCache<string, Catalogue>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => this.loadCatalogue(),
  });

  constructor(
    private readonly database: Database,
    private readonly files: MediaFiles,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** The catalogue with all committed edits; one small query unless it changed. Call it outside transactions. */
  async current(): Promise<Catalogue> {
    const [row] = await this.database.prepared<{ version: string }>(
      sql`SELECT version FROM catalogue_version`,
    );
    return this.cache.forceFetch(row?.version ?? '');
  }

  /** Throws 404 if no species has `speciesId`. */
  async getSpecies(speciesId: string): Promise<Species> {
    const species = (await this.current()).byId.get(speciesId);
    if (!species) throw notFound(`species: ${speciesId}`);
    return species;
  }

  private async loadCatalogue(): Promise<Catalogue> {
    const { manager } = this.database;
    const speciesRows = await manager.find(SpeciesEntity, { order: { taxonOrder: 'ASC', id: 'ASC' } });
    const mediaRows = await manager.find(SpeciesMediaEntity, {
      where: this.settings.NON_COMMERCIAL_MEDIA ? {} : { nonCommercial: false },
      order: { sortOrder: 'ASC', id: 'ASC' },
    });

    const mediaByFile = new Map<string, SpeciesMedia>();
    const mediaBySpecies = new Map<string, SpeciesMedia[]>();
    for (const row of mediaRows) {
      const fingerprint = this.files.getFingerprint(row.file);
      // The database may have been seeded from a more complete content directory than the current one.
      if (!fingerprint) continue;
      const media = toSpeciesMedia(row, fingerprint);
      mediaByFile.set(row.file, media);
      mediaBySpecies.set(row.speciesId, [...(mediaBySpecies.get(row.speciesId) ?? []), media]);
    }
    const species = speciesRows.map((row) => toSpecies(row, mediaBySpecies.get(row.id) ?? []));
    return buildCatalogue(species, mediaByFile);
  }
}
