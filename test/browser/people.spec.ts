import { confirmDialog } from './dialog-steps.ts';
import { befriend, BIRD, expect, test } from './fixtures.ts';
import { button, expectAccessible, signInWithCode } from './steps.ts';

test('a request sent to a suggestion can be withdrawn from the outgoing list', async ({ api, openApp }) => {
  const [anna, bas, cas] = [await api.signUp('Anna'), await api.signUp('Bas'), await api.signUp('Cas')];
  await befriend(anna, bas);
  await befriend(bas, cas);
  const page = await openApp(anna, { path: '/friends' });
  await button(page, 'Search people').click();
  await expect(button(page, 'Cas')).toContainText('1 mutual friend: Bas');
  await expectAccessible(page);
  await button(page, 'Add friend: Cas').click();
  await expect(page.getByText('Request sent to Cas')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Requests').click();
  await page.getByRole('tab', { name: 'Sent' }).click();
  await button(page, /^Requested/).waitFor();
  await expectAccessible(page);
  await button(page, /^Requested/).click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('No open requests')).toBeVisible();
});

test("the ranking opens a friend's profile with their sightings and life list", async ({ api, openApp }) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  await befriend(anna, bas);
  await bas.log({ speciesId: BIRD.greyHeron });
  await bas.log({ speciesId: BIRD.greatTit, observedAt: '2020-05-01T12:00:00Z' });
  const page = await openApp(anna, { path: '/people/friends' });
  await expect(button(page, '2. You, 0 species')).toBeVisible();
  await expectAccessible(page);

  await button(page, '1. Bas, 1 species').click();
  await expect(button(page, /^Great Tit,/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Lists' }).click();
  await expect(button(page, 'Great Tit')).toContainText('1 May 2020');
  await expectAccessible(page);
});

test('the annual comparison ignores species from earlier years', async ({ api, openApp }) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  await anna.log({ observedAt: '2020-05-01T12:00:00Z' });
  await bas.log();
  const page = await openApp(anna, { path: `/person/${bas.id}` });
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(page.getByRole('radio', { name: 'Both: 1' })).toBeVisible();
  await page.getByRole('radio', { name: 'Annual list' }).click();
  await expect(page.getByRole('radio', { name: 'Only them: 1' })).toBeVisible();
  await expectAccessible(page);
});

test('muting a friend removes their sightings from the feed', async ({ api, openApp }) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  await befriend(anna, bas);
  await bas.log();
  const page = await openApp(anna, { path: '/friends' });
  await button(page, 'Bas').click();
  await button(page, 'Feed and alerts').click();
  await page.getByRole('switch', { name: 'Mute in the feed' }).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await expect(page.getByText('All quiet out there')).toBeVisible();
});

test("the invite screen copies a link to the user's own invite", async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, {
    path: '/people/invite',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByRole('img', { name: 'QR code of your invite link' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Copy link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${api.url}/invite/${anna.id}`);
});

test("an invite link opens the inviter's profile after a restart and sign-up", async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(null, { path: `/invite/${anna.id}` });
  await page.getByLabel('E-mail address').waitFor();
  await page.reload();
  await signInWithCode(page, api, 'invited@kievit.example');
  await page.getByLabel('Display name').fill('Bas');
  await button(page, 'Continue').click();
  await button(page, 'Allow location').click();
  await expect(page.getByText('Anna invited you.')).toBeVisible();
  await expect(button(page, 'Add friend: Anna')).toBeVisible();
});

test('a report keeps its text when the sheet closes, and reaches staff when sent', async ({
  api,
  openApp,
}) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  const page = await openApp(anna, { path: `/person/${bas.id}` });
  const reportSheet = page.getByRole('dialog', { name: 'Report this person' });
  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await button(page, 'Spam or advertising').click();
  await page.getByRole('textbox', { name: 'Explanation (optional)' }).fill('Sells binoculars');
  await expectAccessible(page);
  await button(reportSheet, 'Close').click();
  await expect(reportSheet).toBeHidden();

  await button(page, 'More options').click();
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('The Kievit team will look into it')).toBeVisible();
  const readStaffMails = async () => JSON.stringify(await api.get('/dev/mail?to=staff@kievit.example'));
  await expect.poll(readStaffMails).toContain('Sells binoculars');
});

test('blocking a friend moves them from the ranking to the blocked list until they are unblocked', async ({
  api,
  openApp,
}) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  await befriend(anna, bas);
  const page = await openApp(anna, { path: '/people/friends' });
  await button(page, '1. Bas, 0 species').click();
  await button(page, 'More options').click();
  await button(page, 'Block').click();
  await confirmDialog(page, 'Block');
  await expect(page.getByText('No friends yet')).toBeVisible();

  await button(page, 'Blocked people').click();
  await button(page, 'Unblock Bas').waitFor();
  await expectAccessible(page);
  await button(page, 'Unblock Bas').click();
  await confirmDialog(page, 'Unblock');
  await expect(page.getByText('You have blocked nobody')).toBeVisible();
});
