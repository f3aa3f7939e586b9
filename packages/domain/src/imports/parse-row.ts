import { EARLIEST_YEAR, isInFuture } from '../contracts/sightings.ts';
import { amsterdamClock, amsterdamDay, fromAmsterdam, HOUR_MS } from '../rules/amsterdam-time.ts';
import type { LatLng } from '../rules/geo.ts';
import { LIMITS } from '../rules/limits.ts';
import { MAX_LABEL_LENGTH, type ParseFailure, type SkipReason } from './contracts.ts';
import type { Layout } from './layouts.ts';
import { parseDate, parseTime, splitDateCell, type CalendarDate, type DateOptions } from './parse-dates.ts';
import type { CsvRecord } from './parse-table.ts';
import {
  convertHtmlToText,
  parseBoolean,
  parseCount,
  parseDecimal,
  parsePosition,
  sanitizeText,
} from './parse-values.ts';
import { unescapeFormulas } from './sightings-csv.ts';
import type { SpeciesMatch, SpeciesMatcher } from './species-matcher.ts';

/** Marks a value that was defaulted or adjusted, or a row that must stay private. */
export type RowFlag =
  | 'timeMissing'
  | 'countMissing'
  | 'countCapped'
  | 'countSummed'
  | 'noCoordinates'
  | 'noteTruncated'
  | 'obscured'
  | 'embargo'
  | 'private';

export interface ParsedRow {
  rowNumber: number;
  /** The scientific name in the file, or the common name where the file has no other. */
  sourceName: string;
  commonName: string;
  /** Null exactly when `reason` is set. */
  speciesId: string | null;
  reason: SkipReason | null;
  /** The cell that caused a `ParseFailure`, else the empty string. */
  invalidValue: string;
  observedAt: string | null;
  position: LatLng | null;
  count: number | null;
  placeName: string;
  /** eBird's ISO 3166-2 code, such as `NL-FL`. */
  regionCode: string;
  note: string;
  flags: RowFlag[];
  /** Waarneming.nl repeats a record id once per subgroup: a sex, life stage or activity with its count. */
  recordId: string;
  subgroup: string;
}

export interface RowContext extends DateOptions {
  layout: Layout;
  matchSpecies: SpeciesMatcher;
  now: Date;
}

type Cells = CsvRecord['cells'];

interface Failure {
  reason: ParseFailure;
  invalidValue: string;
}

interface FieldResult<Value> {
  value: Value | null;
  flag?: RowFlag;
  failure?: Failure;
}

const DEFAULT_TIME = { hour: 12, minute: 0, second: 0 };
const WINTER_OFFSET_MINUTES = 60;
/** Waarneming.nl writes the species group in the language of the account. */
const BIRD_GROUP = /^(vogels?|birds?|fûgels|vögel|oiseaux|aves|uccelli)$/i;
const EBIRD_ESCAPEE_CODE = 'X';

const createFailure = (reason: ParseFailure, invalidValue: string) => ({
  value: null,
  failure: { reason, invalidValue },
});

/** In October's repeated hour `fromAmsterdam` returns summer time. Our own export states when it was not. */
function applyUtcOffset(instant: Date, utcOffsetText: string): Date {
  if (parseDecimal(utcOffsetText) !== WINTER_OFFSET_MINUTES) return instant;
  const oneHourLater = new Date(instant.getTime() + HOUR_MS);
  return amsterdamClock(oneHourLater) === amsterdamClock(instant) ? oneHourLater : instant;
}

/** Noon, or `now` for today's date during the morning, when noon would be in the future. */
function getDefaultInstant(date: CalendarDate, now: Date): Date {
  const noon = fromAmsterdam({ ...date, ...DEFAULT_TIME });
  return noon > now && amsterdamDay(noon) === amsterdamDay(now) ? now : noon;
}

function readObservedAt(cells: Cells, context: RowContext): FieldResult<string> {
  const dateCell = splitDateCell(cells.date);
  const date = parseDate(dateCell.dateText, context);
  if (!date) return createFailure('invalidDate', cells.date);
  const timeText = cells.time || dateCell.timeText;
  const time = timeText ? parseTime(timeText) : DEFAULT_TIME;
  if (!time) return createFailure('invalidTime', timeText);

  // A spreadsheet appends midnight to a date that has no time.
  const isTimeMissing = !timeText || (!cells.time && time.hour + time.minute + time.second === 0);
  const instant = isTimeMissing ? getDefaultInstant(date, context.now) : fromAmsterdam({ ...date, ...time });
  if (instant.getUTCFullYear() < EARLIEST_YEAR) return createFailure('invalidDate', cells.date);
  return {
    value: applyUtcOffset(instant, cells.utcOffsetMinutes).toISOString().replace('.000Z', 'Z'),
    flag: isTimeMissing ? 'timeMissing' : undefined,
  };
}

function readCount(cells: Cells): FieldResult<number> {
  // eBird writes X for "present, not counted".
  if (cells.count === '' || cells.count.toUpperCase() === 'X') return { value: 1, flag: 'countMissing' };
  const count = parseCount(cells.count);
  if (count === null) return createFailure('invalidCount', cells.count);
  return count > LIMITS.count.max ? { value: LIMITS.count.max, flag: 'countCapped' } : { value: count };
}

function readPosition({ lat, lng, isPositionEstimated }: Cells): FieldResult<LatLng> {
  const position = parsePosition(lat, lng);
  const isPlaceholder = position?.lat === 0 && position.lng === 0;
  if ((!lat && !lng) || isPlaceholder) return { value: null, flag: 'noCoordinates' };
  if (!position) return createFailure('invalidPosition', `${lat}; ${lng}`);
  // Our own export carries the estimate for a sighting whose source had no coordinates.
  return { value: position, flag: parseBoolean(isPositionEstimated) ? 'noCoordinates' : undefined };
}

function decodeText(text: string, { textFormat }: Layout): string {
  if (textFormat === 'html') return convertHtmlToText(text);
  return textFormat === 'formulaEscaped' ? unescapeFormulas(text) : text;
}

/** An unreadable obscurity or embargo value counts as a restriction. */
function readPrivacyFlags({ obscurity, embargoDate, visibility }: Cells): RowFlag[] {
  const flags: RowFlag[] = [];
  if (obscurity && parseDecimal(obscurity) !== 0) flags.push('obscured');
  if (embargoDate) flags.push('embargo');
  if (visibility.toLowerCase() === 'private') flags.push('private');
  return flags;
}

function findRecordFailure({ cells, isMalformed }: CsvRecord): Failure | undefined {
  if (!cells.scientificName && !cells.commonName) return { reason: 'missingName', invalidValue: '' };
  if (isMalformed) return { reason: 'malformedRow', invalidValue: '' };
  const invalidValue = [cells.isCertain, cells.isEscape].find((text) => text && parseBoolean(text) === null);
  return invalidValue ? { reason: 'invalidBoolean', invalidValue } : undefined;
}

function matchTaxon(cells: Cells, matchSpecies: SpeciesMatcher): SpeciesMatch {
  const scientificName = cells.scientificName.slice(0, MAX_LABEL_LENGTH);
  if (!cells.speciesGroup || BIRD_GROUP.test(cells.speciesGroup)) {
    return matchSpecies(scientificName, cells.commonName.slice(0, MAX_LABEL_LENGTH));
  }
  // The group may be "birds" in another language. Only a scientific name is safe evidence of that.
  const match = matchSpecies(scientificName, '');
  return match.species ? match : { species: null, reason: 'notBird' };
}

/** An unknown species is checked last, so that only rows that a mapping would import are offered for one. */
function findExclusion(cells: Cells, match: SpeciesMatch, count: number | null, isFuture: boolean) {
  if (match.reason && match.reason !== 'unknownSpecies') return match.reason;
  if (parseBoolean(cells.isCertain) === false) return 'uncertain';
  const isEscape =
    parseBoolean(cells.isEscape) === true || cells.exoticCode.toUpperCase() === EBIRD_ESCAPEE_CODE;
  // Sources mark every domestic form as an escape, but those in the catalogue count as a species.
  const isDomesticForm = match.species?.sciName.includes(' f. ') ?? false;
  if (isEscape && !isDomesticForm) return 'escape';
  if (count === 0) return 'zeroCount';
  return isFuture ? 'inFuture' : match.reason;
}

export function parseRow(record: CsvRecord, context: RowContext): ParsedRow {
  const { cells, rowNumber } = record;
  const observedAt = readObservedAt(cells, context);
  const count = readCount(cells);
  const position = readPosition(cells);
  const match = matchTaxon(cells, context.matchSpecies);
  const note = decodeText(`${cells.note}\n${cells.checklistNote}`.trim(), context.layout);

  const failure = findRecordFailure(record) ?? observedAt.failure ?? count.failure ?? position.failure;
  const isFuture = observedAt.value !== null && isInFuture(observedAt.value, context.now);
  const reason = failure?.reason ?? findExclusion(cells, match, count.value, isFuture);
  const flags = [observedAt.flag, count.flag, position.flag].filter((flag) => flag !== undefined);
  if (note.length > LIMITS.noteLength) flags.push('noteTruncated');

  return {
    rowNumber,
    sourceName: sanitizeText(cells.scientificName || cells.commonName, MAX_LABEL_LENGTH),
    commonName: sanitizeText(cells.commonName, MAX_LABEL_LENGTH),
    speciesId: reason ? null : (match.species?.id ?? null),
    reason,
    invalidValue: sanitizeText(failure?.invalidValue ?? '', MAX_LABEL_LENGTH),
    observedAt: observedAt.value,
    position: position.value,
    count: count.value,
    placeName: sanitizeText(decodeText(cells.location, context.layout), LIMITS.placeNameLength),
    regionCode: cells.regionCode.toUpperCase(),
    note: sanitizeText(note, LIMITS.noteLength),
    flags: [...flags, ...readPrivacyFlags(cells)],
    recordId: cells.recordId,
    subgroup: [cells.sex, cells.lifeStage, cells.activity, cells.count].join('|'),
  };
}

/** True for a row that becomes a sighting now, or once its name is mapped. */
export const isImportable = ({ reason }: ParsedRow) => reason === null || reason === 'unknownSpecies';

export const isPrivacyFlag = (flag: RowFlag) =>
  flag === 'obscured' || flag === 'embargo' || flag === 'private';
