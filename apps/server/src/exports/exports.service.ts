import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { speciesName } from '@kievit/domain';
import { formatSightingsCsvRows, SIGHTINGS_CSV_HEADER } from '@kievit/domain/imports';
import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { PhotoFiles } from '../photos/photo-files.ts';
import { PhotoEntity } from '../photos/photo.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { toUser } from '../users/user.view.ts';
import { EXPORT_SECTIONS } from './export-sections.ts';
import { readSightingPages } from './paged-sections.ts';
import { createZipStream, type ZipEntry } from './zip-stream.ts';

/** Serializes `pages` as one JSON array with an element per line. */
async function* serializeJsonArray(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  yield '[';
  let separator = '\n';
  for await (const rows of pages) {
    if (rows.length === 0) continue;
    yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

const createTextStream = (chunks: string | AsyncIterable<string>) =>
  Readable.from(chunks, { objectMode: false });

@Injectable()
export class ExportsService {
  private readonly logger = new Logger(ExportsService.name);

  constructor(
    private readonly database: Database,
    private readonly photoFiles: PhotoFiles,
  ) {}

  async createCsvStream(userId: string): Promise<Readable> {
    return createTextStream(this.generateCsv(await this.getUser(userId)));
  }

  async createArchiveStream(userId: string): Promise<Readable> {
    return createZipStream(this.generateEntries(await this.getUser(userId)));
  }

  private getUser(id: string): Promise<UserEntity> {
    return this.database.manager.findOneByOrFail(UserEntity, { id });
  }

  private async *generateCsv({ id, language }: UserEntity): AsyncGenerator<string> {
    yield SIGHTINGS_CSV_HEADER;
    for await (const sightings of readSightingPages(this.database, id)) {
      yield formatSightingsCsvRows(
        sightings.map((sighting) => ({
          ...sighting,
          commonName: speciesName(sighting, language),
          scientificName: sighting.sciName,
        })),
      );
    }
  }

  private async *generateEntries(user: UserEntity): AsyncGenerator<ZipEntry> {
    const account = { ...toUser(user), hiddenAt: user.hiddenAt };
    yield { name: 'account.json', content: createTextStream(JSON.stringify(account, null, 2)) };
    yield { name: 'sightings.csv', content: createTextStream(this.generateCsv(user)) };
    for (const { fileName, readPages } of EXPORT_SECTIONS) {
      yield {
        name: fileName,
        content: createTextStream(serializeJsonArray(readPages(this.database, user.id))),
      };
    }
    for (const photo of await this.database.manager.findBy(PhotoEntity, { userId: user.id })) {
      const content = await this.openPhoto(photo);
      if (content) yield { name: `photos/${photo.id}.jpg`, content, isCompressed: true };
    }
  }

  /** Returns null for a missing file, as when the photo was deleted during the download. */
  private async openPhoto({ id, path }: PhotoEntity): Promise<Readable | null> {
    try {
      return (await open(this.photoFiles.fileOf(path, 'full'))).createReadStream();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      this.logger.warn(`Photo ${id} has no file and is omitted from the export`);
      return null;
    }
  }
}
