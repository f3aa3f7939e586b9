/** The cup's period is in the past, so it has also ended by the database clock, which console sessions use. */
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCup, getBreakdown, getCup, getOwnScore } from '../../../test/support/cups.ts';
import { importRows } from '../../../test/support/imports.ts';
import { Events } from '../src/core/events.ts';
import { sql } from '../src/database/database.ts';
import { BIRD, startTestServer, type Account } from './support/index.ts';
import { listInbox } from './support/notifications.ts';

const { api, app, clock, database, jobs, jobsDone, startAnother } = await startTestServer();

// The last day has 25 hours, because daylight saving time ends on it.
const PERIOD = { startDate: '2025-10-25', endDate: '2025-10-26' };
const OBSERVED_AT = '2025-10-25T12:00:00+02:00';
const LAST_MINUTE = '2025-10-26T23:59:00+01:00';
const ENDS_AT = '2025-10-27T00:00:00+01:00';
const FINAL_SCORE = 3 + 4;

let anna: Account, bas: Account, invitee: Account;
let cupId: string, sightingId: string, importId: string;

async function importSighting(speciesId: string): Promise<string> {
  return (await importRows(anna, [{ speciesId, observedAt: OBSERVED_AT, visibility: 'friends' }])).id;
}

const setRarity = (rarity: number) =>
  database.rows(sql`UPDATE species SET rarity = ${rarity} WHERE id = ${BIRD.rarity3}`);

const listResultEntries = async (account: Account) =>
  (await listInbox(account)).filter(({ kind }) => kind === 'cupFinished');

beforeEach(async () => {
  clock.set(LAST_MINUTE);
  [anna, bas, invitee] = await Promise.all([api.signUp('Anna'), api.signUp('Bas'), api.signUp()]);
  cupId = await createCup(anna, { type: 'rarest', ...PERIOD, members: [bas], invitees: [invitee] });
  sightingId = (await anna.log({ speciesId: BIRD.rarity3, observedAt: OBSERVED_AT })).id;
  importId = await importSighting(BIRD.rarity4);
});
afterEach(() => setRarity(3));

it.each([
  ['upcoming', '2025-10-24T23:59:00+02:00'],
  ['active', '2025-10-25T00:00:00+02:00'],
  ['active', LAST_MINUTE],
  ['finished', ENDS_AT],
])('has status %s at %s', async (status, now) => {
  clock.set(now);
  expect(await getCup(anna, cupId)).toMatchObject({ status });
});

it('includes a write that started before the end and commits after the first read began', async () => {
  const { pendingCup } = await database.transaction(async (tx) => {
    await app.get(Events).emit(tx, 'sightingsChanging', { userId: anna.id });
    await tx.rows(sql`DELETE FROM sighting WHERE id = ${sightingId}`);
    clock.set(ENDS_AT);
    const request = getCup(anna, cupId);
    const blockedLocks = sql`SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`;
    await vi.waitUntil(() => tx.row(blockedLocks), { timeout: 30_000 });
    return { pendingCup: request };
  });
  expect(await pendingCup).toMatchObject({ status: 'finished', ownResult: { score: 4 } });
});

it('deletes a cup that ends with only invitees', async () => {
  await anna.post(`/cups/${cupId}/leave`);
  await bas.post(`/cups/${cupId}/leave`);
  clock.set(ENDS_AT);
  expect(await invitee.refusal('GET', `/cups/${cupId}`)).toMatchObject({ status: 404 });
});

it('deletes a finished cup with the account of its last member', async () => {
  clock.set(ENDS_AT);
  await jobs.perform('finish-cups');
  await anna.delete('/me');
  await bas.delete('/me');
  expect(await invitee.refusal('GET', `/cups/${cupId}`)).toMatchObject({ status: 404 });
});

describe('after the end, before any read or job', () => {
  beforeEach(() => clock.set(ENDS_AT));

  it.each<[string, () => Promise<unknown>]>([
    ['a backdated sighting', () => anna.log({ observedAt: OBSERVED_AT })],
    ['a change of species', () => anna.patch(`/sightings/${sightingId}`, { speciesId: BIRD.rarity5 })],
    [
      'a change of date',
      () => anna.patch(`/sightings/${sightingId}`, { observedAt: '2020-01-01T12:00:00Z' }),
    ],
    ['a delete', () => anna.delete(`/sightings/${sightingId}`)],
    ['an import', () => importSighting(BIRD.rarity5)],
    ['an undone import', () => anna.delete(`/imports/${importId}`)],
    ['a change of rarity in the console', () => setRarity(5)],
    ['a delete in the console', () => database.rows(sql`DELETE FROM sighting WHERE id = ${sightingId}`)],
  ])('keeps the score and the sum of the breakdown after %s', async (_description, applyChange) => {
    await applyChange();
    const { species, hiddenPoints } = await getBreakdown(bas, cupId, anna);
    expect(species.reduce((sum, { points }) => sum + points, hiddenPoints)).toBe(FINAL_SCORE);
    expect(await getOwnScore(anna, cupId)).toBe(FINAL_SCORE);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['deleted', () => anna.delete(`/sightings/${sightingId}`)],
    ['made private', () => anna.patch(`/sightings/${sightingId}`, { visibility: 'private' })],
    [
      'hidden by staff',
      () => database.rows(sql`UPDATE sighting SET hidden_at = now() WHERE id = ${sightingId}`),
    ],
  ])('reports a sighting that is %s only as a number', async (_description, applyChange) => {
    await applyChange();
    expect(await getBreakdown(bas, cupId, anna)).toMatchObject({
      species: [{ speciesId: BIRD.rarity4 }],
      hiddenPoints: 3,
    });
  });

  it('does not reveal a private species through a later, backdated public sighting', async () => {
    await anna.patch(`/sightings/${sightingId}`, { visibility: 'private' });
    await anna.log({ speciesId: BIRD.rarity3, observedAt: OBSERVED_AT });
    expect(await getBreakdown(bas, cupId, anna)).toMatchObject({ hiddenPoints: 3 });
  });

  it.each([
    ['a join', () => invitee.refusal('POST', `/cups/${cupId}/join`)],
    ['a leave', () => bas.refusal('POST', `/cups/${cupId}/leave`)],
    ['a rename', () => anna.refusal('PATCH', `/cups/${cupId}`, { name: 'New name' })],
    ['an invitation', () => anna.refusal('POST', `/cups/${cupId}/invitations`, { inviteeIds: [bas.id] })],
    ['a deletion', () => anna.refusal('DELETE', `/cups/${cupId}`)],
  ])('rejects %s', async (_description, sendRequest) => {
    expect(await sendRequest()).toMatchObject({ status: 409, code: 'cup_finished' });
  });

  it("keeps the other scores when a member's account is deleted", async () => {
    await bas.delete('/me');
    await jobsDone();
    expect((await getCup(anna, cupId)).leaderboard).toMatchObject([{ userId: anna.id, score: FINAL_SCORE }]);
  });

  it('omits the expired invitation from the list', async () => {
    expect(await invitee.get('/cups')).toMatchObject({ items: [] });
  });

  it('notifies the members, and not the invitees, from the job', async () => {
    await jobs.perform('finish-cups');
    expect(await listResultEntries(bas)).toMatchObject([{ cupId }]);
    expect(await listResultEntries(invitee)).toEqual([]);
  });

  it('notifies the members when a server starts', async () => {
    const restartedServer = await startAnother();
    await jobsDone();
    await restartedServer.stop();
    expect(await listResultEntries(bas)).toHaveLength(1);
  });

  it('emits one event for concurrent reads and jobs', async () => {
    let eventCount = 0;
    app.get(Events).on('activity', (_tx, activity) => {
      if (activity.kind === 'cupFinished' && activity.cupId === cupId) eventCount++;
      return Promise.resolve();
    });
    await Promise.all([
      getCup(anna, cupId),
      getCup(bas, cupId),
      bas.get('/cups'),
      jobs.perform('finish-cups'),
    ]);
    expect(eventCount).toBe(1);
  });
});
