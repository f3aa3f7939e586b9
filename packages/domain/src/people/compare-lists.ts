export interface ListComparison<Entry> {
  /** The entries of `theirList`, so they carry the other user's dates. */
  both: Entry[];
  onlyThem: Entry[];
  onlyYou: Entry[];
}

/** Partitions two species lists by `speciesId`. Each partition keeps the order of its source list. */
export function compareLists<Entry extends { speciesId: string }>(
  ownList: readonly Entry[],
  theirList: readonly Entry[],
): ListComparison<Entry> {
  const ownSpeciesIds = new Set(ownList.map(({ speciesId }) => speciesId));
  const theirSpeciesIds = new Set(theirList.map(({ speciesId }) => speciesId));
  return {
    both: theirList.filter(({ speciesId }) => ownSpeciesIds.has(speciesId)),
    onlyThem: theirList.filter(({ speciesId }) => !ownSpeciesIds.has(speciesId)),
    onlyYou: ownList.filter(({ speciesId }) => !theirSpeciesIds.has(speciesId)),
  };
}
