/** Applies random write sequences in SQL, and compares the stored scores with the rules stated in TypeScript. */
import { randomUUID } from 'node:crypto';
import { addDays, amsterdamDay, HOUR_MS, startOfAmsterdamDay } from '@kievit/domain';
import { CUP_TYPES, type NewCup } from '@kievit/domain/cups';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createCup, getBreakdown, getCup } from '../../../test/support/cups.ts';
import { storedPosition } from '../src/access/precision.ts';
import { CupMemberEntity } from '../src/cups/cup-member.entity.ts';
import { SightingEntity } from '../src/sightings/sighting.entity.ts';
import { SpeciesEntity } from '../src/species/species.entity.ts';
import { befriend, BIRD, startTestServer, UTRECHT, type Account } from './support/index.ts';

const { api, database } = await startTestServer();
const [owner, bas, carla] = await Promise.all([api.signUp(), api.signUp(), api.signUp()]);
await befriend(owner, bas);
await befriend(owner, carla);

const ACCOUNTS = [owner, bas, carla];
const SPECIES_IDS = [BIRD.greyHeron, BIRD.rarity3, BIRD.rarity5];
/** A small pool, so that a later operation often edits or deletes an earlier sighting. */
const SIGHTING_KEYS = ACCOUNTS.flatMap(({ id: userId }) =>
  Array.from({ length: 4 }, () => ({ id: randomUUID(), userId })),
);
/** Before both daylight saving transitions and New Year, and in the future, so that the cups are open. */
const START_DATES = ['2090-03-25', '2090-10-28', '2090-12-31'];

type CupRules = Pick<NewCup, 'type' | 'startDate' | 'endDate'>;
type SightingFields = Pick<
  SightingEntity,
  'speciesId' | 'observedAt' | 'createdAt' | 'source' | 'visibility'
>;
type Operation =
  | { kind: 'save'; key: { id: string; userId: string }; fields: SightingFields }
  | { kind: 'delete'; key: { id: string } }
  | { kind: 'setRarity'; speciesId: string; rarity: number }
  | { kind: 'setStatus'; userId: string; status: CupMemberEntity['status'] };

function computeScore(
  cup: CupRules,
  sightings: SightingFields[],
  species: Pick<SpeciesEntity, 'id' | 'rarity'>[],
): number {
  const countedSightings = sightings
    .filter(
      ({ observedAt }) =>
        amsterdamDay(observedAt) >= cup.startDate && amsterdamDay(observedAt) <= cup.endDate,
    )
    .filter(({ source, createdAt }) => source === 'app' || amsterdamDay(createdAt) >= cup.startDate)
    .filter(({ createdAt }) => amsterdamDay(createdAt) <= cup.endDate);
  const countedSpecies = species.filter(({ id }) =>
    countedSightings.some(({ speciesId }) => speciesId === id),
  );
  return cup.type === 'mostSpecies'
    ? countedSpecies.length
    : countedSpecies.reduce((sum, { rarity }) => sum + rarity, 0);
}

/** Instants on and around both boundaries of the period. */
function generateInstant({ startDate, endDate }: CupRules): fc.Arbitrary<Date> {
  const startMs = startOfAmsterdamDay(startDate).getTime();
  const endMs = startOfAmsterdamDay(addDays(endDate, 1)).getTime();
  return fc
    .constantFrom(
      startMs - 1,
      startMs,
      startMs + HOUR_MS,
      startMs + 12 * HOUR_MS,
      endMs - HOUR_MS,
      endMs - 1,
      endMs,
    )
    .map((timeMs) => new Date(timeMs));
}

function generateOperation(cup: CupRules): fc.Arbitrary<Operation> {
  const key = fc.constantFrom(...SIGHTING_KEYS);
  const speciesId = fc.constantFrom(...SPECIES_IDS);
  const fields = fc.record({
    speciesId,
    observedAt: generateInstant(cup),
    createdAt: generateInstant(cup),
    source: fc.constantFrom('app', 'import'),
    visibility: fc.constantFrom('private', 'friends', 'public'),
  });
  return fc.oneof(
    { weight: 6, arbitrary: fc.record({ kind: fc.constant('save'), key, fields }) },
    fc.record({ kind: fc.constant('delete'), key }),
    fc.record({ kind: fc.constant('setRarity'), speciesId, rarity: fc.integer({ min: 1, max: 5 }) }),
    fc.record({
      kind: fc.constant('setStatus'),
      userId: fc.constantFrom(bas.id, carla.id),
      status: fc.constantFrom('invited', 'joined', 'left'),
    }),
  );
}

const scenarioArbitrary = fc
  .tuple(fc.constantFrom(...CUP_TYPES), fc.constantFrom(...START_DATES), fc.integer({ min: 0, max: 2 }))
  .map(([type, startDate, dayOffset]): CupRules => ({
    type,
    startDate,
    endDate: addDays(startDate, dayOffset),
  }))
  .chain((cup) =>
    fc.record({
      cup: fc.constant(cup),
      operations: fc.array(generateOperation(cup), { minLength: 10, maxLength: 30 }),
    }),
  );

function applyOperation(cupId: string, operation: Operation): Promise<unknown> {
  const { manager } = database;
  switch (operation.kind) {
    case 'save': {
      const { key, fields } = operation;
      const sighting = {
        ...key,
        ...fields,
        ...storedPosition(UTRECHT),
        count: 1,
        updatedAt: fields.createdAt,
      };
      return manager.upsert(SightingEntity, sighting, ['id']);
    }
    case 'delete':
      return manager.delete(SightingEntity, operation.key.id);
    case 'setRarity':
      return manager.update(SpeciesEntity, operation.speciesId, { rarity: operation.rarity });
    case 'setStatus':
      return manager.update(
        CupMemberEntity,
        { cupId, userId: operation.userId },
        { status: operation.status },
      );
  }
}

/** The expected result of each joined member. `visiblePoints` is the part that `owner` may see. */
async function computeExpectedResults(cupId: string, cup: CupRules) {
  const species = await database.manager.find(SpeciesEntity, { select: { id: true, rarity: true } });
  const results: { account: Account; score: number; visiblePoints: number }[] = [];
  for (const account of ACCOUNTS) {
    if (!(await database.manager.existsBy(CupMemberEntity, { cupId, userId: account.id, status: 'joined' })))
      continue;
    const sightings = await database.manager.findBy(SightingEntity, { userId: account.id });
    const visibleSightings = sightings.filter(
      ({ visibility }) => account === owner || visibility !== 'private',
    );
    results.push({
      account,
      score: computeScore(cup, sightings, species),
      visiblePoints: computeScore(cup, visibleSightings, species),
    });
  }
  return results.map((result) => ({
    ...result,
    rank: 1 + results.filter(({ score }) => score > result.score).length,
  }));
}

it('stores the scores, ranks and breakdowns that the rules define, after any sequence of writes', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ cup, operations }) => {
    await database.manager.query(
      'DELETE FROM cup; DELETE FROM sighting; UPDATE species SET rarity = 2 WHERE rarity <> 2',
    );
    const cupId = await createCup(owner, { ...cup, inviteeIds: [bas.id, carla.id] });
    await bas.post(`/cups/${cupId}/join`);
    for (const operation of operations) await applyOperation(cupId, operation);

    const expectedResults = await computeExpectedResults(cupId, cup);
    const { leaderboard } = await getCup(owner, cupId);
    expect(leaderboard).toHaveLength(expectedResults.length);
    for (const { account, score, rank, visiblePoints } of expectedResults) {
      expect(leaderboard.find(({ userId }) => userId === account.id)).toMatchObject({ score, rank });
      const { species, hiddenPoints } = await getBreakdown(owner, cupId, account);
      expect(species.reduce((sum, { points }) => sum + points, 0)).toBe(visiblePoints);
      expect(hiddenPoints).toBe(score - visiblePoints);
    }
  });
  await fc.assert(property, { numRuns: 60 });
});
