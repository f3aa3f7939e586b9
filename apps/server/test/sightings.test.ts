import { DAY_MS, MINUTE_MS, type Lists, type Page, type Sighting } from '@kievit/domain';
import { describe, expect, it } from 'vitest';
import { createExternalReport } from './support/external-reports.ts';
import { BIRD, newSighting, startTestServer, type Account } from './support/index.ts';

const server = await startTestServer();
const { api } = server;

const fromNow = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString();
const logOf = (account: Account, query = '') => account.get<Page<Sighting>>(`/me/sightings?${query}`);

describe('saving', () => {
  it('gives one sighting however often its create is replayed, and keeps a later edit', async () => {
    const anna = await api.signUp();
    const sighting = newSighting({ count: 2, note: "'); DROP TABLE sighting; -- <b>🐦</b>" });
    await Promise.all(Array.from({ length: 12 }, () => anna.log(sighting)));
    await anna.patch(`/sightings/${sighting.id}`, { count: 3 });
    await anna.log(sighting);
    expect((await logOf(anna)).items).toMatchObject([
      { ...sighting, count: 3, source: 'app', placeName: 'Utrecht' },
    ]);
  });

  it('keeps a deleted sighting deleted, even when the delete arrives first', async () => {
    const anna = await api.signUp();
    const [synced, underway] = [newSighting(), newSighting()];
    await anna.log(synced);
    await anna.delete(`/sightings/${synced.id}`);
    await anna.send('DELETE', `/sightings/${underway.id}`);
    for (const sighting of [synced, underway]) {
      expect(await anna.refusal('POST', '/sightings', sighting)).toMatchObject({
        status: 409,
        code: 'sighting_deleted',
      });
    }
    expect((await logOf(anna)).items).toEqual([]);
  });

  it('rejects the id of an external report, which the sighting would overwrite on the radar', async () => {
    const anna = await api.signUp();
    const id = await createExternalReport(server);
    expect(await anna.refusal('POST', '/sightings', newSighting({ id }))).toMatchObject({
      status: 409,
      code: 'id_taken',
    });
  });

  it("lets nobody change, delete or take over another's sighting", async () => {
    const [anna, bas] = [await api.signUp(), await api.signUp()];
    const { id } = await anna.log();
    expect((await bas.refusal('PATCH', `/sightings/${id}`, { count: 9 })).status).toBe(404);
    expect((await bas.refusal('DELETE', `/sightings/${id}`)).status).toBe(404);
    expect((await bas.refusal('POST', '/sightings', newSighting({ id }))).status).toBe(409);
    expect(await anna.get(`/sightings/${id}`)).toMatchObject({ count: 1, userId: anna.id });
  });

  it.each([
    [{ observedAt: fromNow(DAY_MS) }, 'future'],
    [{ observedAt: '0000-01-01T00:00:00Z' }, 'observedAt'],
    [{ count: 0 }, 'count'],
    [{ count: 10_000 }, 'count'],
    [{ lat: 91 }, 'lat'],
    [{ note: 'x'.repeat(1001) }, 'note'],
    [{ note: 'a\0b' }, 'note'],
    [{ speciesId: 'raphus-cucullatus' }, 'speciesId'],
  ])('refuses %o and names the cause', async (fields, cause) => {
    const { status, message } = await (await api.signUp()).refusal('POST', '/sightings', newSighting(fields));
    expect([status, message]).toEqual([400, expect.stringContaining(cause)]);
  });

  it('accepts a clock that is a little ahead, and a sighting abroad', async () => {
    const saved = await (await api.signUp()).log({ observedAt: fromNow(4 * MINUTE_MS), lat: 37, lng: -6.4 });
    expect(saved).toMatchObject({ lat: 37, placeName: null });
  });

  it('refuses a body over 100 kB', async () => {
    const answer = await (await api.signUp()).refusal('POST', '/sightings', { note: 'x'.repeat(100_001) });
    expect(answer).toMatchObject({ status: 413, code: 'too_large' });
  });
});

describe('the logbook', () => {
  it('names the second sighting of a species in own lists', async () => {
    const anna = await api.signUp();
    await anna.log({ observedAt: '2025-03-01T10:00:00.000Z' });
    const second = await anna.log({ observedAt: '2024-06-01T10:00:00.000Z' });
    await anna.log({ observedAt: '2024-03-01T10:00:00.000Z' });
    expect(await anna.get<Lists>('/me/lists?year=2025')).toMatchObject({
      annual: [{ secondSightingId: null, secondSeenAt: null }],
      life: [{ secondSightingId: second.id, secondSeenAt: second.observedAt }],
    });
  });

  it("counts a species' sightings per period in own lists", async () => {
    const anna = await api.signUp();
    for (const year of [2023, 2024, 2025]) await anna.log({ observedAt: `${year}-03-01T10:00:00.000Z` });
    expect(await anna.get<Lists>('/me/lists?year=2025')).toMatchObject({
      annual: [{ sightingCount: 1 }],
      life: [{ sightingCount: 3 }],
    });
  });

  it('orders a list by newest first sighting, then by taxon', async () => {
    const anna = await api.signUp();
    await anna.log({ speciesId: BIRD.greyHeron, observedAt: '2024-03-01T10:00:00.000Z' });
    for (const speciesId of [BIRD.greatTit, BIRD.lapwing])
      await anna.log({ speciesId, observedAt: '2024-03-01T10:00:00.001Z' });
    const { life } = await anna.get<Lists>('/me/lists');
    expect(life.map(({ speciesId }) => speciesId)).toEqual([BIRD.lapwing, BIRD.greatTit, BIRD.greyHeron]);
  });

  it('derives both lists by Amsterdam years, and drops a species with its only sighting', async () => {
    const anna = await api.signUp();
    await anna.log({ speciesId: BIRD.lapwing, observedAt: '2024-12-31T22:30:00.000Z' });
    await anna.log({ speciesId: BIRD.lapwing, observedAt: '2025-03-01T10:00:00.000Z' });
    const heron = await anna.log({ observedAt: '2024-12-31T23:30:00.000Z' });
    expect(await anna.get<Lists>('/me/lists?year=2025')).toMatchObject({
      annual: [
        { speciesId: BIRD.lapwing, firstSeenAt: '2025-03-01T10:00:00.000Z' },
        { speciesId: BIRD.greyHeron },
      ],
      life: [
        { speciesId: BIRD.greyHeron },
        { speciesId: BIRD.lapwing, firstSeenAt: '2024-12-31T22:30:00.000Z' },
      ],
    });
    expect((await anna.get<Lists>('/me/lists?year=2024')).annual).toMatchObject([
      { speciesId: BIRD.lapwing },
    ]);

    await anna.delete(`/sightings/${heron.id}`);
    const onlyLapwing = [{ speciesId: BIRD.lapwing }];
    expect(await anna.get<Lists>('/me/lists?year=2025')).toMatchObject({
      annual: onlyLapwing,
      life: onlyLapwing,
    });
  });

  it('pages through sightings of the same instant without gaps or repeats', async () => {
    const anna = await api.signUp();
    const logged = await Promise.all(
      Array.from({ length: 35 }, () => anna.log({ observedAt: '2025-05-05T05:05:05.555Z' })),
    );
    const first = await logOf(anna);
    await anna.log();
    const second = await logOf(anna, `cursor=${first.nextCursor ?? ''}`);
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      logged.map(({ id }) => id).sort(),
    );
    expect(second.nextCursor).toBeNull();
    expect(await anna.refusal('GET', '/me/sightings?cursor=nonsense')).toMatchObject({
      status: 400,
      code: 'invalid_cursor',
    });
  });

  it.each([
    ['reiger', [BIRD.greyHeron]],
    ['blauborst', [BIRD.bluethroat]],
    ['fochteloer', [BIRD.bluethroat]],
    ['ZINGEND', [BIRD.bluethroat]],
    ['%', []],
  ])('finds "%s" in names, places and notes', async (q, expected) => {
    const anna = await api.signUp();
    await anna.log();
    await anna.log({ speciesId: BIRD.bluethroat, placeName: 'Fochteloërveen', note: 'Zingend in het riet' });
    const { items } = await logOf(anna, `q=${encodeURIComponent(q)}`);
    expect(items.map(({ speciesId }) => speciesId)).toEqual(expected);
  });
});
