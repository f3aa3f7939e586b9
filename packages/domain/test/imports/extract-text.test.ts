import { expect, test } from 'vitest';
import { DECODE_CHUNK_BYTES, extractCsvText } from '../../src/imports/extract-text.ts';

const encodeText = (text: string) => new TextEncoder().encode(text);

test('decodes a character whose bytes span two chunks', async () => {
  const text = `${'a'.repeat(DECODE_CHUNK_BYTES - 1)}ë`;
  expect(await extractCsvText(encodeText(text))).toBe(text);
});

test('rejects a file that ends inside a character', async () => {
  await expect(extractCsvText(encodeText('Zoë').slice(0, -1))).rejects.toMatchObject({
    problem: { code: 'notUtf8' },
  });
});
