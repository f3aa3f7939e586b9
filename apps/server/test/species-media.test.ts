import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pageSchema, PICTURE_WIDTHS, speciesSchema, type Page, type Species } from '@kievit/domain';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  buildManifestRow,
  createContentDirectory,
  writeMediaFile,
} from '../../../test/support/content-directory.ts';
import { BIRD, startTestServer } from './support/index.ts';

const contentDirectory = await createContentDirectory([
  buildManifestRow('Vanellus vanellus', 'illustration'),
  buildManifestRow('Vanellus vanellus', 'photo'),
  buildManifestRow('Vanellus vanellus', 'sound', {
    author: 'Åberg, P.',
    licence: 'CC BY-NC-SA 3.0',
    nonCommercial: 'yes',
    note: 'song; recorded in Sweden',
  }),
  buildManifestRow('Parus major', 'photo'),
  buildManifestRow('Bubo bubo', 'photo'),
]);
afterAll(() => rm(contentDirectory, { recursive: true }));

const { api, startAnother } = await startTestServer({ CONTENT_DIR: contentDirectory });
const commercialApi = (await startAnother({ NON_COMMERCIAL_MEDIA: 'false' })).api;

const getSpecies = (speciesId: string, client = api) => client.get<Species>(`/species/${speciesId}`);
const getPhotoUrl = async (speciesId: string) => String((await getSpecies(speciesId)).photoUrls[0]);
const sendGet = (path: string, headers?: Record<string, string>) => api.send('GET', path, undefined, headers);
const downloadBytes = async (path: string) => Buffer.from(await (await sendGet(path)).arrayBuffer());

async function revalidate(path: string): Promise<Response> {
  const response = await sendGet(path);
  await response.arrayBuffer();
  // Without an explicit Cache-Control, fetch adds no-cache to a conditional request.
  return sendGet(path, { 'if-none-match': response.headers.get('etag') ?? '', 'cache-control': 'max-age=0' });
}

const photoUrl = await getPhotoUrl(BIRD.lapwing);
const soundUrl = String((await getSpecies(BIRD.lapwing)).soundUrls[0]);

describe('GET /species', () => {
  it('lists all 597 taxa in the documented shape', async () => {
    expect(pageSchema(speciesSchema).parse(await api.get('/species')).items).toHaveLength(597);
  });

  it('has an illustration URL for every taxon', async () => {
    const { items } = await api.get<Page<Species>>('/species');
    expect(items.filter(({ illustrationUrls }) => illustrationUrls.length === 0)).toEqual([]);
  });

  it('omits description and media from view=summary', async () => {
    const { items } = await api.get<Page<Species>>('/species?view=summary');
    const { description, media, ...expectedSummary } = await getSpecies(BIRD.lapwing);
    expect(items).toContainEqual(expectedSummary);
  });

  it('responds with 304 to its own ETag', async () => {
    expect((await revalidate('/species')).status).toBe(304);
  });
});

describe('GET /species/:speciesId', () => {
  it('credits a file as the manifest does', async () => {
    expect((await getSpecies(BIRD.lapwing)).media).toContainEqual({
      kind: 'sound',
      url: soundUrl,
      caption: { nl: 'Zang', en: 'Song' },
      author: 'Åberg, P.',
      licence: 'CC BY-NC-SA 3.0',
      sourceUrl: 'https://media.example/original',
      edited: true,
      note: 'song; recorded in Sweden',
    });
  });

  it('lists only the plate for a taxon that has one', async () => {
    expect((await getSpecies(BIRD.lapwing)).illustrationUrls).toEqual([expect.stringMatching(/\.webp$/)]);
  });

  it('lists a valid SVG drawing for a taxon without a plate', async () => {
    const drawing = await downloadBytes(String((await getSpecies(BIRD.greyHeron)).illustrationUrls[0]));
    expect((await sharp(drawing).metadata()).format).toBe('svg');
  });

  it('responds with 404 to an unknown speciesId', async () => {
    expect(await api.refusal('GET', '/species/raphus-cucullatus')).toMatchObject({ status: 404 });
  });
});

describe('pictures', () => {
  it.each(PICTURE_WIDTHS)('scales down, but never up, to width=%i', async (width) => {
    const picture = await downloadBytes(`${photoUrl}?width=${width}`);
    const expectedWidth = Math.min(width, 900);
    expect(await sharp(picture).metadata()).toMatchObject({
      width: expectedWidth,
      height: expectedWidth / 1.5,
    });
  });

  it.each(['241', '0', 'large', ''])('rejects width=%s', async (width) => {
    expect(await api.refusal('GET', `${photoUrl}?width=${width}`)).toMatchObject({ status: 400 });
  });

  it('marks a current URL as immutable', async () => {
    expect((await sendGet(photoUrl)).headers.get('cache-control')).toBe(
      'public, max-age=31536000, immutable',
    );
  });

  it.each(['', '?width=240'])('responds with 304 to its own ETag with query "%s"', async (query) => {
    expect((await revalidate(photoUrl + query)).status).toBe(304);
  });

  it('resizes again after the file was replaced', async () => {
    const url = `${await getPhotoUrl(BIRD.greatTit)}?width=240`;
    const originalPicture = await downloadBytes(url);
    await writeMediaFile(contentDirectory, 'photos/parus-major.webp');
    expect(await downloadBytes(url)).not.toEqual(originalPicture);
  });

  it('requires revalidation of a URL with an outdated fingerprint', async () => {
    const response = await sendGet('/media/00000000/photos/vanellus-vanellus.webp');
    expect(response.headers.get('cache-control')).toBe('public, no-cache');
  });

  it('responds with 404 after the file was removed', async () => {
    const url = await getPhotoUrl('bubo-bubo');
    await rm(join(contentDirectory, 'media/photos/bubo-bubo.webp'));
    expect(await api.refusal('GET', url)).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('does not serve a file that has no species_media row', async () => {
    await writeMediaFile(contentDirectory, 'photos/unlisted.webp');
    expect(await api.refusal('GET', '/media/0/photos/unlisted.webp')).toMatchObject({ status: 404 });
  });

  it('does not resolve a relative path in the name', async () => {
    expect(await api.refusal('GET', '/media/0/photos/..%2Fmanifest.csv')).toMatchObject({ status: 404 });
  });
});

describe('sounds', () => {
  it('serves the requested byte range', async () => {
    const response = await sendGet(soundUrl, { range: 'bytes=8-11' });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe('bytes 8-11/960044');
    expect(await response.text()).toBe('WAVE');
  });

  it('responds with 416 to a range past the end', async () => {
    expect((await sendGet(soundUrl, { range: 'bytes=9999999-' })).status).toBe(416);
  });

  it('rejects a width', async () => {
    expect(await api.refusal('GET', `${soundUrl}?width=240`)).toMatchObject({ status: 400 });
  });
});

describe('NON_COMMERCIAL_MEDIA=false', () => {
  it('lists only the files that allow commercial use', async () => {
    expect(await getSpecies(BIRD.lapwing, commercialApi)).toMatchObject({
      soundUrls: [],
      media: [{ kind: 'illustration' }, { kind: 'photo' }],
    });
  });

  it('does not serve a non-commercial file by its URL', async () => {
    expect(await commercialApi.refusal('GET', soundUrl)).toMatchObject({ status: 404 });
  });
});
