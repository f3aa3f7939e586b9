import type { Bounds, LatLng } from '@kievit/domain';
import { createContext, type ReactElement, type Ref } from 'react';

export interface MapMarker {
  id: string;
  position: LatLng;
  /** The accessible name. It must describe all of `content`: Android redraws the marker when it changes. */
  label: string;
  /** Android clips `content` to `width` × `height`, so the box must include any shadow. */
  width: number;
  height: number;
  /** The point on the box's vertical axis that lies on `position`. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  /** Static views only: Android draws them to a bitmap, so they receive no touches and cannot animate. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapCircle {
  center: LatLng;
  radiusKm: number;
  strokeColor: string;
  fillColor: string;
}

/** The heights, in points, of the views that cover the map's top and bottom edges. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapHandle {
  /** Moves the camera so that `bounds` fits inside the padding. Safe to call before the map is ready. */
  fitBounds: (bounds: Bounds) => void;
}

/** A north-up map that fills its parent. */
export interface MapProps {
  label: string;
  initialBounds: Bounds;
  markers?: readonly MapMarker[];
  circle?: MapCircle;
  padding?: MapPadding;
  /** False renders a static map that ignores touches. It must not change after mount. */
  isInteractive?: boolean;
  /** Receives the area inside the padding, after the first layout and after every camera move. */
  onBoundsChange?: (bounds: Bounds) => void;
  ref?: Ref<MapHandle>;
}

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

/** Provided by a map that rasterises its markers. Marker content calls it when an image has loaded. */
export const RedrawMarkerContext = createContext<(() => void) | undefined>(undefined);
