import {
  cellCentre,
  cellOf,
  DAY_MS,
  distanceKm,
  HOUR_MS,
  KM_PER_DEGREE,
  LIMITS,
  roundToGrid,
  type Radar,
  type Sighting,
} from '@kievit/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { BIRD, startTestServer, UTRECHT, type Account } from './support/index.ts';

const { api, database, clock, jobs } = await startTestServer();

let anna: Account;
let bas: Account;
beforeEach(async () => {
  await database.rows(sql`DELETE FROM sighting`);
  [anna, bas] = [await api.signUp('Anna'), await api.signUp('Bas')];
});

const kmNorth = (km: number) => ({ lat: UTRECHT.lat + km / KM_PER_DEGREE, lng: UTRECHT.lng });
const ago = (milliseconds: number) => clock.ago(milliseconds).toISOString();
const nearby = (viewer: Account, query = '', { lat, lng } = UTRECHT) =>
  viewer.get<Radar>(`/radar?lat=${lat}&lng=${lng}&${query}`);
const nationwide = (viewer: Account, query = '') => viewer.get<Radar>(`/radar?mode=nationwide&${query}`);
const speciesOn = async (radar: Promise<Radar>) => (await radar).items.map(({ speciesId }) => speciesId);
const idsOn = async (radar: Promise<Radar>) => (await radar).items.map(({ id }) => id);

describe('filters', () => {
  beforeEach(async () => {
    for (const speciesId of [BIRD.lapwing, BIRD.greyHeron, BIRD.rarity2, BIRD.rarity3, BIRD.rarity4])
      await anna.log({ speciesId });
    await bas.put(`/me/wishes/${BIRD.lapwing}`);
  });

  it('opens nearby with wish birds first, then the rarest', async () => {
    expect(await speciesOn(nearby(bas))).toEqual([BIRD.lapwing, BIRD.rarity4, BIRD.rarity3]);
    expect(await speciesOn(nearby(bas, 'filter=wish'))).toEqual([BIRD.lapwing]);
    expect(await speciesOn(nearby(bas, 'filter=rare'))).toEqual([BIRD.rarity4, BIRD.rarity3]);
    expect(await speciesOn(nearby(bas, 'filter=all'))).toHaveLength(5);
  });

  it('opens nationwide with rarity 4 and up inside the country, and has no All', async () => {
    await anna.log({ speciesId: BIRD.rarity5, lat: 50.5, lng: 4.5 });
    expect(await speciesOn(nationwide(bas))).toEqual([BIRD.rarity4]);
    expect(await speciesOn(nationwide(bas, 'filter=wish,rare'))).toEqual([BIRD.lapwing, BIRD.rarity4]);
    expect((await bas.refusal('GET', '/radar?mode=nationwide&filter=all')).status).toBe(400);
  });

  it("follows an editor's change of rarity on the next request", async () => {
    const setRarity = (rarity: number) =>
      database.rows(sql`UPDATE species SET rarity = ${rarity} WHERE id = ${BIRD.greyHeron}`);
    await setRarity(5);
    expect((await nationwide(bas)).items[0]).toMatchObject({
      speciesId: BIRD.greyHeron,
      ...roundToGrid(UTRECHT),
    });
    await setRarity(1);
    expect(await speciesOn(nationwide(bas))).toEqual([BIRD.rarity4]);
  });
});

it.each(['', 'lat=52', 'lat=&lng=', 'lat=52&lng=5&radiusKm=7', 'lat=NaN&lng=5'])(
  'refuses "%s"',
  async (query) => {
    expect((await bas.refusal('GET', `/radar?${query}`)).status).toBe(400);
  },
);

it('holds exactly the sightings within each radius, by haversine', async () => {
  const offset = fc.integer({ min: -4e5, max: 4e5 }).map((n) => n / 1e6);
  const spots = fc
    .sample(fc.tuple(offset, offset), 80)
    .map(([north, east]) => ({ lat: UTRECHT.lat + north, lng: UTRECHT.lng + east }));
  const logged = await Promise.all(
    [...new Map(spots.map((spot) => [cellOf(spot), spot])).values()].map(anna.log),
  );
  logged.push(
    await anna.log({ speciesId: BIRD.lapwing, ...kmNorth(9.99) }),
    await anna.log({ speciesId: BIRD.greatTit, ...kmNorth(10.01) }),
  );
  for (const radiusKm of [5, 10, 25, 50]) {
    const inside = logged.filter(
      ({ lat, lng }) => distanceKm(UTRECHT, { lat: lat ?? 0, lng: lng ?? 0 }) <= radiusKm,
    );
    expect(new Set(await idsOn(nearby(bas, `filter=all&radiusKm=${radiusKm}`)))).toEqual(
      new Set(inside.map(({ id }) => id)),
    );
  }
});

it('shows only public sightings of the last seven days, and follows every change at once', async () => {
  const all = () => idsOn(nearby(bas, 'filter=all'));
  await anna.log({ observedAt: ago(7 * DAY_MS + HOUR_MS) });
  await anna.log({ visibility: 'private' });
  const { id } = await anna.log({ visibility: 'friends', observedAt: ago(7 * DAY_MS - HOUR_MS) });
  expect(await all()).toEqual([]);
  await anna.patch(`/sightings/${id}`, { visibility: 'public', count: 4 });
  expect((await nearby(bas, 'filter=all')).items).toMatchObject([{ id, count: 4, origin: 'community' }]);
  await database.rows(sql`UPDATE sighting SET hidden_at = now()`);
  expect(await all()).toEqual([]);
  await database.rows(sql`UPDATE sighting SET hidden_at = NULL`);
  expect(await all()).toEqual([id]);
  clock.advance(2 * HOUR_MS);
  expect(await all()).toEqual([]);
  await jobs.perform('expire-radar-items');
  expect(await database.rows(sql`SELECT id FROM radar_item`)).toEqual([]);
});

it('folds reports of one species in one cell into the newest', async () => {
  const { lat, lng } = roundToGrid(UTRECHT);
  const older = await anna.log({ speciesId: BIRD.rarity3, lat: lat + 0.001, lng, observedAt: ago(HOUR_MS) });
  const newest = await bas.log({ speciesId: BIRD.rarity3, lat: lat - 0.001, lng });
  expect(await nearby(bas)).toMatchObject({ total: 1, items: [{ id: newest.id, reports: 2 }] });
  await bas.delete(`/sightings/${newest.id}`);
  expect((await nearby(bas)).items).toMatchObject([{ id: older.id, reports: 1 }]);
});

it('answers at most 500 items, the newest, and counts them all', async () => {
  const speciesIds = await database.rows<{ id: string }>(
    sql`SELECT id FROM species WHERE rarity = 1 LIMIT 101`,
  );
  for (let step = 0; step < 5; step++) {
    const spot = cellCentre(cellOf(UTRECHT) + step);
    await Promise.all(
      speciesIds.map(({ id }) => anna.log({ speciesId: id, ...spot, observedAt: ago(step * HOUR_MS) })),
    );
  }
  const { items, total } = await nearby(bas, 'filter=all');
  const times = items.map(({ observedAt }) => observedAt);
  expect([items.length, total]).toEqual([500, 505]);
  expect(times).toEqual(times.toSorted().reverse());
});

it('lists a common bird after a rare one for filter=all at 50 km', async () => {
  for (const speciesId of [BIRD.rarity3, BIRD.greatTit]) await anna.log({ speciesId });
  expect(await speciesOn(nearby(bas, 'filter=all&radiusKm=50'))).toEqual([BIRD.rarity3, BIRD.greatTit]);
});

describe('filter=all at 50 km when rare birds alone reach the item limit', () => {
  const getAllItems = () => nearby(bas, 'filter=all&radiusKm=50');

  beforeEach(async () => {
    const { id } = await anna.log({ speciesId: BIRD.rarity3, observedAt: ago(HOUR_MS) });
    await database.rows(sql`
      INSERT INTO sighting (id, user_id, species_id, observed_at, created_at, updated_at,
        lat, lng, cell_lat, cell_lng, cell, count, visibility, source)
      SELECT gen_random_uuid(), user_id, species_id, observed_at, created_at, updated_at,
        lat, lng, cell_lat, cell_lng, cell + cell_offset, count, visibility, source
      FROM sighting, generate_series(1, ${LIMITS.radarItems - 1}) cell_offset WHERE id = ${id}`);
  });

  it('omits a newer common bird', async () => {
    await anna.log({ speciesId: BIRD.greatTit });
    expect(await speciesOn(getAllItems())).toEqual(Array<string>(LIMITS.radarItems).fill(BIRD.rarity3));
  });

  it('starts with a common wish bird', async () => {
    await bas.put(`/me/wishes/${BIRD.greatTit}`);
    const { id } = await anna.log({ speciesId: BIRD.greatTit });
    expect((await getAllItems()).items[0]).toMatchObject({ id, wished: true });
  });

  it('counts the reports of a common bird in one cell as one item', async () => {
    await anna.log({ speciesId: BIRD.greatTit });
    await bas.log({ speciesId: BIRD.greatTit });
    expect((await getAllItems()).total).toBe(LIMITS.radarItems + 1);
  });

  it('does not count the report of a hidden observer', async () => {
    const observer = await api.signUp();
    await observer.log({ speciesId: BIRD.greatTit });
    await database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${observer.id}`);
    expect((await getAllItems()).total).toBe(LIMITS.radarItems);
  });
});

describe('rounding', () => {
  const whatBasGets = async (id: string, from = UTRECHT) => ({
    radar: (await nearby(bas, 'filter=all&radiusKm=5', from)).items,
    detail: await bas.get<Sighting>(`/sightings/${id}`),
  });

  it("puts rarity 5 on the grid on everyone's radar, and in all details but the owner's", async () => {
    const { id } = await anna.log({ speciesId: BIRD.rarity5, placeName: 'Behind the third willow' });
    const rounded = { ...roundToGrid(UTRECHT), rounded: true, placeName: 'Utrecht' };
    expect(await whatBasGets(id)).toMatchObject({ radar: [rounded], detail: rounded });
    expect((await nearby(anna)).items).toMatchObject([rounded]);
    expect(await anna.get(`/sightings/${id}`)).toMatchObject({
      ...UTRECHT,
      rounded: false,
      placeName: 'Behind the third willow',
    });
  });

  it.each([4.9, 5.1])('tells others nothing when the true point moves in a cell %f km away', async (km) => {
    const centre = roundToGrid(UTRECHT);
    const from = { ...centre, lat: centre.lat - km / KM_PER_DEGREE };
    const { id } = await anna.log({ speciesId: BIRD.rarity5, lat: centre.lat - 0.004, lng: centre.lng });
    const before = await whatBasGets(id, from);
    await anna.patch(`/sightings/${id}`, {
      lat: centre.lat + 0.004,
      lng: centre.lng + 0.005,
      placeName: 'The nest',
    });
    expect(await whatBasGets(id, from)).toEqual(before);
    expect(before.radar).toHaveLength(km < 5 ? 1 : 0);
  });

  it.each([
    ['2026-01-31T22:30:00Z', false],
    ['2026-01-31T23:30:00Z', true],
    ['2026-08-31T21:30:00Z', true],
    ['2026-08-31T22:30:00Z', false],
  ])('rounds a bird that is disturbed at the nest on %s: %s', async (observedAt, rounded) => {
    clock.set(observedAt);
    const { id } = await anna.log({ speciesId: BIRD.nestSensitive, observedAt });
    const shown = { rounded, ...(rounded ? roundToGrid(UTRECHT) : UTRECHT) };
    expect(await whatBasGets(id)).toMatchObject({ radar: [shown], detail: shown });
  });

  it.each([
    { newestObserver: 'the resident', residentAgeMs: 0, isRounded: true },
    { newestObserver: 'a visitor', residentAgeMs: 2 * HOUR_MS, isRounded: false },
  ])('gives a folded item the precision of its newest report, by $newestObserver', async (testCase) => {
    await anna.patch('/me', { homeLat: UTRECHT.lat, homeLng: UTRECHT.lng });
    await anna.log({ observedAt: ago(testCase.residentAgeMs) });
    await bas.log({ observedAt: ago(HOUR_MS) });
    const expectedPosition = testCase.isRounded ? roundToGrid(UTRECHT) : UTRECHT;
    expect((await nearby(bas, 'filter=all')).items).toMatchObject([{ reports: 2, ...expectedPosition }]);
  });

  it('rounds earlier sightings near a home as soon as it is set', async () => {
    const [garden, park] = [await anna.log(), await anna.log(kmNorth(2))];
    await anna.patch('/me', { homeLat: UTRECHT.lat + 0.002, homeLng: UTRECHT.lng });
    const { radar, detail } = await whatBasGets(garden.id);
    expect(radar).toMatchObject([
      { id: park.id, ...kmNorth(2) },
      { id: garden.id, ...roundToGrid(UTRECHT) },
    ]);
    expect(detail).toMatchObject(roundToGrid(UTRECHT));
  });
});

it('measures the distance between coordinates that differ by less than 1e-200 degrees', async () => {
  await anna.log({ lat: 52, lng: 0 });
  expect((await nearby(bas, 'filter=all', { lat: 52, lng: 1e-300 })).total).toBe(1);
});
