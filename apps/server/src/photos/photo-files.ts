import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS, type PhotoSize } from '@kievit/domain';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings.ts';
import { decodePhoto } from './decode-photo.ts';

const EDGE: Record<PhotoSize, number> = { small: 640, full: LIMITS.photoEdge };

/** Users' photos on disk: `photos/<user>/<photo>/<size>.jpg` in the media folder. */
@Injectable()
export class PhotoFiles {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** The path of one photo, or of the folder that holds all of a user's. */
  pathOf(userId: string, photoId = ''): string {
    return `photos/${userId}/${photoId}`;
  }

  fileOf(path: string, size: PhotoSize): string {
    return join(this.settings.MEDIA_DIR, path, `${size}.jpg`);
  }

  async write(path: string, upload: Uint8Array): Promise<{ width: number; height: number }> {
    const pixels = await decodePhoto(upload, EDGE.full);
    await mkdir(join(this.settings.MEDIA_DIR, path), { recursive: true });
    const writeSize = async (size: PhotoSize) => {
      const { data, info } = await pixels
        .clone()
        .resize(EDGE[size], EDGE[size], { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: 84 })
        .toBuffer({ resolveWithObject: true });
      // The phone drops its copy once the server answers.
      await writeFile(this.fileOf(path, size), data, { flush: true });
      return info;
    };
    const [{ width, height }] = await Promise.all([writeSize('full'), writeSize('small')]);
    return { width, height };
  }

  remove(path: string): Promise<void> {
    return rm(join(this.settings.MEDIA_DIR, path), { recursive: true, force: true });
  }
}
