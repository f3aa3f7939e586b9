import { importRows } from '../support/imports.ts';
import { confirmDialog } from './dialog-steps.ts';
import { BIRD, expect, listSightings, test } from './fixtures.ts';
import { expectListLengths, getCards } from './logging-steps.ts';
import { button, expectAccessible, openTab } from './steps.ts';

test('acceptance check 2: deleting the only sighting of a species removes it from both lists', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp('Anna');
  await anna.log();
  const page = await openApp(anna, { path: '/log' });
  await expectListLengths(page, 1);
  await button(page, 'Grey Heron').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await confirmDialog(page, 'Delete');

  await expectListLengths(page, 0);
  await expect.poll(() => listSightings(anna)).toEqual([]);
});

test('the year picker selects the year of the annual list', async ({ api, openApp }) => {
  const anna = await api.signUp('Anna');
  await anna.log({ speciesId: BIRD.lapwing, observedAt: '2023-12-31T23:30:00Z' });
  const page = await openApp(anna, { path: '/log' });
  await openTab(page, 'Annual list');
  await button(page, /^Year: /).click();
  await expect(page.getByRole('radio').last()).toHaveText('2024');
  await expectAccessible(page);
  await page.getByRole('radio', { name: '2024' }).click();

  await expect(button(page, 'Northern Lapwing')).toContainText('First seen 1 Jan 2024');
});

test('search finds the oldest of 50,000 sightings', async ({ api, openApp, server }) => {
  const anna = await api.signUp('Anna');
  const { id } = await anna.log({ visibility: 'private', observedAt: '2024-01-01T10:00:00Z' });
  await server.database.query(
    `INSERT INTO sighting SELECT copy.* FROM sighting s, generate_series(1, 49998) n, jsonb_populate_record(s,
       jsonb_build_object('id', gen_random_uuid(), 'observed_at', s.observed_at - n * interval '1 hour')) copy
     WHERE s.id = $1`,
    [id],
  );
  await anna.log({ speciesId: BIRD.bluethroat, observedAt: '1999-05-01T10:00:00Z' });
  const page = await openApp(anna, { path: '/log' });
  await page.getByLabel('Search species, place or note').fill('blauborst');

  await expect(getCards(page)).toHaveText([/Bluethroat.*1 May 1999/]);
});

test('an imported sighting without a position can be edited without getting one', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp('Anna');
  await importRows(anna, [{ lat: null, lng: null }]);
  const page = await openApp(anna, { path: '/log' });
  await getCards(page).click();
  await expect(page.getByText('Imported without a position')).toBeVisible();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Count', exact: true }).fill('12');
  await button(page, 'Save').click();

  await expect(page.getByText('12 birds')).toBeVisible();
  await expect.poll(() => listSightings(anna)).toMatchObject([{ count: 12, lat: null, lng: null }]);
  await button(page, 'Back').click();
  await expect(getCards(page, 'Synced')).toContainText('12×');
});

test("another observer's rarity is rounded and read-only", async ({ api, openApp }) => {
  const [anna, bram] = await Promise.all([api.signUp('Anna'), api.signUp('Bram')]);
  const { id } = await bram.log({ speciesId: BIRD.rarity5 });
  const page = await openApp(anna, { path: `/sighting/${id}/edit` });

  await expect(button(page, 'Seen by Bram')).toBeVisible();
  await expect(page.getByText('Rounded to 1 km', { exact: true })).toBeVisible();
  await expect(button(page, /^(Edit|Delete|Save)$/)).toHaveCount(0);
  await expectAccessible(page);
});

test('Seen it too logs the species at the position of the user', async ({ api, openApp }) => {
  const [anna, bram] = await Promise.all([api.signUp('Anna'), api.signUp('Bram')]);
  const { id } = await bram.log({ speciesId: BIRD.bluethroat, lat: 53.2, lng: 5.8 });
  const page = await openApp(anna, { path: `/sighting/${id}` });
  await button(page, 'Seen it too').click();
  await expect(button(page, 'Adjust place: Utrecht')).toBeVisible();
  await button(page, 'Save').click();

  await expect(getCards(page, 'Synced')).toHaveText([/Bluethroat.*Utrecht/]);
});
