import { foldName } from '../rules/name-search.ts';
import type { SourceKind } from './contracts.ts';
import { ImportFileError } from './import-file-error.ts';

/** The headers that each field has across all sources, in order of precedence. Compared after `foldName`. */
const HEADERS_BY_FIELD = {
  recordId: ['id'],
  scientificName: ['scientific name', 'wetenschappelijke naam'],
  commonName: ['species name', 'common name', 'species', 'soortnaam', 'soort', 'name', 'naam'],
  speciesGroup: ['species group', 'soortgroep', 'group'],
  date: ['date', 'date first observed', 'datum'],
  time: ['time', 'tijd'],
  utcOffsetMinutes: ['utc offset minutes'],
  count: ['number', 'count', 'aantal'],
  sex: ['sex', 'geslacht'],
  lifeStage: ['life stage', 'levensstadium'],
  activity: ['activity', 'gedrag'],
  location: ['location', 'locatie'],
  regionCode: ['state/province', 's/p'],
  lat: ['lat', 'latitude', 'breedtegraad'],
  lng: ['lng', 'longitude', 'lon', 'lengtegraad'],
  isPositionEstimated: ['position estimated'],
  note: ['notes', 'note', 'observation details', 'species comments', 'opmerkingen', 'toelichting'],
  checklistNote: ['checklist comments'],
  isCertain: ['is certain', 'zeker'],
  isEscape: ['is escape', 'escape'],
  exoticCode: ['exotic'],
  obscurity: ['obscurity', 'vervaging'],
  embargoDate: ['embargo date', 'embargodatum', 'embargo'],
  visibility: ['visibility'],
};

export type Field = keyof typeof HEADERS_BY_FIELD;
export const FIELDS = Object.keys(HEADERS_BY_FIELD) as Field[];
export type ColumnIndexes = Partial<Record<Field, number>>;

export interface Layout {
  /** Null where the header does not identify one of the three sources. */
  sourceKind: SourceKind | null;
  /** Headers that together identify the layout. */
  signature: string[];
  /** Fields whose absence would silently lose data, each with the header that the source gives it. */
  requiredHeaders: Partial<Record<Field, string>>;
  textFormat?: 'html' | 'formulaEscaped';
  /** The source writes dates as MM-DD-YYYY. */
  hasMonthFirstDates?: boolean;
}

const WAARNEMING_HEADERS = { date: 'date', time: 'time', count: 'number', lat: 'lat', lng: 'lng' };

const KIEVIT_EXPORT: Layout = {
  sourceKind: null,
  signature: ['kievit id'],
  requiredHeaders: WAARNEMING_HEADERS,
  textFormat: 'formulaEscaped',
};
const WAARNEMING_OBSERVATIONS: Layout = {
  sourceKind: 'recordingSiteA',
  signature: ['species group'],
  requiredHeaders: WAARNEMING_HEADERS,
};
const WAARNEMING_SPECIES_LIST: Layout = {
  sourceKind: 'recordingSiteA',
  signature: ['number of observations'],
  requiredHeaders: { date: 'date first observed' },
};
const EBIRD_DATA: Layout = {
  sourceKind: 'recordingSiteB',
  signature: ['Submission ID'],
  requiredHeaders: { date: 'Date', time: 'Time', count: 'Count', lat: 'Latitude', lng: 'Longitude' },
  textFormat: 'html',
};
const EBIRD_LEGACY_DATA: Layout = {
  ...EBIRD_DATA,
  signature: ['Submission ID', 'Species Comments'],
  hasMonthFirstDates: true,
};
const MERLIN_LIFE_LIST: Layout = {
  sourceKind: 'idApp',
  signature: ['SubID'],
  requiredHeaders: { date: 'Date' },
};
/** Any table with a species and a date column, such as an export from which columns were removed. */
const GENERIC_TABLE: Layout = { sourceKind: null, signature: [], requiredHeaders: {} };

/** The first matching layout applies, so a more specific signature precedes a more general one. */
const LAYOUTS = [
  KIEVIT_EXPORT,
  WAARNEMING_OBSERVATIONS,
  WAARNEMING_SPECIES_LIST,
  EBIRD_LEGACY_DATA,
  EBIRD_DATA,
  MERLIN_LIFE_LIST,
];

const FOLDED_HEADERS = FIELDS.map((field) => ({ field, names: HEADERS_BY_FIELD[field].map(foldName) }));

export function findColumnIndexes(headers: readonly string[]): ColumnIndexes {
  const foldedHeaders = headers.map(foldName);
  const columnIndexes: ColumnIndexes = {};
  for (const { field, names } of FOLDED_HEADERS) {
    const header = names.find((name) => foldedHeaders.includes(name));
    if (header) columnIndexes[field] = foldedHeaders.indexOf(header);
  }
  return columnIndexes;
}

function findMissingHeader(layout: Layout, columnIndexes: ColumnIndexes): string | undefined {
  const hasField = (field: Field) => columnIndexes[field] !== undefined;
  const missingField = FIELDS.find((field) => layout.requiredHeaders[field] && !hasField(field));
  if (missingField) return layout.requiredHeaders[missingField];
  if (!hasField('scientificName') && !hasField('commonName')) return 'scientific name';
  if (hasField('lat') !== hasField('lng')) return hasField('lat') ? 'lng' : 'lat';
  return undefined;
}

/** Throws `ImportFileError` if `headers` is not a supported header row or lacks a required column. */
export function detectLayout(headers: readonly string[]): Layout {
  const foldedHeaders = new Set(headers.map(foldName));
  const columnIndexes = findColumnIndexes(headers);
  const layout = LAYOUTS.find(({ signature }) =>
    signature.every((name) => foldedHeaders.has(foldName(name))),
  );
  const hasSpeciesColumn = 'scientificName' in columnIndexes || 'commonName' in columnIndexes;
  if (!layout && !(hasSpeciesColumn && 'date' in columnIndexes)) {
    throw new ImportFileError({ code: 'unknownFormat' });
  }
  const column = findMissingHeader(layout ?? GENERIC_TABLE, columnIndexes);
  if (column) throw new ImportFileError({ code: 'missingColumn', column });
  return layout ?? GENERIC_TABLE;
}
