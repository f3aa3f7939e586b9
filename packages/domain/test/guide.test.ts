import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_SPECIES } from '../src/catalogue/index.ts';
import { BUNDLED_DESCRIPTIONS } from '../src/catalogue/texts/index.ts';
import {
  findPeakMonth,
  getLicenceUrl,
  getRelativePresence,
  isPresentInMonth,
  MONTHS,
} from '../src/guide/index.ts';

describe('isPresentInMonth', () => {
  it.each([
    ['Gierzwaluw', 6, true],
    ['Gierzwaluw', 1, false],
    ['Koperwiek', 1, true],
    ['Koperwiek', 7, false],
    ['Kerkuil', 2, true],
    ['Witbuikrotgans', 1, true],
    ['Witbuikrotgans', 7, false],
    ['Brileider', 1, false],
  ])('%s in month %i is %s', (nameNl, month, expected) => {
    const species = BUNDLED_SPECIES.find((candidate) => candidate.nameNl === nameNl);
    expect(species && isPresentInMonth(species, month)).toBe(expected);
  });
});

it('getRelativePresence stays between 0 and 1', () => {
  const frequencies = fc.array(fc.double({ min: 0, max: 100, noNaN: true }), {
    minLength: 12,
    maxLength: 12,
  });
  fc.assert(
    fc.property(frequencies, fc.constantFrom(...MONTHS), (monthlyPct, month) => {
      const presence = getRelativePresence({ monthlyPct }, month);
      expect(presence).toBeGreaterThanOrEqual(0);
      expect(presence).toBeLessThanOrEqual(1);
    }),
  );
});

it.each([
  [[0, 0, 1, 2, 9, 3, 0, 0, 0, 0, 0, 0], 5],
  [[0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0], undefined],
  [[], undefined],
])('findPeakMonth of %j is %s', (monthlyPct, expectedMonth) => {
  expect(findPeakMonth({ monthlyPct })).toBe(expectedMonth);
});

it.each([
  ['CC BY-NC-SA 3.0', 'https://creativecommons.org/licenses/by-nc-sa/3.0/'],
  ['CC BY-SA 2.0 DE', 'https://creativecommons.org/licenses/by-sa/2.0/de/'],
  ['CC0 1.0', 'https://creativecommons.org/publicdomain/zero/1.0/'],
  ['CC BY', undefined],
  ['Public domain', undefined],
])('getLicenceUrl of %s is %s', (licence, expectedUrl) => {
  expect(getLicenceUrl(licence)).toBe(expectedUrl);
});

it('bundles three non-empty sections in both languages for every taxon', () => {
  const incompleteSpecies = BUNDLED_SPECIES.filter(({ id }) => {
    const { nl, en } = BUNDLED_DESCRIPTIONS[id] ?? {};
    return ![nl, en].every((text) => text?.appearance && text.habitat && text.status);
  });
  expect(incompleteSpecies).toEqual([]);
});
