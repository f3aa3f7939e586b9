import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { manifestRowSchema } from '../species/media-manifest.ts';
import { DATA_DIRECTORY, readCsvFile } from './data-files.ts';

export const SOURCES_DIRECTORY = join(DATA_DIRECTORY, 'sources');

const remoteFileSchema = z.object({ url: z.url({ protocol: /^https?$/ }), sha256: z.hash('sha256') });
export type RemoteFile = z.infer<typeof remoteFileSchema>;

const modelSourceSchema = remoteFileSchema.extend({ file: z.string().regex(/^\w[\w.-]*$/) });
export type ModelSource = z.infer<typeof modelSourceSchema>;

/** The other columns are those of the manifest. Pictures are resized; sounds are stored unchanged. */
const mediaSourceSchema = z
  .record(z.string(), z.string())
  .transform(({ url, sha256, ...columns }): unknown => ({
    url,
    sha256,
    manifestRow: { ...columns, origin: url, edited: columns.kind === 'sound' ? 'no' : 'yes' },
  }))
  .pipe(remoteFileSchema.extend({ manifestRow: manifestRowSchema }));
export type MediaSource = z.infer<typeof mediaSourceSchema>;

export const readModelSources = (sourcesDirectory = SOURCES_DIRECTORY) =>
  readCsvFile(join(sourcesDirectory, 'model.csv'), modelSourceSchema);

export const readMediaSources = (sourcesDirectory = SOURCES_DIRECTORY) =>
  readCsvFile(join(sourcesDirectory, 'media.csv'), mediaSourceSchema);

/** Returns null if `path` does not exist or its SHA-256 is not `sha256`. */
export async function readVerifiedFile(path: string, sha256: string): Promise<Buffer | null> {
  if (!existsSync(path)) return null;
  const bytes = await readFile(path);
  return hash('sha256', bytes) === sha256 ? bytes : null;
}
