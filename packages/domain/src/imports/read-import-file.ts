import { amsterdamYear } from '../rules/amsterdam-time.ts';
import { PARSE_FAILURES, type SourceKind } from './contracts.ts';
import { extractCsvText } from './extract-text.ts';
import { ImportFileError, type CellReference } from './import-file-error.ts';
import { createRowMerger } from './merge-rows.ts';
import { detectDateOrder, splitDateCell, type DateOrder } from './parse-dates.ts';
import { parseRow, type ParsedRow, type RowContext } from './parse-row.ts';
import { parseTable, type CsvRecord } from './parse-table.ts';
import { createSpeciesMatcher, type NamedSpecies } from './species-matcher.ts';
import { yieldToEventLoop } from './yield-to-event-loop.ts';

export interface ReadOptions {
  /** The source that the user selected. A header that identifies another source overrides it. */
  sourceKind: SourceKind;
  catalogue: readonly NamedSpecies[];
  now: Date;
  /** Resolves an `ambiguousDateOrder` problem. Ignored where the dates themselves prove the order. */
  dateOrder?: DateOrder;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ParsedFile {
  sourceKind: SourceKind;
  /** One per data row, in file order. */
  rows: ParsedRow[];
}

const ROWS_PER_TASK = 500;
const DATES_PER_TASK = 10_000;

const getParseFailure = ({ reason }: ParsedRow) => PARSE_FAILURES.find((failure) => failure === reason);

async function listDateCells(records: CsvRecord[]): Promise<CellReference[]> {
  const dateCells: CellReference[] = [];
  for (const { rowNumber, cells } of records) {
    dateCells.push({ rowNumber, value: splitDateCell(cells.date).dateText });
    if (dateCells.length % DATES_PER_TASK === 0) await yieldToEventLoop();
  }
  return dateCells;
}

async function parseRows(records: CsvRecord[], context: RowContext, onProgress: (fraction: number) => void) {
  const mergeRow = createRowMerger();
  const rows: ParsedRow[] = [];
  for (const record of records) {
    const row = parseRow(record, context);
    mergeRow(row);
    rows.push(row);
    if (rows.length % ROWS_PER_TASK === 0) {
      onProgress(rows.length / records.length);
      await yieldToEventLoop();
    }
  }
  return rows;
}

function assertSomeRowParsed(rows: ParsedRow[]): void {
  const [firstRow] = rows;
  const reason = firstRow && getParseFailure(firstRow);
  if (reason && rows.every(getParseFailure)) {
    const { rowNumber, invalidValue } = firstRow;
    throw new ImportFileError({ code: 'noReadableRows', reason, rowNumber, value: invalidValue });
  }
}

/** Reads a CSV or ZIP export. Rejects with `ImportFileError` when the file as a whole is unusable. */
export async function readImportFile(fileBytes: Uint8Array, options: ReadOptions): Promise<ParsedFile> {
  const { catalogue, now, onProgress } = options;
  const csvText = await extractCsvText(fileBytes);
  const { layout, records } = await parseTable(csvText, (fraction) => onProgress?.(fraction / 2));

  const currentYear = amsterdamYear(now);
  const dateOrder = detectDateOrder(await listDateCells(records), {
    currentYear,
    selectedOrder: options.dateOrder,
    hasMonthFirstDates: layout.hasMonthFirstDates,
  });
  const context = { layout, dateOrder, currentYear, now, matchSpecies: createSpeciesMatcher(catalogue) };
  const rows = await parseRows(records, context, (fraction) => onProgress?.(0.5 + fraction / 2));
  assertSomeRowParsed(rows);
  return { sourceKind: layout.sourceKind ?? options.sourceKind, rows };
}
