import type { Bounds } from '@kievit/domain';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { getBoundsCenter } from '@/lib/map-geometry';
import { durations } from '@/theme';
import { NO_PADDING, type MapProps } from '../map';
import { MapFeatures } from './MapFeatures';
import { NativeMarker } from './NativeMarker';

/** MapKit throws on a region that spans more than the globe. */
const MAX_SPAN = { lat: 170, lng: 359 };

function convertToRegion(bounds: Bounds): Region {
  const center = getBoundsCenter(bounds);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: Math.min(bounds.north - bounds.south, MAX_SPAN.lat),
    longitudeDelta: Math.min(bounds.east - bounds.west, MAX_SPAN.lng),
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android reports a negative longitudeDelta for a region that crosses the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude - lngSpan / 2,
    east: longitude + lngSpan / 2,
  };
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap({
  label,
  initialBounds,
  markers = [],
  circle,
  padding = NO_PADDING,
  isInteractive = true,
  onBoundsChange,
  ref,
}: MapProps) {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(initialBounds));
  const [cameraMove, setCameraMove] = useState({ region: initialRegion, durationMs: 0 });
  const durationMs = useReducedMotion() ? 0 : durations.map;

  useImperativeHandle(
    ref,
    () => ({ fitBounds: (bounds) => setCameraMove({ region: convertToRegion(bounds), durationMs }) }),
    [durationMs],
  );

  // Android drops a camera move before onMapReady, and throws on one before the first layout.
  const canMoveCamera = isMapReady && hasLayout;
  useEffect(() => {
    if (canMoveCamera) mapRef.current?.animateToRegion(cameraMove.region, cameraMove.durationMs);
  }, [canMoveCamera, cameraMove]);

  function handleMapReady() {
    setIsMapReady(true);
    // iOS sends no region event for initialRegion.
    onBoundsChange?.(convertToBounds(cameraMove.region));
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, !isInteractive && styles.nonInteractive]}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > 0) setHasLayout(true);
      }}
    >
      <MapView
        ref={mapRef}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Android applies a padding without checking that the GoogleMap instance exists.
        mapPadding={isMapReady ? { ...padding, left: 0, right: 0 } : undefined}
        liteMode={!isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        userInterfaceStyle="light"
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region) => {
          if (canMoveCamera) onBoundsChange?.(convertToBounds(region));
        }}
      >
        <MapFeatures>
          {circle && (
            <Circle
              center={{ latitude: circle.center.lat, longitude: circle.center.lng }}
              radius={circle.radiusKm * 1000}
              strokeColor={circle.strokeColor}
              strokeWidth={1.5}
              fillColor={circle.fillColor}
            />
          )}
          {/* iOS shifts a marker whose size changes, so a new size mounts a new marker. */}
          {markers.map((marker) => (
            <NativeMarker key={`${marker.id}/${marker.width}x${marker.height}`} marker={marker} />
          ))}
        </MapFeatures>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ nonInteractive: { pointerEvents: 'none' } });
