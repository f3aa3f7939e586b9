import type { Bounds, LatLng } from '@kievit/domain';
import Supercluster from 'supercluster';
import {
  getBoundsCenter,
  getEnclosingBounds,
  scaleBounds,
  TILE_SIZE,
  type Viewport,
} from '@/lib/map-geometry';

/** One pin on the map: a single item, or several that are too close to draw apart. */
export interface Cluster<Item> {
  /** The member with the lowest index in the input. The pin shows its picture. */
  topItem: Item;
  position: LatLng;
  itemCount: number;
  /** Null when `itemCount` is 1. */
  clusterId: number | null;
}

/** The result of pressing a cluster. `bounds` is null when no zoom level separates `items`. */
export interface ClusterExpansion<Item> {
  items: Item[];
  bounds: Bounds | null;
}

const CLUSTER_RADIUS = 72;
/** Items that still overlap at this zoom level (about 55 m apart) stay one cluster at every higher level. */
const MAX_CLUSTER_ZOOM = 17;
/** Pins just outside the viewport are included, so that they slide in during a pan. */
const OVERSCAN_FACTOR = 1.5;
/** Leaves room for the pins and callouts of the outermost members. */
const EXPANSION_MARGIN_FACTOR = 1.9;

/** The returned index's integer level `n` holds the clusters of the map's zoom level `n + zoomOffset`. */
function buildSupercluster<Item extends LatLng>(items: readonly Item[], zoomOffset: number) {
  return new Supercluster<{ item: Item; rank: number }, { item: Item; rank: number }>({
    radius: CLUSTER_RADIUS / 2 ** zoomOffset,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
    reduce: (top, member) => {
      if (member.rank < top.rank) Object.assign(top, member);
    },
  }).load(
    items.map((item, rank) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item, rank },
    })),
  );
}

/** Indexes `items`, which must be ordered by descending priority. */
export function createClusterIndex<Item extends LatLng>(items: readonly Item[]) {
  // Supercluster has integer zoom levels only. Between them pins would overlap, or merge while far apart.
  const wholeLevelIndex = buildSupercluster(items, 0);
  const halfLevelIndex = buildSupercluster(items, 0.5);

  function selectIndex({ zoom }: Viewport) {
    const roundedZoom = Math.min(Math.round(zoom * 2) / 2, MAX_CLUSTER_ZOOM);
    const level = Math.floor(roundedZoom);
    const zoomOffset = roundedZoom - level;
    return { index: zoomOffset === 0 ? wholeLevelIndex : halfLevelIndex, level, zoomOffset };
  }

  /** Returns the clusters in and around `viewport`, by descending priority. */
  function getClusters(viewport: Viewport): Cluster<Item>[] {
    const { west, south, east, north } = scaleBounds(viewport.bounds, OVERSCAN_FACTOR);
    const { index, level } = selectIndex(viewport);
    return index
      .getClusters([west, south, east, north], level)
      .sort((a, b) => a.properties.rank - b.properties.rank)
      .map(({ properties, geometry }) => {
        const topItem = properties.item;
        if (!('cluster' in properties)) return { topItem, position: topItem, itemCount: 1, clusterId: null };
        const [lng, lat] = geometry.coordinates as [number, number];
        return {
          topItem,
          position: { lat, lng },
          itemCount: properties.point_count,
          clusterId: properties.cluster_id,
        };
      });
  }

  /** `viewport` must be the one for which `getClusters` returned `clusterId`. */
  function expandCluster(clusterId: number, viewport: Viewport): ClusterExpansion<Item> {
    const { index, zoomOffset } = selectIndex(viewport);
    const members = index
      .getLeaves(clusterId, Infinity)
      .sort((a, b) => a.properties.rank - b.properties.rank)
      .map(({ properties }) => properties.item);
    const splitZoom = index.getClusterExpansionZoom(clusterId) + zoomOffset;
    if (splitZoom > MAX_CLUSTER_ZOOM) return { items: members, bounds: null };

    const { bounds } = viewport;
    const memberBounds = getEnclosingBounds(members, 0);
    const latFraction = (memberBounds.north - memberBounds.south) / (bounds.north - bounds.south);
    const lngFraction = (memberBounds.east - memberBounds.west) / (bounds.east - bounds.west);
    const scaleToFit = EXPANSION_MARGIN_FACTOR * Math.max(latFraction, lngFraction);
    const scaleToSplit = 2 ** (viewport.zoom - splitZoom);
    return {
      items: members,
      bounds: scaleBounds(bounds, Math.min(scaleToFit, scaleToSplit), getBoundsCenter(memberBounds)),
    };
  }

  return { getClusters, expandCluster };
}
