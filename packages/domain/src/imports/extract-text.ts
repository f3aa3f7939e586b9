import { LIMITS } from '../rules/limits.ts';
import { ImportFileError } from './import-file-error.ts';
import { yieldToEventLoop } from './yield-to-event-loop.ts';
import { findCsvEntry, inflateEntry, isZip } from './zip-archive.ts';

export const DECODE_CHUNK_BYTES = 262_144;

export function assertFileSize(byteCount: number): void {
  if (byteCount > LIMITS.importBytes) throw new ImportFileError({ code: 'fileTooLarge' });
}

function extractCsvEntry(archive: Uint8Array): Promise<Uint8Array> {
  const entry = findCsvEntry(archive);
  assertFileSize(entry.originalSize);
  return inflateEntry(archive, entry);
}

/** ASCII text in UTF-16 without a byte order mark is also valid UTF-8, with NUL as every other character. */
const isUtf16 = (bytes: Uint8Array) => bytes.subarray(0, 2).includes(0);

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
  const csvBytes = isZip(fileBytes) ? await extractCsvEntry(fileBytes) : fileBytes;
  if (isUtf16(csvBytes)) throw new ImportFileError({ code: 'notUtf8' });
  try {
    return await decodeUtf8(csvBytes);
  } catch (error) {
    throw new ImportFileError({ code: 'notUtf8' }, { cause: error });
  }
}
