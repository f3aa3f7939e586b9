export interface LatLng {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
export const NETHERLANDS: Bounds = { south: 50.7, north: 53.7, west: 3.2, east: 7.3 };

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The haversine distance. */
export function distanceKm(from: LatLng, to: LatLng): number {
  const chord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPoint(from: LatLng, to: LatLng): CompassPoint {
  const east = (to.lng - from.lng) * Math.cos(toRadians((from.lat + to.lat) / 2));
  const eighths = Math.round(Math.atan2(east, to.lat - from.lat) / (Math.PI / 4));
  return COMPASS_POINTS[(eighths + 8) % 8] ?? 'n';
}

export const isWithin = ({ lat, lng }: LatLng, { south, north, west, east }: Bounds) =>
  lat >= south && lat <= north && lng >= west && lng <= east;

export const isInNetherlands = (point: LatLng) => isWithin(point, NETHERLANDS);

/** A box that holds the whole circle. */
export function boundsAround({ lat, lng }: LatLng, radiusKm: number): Bounds {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(toRadians(Math.min(89.99, Math.abs(lat) + latSpan)));
  return { south: lat - latSpan, north: lat + latSpan, west: lng - lngSpan, east: lng + lngSpan };
}
