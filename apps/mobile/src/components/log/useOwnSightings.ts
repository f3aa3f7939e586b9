import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { mergeSightings, type LocalSighting } from '@/lib/logbook';
import { createSightingMatcher } from '@/lib/sighting-matcher';
import { buildLogSearchQuery, logQuery } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';
import { allItems } from '@/components/ui';

const SEARCH_DEBOUNCE_MS = 200;
/** Bounds the work per keystroke. The server searches the rest. */
const LOCAL_SEARCH_LIMIT = 1000;

/** The user's sightings including the outbox. A search shows local matches until the server has responded. */
export function useOwnSightings(searchText: string) {
  const catalogue = useCatalogue();
  // Delayed, so that a save is confirmed before the list behind the form is laid out again.
  const changes = useDelayedValue(usePendingChanges());
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const isSearching = searchText !== '';

  const log = useInfiniteQuery(logQuery);
  const search = useInfiniteQuery({
    ...buildLogSearchQuery(searchText),
    enabled: isSearching && debouncedText === searchText,
  });

  // Flattened here because `select` would deep-compare every sighting that an insert has shifted.
  const allSightings = useMemo(
    () => mergeSightings<LocalSighting>(log.data ? allItems(log.data) : [], changes),
    [log.data, changes],
  );

  const sightings = useMemo(() => {
    if (searchText === '') return allSightings;
    const isMatch = createSightingMatcher(
      searchText,
      new Set(catalogue.search(searchText).map(({ id }) => id)),
    );
    if (!search.data) return allSightings.slice(0, LOCAL_SEARCH_LIMIT).filter(isMatch);
    return mergeSightings<LocalSighting>(allItems(search.data), changes).filter(
      (sighting) => !changes.has(sighting.id) || isMatch(sighting),
    );
  }, [allSightings, catalogue, changes, search.data, searchText]);

  const query = isSearching ? search : log;
  /** True when only the sightings on this phone are listed, because the request is paused or has failed. */
  const isLocalOnly = query.data === undefined && (query.isPaused || query.isError);
  return { query, sightings, isLocalOnly };
}
