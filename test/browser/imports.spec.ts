import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { importRows } from '../support/imports.ts';
import { jpeg } from '../support/pictures.ts';
import { CHECKOUT } from '../support/server-process.ts';
import { BIRD, expect, listSightings, test, UTRECHT } from './fixtures.ts';
import { dropNextResponse } from './network-steps.ts';
import { button, expectAccessible, openTab } from './steps.ts';

const NEW_IMPORT = { path: '/imports/new?source=recordingSiteA' };
const HERON_NAMES = 'Blauwe Reiger,Ardea cinerea';

const createCsvRow = (date: string, names = HERON_NAMES) =>
  `${date},08:00,${names},1,Fryslân,${UTRECHT.lat},${UTRECHT.lng}`;
const createCsv = (rows: string[]) =>
  ['date,time,species name,scientific name,number,location,lat,lng', ...rows].join('\n');

const readFixture = (name: string) => readFile(join(CHECKOUT, 'packages/domain/test/fixtures/imports', name));
const getTotalTile = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function chooseFile(page: Page, content: string | Buffer, name = 'sightings.csv'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function confirmImport(page: Page): Promise<void> {
  await button(page, 'Confirm import').click();
  await expect(button(page, 'Go to my log')).toBeVisible();
}

async function downloadExport(page: Page, buttonName: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await download).path());
}

test('acceptance check 10: a 10-row CSV with 2 existing sightings reports 8 imported and 2 duplicates', async ({
  api,
  openApp,
}) => {
  const anna = await api.signUp();
  await anna.log({ observedAt: '2020-06-11T06:00:20Z' });
  await anna.log({ observedAt: '2020-06-15T06:00:00Z', lat: UTRECHT.lat + 0.0005 });
  const page = await openApp(anna);
  await openTab(page, 'Me');
  await button(page, 'Import').click();
  await expect(page.getByText('Nothing imported yet')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Waarneming.nl').click();
  await chooseFile(
    page,
    createCsv(Array.from({ length: 10 }, (_, index) => createCsvRow(`2020-06-1${index}`))),
  );
  await confirmImport(page);
  await expect(getTotalTile(page, 'Imported: 8')).toBeVisible();
  await expect(getTotalTile(page, 'Duplicates: 2')).toBeVisible();

  await button(page, 'Go to my log').click();
  await expect(page.getByRole('tab', { name: /^Log/, selected: true })).toBeVisible();
  expect(await listSightings(anna)).toHaveLength(10);
});

test("recognizes eBird's ZIP when another source is selected", async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), NEW_IMPORT);
  await chooseFile(page, await readFixture('ebird-mydata-23col.zip'), 'ebird.zip');
  await expect(page.getByText('This is a file from eBird')).toBeVisible();
  await expect(getTotalTile(page, 'Sightings: 12')).toBeVisible();
  await expectAccessible(page);
});

test('shares with friends on request, except obscured and embargoed rows', async ({ api, openApp }) => {
  const anna = await api.signUp();
  const page = await openApp(anna, NEW_IMPORT);
  await chooseFile(page, await readFixture('waarneming-33col-en.csv'));
  await page.getByRole('radio', { name: 'Friends' }).click();
  await confirmImport(page);
  const privateSightings = (await listSightings(anna)).filter(({ visibility }) => visibility !== 'friends');
  expect(privateSightings).toMatchObject([{ speciesId: 'botaurus-stellaris', visibility: 'private' }]);
});

test('lists the row number of a skipped row in the report', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), NEW_IMPORT);
  await chooseFile(page, await readFixture('waarneming-33col-en.csv'));
  await confirmImport(page);
  await expectAccessible(page);
  await button(page, 'Not a bird, 1 row').click();
  await expect(page.getByRole('dialog')).toContainText(/Red Fox.*Row 12/);
  await expectAccessible(page);
});

test('maps a name once in the preview, from the suggestions', async ({ api, openApp }) => {
  const anna = await api.signUp();
  const page = await openApp(anna, NEW_IMPORT);
  await chooseFile(
    page,
    createCsv(['2020-06-01', '2020-06-02'].map((date) => createCsvRow(date, 'Blauborst,'))),
  );
  await button(page, 'Link Blauborst to a species').click();
  await button(page.getByRole('dialog'), 'Bluethroat').click();
  await confirmImport(page);
  expect((await listSightings(anna)).map(({ speciesId }) => speciesId)).toEqual([
    BIRD.bluethroat,
    BIRD.bluethroat,
  ]);
});

test('confirms with 300 unmatched names and maps one from the report', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), NEW_IMPORT);
  const names = [...Array.from({ length: 299 }, (_, index) => `Tanager ${index},`), 'Blauborst,'];
  await chooseFile(page, createCsv(names.map((name) => createCsvRow('2020-06-01', name))));
  await confirmImport(page);

  await button(page, 'Show all 300 names').click();
  await page.getByLabel('Search these names').fill('blau');
  await expect(button(page, 'Link Blauborst to a species')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Link Blauborst to a species').click();
  await button(page, 'Bluethroat').click();
  await button(page, 'Add').click();
  await expect(page.getByText('No name matches')).toBeVisible();
  await button(page, 'Close').click();
  await expect(getTotalTile(page, 'Imported: 1')).toBeVisible();
});

test('imports once when the response is lost and the user retries', async ({ api, openApp }) => {
  const anna = await api.signUp();
  const page = await openApp(anna, NEW_IMPORT);
  await chooseFile(page, createCsv([createCsvRow('2020-06-01')]));
  await dropNextResponse(page, `${api.url}/imports`);
  await button(page, 'Confirm import').click();
  await button(page, 'Retry').click();
  await expect(getTotalTile(page, 'Imported: 1')).toBeVisible();
  expect(await anna.get('/imports')).toMatchObject({ items: [{ imported: 1 }] });
});

test("waits and imports without a tap when the server's import queue is full", async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), NEW_IMPORT);
  await chooseFile(page, createCsv([createCsvRow('2020-06-01')]));
  await page.route(`${api.url}/imports`, (route) =>
    route.fulfill({ status: 429, json: { code: 'too_often', message: 'The import queue is full.' } }),
  );
  await button(page, 'Confirm import').click();
  await expect(page.getByText('Many people are importing right now')).toBeVisible();
  await page.unroute(`${api.url}/imports`);
  await expect(getTotalTile(page, 'Imported: 1')).toBeVisible();
});

test('undoes an import from the list of past imports', async ({ api, openApp }) => {
  const anna = await api.signUp();
  await importRows(anna, [{}], { fileName: 'old.csv' });
  const page = await openApp(anna, { path: '/imports' });
  await button(page, 'Undo the import of old.csv').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'old.csv, Undone')).toBeVisible();
  expect(await listSightings(anna)).toEqual([]);
});

test('rejects a file that is not UTF-8 and names the remedy', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), NEW_IMPORT);
  await chooseFile(page, Buffer.from(createCsv([createCsvRow('2020-06-01')]), 'latin1'));
  await expect(page.getByRole('alert')).toContainText(/not saved as UTF-8.*“CSV UTF-8”/);
  await expectAccessible(page);
});

test('asks for the order of day and month when the file is ambiguous', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp(), NEW_IMPORT);
  await chooseFile(page, createCsv([createCsvRow('3/4/2020')]));
  await expect(button(page, '3 Apr 2020')).toBeVisible();
  await button(page, '4 Mar 2020').click();
  await expect(page.getByText('4 Mar 2020, 08:00')).toBeVisible();
});

test('exports the sightings as CSV', async ({ api, openApp }) => {
  const anna = await api.signUp();
  await anna.log({ observedAt: '2020-06-01T06:00:00Z', count: 2 });
  const page = await openApp(anna, { path: '/export' });
  const csv = await downloadExport(page, 'Export sightings');
  expect(csv.toString()).toContain('2020-06-01,08:00:00,Grey Heron,Ardea cinerea,2,');
  await expectAccessible(page);
});

test('exports the account as a ZIP with its photos', async ({ api, openApp }) => {
  const anna = await api.signUp();
  const photo = await anna.upload(await jpeg());
  const page = await openApp(anna, { path: '/export' });
  const entryNames = Object.keys(unzipSync(await downloadExport(page, 'Export everything')));
  expect(entryNames).toEqual(expect.arrayContaining(['account.json', `photos/${photo.id}.jpg`]));
});
