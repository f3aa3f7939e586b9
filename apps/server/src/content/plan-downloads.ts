import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readVerifiedFile, type MediaSource, type ModelSource, type RemoteFile } from './content-sources.ts';
import { readStoredRows } from './manifest-writer.ts';

const MAX_EDGE_BY_KIND = { illustration: 600, photo: 900, sound: undefined };

export interface Download extends RemoteFile {
  outputPath: string;
  /** Set for a picture, which is stored as WebP with at most this many pixels on its long side. */
  maxEdge?: number;
}

const stripExtension = (file: string) => file.replace(/\.\w+$/, '');

/** Lists the model files that are missing or have a wrong checksum. */
export async function planModelDownloads(
  modelDirectory: string,
  sources: ModelSource[],
): Promise<Download[]> {
  const downloads: Download[] = [];
  for (const { file, url, sha256 } of sources) {
    const outputPath = join(modelDirectory, file);
    if (!(await readVerifiedFile(outputPath, sha256))) downloads.push({ url, sha256, outputPath });
  }
  return downloads;
}

/** Lists the missing media files. One that the manifest has in another format, such as MP3 for FLAC, is present. */
export async function planMediaDownloads(
  mediaDirectory: string,
  sources: MediaSource[],
): Promise<Download[]> {
  const listedFiles = (await readStoredRows(mediaDirectory)).flatMap(({ file }) => file ?? []);
  const sourceFiles = sources.map(({ manifestRow }) => manifestRow.file);
  const presentStems = new Set(
    [...listedFiles, ...sourceFiles]
      .filter((file) => existsSync(join(mediaDirectory, file)))
      .map(stripExtension),
  );
  return sources
    .filter(({ manifestRow }) => !presentStems.has(stripExtension(manifestRow.file)))
    .map(({ url, sha256, manifestRow: { file, kind } }) => ({
      url,
      sha256,
      outputPath: join(mediaDirectory, file),
      maxEdge: MAX_EDGE_BY_KIND[kind],
    }));
}
