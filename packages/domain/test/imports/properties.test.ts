import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BUNDLED_SPECIES } from '../../src/catalogue/species.ts';
import {
  buildImportRequest,
  formatSightingsCsvRows,
  newImportSchema,
  matchDuplicates,
  SIGHTINGS_CSV_HEADER,
} from '../../src/imports/index.ts';
import { amsterdamDay } from '../../src/rules/amsterdam-time.ts';
import { distanceKm } from '../../src/rules/geo.ts';
import { createCsv, findProblem, NOW, readContent, readFixture, readRows } from './support.ts';

const instantArbitrary = fc
  .integer({ min: 0, max: NOW.getTime() / 1000 })
  .map((epochSeconds) => new Date(epochSeconds * 1000));
const dayArbitrary = instantArbitrary.map(amsterdamDay);
const degreesArbitrary = fc.integer({ min: 1, max: 89_000_000 }).map((microdegrees) => microdegrees / 1e6);
const textArbitrary = fc
  .string({ unit: fc.constantFrom('a', 'é', '🐦', ' ', ',', ';', '"', "'", '\n', '\t', '=', '-', '@', '+') })
  .map((text) => text.trim());

it('parses the same rows from any CSV dialect', async () => {
  const cellsArbitrary = fc.record({
    date: dayArbitrary,
    lat: degreesArbitrary.map(String),
    notes: textArbitrary,
  });
  const dialectArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(cellsArbitrary, { minLength: 1 }), dialectArbitrary, async (rows, dialect) => {
      const decimalCommaRows = rows.map((cells) => ({ ...cells, lat: cells.lat.replace('.', ',') }));
      const resavedCsv = `\ufeff${createCsv(decimalCommaRows, dialect)}`;
      expect(await readRows(resavedCsv)).toEqual(await readRows(createCsv(rows)));
    }),
  );
});

it('never swaps day and month silently', async () => {
  const formatArbitrary = fc.constantFrom('$3-$2-$1', '$2-$3-$1', '$3/$2/$1', '$2/$3/$1');
  await fc.assert(
    fc.asyncProperty(
      fc.array(dayArbitrary, { minLength: 1, maxLength: 3 }),
      formatArbitrary,
      async (days, format) => {
        const csv = createCsv(days.map((day) => ({ date: day.replace(/(\d+)-(\d+)-(\d+)/, format) })));
        fc.pre((await findProblem(csv))?.code !== 'ambiguousDateOrder');
        const rows = await readRows(csv);
        expect(rows.map(({ observedAt }) => amsterdamDay(observedAt ?? ''))).toEqual(days);
      },
    ),
  );
});

it('builds a valid request with every row from a corrupted file that it accepts', async () => {
  const csv = readFixture('ebird-mydata-23col.csv').toString();
  const indexArbitrary = fc.nat({ max: csv.length });
  await fc.assert(
    fc.asyncProperty(
      indexArbitrary,
      fc.nat(20),
      fc.string({ unit: 'binary' }),
      async (index, length, insertion) => {
        const corruptedCsv = csv.slice(0, index) + insertion + csv.slice(index + length);
        fc.pre((await findProblem(corruptedCsv)) === undefined);
        const file = await readContent(corruptedCsv);
        const request = buildImportRequest({
          ...file,
          id: randomUUID(),
          fileName: 'a.csv',
          visibility: 'private',
        });
        const { rows, skippedRows } = newImportSchema.parse(request);
        expect(rows.length + skippedRows.length).toBe(file.rows.length);
      },
    ),
  );
});

it('parses quoted multi-line cells wherever a chunk boundary falls', async () => {
  const notes = '"a",\n'.repeat(150).trim();
  const csv = createCsv(Array.from({ length: 150 }, () => ({ notes })));
  await fc.assert(
    fc.asyncProperty(fc.nat(1200), async (titleLength) => {
      const rows = await readRows(`${'#'.repeat(titleLength)}\n${csv}`);
      expect(rows.map(({ note }) => note)).toEqual(Array(150).fill(notes));
    }),
    { numRuns: 20 },
  );
});

it('reads back every field of our own CSV export', async () => {
  const repeatedHourArbitrary = fc.constantFrom(new Date('2025-10-26T00:30Z'), new Date('2025-10-26T01:30Z'));
  const sightingArbitrary = fc.record({
    id: fc.uuid(),
    observedAt: fc.oneof(instantArbitrary, repeatedHourArbitrary),
    lat: degreesArbitrary,
    lng: degreesArbitrary.map((degrees) => -degrees),
    count: fc.integer({ min: 1, max: 9999 }),
    placeName: textArbitrary,
    note: textArbitrary,
    visibility: fc.constantFrom('private', 'friends', 'public'),
  });
  await fc.assert(
    fc.asyncProperty(sightingArbitrary, fc.constantFrom(...BUNDLED_SPECIES), async (sighting, species) => {
      const csvRow = formatSightingsCsvRows([
        { ...sighting, commonName: species.nameNl, scientificName: species.sciName },
      ]);
      expect(await readRows(SIGHTINGS_CSV_HEADER + csvRow)).toMatchObject([
        {
          speciesId: species.id,
          observedAt: sighting.observedAt.toISOString().replace('.000', ''),
          position: { lat: sighting.lat, lng: sighting.lng },
          count: sighting.count,
          placeName: sighting.placeName,
          note: sighting.note,
          flags: sighting.visibility === 'private' ? ['private'] : [],
        },
      ]);
    }),
  );
});

it('removes the same duplicates as a pairwise comparison, anywhere on Earth', () => {
  const originArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 89 }),
    lng: fc.integer({ min: -180, max: 179 }),
  });
  const offsetArbitrary = fc.nat(300).map((step) => step / 100_000);
  const offsetsArbitrary = fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 20 });
  fc.assert(
    fc.property(originArbitrary, offsetsArbitrary, (origin, offsets) => {
      const rows = offsets.map(([latOffset, lngOffset]) => ({
        speciesId: 'pica-pica',
        observedAtMs: 0,
        lat: origin.lat + latOffset,
        lng: origin.lng + lngOffset,
      }));
      const expectedRows: typeof rows = [];
      for (const row of rows) {
        if (expectedRows.every((other) => distanceKm(other, row) > 0.1)) expectedRows.push(row);
      }
      expect(matchDuplicates(rows, []).uniqueRows).toEqual(expectedRows);
    }),
  );
});
