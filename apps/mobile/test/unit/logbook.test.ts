import { HOUR_MS } from '@kievit/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeSightings, updatePages } from '@/lib/logbook';
import { buildLists } from '@/lib/merge-lists';
import { createSightingMatcher } from '@/lib/sighting-matcher';
import { findMilestone } from '@/lib/species-lists';

const buildSighting = (id: string, speciesId: string, observedAt: string | number) => ({
  id,
  speciesId,
  observedAt: new Date(observedAt).toISOString(),
});
type TestSighting = ReturnType<typeof buildSighting>;

const indexById = (sightings: TestSighting[]) =>
  new Map(sightings.map((sighting) => [sighting.id, sighting]));
const sortNewestFirst = (sightings: TestSighting[]) =>
  sightings.toSorted((a, b) => b.observedAt.localeCompare(a.observedAt));

/** Sightings around New Year 2027. The id is added to the time, so that no two share an instant. */
const sightingsArbitrary = fc
  .uniqueArray(
    fc.tuple(fc.nat(12), fc.constantFrom('heron', 'tit', 'owl'), fc.integer({ min: -5, max: 5 })),
    {
      selector: ([id]) => id,
    },
  )
  .map((rows) =>
    rows.map(([id, speciesId, hour]) =>
      buildSighting(String(id), speciesId, Date.UTC(2027, 0) + hour * HOUR_MS + id),
    ),
  );

const scenarioArbitrary = fc
  .tuple(sightingsArbitrary, sightingsArbitrary, fc.array(fc.nat(12)))
  .map(([synced, saved, deletedIds]) => {
    const changes = new Map<string, TestSighting | null>(indexById(saved));
    for (const id of deletedIds) changes.set(String(id), null);
    const remaining = [...new Map([...indexById(synced), ...changes]).values()].filter(
      (item) => item !== null,
    );
    return { synced: sortNewestFirst(synced), changes, expected: sortNewestFirst(remaining) };
  });

describe('mergeSightings', () => {
  it('equals applying the changes and sorting', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ synced, changes, expected }) => {
        expect(mergeSightings(synced, changes)).toEqual(expected);
      }),
    );
  });
});

describe('updatePages', () => {
  const may = buildSighting('may', 'owl', '2027-05-01');
  const march = buildSighting('march', 'owl', '2027-03-01');
  const pages = [
    { items: [may], nextCursor: 'after-may' },
    { items: [march], nextCursor: 'after-march' },
  ];

  it('moves an edited sighting to the page that covers its time', () => {
    const edited = buildSighting('may', 'owl', '2027-04-01');
    expect(updatePages(pages, 'may', edited).map(({ items }) => items)).toEqual([[], [edited, march]]);
  });

  it('leaves a sighting older than the loaded pages to the next page', () => {
    expect(updatePages(pages, 'old', buildSighting('old', 'owl', '2020-01-01'))).toEqual(pages);
  });

  it('adds the first sighting to an empty log', () => {
    expect(updatePages([{ items: [], nextCursor: null }], 'may', may)[0]?.items).toEqual([may]);
  });

  it('removes a deleted sighting', () => {
    expect(updatePages(pages, 'march', null).flatMap(({ items }) => items)).toEqual([may]);
  });
});

describe('findMilestone', () => {
  const lists = buildLists(2027, [
    buildSighting('a', 'heron', '2027-02-01'),
    buildSighting('b', 'tit', '2026-02-01'),
  ]);

  it.each([
    ['owl', '2027-05-01', { kind: 'newForLife', speciesCount: 3 }],
    ['tit', '2027-05-01', { kind: 'newForYear', speciesCount: 2 }],
    ['tit', '2026-05-01', null],
    ['heron', '2027-05-01', null],
  ])('for %s on %s is %j', (speciesId, observedAt, expected) => {
    expect(findMilestone(lists, { speciesId, observedAt })).toEqual(expected);
  });
});

describe('createSightingMatcher', () => {
  it.each([
    ['fryslan', true],
    ['RED RING', true],
    ['texel', false],
    ['?', false],
  ])('for "%s" in place and note is %s', (searchText, expected) => {
    const sighting = { speciesId: 'owl', placeName: 'Súdwest-Fryslân', note: 'Red-ringed adult' };
    expect(createSightingMatcher(searchText, new Set())(sighting)).toBe(expected);
  });
});
