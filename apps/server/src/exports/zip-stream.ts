import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';

export interface ZipEntry {
  name: string;
  content: Readable;
  /** Stores the entry without deflating it. */
  isCompressed?: boolean;
}

async function appendEntries(archive: ZipArchive, entries: AsyncIterable<ZipEntry>): Promise<void> {
  for await (const { name, content, isCompressed } of entries) {
    // archiver neither propagates the errors of a source stream nor closes it when the download is aborted.
    content.on('error', (error) => archive.destroy(error));
    try {
      if (archive.destroyed) return;
      archive.append(content, { name, store: isCompressed });
      await once(archive, 'entry');
    } finally {
      content.destroy();
    }
  }
  await archive.finalize();
}

/** Consumes one entry at a time, so memory use and open file descriptors do not grow with the archive. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const archive = new ZipArchive();
  appendEntries(archive, entries).catch((error: unknown) => archive.destroy(error as Error));
  return archive;
}
