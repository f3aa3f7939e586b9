import fc from 'fast-check';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { sql } from '../src/database/database.ts';
import { getFeedIds, getIds } from './support/feed.ts';
import { befriend, BIRD, jpeg, startTestServer, type Account } from './support/index.ts';

const { api, database } = await startTestServer();

let viewer: Account;
let anna: Account;
beforeEach(async () => {
  [viewer, anna] = await Promise.all([api.signUp('Vera'), api.signUp('Anna')]);
  await befriend(viewer, anna);
});

const getHighlightIds = () => getFeedIds(viewer, 'filter=highlights');
const getDateInMay = (day: number) => new Date(Date.UTC(2025, 4, day)).toISOString();
const logOnDay = (day: number, speciesId: string = BIRD.greyHeron) =>
  anna.log({ speciesId, observedAt: getDateInMay(day) });

describe('filter=highlights', () => {
  it('includes only the lifer of a common species', async () => {
    const lifer = await logOnDay(1);
    await logOnDay(2);
    expect(await getHighlightIds()).toEqual([lifer.id]);
  });

  it('includes every sighting of a species with rarity 3', async () => {
    const sightings = [await logOnDay(2, BIRD.rarity3), await logOnDay(1, BIRD.rarity3)];
    expect(await getHighlightIds()).toEqual(getIds(sightings));
  });

  it("includes every sighting of the viewer's wish bird once", async () => {
    const sightings = [await logOnDay(2), await logOnDay(1)];
    await viewer.put(`/me/wishes/${BIRD.greyHeron}`);
    expect(await getHighlightIds()).toEqual(getIds(sightings));
  });

  it('promotes the next sighting when the lifer is deleted', async () => {
    const [lifer, second] = [await logOnDay(1), await logOnDay(2)];
    await anna.delete(`/sightings/${lifer.id}`);
    expect(await getHighlightIds()).toEqual([second.id]);
  });

  it('has one lifer after concurrent saves', async () => {
    const sightings = await Promise.all([8, 7, 6, 5, 4, 3, 2, 1].map((day) => logOnDay(day)));
    expect(await getHighlightIds()).toEqual(getIds(sightings.slice(-1)));
  });

  it("follows an editor's change of rarity", async () => {
    async function setRarity(rarity: number) {
      await database.rows(sql`UPDATE species SET rarity = ${rarity} WHERE id = ${BIRD.greyHeron}`);
    }
    onTestFinished(() => setRarity(1));
    const sightings = [await logOnDay(2), await logOnDay(1)];
    await setRarity(3);
    expect(await getHighlightIds()).toEqual(getIds(sightings));
  });
});

describe('the feed_highlight table', () => {
  it('loses its rows when an account with a photographed rarity is deleted', async () => {
    await anna.log({
      speciesId: BIRD.rarity3,
      visibility: 'friends',
      photoId: (await anna.upload(await jpeg())).id,
    });
    await database.rows(sql`DELETE FROM app_user WHERE id = ${anna.id}`);
    expect(await database.rows(sql`SELECT id FROM feed_highlight WHERE user_id = ${anna.id}`)).toEqual([]);
  });

  it('equals computed_feed_highlight after any sequence of multi-row writes', async () => {
    const writeArbitrary = fc.record({
      kind: fc.constantFrom('insert', 'insert', 'setSpecies', 'setTime', 'setVisibility', 'hide', 'delete'),
      // Stored in sighting.count, to address several rows in one statement.
      tag: fc.integer({ min: 1, max: 3 }),
      speciesId: fc.constantFrom(BIRD.greyHeron, BIRD.lapwing, BIRD.rarity3),
      observedAt: fc.integer({ min: 1, max: 4 }).map(getDateInMay),
      visibility: fc.constantFrom('private', 'friends', 'public'),
      source: fc.constantFrom('app', 'app', 'import'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(writeArbitrary, { minLength: 15, maxLength: 25 }), async (writes) => {
        await database.rows(sql`DELETE FROM sighting`);
        for (const { kind, tag, speciesId, observedAt, visibility, source } of writes) {
          const statements = {
            insert: sql`
              INSERT INTO sighting (id, user_id, species_id, observed_at, count, visibility, source,
                created_at, updated_at, lat, lng, cell_lat, cell_lng, cell)
              VALUES (gen_random_uuid(), ${anna.id}, ${speciesId}, ${observedAt}, ${tag}, ${visibility}, ${source},
                now(), now(), 52, 5, 52, 5, 1)`,
            setSpecies: sql`UPDATE sighting SET species_id = ${speciesId} WHERE count = ${tag}`,
            setTime: sql`UPDATE sighting SET observed_at = ${observedAt} WHERE count = ${tag}`,
            setVisibility: sql`UPDATE sighting SET visibility = ${visibility} WHERE count = ${tag}`,
            hide: sql`UPDATE sighting SET hidden_at = now() WHERE count = ${tag}`,
            delete: sql`DELETE FROM sighting WHERE count = ${tag}`,
          };
          await database.rows(statements[kind]);
          const expectedRows = await database.rows(sql`SELECT * FROM computed_feed_highlight ORDER BY id`);
          expect(await database.rows(sql`SELECT * FROM feed_highlight ORDER BY id`)).toEqual(expectedRows);
        }
      }),
      { numRuns: 20 },
    );
  });
});
