import { randomBytes } from 'node:crypto';
import { addDays, amsterdamDay } from '@kievit/domain';
import sharp from 'sharp';
import { BIRD, expect, listSightings, test, UTRECHT } from './fixtures.ts';
import {
  attachPhoto,
  expectListLengths,
  getCards,
  getToast,
  pickPlace,
  searchInNewForm,
  startSighting,
} from './logging-steps.ts';
import { button, expectAccessible, openTab } from './steps.ts';

const PARIS = { lat: 48.85, lng: 2.35 };

test('acceptance check 1: a Grey Heron with a photo appears in the log and on both lists', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/log' });
  await expect(page.getByText('No sightings yet')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Radar');
  await searchInNewForm(page, 'gray heron');
  await expectAccessible(page);
  await button(page, 'Grey Heron').click();
  await button(page, 'One more').click();
  await attachPhoto(page);
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(getToast(page, 'Grey Heron saved')).toContainText('New for your life list! Species number 1.');
  await expect(getCards(page, 'Synced')).toHaveCount(1);
  await expectListLengths(page, 1);
  await expectAccessible(page);
  expect(await listSightings(anna)).toMatchObject([
    { speciesId: BIRD.greyHeron, count: 2, placeName: 'Utrecht', photo: { width: 800, height: 600 } },
  ]);
});

test('acceptance check 11: a date of tomorrow blocks the save', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/log' });
  await startSighting(page);
  await page.getByLabel('Date', { exact: true }).fill(addDays(amsterdamDay(Date.now()), 1));
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('The date and time cannot be in the future.');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No sightings yet')).toBeVisible();
});

test('two taps from the radar save one bird, here and now', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  await anna.log({ speciesId: BIRD.lapwing, observedAt: '2020-05-01T10:00:00Z' });
  const page = await openApp(anna);
  const startTime = Date.now();

  await button(page, 'Add a sighting').click();
  await button(page, 'Quick-save Northern Lapwing').click();

  await expect(getToast(page, 'Northern Lapwing saved')).toContainText('Species number 1 this year.');
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
  await expect.poll(() => listSightings(anna)).toHaveLength(2);
  const [sighting] = await listSightings(anna);
  expect(sighting).toMatchObject({ speciesId: BIRD.lapwing, count: 1, visibility: 'friends', ...UTRECHT });
  expect(Date.parse(sighting?.observedAt ?? '')).toBeGreaterThanOrEqual(startTime);
});

test('Undo removes a quick-save before it is posted', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/log' });
  await searchInNewForm(page, 'Grey Heron');
  const firstWrite = page.waitForRequest((request) => request.url().startsWith(`${api.url}/sightings`));
  await button(page, 'Quick-save Grey Heron').click();
  await button(page, 'Undo').click();

  await expect(page.getByText('No sightings yet')).toBeVisible();
  expect((await firstWrite).method()).toBe('DELETE');
});

test('Add details edits the quick-saved sighting', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/log' });
  await searchInNewForm(page, 'Grey Heron');
  await button(page, 'Quick-save Grey Heron').click();
  await button(page, 'Add details').click();
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill('Fishing in the canal');
  await button(page, 'Save').click();

  await expect.poll(() => listSightings(anna)).toMatchObject([{ note: 'Fishing in the canal' }]);
});

test('a quick-save without a position asks for the place', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/log', position: null });
  await searchInNewForm(page, 'Grey Heron');
  await button(page, 'Quick-save Grey Heron').click();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Choose where you saw it.');

  await pickPlace(page, 'Leeuwarden');
  await button(page, 'Save').click();
  await expect.poll(() => listSightings(anna)).toMatchObject([{ placeName: 'Leeuwarden' }]);
});

test('a spot outside the Netherlands gives a warning and still saves', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/log', position: PARIS });
  await startSighting(page);
  await expect(page.getByText('This spot is outside the Netherlands')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => listSightings(anna)).toMatchObject([{ ...PARIS, placeName: null }]);
});

test('Private is still the default after a restart', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/log' });
  await startSighting(page);
  await page.getByRole('radio', { name: 'Private' }).click();
  await button(page, 'Save').click();
  await expect(getCards(page)).toHaveCount(1);

  await page.reload();
  await button(page, 'Add a sighting').click();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('a photo over 2 MB is downscaled to 2048 pixels before it is queued', async ({ api, openApp }) => {
  const raw = { width: 3000, height: 1500, channels: 3 } as const;
  const noise = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 95 })
    .toBuffer();
  const page = await openApp(await api.signUp('Anna'), { path: '/log' });
  await page.route(`${api.url}/photos`, (route) => route.abort());
  await startSighting(page);
  await attachPhoto(page, noise);
  await button(page, 'Save').click();
  await getCards(page, 'Queued').click();

  await expect(button(page, 'View photo').locator('img')).toHaveJSProperty('naturalWidth', 2048);
});

test('the preloaded form suggests the birds nearby without a connection', async ({ api, openApp }) => {
  const position = { lat: 53.4791, lng: 6.1612 };
  const [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  await bas.log({ speciesId: BIRD.bluethroat, ...position });
  const page = await openApp(anna, { position });
  await page.getByLabel('Quick-save Bluethroat').waitFor({ state: 'attached' });
  await page.context().setOffline(true);

  await button(page, 'Add a sighting').click();
  await button(page, 'Quick-save Bluethroat').click();
  await expect(getToast(page, 'Bluethroat saved')).toBeVisible();
});
