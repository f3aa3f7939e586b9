import { randomUUID } from 'node:crypto';
import { cellOf, type Sighting } from '@kievit/domain';
import type { Page } from '@playwright/test';
import { jpeg } from '../support/pictures.ts';
import { BIRD, expect, newSighting, test, UTRECHT, type Account, type ApiClient } from './fixtures.ts';
import { getToast } from './logging-steps.ts';
import { button, expectAccessible, expectNoHorizontalOverflow, openTab } from './steps.ts';

test.use({ viewport: { width: 320, height: 568 }, locale: 'nl-NL' });

const LONG_DISPLAY_NAME = 'Wilhelmina van der Meulen-Boer';
const LONG_NAMES = { speciesId: 'locustella-naevia', placeName: 'Amsterdamse Waterleidingduinen' };

async function signUpInDutch(api: ApiClient): Promise<Account> {
  const account = await api.signUp(LONG_DISPLAY_NAME);
  await account.patch('/me', { language: 'nl' });
  return account;
}

async function expectUsableScreen(page: Page): Promise<void> {
  await expectNoHorizontalOverflow(page);
  await expectAccessible(page);
}

async function expectUsableSheet(page: Page, openerName: string | RegExp): Promise<void> {
  await button(page, openerName).click();
  const closeButton = button(page.getByRole('dialog'), 'Sluiten');
  await closeButton.click({ trial: true });
  await expectUsableScreen(page);
  await closeButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('sign-in and onboarding are accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const email = `${randomUUID()}@kievit.example`;
  const page = await openApp(null);
  await page.getByLabel('E-mailadres').fill(email);
  await expectUsableScreen(page);
  await button(page, 'Stuur mij een code').click();
  await page.getByLabel('Code van zes cijfers').waitFor();
  await expectUsableScreen(page);
  await page.getByLabel('Code van zes cijfers').fill(await api.latestCode(email));
  await page.getByLabel('Je naam').fill(LONG_DISPLAY_NAME);
  await expectUsableScreen(page);
  await button(page, 'Verder').click();
  await expect(page.getByText('Alleen als de app open is')).toBeInViewport({ ratio: 1 });
  await expectUsableScreen(page);
});

test('Radar and its sheets are accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const observer = await api.signUp();
  await observer.post(
    '/sightings',
    newSighting({ ...LONG_NAMES, speciesId: BIRD.rarity4, visibility: 'public' }),
  );
  const page = await openApp(await signUpInDutch(api));
  await expect(button(page, /Roodpootvalk/)).toBeVisible();
  await expect(button(page, 'Straal: 10 km')).toBeInViewport({ ratio: 1 });
  await expectUsableScreen(page);
  await expectUsableSheet(page, 'Straal: 10 km');
  await expectUsableSheet(page, 'Zoek een plaats');
  await button(page, 'Lijst').click();
  await expect(button(page, 'Ook gezien: Roodpootvalk')).toBeInViewport();
  await expectUsableScreen(page);
});

test('the cluster sheet is accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const observer = await api.signUp();
  for (const speciesId of [BIRD.rarity3, BIRD.rarity4]) await observer.log({ speciesId, count: 9999 });
  const page = await openApp(await signUpInDutch(api));
  await expectUsableSheet(page, /^2 waarnemingen/);
});

test('the sighting form and its sheets are accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const page = await openApp(await signUpInDutch(api), { path: '/sighting/new' });
  await page.getByLabel('Zoek een soort').fill('sprinkhaan');
  await expect(button(page, 'Sprinkhaanzanger')).toBeVisible();
  await expectUsableScreen(page);
  await button(page, 'Sprinkhaanzanger').click();
  await expect(button(page, /^Wijzig plek/)).toBeVisible();
  await expectUsableScreen(page);
  await expectUsableSheet(page, 'Foto toevoegen');
  await expectUsableSheet(page, /^Wijzig plek/);
});

test('opening the form hides the toast of the previous quick-save', async ({ api, openApp }) => {
  const page = await openApp(await signUpInDutch(api), { path: '/log' });
  await button(page, 'Waarneming toevoegen').click();
  await button(page, /snel opslaan$/)
    .first()
    .click();
  await expect(getToast(page, 'opgeslagen')).toBeVisible();
  await button(page, 'Waarneming toevoegen').click();
  await expect(page.getByRole('radio', { name: 'Vrienden' })).toBeVisible();
  // A retrying assertion would also pass when the toast times out.
  expect(await getToast(page, 'opgeslagen').count()).toBe(0);
});

test('the empty Log shows its next step without scrolling at 320×568', async ({ api, openApp }) => {
  const page = await openApp(await signUpInDutch(api), { path: '/log' });
  await expect(button(page, 'Waarneming invoeren')).toBeInViewport({ ratio: 1 });
  await expectUsableScreen(page);
});

test('Log and Sighting Detail are accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const account = await signUpInDutch(api);
  await account.post('/sightings', newSighting({ ...LONG_NAMES, count: 9999, visibility: 'private' }));
  const page = await openApp(account, { path: '/log' });
  await expect(button(page, /^Sprinkhaanzanger/)).toBeVisible();
  await expectUsableScreen(page);
  await openTab(page, 'Jaarlijst');
  await expectUsableSheet(page, /^Jaar: /);
  await openTab(page, 'Levenslijst');
  await expect(button(page, 'Sprinkhaanzanger')).toBeVisible();
  await expectUsableScreen(page);
  await button(page, 'Sprinkhaanzanger').click();
  await expect(button(page, 'Bewerken')).toBeVisible();
  await expectUsableScreen(page);
  await expectUsableSheet(page, 'Vergroot de kaart');
});

test('the edit form and its discard dialog are accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const account = await signUpInDutch(api);
  const sighting = await account.log(LONG_NAMES);
  const page = await openApp(account, { path: `/sighting/${sighting.id}` });
  await button(page, 'Bewerken').click();
  await page.getByRole('textbox', { name: 'Aantal' }).fill('0');
  await button(page, 'Opslaan').click();
  await expect(page.getByRole('alert')).toContainText('Vul een getal in');
  await expectUsableScreen(page);
  await button(page, 'Sluiten').click();
  await button(page, 'Weggooien').click({ trial: true });
  await expectUsableScreen(page);
});

test('the back button of Sighting Detail stays in view after scrolling', async ({ api, openApp }) => {
  const account = await signUpInDutch(api);
  const sighting = await account.post<Sighting>('/sightings', newSighting());
  const page = await openApp(account, { path: `/sighting/${sighting.id}` });
  await button(page, 'Verwijderen').scrollIntoViewIfNeeded();
  await expect(button(page, 'Terug')).toBeInViewport();
});

test('an external report is accessible in Dutch at 320×568', async ({ api, openApp, server }) => {
  const id = randomUUID();
  await server.database.query(
    `INSERT INTO radar_item (id, origin, species_id, observed_at, fetched_at, lat, lng, cell_lat, cell_lng, cell, place_name)
    VALUES ($1, 'external', $2, now(), now(), $3, $4, $3, $4, $5, $6)`,
    [id, LONG_NAMES.speciesId, UTRECHT.lat, UTRECHT.lng, cellOf(UTRECHT), LONG_NAMES.placeName],
  );
  const page = await openApp(await signUpInDutch(api), { path: `/external/${id}` });
  await expect(page.getByRole('heading', { name: 'Sprinkhaanzanger' })).toBeVisible();
  await expectUsableScreen(page);
});

test('the guide and Species Detail are accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const page = await openApp(await signUpInDutch(api), { path: '/species' });
  await expectUsableSheet(page, 'Volgorde');
  await expectUsableScreen(page);
  await button(page, 'Toon als kaarten').click();
  await page.getByLabel('Zoek een soort').fill('kwikstaart');
  await expect(button(page, 'Grote Gele Kwikstaart')).toBeVisible();
  await expectUsableScreen(page);
  await button(page, 'Grote Gele Kwikstaart').click();
  await expect(page.getByText('Niemand heeft deze vogel')).toBeVisible();
  await expectUsableScreen(page);
});

test('Identify is accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const page = await openApp(await signUpInDutch(api), { path: '/identify' });
  const items = [LONG_NAMES.speciesId, BIRD.rarity4].map((speciesId) => ({ speciesId, confidence: 0.4 }));
  await page.route(`${api.url}/identify`, (route) => route.fulfill({ json: { verdict: 'unsure', items } }));
  await expect(button(page, 'Kies uit je galerij')).toBeVisible();
  await expectUsableScreen(page);
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Kies uit je galerij').click();
  await (
    await fileChooser
  ).setFiles({ name: 'bird.jpg', mimeType: 'image/jpeg', buffer: await jpeg(800, 600) });
  await expect(button(page, 'Herken deze vogel')).toBeVisible();
  await expectUsableScreen(page);
  await button(page, 'Herken deze vogel').click();
  await expect(page.getByRole('radio', { name: 'Roodpootvalk' })).toBeInViewport({ ratio: 0.5 });
  await expectUsableScreen(page);
});

test('the not-found screen is accessible in Dutch at 320×568', async ({ api, openApp }) => {
  const page = await openApp(await signUpInDutch(api), { path: '/unknown-route' });
  await expect(button(page, 'Naar de radar')).toBeVisible();
  await expectUsableScreen(page);
});
