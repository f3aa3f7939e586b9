import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { ImportFileError } from './import-file-error.ts';
import { yieldToEventLoop } from './yield-to-event-loop.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The approximate output of one task. Hermes has neither workers nor a JIT compiler. */
const INFLATED_CHUNK_BYTES = 131_072;
const MIN_ARCHIVE_CHUNK_BYTES = 4096;

export const isZip = (bytes: Uint8Array) => ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);

/** macOS adds a metadata entry with the same extension, whose base name starts with `._`. */
const isCsvEntry = ({ name }: UnzipFileInfo) => /\.csv$/i.test(name) && !/(^|[/\\])\._/.test(name);

function unzipEntries(archive: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Uint8Array[] {
  try {
    return Object.values(unzipSync(archive, { filter }));
  } catch (error) {
    throw new ImportFileError({ code: 'corruptZip' }, { cause: error });
  }
}

/** Finds the single CSV entry in the central directory, without inflating anything. */
export function findCsvEntry(archive: Uint8Array): UnzipFileInfo {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(archive, (entry) => {
    entries.push(entry);
    return false;
  });
  const [csvEntry, secondCsvEntry] = entries.filter(isCsvEntry);
  if (!csvEntry) throw new ImportFileError({ code: 'noCsvInZip' });
  if (secondCsvEntry) throw new ImportFileError({ code: 'multipleCsvInZip' });
  return csvEntry;
}

/** Resolves with undefined if the stream ends before `entry.originalSize` bytes. */
async function inflateInChunks(archive: Uint8Array, entry: UnzipFileInfo): Promise<Uint8Array | undefined> {
  const output = new Uint8Array(entry.originalSize);
  const progress = { byteCount: 0, hasEnded: false };
  const unzip = new Unzip((file) => {
    if (file.name !== entry.name) return;
    file.ondata = (error, chunk, isFinal) => {
      progress.hasEnded ||= error !== null || isFinal;
      if (error) return;
      if (progress.byteCount + chunk.length <= output.length) output.set(chunk, progress.byteCount);
      progress.byteCount += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  const compressionRatio = (entry.size + 1) / (entry.originalSize + 1);
  const chunkBytes = Math.max(
    Math.ceil(INFLATED_CHUNK_BYTES * Math.min(compressionRatio, 1)),
    MIN_ARCHIVE_CHUNK_BYTES,
  );
  for (let start = 0; start < archive.length && !progress.hasEnded; start += chunkBytes) {
    unzip.push(archive.subarray(start, start + chunkBytes));
    if (progress.byteCount > output.length)
      throw new Error(`${entry.name} exceeds originalSize ${output.length}`);
    await yieldToEventLoop();
  }
  return progress.byteCount === output.length ? output : undefined;
}

/** Returns the content of `entry`, and yields to the event loop while inflating it. */
export async function inflateEntry(archive: Uint8Array, entry: UnzipFileInfo): Promise<Uint8Array> {
  const streamedBytes = await inflateInChunks(archive, entry).catch((error: unknown) => {
    throw new ImportFileError({ code: 'corruptZip' }, { cause: error });
  });
  // The stream ends an entry of undeclared size at the first ZIP signature, which its data can contain by chance.
  const bytes = streamedBytes ?? unzipEntries(archive, ({ name }) => name === entry.name)[0];
  if (!bytes) throw new ImportFileError({ code: 'corruptZip' });
  return bytes;
}
