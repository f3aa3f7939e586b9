import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Page, Radar, User } from '@kievit/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { AccountPurgeService, PURGE_BATCH_SIZE } from '../src/account/account-purge.service.ts';
import { Events } from '../src/core/events.ts';
import { sql } from '../src/database/database.ts';
import { UserEntity } from '../src/users/user.entity.ts';
import { FakeAuthenticator } from './support/fake-authenticator.ts';
import { befriend, BIRD, jpeg, startTestServer } from './support/index.ts';

const { api, app, database, jobs, jobsDone, settings } = await startTestServer();

const hasUserRow = (id: string) => database.manager.existsBy(UserEntity, { id });
const disablePurge = () => vi.spyOn(app.get(AccountPurgeService), 'enqueuePurge').mockResolvedValue();

afterEach(() => {
  vi.restoreAllMocks();
});

describe('before the purge job has run', () => {
  beforeEach(() => {
    disablePurge();
  });

  it('returns the user with deletionRequestedAt', async () => {
    const account = await api.signUp();
    expect((await account.delete<User>('/me')).deletionRequestedAt).toBeTypeOf('string');
  });

  it('revokes the sessions of all devices', async () => {
    const firstDevice = await api.signUp();
    const secondDevice = await api.signIn(firstDevice.email);
    await firstDevice.delete('/me');
    expect(await firstDevice.refusal('GET', '/me')).toMatchObject({ status: 401 });
    expect(await secondDevice.refusal('GET', '/me')).toMatchObject({ status: 401 });
  });

  it('clears the e-mail address and the push token', async () => {
    const account = await api.signUp();
    await account.patch('/me', { pushToken: 'push-token' });
    await account.delete('/me');
    expect(await database.manager.findOneBy(UserEntity, { id: account.id })).toMatchObject({
      email: null,
      pushToken: null,
    });
  });

  it("rejects the account's passkey", async () => {
    const account = await api.signUp();
    const authenticator = new FakeAuthenticator();
    await authenticator.registerPasskey(account);
    await account.delete('/me');
    await expect(authenticator.startSession(api)).rejects.toThrow('unknown_passkey');
  });

  it('returns 404 to a friend for the profile, sighting and photo', async () => {
    const [account, friend] = [await api.signUp(), await api.signUp()];
    await befriend(account, friend);
    const photo = await account.upload(await jpeg());
    const sighting = await account.log({ photoId: photo.id });
    await account.delete('/me');
    for (const path of [`/users/${account.id}`, `/sightings/${sighting.id}`, `/photos/${photo.id}`]) {
      expect(await friend.refusal('GET', path), path).toMatchObject({ status: 404 });
    }
  });

  it.each(['/feed', '/friends', '/notifications', '/users?q=Hendrika'])(
    'removes the user from %s',
    async (path) => {
      const [account, friend] = [await api.signUp('Hendrika'), await api.signUp()];
      await befriend(friend, account);
      await account.log();
      expect((await friend.get<Page<unknown>>(path)).items).not.toEqual([]);
      await account.delete('/me');
      expect((await friend.get<Page<unknown>>(path)).items).toEqual([]);
    },
  );

  it("removes the user's sightings from the radar", async () => {
    const [account, viewer] = [await api.signUp(), await api.signUp()];
    await account.log({ speciesId: BIRD.rarity4 });
    await account.delete('/me');
    expect((await viewer.get<Radar>('/radar?mode=nationwide')).items).toEqual([]);
  });

  it('gives the same e-mail address a new, empty account', async () => {
    const oldAccount = await api.signUp();
    await oldAccount.log();
    await oldAccount.delete('/me');
    const newAccount = await api.signIn(oldAccount.email);
    expect(newAccount.id).not.toBe(oldAccount.id);
    expect(await newAccount.get('/me/sightings')).toMatchObject({ items: [] });
  });

  it('emits accountClosing once for concurrent requests', async () => {
    const account = await api.signUp();
    const listener = vi.fn(() => Promise.resolve());
    app.get(Events).on('accountClosing', listener);
    await Promise.all([account.refusal('DELETE', '/me'), account.refusal('DELETE', '/me')]);
    expect(listener).toHaveBeenCalledExactlyOnceWith(expect.anything(), { userId: account.id });
  });
});

describe('the purge job', () => {
  it("deletes the user's photo directory", async () => {
    const account = await api.signUp();
    await account.upload(await jpeg());
    const photoDirectory = join(settings.MEDIA_DIR, 'photos', account.id);
    expect(existsSync(photoDirectory)).toBe(true);
    await account.delete('/me');
    await jobsDone();
    expect(existsSync(photoDirectory)).toBe(false);
  });

  it("keeps another user's sighting and photo that the deleted user commented on", async () => {
    const [account, otherAccount] = [await api.signUp(), await api.signUp()];
    await befriend(account, otherAccount);
    const photo = await otherAccount.upload(await jpeg());
    const sighting = await otherAccount.log({ photoId: photo.id });
    await account.post(`/sightings/${sighting.id}/comments`, { text: 'Nice' });
    await account.delete('/me');
    await jobsDone();
    expect(await otherAccount.get(`/sightings/${sighting.id}`)).toEqual(sighting);
    expect(await otherAccount.refusal('GET', `/photos/${photo.id}`)).toEqual({ status: 200 });
  });

  it('finishes an account with more sightings than one batch', async () => {
    const account = await api.signUp();
    await database.rows(sql`
      INSERT INTO sighting (id, user_id, species_id, observed_at, created_at, updated_at, count, visibility, source)
      SELECT gen_random_uuid(), ${account.id}, ${BIRD.lapwing}, now(), now(), now(), 1, 'private', 'import'
      FROM generate_series(1, ${2 * PURGE_BATCH_SIZE + 1})`);
    await account.delete('/me');
    await jobsDone();
    expect(await hasUserRow(account.id)).toBe(false);
  });

  it('is restarted by the nightly job for closed accounts only', async () => {
    const oldAccount = await api.signUp();
    const purgeStub = disablePurge();
    await oldAccount.delete('/me');
    purgeStub.mockRestore();
    const newAccount = await api.signIn(oldAccount.email);

    await jobs.perform('requeue-account-purges');
    await jobsDone();
    expect(await hasUserRow(oldAccount.id)).toBe(false);
    expect(await hasUserRow(newAccount.id)).toBe(true);
  });
});
