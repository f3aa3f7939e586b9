import { seededChance, type Chance } from '@kievit/dev-server/demo/random';
import { DAY_MS, VISIBILITIES } from '@kievit/domain';
import pMap from 'p-map';
import { expect, it } from 'vitest';
import { createCup } from '../../../test/support/cups.ts';
import { createImportRequest, importRows } from '../../../test/support/imports.ts';
import { sql } from '../src/database/database.ts';
import { BIRD, jpeg, newSighting, startTestServer, UTRECHT, type Account } from './support/index.ts';

const { api, database, clock, jobsDone } = await startTestServer({ DATABASE_POOL_SIZE: '10' });

type Request = [account: Account, ...Parameters<Account['refusal']>];

const waitForBlockedQueries = (queryCount: number) =>
  expect
    .poll(
      () =>
        database.rows(
          sql`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
        ),
      { timeout: 30_000 },
    )
    .toHaveLength(queryCount);

/** Writes of every feature that all involve the same three users, their sightings and their cup. */
async function createConflictingRequests(random: Chance): Promise<Request[]> {
  const accounts = await Promise.all([api.signUp(), api.signUp(), api.signUp()]);
  const cupId = await createCup(accounts[0], { members: accounts.slice(1) });
  const requests: Request[] = [[random.pick(accounts), 'DELETE', '/me']];
  for (const account of accounts) {
    const other = random.pick(accounts.filter((candidate) => candidate !== account));
    await other.put(`/me/wishes/${BIRD.rarity3}`);
    const { id: photoId } = await account.upload(await jpeg());
    const { id } = await account.log({
      speciesId: BIRD.rarity3,
      photoId,
      visibility: random.pick(VISIBILITIES),
    });
    const importRow = { observedAt: clock.ago(DAY_MS).toISOString(), visibility: 'friends' as const };
    const batch = await importRows(account, [importRow]);
    requests.push(
      [account, 'POST', '/sightings', newSighting({ speciesId: BIRD.rarity3, photoId })],
      [account, 'PATCH', `/sightings/${id}`, { visibility: random.pick(VISIBILITIES), photoId: null }],
      [account, 'PATCH', `/sightings/${id}`, { speciesId: BIRD.rarity4 }],
      [account, 'DELETE', `/sightings/${id}`],
      [
        account,
        'PATCH',
        '/me',
        { pushToken: cupId, avatarId: photoId, homeLat: UTRECHT.lat, homeLng: UTRECHT.lng },
      ],
      [account, 'POST', '/imports', createImportRequest([{ ...importRow, speciesId: BIRD.lapwing }])],
      [account, 'DELETE', `/imports/${batch.id}`],
      [account, 'POST', '/notifications/read', { until: clock.now().toISOString() }],
      [account, 'POST', `/cups/${cupId}/leave`],
      [other, 'PUT', `/sightings/${id}/like`],
      [other, 'POST', `/sightings/${id}/comments`, { text: 'Nice' }],
      [other, 'POST', '/friends/requests', { userId: account.id }],
      [other, 'PUT', `/blocks/${account.id}`],
    );
  }
  return requests
    .map((request) => ({ request, sortKey: random.next() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ request }) => request);
}

it('returns no 5xx for simultaneous writes of all features to the same users', async () => {
  for (let seed = 0; seed < 10; seed++) {
    const responses = await pMap(
      await createConflictingRequests(seededChance(seed)),
      async ([account, method, path, body]) => ({
        method,
        path,
        ...(await account.refusal(method, path, body)),
      }),
      { concurrency: 10 },
    );
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  }
  await jobsDone();
});

it('completes an edit that deadlocks with another transaction', async () => {
  const owner = await api.signUp();
  const { id } = await owner.log();
  const { edit } = await database.transaction(async (tx) => {
    await tx.rows(sql`SELECT FROM sighting WHERE id = ${id} FOR UPDATE`);
    const edit = owner.refusal('PATCH', `/sightings/${id}`, { count: 2 });
    await waitForBlockedQueries(1);
    await tx.lock(`sighting:${id}`);
    return { edit };
  });
  expect(await edit).toEqual({ status: 200 });
});

it('keeps a sighting hidden when staff hide it during an edit', async () => {
  const [owner, stranger] = [await api.signUp(), await api.signUp()];
  const { id } = await owner.log();
  await jobsDone();
  const { edit } = await database.transaction(async (tx) => {
    await tx.rows(sql`UPDATE sighting SET hidden_at = now() WHERE id = ${id}`);
    const edit = owner.patch(`/sightings/${id}`, { count: 2 });
    await waitForBlockedQueries(1);
    return { edit };
  });
  await edit;
  expect(await stranger.refusal('GET', `/sightings/${id}`)).toMatchObject({ status: 404 });
});

it('returns 409 to one of two users who import with the same id simultaneously', async () => {
  const accounts = [await api.signUp(), await api.signUp()];
  const request = createImportRequest([{}]);
  const { responses } = await database.transaction(async (tx) => {
    // Lets both requests check the id before either inserts it.
    await tx.rows(sql`LOCK import_batch IN SHARE MODE`);
    const responses = Promise.all(accounts.map((account) => account.refusal('POST', '/imports', request)));
    await waitForBlockedQueries(2);
    return { responses };
  });
  expect((await responses).map(({ status }) => status).sort()).toEqual([201, 409]);
});
