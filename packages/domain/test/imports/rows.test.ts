import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/rules/limits.ts';
import { createCsv, readRow, readRows } from './support.ts';

describe('cell values', () => {
  it.each([
    '2021/03/19',
    '20210319',
    '19.03.2021',
    '3/19/21',
    '19 Mar 2021',
    '19-mrt-21',
    '19 maart 2021',
    'March 19, 2021',
    '44274',
    '2021-03-19 00:00:00',
  ])('parses the date %s', async (date) => {
    expect(await readRow({ date })).toMatchObject({ observedAt: '2021-03-19T07:00:00Z' });
  });

  it('accepts a row dated today without a time when it is read before noon', async () => {
    const now = new Date('2020-06-15T07:00:00Z');
    const rows = await readRows(createCsv([{ date: '2020-06-15', time: '' }]), { now });
    expect(rows).toMatchObject([{ observedAt: '2020-06-15T07:00:00Z', reason: null }]);
  });

  it('resolves a two-digit year to the past', async () => {
    expect(await readRow({ date: '4-Jul-98' })).toMatchObject({ observedAt: '1998-07-04T06:00:00Z' });
  });

  it.each(['2500', '2,500', '2.500', '2\u00a0500', '2500.0', '2.5E+03'])(
    'parses the count %s',
    async (number) => {
      expect(await readRow({ number })).toMatchObject({ count: 2500 });
    },
  );

  it.each([
    [{ date: '2021-02-30' }, 'invalidDate', '2021-02-30'],
    [{ date: '1899-12-31' }, 'invalidDate', '1899-12-31'],
    [{ time: '25:00' }, 'invalidTime', '25:00'],
    [{ number: '1.5' }, 'invalidCount', '1.5'],
    [{ number: '-1' }, 'invalidCount', '-1'],
    [{ lat: '52.457.312' }, 'invalidPosition', '52.457.312; 5.1'],
    [{ lat: '421687', lng: '114075' }, 'invalidPosition', '421687; 114075'],
    [{ lat: '' }, 'invalidPosition', '; 5.1'],
    [{ 'is certain': 'maybe' }, 'invalidBoolean', 'maybe'],
    [{ 'species name': '', 'scientific name': '' }, 'missingName', ''],
    [{ date: '2030-01-01' }, 'inFuture', ''],
    [{ 'is certain': 'ONWAAR' }, 'uncertain', ''],
  ])('skips a row with %o as %s', async (cells, reason, invalidValue) => {
    expect(await readRow(cells)).toMatchObject({ speciesId: null, reason, invalidValue });
  });

  it('treats an unknown obscurity value as obscured', async () => {
    expect(await readRow({ obscurity: 'hidden' })).toMatchObject({ flags: ['obscured'] });
  });

  it('truncates a long note without splitting a surrogate pair', async () => {
    expect(await readRow({ notes: '🐦'.repeat(LIMITS.noteLength) })).toMatchObject({
      note: `${'🐦'.repeat(499)}…`,
      flags: ['noteTruncated'],
    });
  });
});

describe('table structure', () => {
  it('counts title and empty rows in the row number', async () => {
    expect(await readRows(`My birds\n\n${createCsv([{}])}`)).toMatchObject([{ rowNumber: 4 }]);
  });

  it.each([',', ', '])(
    'parses a quoted cell after "%s" in a file with padded delimiters',
    async (delimiter) => {
      const rows = await readRows(`species, date, notes\nMerel, 2020-01-01${delimiter}"Loud, ""new"" song"`);
      expect(rows).toMatchObject([{ note: 'Loud, "new" song', reason: null }]);
    },
  );

  it('ignores the repeated header of concatenated exports', async () => {
    expect(await readRows(`${createCsv([{}])}\n${createCsv([{}])}`)).toHaveLength(2);
  });

  it('skips a row with more cells than the header', async () => {
    const rows = await readRows(`${createCsv([{}, {}])},extra`);
    expect(rows[1]?.reason).toBe('malformedRow');
  });

  it('skips a row that ends before the obscurity column', async () => {
    const rows = await readRows(createCsv([{}, { obscurity: '9' }]).slice(0, -',9'.length));
    expect(rows[1]?.reason).toBe('malformedRow');
  });
});

describe('merging', () => {
  it('sums a subspecies and its species at the same time and place', async () => {
    const csv = createCsv([
      { 'scientific name': 'Limosa limosa', 'species name': '', number: '10' },
      { 'scientific name': 'Limosa limosa islandica', 'species name': '', number: '4' },
    ]);
    expect(await readRows(csv)).toMatchObject([{ count: 14 }, { reason: 'mergedIntoPreviousRow' }]);
  });

  it('carries the note and the privacy flag of a merged row over', async () => {
    const csv = createCsv([
      { id: '7', sex: 'M', notes: 'Male' },
      { id: '7', sex: 'F', notes: 'On the nest', obscurity: '5' },
    ]);
    const [firstRow] = await readRows(csv);
    expect(firstRow).toMatchObject({ note: 'Male\nOn the nest', flags: ['obscured', 'countSummed'] });
  });

  it.each([
    ['the same record id', '1'],
    ['another record id', '2'],
  ])('leaves an identical row with %s to duplicate matching', async (_description, id) => {
    const expectedRow = { count: 1, reason: null };
    expect(await readRows(createCsv([{ id: '1' }, { id }]))).toMatchObject([expectedRow, expectedRow]);
  });
});
