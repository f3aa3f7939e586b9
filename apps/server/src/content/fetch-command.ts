/** `npm run content:fetch [-- --sources DIRECTORY]` */
import { parseArgs } from 'node:util';
import { readContentSettings } from './content-settings.ts';
import { SOURCES_DIRECTORY } from './content-sources.ts';
import { fetchContent } from './fetch-content.ts';

try {
  const { values } = parseArgs({ options: { sources: { type: 'string', default: SOURCES_DIRECTORY } } });
  const settings = readContentSettings(process.env);
  const { failedCount } = await fetchContent({
    contentDirectory: settings.CONTENT_DIR,
    sourcesDirectory: values.sources,
    includeNonCommercial: settings.NON_COMMERCIAL_MEDIA,
    logLine: (line) => console.log(`Content: ${line}`),
  });
  if (failedCount > 0) throw new Error(`${failedCount} of the downloads failed`);
  console.log(`Content: ${settings.CONTENT_DIR} is complete`);
} catch (error) {
  console.error(`Content is incomplete: ${(error as Error).message}. Run the command again to resume.`);
  process.exitCode = 1;
}
