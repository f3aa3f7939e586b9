import { startContentHost } from '@kievit/server/test/support/content-host';
import { afterEach, expect, it, vi } from 'vitest';
import { fetchContentInBackground, isContentFetchEnabled } from '../src/background-fetch.ts';
import { OWN_CONTENT_DIR } from '../src/dev-server.ts';

afterEach(() => {
  vi.restoreAllMocks();
});

it("is enabled for the checkout's own content directory", () => {
  expect(isContentFetchEnabled({}, OWN_CONTENT_DIR)).toBe(true);
});

it('is disabled by CONTENT_FETCH=off', () => {
  expect(isContentFetchEnabled({ CONTENT_FETCH: 'off' }, OWN_CONTENT_DIR)).toBe(false);
});

it('is disabled when CONTENT_DIR is set', () => {
  expect(isContentFetchEnabled({ CONTENT_DIR: OWN_CONTENT_DIR }, OWN_CONTENT_DIR)).toBe(false);
});

it('is disabled when the default content directory is outside the checkout', () => {
  expect(isContentFetchEnabled({}, '/srv/content')).toBe(false);
});

it('logs one line and resolves when the host is unreachable', async () => {
  const host = await startContentHost();
  host.overrides.set('/weights.tflite', (response) => response.destroy());
  const consoleLog = vi.spyOn(console, 'log').mockReturnValue();
  await fetchContentInBackground(
    { CONTENT_DIR: host.contentDirectory, NON_COMMERCIAL_MEDIA: true },
    host.sourcesDirectory,
  );
  expect(consoleLog).toHaveBeenCalledExactlyOnceWith(
    expect.stringMatching(/^Content: .*offline.*next start$/),
  );
});
