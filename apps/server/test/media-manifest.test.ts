import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildManifestRow } from '../../../test/support/content-directory.ts';
import { buildCaption } from '../src/species/media-captions.ts';
import { parseManifest } from '../src/species/media-manifest.ts';

describe('parseManifest', () => {
  it('reads a file saved by a spreadsheet, with a BOM and quoted fields', () => {
    const row = buildManifestRow('Parus major', 'photo', { author: 'Vries, "Jan" de' });
    expect(parseManifest(`\uFEFF${Papa.unparse([row])}\r\n`)).toEqual({ rows: [row], errors: [] });
  });

  it.each([
    ['file', { file: '../outside.webp' }],
    ['file', { file: 'photos/song.mp3' }],
    ['sourceUrl', { sourceUrl: 'tel:0301234567' }],
    ['nonCommercial', { licence: 'CC BY-NC 4.0' }],
  ])('names the row and the column %s for %j', (column, overrides) => {
    const csv = Papa.unparse([buildManifestRow('Parus major', 'photo', overrides)]);
    expect(parseManifest(csv)).toEqual({
      rows: [],
      errors: [expect.stringContaining(`row 1 is invalid: ${column}:`)],
    });
  });
});

describe('buildCaption', () => {
  it.each([
    ['song; recorded in India', { nl: 'Zang', en: 'Song' }],
    ['flight call', { nl: 'Vluchtroep', en: 'Flight call' }],
    ['call, male, song', { nl: 'Zang, roep', en: 'Song, call' }],
    ['', { nl: '', en: '' }],
  ])('derives the sound types from note "%s"', (note, expectedCaption) => {
    expect(buildCaption({ kind: 'sound', note })).toEqual(expectedCaption);
  });

  it('keeps a plate note in English if it has no translation', () => {
    expect(buildCaption({ kind: 'illustration', note: 'Lower bird' }).nl).toBe('Lower bird');
  });
});
