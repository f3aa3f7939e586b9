import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { translateAuthor, translateNote } from '@/lib/credit-text';
import { i18n } from '@/locales';

const dutch = i18n.getFixedT('nl', 'guide');

describe('translateAuthor', () => {
  it.each([
    [
      'J. G. Keulemans and others (Dresser, A History of the Birds of Europe, 1871-1896)',
      'J. G. Keulemans en anderen (Dresser, A History of the Birds of Europe, 1871-1896)',
    ],
    [
      'John and Elizabeth Gould, Edward Lear (The Birds of Europe, 1832-1837)',
      'John en Elizabeth Gould, Edward Lear (The Birds of Europe, 1832-1837)',
    ],
    ['Noor; derivative by Joris', 'Noor; bewerkt door Joris'],
  ])('translates only the connecting words of "%s"', (author, expected) => {
    expect(translateAuthor(author, dutch)).toBe(expected);
  });

  it.each(['Fish and Wildlife Service', 'Noor from Leeds, United Kingdom'])(
    'keeps the name "%s"',
    (author) => {
      expect(translateAuthor(author, dutch)).toBe(author);
    },
  );
});

describe('translateNote', () => {
  it('translates the type and country of a sound', () => {
    expect(translateNote('flight call, male; recorded in United States', dutch)).toBe(
      'vluchtroep, mannetje; opgenomen in de Verenigde Staten',
    );
  });

  it('keeps the title of a Flickr photo', () => {
    const note =
      "Flickr photo 'Brünnich's Guillemot, male'; sourceUrl is the credits list, original page unknown";
    expect(translateNote(note, dutch)).toMatch(
      /^Flickr-foto ‘Brünnich's Guillemot, male’\. De oorspronkelijke/,
    );
  });

  it('keeps a note that a content editor wrote', () => {
    expect(translateNote('With thanks to Noor, Texel', dutch)).toBe('With thanks to Noor, Texel');
  });

  it('leaves no phrase of a bundled photo or sound note in English', () => {
    const sourceList = readFileSync(`${import.meta.dirname}/../../../server/data/sources/media.csv`);
    const splitIntoPhrases = (note: string) => note.replace(/'.*'/, '').split(/[,;] /);
    const untranslatedPhrases = parse<{ kind: string; note: string }>(sourceList, { columns: true })
      .filter(({ kind, note }) => kind !== 'illustration' && note !== '')
      .flatMap(({ note }) =>
        splitIntoPhrases(note).filter((phrase) =>
          splitIntoPhrases(translateNote(note, dutch)).includes(phrase),
        ),
      );
    expect(untranslatedPhrases).toEqual([]);
  });
});
