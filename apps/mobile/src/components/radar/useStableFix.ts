import type { LatLng } from '@kievit/domain';
import { useEffect, useState } from 'react';
import { useLocation } from '@/services/location';
import { stabilizePosition } from './radar-rules';

/** The GPS position, updated only when a fix is more than `thresholdKm` from it, so that drift renders nothing. */
export function useStableFix(thresholdKm: number): LatLng | null {
  const [position, setPosition] = useState<LatLng | null>(() => useLocation.getState().fix);
  useEffect(
    () =>
      useLocation.subscribe(({ fix }) =>
        setPosition((previous) => stabilizePosition(previous, fix, thresholdKm)),
      ),
    [thresholdKm],
  );
  return position;
}
