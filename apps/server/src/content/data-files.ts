import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';

/** `apps/server/data`. It is a sibling of both `src` and `dist`, so the build need not copy it. */
export const DATA_DIRECTORY = join(import.meta.dirname, '../../data');

/** Parses CSV text with a header row. Returns the valid rows, and one message for each invalid row. */
export function parseCsv<Row>(csv: string, rowSchema: z.ZodType<Row>): { rows: Row[]; errors: string[] } {
  const rows: Row[] = [];
  const errors: string[] = [];
  const records = Papa.parse<unknown>(csv, { header: true, delimiter: ',', skipEmptyLines: true }).data;
  for (const [index, record] of records.entries()) {
    const result = rowSchema.safeParse(record);
    if (result.success) {
      rows.push(result.data);
    } else {
      const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      errors.push(`row ${index + 1} is invalid: ${issues.join('; ')}`);
    }
  }
  return { rows, errors };
}

/** Throws if any row does not match `rowSchema`. */
export async function readCsvFile<Row>(path: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  const { rows, errors } = parseCsv(await readFile(path, 'utf8'), rowSchema);
  const [firstError] = errors;
  if (firstError) throw new Error(`${path} ${firstError}`);
  return rows;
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
