import { randomUUID } from 'node:crypto';
import type { Page, Person } from '@kievit/domain';
import type { FriendRanking, Profile, SentFriendRequest } from '@kievit/domain/people';
import { beforeEach, describe, expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { befriend, BIRD, startTestServer, type Account } from './support/index.ts';

const { api, clock, database } = await startTestServer();

const NO_RELATIONSHIPS = { friends: 0, incoming: 0, outgoing: 0 };

let anna: Account;
let bas: Account;
let cas: Account;
beforeEach(async () => {
  await database.rows(sql`DELETE FROM app_user`);
  [anna, bas, cas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas'), api.signUp('Cas')]);
  await befriend(anna, bas);
});

const getProfile = (viewer: Account, owner: Account) => viewer.get<Profile>(`/users/${owner.id}`);

async function listNames(viewer: Account, path: string): Promise<string[]> {
  return (await viewer.get<Page<Person>>(path)).items.map(({ displayName }) => displayName);
}

describe('unfriending', () => {
  it('ends the friendship for both users', async () => {
    await bas.delete(`/friends/${anna.id}`);
    expect([await listNames(anna, '/friends'), await listNames(bas, '/friends')]).toEqual([[], []]);
  });

  it('allows a new request immediately', async () => {
    await bas.delete(`/friends/${anna.id}`);
    expect(await anna.post('/friends/requests', { userId: bas.id })).toMatchObject({ status: 'pending' });
  });
});

describe('preferences', () => {
  it('changes only the fields in the request', async () => {
    await anna.patch(`/friends/${bas.id}/preferences`, { muted: true });
    await anna.patch(`/friends/${bas.id}/preferences`, { highlights: true });
    expect((await getProfile(anna, bas)).preferences).toEqual({ muted: true, highlights: true });
  });

  it('stores them per direction', async () => {
    await anna.patch(`/friends/${bas.id}/preferences`, { muted: true });
    expect((await getProfile(bas, anna)).preferences).toEqual({ muted: false, highlights: false });
  });

  it('resets them when the friendship ends', async () => {
    await anna.patch(`/friends/${bas.id}/preferences`, { muted: true, highlights: true });
    await bas.delete(`/friends/${anna.id}`);
    await befriend(anna, bas);
    expect((await getProfile(anna, bas)).preferences).toEqual({ muted: false, highlights: false });
  });

  it('returns 404 for a user who is not a friend', async () => {
    const response = await anna.refusal('PATCH', `/friends/${cas.id}/preferences`, { highlights: true });
    expect(response).toMatchObject({ status: 404 });
  });
});

describe('blocking', () => {
  it('does not restore the friendship after unblocking', async () => {
    await anna.put(`/blocks/${bas.id}`);
    await anna.delete(`/blocks/${bas.id}`);
    expect((await getProfile(anna, bas)).relationship).toEqual({ status: 'none' });
  });

  it('leaves no friendship when an accept runs concurrently', async () => {
    const { id } = await anna.post<SentFriendRequest>('/friends/requests', { userId: cas.id });
    await Promise.all([cas.send('POST', `/friends/requests/${id}/accept`), anna.put(`/blocks/${cas.id}`)]);
    await anna.delete(`/blocks/${cas.id}`);
    expect(await cas.get('/friends/counts')).toEqual(NO_RELATIONSHIPS);
  });

  it("removes both users from each other's search results", async () => {
    await anna.put(`/blocks/${bas.id}`);
    expect([await listNames(anna, '/users?q=bas'), await listNames(bas, '/users?q=anna')]).toEqual([[], []]);
  });

  it('gives the blocked user the same error as an unknown userId', async () => {
    await anna.put(`/blocks/${bas.id}`);
    const expectedError = await bas.refusal('POST', '/friends/requests', { userId: randomUUID() });
    expect(await bas.refusal('POST', '/friends/requests', { userId: anna.id })).toEqual(expectedError);
  });

  it('lists the block for the blocker only', async () => {
    await anna.put(`/blocks/${bas.id}`);
    expect([await listNames(anna, '/blocks'), await listNames(bas, '/blocks')]).toEqual([['Bas'], []]);
  });

  it('is idempotent', async () => {
    await Promise.all([anna.put(`/blocks/${bas.id}`), anna.put(`/blocks/${bas.id}`)]);
    expect(await listNames(anna, '/blocks')).toEqual(['Bas']);
  });

  it('remains in force while one of two mutual blocks exists', async () => {
    await anna.put(`/blocks/${bas.id}`);
    await bas.put(`/blocks/${anna.id}`);
    await anna.delete(`/blocks/${bas.id}`);
    expect(await anna.refusal('GET', `/users/${bas.id}`)).toMatchObject({ status: 404 });
  });

  it("returns 400 for the caller's own id", async () => {
    expect(await anna.refusal('PUT', `/blocks/${anna.id}`)).toMatchObject({ status: 400 });
  });

  it('returns 404 for an unknown userId', async () => {
    expect(await anna.refusal('PUT', `/blocks/${randomUUID()}`)).toMatchObject({ status: 404 });
  });
});

describe('suggestions', () => {
  beforeEach(() => befriend(bas, cas));

  it('orders friends of friends by the number of mutual friends', async () => {
    const [dirk, eva] = [await api.signUp('Dirk'), await api.signUp('Eva')];
    await befriend(anna, dirk);
    await befriend(dirk, eva);
    await befriend(eva, bas);
    expect(await listNames(anna, '/friends/suggestions')).toEqual(['Eva', 'Cas']);
  });

  it('excludes a user with a pending request', async () => {
    await cas.post('/friends/requests', { userId: anna.id });
    expect(await listNames(anna, '/friends/suggestions')).toEqual([]);
  });

  it('excludes a user whose request the viewer declined', async () => {
    const { id } = await cas.post<SentFriendRequest>('/friends/requests', { userId: anna.id });
    await anna.post(`/friends/requests/${id}/decline`);
    expect(await listNames(anna, '/friends/suggestions')).toEqual([]);
  });

  it('excludes a user who blocked the viewer', async () => {
    await cas.put(`/blocks/${anna.id}`);
    expect(await listNames(anna, '/friends/suggestions')).toEqual([]);
  });

  it('ignores a mutual friend who is hidden by staff', async () => {
    await database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${bas.id}`);
    expect(await listNames(anna, '/friends/suggestions')).toEqual([]);
  });
});

describe('ranking', () => {
  const observedAt = '2026-06-01T12:00:00Z';
  beforeEach(() => clock.set(observedAt));

  async function getRanking(viewer: Account) {
    const { items } = await viewer.get<FriendRanking>('/friends/ranking');
    return items.map(({ rank, displayName, speciesCount }) => ({ rank, displayName, speciesCount }));
  }

  it('counts distinct species and includes the viewer', async () => {
    for (const speciesId of [BIRD.lapwing, BIRD.lapwing, BIRD.greatTit])
      await bas.log({ speciesId, observedAt });
    expect(await getRanking(anna)).toEqual([
      { rank: 1, displayName: 'Bas', speciesCount: 2 },
      { rank: 2, displayName: 'Anna', speciesCount: 0 },
    ]);
  });

  it('gives equal counts the same rank', async () => {
    await befriend(anna, cas);
    await Promise.all([bas.log({ observedAt }), cas.log({ observedAt })]);
    expect((await getRanking(anna)).map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  it('starts the year at midnight in Amsterdam', async () => {
    clock.set('2025-12-31T23:45:00Z');
    await bas.log({ speciesId: BIRD.lapwing, observedAt: '2025-12-31T22:30:00Z' });
    await bas.log({ speciesId: BIRD.greatTit, observedAt: '2025-12-31T23:30:00Z' });
    expect(await anna.get('/friends/ranking')).toMatchObject({
      year: 2026,
      items: [{ id: bas.id, speciesCount: 1 }, { id: anna.id }],
    });
  });
});

describe('a profile', () => {
  it('totals sightings, species this year and species ever', async () => {
    clock.set('2026-06-01T12:00:00Z');
    await bas.log({ speciesId: BIRD.lapwing, observedAt: '2025-05-01T12:00:00Z' });
    await bas.log({ speciesId: BIRD.greatTit, observedAt: '2025-05-01T12:00:00Z' });
    await bas.log({ speciesId: BIRD.greatTit, observedAt: '2026-05-01T12:00:00Z' });
    expect((await getProfile(anna, bas)).totals).toEqual({
      sightingCount: 3,
      annualSpeciesCount: 1,
      lifeSpeciesCount: 2,
    });
  });

  it('counts all mutual friends and names the first three', async () => {
    for (const displayName of ['Fleur', 'Eva', 'Dirk']) {
      const friend = await api.signUp(displayName);
      await Promise.all([befriend(anna, friend), befriend(friend, cas)]);
    }
    await befriend(cas, bas);
    expect(await getProfile(anna, cas)).toMatchObject({
      mutualFriendCount: 4,
      mutualFriends: [{ displayName: 'Bas' }, { displayName: 'Dirk' }, { displayName: 'Eva' }],
    });
  });

  it.each(['', '/sightings', '/lists'])('returns 404 from /users/:id%s for an unknown id', async (suffix) => {
    expect(await anna.refusal('GET', `/users/${randomUUID()}${suffix}`)).toMatchObject({ status: 404 });
  });
});
