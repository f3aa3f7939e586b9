import { LIMITS } from '../rules/limits.ts';
import type { ParseFailure } from './contracts.ts';

export interface CellReference {
  rowNumber: number;
  value: string;
}

/** Why a whole file is rejected. The app selects its own wording by `code`. */
export type FileProblem =
  | { code: 'fileTooLarge' | 'tooManyRows' | 'noRows' | 'notUtf8' | 'unknownFormat' }
  | { code: 'corruptZip' | 'noCsvInZip' | 'multipleCsvInZip' }
  | { code: 'missingColumn'; column: string }
  | { code: 'unbalancedQuotes'; rowNumber: number }
  | ({ code: 'noReadableRows'; reason: ParseFailure } & CellReference)
  | ({ code: 'ambiguousDateOrder'; dayFirstDate: string; monthFirstDate: string } & CellReference)
  | { code: 'mixedDateOrder'; dayFirstCell: CellReference; monthFirstCell: CellReference };

const formatCell = ({ rowNumber, value }: CellReference) => `${JSON.stringify(value)} in row ${rowNumber}`;

function describeProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'fileTooLarge':
      return `The file exceeds ${LIMITS.importBytes} bytes uncompressed. Split it into smaller files.`;
    case 'tooManyRows':
      return `The file has more than ${LIMITS.importRows} data rows. Split it into smaller files.`;
    case 'noRows':
      return 'The file has no data rows. Export it again.';
    case 'notUtf8':
      return 'The file encoding is not UTF-8. Use the original download, or save it as "CSV UTF-8".';
    case 'unknownFormat':
      return 'No Waarneming.nl, eBird or Merlin header row with a species and a date column was found.';
    case 'corruptZip':
      return 'The ZIP archive cannot be extracted. Download it again.';
    case 'noCsvInZip':
      return 'The file is a workbook or a ZIP archive without a CSV entry. Save it as "CSV UTF-8".';
    case 'multipleCsvInZip':
      return 'The ZIP archive has multiple CSV entries. Extract it and import each one.';
    case 'missingColumn':
      return `The required column "${problem.column}" is missing. Use the original download.`;
    case 'unbalancedQuotes':
      return `Row ${problem.rowNumber} has an unbalanced double quote. Correct it or export the file again.`;
    case 'noReadableRows':
      return `No row can be parsed. The first failure is ${problem.reason}: ${formatCell(problem)}.`;
    case 'ambiguousDateOrder':
      return `Date ${formatCell(problem)} is ambiguous: ${problem.dayFirstDate} or ${problem.monthFirstDate}. Set dateOrder to dayFirst or monthFirst.`;
    case 'mixedDateOrder':
      return `Date ${formatCell(problem.dayFirstCell)} is day-first, but ${formatCell(problem.monthFirstCell)} is month-first. Use one date format.`;
  }
}

export class ImportFileError extends Error {
  constructor(
    readonly problem: FileProblem,
    options?: ErrorOptions,
  ) {
    super(describeProblem(problem), options);
  }
}
