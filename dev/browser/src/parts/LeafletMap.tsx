import 'leaflet/dist/leaflet.css';
import '../map/map.css';
import type { Bounds } from '@kievit/domain';
import { circle as createCircle, latLngBounds, Map as Leaflet } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { NO_PADDING, type MapCircle, type MapPadding, type MapProps } from '@/platform/map';
import { durations } from '@/theme';
import { BasemapTiles } from '../map/BasemapTiles';
import { LeafletMarker } from '../map/LeafletMarker';
import { addPlaceLabels } from '../map/place-labels';

const ZOOM_ANIMATION_TIMEOUT_MS = 300;

function createMap(container: HTMLElement, isInteractive: boolean): Leaflet {
  const map = new Leaflet(container, {
    attributionControl: false,
    zoomControl: false,
    keyboard: isInteractive,
    trackResize: false,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    minZoom: 3,
    maxZoom: 18,
  });
  new BasemapTiles({ updateWhenZooming: false }).addTo(map);
  addPlaceLabels(map);
  return map;
}

function getPaddedBounds(map: Leaflet, padding: MapPadding): Bounds {
  const size = map.getSize();
  const northWest = map.containerPointToLatLng([0, padding.top]);
  const southEast = map.containerPointToLatLng([size.x, size.y - padding.bottom]);
  return { north: northWest.lat, west: northWest.lng, south: southEast.lat, east: southEast.lng };
}

function LeafletCircle({ map, circle }: { map: Leaflet; circle: MapCircle }) {
  const { center, radiusKm, strokeColor, fillColor } = circle;
  useEffect(() => {
    const layer = createCircle([center.lat, center.lng], {
      radius: radiusKm * 1000,
      color: strokeColor,
      weight: 1.5,
      fillColor,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, center.lat, center.lng, radiusKm, strokeColor, fillColor]);
  return null;
}

/** The app's `Map` part in a browser: Leaflet over local vector data, with no tile server. */
export function LeafletMap({
  label,
  initialBounds,
  markers = [],
  circle,
  padding = NO_PADDING,
  isInteractive = true,
  onBoundsChange,
  ref,
}: MapProps) {
  const [map, setMap] = useState<Leaflet>();
  const [hasLayout, setHasLayout] = useState(false);
  const [cameraMove, setCameraMove] = useState({ bounds: initialBounds });
  const hasCamera = useRef(false);
  const isMotionReduced = useReducedMotion();
  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setCameraMove({ bounds }) }), []);

  const mountMap = useCallback(
    (container: HTMLDivElement) => {
      const leaflet = createMap(container, isInteractive);
      setMap(leaflet);
      return () => {
        // Leaflet 1.9 throws if a map is removed before the timer of its zoom animation has fired.
        setTimeout(() => leaflet.remove(), ZOOM_ANIMATION_TIMEOUT_MS);
      };
    },
    [isInteractive],
  );

  const reportBounds = useEffectEvent((leaflet: Leaflet) =>
    onBoundsChange?.(getPaddedBounds(leaflet, padding)),
  );
  useEffect(() => {
    if (!map) return;
    const handleMoveEnd = () => reportBounds(map);
    map.on('moveend', handleMoveEnd);
    return () => {
      map.off('moveend', handleMoveEnd);
    };
  }, [map]);

  const moveCamera = useEffectEvent(({ south, west, north, east }: Bounds) => {
    map?.flyToBounds(latLngBounds([south, west], [north, east]), {
      paddingTopLeft: [0, padding.top],
      paddingBottomRight: [0, padding.bottom],
      animate: hasCamera.current && !isMotionReduced,
      duration: durations.map / 1000,
    });
    hasCamera.current = true;
  });
  useEffect(() => {
    if (hasLayout) moveCamera(cameraMove.bounds);
  }, [hasLayout, cameraMove]);

  useEffect(() => {
    if (map && hasLayout) reportBounds(map);
  }, [map, hasLayout, padding.top, padding.bottom]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    // A screen behind another one has no size. Its map keeps the camera that it had.
    if (!map || nativeEvent.layout.height === 0) return;
    map.invalidateSize();
    setHasLayout(true);
  }

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.nonInteractive]} onLayout={handleLayout}>
      <div ref={mountMap} role="region" aria-label={label} className="kievit-map" />
      {map && hasLayout && (
        <>
          {circle && <LeafletCircle map={map} circle={circle} />}
          {markers.map((marker) => (
            <LeafletMarker key={marker.id} map={map} marker={marker} />
          ))}
        </>
      )}
      <a
        className="map-credit"
        style={{ bottom: padding.bottom }}
        href="https://www.openstreetmap.org/copyright"
        target="_blank"
        rel="noreferrer"
      >
        © OpenStreetMap contributors, CBS, GeoNames
      </a>
    </View>
  );
}

const styles = StyleSheet.create({ nonInteractive: { pointerEvents: 'none' } });
