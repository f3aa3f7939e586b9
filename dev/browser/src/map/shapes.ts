import { boundsAround, type LatLng } from '@kievit/domain';
import type { Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { projectPosition, type Rect } from '@/lib/map-geometry';

export type LayerTopology = Topology<Record<string, GeometryCollection>>;

/** A path in Web Mercator points at `SHAPE_ZOOM`. It is projected once and scaled for every tile. */
export interface Shape {
  path: Path2D;
  boundingBox: Rect;
}

export const SHAPE_ZOOM = 10;

function listLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  if (geometry.type === 'Polygon' || geometry.type === 'MultiLineString') return geometry.coordinates;
  throw new Error(`Unsupported basemap geometry type ${geometry.type}`);
}

function createShape(geometry: Geometry): Shape {
  const path = new Path2D();
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of listLines(geometry)) {
    line.forEach((position, index) => {
      const [lng, lat] = position as [number, number];
      const { x, y } = projectPosition({ lat, lng }, SHAPE_ZOOM);
      if (index === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
    });
  }
  return { path, boundingBox: { x: left, y: top, width: right - left, height: bottom - top } };
}

/** Returns no shapes when `topology` has no layer `layerId`. */
export function createLayerShapes(topology: LayerTopology, layerId: string): Shape[] {
  const collection = topology.objects[layerId];
  if (!collection) return [];
  return feature(topology, collection).features.map(({ geometry }) => createShape(geometry));
}

export function createDiscShape(center: LatLng, radiusKm: number): Shape {
  const { x, y } = projectPosition(center, SHAPE_ZOOM);
  const eastEdge = { lat: center.lat, lng: boundsAround(center, radiusKm).east };
  const radius = projectPosition(eastEdge, SHAPE_ZOOM).x - x;
  const path = new Path2D();
  path.arc(x, y, radius, 0, 2 * Math.PI);
  return { path, boundingBox: { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius } };
}
