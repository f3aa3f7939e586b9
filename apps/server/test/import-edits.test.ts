import { DAY_MS } from '@kievit/domain';
import { describe, expect, it } from 'vitest';
import { importRows } from '../../../test/support/imports.ts';
import { editOnlySighting, ESTIMATED_ROW, EXACT_ROW, readLog, type Rows } from './support/import-scenario.ts';
import { BIRD, moveNorth, startTestServer, UTRECHT } from './support/index.ts';

const { api, clock, jobs } = await startTestServer();

const PIN = moveNorth(0.5);
const EDITED_TIME = { observedAt: '2020-06-15T06:15:00.000Z' };
const EVENING_ROW = { observedAt: '2020-06-15T17:00:00.000Z', ...moveNorth(20) };

const EDITS = Object.entries({
  position: PIN,
  time: EDITED_TIME,
  'position and time': { ...PIN, ...EDITED_TIME },
  day: { observedAt: '2020-06-20T10:00:00.000Z' },
  species: { speciesId: BIRD.lapwing },
  count: { count: 5 },
  note: { note: 'Fishing by the bridge' },
});

async function importAndEdit(rows: Rows, changes: object) {
  const account = await api.signUp();
  const batch = await importRows(account, rows);
  await editOnlySighting(account, changes);
  return { account, batch };
}

describe.each(EDITS)('a Merlin sighting with an edited %s', (_field, changes) => {
  it('stays one sighting with that edit after the eBird import', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    await importRows(account, [EXACT_ROW]);
    expect(await readLog(account)).toMatchObject([changes]);
  });

  it('is unchanged by a second import of the Merlin file', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    const expectedLog = await readLog(account);
    await importRows(account, [ESTIMATED_ROW]);
    expect(await readLog(account)).toEqual(expectedLog);
  });

  it('is unchanged by a second import of the eBird file', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    await importRows(account, [EXACT_ROW]);
    const expectedLog = await readLog(account);
    await importRows(account, [EXACT_ROW]);
    expect(await readLog(account)).toEqual(expectedLog);
  });

  it('is refined only once', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    await importRows(account, [EXACT_ROW]);
    expect(await importRows(account, [EVENING_ROW])).toMatchObject({ imported: 1 });
  });

  it('returns to its edited state when the eBird import is undone', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    const expectedLog = await readLog(account);
    const { id } = await importRows(account, [EXACT_ROW]);
    await account.delete(`/imports/${id}`);
    expect(await readLog(account)).toEqual(expectedLog);
  });

  it('can be refined again after the eBird import is undone', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    const { id } = await importRows(account, [EXACT_ROW]);
    await account.delete(`/imports/${id}`);
    await importRows(account, [EVENING_ROW]);
    expect(await readLog(account)).toMatchObject([changes]);
  });

  it('is replaced by the eBird row when the Merlin import is undone', async () => {
    const { account, batch } = await importAndEdit([ESTIMATED_ROW], changes);
    await importRows(account, [EXACT_ROW]);
    await account.delete(`/imports/${batch.id}`);
    expect(await readLog(account)).toMatchObject([EXACT_ROW]);
  });
});

describe.each(EDITS)('an eBird sighting with an edited %s', (_field, changes) => {
  it.each([
    ['eBird', EXACT_ROW],
    ['Merlin', ESTIMATED_ROW],
  ])('is unchanged by an import of its %s row', async (_source, row) => {
    const { account } = await importAndEdit([EXACT_ROW], changes);
    await importRows(account, [row]);
    expect(await readLog(account)).toMatchObject([{ ...EXACT_ROW, ...changes }]);
  });
});

describe('refining an edited Merlin sighting', () => {
  it('adds the time to a position that the user set where there was none', async () => {
    const { account } = await importAndEdit([{ lat: null, lng: null }], PIN);
    await importRows(account, [EXACT_ROW]);
    expect(await readLog(account)).toMatchObject([{ ...PIN, observedAt: EXACT_ROW.observedAt }]);
  });

  it('adds the position to a time that the user set', async () => {
    const { account } = await importAndEdit([ESTIMATED_ROW], EDITED_TIME);
    await importRows(account, [EXACT_ROW]);
    expect(await readLog(account)).toMatchObject([{ ...EDITED_TIME, ...UTRECHT }]);
  });

  it.each([
    ['position', moveNorth(19)],
    ['time', { observedAt: '2020-06-15T16:30:00.000Z' }],
    ['position and time', EVENING_ROW],
  ])("uses the day's row that is nearest to the edited %s", async (_field, changes) => {
    const { account } = await importAndEdit([ESTIMATED_ROW], changes);
    await importRows(account, [EXACT_ROW, EVENING_ROW]);
    expect(await readLog(account)).toMatchObject([{ ...EVENING_ROW, ...changes }, EXACT_ROW]);
  });
});

it('recognises the row of a sighting that was edited twice', async () => {
  const { account } = await importAndEdit([EXACT_ROW], PIN);
  await editOnlySighting(account, EDITED_TIME);
  expect(await importRows(account, [EXACT_ROW])).toMatchObject({ duplicates: 1 });
});

it('recognises the row of a sighting that was edited after its refinement', async () => {
  const account = await api.signUp();
  await importRows(account, [ESTIMATED_ROW]);
  await importRows(account, [EXACT_ROW]);
  await editOnlySighting(account, PIN);
  expect(await importRows(account, [EXACT_ROW])).toMatchObject({ duplicates: 1 });
});

it('recognises the row of an edited sighting after the undo period', async () => {
  const { account } = await importAndEdit([EXACT_ROW], PIN);
  clock.advance(15 * DAY_MS);
  await jobs.perform('expire-import-duplicates');
  expect(await importRows(account, [EXACT_ROW])).toMatchObject({ duplicates: 1 });
});

it('imports a row with the species that a sighting logged in the app had by mistake', async () => {
  const account = await api.signUp();
  await account.log({ observedAt: EXACT_ROW.observedAt });
  await editOnlySighting(account, { speciesId: BIRD.lapwing });
  expect(await importRows(account, [EXACT_ROW])).toMatchObject({ imported: 1 });
});
