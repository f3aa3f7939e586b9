import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { readPrototypeTable } from '@kievit/server/identify/prototype-table';
import { startContentHost, type ContentHost } from '@kievit/server/test/support/content-host';
import { describe, expect, it } from 'vitest';
import {
  canTestRecognition,
  MODEL_CONTENT_DIRECTORY,
  readGoldfinchPhoto,
  RECOGNITION_SKIP_REASON,
} from '../support/recognition.ts';
import { CHECKOUT } from '../support/server-process.ts';
import { createTempDirectory } from '../support/temp-directory.ts';

const runScript = (script: string, args: string[], contentDirectory: string | undefined) =>
  promisify(execFile)('npm', ['run', '--silent', script, '--', ...args], {
    cwd: CHECKOUT,
    env: { ...process.env, CONTENT_DIR: contentDirectory },
  });

describe('npm run content:fetch', () => {
  const runFetch = (host: ContentHost) =>
    runScript('content:fetch', ['--sources', host.sourcesDirectory], host.contentDirectory);

  it('fills CONTENT_DIR', async () => {
    const host = await startContentHost();
    expect((await runFetch(host)).stdout).toContain(`${host.contentDirectory} is complete`);
    expect(host.requests).toHaveLength(4);
  });

  it('exits with code 1 when a file fails', async () => {
    const host = await startContentHost();
    host.overrides.set('/photo.jpg', (response) => response.writeHead(404).end());
    await expect(runFetch(host)).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('photo.jpg returned status 404') as string,
    });
  });
});

describe('npm run recognition:fit', () => {
  it('fits the prototype of a species on its photos', async ({ skip }) => {
    skip(!canTestRecognition, RECOGNITION_SKIP_REASON);
    const directory = await createTempDirectory();
    await writeFile(join(directory, 'carduelis-carduelis-1.jpg'), await readGoldfinchPhoto());

    await runScript(
      'recognition:fit',
      [directory, '--update', '--output', directory],
      MODEL_CONTENT_DIRECTORY,
    );

    const { entries } = await readPrototypeTable(directory);
    expect(entries.find(({ sciName }) => sciName === 'Carduelis carduelis')?.referencePhotoCount).toBe(1);
  });
});
