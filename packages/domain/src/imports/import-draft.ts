/** Turns parsed rows and the user's choices into the preview's totals and the request body. */
import type { Visibility } from '../contracts/sightings.ts';
import {
  MAX_LABEL_LENGTH,
  type ImportRow,
  type NewImport,
  type ReasonCount,
  type SkippedRow,
  type SkipReason,
  type UnmatchedName,
} from './contracts.ts';
import { estimatePosition } from './estimate-position.ts';
import { isImportable, isPrivacyFlag, type ParsedRow, type RowFlag } from './parse-row.ts';
import { sanitizeText } from './parse-values.ts';

export type ImportVisibility = Exclude<Visibility, 'public'>;

/** Species ids by `sourceName`. */
export type NameMappings = ReadonlyMap<string, string>;

export interface ImportSummary {
  sightingCount: number;
  speciesCount: number;
  /** Sightings that stay private whichever visibility is selected. */
  restrictedCount: number;
  flagCounts: ReadonlyMap<RowFlag, number>;
  reasonCounts: ReasonCount[];
}

const compareByRowCount = (a: { rowCount: number }, b: { rowCount: number }) => b.rowCount - a.rowCount;

function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Returns each unknown name once, the most frequent first. */
export function listUnmatchedNames(rows: readonly ParsedRow[]): UnmatchedName[] {
  const names = new Map<string, UnmatchedName>();
  for (const { reason, sourceName, commonName } of rows) {
    if (reason !== 'unknownSpecies') continue;
    names.set(sourceName, { sourceName, commonName, rowCount: (names.get(sourceName)?.rowCount ?? 0) + 1 });
  }
  return [...names.values()].sort(compareByRowCount);
}

export function applyMappings(rows: readonly ParsedRow[], mappings: NameMappings): ParsedRow[] {
  return rows.map((row) => {
    const speciesId = row.reason === 'unknownSpecies' ? mappings.get(row.sourceName) : undefined;
    return speciesId ? { ...row, speciesId, reason: null } : row;
  });
}

export function summarizeRows(rows: readonly ParsedRow[]): ImportSummary {
  const sightingRows = rows.filter(({ reason }) => reason === null);
  const flagCounts = new Map<RowFlag, number>();
  const reasonCounts = new Map<SkipReason, number>();
  for (const { reason, flags } of rows) {
    if (reason) incrementCount(reasonCounts, reason);
    else for (const flag of flags) incrementCount(flagCounts, flag);
  }
  return {
    sightingCount: sightingRows.length,
    speciesCount: new Set(sightingRows.map(({ speciesId }) => speciesId)).size,
    restrictedCount: sightingRows.filter(({ flags }) => flags.some(isPrivacyFlag)).length,
    flagCounts,
    reasonCounts: [...reasonCounts]
      .map(([reason, rowCount]) => ({ reason, rowCount }))
      .sort(compareByRowCount),
  };
}

export function listSkippedRows(rows: readonly ParsedRow[]): SkippedRow[] {
  return rows.flatMap(({ rowNumber, sourceName, commonName, reason, invalidValue }) =>
    reason ? { rowNumber, sourceName, commonName, reason, invalidValue } : [],
  );
}

function createImportRow(row: ParsedRow, visibility: ImportVisibility): ImportRow {
  const { rowNumber, speciesId, sourceName, observedAt, count } = row;
  if (observedAt === null || count === null) {
    throw new Error(`Importable row ${rowNumber} has no observedAt or count`);
  }
  const position = row.position ?? estimatePosition(row.placeName, row.regionCode);
  // Undefined properties are left out of the JSON body, which matters at 50,000 rows.
  return {
    rowNumber,
    speciesId,
    sourceName,
    commonName: speciesId ? undefined : row.commonName,
    observedAt,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    isPositionEstimated: position && row.flags.includes('noCoordinates') ? true : undefined,
    count,
    placeName: row.placeName || undefined,
    note: row.note || undefined,
    visibility: row.flags.some(isPrivacyFlag) ? 'private' : visibility,
  };
}

export interface ImportDraft extends Pick<NewImport, 'id' | 'sourceKind' | 'fileName'> {
  rows: readonly ParsedRow[];
  visibility: ImportVisibility;
}

/** Every row of the draft ends up in either `rows` or `skippedRows`. */
export function buildImportRequest({ id, sourceKind, fileName, rows, visibility }: ImportDraft): NewImport {
  return {
    id,
    sourceKind,
    fileName: sanitizeText(fileName, MAX_LABEL_LENGTH),
    rows: rows.filter(isImportable).map((row) => createImportRow(row, visibility)),
    skippedRows: listSkippedRows(rows.filter((row) => !isImportable(row))),
  };
}
