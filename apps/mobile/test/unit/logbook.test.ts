import { amsterdamYear, HOUR_MS, type Lists } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSightingMatcher, findMilestone, mergeLists, mergeSightings, updatePages } from '@/lib/logbook';

const buildSighting = (id: string, speciesId: string, observedAt: string | number) => ({
  id,
  speciesId,
  observedAt: new Date(observedAt).toISOString(),
});
type TestSighting = ReturnType<typeof buildSighting>;

const EMPTY_LISTS: Lists = { year: 2027, annual: [], life: [] };
const indexById = (sightings: TestSighting[]) =>
  new Map(sightings.map((sighting) => [sighting.id, sighting]));
const buildLists = (sightings: TestSighting[]) => mergeLists(EMPTY_LISTS, indexById(sightings), () => []);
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

describe('mergeLists', () => {
  it('equals deriving the lists from the changed sightings', () => {
    const listFirstIds = (sightings: TestSighting[]) =>
      sightings
        .filter((item) => sightings.findLast(({ speciesId }) => speciesId === item.speciesId) === item)
        .map(({ id }) => id);
    fc.assert(
      fc.property(scenarioArbitrary, ({ synced, changes, expected }) => {
        const { life, annual } = mergeLists(buildLists(synced), changes, () => synced);
        const expectedInYear = expected.filter(({ observedAt }) => amsterdamYear(observedAt) === 2027);
        expect(life.map(({ sightingId }) => sightingId)).toEqual(listFirstIds(expected));
        expect(annual.map(({ sightingId }) => sightingId)).toEqual(listFirstIds(expectedInYear));
      }),
    );
  });

  describe('without cached sightings', () => {
    const secondSeenAt = '2020-05-01T00:00:00.000Z';
    const entry = {
      speciesId: 'owl',
      sightingId: 'a',
      firstSeenAt: '2019-05-01T00:00:00.000Z',
      secondSightingId: 'b',
      secondSeenAt,
    };
    const deleteSightings = (sightingCount: number | undefined, ids: string[], cached: TestSighting[] = []) =>
      mergeLists(
        { ...EMPTY_LISTS, life: [{ ...entry, sightingCount }] },
        new Map(ids.map((id) => [id, null])),
        () => cached,
      ).life;

    it('replaces a deleted first sighting with the second', () => {
      expect(deleteSightings(2, ['a'])).toEqual([
        { speciesId: 'owl', sightingId: 'b', firstSeenAt: secondSeenAt, sightingCount: 1 },
      ]);
    });

    it.each([2, undefined])(
      'drops the species with both sightings if sightingCount is %s',
      (sightingCount) => {
        expect(deleteSightings(sightingCount, ['a', 'b'])).toEqual([]);
      },
    );

    it('keeps a species that has a third sighting', () => {
      expect(deleteSightings(3, ['a', 'b'])).toMatchObject([
        { speciesId: 'owl', isFirstSightingUnknown: true },
      ]);
    });

    it('drops the species when the third sighting is deleted too', () => {
      expect(deleteSightings(3, ['a', 'b', 'c'], [buildSighting('c', 'owl', '2021-05-01')])).toEqual([]);
    });
  });

  it('lists the right species when only the changed sightings are cached', () => {
    const collectSpeciesIds = (items: { speciesId: string }[]) =>
      new Set(items.map(({ speciesId }) => speciesId));
    fc.assert(
      fc.property(scenarioArbitrary, ({ synced, changes, expected }) => {
        const cached = synced.filter(({ id }) => changes.has(id));
        const { life, annual } = mergeLists(buildLists(synced), changes, () => cached);
        const expectedInYear = expected.filter(({ observedAt }) => amsterdamYear(observedAt) === 2027);
        expect(collectSpeciesIds(life)).toEqual(collectSpeciesIds(expected));
        expect(collectSpeciesIds(annual)).toEqual(collectSpeciesIds(expectedInYear));
      }),
      { numRuns: 1000 },
    );
  });

  it('counts a queued sighting of 31 December 23:30 UTC in the next year', () => {
    expect(buildLists([buildSighting('a', 'owl', '2026-12-31T23:30:00Z')]).annual).toHaveLength(1);
  });

  it('counts every catalogue entry, subspecies included, as one species', () => {
    const lists = buildLists(BUNDLED_SPECIES.map(({ id }) => buildSighting(id, id, '2027-05-01')));
    expect(lists.life).toHaveLength(597);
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
  const lists = buildLists([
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
