/** Reads the tables from the PostgreSQL catalogue, so that tables added later are covered too. */
import { randomUUID } from 'node:crypto';
import { amsterdamClock, HOUR_MS } from '@kievit/domain';
import { expect, it } from 'vitest';
import { createCup } from '../../../test/support/cups.ts';
import { hashToken } from '../src/auth/sessions.service.ts';
import { SignInCodeEntity } from '../src/auth/sign-in-code.entity.ts';
import { raw, sql } from '../src/database/database.ts';
import { FakeAuthenticator } from './support/fake-authenticator.ts';
import { befriend, BIRD, jpeg, startTestServer, type Account } from './support/index.ts';

const { api, clock, database, jobsDone } = await startTestServer();

/** The value of every text field that the deleted user fills in. */
const MARKER_TEXT = 'Zwaluwstaart';
const MARKER_POSITION = { lat: 52.3456789, lng: 5.4567891 };

/** Searches every column of every table, in all schemas, by casting whole rows to text. */
async function findTablesContaining(markers: string[]): Promise<string[]> {
  const tables = await database.rows<{ name: string }>(sql`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relkind IN ('r', 'm') AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')`);
  const patterns = markers.map((marker) => `%${marker}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const match = await database.row(
      sql`SELECT FROM ${raw(name)} table_row WHERE table_row::text ILIKE ANY (${patterns}::text[]) LIMIT 1`,
    );
    if (match) tableNames.push(name);
  }
  return tableNames;
}

/** Quiet hours that include the current time, so that pushes stay queued. */
const getActiveQuietHours = () => ({
  quietStart: amsterdamClock(clock.ago(2 * HOUR_MS)),
  quietEnd: amsterdamClock(clock.ago(-2 * HOUR_MS)),
});

// Each of the following functions returns the identifiers that it created for `user`.

async function createAccountData(user: Account): Promise<string[]> {
  const avatar = await user.upload(await jpeg());
  await user.patch('/me', {
    avatarId: avatar.id,
    homeLat: MARKER_POSITION.lat,
    homeLng: MARKER_POSITION.lng,
    notifyRareNearby: true,
    pushToken: MARKER_TEXT,
    ...getActiveQuietHours(),
  });
  await user.put(`/me/wishes/${BIRD.bluethroat}`);
  const passkey = await new FakeAuthenticator().registerPasskey(user);
  await user.post('/me/passkeys/options');
  await api.post('/auth/code/request', { email: user.email });
  const unusedCodes = await database.manager.find(SignInCodeEntity);
  const hashes = [hashToken(user.token ?? ''), ...unusedCodes.map(({ emailHash }) => emailHash)];
  return [user.id, user.email, avatar.id, passkey.id, ...hashes.map((hash) => hash.toString('hex'))];
}

async function createLogbookData(user: Account): Promise<string[]> {
  const unusedPhoto = await user.upload(await jpeg());
  const privateSighting = await user.log({ ...MARKER_POSITION, visibility: 'private' });
  const deletedSighting = await user.log(MARKER_POSITION);
  await user.delete(`/sightings/${deletedSighting.id}`);

  const batchId = randomUUID();
  const row = {
    ...MARKER_POSITION,
    sourceName: MARKER_TEXT,
    note: MARKER_TEXT,
    observedAt: '2020-05-01T08:00:00Z',
    count: 1,
  };
  await user.post('/imports', {
    id: batchId,
    sourceKind: 'recordingSiteA',
    fileName: MARKER_TEXT,
    rows: [
      { ...row, speciesId: BIRD.lapwing },
      { ...row, speciesId: null },
    ],
  });
  return [unusedPhoto.id, privateSighting.id, deletedSighting.id, batchId];
}

async function reactToSighting(actor: Account, sightingId: string): Promise<string[]> {
  await actor.put(`/sightings/${sightingId}/like`);
  const comment = await actor.post<{ id: string }>(`/sightings/${sightingId}/comments`, {
    text: MARKER_TEXT,
  });
  const report = await actor.post<{ id: string }>('/reports', {
    targetKind: 'sighting',
    targetId: sightingId,
    reason: 'other',
    details: MARKER_TEXT,
  });
  return [comment.id, report.id];
}

async function createSocialData(user: Account): Promise<string[]> {
  const friend = await api.signUp();
  await befriend(user, friend);
  await friend.patch('/me', { pushToken: 'friend-token', ...getActiveQuietHours() });
  await friend.put(`/me/wishes/${BIRD.rarity4}`);
  await friend.patch(`/friends/${user.id}/preferences`, { highlights: true });
  await user.patch(`/friends/${friend.id}/preferences`, { highlights: true });

  const photo = await user.upload(await jpeg());
  const sighting = await user.log({
    ...MARKER_POSITION,
    speciesId: BIRD.rarity4,
    placeName: MARKER_TEXT,
    note: MARKER_TEXT,
    photoId: photo.id,
  });
  const friendSighting = await friend.log({ speciesId: BIRD.bluethroat });
  const reactionIds = [
    ...(await reactToSighting(friend, sighting.id)),
    ...(await reactToSighting(user, friendSighting.id)),
  ];

  const request = await user.post<{ id: string }>('/friends/requests', { userId: (await api.signUp()).id });
  await user.put(`/blocks/${(await api.signUp()).id}`);
  await (await api.signUp()).put(`/blocks/${user.id}`);
  return [photo.id, sighting.id, request.id, ...reactionIds];
}

async function createCupData(user: Account): Promise<string[]> {
  await createCup(user, { members: [await api.signUp()], invitees: [await api.signUp()] });
  await createCup(await api.signUp(), { invitees: [user] });
  const finishedCupId = await createCup(await api.signUp(), { members: [user] });
  await database.rows(sql`UPDATE cup SET finished_at = now() WHERE id = ${finishedCupId}`);
  // Only a cup without other members or invitees is deleted with its organiser.
  return [await createCup(user, { name: MARKER_TEXT })];
}

/** Uses every feature that stores data. Returns the user and the values by which that data can be found. */
async function createUserWithAllData() {
  const user = await api.signUp(MARKER_TEXT);
  const markers = [
    MARKER_TEXT,
    String(MARKER_POSITION.lat),
    ...(await createAccountData(user)),
    ...(await createLogbookData(user)),
    ...(await createSocialData(user)),
    ...(await createCupData(user)),
  ];
  await jobsDone();
  return { user, markers };
}

it('leaves no value of a deleted user in any table', async () => {
  const { user, markers } = await createUserWithAllData();
  // Proves that the search finds this data while it exists.
  expect(await findTablesContaining(markers)).toEqual(
    expect.arrayContaining([
      'app_user',
      'block',
      'comment',
      'cup',
      'cup_member',
      'cup_species',
      'deleted_sighting',
      'friend_preference',
      'friendship',
      'import_batch',
      'import_row',
      'notification',
      'passkey',
      'passkey_challenge',
      'photo',
      'radar_item',
      'report',
      'session',
      'sighting',
      'sighting_like',
      'sign_in_code',
      'wish_bird',
    ]),
  );

  await user.delete('/me');
  await jobsDone();
  expect(await findTablesContaining(markers)).toEqual([]);
});

it('searches the payloads in the job queue', async () => {
  const marker = randomUUID();
  await database.rows(sql`
    SELECT FROM graphile_worker.add_job('example', ${JSON.stringify({ marker })}::json, run_at => now() + interval '1 day')`);
  expect(await findTablesContaining([marker])).toEqual([expect.stringMatching(/^graphile_worker\./)]);
});

it('has no foreign key that can block the deletion of a user', async () => {
  // 'c' is ON DELETE CASCADE and 'n' is ON DELETE SET NULL.
  const blockingKeys = await database.rows(sql`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND confdeltype NOT IN ('c', 'n')
      AND connamespace = 'public'::regnamespace AND confrelid <> 'species'::regclass`);
  expect(blockingKeys).toEqual([]);
});
