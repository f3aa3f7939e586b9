import { LIMITS } from '@kievit/domain';
import fc from 'fast-check';
import { plainPicture } from '../index.ts';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EXTREME_DATES = [
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999-23:59',
  '2020-06-15T08:00:00+23:59',
  '2021-02-29T25:61:00Z',
  '0000-01-01',
  '9999-12-31',
  '24:00',
];

const TEXTS = [
  ' ',
  'nul\0byte',
  "'); DROP TABLE sighting; --",
  '%_\\ ({["$1',
  '../../package.json',
  'line\r\nbreak\u202e',
  'constructor',
  // Unicode decomposition expands this ligature to 18 characters.
  'ﷺ'.repeat(30),
  '𠀀𠀁𠀂🦉',
  'a'.repeat(5000),
  UNKNOWN_ID,
  `${UNKNOWN_ID}0`,
  ...EXTREME_DATES,
  ...fc.sample(fc.string({ unit: 'binary', minLength: 3 }), 3),
];

const NUMBER_LITERALS = [
  '0',
  '-1',
  '1.5',
  '90',
  '-180',
  '32768',
  '2147483648',
  '1e308',
  '1e999',
  '1e-300',
  '5e-324',
];

/** JSON source text, because `JSON.stringify` cannot produce a number that overflows. */
export const JSON_LITERALS = [
  ...[...TEXTS, '', 'lone \ud800 surrogate', null, true, [], [null], { toString: 1 }].map((value) =>
    JSON.stringify(value),
  ),
  ...NUMBER_LITERALS,
  ...fc.sample(fc.json(), 2),
];

/** Already percent-encoded, some of it incorrectly. `%ED%A0%80` is a lone surrogate. */
export const URL_COMPONENTS = [
  ...TEXTS.map(encodeURIComponent),
  ...NUMBER_LITERALS,
  'NaN',
  '%',
  '%FF',
  '%ED%A0%80',
];

/** Correctly encoded cursors in each of the server's key shapes, with values that no page produces. */
export const CURSORS = [
  ...EXTREME_DATES.map((date) => [date, UNKNOWN_ID]),
  ['2020-06-15T08:00:00Z', 'nul\0byte'],
  ...[-(2 ** 31), 2 ** 31, 1.5].flatMap((index) => [[index], [index, 'name', UNKNOWN_ID]]),
  ...['nul\0byte', '\ud800', '%'].map((name) => [1, name, UNKNOWN_ID]),
  [],
  [null, null],
  { length: 2 },
  null,
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

export const JSON_DOCUMENTS = [
  '',
  '{"id":',
  'null',
  '[]',
  '{}',
  '{"__proto__":{"id":1},"constructor":{"prototype":1}}',
  '['.repeat(40_000) + ']'.repeat(40_000),
  JSON.stringify({ note: 'a'.repeat(LIMITS.bodyBytes) }),
];

export const READ_HEADERS: Record<string, string>[] = [
  { range: 'bytes=999999999-' },
  { range: 'bytes=5-1,x' },
  { 'if-match': '"other"' },
  { 'accept-language': ';q=x,,' },
  { authorization: 'Bearer \xff%00' },
];

export const BODY_HEADERS: Record<string, string>[] = [
  { 'content-type': 'text/plain' },
  { 'content-type': ';;' },
  { 'content-type': 'application/json; charset=unknown' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary="' },
  { 'content-type': 'multipart/form-data; boundary=other' },
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'unknown' },
];

/** Truncated, corrupted and unusual pictures, by description. */
export async function buildPictures(): Promise<Map<string, Buffer>> {
  const pictures = new Map<string, Buffer>([
    ['empty', Buffer.alloc(0)],
    ['oversized', Buffer.alloc(LIMITS.photoBytes + 1)],
    ['1 × 1', await plainPicture(1, 1).png().toBuffer()],
    ['1 × 60000', await plainPicture(1, 60_000).jpeg().toBuffer()],
    ['CMYK', await plainPicture().toColourspace('cmyk').jpeg().toBuffer()],
    [
      '16-bit grey with alpha',
      await plainPicture().ensureAlpha(0.5).toColourspace('grey16').png().toBuffer(),
    ],
  ]);
  for (const format of ['jpeg', 'png', 'webp', 'avif', 'gif'] as const) {
    const bytes = await plainPicture().toFormat(format).toBuffer();
    for (const offset of fc.sample(fc.noBias(fc.nat(bytes.length - 1)), 4)) {
      pictures.set(`${format} truncated at byte ${offset}`, bytes.subarray(0, offset));
      pictures.set(
        `${format} corrupted at byte ${offset}`,
        Buffer.from(bytes).fill(0xff, offset, offset + 1),
      );
    }
  }
  return pictures;
}
