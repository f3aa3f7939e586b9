import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Page, type Person } from '@kievit/domain';
import type { FriendRequest, RequestDirection, SentFriendRequest } from '@kievit/domain/people';
import { beforeEach, describe, expect, it } from 'vitest';
import { Events, type Activity } from '../src/core/events.ts';
import { sql } from '../src/database/database.ts';
import { befriend, startTestServer, type Account } from './support/index.ts';

const { api, app, clock, database } = await startTestServer();

let anna: Account;
let bas: Account;
let activities: Activity[] = [];
app.get(Events).on('activity', (_tx, activity) => Promise.resolve(activities.push(activity)));

beforeEach(async () => {
  [anna, bas] = await Promise.all([api.signUp('Anna'), api.signUp('Bas')]);
  activities = [];
});

const sendRequest = (requester: Account, addressee: Account) =>
  requester.post<SentFriendRequest>('/friends/requests', { userId: addressee.id });

const trySendRequest = (requester: Account, userId: string) =>
  requester.refusal('POST', '/friends/requests', { userId });

async function listFriendIds(account: Account): Promise<string[]> {
  return (await account.get<Page<Person>>('/friends')).items.map(({ id }) => id);
}

async function listRequests(account: Account, direction: RequestDirection): Promise<FriendRequest[]> {
  return (await account.get<Page<FriendRequest>>(`/friends/requests?direction=${direction}`)).items;
}

describe('sending', () => {
  it('lists the request as incoming for the addressee', async () => {
    const { id } = await sendRequest(anna, bas);
    expect(await listRequests(bas, 'incoming')).toMatchObject([
      { id, person: { id: anna.id, relationship: { status: 'incoming', requestId: id } } },
    ]);
    expect(await bas.get('/friends/counts')).toEqual({ friends: 0, incoming: 1, outgoing: 0 });
  });

  it('lists the request as outgoing for the requester', async () => {
    const { id } = await sendRequest(anna, bas);
    expect(await listRequests(anna, 'outgoing')).toMatchObject([{ id, person: { id: bas.id } }]);
    expect(await anna.get('/friends/counts')).toEqual({ friends: 0, incoming: 0, outgoing: 1 });
  });

  it('creates one request and one event for concurrent duplicates', async () => {
    const [first, second] = await Promise.all([sendRequest(anna, bas), sendRequest(anna, bas)]);
    expect(second).toEqual(first);
    expect(activities).toEqual([
      { kind: 'friendRequest', actorId: anna.id, friendshipId: first.id, recipientIds: [bas.id] },
    ]);
  });

  it('creates a friendship when both users send concurrently', async () => {
    const others = await Promise.all(Array.from({ length: 8 }, () => api.signUp()));
    await Promise.all(others.flatMap((other) => [sendRequest(anna, other), sendRequest(other, anna)]));
    expect(await anna.get('/friends/counts')).toEqual({ friends: 8, incoming: 0, outgoing: 0 });
  });

  it("returns 400 for the caller's own id", async () => {
    expect(await trySendRequest(anna, anna.id)).toMatchObject({ status: 400, code: 'own_account' });
  });

  it('returns 404 for an unknown userId', async () => {
    expect(await trySendRequest(anna, randomUUID())).toMatchObject({ status: 404 });
  });

  it('returns 409 for a friend', async () => {
    await befriend(anna, bas);
    expect(await trySendRequest(bas, anna.id)).toMatchObject({ status: 409, code: 'already_friends' });
  });

  it('pages incoming requests without gaps or duplicates', async () => {
    const requesters = await Promise.all(Array.from({ length: 33 }, () => api.signUp()));
    const requests = await Promise.all(requesters.map((requester) => sendRequest(requester, anna)));
    const firstPage = await anna.get<Page<FriendRequest>>('/friends/requests');
    const secondPage = await anna.get<Page<FriendRequest>>(
      `/friends/requests?cursor=${firstPage.nextCursor ?? ''}`,
    );
    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(requests.map(({ id }) => id).sort());
  });
});

describe('a pending request', () => {
  let requestId: string;
  let requestPath: string;
  beforeEach(async () => {
    requestId = (await sendRequest(anna, bas)).id;
    requestPath = `/friends/requests/${requestId}`;
    activities = [];
  });

  it('makes both users friends when accepted', async () => {
    await bas.post(`${requestPath}/accept`);
    expect([await listFriendIds(anna), await listFriendIds(bas)]).toEqual([[bas.id], [anna.id]]);
  });

  it('emits one event when accepted twice', async () => {
    await Promise.all([bas.post(`${requestPath}/accept`), bas.post(`${requestPath}/accept`)]);
    expect(activities).toEqual([
      { kind: 'friendAccepted', actorId: bas.id, friendshipId: requestId, recipientIds: [anna.id] },
    ]);
  });

  it('leaves both lists when declined', async () => {
    await bas.post(`${requestPath}/decline`);
    expect([await listRequests(anna, 'outgoing'), await listRequests(bas, 'incoming')]).toEqual([[], []]);
  });

  it('cannot be accepted after it is cancelled', async () => {
    await anna.delete(requestPath);
    expect(await bas.refusal('POST', `${requestPath}/accept`)).toMatchObject({ status: 404 });
  });

  it.each(['accept', 'decline'])('returns 404 when the requester calls %s', async (action) => {
    expect(await anna.refusal('POST', `${requestPath}/${action}`)).toMatchObject({ status: 404 });
  });

  it.each([
    ['POST', '/accept'],
    ['POST', '/decline'],
    ['DELETE', ''],
  ] as const)('returns 404 to a third user for %s :id%s', async (method, suffix) => {
    const cas = await api.signUp('Cas');
    expect(await cas.refusal(method, requestPath + suffix)).toMatchObject({ status: 404 });
  });

  it('is neither listed nor acceptable once staff hide the requester', async () => {
    await database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${anna.id}`);
    expect(await listRequests(bas, 'incoming')).toEqual([]);
    expect(await bas.refusal('POST', `${requestPath}/accept`)).toMatchObject({ status: 404 });
  });
});

describe('the cooldown after a decline', () => {
  const COOLDOWN_ERROR = { status: 409, code: 'request_cooldown' };
  let requestPath: string;
  beforeEach(async () => {
    requestPath = `/friends/requests/${(await sendRequest(anna, bas)).id}`;
    await bas.post(`${requestPath}/decline`);
  });

  it('applies one minute before 30 days have passed', async () => {
    clock.advance(30 * DAY_MS - MINUTE_MS);
    expect(await trySendRequest(anna, bas.id)).toMatchObject(COOLDOWN_ERROR);
  });

  it('ends after 30 days', async () => {
    clock.advance(30 * DAY_MS);
    expect(await sendRequest(anna, bas)).toMatchObject({ status: 'pending' });
  });

  it('is not extended by a repeated decline', async () => {
    clock.advance(29 * DAY_MS);
    await bas.post(`${requestPath}/decline`);
    clock.advance(DAY_MS);
    expect(await sendRequest(anna, bas)).toMatchObject({ status: 'pending' });
  });

  it('survives cancelling the declined request', async () => {
    expect(await anna.refusal('DELETE', requestPath)).toMatchObject({ status: 409, code: 'request_closed' });
    expect(await trySendRequest(anna, bas.id)).toMatchObject(COOLDOWN_ERROR);
  });

  it('survives an unfriend call', async () => {
    await anna.delete(`/friends/${bas.id}`);
    expect(await trySendRequest(anna, bas.id)).toMatchObject(COOLDOWN_ERROR);
  });

  it('survives blocking and unblocking', async () => {
    await anna.put(`/blocks/${bas.id}`);
    await anna.delete(`/blocks/${bas.id}`);
    expect(await trySendRequest(anna, bas.id)).toMatchObject(COOLDOWN_ERROR);
  });

  it('survives a cancelled request in the other direction', async () => {
    await bas.delete(`/friends/requests/${(await sendRequest(bas, anna)).id}`);
    expect(await trySendRequest(anna, bas.id)).toMatchObject(COOLDOWN_ERROR);
  });

  it('does not apply to the user who declined', async () => {
    await sendRequest(bas, anna);
    expect(await sendRequest(anna, bas)).toMatchObject({ status: 'accepted' });
  });

  it('ends once the two users have been friends', async () => {
    await befriend(bas, anna);
    await anna.delete(`/friends/${bas.id}`);
    expect(await sendRequest(anna, bas)).toMatchObject({ status: 'pending' });
  });
});
