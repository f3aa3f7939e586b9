import { HOUR_MS, MINUTE_MS, startOfAmsterdamDay } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import type { Page } from '@playwright/test';
import { getRelativeDate } from '../support/cups.ts';
import { jpeg } from '../support/pictures.ts';
import { befriend, BIRD, expect, test } from './fixtures.ts';
import { signUpFriends } from './feed-steps.ts';
import { button, expectAccessible, openTab } from './steps.ts';

const getSightingLinks = (page: Page) => button(page, /, seen by /);

/** Computed once, so that the sightings of a test that runs across midnight share one day. */
const YESTERDAY_MORNING_MS = startOfAmsterdamDay(getRelativeDate(-1)).getTime() + 5 * HOUR_MS;
const getTimeYesterday = (minuteOffset: number) =>
  new Date(YESTERDAY_MORNING_MS + minuteOffset * MINUTE_MS).toISOString();

test('acceptance check 8: a friends-only sighting reaches the feed only after becoming friends', async ({
  api,
  openApp,
}) => {
  const [anna, chris] = [await api.signUp('Anna'), await api.signUp('Chris')];
  await anna.log({ visibility: 'friends' });

  const chrisPage = await openApp(chris, { path: '/friends' });
  await expect(chrisPage.getByText('Birding is better together')).toBeVisible();
  await expect(getSightingLinks(chrisPage)).toHaveCount(0);
  await expectAccessible(chrisPage);
  await button(chrisPage, 'Search people').click();
  await chrisPage.getByLabel('Search by name').fill('anna');
  await button(chrisPage, 'Add friend: Anna').click();
  await expect(chrisPage.getByText('Request sent to Anna')).toBeVisible();

  const annaPage = await openApp(anna, { path: '/friends' });
  await button(annaPage, 'Requests, 1 new').click();
  await button(annaPage, 'Accept Chris').click();
  await expect(annaPage.getByText('You and Chris are now friends')).toBeVisible();

  await button(chrisPage, 'Back').click();
  await expect(button(chrisPage, 'Grey Heron, seen by Anna')).toBeVisible();
  await expectAccessible(chrisPage);
});

test('a big day of 150 species is one card, led by a rarity from its last page', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  const bas = await api.signUp('Bas');
  await befriend(viewer, bas);
  await bas.log({ observedAt: getTimeYesterday(0) });
  const commonIds = BUNDLED_SPECIES.filter(({ rarity }) => rarity <= 2).map(({ id }) => id);
  for (const [index, speciesId] of [BIRD.rarity4, ...commonIds.slice(0, 149)].entries()) {
    await anna.log({ speciesId, placeName: 'Lauwersmeer', observedAt: getTimeYesterday(index + 1) });
  }

  const page = await openApp(viewer, { path: '/friends' });
  await expect(page.getByText('150 species at Lauwersmeer')).toBeVisible();
  await expect(button(page, 'Red-footed Falcon, seen by Anna')).toBeVisible();
  await expect(button(page, 'Grey Heron, seen by Bas')).toBeInViewport();
  await expect(getSightingLinks(page)).toHaveCount(2);
});

test('an outing card opens the list of all its sightings', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  for (const speciesId of [BIRD.greyHeron, BIRD.lapwing, BIRD.greatTit]) {
    await anna.log({ speciesId, observedAt: getTimeYesterday(0) });
  }
  const page = await openApp(viewer, { path: '/friends' });
  await button(page, 'See all 3 sightings by Anna').click();
  await expect(getSightingLinks(page)).toHaveCount(3);
  await expectAccessible(page);
});

test('each filter shows only its sightings', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  const bas = await api.signUp('Bas');
  await befriend(viewer, bas);
  await anna.log({ observedAt: getTimeYesterday(0), note: 'My first' });
  await anna.log({ photoId: (await anna.upload(await jpeg())).id, note: 'Posing' });
  await bas.log({ speciesId: BIRD.rarity3 });

  const page = await openApp(viewer, { path: '/friends' });
  await expect(getSightingLinks(page)).toHaveText([/Merlin/, /Posing/, /My first/]);
  await page.getByRole('radio', { name: 'With photo' }).click();
  await expect(getSightingLinks(page)).toHaveText([/Posing/]);
  await page.getByRole('radio', { name: 'Highlights' }).click();
  await expect(getSightingLinks(page)).toHaveText([/Merlin/, /My first/]);

  await button(page, 'Sightings by: All friends').click();
  await expect(page.getByRole('radio', { name: 'Anna' })).toBeInViewport();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Anna' }).click();
  await expect(getSightingLinks(page)).toHaveText([/My first/]);
});

test('a card marks a rarity, a lifer, a wish bird and a species new to the viewer', async ({
  api,
  openApp,
}) => {
  const { viewer, anna } = await signUpFriends(api);
  await viewer.put(`/me/wishes/${BIRD.rarity3}`);
  await anna.log({ speciesId: BIRD.rarity3 });
  const page = await openApp(viewer, { path: '/friends' });
  await expect(getSightingLinks(page)).toHaveText(/Scarce.*Lifer.*Wish bird.*New for you/);
});

test('a new sighting waits behind the pill until it is pressed', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  await anna.log();
  const page = await openApp(viewer, { path: '/me' });
  await page.clock.install();
  await openTab(page, 'Friends');
  await expect(getSightingLinks(page)).toHaveText([/Grey Heron/]);

  await anna.log({ speciesId: BIRD.bluethroat });
  await page.clock.fastForward(MINUTE_MS);
  await expect(button(page, '1 new sighting')).toBeVisible();
  await expect(getSightingLinks(page)).toHaveText([/Grey Heron/]);

  await button(page, '1 new sighting').click();
  await expect(button(page, 'Bluethroat, seen by Anna')).toBeVisible();
  await expect(button(page, '1 new sighting')).toBeHidden();
});

test('"Seen it too" opens the form with the species filled in', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  await anna.log();
  const page = await openApp(viewer, { path: '/friends' });
  await button(page, 'Seen it too: Grey Heron').click();
  await expect(button(page, 'Change species: Grey Heron')).toBeVisible();
});

test('the feed is readable after a restart without a connection', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  await anna.log({ visibility: 'friends', note: 'By the bridge' });
  const page = await openApp(viewer, { path: '/friends' });
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain('By the bridge');

  // The preview's bundle needs the network, so only the API is blocked during the reload.
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('By the bridge')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('You are offline. This is what was last loaded.')).toBeVisible();
  await expect(page.getByText('By the bridge')).toBeVisible();
});

test("a card opens the friend's sighting without a connection", async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  await anna.log({ visibility: 'friends' });
  const page = await openApp(viewer, { path: '/friends' });
  const card = button(page, 'Grey Heron, seen by Anna');
  await card.waitFor();
  await page.context().setOffline(true);

  await card.click();
  await expect(button(page, 'About the Grey Heron')).toBeVisible();
});

test('the card of a sighting that is no longer shared opens the missing state', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  const { id } = await anna.log({ visibility: 'friends' });
  const page = await openApp(viewer, { path: '/friends' });
  const card = button(page, 'Grey Heron, seen by Anna');
  await card.waitFor();
  await anna.patch(`/sightings/${id}`, { visibility: 'private' });

  await card.click();
  await expect(page.getByText('Flown away')).toBeVisible();
  await expect(button(page, 'About the Grey Heron')).toBeHidden();
});

test("the map shows a pin with the friend's name", async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  await anna.log({ visibility: 'friends' });
  const page = await openApp(viewer, { path: '/friends' });
  await button(page, /^Map of/).click();
  await expect(button(page, /Grey Heron, Utrecht, .*Anna/)).toBeVisible();
  await expectAccessible(page);
});

test('the species screen lists friends who saw the bird lately', async ({ api, openApp }) => {
  const { viewer, anna } = await signUpFriends(api);
  await anna.log({ visibility: 'friends', placeName: 'Griftpark' });
  const page = await openApp(viewer, { path: `/bird/${BIRD.greyHeron}` });
  await expect(button(page, 'Grey Heron, seen by Anna')).toContainText('Griftpark');
});
