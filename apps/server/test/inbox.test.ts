import { DAY_MS, HOUR_MS, type Page, type Sighting } from '@kievit/domain';
import { inboxEntrySchema, type InboxEntry, type UnreadCount } from '@kievit/domain/alerts';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCup } from '../../../test/support/cups.ts';
import { Events } from '../src/core/events.ts';
import { sql } from '../src/database/database.ts';
import { PAGE_SIZE } from '../src/http/paging.ts';
import { befriend, startTestServer, type Account } from './support/index.ts';
import { createRecipient, listDueEntries, listInbox, listPushes } from './support/notifications.ts';

const server = await startTestServer();
const { api, app, clock, database, jobs } = server;

let recipient: Account;
let friend: Account;
let sighting: Sighting;
beforeEach(async () => {
  recipient = await createRecipient(api);
  friend = await api.signUp('Anna');
  await addFriendSilently(friend);
  sighting = await recipient.log({ visibility: 'friends' });
});

/** Inserts the friendship directly, so that it causes no notification. */
async function addFriendSilently({ id }: Account): Promise<void> {
  await database.rows(sql`
    INSERT INTO friendship (requester_id, addressee_id, status, updated_at)
    VALUES (${id}, ${recipient.id}, 'accepted', now())`);
}

const countUnread = async () => (await recipient.get<UnreadCount>('/notifications/unread-count')).count;
const likeSighting = (account: Account) => account.put(`/sightings/${sighting.id}/like`);
const addComment = (text = 'Nice one!') => friend.post(`/sightings/${sighting.id}/comments`, { text });
const listPushTitles = async () => (await listPushes(server, recipient)).map(({ title }) => title);

describe('friend requests', () => {
  let stranger: Account;
  const sendRequest = () => stranger.post<{ id: string }>('/friends/requests', { userId: recipient.id });
  beforeEach(async () => {
    stranger = await api.signUp('Cor');
  });

  it('lists a request, which opens the requests screen', async () => {
    await sendRequest();
    expect(await listInbox(recipient)).toMatchObject([{ kind: 'friendRequest', url: '/people/requests' }]);
  });

  it.each(['accept', 'decline'])('removes the entry after %s', async (action) => {
    await recipient.post(`/friends/requests/${(await sendRequest()).id}/${action}`);
    expect(await listInbox(recipient)).toEqual([]);
  });

  it('pushes once for a request that is cancelled and resent', async () => {
    const { id } = await sendRequest();
    await server.jobsDone();
    await stranger.delete(`/friends/requests/${id}`);
    await sendRequest();
    expect(await listPushTitles()).toEqual(['Cor wants to be your friend']);
  });

  it("lists an acceptance, which opens the friend's profile", async () => {
    await befriend(recipient, stranger);
    expect(await listInbox(recipient)).toMatchObject([
      { kind: 'friendAccepted', url: `/person/${stranger.id}` },
    ]);
  });
});

describe('likes by four friends', () => {
  beforeEach(async () => {
    for (const name of ['Cor', 'Dirk', 'Eva']) {
      const liker = await api.signUp(name);
      await addFriendSilently(liker);
      await likeSighting(liker);
      await server.jobsDone();
    }
    await likeSighting(friend);
  });

  it('form one entry with the latest three people', async () => {
    expect(await listInbox(recipient)).toMatchObject([
      {
        kind: 'like',
        actorCount: 4,
        actors: [{ displayName: 'Anna' }, { displayName: 'Eva' }, { displayName: 'Dirk' }],
      },
    ]);
  });

  it('count as one unread entry', async () => {
    expect(await countUnread()).toBe(1);
  });

  it('push once', async () => {
    expect(await listPushTitles()).toEqual(['Cor likes your Grey Heron']);
  });

  it('exclude a like that is withdrawn', async () => {
    await friend.delete(`/sightings/${sighting.id}/like`);
    expect(await listInbox(recipient)).toMatchObject([{ actorCount: 3 }]);
  });

  it('do not push again when one is withdrawn and repeated later', async () => {
    clock.advance(2 * HOUR_MS);
    await friend.delete(`/sightings/${sighting.id}/like`);
    await likeSighting(friend);
    expect(await listPushTitles()).toHaveLength(1);
  });
});

describe('comments', () => {
  it('pushes the text, with a link to the comments', async () => {
    await addComment('<b>Wow</b> {{name}}');
    expect(await listPushes(server, recipient)).toMatchObject([
      { body: '<b>Wow</b> {{name}}', data: { url: `/sighting/${sighting.id}?show=comments` } },
    ]);
  });

  it('returns exactly the fields of the contract', async () => {
    await addComment();
    expect(inboxEntrySchema.strict().safeParse((await listInbox(recipient))[0]).error).toBeUndefined();
  });

  it('lists but does not push when notifyFriends is false', async () => {
    await recipient.patch('/me', { notifyFriends: false });
    await addComment();
    expect(await listPushTitles()).toEqual([]);
    expect(await listInbox(recipient)).toHaveLength(1);
  });

  it("ignores the owner's own reactions", async () => {
    await recipient.post(`/sightings/${sighting.id}/comments`, { text: 'Still there' });
    expect(await listInbox(recipient)).toEqual([]);
  });
});

it.each<[string, () => Promise<unknown>]>([
  ['unfriending', () => recipient.delete(`/friends/${friend.id}`)],
  ['blocking', () => recipient.put(`/blocks/${friend.id}`)],
  ['being blocked', () => friend.put(`/blocks/${recipient.id}`)],
  [
    'making the sighting private',
    () => recipient.patch(`/sightings/${sighting.id}`, { visibility: 'private' }),
  ],
  ['deleting the sighting', () => recipient.delete(`/sightings/${sighting.id}`)],
  [
    'staff hide the friend',
    () => database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${friend.id}`),
  ],
])('removes like and comment entries immediately after %s', async (_description, applyChange) => {
  await likeSighting(friend);
  await addComment();
  await server.jobsDone();
  expect(await countUnread()).toBe(2);
  await applyChange();
  expect([await listInbox(recipient), await listDueEntries(recipient), await countUnread()]).toEqual([
    [],
    [],
    0,
  ]);
});

describe('cups', () => {
  let cupId: string;
  beforeEach(async () => {
    cupId = await createCup(friend, { name: 'Big Day', inviteeIds: [recipient.id] });
  });

  it('lists an invitation, which opens the cup', async () => {
    expect(await listInbox(recipient)).toMatchObject([
      { kind: 'cupInvite', cupName: 'Big Day', url: `/cups/${cupId}` },
    ]);
  });

  it('removes an invitation that is declined', async () => {
    await recipient.post(`/cups/${cupId}/leave`);
    expect(await listInbox(recipient)).toEqual([]);
  });

  it('pushes the result once, even if the event is repeated', async () => {
    await recipient.post(`/cups/${cupId}/join`);
    const emitResult = () =>
      database.transaction((tx) =>
        app.get(Events).emit(tx, 'activity', { kind: 'cupFinished', cupId, recipientIds: [recipient.id] }),
      );
    await emitResult();
    await emitResult();
    expect(await listPushTitles()).toContain('Big Day has finished');
    expect(await listPushTitles()).toHaveLength(2);
  });
});

describe('reading', () => {
  let entry: InboxEntry;
  beforeEach(async () => {
    await addComment();
    entry = inboxEntrySchema.parse((await listInbox(recipient))[0]);
  });

  it('leaves entries after `until` unread', async () => {
    clock.advance(1000);
    await addComment();
    await recipient.post('/notifications/read', { until: entry.createdAt });
    expect(await listInbox(recipient)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('marks one entry as read', async () => {
    await recipient.post(`/notifications/${entry.id}/read`);
    expect(await countUnread()).toBe(0);
  });

  it("responds 404 for another user's entry", async () => {
    expect(await friend.refusal('POST', `/notifications/${entry.id}/read`)).toMatchObject({ status: 404 });
  });

  it('responds 400 for an invalid `until`', async () => {
    expect(await recipient.refusal('POST', '/notifications/read', { until: 'today' })).toMatchObject({
      status: 400,
    });
  });

  it('pages without gaps or repeats while new entries arrive', async () => {
    clock.advance(1000);
    for (let index = 0; index < PAGE_SIZE; index++) await addComment(`Comment ${index}`);
    const firstPage = await recipient.get<Page<InboxEntry>>('/notifications');
    await addComment('Late comment');
    const secondPage = await recipient.get(`/notifications?cursor=${firstPage.nextCursor ?? ''}`);
    expect(secondPage).toMatchObject({ items: [{ id: entry.id }], nextCursor: null });
  });

  it('deletes entries after 90 days', async () => {
    clock.advance(91 * DAY_MS);
    await jobs.perform('expire-notifications');
    expect(await listInbox(recipient)).toEqual([]);
  });
});

it('calls an actor without a display name "Someone" in a push', async () => {
  const unnamedUser = await api.signIn('unnamed@kievit.example');
  await unnamedUser.post('/friends/requests', { userId: recipient.id });
  expect((await listPushes(server, recipient))[0]?.title).toMatch(/^Someone /);
});
