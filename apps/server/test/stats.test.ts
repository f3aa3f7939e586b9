import type { Stats } from '@kievit/domain/me';
import { expect, it } from 'vitest';
import { BIRD, startTestServer, type Account } from './support/index.ts';

const { api, clock } = await startTestServer();

const EMPTY_YEAR = Array<number>(12).fill(0);
const getStats = (account: Account, year: number) => account.get<Stats>(`/me/stats?year=${year}`);

it('returns zeros for a new account, whatever other users have logged', async () => {
  await (await api.signUp()).log({ observedAt: '2024-05-01T08:00:00Z' });
  expect(await getStats(await api.signUp(), 2024)).toEqual({
    year: 2024,
    firstYear: null,
    sightingCount: 0,
    lifeSpeciesCount: 0,
    yearSpeciesCount: 0,
    speciesPerMonth: EMPTY_YEAR,
    previousYearSpeciesPerMonth: EMPTY_YEAR,
  });
});

it('counts a species once in each month in which it was seen', async () => {
  const account = await api.signUp();
  for (const day of ['01-05', '01-20', '02-01', '12-30'])
    await account.log({ observedAt: `2024-${day}T12:00:00Z` });
  await account.log({ speciesId: BIRD.lapwing, observedAt: '2024-02-10T12:00:00Z' });
  expect((await getStats(account, 2024)).speciesPerMonth).toEqual([1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

it('separates the totals of the year from those of all years', async () => {
  const account = await api.signUp();
  await account.log({ speciesId: BIRD.lapwing, observedAt: '1998-04-01T12:00:00Z' });
  await account.log({ observedAt: '2024-03-01T12:00:00Z' });
  await account.log({ observedAt: '2024-06-01T12:00:00Z' });
  expect(await getStats(account, 2024)).toMatchObject({
    firstYear: 1998,
    sightingCount: 3,
    lifeSpeciesCount: 2,
    yearSpeciesCount: 1,
  });
});

it('includes private sightings', async () => {
  const account = await api.signUp();
  await account.log({ observedAt: '2024-03-01T12:00:00Z', visibility: 'private' });
  expect(await getStats(account, 2024)).toMatchObject({ sightingCount: 1, yearSpeciesCount: 1 });
});

it('returns the previous year for comparison', async () => {
  const account = await api.signUp();
  await account.log({ observedAt: '2023-12-31T22:59:59.999Z' });
  expect(await getStats(account, 2024)).toMatchObject({
    speciesPerMonth: EMPTY_YEAR,
    previousYearSpeciesPerMonth: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
  });
});

it.each([
  { observedAt: '2023-12-31T23:00:00Z', expectedMonth: 1 },
  { observedAt: '2024-03-31T21:59:59Z', expectedMonth: 3 },
  { observedAt: '2024-03-31T22:00:00Z', expectedMonth: 4 },
  { observedAt: '2024-10-31T22:30:00Z', expectedMonth: 10 },
  { observedAt: '2024-10-31T23:00:00Z', expectedMonth: 11 },
])('assigns $observedAt to Amsterdam month $expectedMonth', async ({ observedAt, expectedMonth }) => {
  const account = await api.signUp();
  await account.log({ observedAt });
  expect((await getStats(account, 2024)).speciesPerMonth.indexOf(1) + 1).toBe(expectedMonth);
});

it('defaults to the current year in Amsterdam', async () => {
  const account = await api.signUp();
  clock.set('2024-12-31T23:30:00Z');
  expect(await account.get('/me/stats')).toMatchObject({ year: 2025 });
});

it.each(['1899', 'abc', ''])('rejects year "%s"', async (year) => {
  expect(await (await api.signUp()).refusal('GET', `/me/stats?year=${year}`)).toMatchObject({ status: 400 });
});
