import { addDays, amsterdamDay, distanceKm, RARE_FROM } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import { MONTHS } from '@kievit/domain/guide';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { UTRECHT } from '../../../test/support/api-client.ts';
import { BIRDERS } from '../src/demo/birders.ts';
import { buildOuting } from '../src/demo/outings.ts';
import { listScarceSpecies, SCARCE_BIRD_MONTHS } from '../src/demo/scarce-birds.ts';
import { getSite, SITE_NAMES } from '../src/demo/sites.ts';

const scarceIds = new Set(
  BUNDLED_SPECIES.filter(({ rarity }) => rarity >= RARE_FROM.nearby).map(({ id }) => id),
);
const days = fc
  .date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true })
  .map((date) => amsterdamDay(date));

function buildRadarWeek(lastDay: string) {
  const week = Array.from({ length: 7 }, (_, offset) => addDays(lastDay, -offset));
  return Object.values(BIRDERS).flatMap((birder) => week.flatMap((day) => buildOuting(birder, day, true)));
}

it('lists only catalogue species of rarity 3 or more in SCARCE_BIRD_MONTHS', () => {
  const listedIds = Object.values(SCARCE_BIRD_MONTHS).flatMap((monthsById) => Object.keys(monthsById));
  expect(listedIds.filter((id) => !scarceIds.has(id))).toEqual([]);
});

it.each(MONTHS)('has a scarce species for every site in month %i', (month) => {
  const emptySites = SITE_NAMES.filter(
    (name) => listScarceSpecies(getSite(name).habitat, month).length === 0,
  );
  expect(emptySites).toEqual([]);
});

it('reports scarce birds at 4 or more sites within 10 km of Utrecht in any week', () => {
  fc.assert(
    fc.property(days, (day) => {
      const siteNames = buildRadarWeek(day)
        .filter((sighting) => scarceIds.has(sighting.speciesId) && distanceKm(UTRECHT, sighting) <= 10)
        .map(({ placeName }) => placeName);
      expect(new Set(siteNames).size).toBeGreaterThanOrEqual(4);
    }),
    { numRuns: 20 },
  );
});

it.each(['himantopus-himantopus', 'hirundo-rustica', 'upupa-epops'])(
  'reports no %s in January',
  (speciesId) => {
    expect(buildRadarWeek('2027-01-20').map((sighting) => sighting.speciesId)).not.toContain(speciesId);
  },
);
