import { amsterdamYear, appPaths, type ListEntry, type Lists, type Sighting } from '@kievit/domain';

export interface LocalListEntry extends ListEntry {
  /** Only the server has sightings of the species. `sightingId` and `firstSeenAt` are those of a removed one. */
  isFirstSightingUnknown?: boolean;
}

export interface LocalLists extends Lists {
  annual: LocalListEntry[];
  life: LocalListEntry[];
}

export const getEntryPath = (entry: LocalListEntry) =>
  entry.isFirstSightingUnknown ? appPaths.species(entry.speciesId) : appPaths.sighting(entry.sightingId);

export interface Milestone {
  kind: 'newForLife' | 'newForYear';
  /** The length of the list including the new species. */
  speciesCount: number;
}

/** The list that `sighting` adds a species to, given the `lists` from before it was saved. */
export function findMilestone(
  lists: Lists,
  { speciesId, observedAt }: Pick<Sighting, 'speciesId' | 'observedAt'>,
): Milestone | null {
  const isListed = (entries: ListEntry[]) => entries.some((entry) => entry.speciesId === speciesId);
  if (!isListed(lists.life)) return { kind: 'newForLife', speciesCount: lists.life.length + 1 };
  if (amsterdamYear(observedAt) !== lists.year || isListed(lists.annual)) return null;
  return { kind: 'newForYear', speciesCount: lists.annual.length + 1 };
}
