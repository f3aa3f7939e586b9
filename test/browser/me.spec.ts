import { amsterdamYear, HOUR_MS, type Page as ApiPage, type User, type Wish } from '@kievit/domain';
import type { Page } from '@playwright/test';
import { jpeg } from '../support/pictures.ts';
import { BIRD, expect, test, UTRECHT, type Account } from './fixtures.ts';
import { pickFromGallery } from './logging-steps.ts';
import { button, expectAccessible } from './steps.ts';

async function saveProfile(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
}

const listWishedIds = async (account: Account) =>
  (await account.get<ApiPage<Wish>>('/me/wishes')).items.map(({ speciesId }) => speciesId);

test('the Me tab displays the totals and the species per month of a chosen year', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp('Anna');
  const previousYear = amsterdamYear(Date.now()) - 1;
  for (const speciesId of [BIRD.greyHeron, BIRD.greyHeron, BIRD.lapwing]) {
    await anna.log({ speciesId, observedAt: `${previousYear}-05-10T08:00:00Z` });
  }
  const page = await openApp(anna, { path: '/me' });
  for (const name of ['Life list: 2', 'This year: 0', 'Sightings: 3']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }

  await button(page, 'Previous year').click();
  await expect(page.getByRole('img', { name: `May ${previousYear}: 2 species` })).toBeVisible();
  await expectAccessible(page);
});

test('a saved name and photo appear on the Me tab', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/me' });
  await button(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('Anna de Wit');
  await button(page, 'Add a photo').click();
  await pickFromGallery(page, await jpeg());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);

  const avatarResponse = page.waitForResponse(
    (response) => response.url().includes('/photos/') && response.status() === 200,
  );
  await saveProfile(page);
  await expect(page.getByRole('heading', { name: 'Anna de Wit' })).toBeVisible();
  expect((await avatarResponse).url()).toContain((await anna.get<User>('/me')).avatarId);
});

test('a failed profile save displays the error and keeps the input', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/settings/profile' });
  await page.getByLabel('Display name').fill('Anna de Wit');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Anna de Wit');
});

test('a home is chosen through the place search', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/settings/profile' });
  await expect(page.getByText('A privacy zone around your home')).toBeVisible();
  await button(page, 'Set your home').click();
  const picker = page.getByRole('dialog');
  await picker.getByLabel('Search a place').fill('Wageningen');
  await button(picker, /^Wageningen/)
    .first()
    .click();
  await button(picker, 'Use this spot').click();
  await expect(button(page, 'Near Wageningen')).toBeVisible();

  await saveProfile(page);
  expect(await anna.get('/me')).toMatchObject({
    homeLat: expect.closeTo(51.97, 1),
    homeLng: expect.closeTo(5.67, 1),
  });
});

test('removing the home warns that it disables alerts for rare birds nearby', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  await anna.patch('/me', { homeLat: UTRECHT.lat, homeLng: UTRECHT.lng, notifyRareNearby: true });
  const page = await openApp(anna, { path: '/settings/profile' });
  await button(page, 'Remove home').click();
  await expect(page.getByText('alerts for rare birds nearby are switched off')).toBeVisible();

  await saveProfile(page);
  expect(await anna.get('/me')).toMatchObject({ homeLat: null, homeLng: null, notifyRareNearby: false });
});

test('an added wish bird links to its latest report', async ({ api, openApp }) => {
  const bas = await api.signUp('Bas');
  const observedAt = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  const sighting = await bas.log({ speciesId: BIRD.bluethroat, placeName: 'Zouweboezem', observedAt });
  const page = await openApp(await api.signUp('Anna'), { path: '/me', permissions: ['notifications'] });
  await button(page, 'Wish birds').click();
  await expect(page.getByText('Which birds do you dream of?')).toBeVisible();

  await button(page, 'Add wish birds').click();
  const searchSheet = page.getByRole('dialog');
  await searchSheet.getByLabel('Search species').fill('blauwborst');
  await searchSheet.getByRole('checkbox', { name: 'Wish bird: Bluethroat', exact: true }).click();
  await button(searchSheet, 'Close').click();
  await expect(searchSheet).toBeHidden();

  const reportLink = button(page, /Last reported 2 h ago, Zouweboezem/);
  await expect(reportLink).toBeVisible();
  await expectAccessible(page);
  await reportLink.click();
  await expect(page).toHaveURL(`/sighting/${sighting.id}`);
});

test('removing a wish bird can be undone', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  await anna.put(`/me/wishes/${BIRD.bluethroat}`);
  const page = await openApp(anna, { path: '/settings/wishes', permissions: ['notifications'] });
  await button(page, 'Remove Bluethroat').click();
  await expect.poll(() => listWishedIds(anna)).toEqual([]);

  await button(page, 'Undo').click();
  await expect(page.getByText('Not reported yet')).toBeVisible();
  await expect.poll(() => listWishedIds(anna)).toEqual([BIRD.bluethroat]);
});

test('a chosen language applies immediately and after a restart', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  await button(page, 'Language').click();
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await expect(page.getByRole('tab', { name: 'Logboek' })).toBeVisible();

  await page.reload();
  await expect(page.getByText('Soorten per maand')).toBeVisible();
});

test('the credits name the data sources and the model-written content', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  await button(page, 'Credits').click();
  for (const name of [/^AviList/, /^xeno-canto/, /OpenStreetMap/, /^iNaturalist MobileNetV2/, /^Quicksand/]) {
    await expect(page.getByRole('link', { name })).toBeVisible();
  }
  await expect(page.getByText('were made by an AI model')).toBeVisible();
  await expectAccessible(page);
});

test("the privacy link opens a page that is styled under the server's CSP", async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  const pageEvent = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy' }).click();
  const privacyPage = await pageEvent;
  await expect(privacyPage.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
  await expect(privacyPage.getByRole('main')).toHaveCSS('border-radius', '20px');
  await expectAccessible(privacyPage);
});
