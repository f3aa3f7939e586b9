import { KM_PER_DEGREE, type LatLng, type User } from '@kievit/domain';
import type { Page } from '@playwright/test';
import { BIRD, expect, test as base, UTRECHT, type Account } from './fixtures.ts';
import { button, expectAccessible } from './steps.ts';

const test = base.extend<{ viewer: Account; observer: Account }>({
  viewer: async ({ api }, provide) => provide(await api.signUp('Anna')),
  observer: async ({ api }, provide) => provide(await api.signUp('Bram')),
});

const LAUWERSMEER = { lat: 53.36, lng: 6.2 };

const moveNorth = (km: number) => ({ lat: UTRECHT.lat + km / KM_PER_DEGREE, lng: UTRECHT.lng });
const getMap = (page: Page) => page.getByRole('region', { name: 'Radar map' });
const getList = (page: Page) => page.getByRole('region', { name: 'Radar list' });
const getChip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getCardTitles = (page: Page) => getList(page).getByText(/^\d+× /);

function movePhone(page: Page, { lat, lng }: LatLng): Promise<void> {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
}

test('acceptance check 5: nationwide mode shows rarity 4 and hides rarity 2', async ({
  viewer,
  observer,
  openApp,
}) => {
  await observer.log({ speciesId: BIRD.rarity2 });
  await observer.log({ speciesId: BIRD.rarity4, ...LAUWERSMEER });
  const page = await openApp(viewer);
  await page.getByRole('switch', { name: 'Nationwide' }).click();
  await expect(getMap(page).getByRole('button')).toHaveAccessibleName(/Red-footed Falcon/);
  await expect(getChip(page, 'All')).toHaveCount(0);

  await button(page, 'List').click();
  await expect(getCardTitles(page)).toHaveText(['1× Red-footed Falcon']);
  await expectAccessible(page);
});

test('acceptance check 6: with location denied, the banner appears and nationwide mode loads', async ({
  viewer,
  observer,
  openApp,
}) => {
  await observer.log({ speciesId: BIRD.rarity4 });
  const page = await openApp(viewer, { position: null });
  await expect(page.getByText('Location is off.').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Nationwide' })).toBeChecked();
  await expect(button(getMap(page), /Red-footed Falcon/)).toBeVisible();
  await expectAccessible(page);
});

test('the place picker centres the radar without location permission', async ({
  viewer,
  observer,
  openApp,
}) => {
  await observer.log({ speciesId: BIRD.rarity3, ...LAUWERSMEER });
  const page = await openApp(viewer, { position: null });
  await button(page, 'Search a place').click();
  await page.getByRole('textbox', { name: 'Search a place' }).fill('lauwersmer');
  await expectAccessible(page);
  await button(page, 'Lauwersmeer').click();
  await expect(button(page, 'Place: Lauwersmeer')).toBeVisible();
  await expect(button(getMap(page), /Merlin/)).toBeVisible();
});

test('a pin shows species, count, place, age and source, and opens the sighting', async ({
  viewer,
  observer,
  openApp,
}) => {
  const { id } = await observer.log({
    speciesId: BIRD.rarity3,
    count: 2,
    placeName: 'Noorderpark',
    ...moveNorth(3),
  });
  const page = await openApp(viewer);
  const pin = button(getMap(page), /Merlin/);
  await expect(pin).toHaveText(/2× Merlin\s*Noorderpark\s*(just now|\d+ min ago) · Community/);
  await pin.click();
  await expect(page).toHaveURL(`/sighting/${id}`);
});

test('only species that are not on the life list are marked as new', async ({
  viewer,
  observer,
  openApp,
}) => {
  await viewer.log({ speciesId: BIRD.rarity3, ...moveNorth(-5) });
  await observer.log({ speciesId: BIRD.rarity4, ...moveNorth(5) });
  const page = await openApp(viewer);
  await expect(button(getMap(page), /Red-footed Falcon.*New for you/)).toBeVisible();
  await expect(button(getMap(page), /Merlin.*Community$/)).toBeVisible();
});

test('a tapped cluster splits into pins that open their sighting', async ({ viewer, observer, openApp }) => {
  await observer.log({ speciesId: BIRD.rarity3, ...moveNorth(3) });
  const { id } = await observer.log({ speciesId: BIRD.rarity4, ...moveNorth(3.5) });
  const page = await openApp(viewer);
  await button(page, /^2 sightings, including Red-footed Falcon/).click();
  await expect(button(getMap(page), /^1× Merlin/)).toBeInViewport();
  await button(getMap(page), /^1× Red-footed Falcon/).click();
  await expect(page).toHaveURL(`/sighting/${id}`);
});

test('a cluster at a single position lists its sightings', async ({ viewer, observer, openApp }) => {
  const { id } = await observer.log({ speciesId: BIRD.rarity3, ...moveNorth(3) });
  await observer.log({ speciesId: BIRD.rarity4, ...moveNorth(3) });
  const page = await openApp(viewer);
  await button(page, /^2 sightings/).click();
  await expect(getHeading(page, 'At this spot')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^1× Merlin/).click();
  await expect(page).toHaveURL(`/sighting/${id}`);
});

test('the chips select wish birds, rare birds or all birds', async ({ viewer, observer, openApp }) => {
  await viewer.put(`/me/wishes/${BIRD.bluethroat}`);
  for (const speciesId of [BIRD.greyHeron, BIRD.bluethroat, BIRD.rarity3]) await observer.log({ speciesId });
  const page = await openApp(viewer);
  await button(page, 'List').click();
  await expect(getCardTitles(page)).toHaveText([/Bluethroat/, /Merlin/]);
  await getChip(page, 'Rare').click();
  await expect(getCardTitles(page)).toHaveText([/Bluethroat/]);
  await getChip(page, 'All').click();
  await expect(getCardTitles(page)).toHaveText([/Bluethroat/, /Merlin/, /Grey Heron/]);
  await getChip(page, 'Rare').click();
  await expect(getCardTitles(page)).toHaveText([/Merlin/]);
});

test('a wider radius loads more and is saved to the account', async ({ viewer, observer, openApp }) => {
  await observer.log({ speciesId: BIRD.rarity3, ...moveNorth(18) });
  const page = await openApp(viewer);
  await expect(page.getByText('No rare birds or wish birds were reported here this week.')).toBeVisible();
  await button(page, 'Radius: 10 km').click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await expect(button(getMap(page), /Merlin/)).toBeInViewport();
  await expect.poll(async () => (await viewer.get<User>('/me')).radarRadiusKm).toBe(25);
});

test('"Seen it too" opens the form with the species', async ({ viewer, observer, openApp }) => {
  await observer.log({ speciesId: BIRD.rarity3 });
  const page = await openApp(viewer);
  await button(page, 'List').click();
  await button(page, 'Seen it too: Merlin').click();
  await expect(page).toHaveURL(new RegExp(`/sighting/new.*${BIRD.rarity3}`));
});

test('GPS drift updates the distance but does not move the requested centre', async ({
  viewer,
  observer,
  openApp,
}) => {
  await observer.log({ speciesId: BIRD.rarity3, ...moveNorth(3) });
  const page = await openApp(viewer);
  await button(page, 'List').click();
  await expect(getList(page)).toContainText('3 km N');

  const recenteredRequest = page.waitForRequest((request) => {
    const { pathname, searchParams } = new URL(request.url());
    return pathname === '/radar' && Number(searchParams.get('lat')) !== UTRECHT.lat;
  });
  await movePhone(page, moveNorth(0.2));
  await expect(getList(page)).toContainText('2.8 km N');
  await movePhone(page, moveNorth(1));
  const { searchParams } = new URL((await recenteredRequest).url());
  expect(Number(searchParams.get('lat'))).toBeCloseTo(moveNorth(1).lat, 5);
});

test('offline, the last results stay on the map with "stale since"', async ({
  viewer,
  observer,
  openApp,
}) => {
  await observer.log({ speciesId: BIRD.rarity3 });
  const page = await openApp(viewer);
  await expect(getHeading(page, 'Within 10 km 1')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^You are offline\. Stale since .*\d\d:\d\d\.$/)).toBeVisible();
  await expect(button(getMap(page), /Merlin/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Stale since')).toBeHidden();
});

test('the cached results survive a restart at another position with no server', async ({
  viewer,
  observer,
  openApp,
}) => {
  const { id } = await observer.log({ speciesId: BIRD.rarity3 });
  const page = await openApp(viewer);
  await page.waitForFunction((itemId) => JSON.stringify(localStorage).includes(itemId), id);
  await page.route(`${viewer.url}/**`, (route) => route.abort());
  await movePhone(page, moveNorth(2));
  await page.reload();
  await expect(page.getByText('Could not refresh. Stale since')).toBeVisible();
  await expect(button(getMap(page), /Merlin/)).toBeVisible();
});
