/** The CSV export. It lives beside the reader because the two must agree on headers and escaping. */
import Papa from 'papaparse';
import type { Sighting } from '../contracts/sightings.ts';
import { MINUTE_MS, toAmsterdam } from '../rules/amsterdam-time.ts';

export interface CsvSighting extends Pick<
  Sighting,
  'id' | 'lat' | 'lng' | 'count' | 'placeName' | 'note' | 'visibility'
> {
  observedAt: Date;
  commonName: string;
  scientificName: string;
  isPositionEstimated?: boolean;
}

const HEADERS = [
  'date',
  'time',
  'species name',
  'scientific name',
  'number',
  'location',
  'lat',
  'lng',
  'notes',
  'visibility',
  'utc offset minutes',
  'kievit id',
  'position estimated',
] as const;

/** Without the byte order mark, Excel decodes the file as Windows-1252. */
export const SIGHTINGS_CSV_HEADER = `\ufeff${HEADERS.join(',')}\r\n`;

// Excel with Dutch regional settings splits on semicolons and ignores the quotes of a comma-separated file,
// so a cell can also start after a semicolon, tab or line break. Papa Parse's `escapeFormulae` misses those.
const FORMULA_START = /(^|[;\t\r\n])(?=['" ]*[=+\-@])/g;
const ESCAPED_FORMULA_START = /(^|[;\t\r\n])'(?=['" ]*[=+\-@])/g;

const escapeFormulas = (text: string) => text.replace(FORMULA_START, "$1'");
export const unescapeFormulas = (text: string) => text.replace(ESCAPED_FORMULA_START, '$1');

function createCsvRow(sighting: CsvSighting): Record<(typeof HEADERS)[number], string | number | null> {
  const { year, month, day, hour, minute, second } = toAmsterdam(sighting.observedAt);
  const localTime = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  return {
    date: localTime.toISOString().slice(0, 10),
    time: localTime.toISOString().slice(11, 19),
    'species name': escapeFormulas(sighting.commonName),
    'scientific name': escapeFormulas(sighting.scientificName),
    number: sighting.count,
    location: escapeFormulas(sighting.placeName ?? ''),
    lat: sighting.lat,
    lng: sighting.lng,
    notes: escapeFormulas(sighting.note),
    visibility: sighting.visibility,
    'utc offset minutes': Math.round((localTime.getTime() - sighting.observedAt.getTime()) / MINUTE_MS),
    'kievit id': sighting.id,
    'position estimated': String(sighting.isPositionEstimated ?? false),
  };
}

/** Returns complete CSV lines, to be appended to `SIGHTINGS_CSV_HEADER`. */
export function formatSightingsCsvRows(sightings: readonly CsvSighting[]): string {
  if (sightings.length === 0) return '';
  return `${Papa.unparse(sightings.map(createCsvRow), { columns: [...HEADERS], header: false })}\r\n`;
}
