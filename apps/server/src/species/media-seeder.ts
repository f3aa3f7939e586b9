import { existsSync, unwatchFile, watchFile } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { SECOND_MS, speciesIdOf } from '@kievit/domain';
import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Database, sql } from '../database/database.ts';
import { buildCaption } from './media-captions.ts';
import { MediaFiles } from './media-files.ts';
import { MANIFEST_FILE, parseManifest, type ManifestRow } from './media-manifest.ts';
import { claimUnseededKeys } from './seeded-keys.ts';
import { SpeciesMediaEntity } from './species-media.entity.ts';
import { SpeciesEntity } from './species.entity.ts';

const POLL_INTERVAL_MS = SECOND_MS;
/** Keeps one INSERT below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

function buildMediaRow(row: ManifestRow): Omit<SpeciesMediaEntity, 'id' | 'sortOrder'> {
  const caption = buildCaption(row);
  return {
    speciesId: speciesIdOf(row.sciName),
    kind: row.kind,
    file: row.file,
    captionNl: caption.nl,
    captionEn: caption.en,
    author: row.author,
    licence: row.licence,
    nonCommercial: row.nonCommercial === 'yes',
    sourceUrl: row.sourceUrl || null,
    edited: row.edited !== 'no',
    note: row.note.toLowerCase() === caption.en.toLowerCase() ? '' : row.note,
  };
}

/**
 * Inserts each manifest row once per database, so an editor's updates and deletes survive. It runs at startup
 * and whenever the manifest changes, because `content:fetch` fills the directory while the server is running.
 */
@Injectable()
export class MediaSeeder implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(MediaSeeder.name);
  private readonly manifestPath: string;
  private pendingSeed = Promise.resolve();

  constructor(
    private readonly database: Database,
    files: MediaFiles,
  ) {
    this.manifestPath = files.getPath(MANIFEST_FILE);
  }

  async onApplicationBootstrap(): Promise<void> {
    // Unlike `watch`, `watchFile` accepts a path that does not exist yet and works on network mounts.
    watchFile(
      this.manifestPath,
      { interval: POLL_INTERVAL_MS, persistent: false },
      this.handleManifestChange,
    );
    await this.seedMedia();
  }

  async onModuleDestroy(): Promise<void> {
    unwatchFile(this.manifestPath, this.handleManifestChange);
    await this.pendingSeed;
  }

  private readonly handleManifestChange = () => {
    this.pendingSeed = this.pendingSeed
      .then(() => this.seedMedia())
      .catch((error: unknown) => this.logger.error(error));
  };

  private async seedMedia(): Promise<void> {
    const rows = await this.readValidRows();
    await this.database.transaction(async (tx) => {
      const files = rows.map(({ file }) => file);
      const newFiles = await claimUnseededKeys(tx, 'species_media', files);
      const newRows = rows.filter(({ file }) => newFiles.has(file)).map(buildMediaRow);
      for (let offset = 0; offset < newRows.length; offset += INSERT_BATCH_SIZE) {
        await tx.insertIfAbsent(SpeciesMediaEntity, newRows.slice(offset, offset + INSERT_BATCH_SIZE));
      }
      // Even without new rows, the files of existing rows may have been added or removed.
      await tx.rows(sql`UPDATE catalogue_version SET version = gen_random_uuid()`);
    });
  }

  /** Logs and skips rows that are invalid or name an unknown species. They are seeded once corrected. */
  private async readValidRows(): Promise<ManifestRow[]> {
    if (!existsSync(this.manifestPath)) return [];
    const { rows, errors } = parseManifest(await readFile(this.manifestPath, 'utf8'));
    for (const error of errors) this.logger.warn(`${MANIFEST_FILE} ${error}`);

    const species = await this.database.manager.find(SpeciesEntity, { select: { id: true } });
    const speciesIds = new Set(species.map(({ id }) => id));
    return rows.filter(({ sciName, file }) => {
      const isKnown = speciesIds.has(speciesIdOf(sciName));
      if (!isKnown) this.logger.warn(`${MANIFEST_FILE}: sciName "${sciName}" of ${file} matches no species`);
      return isKnown;
    });
  }
}
