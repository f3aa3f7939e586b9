import { unzipSync, type UnzipFileInfo } from 'fflate';
import { LIMITS } from '../rules/limits.ts';
import { ImportFileError } from './import-file-error.ts';
import { yieldToEventLoop } from './yield-to-event-loop.ts';

export const DECODE_CHUNK_BYTES = 262_144;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

const isZip = (bytes: Uint8Array) => ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);

/** macOS adds a metadata entry with the same extension under `__MACOSX/`. */
const isCsvEntry = ({ name }: UnzipFileInfo) => /\.csv$/i.test(name) && !name.startsWith('__MACOSX/');

export function assertFileSize(byteCount: number): void {
  if (byteCount > LIMITS.importBytes) throw new ImportFileError({ code: 'fileTooLarge' });
}

function unzipEntries(archive: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Uint8Array[] {
  try {
    return Object.values(unzipSync(archive, { filter }));
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError({ code: 'corruptZip' }, { cause: error });
  }
}

function extractCsvEntry(archive: Uint8Array): Uint8Array {
  let csvCount = 0;
  // The filter runs before an entry is inflated, so an oversized entry is never allocated.
  const [csvBytes] = unzipEntries(archive, (entry) => {
    if (!isCsvEntry(entry)) return false;
    csvCount += 1;
    if (csvCount > 1) throw new ImportFileError({ code: 'multipleCsvInZip' });
    assertFileSize(entry.originalSize);
    return true;
  });
  if (!csvBytes) throw new ImportFileError({ code: 'noCsvInZip' });
  return csvBytes;
}

/** On phones `TextDecoder` is implemented in JavaScript, and takes seconds for a file of 50,000 rows. */
async function decodeUtf8(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const end = start + DECODE_CHUNK_BYTES;
    const hasNextChunk = end < bytes.length;
    text += decoder.decode(bytes.subarray(start, end), { stream: hasNextChunk });
    if (hasNextChunk) await yieldToEventLoop();
  }
  return text;
}

/** Returns the text of a UTF-8 CSV file, or of the single CSV entry of a ZIP archive. */
export async function extractCsvText(fileBytes: Uint8Array): Promise<string> {
  assertFileSize(fileBytes.length);
  const csvBytes = isZip(fileBytes) ? extractCsvEntry(fileBytes) : fileBytes;
  try {
    return await decodeUtf8(csvBytes);
  } catch (error) {
    throw new ImportFileError({ code: 'notUtf8' }, { cause: error });
  }
}
