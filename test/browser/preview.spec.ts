import type { Page } from '@playwright/test';
import { BIRD, expect, test as base } from './fixtures.ts';
import { button } from './steps.ts';

/** A wide window, signed out and without the browser's location permission. */
const test = base.extend<{ preview: Page }>({
  preview: async ({ api, appUrl, page }, provide) => {
    const account = await api.signUp('Anna');
    await account.log({ speciesId: BIRD.rarity3 });
    // The test server runs without demo data, so it lists no logins of its own.
    await page.route('**/dev/logins', (route) =>
      route.fulfill({ json: { items: [{ email: account.email, displayName: 'Anna' }] } }),
    );
    await page.routeWebSocket(/./, () => undefined);
    await page.addInitScript((apiUrl) => localStorage.setItem('kievit-dev/api-url', apiUrl), api.url);
    await page.goto(appUrl);
    await provide(page);
  },
});

test.use({ viewport: { width: 1280, height: 900 } });

const getApp = (preview: Page) => preview.frameLocator('iframe[title=Kievit]');

test('a demo login opens the radar around Utrecht with one click', async ({ preview }) => {
  await button(preview, 'Sign in as Anna').click();
  await expect(getApp(preview).getByRole('heading', { name: 'Within 10 km 1' })).toBeVisible();
});

test('choosing a position moves the running app', async ({ preview }) => {
  await button(preview, 'Sign in as Anna').click();
  await getApp(preview).getByRole('heading', { name: 'Within 10 km 1' }).waitFor();
  await preview.getByRole('radio', { name: 'Lauwersmeer' }).click();
  await expect(getApp(preview).getByRole('heading', { name: 'Within 10 km 0' })).toBeVisible();
});

test('the panel shows the latest sign-in code', async ({ preview, api }) => {
  await api.post('/auth/code/request', { email: 'noor@kievit.example' });
  const expectedCode = await api.latestCode('noor@kievit.example');
  await expect(preview.getByRole('region', { name: 'Latest mail' })).toContainText(expectedCode);
});

test('the map draws the bundled outline when the server has no basemap', async ({ preview }) => {
  await preview.route('**/dev/basemap/**', (route) => route.fulfill({ status: 404 }));
  await button(preview, 'Sign in as Anna').click();
  await expect(getApp(preview).locator('canvas.leaflet-tile-loaded').first()).toBeVisible();
});
