import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { buildManifestRow, buildWav } from '../../../../test/support/content-directory.ts';
import { plainPicture } from '../../../../test/support/pictures.ts';
import { createTempDirectory } from '../../../../test/support/temp-directory.ts';
import { writeCsvFile } from '../../src/content/data-files.ts';

export const REMOTE_FILES = {
  '/weights.tflite': Buffer.from('model weights'),
  '/plate.png': await plainPicture(800, 1200).ensureAlpha(0).png().toBuffer(),
  '/photo.jpg': await plainPicture(1800, 1200).jpeg().toBuffer(),
  '/sound.wav': buildWav(1),
};
type RemotePath = keyof typeof REMOTE_FILES;

export const PLATE = buildManifestRow('Vanellus vanellus', 'illustration');
export const PHOTO = buildManifestRow('Vanellus vanellus', 'photo', { author: 'Åberg, P.' });
export const SOUND = buildManifestRow('Vanellus vanellus', 'sound', {
  licence: 'CC BY-NC 4.0',
  nonCommercial: 'yes',
});

/** Serves `REMOTE_FILES` on localhost with range support, and writes a source list for them. It ends with the test. */
export async function startContentHost() {
  const requests: { path: RemotePath; range?: string }[] = [];
  const overrides = new Map<RemotePath, (response: ServerResponse) => void>();
  const server = createServer(({ url, headers: { range } }, response) => {
    const path = url as RemotePath;
    requests.push({ path, range });
    const override = overrides.get(path);
    const offset = Number(range?.match(/\d+/)?.[0] ?? 0);
    if (override) override(response);
    else if (offset >= REMOTE_FILES[path].length) response.writeHead(416).end();
    else response.writeHead(range ? 206 : 200).end(REMOTE_FILES[path].subarray(offset));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const sourcesDirectory = await createTempDirectory();
  const buildSource = (path: RemotePath) => ({
    url: origin + path,
    sha256: hash('sha256', REMOTE_FILES[path]),
  });
  await writeCsvFile(join(sourcesDirectory, 'model.csv'), [
    { file: 'weights.tflite', ...buildSource('/weights.tflite') },
  ]);
  await writeCsvFile(join(sourcesDirectory, 'media.csv'), [
    { ...PLATE, ...buildSource('/plate.png') },
    { ...PHOTO, ...buildSource('/photo.jpg') },
    { ...SOUND, ...buildSource('/sound.wav') },
  ]);

  onTestFinished(() => server.close().closeAllConnections());
  return { requests, overrides, sourcesDirectory, contentDirectory: join(sourcesDirectory, 'content') };
}

export type ContentHost = Awaited<ReturnType<typeof startContentHost>>;
