import { DAY_MS, MINUTE_MS } from '@kievit/domain';
import type { ImportReport } from '@kievit/domain/imports';
import { describe, expect, it } from 'vitest';
import { importRows } from '../../../test/support/imports.ts';
import { sql } from '../src/database/database.ts';
import { editOnlySighting, ESTIMATED_ROW, EXACT_ROW, readLog, type Rows } from './support/import-scenario.ts';
import { BIRD, jpeg, listSightings, moveNorth, startTestServer, UTRECHT } from './support/index.ts';

const { api, clock, database, jobs } = await startTestServer();

const FILES = {
  Merlin: [
    ESTIMATED_ROW,
    { speciesId: BIRD.lapwing, observedAt: '2020-06-16T10:00:00Z', lat: null, lng: null },
    { speciesId: BIRD.bluethroat, observedAt: '2019-04-01T10:00:00Z', lat: null, lng: null },
  ],
  eBird: [
    { observedAt: '2020-06-15T17:00:00Z', ...moveNorth(20) },
    EXACT_ROW,
    { speciesId: BIRD.lapwing, observedAt: '2020-06-15T06:00:00Z' },
    { speciesId: BIRD.lapwing, observedAt: '2020-06-16T06:00:00Z' },
  ],
} satisfies Record<string, Rows>;

async function importIntoNewAccount(...files: Rows[]) {
  const account = await api.signUp();
  const batchIds: string[] = [];
  for (const rows of files) batchIds.push((await importRows(account, rows)).id);
  const getBatchPath = (index: number) => `/imports/${batchIds[index] ?? ''}`;
  return {
    account,
    undoBatch: (index: number) => account.delete(getBatchPath(index)),
    getReport: (index: number) => account.get<ImportReport>(getBatchPath(index)),
  };
}

const readLogAfterImports = async (...files: Rows[]) =>
  readLog((await importIntoNewAccount(...files)).account);

it('gives the same log for Merlin before eBird as for eBird before Merlin', async () => {
  expect(await readLogAfterImports(FILES.Merlin, FILES.eBird)).toEqual(
    await readLogAfterImports(FILES.eBird, FILES.Merlin),
  );
});

describe.each([
  ['Merlin', 'eBird'],
  ['eBird', 'Merlin'],
  ['eBird', 'eBird'],
  ['Merlin', 'Merlin'],
] as const)('%s and then %s', (firstName, secondName) => {
  const [firstFile, secondFile] = [FILES[firstName], FILES[secondName]];

  it('leaves exactly the second import after the first is undone', async () => {
    const { account, undoBatch } = await importIntoNewAccount(firstFile, secondFile);
    await undoBatch(0);
    expect(await readLog(account)).toEqual(await readLogAfterImports(secondFile));
  });

  it('leaves exactly the first import after the second is undone', async () => {
    const { account, undoBatch } = await importIntoNewAccount(firstFile, secondFile);
    await undoBatch(1);
    expect(await readLog(account)).toEqual(await readLogAfterImports(firstFile));
  });

  it.each([[[0, 1]], [[1, 0]]])('leaves nothing after undoing batches %j', async (indexes) => {
    const { account, undoBatch } = await importIntoNewAccount(firstFile, secondFile);
    for (const index of indexes) await undoBatch(index);
    expect(await readLog(account)).toEqual([]);
  });
});

describe('a row that refines a life-list sighting', () => {
  it('counts as a duplicate', async () => {
    const { getReport } = await importIntoNewAccount(FILES.Merlin, FILES.eBird);
    expect(await getReport(1)).toMatchObject({ imported: 2, duplicates: 2 });
  });

  it("keeps the user's photo, count, note and privacy", async () => {
    const { account } = await importIntoNewAccount([ESTIMATED_ROW]);
    const { id: photoId } = await account.upload(await jpeg());
    await editOnlySighting(account, { photoId, count: 5, note: 'My first' });
    await importRows(account, [EXACT_ROW]);
    expect(await listSightings(account)).toMatchObject([
      { ...UTRECHT, photoId, count: 5, note: 'My first\nFishing', visibility: 'private' },
    ]);
  });

  it('makes an edited sighting private if the row is private', async () => {
    const { account } = await importIntoNewAccount([ESTIMATED_ROW]);
    await editOnlySighting(account, { visibility: 'friends' });
    await importRows(account, [{ ...EXACT_ROW, visibility: 'private' }]);
    expect(await readLog(account)).toMatchObject([{ ...UTRECHT, visibility: 'private' }]);
  });

  it('keeps a later edit when its batch is undone', async () => {
    const { account, undoBatch } = await importIntoNewAccount([ESTIMATED_ROW], [EXACT_ROW]);
    await editOnlySighting(account, { note: 'Edited' });
    await undoBatch(1);
    expect(await readLog(account)).toMatchObject([{ note: 'Edited' }]);
  });

  it('is replaced by another sighting of that day when its batch is undone', async () => {
    const eveningRow = { observedAt: '2020-06-15T17:00:00.000Z' };
    const { account, undoBatch, getReport } = await importIntoNewAccount(
      [ESTIMATED_ROW],
      [EXACT_ROW],
      [eveningRow],
    );
    await undoBatch(1);
    expect(await readLog(account)).toMatchObject([eveningRow]);
    expect(await getReport(0)).toMatchObject({ imported: 0, duplicates: 1 });
  });

  it('is replaced by the same row of a third import when its batch is undone', async () => {
    const { account, undoBatch } = await importIntoNewAccount(FILES.Merlin, FILES.eBird, FILES.eBird);
    await undoBatch(1);
    expect(await readLog(account)).toEqual(await readLogAfterImports(FILES.Merlin, FILES.eBird));
  });
});

describe('retained duplicates', () => {
  it('move to the imported count of their batch when they are restored', async () => {
    const { undoBatch, getReport } = await importIntoNewAccount(FILES.eBird, FILES.Merlin);
    await undoBatch(0);
    expect(await getReport(1)).toMatchObject({ imported: 3, duplicates: 0, failed: 0 });
  });

  it('do not restore a sighting that the user has deleted', async () => {
    const { account, undoBatch } = await importIntoNewAccount([EXACT_ROW], [EXACT_ROW]);
    const [sighting] = await listSightings(account);
    await account.delete(`/sightings/${sighting?.id ?? ''}`);
    await undoBatch(0);
    expect(await readLog(account)).toEqual([]);
  });

  it('last until the end of the undo period', async () => {
    const { account, undoBatch } = await importIntoNewAccount([EXACT_ROW], [EXACT_ROW]);
    clock.advance(7 * DAY_MS - MINUTE_MS);
    await jobs.perform('expire-import-duplicates');
    await undoBatch(0);
    expect(await readLog(account)).toMatchObject([EXACT_ROW]);
  });

  it('are deleted after the undo period', async () => {
    await importIntoNewAccount([EXACT_ROW], [EXACT_ROW]);
    clock.advance(15 * DAY_MS);
    await jobs.perform('expire-import-duplicates');
    expect(await database.rows(sql`SELECT id FROM import_duplicate`)).toEqual([]);
  });
});
