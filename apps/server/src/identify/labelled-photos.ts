import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { speciesIdOf } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';

const PHOTO_EXTENSION = /\.(jpe?g|png|webp|avif)$/i;
const NUMBER_SUFFIX = /[-_ ]\d+$/;

export interface LabelledPhoto {
  path: string;
  sciName: string;
}

/** Accepts `parus-major-1.jpg`, `parus-major/any.jpg` and `Parus major/any.jpg`. */
function parseSciName(relativePath: string): string {
  const [label = ''] = relativePath.split(sep);
  const speciesId = speciesIdOf(label.replace(PHOTO_EXTENSION, '').replace(NUMBER_SUFFIX, ''));
  const species = BUNDLED_SPECIES.find(({ id }) => id === speciesId);
  if (!species) throw new Error(`${relativePath}: "${speciesId}" is not a species id in the catalogue`);
  return species.sciName;
}

/** Lists the photos under `directory`. Throws if there is none, or if a label matches no species. */
export async function listLabelledPhotos(directory: string): Promise<LabelledPhoto[]> {
  const files = (await readdir(directory, { recursive: true })).filter((file) => PHOTO_EXTENSION.test(file));
  if (files.length === 0) throw new Error(`${directory} contains no JPEG, PNG, WebP or AVIF file`);
  return files.sort().map((file) => ({ path: join(directory, file), sciName: parseSciName(file) }));
}
