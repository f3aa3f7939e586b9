import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';

/** `apps/server/data`. It is a sibling of both `src` and `dist`, so the build need not copy it. */
export const DATA_DIRECTORY = join(import.meta.dirname, '../../data');

/** Parses a CSV file with a header row. Throws on the first row that does not match `rowSchema`. */
export async function readCsvFile<Row>(path: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  const csv = await readFile(path, 'utf8');
  const records = Papa.parse<unknown>(csv, { header: true, delimiter: ',', skipEmptyLines: true }).data;
  return records.map((record, index) => {
    const result = rowSchema.safeParse(record);
    if (!result.success)
      throw new Error(`${path} row ${index + 1} is invalid: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

/** Writes through a temporary file, so that a running server never reads partial content. */
export async function writeFileAtomically(path: string, content: Uint8Array | string): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, path);
}

export async function writeCsvFile(path: string, rows: object[]): Promise<void> {
  await writeFileAtomically(path, `${Papa.unparse(rows, { newline: '\n' })}\n`);
}
