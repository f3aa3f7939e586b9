import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, roundToGrid, type Page } from '@kievit/domain';
import type { WishReport } from '@kievit/domain/me';
import { beforeEach, expect, it } from 'vitest';
import { importRows } from '../../../test/support/imports.ts';
import { storedPosition } from '../src/access/precision.ts';
import { sql } from '../src/database/database.ts';
import { befriend, BIRD, startTestServer, UTRECHT, type Account } from './support/index.ts';

const { api, clock, database, jobsDone } = await startTestServer();

let viewer: Account;
let observer: Account;

beforeEach(async () => {
  await jobsDone();
  await database.rows(sql`DELETE FROM app_user`);
  await database.rows(sql`DELETE FROM radar_item`);
  viewer = await api.signUp();
  observer = await api.signUp();
  await viewer.put(`/me/wishes/${BIRD.greyHeron}`);
  await viewer.put(`/me/wishes/${BIRD.rarity5}`);
});

const listReports = async () => (await viewer.get<Page<WishReport>>('/me/wishes/reports')).items;
const getPastInstant = (ageMs: number) => clock.ago(ageMs).toISOString();

async function insertExternalItem({ ageMs = 0, isPrivateLocation = false }): Promise<string> {
  const id = randomUUID();
  const { lat, lng, cell, cellLat, cellLng } = storedPosition(UTRECHT);
  await database.rows(sql`
    INSERT INTO radar_item (id, origin, species_id, observed_at, fetched_at,
      lat, lng, cell, cell_lat, cell_lng, place_name, private_location)
    VALUES (${id}, 'external', ${BIRD.greyHeron}, ${clock.ago(ageMs)}, ${clock.now()},
      ${lat}, ${lng}, ${cell}, ${cellLat}, ${cellLng}, 'Domplein 29', ${isPrivateLocation})`);
  return id;
}

it('returns only the latest sighting of a wished species', async () => {
  const { id, observedAt } = await observer.log({ placeName: 'Griftpark' });
  await observer.log({ observedAt: getPastInstant(HOUR_MS) });
  expect(await listReports()).toEqual([
    {
      id,
      observedAt,
      speciesId: BIRD.greyHeron,
      origin: 'community',
      ...UTRECHT,
      rounded: false,
      placeName: 'Griftpark',
    },
  ]);
});

it('omits species that only another user wishes', async () => {
  await observer.put(`/me/wishes/${BIRD.lapwing}`);
  await observer.log({ speciesId: BIRD.lapwing });
  expect(await listReports()).toEqual([]);
});

it('sorts the most recently reported species first', async () => {
  await observer.log({ observedAt: getPastInstant(HOUR_MS) });
  await observer.log({ speciesId: BIRD.rarity5 });
  expect(await listReports()).toMatchObject([{ speciesId: BIRD.rarity5 }, { speciesId: BIRD.greyHeron }]);
});

it('includes sightings older than the radar window', async () => {
  const { id } = await observer.log({ observedAt: getPastInstant(400 * DAY_MS) });
  expect(await listReports()).toMatchObject([{ id }]);
});

it("includes a friend's friends-only sighting", async () => {
  await befriend(viewer, observer);
  const { id } = await observer.log({ visibility: 'friends' });
  expect(await listReports()).toMatchObject([{ id }]);
});

it.each(['private', 'friends'] as const)(
  "skips a stranger's newer sighting with visibility %s",
  async (visibility) => {
    const { id } = await observer.log({ observedAt: getPastInstant(HOUR_MS) });
    await observer.log({ visibility });
    expect(await listReports()).toMatchObject([{ id }]);
  },
);

it('omits sightings of a user who has blocked the viewer', async () => {
  await observer.log();
  await observer.put(`/blocks/${viewer.id}`);
  expect(await listReports()).toEqual([]);
});

it("omits a friend's imported sightings", async () => {
  await befriend(viewer, observer);
  await importRows(observer, [{ observedAt: getPastInstant(DAY_MS), visibility: 'friends' }]);
  expect(await listReports()).toEqual([]);
});

it('rounds a rarity-5 sighting and replaces its place name', async () => {
  await observer.log({ speciesId: BIRD.rarity5, placeName: 'Domplein 29' });
  expect(await listReports()).toMatchObject([
    { ...roundToGrid(UTRECHT), rounded: true, placeName: 'Utrecht' },
  ]);
});

it("rounds a sighting in the observer's privacy zone", async () => {
  await observer.patch('/me', { homeLat: UTRECHT.lat, homeLng: UTRECHT.lng });
  await observer.log({ placeName: 'Domplein 29' });
  expect(await listReports()).toMatchObject([
    { ...roundToGrid(UTRECHT), rounded: true, placeName: 'Utrecht' },
  ]);
});

it('returns an external item that is newer than the latest sighting', async () => {
  await observer.log({ observedAt: getPastInstant(DAY_MS) });
  const id = await insertExternalItem({ ageMs: HOUR_MS });
  expect(await listReports()).toMatchObject([{ id, origin: 'external' }]);
});

it('rounds an external item at a private location', async () => {
  await insertExternalItem({ isPrivateLocation: true });
  expect(await listReports()).toMatchObject([
    { ...roundToGrid(UTRECHT), rounded: true, placeName: 'Utrecht' },
  ]);
});

it('omits an expired external item', async () => {
  await insertExternalItem({ ageMs: 8 * DAY_MS });
  expect(await listReports()).toEqual([]);
});
