/** Runs the real model. The server is a child process, because vitest cannot load TypeScript in a worker thread. */
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '@kievit/dev-server/databases';
import { identificationSchema } from '@kievit/domain/identify';
import sharp from 'sharp';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { formWithFile, type Account } from '../support/api-client.ts';
import {
  canTestRecognition,
  GOLDFINCH,
  MODEL_CONTENT_DIRECTORY,
  readGoldfinchPhoto,
  readMushroomPhoto,
  RECOGNITION_SKIP_REASON,
} from '../support/recognition.ts';
import { spawnDevServer } from '../support/server-process.ts';

let account: Account;
let statusWithoutModel: number;

const postPhoto = (bytes: Uint8Array) => account.send('POST', '/identify', formWithFile(bytes));
const identifyPhoto = async (bytes: Uint8Array) =>
  identificationSchema.parse(await (await postPhoto(bytes)).json());

// The server starts on an empty content directory, and gets the model after its first request.
beforeAll(async () => {
  if (!canTestRecognition) return undefined;
  const database = await createScratchDatabase('test');
  const directory = await mkdtemp(join(tmpdir(), 'kievit-recognition-'));
  const server = await spawnDevServer({
    DATABASE_URL: database.url,
    CONTENT_DIR: directory,
    MEDIA_DIR: join(directory, 'uploads'),
  });
  account = await server.api.signUp();
  statusWithoutModel = (await postPhoto(await readGoldfinchPhoto())).status;
  await symlink(join(String(MODEL_CONTENT_DIRECTORY), 'model'), join(directory, 'model'));

  return async () => {
    await server.stop();
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  };
});

beforeEach(({ skip }) => {
  skip(!canTestRecognition, RECOGNITION_SKIP_REASON);
});

it('loads a model that arrives while the server runs', async () => {
  const { status } = await postPhoto(await readGoldfinchPhoto());
  expect([statusWithoutModel, status]).toEqual([503, 200]);
});

it('returns three candidates for a clear photo, with the correct one first', async () => {
  expect(await identifyPhoto(await readGoldfinchPhoto())).toMatchObject({
    verdict: 'confident',
    items: [{ speciesId: GOLDFINCH.id }, {}, {}],
  });
});

it('applies the EXIF orientation', async () => {
  const photo = await readGoldfinchPhoto();
  const rotatedPhoto = await sharp(photo)
    .rotate(180)
    .withMetadata({ orientation: 3 })
    .jpeg({ quality: 95 })
    .toBuffer();
  const [expected] = (await identifyPhoto(photo)).items;
  const [actual] = (await identifyPhoto(rotatedPhoto)).items;
  expect(actual?.speciesId).toBe(GOLDFINCH.id);
  expect(actual?.confidence).toBeCloseTo(Number(expected?.confidence), 2);
});

it('returns no candidates for a photo without a bird', async () => {
  expect(await identifyPhoto(await readMushroomPhoto())).toEqual({ verdict: 'noBird', items: [] });
});

it('gives each of several concurrent requests the result of its own photo', async () => {
  const [bird, mushroom] = await Promise.all([readGoldfinchPhoto(), readMushroomPhoto()]);
  const results = await Promise.all([bird, mushroom, mushroom, bird].map(identifyPhoto));
  expect(results.map(({ verdict }) => verdict)).toEqual(['confident', 'noBird', 'noBird', 'confident']);
});
