import { randomUUID } from 'node:crypto';
import { cellOf, type User } from '@kievit/domain';
import type { Page } from '@playwright/test';
import { befriend, BIRD, expect, test, UTRECHT, type Account } from './fixtures.ts';
import { button, expectAccessible } from './steps.ts';

const SETTINGS_PATH = '/settings/notifications';

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

const expectSavedSettings = (account: Account, expected: Record<string, unknown>) =>
  expect.poll(() => account.get<User>('/me')).toMatchObject(expected);

test('acceptance check 4: a wish bird gives exactly one push, which opens the sighting', async ({
  api,
  openApp,
  server,
}) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  const page = await openApp(bas, { path: `/bird/${BIRD.bluethroat}`, permissions: ['notifications'] });
  await page.getByRole('checkbox', { name: 'Wish bird: Bluethroat' }).click();
  await expect.poll(() => bas.get('/me/wishes')).toMatchObject({ items: [{ speciesId: BIRD.bluethroat }] });
  await expectSavedSettings(bas, { pushToken: expect.any(String) });

  const sighting = await anna.log({
    speciesId: BIRD.bluethroat,
    placeName: 'Waverhoek',
    note: 'Singing in the reeds',
  });
  await button(page, /^Bluethroat spotted.*Waverhoek/).click();
  await expect(page).toHaveURL(new RegExp(`/sighting/${sighting.id}`));
  await expect(page.getByText('Singing in the reeds')).toBeVisible();

  await anna.log({ speciesId: BIRD.bluethroat });
  const countDueJobs = async () =>
    (await server.database.query('SELECT FROM graphile_worker.jobs WHERE run_at <= now()')).rowCount;
  await expect.poll(countDueJobs).toBe(0);
  const { pushToken } = await bas.get<User>('/me');
  const { items: pushes } = await api.get<{ items: unknown[] }>(`/dev/pushes?token=${pushToken ?? ''}`);
  expect(pushes).toHaveLength(1);
});

test('the bell counts unread entries until the inbox is opened', async ({ api, openApp }) => {
  const [anna, bas, cor] = [await api.signUp('Anna'), await api.signUp('Bas'), await api.signUp('Cor')];
  await befriend(bas, anna);
  const { id } = await bas.log();
  for (const liker of [anna, cor]) await liker.put(`/sightings/${id}/like`);

  const page = await openApp(bas, { path: '/friends' });
  await button(page, 'Inbox, 2 new').click();
  await expect(button(page, /^New, Cor and Anna like your Grey Heron/)).toBeVisible();
  await expect(button(page, /^New, Anna accepted your request/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Inbox')).toBeVisible();
});

test('an open inbox shows a new comment, which opens the conversation', async ({ api, openApp }) => {
  const [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
  const { id } = await bas.log();
  const page = await openApp(bas, { path: '/inbox' });
  await expect(page.getByText('All quiet')).toBeVisible();
  await expectAccessible(page);
  await expectSavedSettings(bas, { pushToken: expect.any(String) });

  await anna.post(`/sightings/${id}/comments`, { text: 'Is it still there?' });
  await button(page, /^New, Anna commented on the Grey Heron/).click();
  await expect(page.getByRole('dialog').getByText('Is it still there?')).toBeVisible();
});

test('switches and quiet hours are saved', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: SETTINGS_PATH, permissions: ['notifications'] });
  for (const name of ['Wish birds', 'Friend activity', 'Quiet hours']) await getSwitch(page, name).click();
  await page.getByLabel('Until').fill('06:30');
  await expectSavedSettings(anna, {
    notifyWish: false,
    notifyFriends: false,
    quietStart: '22:00',
    quietEnd: '06:30',
  });
  await expectAccessible(page);
});

test('a setting that cannot be saved is reverted with a message', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: SETTINGS_PATH });
  await page.route(`${api.url}/me`, (route) => route.abort());
  await getSwitch(page, 'Wish birds').click();
  await expect(page.getByText('No connection to Kievit.')).toBeVisible();
  await expect(getSwitch(page, 'Wish birds')).toBeChecked();
});

test('switching on "Rare nearby" asks for a home', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: SETTINGS_PATH });
  await getSwitch(page, 'Rare nearby').click();
  await expect(page.getByText('Where is home?')).toBeVisible();
  await page.getByRole('dialog').getByRole('textbox').fill('Utrecht');
  await button(page, /^Utrecht/)
    .first()
    .click();
  await button(page, 'Use this spot').click();
  await expectSavedSettings(anna, { notifyRareNearby: true, homeLat: expect.closeTo(UTRECHT.lat, 1) });
  await expect(button(page, 'Change your home')).toContainText('Utrecht');
  await expectAccessible(page);
});

test('the settings warn while the notification permission is denied', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: SETTINGS_PATH });
  await expect(page.getByText('Notifications are switched off for Kievit.')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
});

test('an external report has a detail screen', async ({ api, openApp, server }) => {
  const id = randomUUID();
  await server.database.query(
    `INSERT INTO radar_item (id, origin, species_id, observed_at, fetched_at, lat, lng, cell_lat, cell_lng, cell, count, place_name)
    VALUES ($1, 'external', $2, now(), now(), $3, $4, $3, $4, $5, 2, 'Griftpark')`,
    [id, BIRD.rarity4, UTRECHT.lat, UTRECHT.lng, cellOf(UTRECHT)],
  );
  const page = await openApp(await api.signUp('Anna'), { path: `/external/${id}` });
  await expect(page.getByRole('heading', { name: 'Red-footed Falcon' })).toBeVisible();
  for (const text of ['Griftpark', '2 birds', 'Not yet confirmed']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  await expectAccessible(page);
});
