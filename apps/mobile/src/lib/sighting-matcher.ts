import { foldName, type Sighting } from '@kievit/domain';

/** The offline counterpart of `GET /me/sightings?q`. `speciesIds` are the species whose names match `searchText`. */
export function createSightingMatcher(searchText: string, speciesIds: ReadonlySet<string>) {
  const foldedText = foldName(searchText);
  return ({ speciesId, placeName, note }: Pick<Sighting, 'speciesId' | 'placeName' | 'note'>) =>
    speciesIds.has(speciesId) ||
    (foldedText !== '' && [placeName ?? '', note].some((text) => foldName(text).includes(foldedText)));
}
