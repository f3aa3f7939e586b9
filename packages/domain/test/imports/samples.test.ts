import { describe, expect, it } from 'vitest';
import { speciesIdOf } from '../../src/contracts/species.ts';
import type { SourceKind } from '../../src/imports/index.ts';
import { readContent, readFixture, readRows } from './support.ts';

interface ExpectedResult {
  sourceKind: SourceKind;
  rows: { row: number; sciName: string | null; lat: number | null; lng: number | null }[];
}

describe.each([
  'waarneming-40col-nl.csv',
  'waarneming-40col-en.csv',
  'waarneming-33col-en.csv',
  'waarneming-resaved.csv',
  'waarneming-species-list.csv',
  'ebird-mydata-23col.csv',
  'ebird-mydata-23col.zip',
  'ebird-mydata-21col.csv',
  'merlin-lifelist-13col.csv',
  'merlin-lifelist-8col.csv',
])('%s', (fileName) => {
  const expectedFileName = fileName.replace(/\.\w+$/, '.expected.json');
  const expected = JSON.parse(readFixture(expectedFileName).toString()) as ExpectedResult;

  it('yields the expected rows', async () => {
    const expectedRows = expected.rows.map(({ row, sciName, lat, lng, ...fields }) => ({
      ...fields,
      rowNumber: row + 1,
      speciesId: sciName && speciesIdOf(sciName),
      position: lat === null ? null : { lat, lng },
    }));
    expect(await readRows(readFixture(fileName), { sourceKind: expected.sourceKind })).toMatchObject(
      expectedRows,
    );
  });

  it('is recognized when another source is selected', async () => {
    const otherSourceKind = expected.sourceKind === 'idApp' ? 'recordingSiteA' : 'idApp';
    const file = await readContent(readFixture(fileName), { sourceKind: otherSourceKind });
    expect(file.sourceKind).toBe(expected.sourceKind);
  });
});

describe('notes and place names', () => {
  it('preserves accents, quotes and line breaks', async () => {
    const rows = await readRows(readFixture('waarneming-40col-nl.csv'));
    expect(rows.slice(0, 3)).toMatchObject([
      { placeName: 'Oostvaardersplassen - Knardijk', note: 'Twee zingend, één met "witte ster"' },
      { placeName: 'Utrecht - Griftpark', note: '' },
      { placeName: 'Dwingelderveld - Davidsplassen', note: 'Roepend na het vuurwerk\nDaarna stil' },
    ]);
  });

  it("converts the HTML of eBird's checklist comments to text", async () => {
    const rows = await readRows(readFixture('ebird-mydata-21col.csv'));
    expect(rows[4]?.note).toBe('Calm evening\nLow water, few people');
  });
});
