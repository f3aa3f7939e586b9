import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { runExpoCli } from '../support/expo-cli.ts';

type Platform = 'android' | 'ios';

const EXPORT_TIMEOUT_MS = 30 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
/** String literals that occur only under dev/. */
const DEV_MARKERS = ['kievit-dev/', '/dev/mail', '/dev/pushes', '/dev/logins', 'sanne@kievit.example'];

const outputDirectory = await mkdtemp(join(tmpdir(), 'kievit-bundles-'));

async function getBundlePath(platform: Platform): Promise<string> {
  const metadata = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

beforeAll(async () => {
  await runExpoCli([
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'] as const)('the %s release bundle', (platform) => {
  it('is Hermes bytecode', async () => {
    const bundle = await readFile(await getBundlePath(platform));
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
  });

  it('contains no module from dev/, test/ or bench/', async () => {
    const { sources } = JSON.parse(await readFile(`${await getBundlePath(platform)}.map`, 'utf8')) as {
      sources: string[];
    };
    const projectSources = sources.filter((source) => !source.includes('/node_modules/'));
    expect(projectSources).toContain('/apps/mobile/index.tsx');
    expect(projectSources.filter((source) => /\/(dev|test|bench)\//.test(source))).toEqual([]);
  });

  it('contains no string literal from dev/', async () => {
    const bundle = await readFile(await getBundlePath(platform));
    expect(DEV_MARKERS.filter((marker) => bundle.includes(marker))).toEqual([]);
  });
});
