import { boundsAround, type Bounds, type LatLng } from '@kievit/domain';
import type { Geometry, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { projectPosition, type Rect } from '@/lib/map-geometry';

export type LayerTopology = Topology<Record<string, GeometryCollection>>;

/** A path in Web Mercator points at `SHAPE_ZOOM`. It is projected once and scaled for every tile. */
export interface Shape {
  getPath: () => Path2D;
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
  return { getPath: () => path, boundingBox: { x: left, y: top, width: right - left, height: bottom - top } };
}

/** Returns no shapes when `topology` has no layer `layerId`. */
export function createLayerShapes(topology: LayerTopology, layerId: string): Shape[] {
  const collection = topology.objects[layerId];
  if (!collection) return [];
  return feature(topology, collection).features.map(({ geometry }) => createShape(geometry));
}

const PATCH_VERTEX_COUNT = 72;
/** The sine waves that vary a patch's radius. `amplitude` is a fraction of the radius. */
const PATCH_WAVES = [
  { frequency: 2, amplitude: 0.16 },
  { frequency: 3, amplitude: 0.11 },
  { frequency: 5, amplitude: 0.07 },
  { frequency: 8, amplitude: 0.035 },
];

const MAX_PATCH_SCALE = PATCH_WAVES.reduce((sum, { amplitude }) => sum + amplitude, 1);

function createPatchPath(center: LatLng, radiusKm: number): Path2D {
  const { north, east } = boundsAround(center, radiusKm);
  const seed = (center.lat + center.lng) * 10_000;
  const ring = Array.from({ length: PATCH_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / PATCH_VERTEX_COUNT;
    const scale = PATCH_WAVES.reduce(
      (sum, { frequency, amplitude }) => sum + amplitude * Math.sin(frequency * angle + seed / frequency),
      1,
    );
    return [
      center.lng + (east - center.lng) * scale * Math.cos(angle),
      center.lat + (north - center.lat) * scale * Math.sin(angle),
    ];
  });
  return createShape({ type: 'Polygon', coordinates: [ring] }).getPath();
}

/** An irregular patch with a mean radius of `radiusKm`. The outline is schematic and derived from `center`. */
export function createPatchShape(center: LatLng, radiusKm: number): Shape {
  const { north, west, south, east } = boundsAround(center, radiusKm * MAX_PATCH_SCALE);
  const topLeft = projectPosition({ lat: north, lng: west }, SHAPE_ZOOM);
  const bottomRight = projectPosition({ lat: south, lng: east }, SHAPE_ZOOM);
  // There are thousands of patches, and a view shows few of them.
  let path: Path2D | undefined;
  return {
    getPath: () => (path ??= createPatchPath(center, radiusKm)),
    boundingBox: { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y },
  };
}

/** Meridians and parallels across `bounds`, about `spacingKm` apart. */
export function createGridShapes({ south, west, north, east }: Bounds, spacingKm: number): Shape[] {
  const firstCell = boundsAround({ lat: south, lng: west }, spacingKm);
  const lines: Position[][] = [];
  for (let lat = south; lat <= north; lat += firstCell.north - south) {
    lines.push([west, east].map((lng) => [lng, lat]));
  }
  for (let lng = west; lng <= east; lng += firstCell.east - west) {
    lines.push([south, north].map((lat) => [lng, lat]));
  }
  return lines.map((line) => createShape({ type: 'MultiLineString', coordinates: [line] }));
}
