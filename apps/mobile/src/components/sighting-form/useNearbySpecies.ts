import { MINUTE_MS, type LatLng } from '@kievit/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';
import { fetchRadar } from '@/services/api/radar';
import { useLocation } from '@/services/location';
import { keptOffline } from '@/services/query-client';

/** To about 2 km, so that the forms of one outing share a cached response. */
const roundCoordinate = (degrees: number) => Math.round(degrees * 50) / 50;

async function fetchNearbySpeciesIds(center: LatLng): Promise<string[]> {
  const { items } = await fetchRadar({ ...center, radiusKm: 5, mode: 'nearby', filter: 'all' });
  items.sort((a, b) => (a.distanceKm ?? 0) - (b.distanceKm ?? 0));
  return [...new Set(items.map(({ speciesId }) => speciesId))];
}

/** The ids of the species reported around the latest fix, nearest first. It does not start the GPS. */
export function useNearbySpecies() {
  const center = useLocation(
    useShallow(({ fix }) => fix && { lat: roundCoordinate(fix.lat), lng: roundCoordinate(fix.lng) }),
  );
  return useQuery({
    queryKey: ['nearby-species', center],
    queryFn: center ? () => fetchNearbySpeciesIds(center) : skipToken,
    staleTime: 10 * MINUTE_MS,
    ...keptOffline(5),
  });
}
