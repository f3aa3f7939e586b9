import type { Identification } from '@kievit/domain/identify';
import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';
import { jpeg } from '../support/pictures.ts';
import {
  canTestRecognition,
  GOLDFINCH,
  MODEL_CONTENT_DIRECTORY,
  readGoldfinchPhoto,
  RECOGNITION_SKIP_REASON,
} from '../support/recognition.ts';
import { BIRD, expect, listSightings, test as base } from './fixtures.ts';
import { attachPhoto, pickFromGallery } from './logging-steps.ts';
import { button, expectAccessible } from './steps.ts';

const test = base.extend({
  serverEnv: [MODEL_CONTENT_DIRECTORY ? { CONTENT_DIR: MODEL_CONTENT_DIRECTORY } : {}, { scope: 'worker' }],
});

const UNAVAILABLE_MESSAGE = 'Recognition unavailable, choose the species by hand.';
const UNSURE_RESULT: Identification = {
  verdict: 'unsure',
  items: [
    { speciesId: BIRD.greatTit, confidence: 0.41 },
    { speciesId: BIRD.bluethroat, confidence: 0.3 },
    { speciesId: BIRD.rarity4, confidence: 0.002 },
  ],
};

/** Replaces the model's response, so that a test of the screen alone also runs without the weights. */
const stubIdentify = (page: Page, handleRoute: (route: Route) => unknown) =>
  page.route('**/identify', handleRoute);
const stubResult = (page: Page, json: Identification) =>
  stubIdentify(page, (route) => route.fulfill({ json }));

const getSpeciesField = (page: Page, name: string) => button(page, `Change species: ${name}`);
const getSpeciesSearch = (page: Page) => page.getByRole('textbox', { name: 'Search species', exact: true });

async function submitPhoto(page: Page, photo?: Buffer): Promise<void> {
  await pickFromGallery(page, photo ?? (await jpeg(800, 600)));
  await button(page, 'Identify this bird').click();
}

test('acceptance check 7: a clear photo gives candidates, and choosing one prefills the form', async ({
  api,
  openApp,
}) => {
  test.skip(!canTestRecognition, RECOGNITION_SKIP_REASON);
  const account = await api.signUp();
  const page = await openApp(account, { path: '/species' });
  await button(page, 'Identify from photo').click();
  await submitPhoto(page, await readGoldfinchPhoto());

  const candidates = page.getByRole('radio', { name: /confidence$/ });
  await expect(candidates).toHaveCount(3);
  await expect(candidates.first()).toContainText(GOLDFINCH.name);
  await button(page, 'Use this species').click();

  await expect(getSpeciesField(page, GOLDFINCH.name)).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => listSightings(account))
    .toMatchObject([{ speciesId: GOLDFINCH.id, photoId: expect.any(String) }]);
});

test('the chosen candidate returns to the open form, which keeps its note', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: `/sighting/new?speciesId=${BIRD.greyHeron}` });
  await stubResult(page, UNSURE_RESULT);
  await page.getByRole('textbox', { name: 'Note' }).fill('In the reeds');
  await attachPhoto(page);
  await button(page, 'Identify from photo').click();
  await button(page, 'Identify this bird').click();
  await page.getByRole('radio', { name: 'Bluethroat, 30% confidence' }).click();
  await button(page, 'Use this species').click();

  await expect(getSpeciesField(page, 'Bluethroat')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('In the reeds');
});

test('None of these opens the species search with the photo attached', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: '/identify' });
  await stubResult(page, UNSURE_RESULT);
  await submitPhoto(page);
  await button(page, 'None of these').click();

  await expect(getSpeciesSearch(page)).toBeVisible();
  await expect(button(page, 'Change photo')).toBeVisible();
});

test('every step up to an unsure result is accessible', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: '/identify' });
  await stubResult(page, UNSURE_RESULT);
  await expect(button(page, 'Choose from gallery')).toBeVisible();
  await expectAccessible(page);
  await pickFromGallery(page, await jpeg(800, 600));
  await expect(button(page, 'Zoom in')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Identify this bird').click();
  await expect(page.getByRole('heading', { name: 'Not sure about this one' })).toBeVisible();
  await expectAccessible(page);
});

test('the buttons alone crop to one part of the photo', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: '/identify' });
  // Without animation, each press takes effect at once. Reanimated reads the preference at startup.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await stubResult(page, UNSURE_RESULT);
  const whiteOnTheRight = sharp({
    create: { width: 400, height: 600, channels: 3, background: 'black' },
  }).extend({ right: 400, background: 'white' });
  await pickFromGallery(page, await whiteOnTheRight.jpeg().toBuffer());
  for (let count = 0; count < 3; count++) await button(page, 'Zoom in').click();
  for (let count = 0; count < 5; count++) await button(page, 'Move the frame right').click();
  await button(page, 'Identify this bird').click();
  await expect(button(page, 'Use this species')).toBeVisible();

  const cropBytes = await page
    .getByAltText('Your photo')
    .evaluate(async ({ src }: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
    ]);
  const { channels } = await sharp(Buffer.from(cropBytes)).stats();
  expect(channels[0]?.min).toBeGreaterThan(240);
});

test('a photo without a bird leads back to cropping', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: '/identify' });
  await stubResult(page, { verdict: 'noBird', items: [] });
  await submitPhoto(page);
  await expect(page.getByRole('heading', { name: 'No bird found' })).toBeVisible();
  await button(page, 'Crop closer').click();
  await expect(button(page, 'Zoom in')).toBeVisible();
});

test('a server without a model gives the unavailable message', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), { path: '/identify' });
  const json = { code: 'recognition_unavailable', message: 'No model' };
  await stubIdentify(page, (route) => route.fulfill({ status: 503, json }));
  await submitPhoto(page);
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Choose by hand').click();
  await expect(getSpeciesSearch(page)).toBeVisible();
});

test('offline gives the unavailable message, and Retry works after reconnecting', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.signUp(), { path: '/identify' });
  await pickFromGallery(page, await jpeg(800, 600));
  await page.context().setOffline(true);
  await button(page, 'Identify this bird').click();
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

  await page.context().setOffline(false);
  await stubResult(page, UNSURE_RESULT);
  await button(page, 'Retry').click();
  await expect(button(page, 'Use this species')).toBeVisible();
});
