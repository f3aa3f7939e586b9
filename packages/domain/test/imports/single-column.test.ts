import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { createCsv, readFixture, readRows } from './support.ts';

/** Opens and saves `csv` as a spreadsheet does whose list separator is the semicolon. */
function resaveWithSemicolons(csv: string): string {
  const rows = csv
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split(';'));
  const columnCount = Math.max(...rows.map((row) => row.length));
  const paddedRows = rows.map((row) => Array.from({ length: columnCount }, (_, index) => row[index] ?? ''));
  return Papa.unparse(paddedRows, { delimiter: ';' });
}

it.each([
  ['an eBird export', readFixture('ebird-mydata-23col.csv').toString()],
  ['a Waarneming.nl export', readFixture('waarneming-40col-nl.csv').toString()],
  ['a Merlin list', readFixture('merlin-lifelist-13col.csv').toString()],
  ['a note with a semicolon', createCsv([{ notes: 'One; two' }, {}])],
  ['a note with quotes, semicolons and a line break', createCsv([{ notes: 'One, "two"; three\nfour' }, {}])],
])('reads %s after a spreadsheet has saved each line as one cell', async (_description, csv) => {
  expect(await readRows(resaveWithSemicolons(csv))).toEqual(await readRows(csv));
});
