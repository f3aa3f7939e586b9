import {
  amsterdamYear,
  foldName,
  startOfAmsterdamYear,
  type ListEntry,
  type Lists,
  type Page,
  type Sighting,
} from '@kievit/domain';

/** A sighting as the screens show it. `localPhotoUri` is a photo that is still in the outbox. */
export type LocalSighting = Sighting & { localPhotoUri?: string | null; errorCode?: string | null };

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

const toListEntry = ({ id, speciesId, observedAt }: DatedSighting): ListEntry => ({
  speciesId,
  firstSeenAt: observedAt,
  sightingId: id,
});

function listSecondSightings(entries: ListEntry[]): DatedSighting[] {
  return entries.flatMap(({ speciesId, secondSightingId: id, secondSeenAt: observedAt }) =>
    id && observedAt ? [{ id, speciesId, observedAt }] : [],
  );
}

/** Keeps the earliest entry of each species, with the latest addition first. */
function buildList(candidates: ListEntry[]): ListEntry[] {
  const earliestBySpecies = new Map<string, ListEntry>();
  for (const candidate of candidates) {
    const earliest = earliestBySpecies.get(candidate.speciesId);
    if (!earliest || candidate.firstSeenAt < earliest.firstSeenAt)
      earliestBySpecies.set(candidate.speciesId, candidate);
  }
  return [...earliestBySpecies.values()].sort((a, b) => compareDescending(a.firstSeenAt, b.firstSeenAt));
}

/**
 * Applies `changes` to the server's lists. If the first sighting of a species changed, the earliest other one
 * replaces it: the entry's second sighting, or one from `getCachedSightings`.
 */
export function mergeLists(
  lists: Lists,
  changes: ChangesById<DatedSighting>,
  getCachedSightings: () => readonly DatedSighting[],
): Lists {
  if (changes.size === 0) return lists;
  const entries = [...lists.life, ...lists.annual];
  const affectedSpeciesIds = new Set(
    entries.filter(({ sightingId }) => changes.has(sightingId)).map(({ speciesId }) => speciesId),
  );
  const replacements =
    affectedSpeciesIds.size > 0
      ? [...listSecondSightings(entries), ...getCachedSightings()].filter(({ speciesId }) =>
          affectedSpeciesIds.has(speciesId),
        )
      : [];
  const candidates = [...entries, ...replacements.map(toListEntry)]
    .filter(({ sightingId }) => !changes.has(sightingId))
    .concat(listSavedSightings(changes).map(toListEntry));
  // Comparing with the bounds avoids an Intl call per entry, which is slow on Hermes.
  const yearStart = startOfAmsterdamYear(lists.year).toISOString();
  const yearEnd = startOfAmsterdamYear(lists.year + 1).toISOString();
  return {
    year: lists.year,
    annual: buildList(
      candidates.filter(({ firstSeenAt }) => firstSeenAt >= yearStart && firstSeenAt < yearEnd),
    ),
    life: buildList(candidates),
  };
}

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
