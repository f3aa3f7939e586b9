import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_SPECIES, nearestPlace, searchPlaces } from '../src/catalogue/index.ts';
import { createNameSearch, speciesSearchNames } from '../src/index.ts';

const search = createNameSearch(BUNDLED_SPECIES, speciesSearchNames);
const dutchNames = (query: string) => search(query).map(({ nameNl }) => nameNl);

describe('species search', () => {
  it.each([
    ['ijsvogel', 'IJsvogel'],
    ['ĳsvogel', 'IJsvogel'],
    ['red backed', 'Grauwe Klauwier'],
    ['gray heron', 'Blauwe Reiger'],
    ['heron grey', 'Blauwe Reiger'],
    ['vlaamse gaai', 'Gaai'],
    ['blauborst', 'Blauwborst'],
    ['koolmese', 'Koolmees'],
    ['VANELLUS vanellus', 'Kievit'],
    ['kievit', 'Kievit'],
  ])('puts the right bird first for "%s"', (query, name) => {
    expect(dutchNames(query)[0]).toBe(name);
  });

  it('matches inside compounds', () => {
    expect(dutchNames('reiger')).toEqual(
      expect.arrayContaining(['Blauwe Reiger', 'Purperreiger', 'Grote Zilverreiger']),
    );
  });

  it('finds every taxon first by its own names', () => {
    fc.assert(
      fc.property(fc.constantFrom(...BUNDLED_SPECIES), (species) => {
        for (const name of speciesSearchNames(species).names) expect(search(name)[0]).toBe(species);
      }),
    );
  });

  it('treats any typed text as text', () => {
    expect(search('.*')).toEqual([]);
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 12 }), (typed) => {
        expect(search(`qqq${typed}(`)).toEqual([]);
      }),
    );
  });
});

describe('places', () => {
  it('finds a province without its accent, and a city before its villages', () => {
    expect(searchPlaces('fryslan').map(({ name }) => name)).toContain('Leeuwarden');
    expect(searchPlaces('utrecht')[0]?.name).toBe('Utrecht');
  });

  it('names a spot in the country and none abroad', () => {
    expect(nearestPlace({ lat: 52.0907, lng: 5.1214 })?.name).toBe('Utrecht');
    expect(nearestPlace({ lat: 48.85, lng: 2.35 })).toBeNull();
  });
});
