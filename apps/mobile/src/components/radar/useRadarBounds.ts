import { boundsAround, NETHERLANDS, type Bounds, type LatLng } from '@kievit/domain';
import { useState } from 'react';
import { stabilizePosition } from './radar-rules';
import type { RadarData } from './useRadarData';
import type { RadarSettings } from './useRadarSettings';

/** While the search stays the same, a shorter move keeps the user's pan and zoom. */
const CAMERA_FOLLOW_KM = 3;
const RANGE_MARGIN_FACTOR = 1.06;
/** A pin stands above its position, so those on the Wadden Islands need room to the north. */
const NATIONWIDE_BOUNDS: Bounds = { ...NETHERLANDS, north: 54 };

export function getRangeBounds(center: LatLng, radiusKm: number): Bounds {
  return boundsAround(center, radiusKm * RANGE_MARGIN_FACTOR);
}

/** The area for the camera to show. Until the first fix, that is the area of the cached result. */
export function useRadarBounds(settings: RadarSettings, { result, isAwaitingCenter }: RadarData): Bounds {
  const { mode, place, radiusKm } = settings;
  const center = settings.center ?? (result?.request.mode === 'nearby' ? result.request : null);
  const searchKey = [mode, radiusKm, place?.name, isAwaitingCenter].join();
  const [cameraTarget, setCameraTarget] = useState({ searchKey, center });

  const isSameSearch = cameraTarget.searchKey === searchKey;
  const cameraCenter = isSameSearch
    ? stabilizePosition(cameraTarget.center, center, CAMERA_FOLLOW_KM)
    : center;
  if (!isSameSearch || cameraCenter !== cameraTarget.center)
    setCameraTarget({ searchKey, center: cameraCenter });

  return mode === 'nearby' && cameraCenter ? getRangeBounds(cameraCenter, radiusKm) : NATIONWIDE_BOUNDS;
}
