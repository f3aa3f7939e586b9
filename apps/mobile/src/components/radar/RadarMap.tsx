import { appPaths, type RadarItem } from '@kievit/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ClusteredMap } from '@/components/map/ClusteredMap';
import { createPositionMarker } from '@/components/map/position-marker';
import type { MapCamera } from '@/components/map/useMapCamera';
import type { MapPadding } from '@/platform/map';
import { circleColors } from '@/theme/map-colors';
import type { RadarSettings } from './useRadarSettings';
import { useStableFix } from './useStableFix';

interface RadarMapProps {
  settings: RadarSettings;
  items: readonly RadarItem[] | undefined;
  camera: MapCamera;
  padding: MapPadding;
  controlsHeight: number;
}

const POSITION_MARKER_STEP_KM = 0.01;

function openRadarItem(item: RadarItem): void {
  // Unlike push, navigate opens one screen for a double tap.
  router.navigate(appPaths.radarItem(item));
}

export function RadarMap({ settings: { mode, center, radiusKm, place }, items, ...mapProps }: RadarMapProps) {
  const { t } = useTranslation(['radar', 'map']);
  const fix = useStableFix(POSITION_MARKER_STEP_KM);
  const sightings = useMemo(
    () => (items ?? []).map((item) => ({ ...item, sourceLabel: t(`source.${item.origin}`) })),
    [items, t],
  );
  const markers = [
    ...(fix ? [createPositionMarker(fix, t('map:yourPosition'), 'azure')] : []),
    ...(place ? [createPositionMarker(place, place.name, 'ink')] : []),
  ];
  return (
    <ClusteredMap
      label={t('map')}
      sightings={sightings}
      onSelect={openRadarItem}
      markers={markers}
      circle={mode === 'nearby' && center ? { center, radiusKm, ...circleColors.radarRange } : undefined}
      {...mapProps}
    />
  );
}
