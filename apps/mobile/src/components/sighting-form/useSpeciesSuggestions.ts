import { SECOND_MS } from '@kievit/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCurrentMonth } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useScreenOpening, type ScreenOpening } from '@/hooks/useScreenOpening';
import { mergeSightings } from '@/lib/logbook';
import { sortSpecies } from '@/lib/species-filters';
import { buildSuggestionRows, type PickerRow } from '@/lib/species-suggestions';
import { logQuery } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';
import { useNearbySpecies } from './useNearbySpecies';

/** A later response would reorder the rows just before a tap, so it is only cached for the next form. */
const NEARBY_DEADLINE_MS = 1.5 * SECOND_MS;

function useStableNearbyIds({ isPreloaded, openedAt }: ScreenOpening): string[] | undefined {
  const { data, dataUpdatedAt } = useNearbySpecies();
  const [speciesIds, setSpeciesIds] = useState(data);
  const isInTime = speciesIds === undefined && dataUpdatedAt <= openedAt + NEARBY_DEADLINE_MS;
  if (data !== speciesIds && (isPreloaded || isInTime)) setSpeciesIds(data);
  return speciesIds;
}

/** The outbox as it was when the form opened. A quick-save would otherwise reorder the rows of the closing form. */
function useStableChanges({ isPreloaded }: ScreenOpening) {
  const latestChanges = usePendingChanges();
  const [changes, setChanges] = useState(latestChanges);
  if (latestChanges !== changes && isPreloaded) setChanges(latestChanges);
  return changes;
}

/** Recently logged species, then those reported nearby, then the likeliest this month. */
export function useSpeciesSuggestions(): PickerRow[] {
  const catalogue = useCatalogue();
  const month = useCurrentMonth();
  const { language } = useFormat();
  const opening = useScreenOpening();
  const changes = useStableChanges(opening);
  const latestSightings = useInfiniteQuery({ ...logQuery, refetchOnMount: false }).data?.pages[0]?.items;
  const nearbyIds = useStableNearbyIds(opening);
  return useMemo(
    () =>
      buildSuggestionRows({
        recent: mergeSightings(latestSightings ?? [], changes).map(({ speciesId }) => speciesId),
        nearby: nearbyIds ?? [],
        likely: sortSpecies(catalogue.all, 'frequency', { month, language }).map(({ id }) => id),
      }),
    [catalogue, changes, latestSightings, nearbyIds, month, language],
  );
}
