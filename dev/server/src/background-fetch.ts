import { SOURCES_DIRECTORY } from '@kievit/server/content/content-sources';
import { fetchContent } from '@kievit/server/content/fetch-content';
import type { Settings } from '@kievit/server/settings';
import { OWN_CONTENT_DIR } from './dev-server.ts';

type ContentSettings = Pick<Settings, 'CONTENT_DIR' | 'NON_COMMERCIAL_MEDIA'>;

/** Only the checkout's own content directory is filled, and never one that the developer has provided. */
export function isContentFetchEnabled(env: NodeJS.ProcessEnv, contentDirectory: string): boolean {
  return env.CONTENT_FETCH !== 'off' && !env.CONTENT_DIR && contentDirectory === OWN_CONTENT_DIR;
}

/** Never rejects, because the app works without content: a failure is logged in one line. */
export async function fetchContentInBackground(
  settings: ContentSettings,
  sourcesDirectory = SOURCES_DIRECTORY,
): Promise<void> {
  const logLine = (line: string) => console.log(`Content:     ${line}`);
  try {
    await fetchContent({
      contentDirectory: settings.CONTENT_DIR,
      sourcesDirectory,
      includeNonCommercial: settings.NON_COMMERCIAL_MEDIA,
      logLine,
    });
  } catch (error) {
    logLine(`${(error as Error).message}; the download resumes at the next start`);
  }
}

export function startContentFetch(env: NodeJS.ProcessEnv, settings: ContentSettings): void {
  if (isContentFetchEnabled(env, settings.CONTENT_DIR)) void fetchContentInBackground(settings);
}
