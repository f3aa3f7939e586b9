import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildManifestRow, writeManifest, writeMediaFile } from '../../../test/support/content-directory.ts';
import { readMediaSources, readModelSources } from '../src/content/content-sources.ts';
import { writeFileAtomically } from '../src/content/data-files.ts';
import { fetchContent, type FetchOptions } from '../src/content/fetch-content.ts';
import { parseManifest } from '../src/species/media-manifest.ts';
import {
  PHOTO,
  PLATE,
  REMOTE_FILES,
  SOUND,
  startContentHost,
  type ContentHost,
} from './support/content-host.ts';

const SOUND_BYTES = REMOTE_FILES['/sound.wav'];

let host: ContentHost;
let logLines: string[];

beforeEach(async () => {
  host = await startContentHost();
});

function runFetch(overrides: Partial<FetchOptions> = {}) {
  logLines = [];
  host.requests.length = 0;
  return fetchContent({
    contentDirectory: host.contentDirectory,
    sourcesDirectory: host.sourcesDirectory,
    includeNonCommercial: true,
    logLine: (line) => logLines.push(line),
    requestIntervalMs: 0,
    retryDelayMs: 0,
    ...overrides,
  });
}

const getMediaPath = (file: string) => join(host.contentDirectory, 'media', file);
const readMediaFile = (file: string) => readFile(getMediaPath(file));
const readManifest = async () => parseManifest(String(await readMediaFile('manifest.csv')));
const listManifestFiles = async () => (await readManifest()).rows.map(({ file }) => file);
const listRequestedPaths = () => host.requests.map(({ path }) => path);
const writePartialSound = (bytes: Buffer) =>
  writeFileAtomically(join(host.contentDirectory, '.partial', hash('sha256', SOUND_BYTES)), bytes);

describe('a first run', () => {
  beforeEach(async () => {
    await runFetch();
  });

  it('downloads the model first', () => {
    expect(listRequestedPaths()).toEqual(['/weights.tflite', '/plate.png', '/photo.jpg', '/sound.wav']);
  });

  it('writes a manifest that the server accepts', async () => {
    expect(await readManifest()).toMatchObject({
      errors: [],
      rows: [
        { file: PLATE.file, edited: 'yes' },
        { file: PHOTO.file, edited: 'yes', author: 'Åberg, P.' },
        { file: SOUND.file, edited: 'no', nonCommercial: 'yes' },
      ],
    });
  });

  it.each([
    { file: PLATE.file, width: 400, height: 600 },
    { file: PHOTO.file, width: 900, height: 600 },
  ])('stores $file as WebP of $width × $height', async ({ file, ...size }) => {
    expect(await sharp(await readMediaFile(file)).metadata()).toMatchObject({ format: 'webp', ...size });
  });

  it('flattens a transparent plate on white', async () => {
    const pixels = await sharp(await readMediaFile(PLATE.file))
      .raw()
      .toBuffer();
    expect(new Set(pixels)).toEqual(new Set([255]));
  });

  it('stores a sound unchanged', async () => {
    expect(await readMediaFile(SOUND.file)).toEqual(SOUND_BYTES);
  });

  it('logs its progress', () => {
    expect(logLines).toEqual(['downloaded 1 of 1 model files', 'downloaded 3 of 3 media files']);
  });
});

describe('a second run', () => {
  beforeEach(async () => {
    await runFetch();
  });

  it('sends no request when the directory is complete', async () => {
    await runFetch();
    expect(host.requests).toEqual([]);
  });

  it('downloads only a missing file', async () => {
    await rm(getMediaPath(PHOTO.file));
    await runFetch();
    expect(listRequestedPaths()).toEqual(['/photo.jpg']);
  });

  it('replaces a corrupt model file', async () => {
    const path = join(host.contentDirectory, 'model/weights.tflite');
    await writeFile(path, 'corrupt');
    await runFetch();
    expect(await readFile(path)).toEqual(REMOTE_FILES['/weights.tflite']);
  });

  it('lists files that a killed run did not add to the manifest', async () => {
    await rm(getMediaPath('manifest.csv'));
    await runFetch();
    expect(await listManifestFiles()).toEqual([PLATE.file, PHOTO.file, SOUND.file]);
  });
});

describe('a partial download', () => {
  it('continues with a range request', async () => {
    await writePartialSound(SOUND_BYTES.subarray(0, 5000));
    await runFetch();
    expect(host.requests.at(-1)).toEqual({ path: '/sound.wav', range: 'bytes=5000-' });
    expect(await readMediaFile(SOUND.file)).toEqual(SOUND_BYTES);
  });

  it('completes when the host ignores the range', async () => {
    await writePartialSound(SOUND_BYTES.subarray(0, 5000));
    host.overrides.set('/sound.wav', (response) => response.end(SOUND_BYTES));
    await runFetch();
    expect(await readMediaFile(SOUND.file)).toEqual(SOUND_BYTES);
  });

  it.each([100, SOUND_BYTES.length + 1])('restarts after %i corrupt bytes', async (byteCount) => {
    await writePartialSound(Buffer.alloc(byteCount, 1));
    await runFetch();
    expect(await readMediaFile(SOUND.file)).toEqual(SOUND_BYTES);
  });

  it('completes after the connection drops', async () => {
    host.overrides.set('/sound.wav', (response) => {
      host.overrides.clear();
      response.write(SOUND_BYTES.subarray(0, 5000), () => response.destroy());
    });
    await runFetch();
    expect(await readMediaFile(SOUND.file)).toEqual(SOUND_BYTES);
  });
});

describe('a run against a failing host', () => {
  it('does not store a file with a wrong checksum', async () => {
    host.overrides.set('/sound.wav', (response) => response.end('other content'));
    expect(await runFetch()).toEqual({ failedCount: 1 });
    expect(existsSync(getMediaPath(SOUND.file))).toBe(false);
  });

  it('downloads the other files after a 404', async () => {
    host.overrides.set('/plate.png', (response) => response.writeHead(404).end());
    await runFetch();
    expect(await listManifestFiles()).toEqual([PHOTO.file, SOUND.file]);
  });

  it('requests no other file after a persistent 429', async () => {
    host.overrides.set('/photo.jpg', (response) => response.writeHead(429).end());
    await expect(runFetch()).rejects.toThrow('status 429');
    expect(listRequestedPaths()).not.toContain('/sound.wav');
  });

  it('leaves a manifest of the files stored before it became unreachable', async () => {
    host.overrides.set('/photo.jpg', (response) => response.destroy());
    await expect(runFetch()).rejects.toThrow('unreachable');
    expect(await listManifestFiles()).toEqual([PLATE.file]);
  });
});

describe('a directory with its own manifest', () => {
  it('keeps the existing rows', async () => {
    const row = buildManifestRow('Parus major', 'photo');
    await writeMediaFile(host.contentDirectory, row.file);
    await writeManifest(host.contentDirectory, [row]);
    await runFetch();
    expect((await readManifest()).rows).toContainEqual({ ...row, edited: 'yes' });
  });

  it('does not download a sound that exists in another format', async () => {
    const row = { ...SOUND, file: SOUND.file.replace('.wav', '.mp3') };
    await writeMediaFile(host.contentDirectory, row.file);
    await writeManifest(host.contentDirectory, [row]);
    await runFetch();
    expect(listRequestedPaths()).not.toContain('/sound.wav');
  });
});

it('downloads no non-commercial file when includeNonCommercial is false', async () => {
  await runFetch({ includeNonCommercial: false });
  expect(listRequestedPaths()).not.toContain('/sound.wav');
});

describe('the shipped source list', () => {
  it('pins every URL to a commit', async () => {
    const pinnedUrl = /^https:\/\/raw\.githubusercontent\.com\/[^/]+\/[^/]+\/[0-9a-f]{40}\//;
    const sources = [...(await readModelSources()), ...(await readMediaSources())];
    expect(sources.filter(({ url }) => !pinnedUrl.test(url))).toEqual([]);
  });

  it('names only species of the catalogue', async () => {
    const sciNames = new Set(BUNDLED_SPECIES.map(({ sciName }) => sciName));
    expect(
      (await readMediaSources()).filter(({ manifestRow }) => !sciNames.has(manifestRow.sciName)),
    ).toEqual([]);
  });
});
