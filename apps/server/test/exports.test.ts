import { randomUUID } from 'node:crypto';
import { addDays, amsterdamDay, type Page, type Sighting } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { buildImportRequest, readImportFile, type ImportBatch } from '@kievit/domain/imports';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { importRows } from '../../../test/support/imports.ts';
import { sql } from '../src/database/database.ts';
import { EXCLUDED_TABLES, EXPORT_SECTIONS } from '../src/exports/export-sections.ts';
import { PhotoFiles } from '../src/photos/photo-files.ts';
import { befriend, BIRD, jpeg, startTestServer, type Account } from './support/index.ts';

const { api, app, clock, database, jobsDone } = await startTestServer();

const downloadFile = async (account: Account, path: string) =>
  Buffer.from(await (await account.send('GET', path)).arrayBuffer());
const downloadCsv = (account: Account) => downloadFile(account, '/me/export.csv');
const parseCsv = (csv: Buffer) => parse<Record<string, string>>(csv, { columns: true, bom: true });

async function downloadArchive(account: Account) {
  const entries = unzipSync(await downloadFile(account, '/me/export.zip'));
  const readText = (name: string) => new TextDecoder().decode(entries[name]);
  return {
    entries,
    allText: Object.keys(entries).map(readText).join('\n'),
    readJson: (name: string): unknown => JSON.parse(readText(name)),
  };
}

async function importFile(account: Account, bytes: Uint8Array) {
  const file = await readImportFile(bytes, {
    sourceKind: 'recordingSiteA',
    catalogue: BUNDLED_SPECIES,
    now: clock.now(),
  });
  const request = buildImportRequest({
    ...file,
    id: randomUUID(),
    fileName: 'export',
    visibility: 'friends',
  });
  return account.post<ImportBatch>('/imports', request);
}

async function createFriends() {
  const [anna, bram] = await Promise.all([api.signUp('Anna'), api.signUp('Bram')]);
  await befriend(anna, bram);
  return { anna, bram };
}

describe('CSV export', () => {
  it("contains the caller's own sightings in Amsterdam time", async () => {
    const { anna, bram } = await createFriends();
    await Promise.all([anna.log({ observedAt: '2020-12-31T23:30:00Z' }), bram.log()]);
    expect(parseCsv(await downloadCsv(anna))).toMatchObject([
      { date: '2021-01-01', time: '00:30:00', 'species name': 'Grey Heron', location: 'Utrecht' },
    ]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+31 6', "'+31 6"],
    ['-2', "'-2"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['a;=1+1', "a;'=1+1"],
    ['a\n=1+1', "a\n'=1+1"],
  ])('escapes the note %j so that a spreadsheet does not evaluate it', async (note, expectedCell) => {
    const anna = await api.signUp();
    await anna.log({ note });
    expect(parseCsv(await downloadCsv(anna))).toMatchObject([{ notes: expectedCell }]);
  });

  it('round-trips into another account', async () => {
    const { anna, bram } = await createFriends();
    const fields = {
      speciesId: BIRD.bluethroat,
      observedAt: '2020-10-25T01:30:00.000Z',
      lat: -33.918861,
      lng: 18.4233,
      count: 12,
      placeName: "'s-Hertogenbosch",
      note: '=één, "twee"\n- drie',
      visibility: 'private',
    } as const;
    await anna.log(fields);
    await importFile(bram, await downloadCsv(anna));
    expect((await bram.get<Page<Sighting>>('/me/sightings')).items).toMatchObject([fields]);
  });

  it.each(['csv', 'zip'])(
    'yields only duplicates when export.%s is imported into its own account',
    async (format) => {
      const anna = await api.signUp();
      await Promise.all([anna.log(), importRows(anna, [{ lat: null, lng: null }])]);
      const batch = await importFile(anna, await downloadFile(anna, `/me/export.${format}`));
      expect(batch).toMatchObject({ rowsTotal: 2, duplicates: 2 });
    },
  );
});

describe('ZIP export', () => {
  it('exports or explicitly excludes every table that refers to app_user, directly or transitively', async () => {
    const referringTables = await database.rows<{ name: string }>(sql`
      WITH RECURSIVE referring(table_oid) AS (
        SELECT 'app_user'::regclass::oid
        UNION
        SELECT conrelid FROM pg_constraint JOIN referring ON confrelid = table_oid)
      SELECT table_oid::regclass::text AS name FROM referring`);
    const exportedTables = ['app_user', ...EXPORT_SECTIONS.flatMap(({ tables }) => tables)];
    expect(referringTables.map(({ name }) => name).sort()).toEqual(
      [...exportedTables, ...Object.keys(EXCLUDED_TABLES)].sort(),
    );
  });

  it('contains a JSON array for every section of a new account', async () => {
    const { readJson } = await downloadArchive(await api.signUp());
    for (const { fileName } of EXPORT_SECTIONS) expect(readJson(fileName), fileName).toBeInstanceOf(Array);
  });

  it('contains the account', async () => {
    const anna = await api.signUp('Anna');
    const { readJson } = await downloadArchive(anna);
    expect(readJson('account.json')).toMatchObject({ email: anna.email, displayName: 'Anna' });
  });

  it('contains every sighting when they span several pages with one timestamp', async () => {
    const anna = await api.signUp();
    await importRows(
      anna,
      Array.from({ length: 2100 }, (_, index) => ({ lat: index / 100 })),
    );
    expect((await downloadArchive(anna)).readJson('sightings.json')).toHaveLength(2100);
  });

  it('contains each photo at full size', async () => {
    const anna = await api.signUp();
    const { id } = await anna.upload(await jpeg(900, 700));
    const { entries } = await downloadArchive(anna);
    expect(entries[`photos/${id}.jpg`]).toEqual(new Uint8Array(await downloadFile(anna, `/photos/${id}`)));
  });

  it('completes when the file of a photo is missing', async () => {
    const anna = await api.signUp();
    const { id } = await anna.upload(await jpeg());
    const photoFiles = app.get(PhotoFiles);
    await photoFiles.remove(photoFiles.pathOf(anna.id, id));
    expect((await downloadArchive(anna)).readJson('photos.json')).toMatchObject([{ id }]);
  });

  it("contains the caller's cups with their score", async () => {
    const anna = await api.signUp();
    const today = amsterdamDay(clock.now());
    const cup = { name: 'Winter cup', type: 'mostSpecies', startDate: today, endDate: addDays(today, 7) };
    await anna.post('/cups', { ...cup, inviteeIds: [] });
    await anna.log();
    const { readJson } = await downloadArchive(anna);
    expect(readJson('cups.json')).toMatchObject([
      { ...cup, score: 1, pointsBySpecies: { [BIRD.greyHeron]: 1 } },
    ]);
  });

  it('contains rows that await mapping', async () => {
    const anna = await api.signUp();
    await importRows(anna, [{ speciesId: null, note: 'On holiday' }]);
    const { readJson } = await downloadArchive(anna);
    expect(readJson('import-rows.json')).toMatchObject([{ payload: { note: 'On holiday' } }]);
  });

  it("contains the caller's own comments only", async () => {
    const { anna, bram } = await createFriends();
    const { id } = await anna.log();
    await bram.post(`/sightings/${id}/comments`, { text: 'By Bram' });
    await anna.post(`/sightings/${id}/comments`, { text: 'By Anna' });
    expect((await downloadArchive(anna)).readJson('comments.json')).toMatchObject([{ text: 'By Anna' }]);
  });

  it("contains a friend's name but none of their private data", async () => {
    const { anna, bram } = await createFriends();
    await bram.patch('/me', { homeLat: 51.987654, homeLng: 5.5, pushToken: 'bram-push-token' });
    const sighting = await bram.log({ lat: 52.876543, note: 'Nest site', visibility: 'friends' });
    await anna.put(`/sightings/${sighting.id}/like`);
    const { allText } = await downloadArchive(anna);
    expect(allText).toContain('Bram');
    for (const privateValue of [bram.email, '51.987654', 'bram-push-token', '52.876543', 'Nest site']) {
      expect(allText).not.toContain(privateValue);
    }
  });

  it('does not reveal who blocked the caller', async () => {
    const [anna, bram] = await Promise.all([api.signUp(), api.signUp()]);
    await bram.put(`/blocks/${anna.id}`);
    expect((await downloadArchive(anna)).allText).not.toContain(bram.id);
  });

  it('withholds the subject of a notification whose sighting was made private', async () => {
    const [anna, bram] = await Promise.all([api.signUp(), api.signUp()]);
    await anna.put(`/me/wishes/${BIRD.bluethroat}`);
    const { id } = await bram.log({ speciesId: BIRD.bluethroat });
    await jobsDone();
    await bram.patch(`/sightings/${id}`, { visibility: 'private' });
    const { readJson } = await downloadArchive(anna);
    expect(readJson('notifications.json')).toMatchObject([{ kind: 'wish', subject: null }]);
  });
});
