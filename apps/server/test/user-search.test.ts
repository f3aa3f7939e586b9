import type { Page } from '@kievit/domain';
import type { RelatedPerson, SentFriendRequest } from '@kievit/domain/people';
import { beforeEach, expect, it } from 'vitest';
import { sql } from '../src/database/database.ts';
import { encodeCursor, PAGE_SIZE } from '../src/http/paging.ts';
import { befriend, startTestServer, type Account } from './support/index.ts';

const { api, database } = await startTestServer();

let viewer: Account;
beforeEach(async () => {
  await database.rows(sql`DELETE FROM app_user`);
  viewer = await api.signUp('Viewer');
});

const signUpUsers = (displayNames: string[]) => Promise.all(displayNames.map((name) => api.signUp(name)));

const searchUsers = (q: string, cursor = '') =>
  viewer.get<Page<RelatedPerson>>(`/users?${new URLSearchParams({ q, cursor }).toString()}`);

const searchNames = async (q: string) => (await searchUsers(q)).items.map(({ displayName }) => displayName);

it.each(['zoe', 'ZOË', 'berg', 'vanden', 'berg zoe', 'van-den-berg', 'rg', 'zoe b'])(
  'finds "Zoë van den Berg" with q=%s',
  async (q) => {
    await signUpUsers(['Zoë van den Berg', 'Daan Smit']);
    expect(await searchNames(q)).toEqual(['Zoë van den Berg']);
  },
);

it.each([
  ['%', ['100% Anna']],
  ['_', ['Anna_B']],
  ['an%', ['100% Anna']],
  ['A_na', []],
  ['\\', []],
  ['🦉', ['🦉🦉']],
])('treats the symbols in q=%s as text', async (q, expectedNames) => {
  await signUpUsers(['Anna', '100% Anna', 'Anna_B', '🦉🦉']);
  expect(await searchNames(q)).toEqual(expectedNames);
});

it.each(['', ' ', '-'])('returns no users for q="%s"', async (q) => {
  await api.signUp('Anna');
  expect(await searchUsers(q)).toEqual({ items: [], nextCursor: null });
});

it.each([
  ['a missing q', ''],
  ['q over 100 characters', `q=${'a'.repeat(101)}`],
  ['a NUL in q', 'q=a%00'],
  ['a malformed cursor', 'q=a&cursor=abc'],
  ['a NUL in the cursor', `q=a&cursor=${encodeCursor([1, '\0', '11111111-1111-4111-8111-111111111111'])}`],
])('returns 400 for %s', async (_description, query) => {
  expect(await viewer.refusal('GET', `/users?${query}`)).toMatchObject({ status: 400 });
});

it('excludes the caller', async () => {
  expect(await searchNames('Viewer')).toEqual([]);
});

it('excludes users hidden by staff', async () => {
  const anna = await api.signUp('Anna');
  await database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${anna.id}`);
  expect(await searchNames('Anna')).toEqual([]);
});

it('orders friends, friends of friends, prefix matches, then substring matches', async () => {
  const [friend, friendOfFriend] = [await api.signUp('Wim Jansen'), await api.signUp('Vera Jansen')];
  await signUpUsers(['Arjan Bos', 'Janneke Kok']);
  await befriend(viewer, friend);
  await befriend(friend, friendOfFriend);
  expect(await searchNames('jan')).toEqual(['Wim Jansen', 'Vera Jansen', 'Janneke Kok', 'Arjan Bos']);
});

it('distinguishes users with the same name by mutual friends', async () => {
  const [friend, knownBram, otherBram] = [
    await api.signUp('Joris'),
    await api.signUp('Bram'),
    await api.signUp('Bram'),
  ];
  await befriend(viewer, friend);
  await befriend(knownBram, friend);
  await befriend(knownBram, otherBram);
  expect((await searchUsers('bram')).items).toMatchObject([
    { id: knownBram.id, mutualFriendCount: 1, mutualFriends: [{ displayName: 'Joris' }] },
    { id: otherBram.id, mutualFriendCount: 0, mutualFriends: [] },
  ]);
});

it('returns the relationship with each result', async () => {
  await api.signUp('Kim none');
  await befriend(viewer, await api.signUp('Kim friend'));
  await (await api.signUp('Kim incoming')).post('/friends/requests', { userId: viewer.id });
  await viewer.post('/friends/requests', { userId: (await api.signUp('Kim outgoing')).id });
  const decliner = await api.signUp('Kim cooldown');
  const { id } = await viewer.post<SentFriendRequest>('/friends/requests', { userId: decliner.id });
  await decliner.post(`/friends/requests/${id}/decline`);

  const { items } = await searchUsers('kim');
  expect(Object.fromEntries(items.map((person) => [person.displayName, person.relationship.status]))).toEqual(
    {
      'Kim none': 'none',
      'Kim friend': 'friend',
      'Kim incoming': 'incoming',
      'Kim outgoing': 'outgoing',
      'Kim cooldown': 'cooldown',
    },
  );
});

it('pages across equal names and rank groups without gaps or duplicates', async () => {
  const users = await signUpUsers([...Array<string>(32).fill('Jan'), 'Arjan', 'Marjan']);
  const firstPage = await searchUsers('jan');
  const secondPage = await searchUsers('jan', firstPage.nextCursor ?? '');
  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(users.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it.each([PAGE_SIZE, PAGE_SIZE + 1])('pages past %i friends to a friend of a friend', async (friendCount) => {
  const friends = await signUpUsers(Array<string>(friendCount).fill('Jan'));
  const [mutualFriend, friendOfFriend] = [await api.signUp('Joris'), await api.signUp('Arjan')];
  for (const friend of [...friends, mutualFriend]) await befriend(friend, viewer);
  await befriend(friendOfFriend, mutualFriend);

  const firstPage = await searchUsers('jan');
  const secondPage = await searchUsers('jan', firstPage.nextCursor ?? '');
  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds).toEqual([...friends.map(({ id }) => id).sort(), friendOfFriend.id]);
});
