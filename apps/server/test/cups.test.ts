import { randomUUID } from 'node:crypto';
import type { Page } from '@kievit/domain';
import { cupSchema, MAX_INVITEE_COUNT, type CupSummary } from '@kievit/domain/cups';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildNewCup, createCup, getCup, getRelativeDate } from '../../../test/support/cups.ts';
import { CupEntity } from '../src/cups/cup.entity.ts';
import { sql } from '../src/database/database.ts';
import { PAGE_SIZE } from '../src/http/paging.ts';
import { befriend, startTestServer, type Account } from './support/index.ts';
import { listInbox } from './support/notifications.ts';

const { api, database, jobsDone } = await startTestServer();

let anna: Account, bas: Account, carla: Account;
beforeEach(async () => {
  [anna, bas, carla] = await Promise.all([api.signUp('Anna'), api.signUp('Bas'), api.signUp('Carla')]);
});

const listCups = async (viewer: Account) => (await viewer.get<Page<CupSummary>>('/cups')).items;
const listInvitations = async (invitee: Account) =>
  (await listInbox(invitee)).filter(({ kind }) => kind === 'cupInvite');

describe('creating a cup', () => {
  it('joins the organiser and invites the others', async () => {
    const cupId = await createCup(anna, { invitees: [bas] });
    expect(cupSchema.parse(await getCup(anna, cupId))).toMatchObject({
      ownerId: anna.id,
      status: 'active',
      leaderboard: [{ userId: anna.id, score: 0, rank: 1 }],
      invitees: [{ displayName: 'Bas' }],
    });
  });

  it('creates one cup and one invitation for concurrent requests with the same id', async () => {
    await befriend(anna, bas);
    const newCup = buildNewCup({ id: randomUUID(), inviteeIds: [bas.id] });
    await Promise.all([anna.post('/cups', newCup), anna.post('/cups', newCup)]);
    expect(await listCups(anna)).toHaveLength(1);
    expect(await listInvitations(bas)).toHaveLength(1);
  });

  it("rejects the id of another user's cup", async () => {
    const id = await createCup(anna);
    expect(await bas.refusal('POST', '/cups', buildNewCup({ id }))).toMatchObject({
      status: 409,
      code: 'id_taken',
    });
  });

  it('rejects a repeated id with different fields', async () => {
    const id = await createCup(anna);
    expect(await anna.refusal('POST', '/cups', buildNewCup({ id, type: 'rarest' }))).toMatchObject({
      code: 'id_taken',
    });
  });

  it('ignores the organiser and duplicates in inviteeIds', async () => {
    const cupId = await createCup(anna, { invitees: [bas], inviteeIds: [anna.id, bas.id, bas.id] });
    expect(await getCup(anna, cupId)).toMatchObject({ memberStatus: 'joined', invitees: [{ id: bas.id }] });
  });

  it.each([
    ['a name of 2 characters', { name: ' ab ' }],
    ['a name of 41 characters', { name: 'a'.repeat(41) }],
    ['a name with a line break', { name: 'Big\nDay' }],
    ['an unknown type', { type: 'loudest' }],
    ['a date that does not exist', { endDate: '2090-02-30' }],
    ['a year out of range', { startDate: '0000-01-01' }],
    ['an endDate before the startDate', { startDate: getRelativeDate(5) }],
    ['an endDate in the past', { endDate: getRelativeDate(-1) }],
    ['an invitee who is not a friend', { inviteeIds: [randomUUID()] }],
  ])('rejects %s and stores nothing', async (_description, fields) => {
    expect(await anna.refusal('POST', '/cups', { ...buildNewCup(), ...fields })).toMatchObject({
      status: 400,
    });
    expect(await listCups(anna)).toEqual([]);
  });
});

describe('invitations', () => {
  it('lets the organiser invite a friend later', async () => {
    const cupId = await createCup(anna);
    await befriend(anna, bas);
    await anna.post(`/cups/${cupId}/invitations`, { inviteeIds: [bas.id] });
    expect(await listCups(bas)).toMatchObject([{ id: cupId, memberStatus: 'invited', ownResult: null }]);
  });

  it('keeps a member joined who is invited again', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await anna.post(`/cups/${cupId}/invitations`, { inviteeIds: [bas.id] });
    expect(await getCup(bas, cupId)).toMatchObject({ memberStatus: 'joined' });
  });

  it('accepts a repeated join', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await bas.post(`/cups/${cupId}/join`);
    expect(await getCup(bas, cupId)).toMatchObject({ memberCount: 2 });
  });

  it('rejects a join after a decline', async () => {
    const cupId = await createCup(anna, { invitees: [bas] });
    await bas.post(`/cups/${cupId}/leave`);
    expect(await bas.refusal('POST', `/cups/${cupId}/join`)).toMatchObject({ status: 404 });
  });

  it('shows one inbox entry for an invitation that follows a decline', async () => {
    const cupId = await createCup(anna, { invitees: [bas] });
    await bas.post(`/cups/${cupId}/leave`);
    await anna.post(`/cups/${cupId}/invitations`, { inviteeIds: [bas.id] });
    expect(await listInvitations(bas)).toHaveLength(1);
  });

  it('omits the invitation of a blocked organiser from the list', async () => {
    await createCup(anna, { invitees: [bas] });
    await bas.put(`/blocks/${anna.id}`);
    expect(await listCups(bas)).toEqual([]);
  });

  it('accepts 200 members and rejects the next', async () => {
    const friends = await database.rows<{ id: string }>(sql`
      WITH friend AS (
        INSERT INTO app_user (email) SELECT gen_random_uuid() FROM generate_series(1, ${MAX_INVITEE_COUNT}) RETURNING id)
      INSERT INTO friendship (requester_id, addressee_id, status, updated_at)
      SELECT ${anna.id}, id, 'accepted', now() FROM friend RETURNING addressee_id AS id`);
    const cupId = await createCup(anna, { inviteeIds: friends.map(({ id }) => id) });
    await befriend(anna, bas);
    const response = await anna.refusal('POST', `/cups/${cupId}/invitations`, { inviteeIds: [bas.id] });
    expect(response).toMatchObject({ status: 409, code: 'cup_full' });
  });
});

describe('access', () => {
  it.each([
    ['GET', ''],
    ['GET', '/missing-species'],
    ['GET', '/members/:userId'],
    ['POST', '/join'],
    ['POST', '/leave'],
  ] as const)('returns 404 to an uninvited friend for %s /cups/:id%s', async (method, suffix) => {
    const cupId = await createCup(anna);
    await befriend(anna, bas);
    const path = `/cups/${cupId}${suffix.replace(':userId', anna.id)}`;
    expect(await bas.refusal(method, path)).toMatchObject({ status: 404 });
  });

  it.each([
    ['PATCH', '', { name: 'New name' }],
    ['DELETE', '', undefined],
    ['POST', '/invitations', { inviteeIds: [randomUUID()] }],
  ] as const)(
    'returns 404 to a member who is not the organiser for %s /cups/:id%s',
    async (method, suffix, body) => {
      const cupId = await createCup(anna, { members: [bas] });
      expect(await bas.refusal(method, `/cups/${cupId}${suffix}`, body)).toMatchObject({ status: 404 });
    },
  );

  it('returns 404 to a member who has left', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await bas.post(`/cups/${cupId}/leave`);
    expect(await bas.refusal('GET', `/cups/${cupId}`)).toMatchObject({ status: 404 });
  });
});

describe('the organiser', () => {
  it('renames the cup', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await anna.patch(`/cups/${cupId}`, { name: 'New name' });
    expect(await getCup(bas, cupId)).toMatchObject({ name: 'New name' });
  });

  it('deletes the cup for all members', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await bas.log();
    await anna.delete(`/cups/${cupId}`);
    expect(await listCups(bas)).toEqual([]);
  });

  it('transfers ownership to the earliest joined member by leaving', async () => {
    const cupId = await createCup(anna, { members: [carla, bas] });
    await anna.post(`/cups/${cupId}/leave`);
    expect(await getCup(bas, cupId)).toMatchObject({ ownerId: carla.id, memberCount: 2 });
  });

  it('transfers ownership by deleting the account', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await anna.log();
    await anna.delete('/me');
    await jobsDone();
    expect(await getCup(bas, cupId)).toMatchObject({
      ownerId: bas.id,
      leaderboard: [{ userId: bas.id, rank: 1 }],
    });
  });

  it('transfers ownership when the next organiser is deleted concurrently', async () => {
    const cupId = await createCup(anna, { members: [bas, carla] });
    await Promise.all([anna.delete('/me'), bas.delete('/me')]);
    expect(await getCup(carla, cupId)).toMatchObject({ ownerId: carla.id });
  });

  it('is replaced by the first invitee to join after leaving as the only member', async () => {
    const cupId = await createCup(anna, { invitees: [bas, carla] });
    await anna.post(`/cups/${cupId}/leave`);
    await carla.post(`/cups/${cupId}/join`);
    await bas.post(`/cups/${cupId}/join`);
    expect(await getCup(bas, cupId)).toMatchObject({ ownerId: carla.id });
  });

  it('deletes a cup without other members or invitees by leaving', async () => {
    const cupId = await createCup(anna);
    await anna.post(`/cups/${cupId}/leave`);
    expect(await database.manager.existsBy(CupEntity, { id: cupId })).toBe(false);
  });
});

it('paginates the list by endDate, latest first', async () => {
  const expectedIds = [];
  for (let dayOffset = PAGE_SIZE + 2; dayOffset > 0; dayOffset--) {
    expectedIds.push(await createCup(anna, { endDate: getRelativeDate(dayOffset) }));
  }
  const firstPage = await anna.get<Page<CupSummary>>('/cups');
  const secondPage = await anna.get<Page<CupSummary>>(`/cups?cursor=${firstPage.nextCursor ?? ''}`);
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
});
