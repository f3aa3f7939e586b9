import type { Bounds } from '@kievit/domain';
import { useCallback, useEffect, useState } from 'react';
import type { MapHandle } from '@/platform/map';

export interface MapCamera extends MapHandle {
  /** Pass as the map's `ref`. */
  attachMap: (map: MapHandle | null) => void;
  targetBounds: Bounds;
}

/** Fits a map to `targetBounds` when their values or `refitKey` change. In between, the user's pan is kept. */
export function useMapCamera(targetBounds: Bounds, refitKey?: unknown): MapCamera {
  const [map, attachMap] = useState<MapHandle | null>(null);
  const fitBounds = useCallback((bounds: Bounds) => map?.fitBounds(bounds), [map]);

  const { south, north, west, east } = targetBounds;
  useEffect(() => {
    fitBounds({ south, north, west, east });
  }, [fitBounds, south, north, west, east, refitKey]);

  return { attachMap, targetBounds, fitBounds };
}
