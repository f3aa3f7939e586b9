import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { estimatePosition } from '../../src/imports/estimate-position.ts';
import {
  applyMappings,
  buildImportRequest,
  formatSightingsCsvRows,
  listUnmatchedNames,
  SIGHTINGS_CSV_HEADER,
  summarizeRows,
} from '../../src/imports/index.ts';
import { createCsv, readContent, readFixture, readRows } from './support.ts';

async function buildFixtureRequest(fileName: string) {
  const file = await readContent(readFixture(fileName));
  return buildImportRequest({ ...file, id: randomUUID(), fileName, visibility: 'friends' });
}

describe('estimatePosition', () => {
  it.each([
    ['Bandijk, Werkendam NL-Noord-Brabant (51.7823,4.7941)', 'NL-NB', { lat: 51.7823, lng: 4.7941 }],
    ['Bandijk (51,782, 4,794)', 'NL-NB', { lat: 51.782, lng: 4.794 }],
    ['Lodge (-24.9945,31.5912)', 'ZA-MP', { lat: -24.9945, lng: 31.5912 }],
    ['Texel--De Slufter', 'NL-NH', { lat: 53.1448, lng: 4.8216 }],
    ['NP Dwingelderveld--Davidsplassen', 'NL-DR', { lat: 52.8081, lng: 6.4089 }],
    ['Bergen', 'NL-LI', { lat: 51.6, lng: 6.0333 }],
  ])('locates "%s" in %s', (locationText, regionCode, expectedPosition) => {
    expect(estimatePosition(locationText, regionCode)).toEqual(expectedPosition);
  });

  it.each([
    ['Bergen', 'NO-12'],
    ['Bergen', ''],
    ['My garden', 'NL-UT'],
    ['Texel--Zuidpier', 'NL-NH'],
  ])('returns null for "%s" in region "%s"', (locationText, regionCode) => {
    expect(estimatePosition(locationText, regionCode)).toBeNull();
  });
});

describe('buildImportRequest', () => {
  it('keeps obscured and embargoed rows private when friends is selected', async () => {
    const { rows } = await buildFixtureRequest('waarneming-40col-nl.csv');
    const privateRows = rows.filter(({ visibility }) => visibility === 'private');
    expect(privateRows.map(({ speciesId }) => speciesId)).toEqual(['grus-grus', 'jynx-torquilla']);
  });

  it('marks a position from the place list as estimated', async () => {
    const { rows } = await buildFixtureRequest('merlin-lifelist-13col.csv');
    expect(rows[0]).toMatchObject({ lat: 52.4333, lng: 5.4333, isPositionEstimated: true });
  });

  it.each([true, undefined])(
    'reads isPositionEstimated %s back from our own export',
    async (isPositionEstimated) => {
      const position = { lat: 52.1, lng: 5.1, isPositionEstimated };
      const sighting = {
        ...position,
        id: randomUUID(),
        observedAt: new Date('2020-06-15T10:00:00Z'),
        commonName: 'Grey Heron',
        scientificName: 'Ardea cinerea',
        count: 1,
        placeName: 'Utrecht',
        note: '',
        visibility: 'private',
      } as const;
      const file = await readContent(SIGHTINGS_CSV_HEADER + formatSightingsCsvRows([sighting]));
      const { rows } = buildImportRequest({ ...file, id: randomUUID(), fileName: '', visibility: 'private' });
      expect(rows).toMatchObject([position]);
    },
  );
});

describe('unmatched names', async () => {
  const toucanCells = { 'scientific name': 'Ramphastos toco', 'species name': 'Toco Toucan' };
  const rows = await readRows(createCsv([toucanCells, {}, { ...toucanCells, time: '09:00' }]));

  it('lists each name once with its row count', () => {
    expect(listUnmatchedNames(rows)).toEqual([
      { sourceName: 'Ramphastos toco', commonName: 'Toco Toucan', rowCount: 2 },
    ]);
  });

  it('applies one mapping to every row with that name', () => {
    const mappedRows = applyMappings(rows, new Map([['Ramphastos toco', 'pica-pica']]));
    expect(summarizeRows(mappedRows)).toMatchObject({ sightingCount: 3, speciesCount: 2, reasonCounts: [] });
  });
});
