import type { TFunction } from 'i18next';
import { projectToViewport, type Viewport } from '@/lib/map-geometry';
import type { MapMarker } from '@/platform/map';
import type { Cluster } from './clustering';
import type { MapSighting } from './map-sighting';
import {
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
  t: TFunction<'map'>;
  onPress: (cluster: Cluster<Item>) => void;
}

function getMarkerBox(itemCount: number, callout: CalloutText | undefined) {
  if (callout) return { ...getCalloutMarkerSize(callout), zIndex: MARKER_Z_INDEX.callout };
  if (itemCount > 1) return { ...getClusterMarkerSize(itemCount), zIndex: MARKER_Z_INDEX.cluster };
  return { ...PIN_SIZE, zIndex: MARKER_Z_INDEX.pin };
}

function getPinTexts(
  description: SightingDescription,
  itemCount: number,
  t: TFunction<'map'>,
): { label: string; calloutText: CalloutText } {
  const { label, title, speciesName, placeName, ageAndSource, markLabels } = description;
  if (itemCount === 1)
    return { label, calloutText: { title, details: [placeName, ageAndSource].filter(Boolean) } };
  return {
    label: [t('cluster', { count: itemCount, name: speciesName }), ...markLabels].join(', '),
    calloutText: { title: speciesName, details: [t('andMore', { count: itemCount - 1 })] },
  };
}

/** Creates one marker per cluster, and opens the callouts that fit. */
export function createSightingMarkers<Item extends MapSighting>(
  clusters: readonly Cluster<Item>[],
  { viewport, controlsHeight, describeSighting, t, onPress }: MarkerOptions<Item>,
): MapMarker[] {
  const pins = clusters.map((cluster) => {
    const description = describeSighting(cluster.topItem);
    const { label, calloutText } = getPinTexts(description, cluster.itemCount, t);
    return {
      // Unlike clusterId, this id survives a zoom or a refetch, so the marker stays mounted.
      id: cluster.topItem.id,
      point: projectToViewport(cluster.position, viewport),
      calloutText,
      label,
      cluster,
      description,
    };
  });
  const fullCandidates = pins.map(({ id, point, calloutText }) => ({ pinId: id, point, text: calloutText }));
  // Where the full callout does not fit, the name alone often does.
  const titleCandidates = fullCandidates.map((candidate) => ({
    ...candidate,
    text: { ...candidate.text, details: [] },
  }));
  const openCallouts = selectOpenCallouts([...fullCandidates, ...titleCandidates], {
    width: viewport.width,
    height: viewport.height - controlsHeight,
  });

  return pins.map(({ id, cluster, description, label }) => {
    const { topItem, position, itemCount } = cluster;
    const callout = openCallouts.get(id);
    return {
      id,
      position,
      label,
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
