import type { Bounds } from '@kievit/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createViewport } from '@/lib/map-geometry';
import type { MapProps } from '@/platform/map';
import { parts } from '@/platform/parts';
import { createClusterIndex, type Cluster } from './clustering';
import { ClusterSheet } from './ClusterSheet';
import type { MapSighting } from './map-sighting';
import { createSightingMarkers } from './sighting-markers';
import { useDescribeSighting } from './useDescribeSighting';
import type { MapCamera } from './useMapCamera';

interface ClusteredMapProps<Item> extends Pick<MapProps, 'label' | 'markers' | 'circle' | 'padding'> {
  camera: MapCamera;
  /** By descending priority. A new array rebuilds the cluster index. */
  sightings: readonly Item[];
  onSelect: (sighting: Item) => void;
  /** The height of the buttons that float above the bottom padding. No callout opens behind them. */
  controlsHeight?: number;
}

/** A map of sightings as clustered picture pins. Only the pins in and around the viewport are mounted. */
export function ClusteredMap<Item extends MapSighting>({
  camera: { attachMap, targetBounds, fitBounds },
  sightings,
  onSelect,
  controlsHeight = 0,
  markers = [],
  ...mapProps
}: ClusteredMapProps<Item>) {
  const { Map } = parts();
  const { t } = useTranslation('map');
  const describeSighting = useDescribeSighting();
  const [width, setWidth] = useState<number>();
  const [visibleBounds, setVisibleBounds] = useState<Bounds>();
  const [listedSightings, setListedSightings] = useState<Item[]>([]);
  const [isListOpen, setIsListOpen] = useState(false);
  const clusterIndex = useMemo(() => createClusterIndex(sightings), [sightings]);

  const sightingMarkers = useMemo(() => {
    if (!visibleBounds || !width) return [];
    const viewport = createViewport(visibleBounds, width);

    function handlePinPress({ clusterId, topItem }: Cluster<Item>) {
      if (clusterId === null) {
        onSelect(topItem);
        return;
      }
      const { items, bounds } = clusterIndex.expandCluster(clusterId, viewport);
      if (bounds) {
        fitBounds(bounds);
      } else {
        setListedSightings(items);
        setIsListOpen(true);
      }
    }

    return createSightingMarkers(clusterIndex.getClusters(viewport), {
      viewport,
      controlsHeight,
      describeSighting,
      t,
      onPress: handlePinPress,
    });
  }, [clusterIndex, visibleBounds, width, controlsHeight, describeSighting, fitBounds, onSelect, t]);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report a width of 0. Its pins stay mounted for its return.
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      <Map
        ref={attachMap}
        initialBounds={targetBounds}
        markers={[...markers, ...sightingMarkers]}
        onBoundsChange={setVisibleBounds}
        {...mapProps}
      />
      <ClusterSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        sightings={listedSightings}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
