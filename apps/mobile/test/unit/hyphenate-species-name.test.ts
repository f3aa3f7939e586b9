import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { expect, test } from 'vitest';
import { hyphenateSpeciesName, SOFT_HYPHEN } from '../../src/lib/hyphenate-species-name';

const MAX_FRAGMENT_LENGTH = 13;

test('inserts soft hyphens between the elements of a long compound', () => {
  expect(hyphenateSpeciesName('Drieteenstrandloper').split(SOFT_HYPHEN)).toEqual([
    'Drieteen',
    'strand',
    'loper',
  ]);
});

test('leaves short words unchanged', () => {
  expect(hyphenateSpeciesName('Bonte Strandloper')).toBe('Bonte Strandloper');
});

test(`leaves no fragment of a Dutch name longer than ${MAX_FRAGMENT_LENGTH} characters`, () => {
  const fragments = BUNDLED_SPECIES.flatMap(({ nameNl }) => hyphenateSpeciesName(nameNl).split(/[ \u00AD-]/));
  expect(fragments.filter(({ length }) => length > MAX_FRAGMENT_LENGTH)).toEqual([]);
});
