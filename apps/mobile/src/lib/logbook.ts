import {
  amsterdamYear,
  appPaths,
  foldName,
  startOfAmsterdamYear,
  type ListEntry,
  type Lists,
  type Page,
  type Sighting,
} from '@kievit/domain';

/** A sighting as the screens show it. `localPhotoUri` is a photo that is still in the outbox. */
export type LocalSighting = Sighting & { localPhotoUri?: string | null; errorCode?: string | null };

export interface LocalListEntry extends ListEntry {
  /** Only the server has sightings of the species. `sightingId` and `firstSeenAt` are those of a removed one. */
  isFirstSightingUnknown?: boolean;
}

export interface LocalLists extends Lists {
  annual: LocalListEntry[];
  life: LocalListEntry[];
}

type DatedSighting = Pick<Sighting, 'id' | 'speciesId' | 'observedAt'>;

/** The new state of each changed sighting by id; null for a deleted one. */
export type ChangesById<Item> = ReadonlyMap<string, Item | null>;

function compareDescending(a: string, b: string): number {
  if (a === b) return 0;
  return a > b ? -1 : 1;
}

/** The server's order. `observedAt` is always in UTC, so the strings compare chronologically. */
function compareNewestFirst(a: DatedSighting, b: DatedSighting): number {
  return compareDescending(a.observedAt, b.observedAt) || compareDescending(a.id, b.id);
}

const listSavedSightings = <Item>(changes: ChangesById<Item>) =>
  [...changes.values()].filter((sighting) => sighting !== null);

/** Applies `changes` to a newest-first array in one pass, since the array can hold 50,000 items. */
export function mergeSightings<Item extends DatedSighting>(
  sightings: readonly Item[],
  changes: ChangesById<Item>,
): readonly Item[] {
  if (changes.size === 0) return sightings;
  const additions = listSavedSightings(changes).sort(compareNewestFirst);
  const merged: Item[] = [];
  for (const sighting of sightings) {
    while (additions[0] && compareNewestFirst(additions[0], sighting) < 0) {
      merged.push(additions[0]);
      additions.shift();
    }
    if (!changes.has(sighting.id)) merged.push(sighting);
  }
  return merged.concat(additions);
}

/** Moves sighting `id` to the page that covers its time. One beyond the last loaded page is left to that page. */
export function updatePages<Item extends DatedSighting>(
  pages: Page<Item>[],
  id: string,
  sighting: Item | null,
): Page<Item>[] {
  const targetIndex = pages.findIndex(({ items, nextCursor }) => {
    const oldest = items.at(-1);
    return nextCursor === null || (sighting && oldest && compareNewestFirst(sighting, oldest) <= 0);
  });
  return pages.map((page, index) => {
    if (index !== targetIndex && !page.items.some((item) => item.id === id)) return page;
    const changes = new Map([[id, index === targetIndex ? sighting : null]]);
    return { ...page, items: [...mergeSightings(page.items, changes)] };
  });
}

/** The first and second sighting that `entry` names. */
function listEntrySightings(entry: LocalListEntry): DatedSighting[] {
  const { speciesId, sightingId, firstSeenAt, secondSightingId, secondSeenAt } = entry;
  if (entry.isFirstSightingUnknown) return [];
  const first = { id: sightingId, speciesId, observedAt: firstSeenAt };
  return secondSightingId && secondSeenAt
    ? [first, { id: secondSightingId, speciesId, observedAt: secondSeenAt }]
    : [first];
}

/** The sightings that the phone knows. A changed sighting is `removed` in its old state and `added` in its new one. */
type KnownSightings = Record<'unchanged' | 'removed' | 'added', DatedSighting[]>;

const filterSightings = (known: KnownSightings, isIncluded: (sighting: DatedSighting) => boolean) => ({
  unchanged: known.unchanged.filter(isIncluded),
  removed: known.removed.filter(isIncluded),
  added: known.added.filter(isIncluded),
});

/** Returns the new entry of one species, or undefined if it has no sightings left. */
function updateEntry(
  entry: LocalListEntry | undefined,
  { unchanged, removed, added }: KnownSightings,
): LocalListEntry | undefined {
  const sightingCount =
    Math.max((entry?.sightingCount ?? 0) - removed.length, unchanged.length) + added.length;
  const [first, second] = [...unchanged, ...added].sort((a, b) =>
    compareDescending(b.observedAt, a.observedAt),
  );
  if (!first)
    return entry && sightingCount > 0 ? { ...entry, sightingCount, isFirstSightingUnknown: true } : undefined;
  return {
    speciesId: first.speciesId,
    sightingId: first.id,
    firstSeenAt: first.observedAt,
    secondSightingId: second?.id,
    secondSeenAt: second?.observedAt,
    sightingCount,
  };
}

/** Rebuilds the entries of changed species, and returns the list with the latest addition first. */
function updateList(entries: LocalListEntry[], known: KnownSightings): LocalListEntry[] {
  const entriesBySpecies = new Map(entries.map((entry) => [entry.speciesId, entry]));
  for (const speciesId of new Set([...known.removed, ...known.added].map((sighting) => sighting.speciesId))) {
    const sightings = filterSightings(known, (sighting) => sighting.speciesId === speciesId);
    const entry = updateEntry(entriesBySpecies.get(speciesId), sightings);
    if (entry) entriesBySpecies.set(speciesId, entry);
    else entriesBySpecies.delete(speciesId);
  }
  return [...entriesBySpecies.values()].sort((a, b) => compareDescending(a.firstSeenAt, b.firstSeenAt));
}

/**
 * Applies `changes` to the server's lists. A species stays listed while its `sightingCount` exceeds its removed
 * sightings. Its first sighting becomes the earliest that the lists, `getCachedSightings` or `changes` hold.
 */
export function mergeLists(
  lists: LocalLists,
  changes: ChangesById<DatedSighting>,
  getCachedSightings: (changedIds: string[]) => readonly DatedSighting[],
): LocalLists {
  if (changes.size === 0) return lists;
  const listedSightings = [...lists.life, ...lists.annual].flatMap(listEntrySightings);
  const syncedById = new Map(
    [...listedSightings, ...getCachedSightings([...changes.keys()])].map((sighting) => [
      sighting.id,
      sighting,
    ]),
  );
  const synced = [...syncedById.values()];
  const known = {
    unchanged: synced.filter(({ id }) => !changes.has(id)),
    removed: synced.filter(({ id }) => changes.has(id)),
    added: listSavedSightings(changes),
  };
  // Comparing with the bounds avoids an Intl call per entry, which is slow on Hermes.
  const yearStart = startOfAmsterdamYear(lists.year).toISOString();
  const yearEnd = startOfAmsterdamYear(lists.year + 1).toISOString();
  const isInYear = ({ observedAt }: DatedSighting) => observedAt >= yearStart && observedAt < yearEnd;
  return {
    year: lists.year,
    annual: updateList(lists.annual, filterSightings(known, isInYear)),
    life: updateList(lists.life, known),
  };
}

export const getEntryPath = (entry: LocalListEntry) =>
  entry.isFirstSightingUnknown ? appPaths.species(entry.speciesId) : appPaths.sighting(entry.sightingId);

/** The offline counterpart of `GET /me/sightings?q`. `speciesIds` are the species whose names match `searchText`. */
export function createSightingMatcher(searchText: string, speciesIds: ReadonlySet<string>) {
  const foldedText = foldName(searchText);
  return ({ speciesId, placeName, note }: Pick<Sighting, 'speciesId' | 'placeName' | 'note'>) =>
    speciesIds.has(speciesId) ||
    (foldedText !== '' && [placeName ?? '', note].some((text) => foldName(text).includes(foldedText)));
}

export interface Milestone {
  kind: 'newForLife' | 'newForYear';
  /** The length of the list including the new species. */
  speciesCount: number;
}

/** The list that `sighting` adds a species to, given the `lists` from before it was saved. */
export function findMilestone(
  lists: Lists,
  { speciesId, observedAt }: Omit<DatedSighting, 'id'>,
): Milestone | null {
  const isListed = (entries: ListEntry[]) => entries.some((entry) => entry.speciesId === speciesId);
  if (!isListed(lists.life)) return { kind: 'newForLife', speciesCount: lists.life.length + 1 };
  if (amsterdamYear(observedAt) !== lists.year || isListed(lists.annual)) return null;
  return { kind: 'newForYear', speciesCount: lists.annual.length + 1 };
}
