import { distanceKm, KM_PER_DEGREE, type LatLng } from '../rules/geo.ts';
import { createNameSearch } from '../rules/name-search.ts';
import places from './data/places.json' with { type: 'json' };

export interface Place extends LatLng {
  name: string;
  aliases: string[];
  kind: 'town' | 'nature' | 'island';
  /** Empty for open water. */
  municipality: string;
  province: string;
  /** Dated, and 0 where unknown: good for ranking only. */
  population: number;
}

export const PLACES = places as readonly Place[];

const NAMING_RANGE_KM = 12;
/** A birder looks for a reserve sooner than for a village of the same name, but a city comes first. */
const NATURE_WEIGHT = 20_000;

/** The place that names a point, or null abroad and far out at sea. */
export function nearestPlace(point: LatLng): Place | null {
  let nearest: Place | null = null;
  let nearestKm = NAMING_RANGE_KM;
  for (const place of PLACES) {
    if (Math.abs(place.lat - point.lat) * KM_PER_DEGREE >= nearestKm) continue;
    const km = distanceKm(point, place);
    if (km < nearestKm) [nearest, nearestKm] = [place, km];
  }
  return nearest;
}

const buildPlaceSearch = () =>
  createNameSearch(PLACES, ({ name, aliases, municipality, province }) => ({
    names: [name],
    aliases: [...aliases, `${name} ${municipality} ${province}`],
  }));
let placeSearch: ReturnType<typeof buildPlaceSearch> | undefined;

export function searchPlaces(query: string): Place[] {
  placeSearch ??= buildPlaceSearch();
  return placeSearch(query, {
    weightOf: ({ kind, population }) => (kind === 'town' ? population : NATURE_WEIGHT),
  });
}
