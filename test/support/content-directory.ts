/** Generates a small content directory, so that tests need neither downloads nor real media. */
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { speciesIdOf, type MediaKind } from '@kievit/domain';
import { writeCsvFile } from '../../apps/server/src/content/data-files.ts';
import type { ManifestRow } from '../../apps/server/src/species/media-manifest.ts';
import { plainPicture } from './pictures.ts';

const SAMPLE_RATE_HZ = 8000;

/** Silent 16-bit mono PCM. */
export function buildWav(durationSeconds: number): Buffer {
  const dataBytes = durationSeconds * SAMPLE_RATE_HZ * 2;
  const wav = Buffer.alloc(44 + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(36 + dataBytes, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the fmt chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  return wav;
}

export function buildManifestRow(
  sciName: string,
  kind: MediaKind,
  overrides: Partial<ManifestRow> = {},
): ManifestRow {
  return {
    sciName,
    kind,
    file: `${kind}s/${speciesIdOf(sciName)}.${kind === 'sound' ? 'wav' : 'webp'}`,
    author: 'Test Author',
    licence: 'CC BY 4.0',
    sourceUrl: 'https://media.example/original',
    origin: 'generated',
    nonCommercial: 'no',
    note: '',
    ...overrides,
  };
}

/** Writes a 900 × 600 picture or a 60-second sound. `file` is relative to `media/`. */
export async function writeMediaFile(contentDirectory: string, file: string): Promise<void> {
  const path = join(contentDirectory, 'media', file);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(
    path,
    file.endsWith('.wav') ? buildWav(60) : await plainPicture(900, 600).webp().toBuffer(),
  );
}

export const writeManifest = (contentDirectory: string, rows: ManifestRow[]) =>
  writeCsvFile(join(contentDirectory, 'media/manifest.csv'), rows);

/** Returns a temporary directory, which the caller removes. */
export async function createContentDirectory(rows: ManifestRow[]): Promise<string> {
  const contentDirectory = await mkdtemp(join(tmpdir(), 'kievit-content-'));
  for (const { file } of rows) await writeMediaFile(contentDirectory, file);
  await writeManifest(contentDirectory, rows);
  return contentDirectory;
}
