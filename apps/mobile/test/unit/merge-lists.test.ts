import { amsterdamYear, HOUR_MS, LIMITS, type ListEntry, type Page } from '@kievit/domain';
import { BUNDLED_SPECIES } from '@kievit/domain/catalogue';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { updatePages, type DatedSighting } from '@/lib/logbook';
import { buildLists, mergeLists } from '@/lib/merge-lists';
import type { LocalLists } from '@/lib/species-lists';

const YEAR = 2027;
const LIST_KINDS = ['annual', 'life'] as const;

const buildSighting = (id: string, speciesId: string, observedAt: string | number) => ({
  id,
  speciesId,
  observedAt: new Date(observedAt).toISOString(),
});

const sortNewestFirst = (sightings: DatedSighting[]) =>
  sightings.toSorted((a, b) => b.observedAt.localeCompare(a.observedAt));

/** What `GET /me/lists` returns for `sightings`. */
function computeLists(sightings: DatedSighting[]) {
  const computeList = (newestFirst: DatedSighting[]) =>
    newestFirst.flatMap((sighting): ListEntry[] => {
      const ofSpecies = newestFirst.filter(({ speciesId }) => speciesId === sighting.speciesId);
      if (ofSpecies.at(-1) !== sighting) return [];
      return [
        {
          speciesId: sighting.speciesId,
          sightingId: sighting.id,
          firstSeenAt: sighting.observedAt,
          secondSightingId: ofSpecies.at(-2)?.id ?? null,
          secondSeenAt: ofSpecies.at(-2)?.observedAt ?? null,
          sightingCount: Math.min(ofSpecies.length, LIMITS.countedSightings),
        },
      ];
    });
  const newestFirst = sortNewestFirst(sightings);
  const inYear = newestFirst.filter(({ observedAt }) => amsterdamYear(observedAt) === YEAR);
  return { year: YEAR, annual: computeList(inYear), life: computeList(newestFirst) };
}

interface Scenario {
  synced: DatedSighting[];
  changes: Map<string, DatedSighting | null>;
  /** How many of the newest synced sightings the log has loaded. */
  loadedCount: number;
}

const loadPages = ({ synced, loadedCount }: Scenario): Page<DatedSighting>[] => [
  {
    items: sortNewestFirst(synced).slice(0, loadedCount),
    nextCursor: loadedCount < synced.length ? 'next' : null,
  },
];

function mergeAtOnce(scenario: Scenario): LocalLists {
  const { synced, changes } = scenario;
  const previousSightings = synced.filter(({ id }) => changes.has(id));
  return mergeLists(computeLists(synced), changes, { logPages: loadPages(scenario), previousSightings });
}

function mergeOneByOne(scenario: Scenario): LocalLists {
  let lists: LocalLists = computeLists(scenario.synced);
  let logPages = loadPages(scenario);
  for (const [id, sighting] of scenario.changes) {
    const previousSightings = scenario.synced.filter((synced) => synced.id === id);
    lists = mergeLists(lists, new Map([[id, sighting]]), { logPages, previousSightings });
    logPages = updatePages(logPages, id, sighting);
  }
  return lists;
}

const recomputeLists = ({ synced, changes }: Scenario) =>
  computeLists([
    ...synced.filter(({ id }) => !changes.has(id)),
    ...[...changes.values()].filter((sighting) => sighting !== null),
  ]);

/** A sighting around New Year. `index` is added to the time, so that no two share an instant. */
const createSightingArbitrary = (index: number) =>
  fc
    .tuple(fc.constantFrom('heron', 'heron', 'heron', 'tit', 'owl'), fc.integer({ min: -5, max: 5 }))
    .map(([speciesId, hour]) =>
      buildSighting(String(index), speciesId, Date.UTC(YEAR, 0) + hour * HOUR_MS + index),
    );

const createRowArbitrary = (index: number) =>
  fc.record({
    before: createSightingArbitrary(index),
    after: createSightingArbitrary(index),
    operation: fc.constantFrom('none', 'create', 'update', ...Array<string>(7).fill('delete')),
  });

/** Most sightings are herons and most changes are deletions, so that these often exceed `countedSightings`. */
const scenarioArbitrary = fc
  .nat(40)
  .chain((length) =>
    fc.tuple(fc.nat(length), fc.tuple(...Array.from({ length }, (_, index) => createRowArbitrary(index)))),
  )
  .map(([loadedCount, rows]): Scenario => ({
    synced: rows.filter(({ operation }) => operation !== 'create').map(({ before }) => before),
    changes: new Map(
      rows
        .filter(({ operation }) => operation !== 'none')
        .map(({ operation, after }) => [after.id, operation === 'delete' ? null : after]),
    ),
    loadedCount,
  }));

const assertProperty = (predicate: (scenario: Scenario) => void) =>
  fc.assert(fc.property(scenarioArbitrary, predicate), { numRuns: 1000 });

const listSpeciesIds = (entries: ListEntry[]) => entries.map(({ speciesId }) => speciesId).sort();
const listFirstSightings = (entries: ListEntry[]) =>
  entries.map(({ speciesId, sightingId, firstSeenAt }) => ({ speciesId, sightingId, firstSeenAt }));

describe.each([
  ['queued in the outbox', mergeAtOnce],
  ['synced one by one', mergeOneByOne],
])('after changes that are %s', (_description, mergeChanges) => {
  describe.each(LIST_KINDS)('the %s list', (kind) => {
    it('equals a recomputation if the whole log is loaded', () => {
      assertProperty((scenario) => {
        expect(listFirstSightings(mergeChanges({ ...scenario, loadedCount: Infinity })[kind])).toEqual(
          listFirstSightings(recomputeLists(scenario)[kind]),
        );
      });
    });

    it('has every species of a recomputation', () => {
      assertProperty((scenario) => {
        expect(listSpeciesIds(mergeChanges(scenario)[kind])).toEqual(
          expect.arrayContaining(listSpeciesIds(recomputeLists(scenario)[kind])),
        );
      });
    });

    it('has no other species if every sightingCount is exact', () => {
      assertProperty(({ synced, changes, loadedCount }) => {
        const isIncluded = (id: string) => Number(id) < LIMITS.countedSightings - 1;
        const scenario = {
          synced: synced.filter(({ id }) => isIncluded(id)),
          changes: new Map([...changes].filter(([id]) => isIncluded(id))),
          loadedCount,
        };
        expect(listSpeciesIds(mergeChanges(scenario)[kind])).toEqual(
          listSpeciesIds(recomputeLists(scenario)[kind]),
        );
      });
    });

    it('names only first sightings that a recomputation names', () => {
      assertProperty((scenario) => {
        const datedEntries = mergeChanges(scenario)[kind].filter((entry) => !entry.isFirstSightingUnknown);
        expect(listFirstSightings(recomputeLists(scenario)[kind])).toEqual(
          expect.arrayContaining(listFirstSightings(datedEntries)),
        );
      });
    });
  });
});

describe('a species with more sightings than the server counts', () => {
  const owls = Array.from({ length: LIMITS.countedSightings + 2 }, (_, index) =>
    buildSighting(`owl-${index}`, 'owl', `${2001 + index}-05-01`),
  );
  const olderSightings = [
    buildSighting('tit', 'tit', '2000-05-01'),
    buildSighting('heron', 'heron', '1999-05-01'),
  ];
  const deleteOwls = (deleted: DatedSighting[], loadedCount: number) =>
    mergeAtOnce({
      synced: [...owls, ...olderSightings],
      changes: new Map(deleted.map(({ id }) => [id, null])),
      loadedCount,
    }).life.find(({ speciesId }) => speciesId === 'owl');

  it('stays listed without a date when its remaining sighting is not loaded', () => {
    expect(deleteOwls(owls.slice(0, -1), 0)).toMatchObject({ isFirstSightingUnknown: true });
  });

  it('is dropped with its last sighting if the log is loaded beyond its first', () => {
    expect(deleteOwls(owls, owls.length + 1)).toBeUndefined();
  });
});

describe('lists that were cached without sightingCount', () => {
  function deleteAllOwls(owls: DatedSighting[]) {
    const life = computeLists(owls).life.map((entry) => ({ ...entry, sightingCount: undefined }));
    const changes = new Map(owls.map(({ id }) => [id, null]));
    return mergeLists({ year: YEAR, annual: [], life }, changes, { logPages: [], previousSightings: [] })
      .life;
  }
  const first = buildSighting('a', 'owl', '2019-05-01');

  it('drop a species with its only sighting', () => {
    expect(deleteAllOwls([first])).toEqual([]);
  });

  it('keep a species that may have a third sighting', () => {
    expect(deleteAllOwls([first, buildSighting('b', 'owl', '2020-05-01')])).toHaveLength(1);
  });
});

describe('the loaded log', () => {
  const owl = buildSighting('a', 'owl', '2027-05-01');

  it.each([
    ['a new sighting', buildSighting('b', 'owl', '2027-06-01')],
    ['an edit that keeps the species and the time', { ...owl }],
  ])('is not read for %s', (_description, sighting) => {
    const page = { items: [owl], nextCursor: null };
    const readItems = vi.spyOn(page, 'items', 'get');
    const changes = new Map([[sighting.id, sighting]]);
    mergeLists(computeLists([owl]), changes, { logPages: [page], previousSightings: [owl] });
    expect(readItems).not.toHaveBeenCalled();
  });
});

it('counts a queued sighting once if the server already lists it', () => {
  const owl = buildSighting('a', 'owl', '2027-05-01');
  const lists = computeLists([owl]);
  expect(mergeLists(lists, new Map([[owl.id, owl]]), { logPages: [], previousSightings: [] })).toEqual(lists);
});

it('counts a sighting of 31 December 23:30 UTC in the next year', () => {
  expect(buildLists(YEAR, [buildSighting('a', 'owl', '2026-12-31T23:30:00Z')]).annual).toHaveLength(1);
});

it('counts every catalogue entry, subspecies included, as one species', () => {
  const sightings = BUNDLED_SPECIES.map(({ id }) => buildSighting(id, id, '2027-05-01'));
  expect(buildLists(YEAR, sightings).life).toHaveLength(597);
});
