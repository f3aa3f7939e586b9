import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSuggestionRows } from '@/lib/species-suggestions';

it('orders recent before nearby before likely species', () => {
  expect(
    buildSuggestionRows({ likely: ['tit', 'owl', 'heron'], nearby: ['owl', 'heron'], recent: ['heron'] }),
  ).toEqual([
    { section: 'recent' },
    { speciesId: 'heron' },
    { section: 'nearby' },
    { speciesId: 'owl' },
    { section: 'likely' },
    { speciesId: 'tit' },
  ]);
});

it('omits the heading of an empty section', () => {
  expect(buildSuggestionRows({ recent: [], nearby: [], likely: ['tit'] })).toEqual([
    { section: 'likely' },
    { speciesId: 'tit' },
  ]);
});

it('lists every species exactly once', () => {
  const likely = Array.from({ length: 20 }, (_, index) => `species-${index}`);
  const speciesIds = fc.array(fc.constantFrom(...likely), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(speciesIds, speciesIds, (recent, nearby) => {
      const listedIds = buildSuggestionRows({ recent, nearby, likely }).flatMap((row) =>
        'speciesId' in row ? [row.speciesId] : [],
      );
      expect(listedIds.toSorted()).toEqual(likely.toSorted());
    }),
  );
});
