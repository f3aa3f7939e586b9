/** Locates the model weights and the labelled photos. Neither is in git, so tests that need them can be skipped. */
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { WEIGHT_FILES } from '../../apps/server/src/identify/model-weights.ts';
import { CHECKOUT } from './server-process.ts';

const hasWeights = (contentDirectory: string) =>
  Object.values(WEIGHT_FILES).every((file) => existsSync(join(contentDirectory, 'model', file)));

/** The first content directory that has the weights. */
export const MODEL_CONTENT_DIRECTORY = [process.env.CONTENT_DIR, '../shared/content', 'content']
  .flatMap((directory) => (directory ? resolve(CHECKOUT, directory) : []))
  .find(hasWeights);

export const TEST_PHOTO_DIRECTORY = resolve(CHECKOUT, process.env.TEST_PHOTOS_DIR ?? '../shared/test-photos');

export const canTestRecognition = MODEL_CONTENT_DIRECTORY !== undefined && existsSync(TEST_PHOTO_DIRECTORY);
export const RECOGNITION_SKIP_REASON =
  'Needs the model weights in CONTENT_DIR and the photos in TEST_PHOTOS_DIR';

export const GOLDFINCH = { id: 'carduelis-carduelis', name: 'European Goldfinch' };

export const readGoldfinchPhoto = () =>
  readFile(join(TEST_PHOTO_DIRECTORY, 'test/carduelis-carduelis-1.jpg'));
export const readMushroomPhoto = () =>
  readFile(join(TEST_PHOTO_DIRECTORY, 'not-bird/hypholoma-fasciculare-1.jpg'));
