import { DAY_MS, HOUR_MS, roundToGrid } from '@kievit/domain';
import { MAX_SPECIES_REPORTS, speciesReportsSchema, type SpeciesReports } from '@kievit/domain/guide';
import { beforeEach, expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { BIRD, moveNorth, startTestServer, UTRECHT, type Account } from './support/index.ts';

const { api, database, clock } = await startTestServer();

let observer: Account;
let viewer: Account;
beforeEach(async () => {
  await database.rows(sql`DELETE FROM sighting`);
  [observer, viewer] = [await api.signUp('Anna'), await api.signUp('Bas')];
});

const listReports = (speciesId: string = BIRD.greyHeron) =>
  viewer.get<SpeciesReports>(`/species/${speciesId}/reports`);

const NO_REPORTS = { items: [], total: 0 };

it('returns exactly the documented fields', async () => {
  await observer.log();
  const reports = await listReports();
  expect(reports).toEqual({ ...speciesReportsSchema.parse(reports), total: 1 });
});

it('lists the newest report first', async () => {
  const newer = await observer.log();
  const older = await observer.log({ ...moveNorth(5), observedAt: clock.ago(HOUR_MS).toISOString() });
  expect((await listReports()).items).toMatchObject([{ id: newer.id }, { id: older.id }]);
});

it('folds the reports in one cell into the newest', async () => {
  await observer.log({ observedAt: clock.ago(HOUR_MS).toISOString() });
  const { id } = await observer.log();
  expect(await listReports()).toMatchObject({ items: [{ id, reports: 2 }], total: 2 });
});

it('counts the reports past MAX_SPECIES_REPORTS in total', async () => {
  for (let index = 0; index <= MAX_SPECIES_REPORTS; index++) await observer.log(moveNorth(2 * index));
  const { items, total } = await listReports();
  expect([items.length, total]).toEqual([MAX_SPECIES_REPORTS, MAX_SPECIES_REPORTS + 1]);
});

it.each([
  ['another species', { speciesId: BIRD.lapwing }],
  ['visibility private', { visibility: 'private' }],
  ['visibility friends', { visibility: 'friends' }],
  ['a position outside the Netherlands', { lat: 48.85, lng: 2.35 }],
] as const)('omits a sighting with %s', async (_description, fields) => {
  await observer.log(fields);
  expect(await listReports()).toMatchObject(NO_REPORTS);
});

it('omits a report after 7 days', async () => {
  await observer.log();
  clock.advance(7 * DAY_MS + HOUR_MS);
  expect(await listReports()).toMatchObject(NO_REPORTS);
});

it('omits the reports of an observer who blocked the viewer', async () => {
  await observer.log();
  await observer.put(`/blocks/${viewer.id}`);
  expect(await listReports()).toMatchObject(NO_REPORTS);
});

it('rounds a rarity-5 report to the grid', async () => {
  await observer.log({ speciesId: BIRD.rarity5 });
  expect((await listReports(BIRD.rarity5)).items).toMatchObject([{ ...roundToGrid(UTRECHT), rounded: true }]);
});

it("replaces the observer's placeName near their home", async () => {
  await observer.patch('/me', { homeLat: UTRECHT.lat, homeLng: UTRECHT.lng });
  await observer.log({ placeName: 'My garden' });
  expect((await listReports()).items).toMatchObject([{ placeName: 'Utrecht', rounded: true }]);
});

it('requires a session', async () => {
  expect(await api.refusal('GET', `/species/${BIRD.greyHeron}/reports`)).toMatchObject({ status: 401 });
});

it('responds with 404 to an unknown speciesId', async () => {
  expect(await viewer.refusal('GET', '/species/raphus-cucullatus/reports')).toMatchObject({ status: 404 });
});
