/**
 * A spreadsheet whose list separator is the semicolon, as in the Netherlands, opens a comma-separated file with each
 * line in one cell. Saving then quotes the lines that contain quotes, and pads all lines to one number of semicolons.
 */

/** No supported layout has free text in its first column, so such a cell is a whole line. */
const QUOTED_LINE = /\n"(?:[^",\n]*,){5,}""/;
const PADDED_HEADER = /^(?:[^,;\n]*,){5,}[^,;\n]*;+\n/;
const QUOTED_CELL = /(^|;)"([^"\n]*(?:""[^"\n]*)*)"(?=;|$)/gm;
const PADDING = /(^|[^;]);+$/gm;

/** Returns the original text of such a file, and any other `text` unchanged. Lines must end in `\n`. */
export function restoreSingleColumnFile(text: string): string {
  if (!PADDED_HEADER.test(text) && !QUOTED_LINE.test(text)) return text;
  return text
    .replace(PADDING, '$1')
    .replace(
      QUOTED_CELL,
      (_match, separator: string, cell: string) => separator + cell.replaceAll('""', '"'),
    );
}
