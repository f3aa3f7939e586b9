import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/rules/limits.ts';
import { createCsv, findProblem, readFixture, readRows } from './support.ts';

const VALID_CSV = createCsv([{ notes: 'één' }]);
const VALID_BYTES = Buffer.from(VALID_CSV);

const createLongCsv = (rowCount: number) => `species,date\n${'Merel,2020-01-01\n'.repeat(rowCount)}`;

it.each([
  ['an empty file', '', 'noRows'],
  ['a header without rows', 'species,date\n', 'noRows'],
  ['Latin-1', Buffer.from(VALID_CSV, 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from(`\ufeff${VALID_CSV}`, 'utf16le'), 'notUtf8'],
  ['UTF-16 without a byte order mark', Buffer.from(createCsv([{}]), 'utf16le'), 'notUtf8'],
  ['an unrelated table', 'account,amount\n1,2\n', 'unknownFormat'],
  ['an iNaturalist export', 'id,observed_on,scientific_name\n1,2020-01-01,Pica pica\n', 'unknownFormat'],
  ['a workbook', zipSync({ 'xl/workbook.xml': VALID_BYTES }), 'noCsvInZip'],
  ['a ZIP with two CSV entries', zipSync({ 'a.csv': VALID_BYTES, 'b.csv': VALID_BYTES }), 'multipleCsvInZip'],
  ['a truncated ZIP', readFixture('ebird-mydata-23col.zip').subarray(0, 500), 'corruptZip'],
])('rejects %s', async (_description, content, expectedCode) => {
  expect(await findProblem(content)).toEqual({ code: expectedCode });
});

it('ignores the metadata entry that macOS adds to a ZIP', async () => {
  const archive = zipSync({ 'a.csv': VALID_BYTES, '__MACOSX/._a.csv': new Uint8Array(4) });
  expect(await readRows(archive)).toHaveLength(1);
});

it('names a missing required column', async () => {
  const csv = VALID_CSV.replace(',time,', ',renamed,');
  expect(await findProblem(csv)).toEqual({ code: 'missingColumn', column: 'time' });
});

it('names the row of an unbalanced quote', async () => {
  const csv = `${createLongCsv(10_000)}"Merel,2020-01-02\nMerel,2020-01-03\n`;
  expect(await findProblem(csv)).toEqual({ code: 'unbalancedQuotes', rowNumber: 10_002 });
});

it('names the first invalid cell when no row can be parsed', async () => {
  const problem = await findProblem(createCsv([{ number: 'many' }, { number: 'few' }]));
  expect(problem).toEqual({ code: 'noReadableRows', reason: 'invalidCount', rowNumber: 2, value: 'many' });
});

describe('limits', () => {
  it('accepts the maximum row count', async () => {
    expect(await readRows(createLongCsv(LIMITS.importRows))).toHaveLength(LIMITS.importRows);
  });

  it('rejects one row more than the maximum', async () => {
    expect(await findProblem(createLongCsv(LIMITS.importRows + 1))).toEqual({ code: 'tooManyRows' });
  });

  it('rejects a file above the size limit', async () => {
    expect(await findProblem(new Uint8Array(LIMITS.importBytes + 1))).toEqual({ code: 'fileTooLarge' });
  });

  it('applies the size limit to the uncompressed size of a ZIP entry', async () => {
    const archive = zipSync({ 'a.csv': new Uint8Array(LIMITS.importBytes + 1) }, { level: 1 });
    expect(await findProblem(archive)).toEqual({ code: 'fileTooLarge' });
  });
});

describe('order of day and month', () => {
  const ambiguousCsv = createCsv([{ date: '5-5-2020' }, { date: '3-4-2020' }]);

  it('reports both interpretations of an ambiguous date', async () => {
    expect(await findProblem(ambiguousCsv)).toEqual({
      code: 'ambiguousDateOrder',
      rowNumber: 3,
      value: '3-4-2020',
      dayFirstDate: '2020-04-03',
      monthFirstDate: '2020-03-04',
    });
  });

  it.each([
    ['dayFirst', '2020-04-03T06:00:00Z'],
    ['monthFirst', '2020-03-04T07:00:00Z'],
  ] as const)('applies dateOrder %s to ambiguous dates', async (dateOrder, expectedInstant) => {
    const rows = await readRows(ambiguousCsv, { dateOrder });
    expect(rows[1]?.observedAt).toBe(expectedInstant);
  });

  it('rejects a file that uses both orders', async () => {
    const problem = await findProblem(createCsv([{ date: '13/1/2020' }, { date: '1/13/2020' }]));
    expect(problem).toMatchObject({ code: 'mixedDateOrder', monthFirstCell: { rowNumber: 3 } });
  });

  it('reads an unmodified legacy eBird file as month-first without other evidence', async () => {
    const [header, firstRow] = readFixture('ebird-mydata-21col.csv').toString().split('\n');
    expect(await readRows([header, firstRow].join('\n'))).toMatchObject([
      { observedAt: '2016-03-04T09:15:00Z' },
    ]);
  });
});
