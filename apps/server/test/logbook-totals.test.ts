import { VISIBILITIES } from '@kievit/domain';
import type { Stats } from '@kievit/domain/me';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BIRD, type Account } from '../../../test/support/api-client.ts';
import { importRows } from '../../../test/support/imports.ts';
import { sql } from '../src/database/database.ts';
import { startTestServer } from './support/index.ts';

const { api, database } = await startTestServer();

/** Pairs on both sides of an Amsterdam month boundary and year boundary. */
const INSTANTS = [
  '2020-06-30T21:59:59.999Z',
  '2020-06-30T22:00:00.000Z',
  '2020-12-31T22:59:59.999Z',
  '2020-12-31T23:00:00.000Z',
];

const fieldsArbitrary = fc.record({
  speciesId: fc.constantFrom(BIRD.greyHeron, BIRD.lapwing),
  observedAt: fc.constantFrom(...INSTANTS),
  visibility: fc.constantFrom(...VISIBILITIES),
});

const writeArbitrary = fc.record({
  kind: fc.constantFrom('create', 'edit', 'delete', 'hide', 'import', 'undo'),
  fields: fieldsArbitrary,
  otherFields: fieldsArbitrary,
});
type Write = typeof writeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyWrite(account: Account, { kind, fields, otherFields }: Write): Promise<void> {
  if (kind === 'import' || kind === 'undo') {
    const batch = await importRows(account, [fields, otherFields]);
    if (kind === 'undo') await account.delete(`/imports/${batch.id}`);
    return;
  }
  const { id } = await account.log(fields);
  if (kind === 'edit') await account.patch(`/sightings/${id}`, otherFields);
  if (kind === 'delete') await account.delete(`/sightings/${id}`);
  if (kind === 'hide') await database.rows(sql`UPDATE sighting SET hidden_at = now() WHERE id = ${id}`);
}

async function expectTotalsToMatchSightings(userId: string): Promise<void> {
  const storedTotals = await database.rows(sql`
    SELECT period, start_date, visibility, hidden_at, sighting_count, bit_count(species_bits) AS species_count
    FROM logbook_total WHERE user_id = ${userId} ORDER BY 1, 2, 3, 4`);
  const expectedTotals = await database.rows(sql`
    SELECT period, date_trunc(period, observed_at AT TIME ZONE 'Europe/Amsterdam')::date AS start_date,
      visibility, hidden_at, count(*)::int AS sighting_count, count(DISTINCT species_id) AS species_count
    FROM sighting, unnest(ARRAY['year', 'month']) period
    WHERE user_id = ${userId} GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4`);
  expect(storedTotals).toEqual(expectedTotals);
}

it('equals the plain counts after any sequence of writes', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 8 }), async (writes) => {
    const account = await api.signUp();
    for (const write of writes) await applyWrite(account, write);
    await expectTotalsToMatchSightings(account.id);
  });
  await fc.assert(property, { numRuns: 8 });
});

it('equals the plain counts after concurrent writes', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 15 }), async (writes) => {
    const account = await api.signUp();
    await Promise.all(writes.map((write) => applyWrite(account, write)));
    await expectTotalsToMatchSightings(account.id);
  });
  await fc.assert(property, { numRuns: 5 });
});

it('equals the view that bulk loads use', async () => {
  const account = await api.signUp();
  for (const fields of fc.sample(fieldsArbitrary, 10)) await account.log(fields);

  const storedTotals = await database.rows(sql`SELECT * FROM logbook_total WHERE user_id = ${account.id}`);
  const computedTotals = await database.rows(
    sql`SELECT * FROM computed_logbook_total WHERE user_id = ${account.id}`,
  );
  expect(new Set(storedTotals)).toEqual(new Set(computedTotals));
});

it('counts a species that an editor has added', async () => {
  await database.rows(sql`
    INSERT INTO species SELECT (jsonb_populate_record(species, '{"id": "ardea-nova"}')).*
    FROM species WHERE id = ${BIRD.greyHeron}`);
  const account = await api.signUp();
  await account.log({ speciesId: BIRD.greyHeron });
  await account.log({ speciesId: 'ardea-nova' });

  expect(await account.get<Stats>('/me/stats')).toMatchObject({ lifeSpeciesCount: 2 });
});
