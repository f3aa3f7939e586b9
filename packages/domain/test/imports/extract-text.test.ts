import { Zip, ZipDeflate, ZipPassThrough, zipSync } from 'fflate';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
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

describe('a ZIP archive', () => {
  const longText = Array.from({ length: 100_000 }, (_, index) => `Zoë,${index}`).join('\n');

  /** A streaming writer, as servers use, stores the size of an entry after its data. */
  function streamArchive(entry: ZipDeflate | ZipPassThrough, text: string): Buffer {
    const chunks: Uint8Array[] = [];
    const archive = new Zip((_error, chunk) => chunks.push(chunk));
    archive.add(entry);
    entry.push(encodeText(text), true);
    archive.end();
    return Buffer.concat(chunks);
  }

  test.each([
    ['a deflated entry', () => zipSync({ 'a.csv': encodeText(longText) })],
    ['a stored entry', () => zipSync({ 'a.csv': encodeText(longText) }, { level: 0 })],
    ['a streamed entry', () => streamArchive(new ZipDeflate('a.csv'), longText)],
    [
      'an entry in a directory',
      () => zipSync({ data: { 'a.txt': encodeText('a'), 'b.csv': encodeText(longText) } }),
    ],
  ])('yields the text of %s', async (_description, createArchive) => {
    expect(await extractCsvText(createArchive())).toBe(longText);
  });

  test('yields the text of a streamed entry whose data contains a ZIP signature', async () => {
    const text = `${longText}PK\x01\x02${longText}`;
    expect(await extractCsvText(streamArchive(new ZipPassThrough('a.csv'), text))).toBe(text);
  });

  test('is inflated in as many tasks as its text is decoded in', async () => {
    const spy = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => spy.mockRestore());
    const bytes = encodeText(longText);
    await extractCsvText(zipSync({ 'a.csv': bytes }));
    expect(spy.mock.calls.length).toBeGreaterThanOrEqual(2 * Math.floor(bytes.length / DECODE_CHUNK_BYTES));
  });

  test('is rejected if its entry inflates to more than the declared size', async () => {
    const archive = Buffer.from(zipSync({ 'a.csv': encodeText(longText) }));
    const originalSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(1000, originalSizeOffset);
    await expect(extractCsvText(archive)).rejects.toMatchObject({ problem: { code: 'corruptZip' } });
  });
});
