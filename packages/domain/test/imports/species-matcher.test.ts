import { describe, expect, it } from 'vitest';
import { BUNDLED_SPECIES } from '../../src/catalogue/species.ts';
import { createSpeciesMatcher } from '../../src/imports/species-matcher.ts';
import { suggestSpecies } from '../../src/imports/suggest-species.ts';

const matchSpecies = createSpeciesMatcher(BUNDLED_SPECIES);

describe('createSpeciesMatcher', () => {
  it('matches every name and alias in the catalogue to its own species', () => {
    for (const { id, sciName, nameNl, nameEn, aliases } of BUNDLED_SPECIES) {
      for (const name of [sciName, nameNl, nameEn, ...aliases]) {
        expect(matchSpecies('', name.toUpperCase()).species?.id, name).toBe(id);
      }
    }
  });

  it.each([
    ['Ardea cinerea', 'Purperreiger', 'ardea-cinerea'],
    ['Cecropis daurica', 'Red-rumped Swallow', 'cecropis-rufula'],
    ['Cecropis daurica', 'Eastern Red-rumped Swallow', 'cecropis-daurica'],
    ['Passer domesticus domesticus', '', 'passer-domesticus'],
    ['Anas platyrhynchos forma domesticus', '', 'anas-platyrhynchos-f-domesticus'],
    ['Ardea cinera', 'Gray Heron', 'ardea-cinerea'],
    ['', 'Bluethroat (White-spotted)', 'luscinia-svecica'],
  ])('matches "%s" with common name "%s" to %s', (scientificName, commonName, expectedId) => {
    expect(matchSpecies(scientificName, commonName).species?.id).toBe(expectedId);
  });

  it.each([
    ['Coragyps atratus', 'Black Vulture', 'unknownSpecies'],
    ['Ardea herodias', 'Great Blue Heron', 'unknownSpecies'],
    ['Branta bernicla bernicla x Branta leucopsis', '', 'hybrid'],
    ['Coturnix coturnix f. domestica', '', 'domestic'],
    ['', 'gull sp.', 'spuh'],
    ['', 'Common/Arctic Tern', 'slash'],
    ['', 'Mallard x Gadwall (hybrid)', 'hybrid'],
  ])('classifies "%s" with common name "%s" as %s', (scientificName, commonName, expectedReason) => {
    expect(matchSpecies(scientificName, commonName)).toEqual({ species: null, reason: expectedReason });
  });
});

describe('suggestSpecies', () => {
  it('ranks the species of a misspelled name first', () => {
    expect(suggestSpecies(['Blauwe rijger'], BUNDLED_SPECIES)[0]?.id).toBe('ardea-cinerea');
  });

  it('ranks a relative above species that only share an adjective', () => {
    const suggestions = suggestSpecies(['Ardea herodias', 'Amerikaanse Blauwe Reiger'], BUNDLED_SPECIES);
    expect(suggestions[0]?.id).toBe('ardea-cinerea');
  });

  it('returns nothing for a name that resembles no species', () => {
    expect(suggestSpecies(['Qqqqq', ''], BUNDLED_SPECIES)).toEqual([]);
  });
});
