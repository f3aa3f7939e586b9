import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Species } from '@kievit/domain';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import {
  buildManifestRow,
  createContentDirectory,
  writeManifest,
  writeMediaFile,
} from '../../../test/support/content-directory.ts';
import { createTempDirectory } from '../../../test/support/temp-directory.ts';
import { raw, sql } from '../src/database/database.ts';
import { BIRD, startTestServer } from './support/index.ts';

const POLL_OPTIONS = { timeout: 30_000 };
const MANIFEST_ROWS = [
  buildManifestRow('Vanellus vanellus', 'photo'),
  buildManifestRow('Vanellus vanellus', 'sound'),
  buildManifestRow('Parus major', 'photo'),
  buildManifestRow('Bubo bubo', 'photo'),
  buildManifestRow('Ardea cinerea', 'illustration'),
];
const contentDirectory = await createContentDirectory(MANIFEST_ROWS);
afterAll(() => rm(contentDirectory, { recursive: true }));
const { api, database, startAnother } = await startTestServer({
  CONTENT_DIR: contentDirectory,
  LOG_LEVEL: 'error',
});

const getSpecies = (speciesId: string, client = api) => client.get<Species>(`/species/${speciesId}`);
const countMedia = async (speciesId: string, client = api) =>
  (await getSpecies(speciesId, client)).media.length;

async function getEtag(path: string): Promise<string | null> {
  const response = await api.send('GET', path);
  await response.arrayBuffer();
  return response.headers.get('etag');
}

/** Starts a second server on the same database, which seeds as a restart does. */
async function restartServer(env?: NodeJS.ProcessEnv) {
  const server = await startAnother(env);
  onTestFinished(server.stop);
  return server.api;
}

describe('an edit in the database console', () => {
  it('to a text is in the next response', async () => {
    await getSpecies(BIRD.greatTit);
    await database.rows(sql`UPDATE species SET habitat_en = 'Gardens.' WHERE id = ${BIRD.greatTit}`);
    expect((await getSpecies(BIRD.greatTit)).description.en.habitat).toBe('Gardens.');
  });

  it('to a credit is in the next response', async () => {
    await getSpecies(BIRD.greatTit);
    await database.rows(
      sql`UPDATE species_media SET licence = 'CC0 1.0' WHERE species_id = ${BIRD.greatTit}`,
    );
    expect((await getSpecies(BIRD.greatTit)).media).toMatchObject([{ licence: 'CC0 1.0' }]);
  });

  it('to a rarity changes the ETag of the summary', async () => {
    const previousEtag = await getEtag('/species?view=summary');
    await database.rows(sql`UPDATE species SET rarity = 2 WHERE id = ${BIRD.greatTit}`);
    expect(await getEtag('/species?view=summary')).not.toBe(previousEtag);
  });

  it('to a text keeps the ETag of the summary', async () => {
    const expectedEtag = await getEtag('/species?view=summary');
    await database.rows(sql`UPDATE species SET status_en = 'Numerous.' WHERE id = ${BIRD.greatTit}`);
    expect(await getEtag('/species?view=summary')).toBe(expectedEtag);
  });

  it('does not fail the requests that are in flight', async () => {
    const requests = Array.from({ length: 10 }, async (_, index) => {
      await database.rows(sql`UPDATE species SET status_nl = ${String(index)} WHERE id = ${BIRD.greatTit}`);
      return (await getSpecies(BIRD.greatTit)).id;
    });
    expect(new Set(await Promise.all(requests))).toEqual(new Set([BIRD.greatTit]));
  });

  it.each([
    `file = '../outside.webp'`,
    `file = 'photos/song.mp3'`,
    `source_url = 'tel:0301234567'`,
    `licence = 'CC BY-NC 4.0'`,
    `author = ''`,
  ])('is rejected for %s', async (assignment) => {
    const update = sql`UPDATE species_media SET ${raw(assignment)} WHERE species_id = ${BIRD.greatTit}`;
    await expect(database.rows(update)).rejects.toThrow('violates check constraint');
  });
});

describe('seeding after a restart', () => {
  it('keeps an edited species', async () => {
    await database.rows(sql`UPDATE species SET name_nl = 'Blauwborstje' WHERE id = ${BIRD.bluethroat}`);
    expect((await getSpecies(BIRD.bluethroat, await restartServer())).nameNl).toBe('Blauwborstje');
  });

  it('keeps an edited credit, without a duplicate', async () => {
    await database.rows(sql`UPDATE species_media SET author = 'Noor' WHERE species_id = ${BIRD.greatTit}`);
    expect((await getSpecies(BIRD.greatTit, await restartServer())).media).toMatchObject([
      { author: 'Noor' },
    ]);
  });

  it('does not restore a deleted media row', async () => {
    await database.rows(sql`DELETE FROM species_media WHERE species_id = 'bubo-bubo'`);
    expect(await countMedia('bubo-bubo', await restartServer())).toBe(0);
  });

  it('does not restore a deleted species', async () => {
    await database.rows(sql`DELETE FROM species WHERE id = ${BIRD.rarity5}`);
    const restartedApi = await restartServer();
    expect(await restartedApi.refusal('GET', `/species/${BIRD.rarity5}`)).toMatchObject({ status: 404 });
  });

  it('falls back to the drawing when CONTENT_DIR lacks a seeded plate', async () => {
    const restartedApi = await restartServer({ CONTENT_DIR: await createTempDirectory() });
    const { illustrationUrls } = await getSpecies(BIRD.greyHeron, restartedApi);
    expect(illustrationUrls).toEqual([`/species/${BIRD.greyHeron}/drawing.svg`]);
  });
});

describe('seeding while the server runs', () => {
  it('picks up a manifest that did not exist at startup', async () => {
    const emptyDirectory = await createTempDirectory();
    const restartedApi = await restartServer({ CONTENT_DIR: emptyDirectory });
    const row = buildManifestRow('Turdus merula', 'photo');
    await writeMediaFile(emptyDirectory, row.file);
    await writeManifest(emptyDirectory, [row]);
    await expect.poll(() => countMedia('turdus-merula', restartedApi), POLL_OPTIONS).toBe(1);
  });

  it('adds a valid row that follows invalid ones', async () => {
    const validRow = buildManifestRow('Pica pica', 'photo');
    await writeMediaFile(contentDirectory, validRow.file);
    await writeManifest(contentDirectory, [
      ...MANIFEST_ROWS,
      buildManifestRow('Raphus cucullatus', 'photo'),
      buildManifestRow('Pica pica', 'sound', { author: '' }),
      validRow,
    ]);
    await expect.poll(() => countMedia('pica-pica'), POLL_OPTIONS).toBe(1);
  });
});

it('applies the SQL examples in docs/content.md as documented', async () => {
  const markdown = await readFile(join(import.meta.dirname, '../../../docs/content.md'), 'utf8');
  await writeMediaFile(contentDirectory, 'photos/vanellus-vanellus-chick.webp');
  for (const [, statement = ''] of markdown.matchAll(/```sql\n(.*?)```/gs))
    await database.rows(raw(statement));

  expect(await getSpecies(BIRD.lapwing)).toMatchObject({
    rarity: 2,
    description: { en: { habitat: 'Meadows and arable fields.' } },
    media: [{ caption: { en: 'Chick' } }, { kind: 'photo', author: 'J. de Vries' }],
  });
  expect((await getSpecies('perisoreus-infaustus')).nameEn).toBe('Siberian Jay');
});
