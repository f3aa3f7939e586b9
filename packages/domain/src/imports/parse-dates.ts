import { addDays, type WallTime } from '../rules/amsterdam-time.ts';
import { ImportFileError, type CellReference } from './import-file-error.ts';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOptions {
  dateOrder: DateOrder;
  /** A two-digit year resolves to the latest year that is not after this one. */
  currentYear: number;
}

export type CalendarDate = Pick<WallTime, 'year' | 'month' | 'day'>;
type TimeOfDay = Required<Pick<WallTime, 'hour' | 'minute' | 'second'>>;

/** English and Dutch month names and abbreviations, January first. */
const MONTH_PATTERNS = [
  /^jan(uar[yi])?$/,
  /^feb(ruar[yi])?$/,
  /^(mar(ch)?|mrt|maart)$/,
  /^apr(il)?$/,
  /^(may|mei)$/,
  /^jun[ei]?$/,
  /^jul[yi]?$/,
  /^aug(ust(us)?)?$/,
  /^sep(t(ember)?)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^dec(ember)?$/,
];

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_FIRST_COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const DAY_THEN_MONTH_NAME = /^(\d{1,2})[-/.\s]+([a-z]+)[-/.,\s]+(\d{4}|\d{2})$/i;
const MONTH_NAME_THEN_DAY = /^([a-z]+)[.\s]+(\d{1,2})[,\s]+(\d{4})$/i;
const SPREADSHEET_SERIAL = /^\d{5}$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const EBIRD_LEGACY_DATE = /^\d{2}-\d{2}-\d{4}$/;
const TIME_OF_DAY = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?$/i;

/** Splits a date cell that also holds a time, such as `2025-03-04 08:10`. */
export function splitDateCell(cell: string): { dateText: string; timeText: string } {
  const index = cell.search(/[T\s]\d{1,2}:\d{2}/);
  if (index < 0) return { dateText: cell, timeText: '' };
  return { dateText: cell.slice(0, index).trim(), timeText: cell.slice(index + 1) };
}

/** Returns the year, month and day tokens of `text`, or an empty array for an unsupported format. */
function tokenizeDate(text: string, dateOrder: DateOrder): (string | undefined)[] {
  if (SPREADSHEET_SERIAL.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text)).split('-');
  const yearFirst = YEAR_FIRST.exec(text) ?? YEAR_FIRST_COMPACT.exec(text);
  if (yearFirst) return yearFirst.slice(1);
  const dayFirst = DAY_THEN_MONTH_NAME.exec(text) ?? (dateOrder === 'dayFirst' ? YEAR_LAST.exec(text) : null);
  if (dayFirst) return [dayFirst[3], dayFirst[2], dayFirst[1]];
  const monthFirst = MONTH_NAME_THEN_DAY.exec(text) ?? YEAR_LAST.exec(text);
  return monthFirst ? [monthFirst[3], monthFirst[1], monthFirst[2]] : [];
}

/** Returns 0 for a token that is neither a number nor a month name. */
function parseMonth(token: string): number {
  if (/^\d+$/.test(token)) return Number(token);
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(token.toLowerCase())) + 1;
}

function parseYear(token: string, currentYear: number): number {
  return token.length === 2 ? currentYear - ((currentYear - Number(token)) % 100) : Number(token);
}

/** Returns null for an unsupported format or a date that does not exist. */
export function parseDate(text: string, { dateOrder, currentYear }: DateOptions): CalendarDate | null {
  const [yearToken, monthToken, dayToken] = tokenizeDate(text, dateOrder);
  if (!yearToken || !monthToken || !dayToken) return null;
  const year = parseYear(yearToken, currentYear);
  const month = parseMonth(monthToken);
  const day = Number(dayToken);
  // Date.UTC rolls an out-of-range day or month over into the next month or year.
  const normalized = new Date(Date.UTC(year, month - 1, day));
  const isValid = normalized.getUTCFullYear() === year && normalized.getUTCMonth() === month - 1;
  return isValid ? { year, month, day } : null;
}

/** Parses a 24-hour or AM/PM time. Returns null for any other text. */
export function parseTime(text: string): TimeOfDay | null {
  const match = TIME_OF_DAY.exec(text);
  if (!match) return null;
  const hour = Number(match[1]);
  const meridiem = match[4]?.toLowerCase();
  if (hour > (meridiem ? 12 : 23)) return null;
  return {
    hour: meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour,
    minute: Number(match[2]),
    second: Number(match[3] ?? 0),
  };
}

/** Finds the first cell that proves each order, and the first that reads differently in the two orders. */
function findOrderEvidence(dateCells: readonly CellReference[]) {
  const evidence: Partial<Record<DateOrder | 'ambiguous', CellReference>> = {};
  for (const cell of dateCells) {
    const match = YEAR_LAST.exec(cell.value);
    if (!match) continue;
    const first = Number(match[1]);
    const second = Number(match[2]);
    const isInvalid =
      Math.min(first, second) < 1 || Math.min(first, second) > 12 || Math.max(first, second) > 31;
    if (isInvalid || first === second) continue;
    if (first > 12) evidence.dayFirst ??= cell;
    else if (second > 12) evidence.monthFirst ??= cell;
    else evidence.ambiguous ??= cell;
  }
  return evidence;
}

function formatIsoDate(text: string, options: DateOptions): string {
  const date = parseDate(text, options);
  if (!date) throw new Error(`"${text}" is not a valid ${options.dateOrder} date`);
  return new Date(Date.UTC(date.year, date.month - 1, date.day)).toISOString().slice(0, 10);
}

/** Derives the order of day and month from the whole date column. Throws `ImportFileError` instead of guessing. */
export function detectDateOrder(
  dateCells: readonly CellReference[],
  options: { currentYear: number; selectedOrder?: DateOrder; hasMonthFirstDates?: boolean },
): DateOrder {
  const { currentYear, selectedOrder, hasMonthFirstDates } = options;
  const { dayFirst, monthFirst, ambiguous } = findOrderEvidence(dateCells);
  if (dayFirst && monthFirst) {
    throw new ImportFileError({ code: 'mixedDateOrder', dayFirstCell: dayFirst, monthFirstCell: monthFirst });
  }
  if (monthFirst) return 'monthFirst';
  if (dayFirst || !ambiguous) return 'dayFirst';
  if (selectedOrder) return selectedOrder;
  // The source's convention only holds while the dates still have the source's own spelling.
  if (hasMonthFirstDates && EBIRD_LEGACY_DATE.test(ambiguous.value)) return 'monthFirst';
  throw new ImportFileError({
    code: 'ambiguousDateOrder',
    ...ambiguous,
    dayFirstDate: formatIsoDate(ambiguous.value, { dateOrder: 'dayFirst', currentYear }),
    monthFirstDate: formatIsoDate(ambiguous.value, { dateOrder: 'monthFirst', currentYear }),
  });
}
