import { memo, useEffect, useReducer, useRef } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';
import { RedrawMarkerContext, type MapMarker } from '../map';

/** Lets a loaded image, or the drawing that replaces a failed one, mount before the bitmap is taken. */
const REDRAW_DELAY_MS = 120;

export const NativeMarker = memo(function NativeMarker({ marker }: { marker: MapMarker }) {
  const { id, position, label, width, height, anchor, zIndex, content, onPress } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  const [redrawCount, requestRedraw] = useReducer((count: number) => count + 1, 0);

  // On Android, tracksViewChanges stops by itself a few frames after layout and so misses a slow image.
  useEffect(() => {
    const timer = setTimeout(() => markerRef.current?.redraw(), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [redrawCount, label]);

  const anchorY = anchor === 'bottom' ? 1 : 0.5;
  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      tracksViewChanges={false}
      onPress={onPress}
    >
      {/* Android sizes the bitmap from the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        style={{ width, height }}
      >
        <RedrawMarkerContext value={requestRedraw}>{content}</RedrawMarkerContext>
      </View>
    </Marker>
  );
});
