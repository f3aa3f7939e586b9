import { MINUTE_MS, SECOND_MS, type LatLng } from '@kievit/domain';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useCatalogue } from '@/hooks/useCatalogue';
import { mergeSightings } from '@/lib/logbook';
import { buildSuggestionRows, type PickerRow } from '@/lib/species-suggestions';
import { fetchRadar } from '@/services/api/radar';
import { logQuery } from '@/services/logbook-cache';
import { usePendingChanges } from '@/services/outbox';
import { keptOffline } from '@/services/query-client';

/** A later response would move the rows under a finger that is about to quick-save. It serves the next form. */
const NEARBY_DEADLINE_MS = SECOND_MS;

/** About 2 km, so that the forms of one outing share a cached response. */
const roundCoordinate = (degrees: number) => Math.round(degrees * 50) / 50;

/** Nearest first. */
async function fetchNearbySpeciesIds(center: LatLng): Promise<string[]> {
  const { items } = await fetchRadar({ ...center, radiusKm: 5, mode: 'nearby', filter: 'all' });
  items.sort((a, b) => (a.distanceKm ?? 0) - (b.distanceKm ?? 0));
  return [...new Set(items.map(({ speciesId }) => speciesId))];
}

function useNearbySpeciesIds(position: LatLng | null): string[] | undefined {
  const [deadline] = useState(() => Date.now() + NEARBY_DEADLINE_MS);
  const center = position && { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) };
  const { data, dataUpdatedAt } = useQuery({
    queryKey: ['nearby-species', center],
    queryFn: center ? () => fetchNearbySpeciesIds(center) : skipToken,
    staleTime: 10 * MINUTE_MS,
    ...keptOffline(5),
  });
  const [speciesIds, setSpeciesIds] = useState(data);
  if (data && !speciesIds && dataUpdatedAt <= deadline) setSpeciesIds(data);
  return speciesIds;
}

/** Recently logged species, then those reported near `position`, then the likeliest this month. */
export function useSpeciesSuggestions(position: LatLng | null): PickerRow[] {
  const catalogue = useCatalogue();
  const changes = usePendingChanges();
  const latestSightings = useInfiniteQuery({ ...logQuery, refetchOnMount: false }).data?.pages[0]?.items;
  const nearbyIds = useNearbySpeciesIds(position);
  return useMemo(
    () =>
      buildSuggestionRows({
        recent: mergeSightings(latestSightings ?? [], changes).map(({ speciesId }) => speciesId),
        nearby: nearbyIds ?? [],
        likely: catalogue.search('').map(({ id }) => id),
      }),
    [catalogue, changes, latestSightings, nearbyIds],
  );
}
