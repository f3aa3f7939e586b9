import { LIMITS } from '@kievit/domain';
import type { ImportBatch } from '@kievit/domain/imports';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createImportRequest, IMPORT_OBSERVED_AT, importRows } from '../../../test/support/imports.ts';
import { sql } from '../src/database/database.ts';
import { INSERT_CHUNK_SIZE } from '../src/imports/imported-sightings.ts';
import { befriend, BIRD, listSightings, moveNorth, startTestServer, UTRECHT } from './support/index.ts';

const { api, clock, database, jobsDone } = await startTestServer({ LOG_LEVEL: 'silent' });

describe('imported sightings', () => {
  it('stores every field, private by default', async () => {
    const anna = await api.signUp();
    const fields = { count: 3, placeName: 'Fryslân', note: `'); -- "één" \\ 🐦` };
    const batch = await importRows(anna, [fields]);
    expect(await listSightings(anna)).toMatchObject([
      {
        ...fields,
        ...UTRECHT,
        observedAt: IMPORT_OBSERVED_AT,
        visibility: 'private',
        source: 'import',
        importBatchId: batch.id,
      },
    ]);
  });

  it('sets createdAt to the time of the import', async () => {
    const anna = await api.signUp();
    clock.set('2026-03-01T10:00:00Z');
    await importRows(anna, [{}]);
    expect((await listSightings(anna))[0]?.createdAt).toMatch(/^2026-03-01T10/);
  });

  it('makes the place name searchable', async () => {
    const anna = await api.signUp();
    await importRows(anna, [{ placeName: 'Noard-Fryslân' }]);
    expect(await listSightings(anna, 'q=fryslan')).toHaveLength(1);
  });

  it('stores a row without a position', async () => {
    const anna = await api.signUp();
    await importRows(anna, [{ lat: null, lng: null }]);
    expect(await listSightings(anna)).toMatchObject([{ lat: null, lng: null, placeName: null }]);
  });

  it('stores visibility public as friends', async () => {
    const anna = await api.signUp();
    await importRows(anna, [{ visibility: 'public' }]);
    expect(await listSightings(anna)).toMatchObject([{ visibility: 'friends' }]);
  });

  it.each(['/feed', '/radar?mode=nationwide&filter=wish,rare', '/notifications'])(
    "keeps a recent rarity out of a friend's %s",
    async (path) => {
      const [anna, bram] = await Promise.all([api.signUp(), api.signUp()]);
      await befriend(anna, bram);
      await bram.put(`/me/wishes/${BIRD.rarity4}`);
      await importRows(anna, [
        { speciesId: BIRD.rarity4, observedAt: clock.now().toISOString(), visibility: 'public' },
      ]);
      await jobsDone();
      expect(JSON.stringify(await bram.get(path))).not.toContain(BIRD.rarity4);
    },
  );
});

describe('duplicate matching', () => {
  const withoutPosition = { lat: null, lng: null };

  it.each([
    ['the same minute', { observedAt: '2020-06-15T08:00:59Z' }, 1],
    ['the same minute in another UTC offset', { observedAt: '2020-06-15T10:00:00+02:00' }, 1],
    ['the next minute', { observedAt: '2020-06-15T08:01:00Z' }, 0],
    ['a distance of 99 m', moveNorth(0.099), 1],
    ['a distance of 101 m', moveNorth(0.101), 0],
    ['another species', { speciesId: BIRD.lapwing }, 0],
    ['no position, on the same Amsterdam day', { ...withoutPosition, observedAt: '2020-06-14T22:00:00Z' }, 1],
    ['no position, on the next Amsterdam day', { ...withoutPosition, observedAt: '2020-06-15T22:00:00Z' }, 0],
    [
      'an estimated position',
      { ...moveNorth(5), isPositionEstimated: true, observedAt: '2020-06-15T10:00:00Z' },
      1,
    ],
  ])('compares a stored sighting with a row that has %s', async (_description, row, expectedDuplicates) => {
    const anna = await api.signUp();
    await anna.log({ observedAt: IMPORT_OBSERVED_AT });
    expect(await importRows(anna, [row])).toMatchObject({
      duplicates: expectedDuplicates,
      imported: 1 - expectedDuplicates,
    });
  });

  it('matches rows within one batch', async () => {
    const anna = await api.signUp();
    const batch = await importRows(anna, [{}, moveNorth(0.06), moveNorth(0.12)]);
    expect(batch).toMatchObject({ rowsTotal: 3, imported: 2, duplicates: 1, failed: 0 });
  });

  it('prefers a row with a position to an earlier row without one', async () => {
    const anna = await api.signUp();
    await importRows(anna, [withoutPosition, {}]);
    expect(await listSightings(anna)).toMatchObject([UTRECHT]);
  });

  it("ignores other users' sightings", async () => {
    const [anna, bram] = await Promise.all([api.signUp(), api.signUp()]);
    await bram.log({ observedAt: IMPORT_OBSERVED_AT });
    expect(await importRows(anna, [{}])).toMatchObject({ imported: 1 });
  });
});

describe('atomicity and idempotency', () => {
  it('imports once when the same request arrives concurrently', async () => {
    const anna = await api.signUp();
    const request = createImportRequest([{}]);
    const batches = await Promise.all([1, 2, 3].map(() => anna.post<ImportBatch>('/imports', request)));
    expect(batches.map(({ imported }) => imported)).toEqual([1, 1, 1]);
    expect(await listSightings(anna)).toHaveLength(1);
  });

  it('imports once when the same rows arrive concurrently under different ids', async () => {
    const anna = await api.signUp();
    await Promise.all([1, 2, 3].map(() => importRows(anna, [{}])));
    expect(await listSightings(anna)).toHaveLength(1);
  });

  it("rejects the id of another user's batch", async () => {
    const [anna, bram] = await Promise.all([api.signUp(), api.signUp()]);
    const { id } = await importRows(anna, [{}]);
    const response = await bram.refusal('POST', '/imports', createImportRequest([{}], { id }));
    expect(response).toMatchObject({ status: 409, code: 'id_taken' });
  });

  it('stores nothing when the database rejects a row in the last chunk', async () => {
    const anna = await api.signUp();
    await database.rows(sql`ALTER TABLE sighting ADD CONSTRAINT injected_failure CHECK (note <> 'fail')`);
    onTestFinished(async () => {
      await database.rows(sql`ALTER TABLE sighting DROP CONSTRAINT injected_failure`);
    });
    const rows = Array.from({ length: INSERT_CHUNK_SIZE }, (_, index) => moveNorth(0.2 * (index + 1)));
    const response = await anna.send('POST', '/imports', createImportRequest([...rows, { note: 'fail' }]));
    expect(response.status).toBe(500);
    expect(await listSightings(anna)).toEqual([]);
    expect(await anna.get('/imports')).toMatchObject({ items: [] });
  });
});

describe('request validation', () => {
  const postRawBody = (body: string, token = '') =>
    fetch(`${api.url}/imports`, {
      method: 'POST',
      body,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    });

  it('authenticates before it parses the body', async () => {
    expect((await postRawBody('{not json')).status).toBe(401);
  });

  it('rejects malformed JSON', async () => {
    const anna = await api.signUp();
    expect((await postRawBody('{not json', anna.token)).status).toBe(400);
  });

  it('rejects a body above the size limit', async () => {
    const anna = await api.signUp();
    expect((await postRawBody(' '.repeat(LIMITS.importBytes + 1), anna.token)).status).toBe(413);
  });

  it('rejects more rows than the limit', async () => {
    const anna = await api.signUp();
    const request = { ...createImportRequest([]), rows: Array<object>(LIMITS.importRows + 1).fill({}) };
    expect(await anna.refusal('POST', '/imports', request)).toMatchObject({ status: 413, code: 'too_large' });
  });

  it.each([[{ count: 0 }], [{ lat: null }], [{ observedAt: 'yesterday' }], [{ note: '\0' }]])(
    'names the index of a row with %o',
    async (row) => {
      const anna = await api.signUp();
      const { status, message } = await anna.refusal('POST', '/imports', createImportRequest([{}, row]));
      expect(status).toBe(400);
      expect(message).toContain('rows.1');
    },
  );
});
