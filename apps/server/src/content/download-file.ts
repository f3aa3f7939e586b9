import { statSync } from 'node:fs';
import { appendFile, mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@kievit/domain';
import { readVerifiedFile, type RemoteFile } from './content-sources.ts';

const MAX_ATTEMPTS = 3;
/** Ends a stalled transfer. A slow one loses nothing, because the next attempt resumes it. */
const ATTEMPT_TIMEOUT_MS = 2 * MINUTE_MS;
const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;
/** GitHub reports its rate limit with either status. */
const RATE_LIMIT_STATUSES = new Set([403, 429]);

/** One file could not be downloaded or converted. Other files may still succeed. */
export class SourceFileError extends Error {}

/** The host is unreachable or limits our request rate, so further requests would fail too. */
class HostUnavailableError extends Error {}

export interface DownloadOptions {
  /** Holds the bytes of unfinished downloads between attempts and between runs. */
  partialDirectory: string;
  retryDelayMs: number;
}

async function requestFile(url: string, offset: number): Promise<Response> {
  try {
    return await fetch(url, {
      headers: offset > 0 ? { range: `bytes=${offset}-` } : {},
      signal: AbortSignal.timeout(ATTEMPT_TIMEOUT_MS),
    });
  } catch (cause) {
    throw new HostUnavailableError(`${new URL(url).host} is unreachable (offline?)`, { cause });
  }
}

/** Unlike a stream pipeline, this keeps network errors, which are retried, distinct from disk errors. */
async function* readChunks({ body, url }: Response): AsyncGenerator<Uint8Array> {
  try {
    if (body) yield* body;
  } catch (cause) {
    throw new SourceFileError(`GET ${url} was interrupted`, { cause });
  }
}

async function resumeDownload({ url, sha256 }: RemoteFile, partialPath: string): Promise<Buffer> {
  const response = await requestFile(url, statSync(partialPath, { throwIfNoEntry: false })?.size ?? 0);
  const { ok, status } = response;
  if (!ok) {
    await response.body?.cancel();
    if (status === RANGE_NOT_SATISFIABLE) await rm(partialPath, { force: true });
    throw RATE_LIMIT_STATUSES.has(status)
      ? new HostUnavailableError(`${new URL(url).host} rejects requests with status ${status}`)
      : new SourceFileError(`GET ${url} returned status ${status}`);
  }

  // A server that ignores the Range header sends the file from its first byte.
  if (status !== PARTIAL_CONTENT) await rm(partialPath, { force: true });
  for await (const chunk of readChunks(response)) await appendFile(partialPath, chunk);

  const bytes = await readVerifiedFile(partialPath, sha256);
  await rm(partialPath, { force: true });
  if (!bytes) throw new SourceFileError(`${url} does not match SHA-256 ${sha256}`);
  return bytes;
}

/** Returns the verified bytes of `file`. Continues an interrupted download with a range request. */
export async function downloadFile(
  file: RemoteFile,
  { partialDirectory, retryDelayMs }: DownloadOptions,
): Promise<Buffer> {
  await mkdir(partialDirectory, { recursive: true });
  for (let attempt = 1; ; attempt++) {
    try {
      return await resumeDownload(file, join(partialDirectory, file.sha256));
    } catch (error) {
      const canRetry = error instanceof SourceFileError || error instanceof HostUnavailableError;
      if (!canRetry || attempt === MAX_ATTEMPTS) throw error;
      await sleep(retryDelayMs * attempt);
    }
  }
}
