import { DAY_MS, MINUTE_MS, type Page } from '@kievit/domain';
import type { ImportBatch, ImportReport, SkippedRow } from '@kievit/domain/imports';
import { describe, expect, it } from 'vitest';
import { IMPORT_OBSERVED_AT, importRows } from '../../../test/support/imports.ts';
import { Events } from '../src/core/events.ts';
import { PAGE_SIZE } from '../src/http/paging.ts';
import { SightingEntity } from '../src/sightings/sighting.entity.ts';
import { BIRD, jpeg, listSightings, startTestServer, type Account } from './support/index.ts';

const { api, app, clock } = await startTestServer();

const UNKNOWN_ROW = { speciesId: null, sourceName: 'Vanellus vulgaris', commonName: 'Peewit' };
const MAPPING = { sourceName: UNKNOWN_ROW.sourceName, speciesId: BIRD.lapwing };

const getReport = (account: Account, id: string) => account.get<ImportReport>(`/imports/${id}`);

describe('reports', () => {
  it('lists every failed row with its reason and row number', async () => {
    const anna = await api.signUp();
    const skippedRow = {
      rowNumber: 9,
      sourceName: 'Larus sp.',
      commonName: '',
      reason: 'spuh',
      invalidValue: '',
    } as const;
    const futureRow = { observedAt: clock.ago(-DAY_MS).toISOString() };
    const rows = [{}, UNKNOWN_ROW, futureRow, { speciesId: 'no-such-species' }];
    const { id } = await importRows(anna, rows, { skippedRows: [skippedRow] });
    expect((await anna.get<Page<SkippedRow>>(`/imports/${id}/skipped-rows`)).items).toMatchObject([
      { rowNumber: 2, reason: 'unknownSpecies' },
      { rowNumber: 3, reason: 'inFuture' },
      { rowNumber: 4, reason: 'unknownSpecies' },
      skippedRow,
    ]);
  });

  it('groups unknown-species rows by name', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [UNKNOWN_ROW, UNKNOWN_ROW]);
    expect(await getReport(anna, id)).toMatchObject({
      reasonCounts: [{ reason: 'unknownSpecies', rowCount: 2 }],
      unmatchedNames: [{ sourceName: 'Vanellus vulgaris', commonName: 'Peewit', rowCount: 2 }],
    });
  });

  it('lists the species that are new to the life list', async () => {
    const anna = await api.signUp();
    await anna.log({ speciesId: BIRD.greyHeron });
    const { id } = await importRows(anna, [{ speciesId: BIRD.greyHeron }, { speciesId: BIRD.lapwing }]);
    expect((await getReport(anna, id)).newSpeciesIds).toEqual([BIRD.lapwing]);
  });

  it('paginates failed rows', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(
      anna,
      Array.from({ length: 101 }, () => UNKNOWN_ROW),
    );
    const path = `/imports/${id}/skipped-rows?reason=unknownSpecies`;
    const { nextCursor } = await anna.get<Page<SkippedRow>>(path);
    expect(await anna.get(`${path}&cursor=${nextCursor ?? ''}`)).toMatchObject({
      items: [{ rowNumber: 101 }],
      nextCursor: null,
    });
  });

  it('paginates batches, newest first', async () => {
    const anna = await api.signUp();
    const oldestBatch = await importRows(anna, [{}]);
    for (let index = 0; index < PAGE_SIZE; index++) await importRows(anna, [{}]);
    const { nextCursor } = await anna.get<Page<ImportBatch>>('/imports');
    expect(await anna.get(`/imports?cursor=${nextCursor ?? ''}`)).toEqual({
      items: [oldestBatch],
      nextCursor: null,
    });
  });
});

describe('late mapping', () => {
  it('imports the retained row with its original fields', async () => {
    const anna = await api.signUp();
    const fields = { count: 7, note: 'Displaying', visibility: 'friends' } as const;
    const { id } = await importRows(anna, [{ ...UNKNOWN_ROW, ...fields }]);
    await anna.post(`/imports/${id}/mappings`, MAPPING);
    expect(await listSightings(anna)).toMatchObject([
      { ...fields, speciesId: BIRD.lapwing, importBatchId: id },
    ]);
  });

  it('applies duplicate matching', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [UNKNOWN_ROW]);
    await anna.log({ speciesId: BIRD.lapwing, observedAt: IMPORT_OBSERVED_AT });
    const batch = await anna.post(`/imports/${id}/mappings`, MAPPING);
    expect(batch).toMatchObject({ imported: 0, duplicates: 1, failed: 0 });
  });

  it('is idempotent', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [UNKNOWN_ROW]);
    const firstResponse = await anna.post(`/imports/${id}/mappings`, MAPPING);
    expect(await anna.post(`/imports/${id}/mappings`, MAPPING)).toEqual(firstResponse);
  });

  it('sets createdAt to the time of the mapping, also after the undo period', async () => {
    const anna = await api.signUp();
    clock.set('2026-03-01T10:00:00Z');
    const { id } = await importRows(anna, [UNKNOWN_ROW]);
    clock.set('2026-04-01T10:00:00Z');
    await anna.post(`/imports/${id}/mappings`, MAPPING);
    expect((await listSightings(anna))[0]?.createdAt).toMatch(/^2026-04-01T10/);
  });

  it('rejects a species that is not in the catalogue', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [UNKNOWN_ROW]);
    const response = await anna.refusal('POST', `/imports/${id}/mappings`, { ...MAPPING, speciesId: 'dodo' });
    expect(response).toMatchObject({ status: 400, code: 'unknown_species' });
  });

  it('rejects an undone batch', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [UNKNOWN_ROW]);
    await anna.delete(`/imports/${id}`);
    const response = await anna.refusal('POST', `/imports/${id}/mappings`, MAPPING);
    expect(response).toMatchObject({ status: 409, code: 'import_undone' });
  });
});

describe('undo', () => {
  it("deletes only the batch's sightings, including those mapped later", async () => {
    const anna = await api.signUp();
    const loggedSighting = await anna.log({ observedAt: IMPORT_OBSERVED_AT });
    const { id } = await importRows(anna, [{}, { speciesId: BIRD.greatTit }, UNKNOWN_ROW]);
    await anna.post(`/imports/${id}/mappings`, MAPPING);
    await anna.delete(`/imports/${id}`);
    expect(await listSightings(anna)).toMatchObject([{ id: loggedSighting.id }]);
  });

  it('deletes a photo that was attached after the import', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [{}]);
    const [sighting] = await listSightings(anna);
    const photo = await anna.upload(await jpeg());
    await anna.patch(`/sightings/${sighting?.id ?? ''}`, { photoId: photo.id });
    await anna.delete(`/imports/${id}`);
    expect((await anna.send('GET', `/photos/${photo.id}`)).status).toBe(404);
  });

  it('is not reverted by a delayed retry of the import', async () => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [{}]);
    await anna.delete(`/imports/${id}`);
    await importRows(anna, [{}], { id });
    expect(await listSightings(anna)).toEqual([]);
  });

  it.each([
    ['succeeds one minute before', -MINUTE_MS, 200],
    ['is rejected one minute after', MINUTE_MS, 409],
  ])('%s the 7-day deadline', async (_description, offsetMs, expectedStatus) => {
    const anna = await api.signUp();
    const { id } = await importRows(anna, [{}]);
    clock.advance(7 * DAY_MS + offsetMs);
    expect((await anna.send('DELETE', `/imports/${id}`)).status).toBe(expectedStatus);
  });
});

it.each([
  ['GET', '', undefined],
  ['GET', '/skipped-rows', undefined],
  ['POST', '/mappings', MAPPING],
  ['DELETE', '', undefined],
] as const)("responds 404 to %s /imports/:id%s for another user's batch", async (method, suffix, body) => {
  const [anna, bram] = await Promise.all([api.signUp(), api.signUp()]);
  const { id } = await importRows(anna, [UNKNOWN_ROW]);
  expect((await bram.send(method, `/imports/${id}${suffix}`, body)).status).toBe(404);
});

it('emits sightingsChanging before an import, a mapping and an undo write', async () => {
  const anna = await api.signUp();
  const sightingCounts: number[] = [];
  app.get(Events).on('sightingsChanging', async (tx, { userId }) => {
    if (userId === anna.id) sightingCounts.push(await tx.manager.countBy(SightingEntity, { userId }));
  });
  const { id } = await importRows(anna, [{}, UNKNOWN_ROW]);
  await anna.post(`/imports/${id}/mappings`, MAPPING);
  await anna.delete(`/imports/${id}`);
  expect(sightingCounts).toEqual([0, 1, 2]);
});
