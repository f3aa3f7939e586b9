import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCurrentMonth } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLifeList, useListsQuery } from '@/hooks/useLists';
import { useWishedIds, wishesQuery } from '@/hooks/useWishes';
import { filterSpecies, sortSpecies, type SortOrder, type SpeciesFilters } from '@/lib/species-filters';

/** Searches, filters and sorts on the device. Search results are ordered by relevance instead of `sortOrder`. */
export function useGuideResults(searchText: string, filters: SpeciesFilters, sortOrder: SortOrder) {
  const catalogue = useCatalogue();
  const { language } = useFormat();
  const wishedIds = useWishedIds();
  const wishes = useQuery(wishesQuery);
  const lifeList = useLifeList();
  const lists = useListsQuery();
  const month = useCurrentMonth();

  const matches = useMemo(
    () =>
      searchText ? catalogue.search(searchText) : sortSpecies(catalogue.all, sortOrder, { month, language }),
    [catalogue, searchText, sortOrder, month, language],
  );
  const results = useMemo(
    () => filterSpecies(matches, filters, { wishedIds, seenIds: lifeList ?? new Set(), month }),
    [matches, filters, wishedIds, lifeList, month],
  );

  const getUnresolvedQuery = () => {
    if (filters.isWished && !wishes.data) return wishes;
    if (filters.seenStatus && !lifeList) return lists;
    return undefined;
  };
  const getEmptyReason = () => {
    if (matches.length === 0) return 'noMatch';
    if (filters.isWished && wishedIds.size === 0) return 'wished';
    if (filters.seenStatus === 'seen' && lifeList?.size === 0) return 'seen';
    return 'filtered';
  };
  const unresolvedQuery = getUnresolvedQuery();

  return {
    results: unresolvedQuery ? [] : results,
    lifeList,
    /** The query that an active filter depends on, while it has no data. */
    unresolvedQuery,
    emptyReason: getEmptyReason(),
  } as const;
}
