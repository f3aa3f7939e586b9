import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { MANIFEST_FILE } from '../species/media-manifest.ts';
import type { MediaSource } from './content-sources.ts';
import { readCsvFile, writeCsvFile } from './data-files.ts';

/** Looser than the server's schema, so that rewriting a manifest drops no row or column of its author's. */
const storedRowSchema = z.record(z.string(), z.string());

export async function readStoredRows(mediaDirectory: string): Promise<Record<string, string>[]> {
  const path = join(mediaDirectory, MANIFEST_FILE);
  return existsSync(path) ? readCsvFile(path, storedRowSchema) : [];
}

/** Appends a manifest row for each of `sources` whose file exists and is not listed yet. */
export async function updateManifest(mediaDirectory: string, sources: MediaSource[]): Promise<void> {
  const storedRows = await readStoredRows(mediaDirectory);
  const listedFiles = new Set(storedRows.map(({ file }) => file));
  const newRows = sources
    .map(({ manifestRow }) => manifestRow)
    .filter(({ file }) => !listedFiles.has(file) && existsSync(join(mediaDirectory, file)));
  if (newRows.length === 0) return;

  await writeCsvFile(join(mediaDirectory, MANIFEST_FILE), [
    ...storedRows.map((row) => ({ ...row, edited: row.edited ?? 'yes' })),
    ...newRows,
  ]);
}
