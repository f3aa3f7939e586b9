import { boundsAround, toRadians, type Bounds, type LatLng } from '@kievit/domain';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** The visible part of a map: its bounds, its size in points and its Web Mercator zoom level. */
export interface Viewport extends Size {
  bounds: Bounds;
  zoom: number;
}

/** The width of the world, in points, at zoom 0. */
export const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85;

/** Projects `position` to Web Mercator points at `zoom`. The origin is the world's north-west corner. */
export function projectPosition({ lat, lng }: LatLng, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: worldSize * (0.5 + lng / 360),
    y: worldSize * (0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI)),
  };
}

/** Derives the zoom level from `width`, because Apple Maps reports only a region. */
export function createViewport(bounds: Bounds, width: number): Viewport {
  const zoom = Math.log2((360 * width) / (TILE_SIZE * (bounds.east - bounds.west)));
  const top = projectPosition({ lat: bounds.north, lng: bounds.west }, zoom).y;
  const bottom = projectPosition({ lat: bounds.south, lng: bounds.west }, zoom).y;
  return { bounds, zoom, width, height: bottom - top };
}

/** Returns the offset of `position` from the viewport's top-left corner. */
export function projectToViewport(position: LatLng, { bounds, zoom }: Viewport): Point {
  const origin = projectPosition({ lat: bounds.north, lng: bounds.west }, zoom);
  const point = projectPosition(position, zoom);
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function getBoundsCenter({ south, north, west, east }: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns bounds that span `factor` times `bounds`, around `center`. */
export function scaleBounds(bounds: Bounds, factor: number, center = getBoundsCenter(bounds)): Bounds {
  const halfLatSpan = ((bounds.north - bounds.south) * factor) / 2;
  const halfLngSpan = ((bounds.east - bounds.west) * factor) / 2;
  return {
    south: center.lat - halfLatSpan,
    north: center.lat + halfLatSpan,
    west: center.lng - halfLngSpan,
    east: center.lng + halfLngSpan,
  };
}

/** Returns the bounds that extend `marginKm` beyond every position. `positions` must not be empty. */
export function getEnclosingBounds(positions: readonly LatLng[], marginKm: number): Bounds {
  return positions
    .map((position) => boundsAround(position, marginKm))
    .reduce((union, bounds) => ({
      south: Math.min(union.south, bounds.south),
      north: Math.max(union.north, bounds.north),
      west: Math.min(union.west, bounds.west),
      east: Math.max(union.east, bounds.east),
    }));
}

export function hasOverlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}
