import type { Page } from '@kievit/domain';
import { cupBreakdownSchema, type MissingSpecies } from '@kievit/domain/cups';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCup, getBreakdown, getCup, getOwnScore } from '../../../test/support/cups.ts';
import { importRows } from '../../../test/support/imports.ts';
import { BIRD, startTestServer, type Account } from './support/index.ts';

const { api, clock } = await startTestServer();

let anna: Account, bas: Account, carla: Account;
beforeEach(async () => {
  [anna, bas, carla] = await Promise.all([api.signUp('Anna'), api.signUp('Bas'), api.signUp('Carla')]);
});

const THREE_SPECIES = [BIRD.greyHeron, BIRD.rarity3, BIRD.rarity5];

async function logSpecies(member: Account, speciesIds: string[]): Promise<void> {
  for (const speciesId of speciesIds) await member.log({ speciesId });
}

const listMissingSpecies = async (viewer: Account, cupId: string) =>
  (await viewer.get<Page<MissingSpecies>>(`/cups/${cupId}/missing-species`)).items;

describe('scores', () => {
  it.each([
    ['mostSpecies', 3],
    ['rarest', 1 + 3 + 5],
  ] as const)('counts each species once in a %s cup', async (type, expectedScore) => {
    const cupId = await createCup(anna, { type });
    await logSpecies(anna, [...THREE_SPECIES, BIRD.rarity5]);
    expect(await getOwnScore(anna, cupId)).toBe(expectedScore);
  });

  it('ranks ties as 1, 1, 3', async () => {
    const cupId = await createCup(anna, { members: [bas, carla] });
    await bas.log();
    await carla.log();
    expect((await getCup(anna, cupId)).leaderboard).toMatchObject([
      { userId: bas.id, rank: 1 },
      { userId: carla.id, rank: 1 },
      { userId: anna.id, rank: 3 },
    ]);
  });

  it('counts a sighting that was logged before joining', async () => {
    await bas.log();
    const cupId = await createCup(anna, { members: [bas] });
    expect(await getOwnScore(bas, cupId)).toBe(1);
  });

  it('counts sightings that are saved concurrently with the join', async () => {
    const cupId = await createCup(anna, { invitees: [bas] });
    await Promise.all([
      bas.post(`/cups/${cupId}/join`),
      ...THREE_SPECIES.map((speciesId) => bas.log({ speciesId })),
    ]);
    expect(await getOwnScore(bas, cupId)).toBe(3);
  });

  it.each([
    ['before', '2026-05-01T23:58:00+02:00', 0],
    ['after', '2026-05-02T00:02:00+02:00', 1],
  ])(
    'scores an import created %s the start, at %s, as %i',
    async (_description, createdAt, expectedScore) => {
      clock.set(createdAt);
      const cupId = await createCup(anna, { startDate: '2026-05-02', endDate: '2026-05-03' });
      const batch = await importRows(anna, [{ observedAt: '2026-05-02T00:01:00+02:00' }]);
      expect(batch).toMatchObject({ imported: 1 });
      expect(await getOwnScore(anna, cupId)).toBe(expectedScore);
    },
  );
});

describe('the breakdown', () => {
  it('reports a private sighting only as a number', async () => {
    const cupId = await createCup(anna, { type: 'rarest', members: [bas] });
    await anna.log({ speciesId: BIRD.rarity3 });
    await anna.log({ speciesId: BIRD.rarity4, visibility: 'private' });
    expect(cupBreakdownSchema.parse(await getBreakdown(bas, cupId, anna))).toMatchObject({
      score: 7,
      species: [{ speciesId: BIRD.rarity3, points: 3 }],
      hiddenSpeciesCount: 1,
      hiddenPoints: 4,
    });
  });

  it('lists a private sighting for its owner', async () => {
    const cupId = await createCup(anna);
    const { id: sightingId } = await anna.log({ visibility: 'private' });
    expect(await getBreakdown(anna, cupId, anna)).toMatchObject({
      species: [{ sightingId }],
      hiddenPoints: 0,
    });
  });

  it('lists a friends-only sighting only for members who are friends', async () => {
    const cupId = await createCup(anna, { members: [bas, carla] });
    await bas.log({ visibility: 'friends' });
    expect((await getBreakdown(anna, cupId, bas)).species).toHaveLength(1);
    expect((await getBreakdown(carla, cupId, bas)).species).toEqual([]);
  });

  it('refers to the earliest visible sighting and not to an earlier private one', async () => {
    const cupId = await createCup(anna, { members: [bas] });
    await anna.log({ visibility: 'private' });
    const { id: sightingId, observedAt } = await anna.log();
    await anna.log();
    expect((await getBreakdown(bas, cupId, anna)).species).toMatchObject([{ sightingId, observedAt }]);
  });
});

describe('missing species', () => {
  it('lists the species that only others have, with the most points first', async () => {
    const cupId = await createCup(anna, { type: 'rarest', members: [bas] });
    await logSpecies(bas, THREE_SPECIES);
    await anna.log({ speciesId: BIRD.rarity3, visibility: 'private' });
    expect(await listMissingSpecies(anna, cupId)).toMatchObject([
      { speciesId: BIRD.rarity5, points: 5, observers: [{ displayName: 'Bas' }], hasMoreObservers: false },
      { speciesId: BIRD.greyHeron, points: 1 },
    ]);
  });

  it('omits species without a sighting that the viewer may see', async () => {
    const cupId = await createCup(anna, { members: [bas, carla] });
    await anna.log({ visibility: 'private' });
    await bas.log({ visibility: 'friends' });
    expect(await listMissingSpecies(carla, cupId)).toEqual([]);
  });

  it('lists three of four observers', async () => {
    const members = [bas, carla, await api.signUp(), await api.signUp()];
    const cupId = await createCup(anna, { members });
    for (const member of members) await member.log();
    expect(await listMissingSpecies(anna, cupId)).toMatchObject([
      { observers: [{}, {}, {}], hasMoreObservers: true },
    ]);
  });
});

describe.each(['the viewer', 'the member'])('a block by %s', (blocker) => {
  let cupId: string;
  beforeEach(async () => {
    cupId = await createCup(anna, { members: [bas] });
    await anna.log();
    if (blocker === 'the viewer') await bas.put(`/blocks/${anna.id}`);
    else await anna.put(`/blocks/${bas.id}`);
  });

  it('keeps the score and the rank', async () => {
    expect((await getCup(bas, cupId)).leaderboard[0]).toEqual({
      userId: anna.id,
      person: null,
      score: 1,
      rank: 1,
    });
  });

  it('removes the name from every response', async () => {
    const responses = [
      await getCup(bas, cupId),
      await bas.get('/cups'),
      await listMissingSpecies(bas, cupId),
    ];
    expect(JSON.stringify(responses)).not.toContain('Anna');
  });

  it('returns 404 for the breakdown', async () => {
    expect(await bas.refusal('GET', `/cups/${cupId}/members/${anna.id}`)).toMatchObject({ status: 404 });
  });
});
