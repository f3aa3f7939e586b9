import Papa from 'papaparse';
import { LIMITS } from '../rules/limits.ts';
import { ImportFileError } from './import-file-error.ts';
import {
  detectLayout,
  FIELDS,
  findColumnIndexes,
  type ColumnIndexes,
  type Field,
  type Layout,
} from './layouts.ts';
import { restoreSingleColumnFile } from './single-column.ts';
import { yieldToEventLoop } from './yield-to-event-loop.ts';

/** One data row. A field whose column or cell is absent is the empty string. */
export interface CsvRecord {
  /** 1-based, counting title, header and empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: Record<Field, string>;
  /** The cells do not line up with the header. */
  isMalformed: boolean;
}

interface HeaderRow {
  delimiter: string;
  rowNumber: number;
  headers: string[];
  columnIndexes: ColumnIndexes;
}

const DELIMITERS = [',', ';', '\t', '|'];
const PADDED_QUOTED_CELL = /(^|[,;]) *("[^"]*(?:""[^"]*)*")/gm;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 16_384;
const CHUNK_LENGTH = 131_072;
/** Copying a complete object is faster than adding its properties one by one, which matters at 50,000 rows. */
const EMPTY_CELLS = Object.fromEntries(FIELDS.map((field) => [field, ''])) as CsvRecord['cells'];

const countColumns = ({ columnIndexes }: HeaderRow) => Object.keys(columnIndexes).length;
const hasContent = (cell: string) => cell.trim() !== '';

/**
 * Selects the row and delimiter that yield the most known columns. Papa Parse's own delimiter detection
 * needs rows of equal length, which neither eBird files nor files with a title row have.
 */
function findHeaderRow(text: string): HeaderRow {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(prefix, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return data.map((headers, index) => ({
      delimiter,
      rowNumber: index + 1,
      headers,
      columnIndexes: findColumnIndexes(headers),
    }));
  });
  return candidates.reduce((best, candidate) =>
    countColumns(candidate) > countColumns(best) ? candidate : best,
  );
}

/** In a file with a space after each delimiter, Papa Parse would read an opening quote as cell content. */
function removeQuotePadding(text: string, { headers }: HeaderRow): string {
  const isPadded = headers.some((name) => name.startsWith(' '));
  return isPadded ? text.replace(PADDED_QUOTED_CELL, '$1$2') : text;
}

function isDataRow(row: string[], rowNumber: number, header: HeaderRow): boolean {
  // Concatenated exports repeat the header.
  const isRepeatedHeader = header.headers.every((name, index) => row[index]?.trim() === name.trim());
  return rowNumber > header.rowNumber && row.some(hasContent) && !isRepeatedHeader;
}

function createRecord(row: string[], rowNumber: number, { headers, columnIndexes }: HeaderRow): CsvRecord {
  const cells = { ...EMPTY_CELLS };
  for (const field of FIELDS) {
    const index = columnIndexes[field];
    if (index !== undefined) cells[field] = row[index]?.trim() ?? '';
  }
  const hasExtraCells = row.slice(headers.length).some(hasContent);
  // Short rows are normal for eBird, but a row that ends before its privacy column must not pass as open.
  const isTruncated = columnIndexes.obscurity !== undefined && row.length <= columnIndexes.obscurity;
  return { rowNumber, cells, isMalformed: hasExtraCells || isTruncated };
}

/** Parses in chunks and yields to the event loop between them. */
function parseRecords(text: string, header: HeaderRow, onProgress: (fraction: number) => void) {
  return new Promise<CsvRecord[]>((resolve, reject) => {
    const records: CsvRecord[] = [];
    let rowNumber = 0;

    function handleChunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      parser.pause();
      // An error past the end of `data` concerns a partial row, which is parsed again with the next chunk.
      const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
      if (errorIndex !== undefined) {
        reject(new ImportFileError({ code: 'unbalancedQuotes', rowNumber: rowNumber + errorIndex + 1 }));
        return;
      }
      for (const row of data) {
        rowNumber += 1;
        if (isDataRow(row, rowNumber, header)) records.push(createRecord(row, rowNumber, header));
      }
      if (records.length > LIMITS.importRows) {
        reject(new ImportFileError({ code: 'tooManyRows' }));
        return;
      }
      onProgress(meta.cursor / text.length);
      setTimeout(() => parser.resume(), 0);
    }

    Papa.parse<string[]>(text, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: handleChunk,
      complete: () => resolve(records),
    });
  });
}

export async function parseTable(
  csvText: string,
  onProgress: (fraction: number) => void,
): Promise<{ layout: Layout; records: CsvRecord[] }> {
  if (!hasContent(csvText)) throw new ImportFileError({ code: 'noRows' });
  // Papa Parse supports one line ending per file, and edited files mix them.
  const normalizedText = csvText.replace(/\r\n?/g, '\n');
  await yieldToEventLoop();
  const text = restoreSingleColumnFile(normalizedText);
  const header = findHeaderRow(text);
  const layout = detectLayout(header.headers);
  const records = await parseRecords(removeQuotePadding(text, header), header, onProgress);
  if (records.length === 0) throw new ImportFileError({ code: 'noRows' });
  return { layout, records };
}
