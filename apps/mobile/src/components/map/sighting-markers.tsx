import { projectToViewport, type Viewport } from '@/lib/map-geometry';
import type { MapMarker } from '@/platform/map';
import type { Cluster } from './clustering';
import type { MapSighting } from './map-sighting';
import {
  estimateCalloutWidth,
  getCalloutMarkerSize,
  getClusterMarkerSize,
  PIN_SIZE,
  selectOpenCallouts,
  type CalloutText,
} from './pin-layout';
import { MARKER_Z_INDEX } from './position-marker';
import { SightingPin } from './SightingPin';
import type { SightingDescription } from './useDescribeSighting';

interface MarkerOptions<Item> {
  viewport: Viewport;
  /** The height at the bottom of the viewport in which no callout opens. */
  controlsHeight: number;
  describeSighting: (sighting: Item) => SightingDescription;
  formatClusterLabel: (itemCount: number, description: SightingDescription) => string;
  onPress: (cluster: Cluster<Item>) => void;
}

function getMarkerBox(itemCount: number, callout: CalloutText | undefined) {
  if (itemCount > 1) return { ...getClusterMarkerSize(itemCount), zIndex: MARKER_Z_INDEX.cluster };
  if (callout) return { ...getCalloutMarkerSize(callout), zIndex: MARKER_Z_INDEX.callout };
  return { ...PIN_SIZE, zIndex: MARKER_Z_INDEX.pin };
}

/** Creates one marker per cluster, and opens the callouts that fit. */
export function createSightingMarkers<Item extends MapSighting>(
  clusters: readonly Cluster<Item>[],
  { viewport, controlsHeight, describeSighting, formatClusterLabel, onPress }: MarkerOptions<Item>,
): MapMarker[] {
  const pins = clusters.map((cluster) => {
    const description = describeSighting(cluster.topItem);
    return {
      // Unlike clusterId, this id survives a zoom or a refetch, so the marker stays mounted.
      id: cluster.topItem.id,
      point: projectToViewport(cluster.position, viewport),
      calloutWidth: cluster.itemCount === 1 ? estimateCalloutWidth(description) : null,
      cluster,
      description,
    };
  });
  const openIds = selectOpenCallouts(pins, {
    width: viewport.width,
    height: viewport.height - controlsHeight,
  });

  return pins.map(({ id, cluster, description }) => {
    const { topItem, position, itemCount } = cluster;
    const callout = openIds.has(id) ? description : undefined;
    return {
      id,
      position,
      label: itemCount > 1 ? formatClusterLabel(itemCount, description) : description.label,
      anchor: 'bottom',
      ...getMarkerBox(itemCount, callout),
      onPress: () => onPress(cluster),
      content: (
        <SightingPin
          speciesId={topItem.speciesId}
          photoId={topItem.photoId}
          isWished={description.isWished}
          isNeverSeen={description.isNeverSeen}
          itemCount={itemCount}
          callout={callout}
        />
      ),
    };
  });
}
