import { beforeAll, describe, expect, it, vi } from 'vitest';
import { createCup } from '../../../test/support/cups.ts';
import { raw, sql } from '../src/database/database.ts';
import type { PreparedQuery } from '../src/database/statement.ts';
import { BIRD, startTestServer } from './support/index.ts';

const SPECIES_INDEX = 'sighting_by_user_species';
const TIMELINE_INDEX = 'sighting_timeline';
const USER_INDEXES = [SPECIES_INDEX, TIMELINE_INDEX];

const { api, database, jobsDone } = await startTestServer();
const account = await api.signUp();
const cupId = await createCup(account);
await account.log();
await jobsDone();

/** Of two indexes with the same estimated cost, the planner uses the one that was created last. */
async function recreateIndex(indexName: string): Promise<void> {
  const index = await database.row<{ definition: string }>(
    sql`SELECT indexdef AS definition FROM pg_indexes WHERE indexname = ${indexName}`,
  );
  if (!index) throw new Error(`The index ${indexName} does not exist`);
  await database.rows(sql`DROP INDEX ${raw(indexName)}`);
  await database.rows(raw(index.definition));
}

function explainQuery({ text, values }: PreparedQuery): Promise<string> {
  return database.transaction(async (tx) => {
    // On tables this small, a sequential scan would be cheaper than any index.
    await tx.rows(sql`SET LOCAL enable_seqscan = off`);
    return JSON.stringify(await tx.manager.query(`EXPLAIN ${text}`, values));
  });
}

/** Returns the plans of the queries that `GET path` runs. */
async function listPlans(path: string): Promise<string[]> {
  const spies = [vi.spyOn(database, 'rows'), vi.spyOn(database, 'prepared')];
  await (await account.send('GET', path)).arrayBuffer();
  const queries = spies.flatMap((spy) => spy.mock.calls.flat());
  for (const spy of spies) spy.mockRestore();
  return Promise.all(queries.map(explainQuery));
}

/** Returns those of `USER_INDEXES` that occur in the plans of `GET path`. */
async function listPlannedIndexes(path: string): Promise<string[]> {
  const plans = await listPlans(path);
  return USER_INDEXES.filter((indexName) => plans.some((plan) => plan.includes(indexName)));
}

describe.each(USER_INDEXES)('when %s is the newest index', (newestIndexName) => {
  beforeAll(() => recreateIndex(newestIndexName));

  it.each([
    ['the lists', '/me/lists'],
    ['a cup breakdown', `/cups/${cupId}/members/${account.id}`],
    ['the missing species of a cup', `/cups/${cupId}/missing-species`],
    ['the log of one species', `/me/sightings?speciesId=${BIRD.greyHeron}`],
  ])('reads %s from the species index', async (_, path) => {
    expect(await listPlannedIndexes(path)).toEqual([SPECIES_INDEX]);
  });

  it.each([
    ['the log', '/me/sightings'],
    ['an export', '/me/export.csv'],
  ])('reads %s from the timeline index', async (_, path) => {
    expect(await listPlannedIndexes(path)).toContain(TIMELINE_INDEX);
  });
});

it.each(['q', 'qx', 'kolibrie'])('searches the log for "%s" in the text index', async (searchText) => {
  const plans = await listPlans(`/me/sightings?q=${searchText}`);
  expect(plans.join()).toMatch(/Index Cond: [^"]*build_search_vector/);
});

it('plans no LIKE pattern without a trigram for the user search', async () => {
  expect((await listPlans('/users?q=qx')).join()).not.toContain('%qx%');
});
