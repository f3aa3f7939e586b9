import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { readMediaSources, readModelSources } from './content-sources.ts';
import { writeFileAtomically } from './data-files.ts';
import { downloadFile, SourceFileError, type DownloadOptions } from './download-file.ts';
import { updateManifest } from './manifest-writer.ts';
import { planMediaDownloads, planModelDownloads, type Download } from './plan-downloads.ts';

/** Progress is logged, and the manifest updated for a running server, once per this many files. */
const BATCH_SIZE = 50;

export interface FetchOptions {
  contentDirectory: string;
  /** Holds `model.csv` and `media.csv`. */
  sourcesDirectory: string;
  includeNonCommercial: boolean;
  logLine: (line: string) => void;
  /** The pause after each file, which keeps the request rate low. */
  requestIntervalMs?: number;
  retryDelayMs?: number;
}

async function convertFile(bytes: Buffer, { url, maxEdge }: Download): Promise<Buffer> {
  if (maxEdge === undefined) return bytes;
  try {
    return await sharp(bytes, { failOn: 'error', autoOrient: true })
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .webp({ quality: 82 })
      .toBuffer();
  } catch (cause) {
    throw new SourceFileError(`${url} cannot be decoded as a picture`, { cause });
  }
}

/** Downloads one file at a time. Logs each file that fails, and returns how many were stored. */
async function fetchBatch(
  downloads: Download[],
  { logLine, requestIntervalMs = 100 }: FetchOptions,
  downloadOptions: DownloadOptions,
): Promise<number> {
  let storedCount = 0;
  for (const download of downloads) {
    try {
      const bytes = await downloadFile(download, downloadOptions);
      await writeFileAtomically(download.outputPath, await convertFile(bytes, download));
      storedCount++;
    } catch (error) {
      if (!(error instanceof SourceFileError)) throw error;
      logLine(`skipped a file: ${error.message}`);
    }
    await sleep(requestIntervalMs);
  }
  return storedCount;
}

/**
 * Downloads what `contentDirectory` lacks, model first, and logs nothing if it is complete. Rejects when the
 * host is unavailable or a write fails. Every stored file is kept, so a later call resumes.
 */
export async function fetchContent(options: FetchOptions): Promise<{ failedCount: number }> {
  const { contentDirectory, sourcesDirectory, includeNonCommercial, logLine, retryDelayMs = 1000 } = options;
  const mediaDirectory = join(contentDirectory, 'media');
  const downloadOptions = { partialDirectory: join(contentDirectory, '.partial'), retryDelayMs };

  const modelSources = await readModelSources(sourcesDirectory);
  const mediaSources = (await readMediaSources(sourcesDirectory)).filter(
    ({ manifestRow }) => includeNonCommercial || manifestRow.nonCommercial === 'no',
  );
  const modelDownloads = await planModelDownloads(join(contentDirectory, 'model'), modelSources);
  const mediaDownloads = await planMediaDownloads(mediaDirectory, mediaSources);

  const modelCount = await fetchBatch(modelDownloads, options, downloadOptions);
  if (modelDownloads.length > 0) logLine(`downloaded ${modelCount} of ${modelDownloads.length} model files`);

  let mediaCount = 0;
  try {
    for (let offset = 0; offset < mediaDownloads.length; offset += BATCH_SIZE) {
      mediaCount += await fetchBatch(
        mediaDownloads.slice(offset, offset + BATCH_SIZE),
        options,
        downloadOptions,
      );
      await updateManifest(mediaDirectory, mediaSources);
      logLine(`downloaded ${mediaCount} of ${mediaDownloads.length} media files`);
    }
  } finally {
    // Lists the files of an unfinished batch, also those of an earlier run that was killed.
    await updateManifest(mediaDirectory, mediaSources);
  }

  const failedCount = modelDownloads.length - modelCount + mediaDownloads.length - mediaCount;
  if (failedCount === 0) await rm(downloadOptions.partialDirectory, { recursive: true, force: true });
  return { failedCount };
}
