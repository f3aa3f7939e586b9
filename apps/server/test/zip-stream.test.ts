import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createZipStream } from '../src/exports/zip-stream.ts';

/** Starts an archive whose only entry has received data but has not ended. */
async function startArchive() {
  const content = new PassThrough();
  content.write('partial');
  const archive = createZipStream(Readable.from([{ name: 'entry.txt', content }]));
  await once(archive, 'readable');
  return { archive, content };
}

it('fails instead of ending when the source of an entry fails', async () => {
  const { archive, content } = await startArchive();
  content.destroy(new Error('read failure'));
  await expect(buffer(archive)).rejects.toThrow('read failure');
});

it('closes the source of the current entry when the download is aborted', async () => {
  const { archive, content } = await startArchive();
  archive.destroy(new Error('client abort'));
  await expect.poll(() => content.destroyed, { timeout: 30_000 }).toBe(true);
});
