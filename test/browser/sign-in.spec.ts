import { expect, test } from './fixtures.ts';
import { button, expectAccessible, signInWithCode } from './steps.ts';

test('a newcomer signs in, picks a name, reads about location and lands on the radar', async ({
  api,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(page.getByText('See more birds, together')).toBeVisible();
  await expectAccessible(page);
  await signInWithCode(page, api, 'Anna@Kievit.example');

  await page.getByLabel('Display name').fill('A');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Use 2 to 30 characters.');
  await expectAccessible(page);
  await page.getByLabel('Display name').fill('Anna');
  await button(page, 'Continue').click();

  await expect(page.getByText('Only while the app is open')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Allow location').click();
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Radar', selected: true })).toBeVisible();
});

test('a silent server gives a spinner, then a retry with the address kept', async ({ api, openApp }) => {
  const page = await openApp(null);
  await page.route('**/auth/code/request', () => undefined, { times: 1 });
  await page.getByLabel('E-mail address').fill('anna@kievit.example');
  await button(page, 'Send me a code').click();
  await expect(button(page, 'Send me a code')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveText('This is taking too long. Try again.', {
    timeout: 40_000,
  });
  await expect(page.getByLabel('E-mail address')).toHaveValue('anna@kievit.example');

  await button(page, 'Retry').click();
  await page.getByLabel('Six-digit code').waitFor();
  await page
    .getByLabel('Six-digit code')
    .fill((await api.latestCode('anna@kievit.example')) === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
});

test('a 401 signs the phone out', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna);
  await expect(page.getByRole('tab', { name: 'Radar' })).toBeVisible();
  await anna.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
