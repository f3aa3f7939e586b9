import { DAY_MS, MINUTE_MS, roundToGrid, type Page, type Sighting } from '@kievit/domain';
import { FEED_MAP_LIMIT, feedItemSchema, type FeedMap } from '@kievit/domain/feed';
import type { Pool } from 'pg';
import { DataSource } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sql } from '../src/database/database.ts';
import { getFeed, getFeedIds, getIds } from './support/feed.ts';
import { befriend, BIRD, jpeg, startTestServer, UTRECHT, type Account } from './support/index.ts';

const { api, app, database, clock, jobsDone } = await startTestServer();

let viewer: Account;
let anna: Account;
let bas: Account;
beforeEach(async () => {
  [viewer, anna, bas] = await Promise.all([api.signUp('Vera'), api.signUp('Anna'), api.signUp('Bas')]);
  await befriend(viewer, anna);
  await befriend(bas, viewer);
});

const getTimeAgo = (durationMs: number) => clock.ago(durationMs).toISOString();
const markAsImported = ({ id }: Sighting) =>
  database.rows(sql`UPDATE sighting SET source = 'import' WHERE id = ${id}`);

describe('GET /feed', () => {
  it("lists friends' public and friends-only sightings, newest first", async () => {
    const newer = await anna.log({ visibility: 'friends' });
    const older = await bas.log({ visibility: 'public', observedAt: getTimeAgo(DAY_MS) });
    expect(await getFeedIds(viewer)).toEqual([newer.id, older.id]);
  });

  it('returns only the documented fields', async () => {
    await anna.log();
    const [item] = (await getFeed(viewer)).items;
    expect(feedItemSchema.omit({ updatedAt: true, importBatchId: true }).parse(item)).toEqual(item);
  });

  it("excludes the viewer's own and strangers' public sightings", async () => {
    await anna.log();
    await bas.log();
    expect(await getFeedIds(anna)).toEqual([]);
  });

  it.each<[string, (sighting: Sighting) => Promise<unknown>]>([
    ['it is private', ({ id }) => anna.patch(`/sightings/${id}`, { visibility: 'private' })],
    ['it is imported', markAsImported],
    ['staff hide it', ({ id }) => database.rows(sql`UPDATE sighting SET hidden_at = now() WHERE id = ${id}`)],
    [
      'staff hide the friend',
      () => database.rows(sql`UPDATE app_user SET hidden_at = now() WHERE id = ${anna.id}`),
    ],
    ['the friend is muted', () => viewer.patch(`/friends/${anna.id}/preferences`, { muted: true })],
    ['the friendship ends', () => anna.delete(`/friends/${viewer.id}`)],
    ['the viewer is blocked', () => anna.put(`/blocks/${viewer.id}`)],
  ])('excludes a sighting from every filter and the map when %s', async (_, exclude) => {
    const photo = await anna.upload(await jpeg());
    await exclude(await anna.log({ speciesId: BIRD.rarity3, photoId: photo.id }));
    for (const path of ['/feed', '/feed?filter=highlights', '/feed?filter=photo', '/feed/map']) {
      expect(await viewer.get(path), path).toMatchObject({ items: [] });
    }
  });

  it.each(['/feed', '/feed/map', `/feed/species/${BIRD.rarity5}`])(
    'rounds a rarity-5 position in %s',
    async (path) => {
      await anna.log({ speciesId: BIRD.rarity5, placeName: 'Secret pond' });
      expect(await viewer.get(path)).toMatchObject({
        items: [{ ...roundToGrid(UTRECHT), rounded: true, placeName: 'Utrecht' }],
      });
    },
  );

  it.each(['all', 'highlights'])(
    'pages filter=%s without gaps or repeats while sightings arrive',
    async (filter) => {
      await viewer.put(`/me/wishes/${BIRD.lapwing}`);
      const friends = await Promise.all(Array.from({ length: 23 }, () => api.signUp()));
      const startMs = clock.ago(DAY_MS).getTime();
      const sightings: Sighting[] = [];
      for (const friend of friends) {
        await befriend(friend, viewer);
        for (const speciesId of [BIRD.lapwing, BIRD.lapwing, BIRD.rarity3]) {
          // Five distinct instants, so page boundaries fall inside ties.
          const observedAt = new Date(startMs + (sightings.length % 5) * MINUTE_MS).toISOString();
          sightings.push(await friend.log({ speciesId, observedAt }));
        }
      }
      const expectedIds = getIds(
        sightings.sort((a, b) => (a.observedAt + a.id < b.observedAt + b.id ? 1 : -1)),
      );

      const firstPage = await getFeed(viewer, `filter=${filter}`);
      await anna.log({ speciesId: BIRD.rarity3 });
      const remainingIds = await getFeedIds(viewer, `filter=${filter}`, firstPage.nextCursor ?? '');
      expect([...getIds(firstPage.items), ...remainingIds]).toEqual(expectedIds);
    },
  );

  it('runs one query for the session and one for the page', async () => {
    await Promise.all([anna.log(), bas.log(), bas.log()]);
    await jobsDone();
    // Outside a transaction, each query acquires one connection.
    const pool = (app.get(DataSource).driver as PostgresDriver).master as Pool;
    const spy = vi.spyOn(pool, 'connect');
    onTestFinished(() => spy.mockRestore());
    await getFeed(viewer, 'filter=highlights');
    expect(spy).toHaveBeenCalledTimes(2);
  });

  it('filters on a photo', async () => {
    await anna.log();
    const withPhoto = await anna.log({ photoId: (await anna.upload(await jpeg())).id });
    expect(await getFeedIds(viewer, 'filter=photo')).toEqual([withPhoto.id]);
  });

  it('filters on friendIds, even for a muted friend', async () => {
    const [byAnna] = await Promise.all([anna.log(), bas.log()]);
    await viewer.patch(`/friends/${anna.id}/preferences`, { muted: true });
    expect(await getFeedIds(viewer, `friendIds=${anna.id}`)).toEqual([byAnna.id]);
  });

  it('ignores a stranger in friendIds', async () => {
    await bas.log();
    expect(await getFeedIds(anna, `friendIds=${bas.id}`)).toEqual([]);
  });

  it('treats since as an inclusive bound', async () => {
    await anna.log({ observedAt: '2025-05-01T09:59:59Z' });
    const atBound = await anna.log({ observedAt: '2025-05-01T10:00:00Z' });
    expect(await getFeedIds(viewer, 'since=2025-04-30T14:00:00-20:00')).toEqual([atBound.id]);
  });

  it.each(['cursor=x', 'filter=rare', 'friendIds=anna', 'limit=1000', 'since=yesterday'])(
    'rejects %s with 400',
    async (query) => {
      expect(await viewer.refusal('GET', `/feed?${query}`)).toMatchObject({ status: 400 });
    },
  );
});

describe('the first field', () => {
  const getFirstKinds = async () => (await getFeed(viewer)).items.map(({ first }) => first);

  it('marks the lifer and the first of each Amsterdam year', async () => {
    for (const time of ['2024-06-01T10:00', '2024-12-31T22:30', '2024-12-31T23:30', '2025-06-01T10:00']) {
      await anna.log({ observedAt: `${time}:00Z` });
    }
    expect(await getFirstKinds()).toEqual([null, 'year', null, 'life']);
  });

  it('marks only the first logged of two sightings with equal observedAt', async () => {
    const { id, observedAt } = await anna.log();
    await anna.log({ observedAt });
    expect(getIds((await getFeed(viewer)).items.filter(({ first }) => first !== null))).toEqual([id]);
  });

  it('counts imported history', async () => {
    await markAsImported(await anna.log({ observedAt: '2020-05-01T10:00:00Z' }));
    await anna.log();
    expect(await getFirstKinds()).toEqual(['year']);
  });

  it.each(['all', 'highlights'])(
    'does not disclose an earlier private sighting with filter=%s',
    async (filter) => {
      await anna.log();
      const expectedFeed = await getFeed(viewer, `filter=${filter}`);
      await anna.log({ visibility: 'private', observedAt: getTimeAgo(MINUTE_MS) });
      expect(await getFeed(viewer, `filter=${filter}`)).toEqual(expectedFeed);
    },
  );
});

describe('GET /feed/map', () => {
  it('covers the last seven days', async () => {
    const recent = await anna.log({ observedAt: getTimeAgo(7 * DAY_MS - 10 * MINUTE_MS) });
    await anna.log({ observedAt: getTimeAgo(7 * DAY_MS + MINUTE_MS) });
    expect(await viewer.get('/feed/map')).toMatchObject({ items: [{ id: recent.id }], total: 1 });
  });

  it('keeps wish birds and rarities when the limit truncates the result', async () => {
    await viewer.put(`/me/wishes/${BIRD.lapwing}`);
    const wished = await anna.log({ speciesId: BIRD.lapwing });
    const rare = await anna.log({ speciesId: BIRD.rarity3 });
    await database.rows(sql`
      INSERT INTO sighting (id, user_id, species_id, observed_at, created_at, updated_at,
        lat, lng, cell_lat, cell_lng, cell, count, visibility, source)
      SELECT gen_random_uuid(), user_id, ${BIRD.greatTit}, now(), now(), now(),
        lat, lng, cell_lat, cell_lng, cell, count, 'friends', source
      FROM sighting, generate_series(1, ${FEED_MAP_LIMIT}) WHERE id = ${rare.id}`);

    const { items, total } = await viewer.get<FeedMap>('/feed/map');
    expect([items.length, total]).toEqual([FEED_MAP_LIMIT, FEED_MAP_LIMIT + 2]);
    expect(getIds(items.slice(0, 2))).toEqual([wished.id, rare.id]);
  });
});

describe('GET /feed/species/:speciesId', () => {
  const getHeronIds = async (account: Account) =>
    getIds((await account.get<Page<Sighting>>(`/feed/species/${BIRD.greyHeron}`)).items);

  it("lists each friend's latest visible sighting of the species", async () => {
    await anna.log({ observedAt: getTimeAgo(3 * DAY_MS) });
    const byAnna = await anna.log({ observedAt: getTimeAgo(2 * DAY_MS) });
    const byBas = await bas.log({ observedAt: getTimeAgo(DAY_MS) });
    await anna.log({ visibility: 'private' });
    await anna.log({ speciesId: BIRD.lapwing });
    expect(await getHeronIds(viewer)).toEqual([byBas.id, byAnna.id]);
  });

  it('excludes sightings older than 90 days', async () => {
    await anna.log({ observedAt: getTimeAgo(91 * DAY_MS) });
    expect(await getHeronIds(viewer)).toEqual([]);
  });

  it('excludes strangers', async () => {
    await bas.log();
    expect(await getHeronIds(anna)).toEqual([]);
  });
});
