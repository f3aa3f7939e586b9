import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@kievit/domain';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import {
  formWithFile,
  jpeg,
  newSighting,
  plainPicture,
  startTestServer,
  type Account,
} from './support/index.ts';

const { api, settings, jobsDone } = await startTestServer();

const photosOnDisk = ({ id }: Account) => readdir(join(settings.MEDIA_DIR, 'photos', id));

it.each(['small', 'full'])('stores even a tiny photo upright and without metadata (%s)', async (size) => {
  const anna = await api.signUp();
  const tagged = plainPicture(80, 60)
    .withExif({
      IFD0: { Artist: 'Anna at home' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 5/1 26/1' },
    })
    .withMetadata({ orientation: 6 });
  const photo = await anna.upload(await tagged.jpeg().toBuffer());
  const served = Buffer.from(
    await (await anna.send('GET', `/photos/${photo.id}?size=${size}`)).arrayBuffer(),
  );
  const { width, height, exif, icc, xmp } = await sharp(served).metadata();
  expect({ width, height, exif, icc, xmp }).toEqual({ width: 60, height: 80 });
  expect(photo).toMatchObject({ width: 60, height: 80 });
});

it('keeps one photo when its upload is repeated', async () => {
  const [anna, bytes] = [await api.signUp(), await jpeg(3000, 1500)];
  const uploads = await Promise.all([anna.upload(bytes), anna.upload(bytes), anna.upload(bytes)]);
  expect(await photosOnDisk(anna)).toEqual([...new Set(uploads.map(({ id }) => id))]);
  expect(uploads[0]).toMatchObject({ width: 2048, height: 1024 });
});

it('serves a photo only while its sighting may be seen, and removes it with its last sighting', async () => {
  const [anna, bas] = [await api.signUp(), await api.signUp()];
  const { id: photoId } = await anna.upload(await jpeg());
  const statusFor = async (viewer: typeof api) => (await viewer.refusal('GET', `/photos/${photoId}`)).status;
  expect(await statusFor(bas)).toBe(404);

  const [open, secret] = [await anna.log({ photoId }), await anna.log({ photoId, visibility: 'private' })];
  expect([await statusFor(bas), await statusFor(api)]).toEqual([200, 401]);
  await anna.delete(`/sightings/${open.id}`);
  expect([await statusFor(bas), await statusFor(anna)]).toEqual([404, 200]);

  await anna.patch(`/sightings/${secret.id}`, { photoId: null });
  await jobsDone();
  expect([await statusFor(anna), await photosOnDisk(anna)]).toEqual([404, []]);
});

it("does not let anyone publish another's photo", async () => {
  const [anna, bas] = [await api.signUp(), await api.signUp()];
  const { id } = await anna.upload(await jpeg());
  expect(await bas.refusal('POST', '/sightings', newSighting({ photoId: id }))).toMatchObject({
    code: 'unknown_photo',
  });
  expect(await bas.refusal('PATCH', '/me', { avatarId: id })).toMatchObject({ code: 'unknown_photo' });
});

it.each([
  ['text', 400, () => Buffer.from('not a picture')],
  ['an empty file', 400, () => Buffer.alloc(0)],
  ['an SVG', 400, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', 400, async () => (await jpeg(1200, 900)).subarray(0, 2000)],
  ['over 50 megapixels', 413, () => jpeg(8000, 6300)],
  ['over 15 MB', 413, () => Buffer.alloc(LIMITS.photoBytes + 1)],
])('refuses %s with %i', async (_name, status, bytes) => {
  const anna = await api.signUp();
  expect((await anna.refusal('POST', '/photos', formWithFile(await bytes()))).status).toBe(status);
});

it('keeps a private photo private when the same picture is also on a public sighting', async () => {
  const [owner, stranger, bytes] = [await api.signUp(), await api.signUp(), await jpeg()];
  await owner.log({ photoId: (await owner.upload(bytes)).id, visibility: 'public' });
  const { id: photoId } = await owner.upload(bytes);
  await owner.log({ photoId, visibility: 'private' });
  expect(await stranger.refusal('GET', `/photos/${photoId}`)).toMatchObject({ status: 404 });
});
