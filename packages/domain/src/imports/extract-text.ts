import { unzipSync, type UnzipFileInfo } from 'fflate';
import { LIMITS } from '../rules/limits.ts';
import { ImportFileError } from './import-file-error.ts';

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

/** Returns the text of a UTF-8 CSV file, or of the single CSV entry of a ZIP archive. */
export function extractCsvText(fileBytes: Uint8Array): string {
  assertFileSize(fileBytes.length);
  const csvBytes = isZip(fileBytes) ? extractCsvEntry(fileBytes) : fileBytes;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(csvBytes);
  } catch (error) {
    throw new ImportFileError({ code: 'notUtf8' }, { cause: error });
  }
}
