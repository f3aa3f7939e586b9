import {
  DEFAULT_RADAR_FILTER,
  SECOND_MS,
  type LatLng,
  type RadarMode,
  type RadarRadiusKm,
} from '@kievit/domain';
import { useEffect, useState } from 'react';
import { useMe, useUpdateMe } from '@/hooks/useMe';
import { useLocation } from '@/services/location';
import { toggleChip, type RadarChip, type RadarOrder } from './radar-rules';
import { useStableFix } from './useStableFix';

export interface RadarPlace extends LatLng {
  name: string;
}

export type LocationStatus = 'available' | 'pending' | 'denied' | 'timedOut';

/** The radar is fetched again for a new centre once the phone has moved this far. */
const RECENTER_DISTANCE_KM = 0.3;
const FIX_TIMEOUT_MS = 8 * SECOND_MS;

function useLocationStatus(): LocationStatus {
  const status = useLocation(({ permission, fix }) => {
    if (fix) return 'available';
    return permission === 'denied' || permission === 'undetermined' ? 'denied' : 'pending';
  });
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (status !== 'pending') return;
    const timer = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [status]);
  return status === 'pending' && hasTimedOut ? 'timedOut' : status;
}

/** What the radar is set to. The radius is the account's; everything else lasts until the app is closed. */
export function useRadarSettings() {
  const { radarRadiusKm } = useMe();
  const { mutate: updateMe, isPending: isUpdating, variables: userChanges } = useUpdateMe();
  const fix = useStableFix(RECENTER_DISTANCE_KM);
  const locationStatus = useLocationStatus();
  const [place, setPlace] = useState<RadarPlace | null>(null);
  const [selectedMode, setSelectedMode] = useState<RadarMode>('nearby');
  const [filtersByMode, setFiltersByMode] = useState(DEFAULT_RADAR_FILTER);
  const [order, setOrder] = useState<RadarOrder>('best');

  const canShowNearby = place !== null || locationStatus !== 'denied';
  const mode = canShowNearby ? selectedMode : 'nationwide';
  const filter = filtersByMode[mode];
  const pendingRadiusKm = isUpdating ? userChanges.radarRadiusKm : undefined;

  return {
    mode,
    filter,
    radiusKm: pendingRadiusKm ?? radarRadiusKm,
    place,
    center: place ?? fix,
    locationStatus,
    canShowNearby,
    order,
    setOrder,
    setMode: setSelectedMode,
    setRadiusKm: (radiusKm: RadarRadiusKm) => updateMe({ radarRadiusKm: radiusKm }),
    toggleChip: (chip: RadarChip) =>
      setFiltersByMode({ ...filtersByMode, [mode]: toggleChip(filter, chip, mode) }),
    /** Null returns to the phone's position. */
    selectPlace: (selectedPlace: RadarPlace | null) => {
      setPlace(selectedPlace);
      setSelectedMode('nearby');
    },
  };
}

export type RadarSettings = ReturnType<typeof useRadarSettings>;
