import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareLists } from '../src/people/index.ts';

const speciesList = fc
  .uniqueArray(fc.nat(30))
  .map((numbers) => numbers.map((number) => ({ speciesId: `species-${number}` })));

const getSortedIds = (entries: { speciesId: string }[]) => entries.map(({ speciesId }) => speciesId).sort();

it('partitions each list into shared and exclusive species', () => {
  fc.assert(
    fc.property(speciesList, speciesList, (ownList, theirList) => {
      const { both, onlyThem, onlyYou } = compareLists(ownList, theirList);
      expect(getSortedIds([...both, ...onlyYou])).toEqual(getSortedIds(ownList));
      expect(getSortedIds([...both, ...onlyThem])).toEqual(getSortedIds(theirList));
    }),
  );
});

it('puts no species in two partitions', () => {
  fc.assert(
    fc.property(speciesList, speciesList, (ownList, theirList) => {
      const { both, onlyThem, onlyYou } = compareLists(ownList, theirList);
      const speciesIds = getSortedIds([...both, ...onlyThem, ...onlyYou]);
      expect(speciesIds).toEqual([...new Set(speciesIds)]);
    }),
  );
});

it('takes shared entries from theirList', () => {
  const ownEntry = { speciesId: 'parus-major', year: 2020 };
  const theirEntry = { speciesId: 'parus-major', year: 2024 };
  expect(compareLists([ownEntry], [theirEntry]).both).toEqual([theirEntry]);
});
