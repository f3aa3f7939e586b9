import { LIMITS, startOfAmsterdamYear, type Page } from '@kievit/domain';
import { compareDescending, listSavedSightings, type ChangesById, type DatedSighting } from './logbook';
import type { LocalListEntry, LocalLists } from './species-lists';

/** What the phone has of the server's sightings. */
export interface SyncedSightings {
  /** The loaded pages of the log. They are read only if a change removes a sighting. */
  logPages: Page<DatedSighting>[];
  /** Edited and deleted sightings as they were before the change. */
  previousSightings: DatedSighting[];
}

/** An edited sighting is `removed` in its previous state and `added` in its new one. */
type ListChange = Record<'removed' | 'added', DatedSighting[]>;

/** Returns every synced sighting of the entry's species from `firstSeenAt` on, or undefined if some are not loaded. */
type LoadedSightingsFinder = (entry: LocalListEntry) => DatedSighting[] | undefined;

const compareOldestFirst = (a: DatedSighting, b: DatedSighting) =>
  compareDescending(b.observedAt, a.observedAt);

const indexById = (sightings: DatedSighting[]) =>
  new Map(sightings.map((sighting) => [sighting.id, sighting]));

const hasSameSpeciesAndTime = (a: DatedSighting, b: DatedSighting | null | undefined) =>
  a.speciesId === b?.speciesId && a.observedAt === b.observedAt;

/** The first and second sighting that `entry` names. */
function listEntrySightings(entry: LocalListEntry): DatedSighting[] {
  const { speciesId, sightingId, firstSeenAt, secondSightingId, secondSeenAt } = entry;
  if (entry.isFirstSightingUnknown) return [];
  const first = { id: sightingId, speciesId, observedAt: firstSeenAt };
  return secondSightingId && secondSeenAt
    ? [first, { id: secondSightingId, speciesId, observedAt: secondSeenAt }]
    : [first];
}

/** `earliestSightings` are the first of the species' `sightingCount` sightings, in any order. */
function buildEntry(earliestSightings: DatedSighting[], sightingCount: number): LocalListEntry | undefined {
  const [first, second] = [...earliestSightings].sort(compareOldestFirst);
  if (!first) return undefined;
  return {
    speciesId: first.speciesId,
    sightingId: first.id,
    firstSeenAt: first.observedAt,
    secondSightingId: second?.id,
    secondSeenAt: second?.observedAt,
    sightingCount,
  };
}

/** Returns the new entry of one species, or undefined if it certainly has no sightings left. */
function updateEntry(
  entry: LocalListEntry,
  { removed, added }: ListChange,
  loadedSightings: DatedSighting[] | undefined,
): LocalListEntry | undefined {
  const known = [...indexById([...(loadedSightings ?? []), ...listEntrySightings(entry)]).values()];
  const removedById = indexById(removed);
  const unchanged = known.filter(({ id }) => !removedById.has(id));

  // The lists that release 1.0.0 cached have no sightingCount.
  const syncedCount = entry.sightingCount ?? (entry.secondSightingId ? LIMITS.countedSightings : 1);
  const hasUnknownTotal = syncedCount >= LIMITS.countedSightings && !loadedSightings;
  const unchangedCount = hasUnknownTotal
    ? syncedCount
    : Math.max(syncedCount - removed.length, unchanged.length);
  const sightingCount = unchangedCount + added.length;
  if (unchangedCount === unchanged.length) return buildEntry([...unchanged, ...added], sightingCount);

  // Any sighting that only the server has can precede an addition that follows the known ones.
  const lastKnownAt = known.sort(compareOldestFirst).at(-1)?.observedAt ?? entry.firstSeenAt;
  const earliestSightings = [...unchanged, ...added.filter(({ observedAt }) => observedAt <= lastKnownAt)];
  return (
    buildEntry(earliestSightings, sightingCount) ?? { ...entry, sightingCount, isFirstSightingUnknown: true }
  );
}

/** Rebuilds the entries of changed species, and returns the list with the latest addition first. */
function updateList(
  entries: LocalListEntry[],
  change: ListChange,
  findLoadedSightings: LoadedSightingsFinder,
  isInPeriod: (sighting: DatedSighting) => boolean,
): LocalListEntry[] {
  const entriesBySpecies = new Map(entries.map((entry) => [entry.speciesId, entry]));
  const changedSightings = [...change.removed, ...change.added].filter(isInPeriod);
  for (const speciesId of new Set(changedSightings.map((sighting) => sighting.speciesId))) {
    const isInEntry = (sighting: DatedSighting) => sighting.speciesId === speciesId && isInPeriod(sighting);
    const removed = change.removed.filter(isInEntry);
    const added = change.added.filter(isInEntry);
    const entry = entriesBySpecies.get(speciesId);
    const newEntry = entry
      ? updateEntry(entry, { removed, added }, findLoadedSightings(entry)?.filter(isInPeriod))
      : buildEntry(added, added.length);
    if (newEntry) entriesBySpecies.set(speciesId, newEntry);
    else entriesBySpecies.delete(speciesId);
  }
  return [...entriesBySpecies.values()].sort((a, b) => compareDescending(a.firstSeenAt, b.firstSeenAt));
}

/** The finder covers only `speciesIds`, whose sightings are collected in one pass over `logPages`. */
function createLoadedSightingsFinder(
  logPages: Page<DatedSighting>[],
  speciesIds: string[],
): LoadedSightingsFinder {
  if (speciesIds.length === 0) return () => undefined;
  const sightingsBySpecies = new Map<string, DatedSighting[]>(speciesIds.map((id) => [id, []]));
  for (const { items } of logPages) {
    for (const sighting of items) sightingsBySpecies.get(sighting.speciesId)?.push(sighting);
  }
  const lastPage = logPages.at(-1);
  const oldestLoaded = lastPage?.items.at(-1);
  return ({ speciesId, firstSeenAt }) => {
    const isLoaded = lastPage?.nextCursor === null || (oldestLoaded && oldestLoaded.observedAt < firstSeenAt);
    return isLoaded ? sightingsBySpecies.get(speciesId) : undefined;
  };
}

/**
 * Applies `changes` to the server's lists. A species that may have sightings left stays listed, because without it the
 * app would mark the bird as never seen and celebrate the next one as a lifer.
 */
export function mergeLists(
  lists: LocalLists,
  changes: ChangesById<DatedSighting>,
  { logPages, previousSightings }: SyncedSightings,
): LocalLists {
  if (changes.size === 0) return lists;
  const listedSightings = [...lists.life, ...lists.annual].flatMap(listEntrySightings);
  // A listed sighting overrides a cached one, because the lists can include a change whose response was lost.
  const previousById = indexById(
    [...previousSightings, ...listedSightings].filter(({ id }) => changes.has(id)),
  );
  const change = {
    removed: [...previousById.values()].filter(
      (sighting) => !hasSameSpeciesAndTime(sighting, changes.get(sighting.id)),
    ),
    added: listSavedSightings(changes).filter(
      (sighting) => !hasSameSpeciesAndTime(sighting, previousById.get(sighting.id)),
    ),
  };
  const findLoadedSightings = createLoadedSightingsFinder(
    logPages,
    change.removed.map(({ speciesId }) => speciesId),
  );
  // Comparing with the bounds avoids an Intl call per entry, which is slow on Hermes.
  const yearStart = startOfAmsterdamYear(lists.year).toISOString();
  const yearEnd = startOfAmsterdamYear(lists.year + 1).toISOString();
  const isInYear = ({ observedAt }: DatedSighting) => observedAt >= yearStart && observedAt < yearEnd;
  return {
    year: lists.year,
    annual: updateList(lists.annual, change, findLoadedSightings, isInYear),
    life: updateList(lists.life, change, findLoadedSightings, () => true),
  };
}

/** The lists of `year` for a log that consists of `sightings`. */
export const buildLists = (year: number, sightings: DatedSighting[]) =>
  mergeLists({ year, annual: [], life: [] }, indexById(sightings), { logPages: [], previousSightings: [] });
