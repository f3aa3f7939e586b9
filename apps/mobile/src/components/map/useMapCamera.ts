import type { Bounds } from '@kievit/domain';
import { useCallback, useEffect, useState } from 'react';
import type { MapHandle } from '@/platform/map';

export interface MapCamera extends MapHandle {
  /** Pass as the map's `ref`. */
  attachMap: (map: MapHandle | null) => void;
  targetBounds: Bounds;
}

/** Fits a map to `targetBounds` whenever their values change. In between, the user's pan and zoom are kept. */
export function useMapCamera(targetBounds: Bounds): MapCamera {
  const [map, attachMap] = useState<MapHandle | null>(null);
  const fitBounds = useCallback((bounds: Bounds) => map?.fitBounds(bounds), [map]);

  const { south, north, west, east } = targetBounds;
  useEffect(() => {
    fitBounds({ south, north, west, east });
  }, [fitBounds, south, north, west, east]);

  return { attachMap, targetBounds, fitBounds };
}
