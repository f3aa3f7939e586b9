import { SECOND_MS } from '@kievit/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useCurrentMonth } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { mergeSightings } from '@/lib/logbook';
import { sortSpecies } from '@/lib/species-filters';
import { buildSuggestionRows, type PickerRow } from '@/lib/species-suggestions';
import { logQuery } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';
import { useNearbySpecies } from './useNearbySpecies';

/** A later response would reorder the rows just before a tap, so it is only cached for the next form. */
const NEARBY_DEADLINE_MS = 1.5 * SECOND_MS;

function useStableNearbyIds(): string[] | undefined {
  const [deadline] = useState(() => Date.now() + NEARBY_DEADLINE_MS);
  const { data, dataUpdatedAt } = useNearbySpecies();
  const [speciesIds, setSpeciesIds] = useState(data);
  if (data && !speciesIds && dataUpdatedAt <= deadline) setSpeciesIds(data);
  return speciesIds;
}

/** Recently logged species, then those reported nearby, then the likeliest this month. */
export function useSpeciesSuggestions(): PickerRow[] {
  const catalogue = useCatalogue();
  const month = useCurrentMonth();
  const { language } = useFormat();
  // The outbox as it was when the form opened. A quick-save would otherwise reorder the rows of the closing form.
  const [changes] = useState(usePendingChanges());
  const latestSightings = useInfiniteQuery({ ...logQuery, refetchOnMount: false }).data?.pages[0]?.items;
  const nearbyIds = useStableNearbyIds();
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
