import { MINUTE_MS, type Page } from '@kievit/domain';
import { raw, sql } from '@kievit/server/database/database';
import { startTestServer, UTRECHT } from '@kievit/server/test/support/index';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { BIRDERS } from '../src/demo/birders.ts';
import { seedDemo } from '../src/demo/index.ts';

// Both instants are at night, when the demo has no sightings, so the running clock brings no new ones.
describe.each([
  ['the first hour of 1 January', '2030-12-31T23:30:00Z'],
  ['midsummer', '2025-06-21T21:00:00Z'],
])('the demo data at %s', async (_description, instant) => {
  const server = await startTestServer();
  const { api, database, clock } = server;

  beforeAll(async () => {
    clock.set(instant);
    await seedDemo(server);
  });
  beforeEach(() => {
    clock.set(instant);
  });

  async function countRowsByTable(): Promise<Record<string, unknown>> {
    const tables = await database.rows<{ name: string }>(
      sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
    );
    const rowCounts: Record<string, unknown> = {};
    for (const { name } of tables)
      rowCounts[name] = await database.row(sql`SELECT count(*) FROM ${raw(name)}`);
    return rowCounts;
  }

  it.each([
    `/radar?lat=${UTRECHT.lat}&lng=${UTRECHT.lng}`,
    '/radar?mode=nationwide',
    '/me/sightings',
    '/feed',
    '/feed?filter=highlights',
    '/friends/requests',
    '/notifications',
    '/cups',
  ])('fills GET %s for a demo login', async (path) => {
    const account = await api.signIn(BIRDERS.sanne.email);
    expect((await account.get<Page<unknown>>(path)).items).not.toEqual([]);
  });

  it('has no sighting in the future', async () => {
    expect(await database.rows(sql`SELECT id FROM sighting WHERE observed_at > ${clock.now()}`)).toEqual([]);
  });

  it('gains no rows when it is seeded again', async () => {
    const expectedCounts = await countRowsByTable();
    clock.advance(MINUTE_MS);
    await seedDemo(server);
    expect(await countRowsByTable()).toEqual(expectedCounts);
  });
});
