import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import { SETTINGS, type Settings } from '../settings.ts';

const RESIZE_CACHE_BYTES = 64 * 1024 * 1024;

/** The guide's files in `CONTENT_DIR/media`. The directory is only read, so it can be mounted read-only. */
@Injectable()
export class MediaFiles {
  private readonly resizeCache = new LRUCache<string, Buffer, { file: string; width: number }>({
    maxSize: RESIZE_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    // sharp gets a buffer because libvips caches a path's content even after the file is replaced.
    fetchMethod: async (_key, _staleValue, { context: { file, width } }) =>
      sharp(await readFile(this.getPath(file)), { autoOrient: true })
        .resize(width, width, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 84, effort: 2 })
        .toBuffer(),
  });

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  getPath(file: string): string {
    return join(this.settings.CONTENT_DIR, 'media', file);
  }

  /** A short hash that changes when `file` is replaced; undefined if it does not exist. */
  getFingerprint(file: string): string | undefined {
    // An asynchronous stat would queue in the thread pool behind resize operations.
    const stats = statSync(this.getPath(file), { throwIfNoEntry: false });
    return stats && hash('sha1', `${stats.size}:${stats.mtimeMs}`).slice(0, 8);
  }

  /** The picture as WebP, scaled down to fit a square of `width` pixels. */
  resizePicture(file: string, fingerprint: string, width: number): Promise<Buffer> {
    return this.resizeCache.forceFetch(`${file}:${fingerprint}:${width}`, { context: { file, width } });
  }
}
