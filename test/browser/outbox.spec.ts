import { signOut } from './dialog-steps.ts';
import { BIRD, expect, listSightings, test } from './fixtures.ts';
import { attachPhoto, expectListLengths, getCards, startSighting } from './logging-steps.ts';
import { button, expectAccessible, openTab, signInWithCode } from './steps.ts';

test('acceptance check 3: an offline save is queued, counts at once and syncs on reconnect', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp('Anna');
  const page = await openApp(anna, { path: '/log' });
  await expect(page.getByText('0 this year')).toBeVisible();
  await page.context().setOffline(true);
  await startSighting(page);
  await button(page, 'Save').click();

  await expectListLengths(page, 1);
  await openTab(page, 'Sightings');
  await expect(getCards(page, 'Queued')).toHaveCount(1);
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(getCards(page, 'Synced')).toHaveCount(1, { timeout: 30_000 });
  expect(await listSightings(anna)).toHaveLength(1);
});

test('lost responses give one sighting, one photo and one alert', async ({ api, openApp, server }) => {
  const [anna, bram] = await Promise.all([api.signUp('Anna'), api.signUp('Bram')]);
  await bram.patch('/me', { pushToken: bram.id, notifyWish: true });
  await bram.put(`/me/wishes/${BIRD.bluethroat}`);
  const page = await openApp(anna, { path: '/log' });
  const committedPaths: string[] = [];
  for (const path of ['/photos', '/sightings']) {
    await page.route(
      api.url + path,
      async (route) => {
        if ((await route.fetch()).ok()) committedPaths.push(path);
        await route.abort();
      },
      { times: 1 },
    );
  }

  await startSighting(page, 'Bluethroat');
  await attachPhoto(page);
  await page.getByRole('radio', { name: 'Public' }).click();
  await button(page, 'Save').click();

  await expect(getCards(page, 'Synced')).toHaveCount(1, { timeout: 30_000 });
  expect(committedPaths).toEqual(['/photos', '/sightings']);
  expect(await listSightings(anna)).toHaveLength(1);
  expect((await server.database.query('SELECT FROM photo')).rowCount).toBe(1);
  const listPushes = async () => (await api.get<{ items: unknown[] }>(`/dev/pushes?token=${bram.id}`)).items;
  await expect.poll(listPushes).toHaveLength(1);
});

test('a queued photo and the cached log survive a restart without the server', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  await anna.log({ speciesId: BIRD.lapwing });
  const page = await openApp(anna);
  const readCache = () => page.evaluate((key) => localStorage.getItem(key) ?? '', `kievit/cache/${anna.id}`);
  await expect.poll(readCache).toContain('["log"]');
  await expect.poll(readCache).toContain('["lists",');
  await page.route(`${api.url}/**`, (route) => route.abort());
  await startSighting(page);
  await attachPhoto(page);
  await button(page, 'Save').click();
  await expect(getCards(page, 'Queued')).toHaveCount(1);

  await page.goto('/log');
  await expect(getCards(page)).toHaveCount(2);
  await expectListLengths(page, 2);

  await page.unrouteAll();
  await expect
    .poll(() => listSightings(anna), { timeout: 30_000 })
    .toMatchObject([{ photo: { width: 800 } }, { speciesId: BIRD.lapwing }]);
});

test('a rejected sighting shows its reason, and Retry sends it', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('Anna'), { path: '/log' });
  // The request that a phone with a wrong clock would send.
  await page.route(
    `${api.url}/sightings`,
    (route) =>
      route.continue({
        postData: { ...(route.request().postDataJSON() as object), observedAt: '2999-01-01T00:00:00Z' },
      }),
    { times: 1 },
  );
  await startSighting(page);
  await button(page, 'Save').click();
  await expect(getCards(page, 'Failed')).toHaveCount(1);

  await button(page, 'Show').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Its time is in the future');
  await expectAccessible(page);
  await button(sheet, 'Retry Grey Heron').click();
  await expect(getCards(page, 'Synced')).toHaveCount(1);
});

test('a queue is hidden from the next account and sent when its owner returns', async ({
  api,
  openApp,
  server,
}) => {
  const [anna, bram] = await Promise.all([api.signUp('Anna'), api.signUp('Bram')]);
  const page = await openApp(anna, { path: '/log' });
  // Signing out revokes the token that `anna` uses, so the test reads the database.
  const listOwners = async () => (await server.database.query<object>('SELECT user_id FROM sighting')).rows;

  await page.route(`${api.url}/sightings`, (route) => route.abort());
  await startSighting(page);
  await button(page, 'Save').click();
  await expect(getCards(page, 'Queued')).toHaveCount(1);
  await signOut(page);
  await page.unrouteAll();

  await signInWithCode(page, api, bram.email);
  await openTab(page, 'Log');
  await expect(page.getByText('No sightings yet')).toBeVisible();
  await signOut(page);
  expect(await listOwners()).toEqual([]);

  await signInWithCode(page, api, anna.email);
  await expect.poll(listOwners).toEqual([{ user_id: anna.id }]);
});
