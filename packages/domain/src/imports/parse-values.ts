import type { LatLng } from '../rules/geo.ts';

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_INTEGER = /^([1-9]\d{0,2}(?:[.,\s]\d{3})+)(?:[.,]0{1,2})?$/;

/** Spreadsheets translate TRUE and FALSE into their own language when they save a CSV file. */
const TRUE_LITERALS = new Set(['true', 'waar', 'wahr', 'vrai', 'yes', 'ja', 'y', 'j', '1']);
const FALSE_LITERALS = new Set(['false', 'onwaar', 'falsch', 'faux', 'no', 'nee', 'n', '0']);

const HTML_LINE_BREAK = /<br\s*\/?>|<\/(?:p|div|li)>/gi;
const HTML_TAG = /<\/?(?:a|b|div|em|i|iframe|img|li|ol|p|span|strong|u|ul)(?:\s[^<>]*)?\/?>/gi;
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#34;': '"',
  '&#39;': "'",
  '&#61;': '=',
  '&nbsp;': ' ',
};

/** Accepts a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Parses a non-negative integer. A count has no fraction, so `25.000` and `25,000` both mean 25000. */
export function parseCount(text: string): number | null {
  const groupedDigits = GROUPED_INTEGER.exec(text)?.[1];
  const count = groupedDigits ? Number(groupedDigits.replace(/\D/g, '')) : parseDecimal(text);
  return count !== null && Number.isInteger(count) && count >= 0 ? count : null;
}

export function parsePosition(latText: string, lngText: string): LatLng | null {
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lngText);
  if (lat === null || lng === null || Math.abs(lat) > 90 || Math.abs(lng) > 180) return null;
  return { lat, lng };
}

export function parseBoolean(text: string): boolean | null {
  const literal = text.toLowerCase();
  if (TRUE_LITERALS.has(literal)) return true;
  return FALSE_LITERALS.has(literal) ? false : null;
}

/** Removes the markup that eBird comments contain. Other text between angle brackets is preserved. */
export function convertHtmlToText(html: string): string {
  return html
    .replace(HTML_LINE_BREAK, '\n')
    .replace(HTML_TAG, '')
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity);
}

/** Makes `text` valid for `textSchema(maxLength)`: no NUL, and no surrogate pair split by truncation. */
export function sanitizeText(text: string, maxLength: number): string {
  const trimmed = text.replaceAll('\0', '').trim();
  if (trimmed.length <= maxLength) return trimmed;
  return `${trimmed.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
