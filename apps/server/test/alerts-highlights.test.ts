import { DAY_MS } from '@kievit/domain';
import { beforeEach, expect, it } from 'vitest';
import { befriend, BIRD, startTestServer, type Account } from './support/index.ts';
import { createRecipient, listInbox, listPushes } from './support/notifications.ts';

const server = await startTestServer();
const { api, clock } = server;

let recipient: Account;
let friend: Account;

/** Excludes the push for the friend request of the test setup. */
const listPushTitles = async () =>
  (await listPushes(server, recipient))
    .filter(({ data }) => data.kind !== 'friendRequest')
    .map(({ title }) => title);
const setHighlights = (highlights: boolean) =>
  recipient.patch(`/friends/${friend.id}/preferences`, { highlights });
const logLastMonth = (speciesId: string, visibility: 'friends' | 'private' = 'friends') =>
  friend.log({ speciesId, visibility, observedAt: clock.ago(30 * DAY_MS).toISOString() });

beforeEach(async () => {
  recipient = await createRecipient(api);
  friend = await api.signUp('Anna');
  await befriend(friend, recipient);
  await setHighlights(true);
});

it('pushes a friends-only lifer', async () => {
  await friend.log({ visibility: 'friends' });
  expect(await listPushTitles()).toEqual(['Anna has a lifer: Grey Heron']);
});

it('pushes a rarity once per 24 hours', async () => {
  await logLastMonth(BIRD.rarity3);
  await friend.log({ speciesId: BIRD.rarity3 });
  await server.jobsDone();
  await friend.log({ speciesId: BIRD.rarity3 });
  expect(await listPushTitles()).toEqual(['Anna saw a rarity: Merlin']);
});

it('ignores a common species that the friend has seen before', async () => {
  await logLastMonth(BIRD.greyHeron);
  await friend.log();
  expect(await listPushTitles()).toEqual([]);
});

it('does not disclose an earlier private sighting by omitting the lifer', async () => {
  await logLastMonth(BIRD.greyHeron, 'private');
  await friend.log();
  expect(await listPushTitles()).toEqual(['Anna has a lifer: Grey Heron']);
});

it('ignores a private lifer', async () => {
  await friend.log({ visibility: 'private' });
  expect(await listPushTitles()).toEqual([]);
});

it('sends nothing when highlights is false', async () => {
  await setHighlights(false);
  await friend.log();
  expect(await listPushTitles()).toEqual([]);
});

it('sends only the wish alert when both apply', async () => {
  await recipient.put(`/me/wishes/${BIRD.bluethroat}`);
  await friend.log({ speciesId: BIRD.bluethroat });
  expect(await listPushTitles()).toEqual(['Bluethroat spotted']);
});

it('removes the entry after unfriending, also for a public sighting', async () => {
  await friend.log();
  await server.jobsDone();
  expect(await listInbox(recipient)).toHaveLength(1);
  await friend.delete(`/friends/${recipient.id}`);
  expect(await listInbox(recipient)).toEqual([]);
});
