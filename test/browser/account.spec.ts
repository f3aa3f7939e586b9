import type { Page } from '@playwright/test';
import { confirmDialog, signOut } from './dialog-steps.ts';
import { befriend, BIRD, expect, test } from './fixtures.ts';
import { abortPostRequests } from './network-steps.ts';
import { button, expectAccessible, openTab, signInWithCode } from './steps.ts';

/** Starts and ends on the Me tab. */
async function queueUnsentSighting(page: Page): Promise<void> {
  await abortPostRequests(page, '**/sightings');
  await openTab(page, 'Log');
  await button(page, 'Add a sighting').click();
  await button(page, /^Quick-save/)
    .first()
    .click();
  await expect(page.getByText('Queued')).toBeVisible();
  await openTab(page, 'Me');
}

/** Starts on the Me tab and ends on the passkey list. */
async function addVirtualPasskey(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await button(page, 'Passkeys').click();
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
}

test('acceptance check 12: deleting the account signs out, and signing in again shows an empty app', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp('Anna');
  await anna.log();
  await anna.put(`/me/wishes/${BIRD.bluethroat}`);
  await befriend(anna, await api.signUp('Bas'));
  const page = await openApp(anna, { path: '/me' });
  await button(page, 'Delete account').click();
  await expect(page.getByText('1 sighting', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await confirmDialog(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  await signInWithCode(page, api, anna.email);
  await page.getByLabel('Display name').fill('Anna');
  await button(page, 'Continue').click();
  await openTab(page, 'Log');
  await expect(page.getByText('No sightings yet')).toBeVisible();
  await openTab(page, 'Me');
  await expect(page.getByRole('group', { name: 'Life list: 0' })).toBeVisible();
  await button(page, 'Wish birds').click();
  await expect(page.getByText('Which birds do you dream of?')).toBeVisible();
});

test('deleting the account removes its outbox and caches from device storage', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/me' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await queueUnsentSighting(page);
  expect(await readStorage()).toContain(`kievit/outbox/${anna.id}`);

  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await confirmDialog(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(readStorage).not.toContain(anna.id);
});

test('the sign-out dialog mentions unsent sightings', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  await queueUnsentSighting(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 sighting has not been sent yet');
});

test('the web page deletes an account with a mailed code', async ({ api, page }) => {
  const anna = await api.signUp('Anna');
  await page.goto(`${api.url}/delete-account`);
  await expectAccessible(page);
  await page.getByLabel('E-mail address').fill(anna.email);
  await button(page, 'Send me a code').click();

  await page.getByLabel('Six-digit code').fill('12');
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('alert')).toHaveText('A code has six digits.');
  await expectAccessible(page);

  await page.getByLabel('Six-digit code').fill(await api.latestCode(anna.email));
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  expect(await anna.refusal('GET', '/me')).toMatchObject({ status: 401 });
});

test('an added passkey signs in without a code', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  await addVirtualPasskey(page);
  await button(page, 'Back').click();
  await signOut(page);

  await button(page, 'Sign in with a passkey').click();
  await openTab(page, 'Me');
  await expect(page.getByRole('heading', { name: 'Anna' })).toBeVisible();
  await button(page, 'Passkeys').click();
  await expect(page.getByText(/^Last used/)).toBeVisible();
  await expectAccessible(page);
});

test('a second passkey on the same authenticator is reported as a duplicate', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  await addVirtualPasskey(page);
  await button(page, 'Add a passkey').click();
  await expect(page.getByText('This phone already has a passkey')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/me' });
  await addVirtualPasskey(page);
  await button(page, 'Remove Passkey').click();
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('Sign in without a code')).toBeVisible();
  await button(page, 'Back').click();
  await signOut(page);

  await button(page, 'Sign in with a passkey').click();
  await expect(page.getByText('This passkey no longer belongs to an account')).toBeVisible();
});
