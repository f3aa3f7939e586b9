import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { createSpeciesMatcher } from '@kievit/domain/imports';
import { parseFeed } from '@kievit/server/rare-feed/parse-feed';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildNotableObservations } from '../src/demo/notable-observations.ts';

const matchSpecies = createSpeciesMatcher(BUNDLED_SPECIES);
const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true });

it('builds a week of reports that the feed parser accepts, on any date', () => {
  fc.assert(
    fc.property(instants, (now) => {
      const rows = buildNotableObservations(now);
      expect(rows.length).toBeGreaterThan(20);
      expect(parseFeed(rows, matchSpecies, now).items).toHaveLength(rows.length);
    }),
    { numRuns: 20 },
  );
});
